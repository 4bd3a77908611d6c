import { insertSpots } from '../../dev/database/insertSpots.mjs';
import { createSpot } from '../support/createSpot.mjs';
import { test as baseTest } from '../support/fixtures.mjs';
import { createAppPage } from './appPage.mjs';

export { expect } from '../support/fixtures.mjs';

/** Chichijima, far from every sample spot. */
export const ISLAND = { lat: 27.094, lng: 142.192 };

export const test = baseTest.extend({
  app: ({ page }, use) => use(createAppPage(page)),

  /** Inserts the only spot near ISLAND, for the duration of the test. */
  insertIslandSpot: async ({ database }, use) => {
    await use(async overrides => {
      const spot = createSpot({
        ...ISLAND,
        lat: ISLAND.lat + 0.002,
        sourceName: 'island',
        ...overrides,
      });
      await insertSpots(database, [spot]);
      return spot;
    });
    await database.query(`DELETE FROM spots WHERE source_name = 'island'`);
  },
});
