import { randomUUID } from 'node:crypto';
import { readSampleSpots } from '../../dev/samples/dataFiles.mjs';

const TEMPLATE_SPOT = readSampleSpots().find(spot => spot.status === 'active');

/** Returns an active Spot with a unique id, for `insertSpots`. */
export function createSpot(overrides) {
  return { ...TEMPLATE_SPOT, id: randomUUID(), ...overrides };
}
