import sampleSpots from '../../dev/data/sampleSpots.json';
import { isSpot } from '../../src/domain/shapes';
import { createSpot } from '../support/fixtures';

test('accepts every sample spot', () => {
  expect(sampleSpots.filter(spot => !isSpot(spot))).toEqual([]);
});

test('accepts a field that a later server adds', () => {
  expect(isSpot(createSpot({ seatCount: 40 }))).toBe(true);
});

test.each([
  { id: 7 },
  { name: null },
  { nameEn: {} },
  { category: 'library' },
  { lat: '35.6' },
  { lat: 139.7, lng: 35.6 },
  { lng: 181 },
  { hours: null },
  { hours: [null] },
  { hours: [{ day: 1, open: '8:00', close: '22:00' }] },
  { hours: [{ day: 1, open: ['08:00'], close: '22:00' }] },
  { hours: [{ day: '1', open: '08:00', close: '22:00' }] },
  { holidayHours: undefined },
  { closedDays: null },
  { lastVerifiedAt: 'yesterday' },
])('rejects a spot with %p', overrides => {
  expect(isSpot({ ...createSpot(), ...overrides })).toBe(false);
});
