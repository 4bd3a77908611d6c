import { describe, expect, it } from 'vitest';
import { getSpotState, submitReports } from '../support/report-fixtures.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const FLAGGED = {
  status: 'flagged',
  reportCount: 3,
  reportStates: Array(3).fill('applied'),
};
const RESET = {
  status: 'active',
  reportCount: 0,
  reportStates: Array(3).fill('dismissed'),
};

/** Flags the only spot with reports received on 2026-02-10 in Japan, which is still the 9th in UTC. */
async function flagSpot() {
  const { id } = await importer.getOnlySpot();
  await submitReports(importer.testApp.http, id, 3);
  await importer.runSql(
    "UPDATE reports SET received_at = '2026-02-10 01:00+09'",
  );
}

async function getState() {
  const { id, lastVerifiedAt } = await importer.getOnlySpot();
  return {
    ...(await getSpotState(importer.testApp.database, id)),
    lastVerifiedAt,
  };
}

describe.each([
  ['a CSV', row => importer.importCsv(row)],
  ['an edited export', cells => importer.importEditedExport(cells)],
])('the date in %s', (_description, importRow) => {
  it('resets a reported spot if it is later than the newest report', async () => {
    await importer.importCsv({ lastVerifiedAt: '2026-01-01' });
    await flagSpot();
    await importRow({ lastVerifiedAt: '2026-02-11' });
    expect(await getState()).toEqual({
      ...RESET,
      lastVerifiedAt: '2026-02-11',
    });
  });

  it.each(['2026-01-01', '2026-02-10', ''])(
    'leaves the date, status and reports if it is "%s"',
    async lastVerifiedAt => {
      await importer.importCsv({ lastVerifiedAt: '2026-01-01' });
      await flagSpot();
      const { counts } = await importRow({ lastVerifiedAt, hasWifi: 'なし' });
      expect(counts.updated).toBe(1);
      expect(await getState()).toEqual({
        ...FLAGGED,
        lastVerifiedAt: '2026-01-01',
      });
    },
  );
});

describe('a later collection from All The Places', () => {
  it.each([
    [
      'updates the date of a spot without reports',
      () => {},
      { lastVerifiedAt: '2026-03-01' },
    ],
    [
      'leaves a reported spot',
      flagSpot,
      { ...FLAGGED, lastVerifiedAt: '2026-01-01' },
    ],
    [
      'leaves a spot hidden by SQL',
      () => importer.runSql("UPDATE spots SET status = 'hidden'"),
      { status: 'hidden' },
    ],
    [
      "leaves the operator's later verification",
      () => importer.runSql("UPDATE spots SET last_verified_at = '2026-04-01'"),
      { lastVerifiedAt: '2026-04-01' },
    ],
  ])('%s', async (_description, changeSpot, expected) => {
    await importer.importAllThePlaces({}, '2026-01-01');
    await changeSpot();
    await importer.importAllThePlaces({}, '2026-03-01');
    expect(await getState()).toMatchObject(expected);
  });
});
