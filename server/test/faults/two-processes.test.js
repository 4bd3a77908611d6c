import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createReport, postReport } from '../support/report-fixtures.js';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { insertSpot, TILE_PATH } from '../support/spot-fixtures.js';
import { startServer } from './server-process.js';

const ROUND_COUNT = 20;

const spot = setUpReportedSpot();

let servers;
beforeEach(async () => {
  const { databaseUrl } = spot.testApp;
  servers = await Promise.all([
    startServer(databaseUrl),
    startServer(databaseUrl),
  ]);
});

/** Sends `reportCount` reports at once, alternating between the servers, and returns the sorted statuses. */
async function postSimultaneously(reportCount, spotId, overrides) {
  const responses = await Promise.all(
    Array.from({ length: reportCount }, (_value, index) =>
      postReport(
        servers[index % servers.length].http,
        createReport(spotId, overrides),
      ),
    ),
  );
  return responses.map(response => response.status).sort();
}

/** Returns the spot as listed by each server that lists it. */
async function getListings(spotId) {
  const responses = await Promise.all(
    servers.map(({ http }) => http.get(TILE_PATH)),
  );
  return responses
    .flatMap(({ body }) => body.tiles[0].spots)
    .filter(({ id }) => id === spotId);
}

describe('two server processes on one database', () => {
  it('both serve a plain SQL UPDATE of a cached tile', async () => {
    await getListings(spot.id);
    await spot.testApp.database.query(`UPDATE spots SET name = 'Renamed'`);
    expect(await getListings(spot.id)).toMatchObject([
      { name: 'Renamed' },
      { name: 'Renamed' },
    ]);
  });

  it('accept one of 50 simultaneous reports from one install', async () => {
    const statuses = await postSimultaneously(50, spot.id, {
      deviceToken: randomUUID(),
    });
    expect(statuses).toEqual([201, ...Array(49).fill(409)]);
  });

  it.each([
    ['flag', 3, [{ status: 'flagged' }, { status: 'flagged' }]],
    ['hide', 5, []],
  ])(
    '%s a spot that %i installs report at once',
    async (_action, installCount, expectedListings) => {
      for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
        const spotId = await insertSpot(spot.testApp.database);
        expect(await getListings(spotId)).toHaveLength(servers.length);
        await postSimultaneously(installCount, spotId);
        expect(await getListings(spotId)).toMatchObject(expectedListings);
      }
    },
  );
});
