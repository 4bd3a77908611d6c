import { describe, expect, it } from 'vitest';
import fc from 'fast-check';
import Papa from 'papaparse';
import { insertSpot } from '../support/spot-fixtures.js';
import { getLat } from './support/source-files.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

async function createVariedSpots() {
  await importer.importCsv(
    {
      hours: '平日 7:00～22:00 土日祝 8:00～翌2:00',
      closedDays: '第3水曜',
      postalCode: '060-0001',
      lastVerifiedAt: '2026-01-01',
    },
    { name: '=喫茶 "A", B', lat: getLat(500), hours: '10時から\n日没まで' },
  );
  await importer.importOsm({ lat: getLat(1000), opening_hours: '24/7' });
  await insertSpot(importer.testApp.database, {
    id: '012345678901',
    name: 'デニーズ（仮）',
    lat: 35.123456789012,
    status: 'hidden',
  });
}

const getSpotFields = async () =>
  (await importer.getSpots()).map(({ updatedAt, ...fields }) => fields);

async function importIntoEmptyDatabase(csvText) {
  await importer.clearDatabase();
  await importer.importContent(csvText, { sourceName: 'copy' });
}

describe('export, import and export', () => {
  it('changes nothing in the same database', async () => {
    await createVariedSpots();
    const spots = await importer.getSpots();
    const { counts } = await importer.importContent(
      await importer.exportCsv(),
      { sourceName: 'copy' },
    );
    expect(counts.unchanged).toBe(4);
    expect(await importer.getSpots()).toEqual(spots);
  });

  it('gives an empty database the same spots, with their ids, credits and statuses', async () => {
    await createVariedSpots();
    const spotFields = await getSpotFields();
    await importIntoEmptyDatabase(await importer.exportCsv());
    expect(await getSpotFields()).toEqual(spotFields);
  });

  it('adds no duplicate when the copy then imports the original source', async () => {
    await importer.importOsm({});
    const { id } = await importer.getOnlySpot();
    await importIntoEmptyDatabase(await importer.exportCsv());
    await importer.importOsm({});
    expect((await importer.getOnlySpot()).id).toBe(id);
  });

  it('gives identical files for generated text', async () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'=+-@\'",;\t\n 0e1あ😀'),
    });
    const rowArbitrary = fc.record({
      name: textArbitrary.map(text => `${text}店`),
      outletNote: textArbitrary,
      hours: textArbitrary,
      closedDays: textArbitrary,
      hoursNote: textArbitrary,
    });
    await fc.assert(
      fc.asyncProperty(rowArbitrary, async row => {
        await importer.clearDatabase();
        await importer.importCsv(row);
        const csvText = await importer.exportCsv();
        await importIntoEmptyDatabase(csvText);
        expect(await importer.exportCsv()).toBe(csvText);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('an exported cell', () => {
  it.each([
    '=1+1',
    '+81',
    '-2',
    '@SUM(A1)',
    '＝1＋1',
    '＠SUM(A1)',
    '=1+1\n2',
    '0012',
    '12e4',
  ])('%j stays text in a spreadsheet', async name => {
    await insertSpot(importer.testApp.database, { name });
    const { data } = Papa.parse(await importer.exportCsv(), { header: true });
    expect(data[0].name).toBe(`'${name}`);
  });
});
