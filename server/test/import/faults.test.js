import { describe, expect, it } from 'vitest';
import fc from 'fast-check';
import { OperatorError } from '../../src/common/operator-error.js';
import {
  runWithSpotsLocked,
  waitForBlockedQueries,
} from '../support/database-locks.js';
import { spawnCli } from '../support/processes.js';
import {
  createReport,
  getSpotState,
  postReport,
} from '../support/report-fixtures.js';
import { TILE_PATH } from '../support/spot-fixtures.js';
import {
  createCsv,
  createOsm,
  createStores,
  getLat,
} from './support/source-files.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const SPOT_COUNT = 200;

/** Returns stores in one tile that all have `outletNote`. */
const createTileCsv = (outletNote, count = SPOT_COUNT) =>
  createCsv(
    ...Array.from({ length: count }, (_, index) => ({
      id: index,
      lat: getLat(-index),
      outletNote,
    })),
  );

async function startImport(content) {
  const path = await importer.writeFile(content);
  return spawnCli(importer.testApp.databaseUrl, [
    'spots:import',
    path,
    '--source',
    'survey',
  ]);
}

/** Returns the tile's spot count and its distinct notes, such as "200 old". */
async function readTile() {
  const { spots } = (await importer.testApp.http.get(TILE_PATH).expect(200))
    .body.tiles[0];
  return `${spots.length} ${[...new Set(spots.map(spot => spot.outletNote))]}`;
}

describe('an import that is killed halfway', () => {
  it('leaves the old data, and can run again', async () => {
    const { database } = importer.testApp;
    await importer.importContent(createTileCsv('old', 100));
    // The lock stops the import after its inserts and before its updates.
    await runWithSpotsLocked(database, async () => {
      const { child, result } = await startImport(createTileCsv('new'));
      await waitForBlockedQueries(database, 1);
      child.kill('SIGKILL');
      await result;
    });
    expect(await readTile()).toBe('100 old');
    const { counts } = await importer.importContent(createTileCsv('new'));
    expect(counts).toMatchObject({ added: 100, updated: 100 });
  });
});

describe('an import beside other work', () => {
  it('shows readers the old data or the new, and fails no report', async () => {
    await importer.importContent(createTileCsv('old', 100));
    const spots = await importer.getSpots();
    const { child, result } = await startImport(createTileCsv('new'));
    const tileStates = new Set([await readTile()]);
    for (let index = 0; child.exitCode === null; index++) {
      const report = createReport(spots[index % spots.length].id, {
        reason: 'hours_wrong',
      });
      const [tileState] = await Promise.all([
        readTile(),
        postReport(importer.testApp.http, report).expect(201),
      ]);
      tileStates.add(tileState);
    }
    expect((await result).exitCode).toBe(0);
    expect([...tileStates.add(await readTile())]).toEqual([
      '100 old',
      '200 new',
    ]);
  });

  it('does not dismiss a report that commits while it waits for the spot', async () => {
    const { database } = importer.testApp;
    await importer.importCsv({ lastVerifiedAt: '2026-01-01' });
    let importPromise;
    await database.runTransaction(async transaction => {
      await transaction.query('SELECT FROM spots FOR NO KEY UPDATE');
      importPromise = importer.importCsv({ lastVerifiedAt: '2026-01-02' });
      await waitForBlockedQueries(database, 1);
      await transaction.query(
        `INSERT INTO reports (id, spot_id, reason, comment, device_token, created_at)
         SELECT 'report', id, 'no_outlet', '', 'install', now() FROM spots`,
      );
    });
    await importPromise;
    const { id } = await importer.getOnlySpot();
    expect((await getSpotState(database, id)).reportStates).toEqual(['new']);
  });

  it('waits for another import, so that their records merge', async () => {
    await Promise.all([
      importer.importCsv(...createStores(50)),
      importer.importOsm(...createStores(50)),
    ]);
    expect(await importer.getSpots()).toHaveLength(50);
  });
});

describe('generated input', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(
      '"',
      ',',
      ';',
      '\t',
      '\n',
      '\r',
      '\0',
      "'",
      '=',
      '-',
      '0',
      '9',
      '～',
      'なし',
      '24時間',
      '__proto__',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const validCsv = createCsv(
    ...createStores(3, {
      postalCode: '150-0002',
      hours: '平日 7:00～22:00',
      closedDays: '水曜',
      hasOutlet: 'あり',
      lastVerifiedAt: '2026-01-01',
      sourceName: 'a',
      status: 'active',
    }),
  );
  const csvArbitrary = fc
    .array(fc.tuple(fc.nat(validCsv.length), fc.nat(3), fragmentArbitrary), {
      maxLength: 3,
    })
    .map(edits =>
      edits.reduce(
        (text, [index, length, fragment]) =>
          text.slice(0, index) + fragment + text.slice(index + length),
        validCsv,
      ),
    );
  const featureKeyArbitrary = fc.constantFrom(
    'id',
    'geometry',
    'lat',
    'name',
    'name:en',
    'branch',
    'brand',
    'amenity',
    'opening_hours',
    'check_date',
    'end_date',
    'addr:full',
    'addr:postcode',
    'addr:province',
    'power_supply',
  );
  const geoJsonArbitrary = fc
    .dictionary(
      featureKeyArbitrary,
      fc.oneof(fragmentArbitrary, fc.constant('\ud800'), fc.jsonValue()),
    )
    .map(feature => createOsm(feature));

  it.each([
    ['CSV', csvArbitrary],
    ['GeoJSON', geoJsonArbitrary],
  ])(
    '%s is imported or refused with a message',
    async (_description, contentArbitrary) => {
      await fc.assert(
        fc.asyncProperty(contentArbitrary, async content => {
          await importer.clearDatabase();
          const outcome = await importer
            .importContent(content)
            .catch(error => error);
          const expectedCount =
            outcome instanceof OperatorError ? 0 : outcome.counts?.added;
          expect((await importer.getSpots()).length, outcome.stack).toBe(
            expectedCount,
          );
        }),
        { seed: 1, numRuns: 300 },
      );
    },
  );
});
