import geohash from 'ngeohash';
import { insertSpots } from '../../dev/database/insertSpots.mjs';
import { createFakeBackend } from '../../dev/fakeServer/fakeBackend.mjs';
import { startFakeHttpServer } from '../../dev/fakeServer/httpServer.mjs';
import { readSampleSpots } from '../../dev/samples/dataFiles.mjs';
import { readSamplePlaces } from '../../dev/samples/samplePlaces.mjs';
import { createSpot } from '../support/createSpot.mjs';
import { test as baseTest } from '../support/fixtures.mjs';
import { createApiClient } from './apiClient.mjs';

export { expect } from '../support/fixtures.mjs';

// In the Pacific, so that a test's own spots are the only ones in the tile.
const TEST_POSITION = { lat: 30, lng: 145 };
export const TEST_TILE_KEY = geohash.encode(
  TEST_POSITION.lat,
  TEST_POSITION.lng,
  5,
);

const SAMPLE_DATA = { spots: readSampleSpots(), places: readSamplePlaces() };

function createRealServerDriver(url, database) {
  return {
    url,
    insertSpot: spot => insertSpots(database, [spot]),
    backdateReports: (spotId, durationMs) =>
      database.query(
        `UPDATE reports SET received_at = received_at - $2 * interval '1 millisecond'
         WHERE spot_id = $1`,
        [spotId, durationMs],
      ),
    dispose: () =>
      database.query('DELETE FROM spots WHERE tile_key = $1', [TEST_TILE_KEY]),
  };
}

async function createFakeServerDriver() {
  const backend = createFakeBackend(SAMPLE_DATA);
  const { url, close } = await startFakeHttpServer(backend);
  return {
    url,
    insertSpot: spot => backend.spots.push({ ...spot }),
    backdateReports(spotId, durationMs) {
      for (const report of backend.reports) {
        if (report.spotId === spotId) {
          report.receivedAtMs -= durationMs;
        }
      }
    },
    dispose: close,
  };
}

export const test = baseTest.extend({
  /** 'real' or 'fake'. playwright.config.mjs has a project for each. */
  serverType: ['real', { option: true }],

  /** Sets up state that the API itself cannot. */
  server: async ({ serverType, apiUrl, database }, use) => {
    const driver =
      serverType === 'real'
        ? createRealServerDriver(apiUrl, database)
        : await createFakeServerDriver();
    await use(driver);
    await driver.dispose();
  },

  api: ({ server }, use) => use(createApiClient(server.url)),

  /** Adds a spot to the tile TEST_TILE_KEY, and returns it. */
  addSpot: ({ server }, use) =>
    use(async overrides => {
      const spot = createSpot({ ...TEST_POSITION, ...overrides });
      await server.insertSpot(spot);
      return spot;
    }),
});
