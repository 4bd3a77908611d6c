import fc from 'fast-check';
import geohash from 'ngeohash';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertSpot } from '../support/spot-fixtures.js';
import { startTestApp } from '../support/test-app.js';

const TILE_SIZE_DEGREES = 360 / 2 ** 13;

let testApp;
beforeAll(async () => {
  testApp = await startTestApp();
});
afterAll(() => testApp.stop());

describe('encode_tile_key', () => {
  const createCoordinateArbitrary = (minDegrees, maxDegrees) =>
    fc
      .tuple(
        fc.integer({ min: minDegrees * 1e7, max: maxDegrees * 1e7 }),
        fc.boolean(),
      )
      .map(([scaledDegrees, isOnTileEdge]) => {
        const degrees = scaledDegrees / 1e7;
        return isOnTileEdge
          ? Math.round(degrees / TILE_SIZE_DEGREES) * TILE_SIZE_DEGREES
          : degrees;
      });

  it("equals the app's geohash, on tile edges too", async () => {
    await fc.assert(
      fc.asyncProperty(
        createCoordinateArbitrary(20, 46),
        createCoordinateArbitrary(122, 154),
        async (lat, lng) => {
          const { rows } = await testApp.database.query(
            'SELECT encode_tile_key($1, $2) AS key',
            [lat, lng],
          );
          expect(rows[0].key).toBe(geohash.encode(lat, lng, 5));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('the spots table', () => {
  it.each([
    [
      'a close time after 29:59',
      { hours: [{ day: 1, open: '10:00', close: '30:00' }] },
    ],
    [
      'a close time before the open time',
      { hours: [{ day: 1, open: '10:00', close: '02:00' }] },
    ],
    ['hours without a day', { hours: [{ open: '10:00', close: '20:00' }] }],
    [
      'holiday hours without a close time',
      { holiday_hours: [{ open: '10:00' }] },
    ],
    [
      'closed days without weekdays',
      { closed_days: { irregular: true, note: null } },
    ],
    [
      'the closed weekday 7',
      { closed_days: { weekdays: [7], irregular: false, note: null } },
    ],
    [
      'a closed weekday that is not a number',
      { closed_days: { weekdays: ['3'], irregular: false, note: null } },
    ],
  ])('rejects %s', async (_description, columns) => {
    await expect(insertSpot(testApp.database, columns)).rejects.toThrow(
      'violates check constraint',
    );
  });
});
