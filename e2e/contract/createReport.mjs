import { randomUUID } from 'node:crypto';

/** Returns a valid POST /reports body from a new install. */
export function createReport(spot, overrides) {
  return {
    id: randomUUID(),
    spotId: spot.id,
    reason: 'no_outlet',
    comment: '',
    deviceToken: randomUUID(),
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
