import { describe, expect, it } from 'vitest';
import { insertSpot } from '../support/spot-fixtures.js';
import { getLat } from './support/source-files.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

async function importOsmSpot(tags = {}) {
  await importer.importOsm(tags);
  return importer.getOnlySpot();
}

describe('an edited export', () => {
  it('corrects the spot, which keeps its id and credit', async () => {
    const { id } = await importOsmSpot();
    const { corrections } = await importer.importEditedExport({
      outletNote: '窓側の席',
    });
    expect(corrections).toEqual([`${id} (コメダ珈琲店): outletNote`]);
    expect(await importer.getOnlySpot()).toMatchObject({
      id,
      outletNote: '窓側の席',
      sourceName: 'OpenStreetMap',
    });
  });

  it('survives a refresh that changes the same field, with a warning', async () => {
    await importer.importOsm({ opening_hours: '07:00-22:00' });
    await importer.importEditedExport({ hours: '9:00-18:00' });
    const { warnings } = await importer.importOsm({
      opening_hours: '08:00-22:00; PH off',
    });
    expect(warnings).toEqual([
      expect.stringContaining('keeps its corrected hours'),
    ]);
    expect(await importer.getOnlySpot()).toMatchObject({
      hours: expect.arrayContaining([
        { day: 1, open: '09:00', close: '18:00' },
      ]),
      holidayHours: null,
    });
  });

  it('survives a better source, which still updates the other fields', async () => {
    await importer.importOsm({});
    await importer.importEditedExport({ hasWifi: 'false' });
    await importer.importCsv({ hasWifi: 'あり' });
    expect(await importer.getOnlySpot()).toMatchObject({
      hasWifi: false,
      name: 'コメダ珈琲店 試験店',
    });
  });

  it('needs only the id and the edited column', async () => {
    const { id } = await importOsmSpot({ opening_hours: '07:00-22:00' });
    await importer.importContent(`id,定休日\n${id},水曜日`);
    expect(await importer.getOnlySpot()).toMatchObject({
      hours: expect.arrayContaining([
        { day: 1, open: '07:00', close: '22:00' },
      ]),
      closedDays: { weekdays: [3] },
    });
  });

  it('changes nothing when it is imported again', async () => {
    const { id } = await importOsmSpot({ opening_hours: '24/7' });
    const csvText = `id,hours\n${id},9時から日没まで`;
    await importer.importContent(csvText);
    const { counts } = await importer.importContent(csvText);
    expect(counts).toMatchObject({ updated: 0, unchanged: 1 });
  });

  it("drops the old hours' note when it has new hours and no note column", async () => {
    const { id } = await importOsmSpot({ opening_hours: '24/7' });
    await importer.importContent(`id,hours\n${id},9:00-18:00`);
    expect((await importer.getOnlySpot()).hoursNote).toBeNull();
  });

  it('corrects a spot inserted by SQL', async () => {
    await insertSpot(importer.testApp.database);
    await importer.importEditedExport({ category: 'other' });
    expect((await importer.getOnlySpot()).category).toBe('other');
  });

  it('removes a spot that it says has no outlet', async () => {
    await importer.importOsm({});
    await importer.importEditedExport({ コンセント: 'なし' });
    await importer.importOsm({});
    expect(await importer.getSpots()).toEqual([]);
  });

  it("refuses another store under a spot's id", async () => {
    await importer.importOsm({});
    await expect(
      importer.importEditedExport({ name: '喫茶きた', lat: getLat(5000) }),
    ).rejects.toThrow('belongs to "コメダ珈琲店"');
  });
});

describe('plain SQL', () => {
  it('UPDATE survives a refresh', async () => {
    await importer.importCsv({});
    await importer.runSql(
      "UPDATE spots SET name = '喫茶こもれび', status = 'hidden'",
    );
    await importer.importCsv({ hasWifi: 'なし' });
    expect(await importer.getOnlySpot()).toMatchObject({
      name: '喫茶こもれび',
      status: 'hidden',
      hasWifi: false,
    });
  });

  it('DELETE survives a refresh', async () => {
    await importer.importCsv({});
    await importer.runSql('DELETE FROM spots');
    const { reasonCounts } = await importer.importCsv({});
    expect(reasonCounts.skipped).toEqual({ 'removed by the operator': 1 });
  });
});

describe("the operator's verification date", () => {
  it.each([
    ['is cleared', 'the hours', { opening_hours: '07:00-23:00' }, null],
    ['stays', 'another field', { internet_access: 'no' }, '2026-04-01'],
  ])(
    '%s when an undated source changes %s',
    async (_outcome, _description, changedTags, expectedDate) => {
      const tags = { opening_hours: '07:00-22:00' };
      await importer.importOsm(tags);
      await importer.runSql("UPDATE spots SET last_verified_at = '2026-04-01'");

      const spot = await importOsmSpot({ ...tags, ...changedTags });

      expect(spot.lastVerifiedAt).toBe(expectedDate);
    },
  );
});

describe('a spot removed by id', () => {
  it.each([
    ['its source is refreshed', () => importer.importOsm({ lat: getLat(20) })],
    ['a better source arrives', () => importer.importCsv({})],
    [
      'an earlier export is imported',
      csvText => importer.importContent(csvText),
    ],
  ])('stays removed when %s', async (_description, runImport) => {
    const { id } = await importOsmSpot();
    const csvText = await importer.exportCsv();
    await importer.service.removeSpots([id]);
    await runImport(csvText);
    expect(await importer.getSpots()).toEqual([]);
  });

  it('is not removed if another id is unknown', async () => {
    const { id } = await importOsmSpot();
    await expect(importer.service.removeSpots([id, 'missing'])).rejects.toThrow(
      '"missing"',
    );
    expect(await importer.getSpots()).toHaveLength(1);
  });
});

describe('restoring a spot', () => {
  it.each([
    ['its removal', id => importer.service.removeSpots([id])],
    [
      'its corrections',
      () => importer.importEditedExport({ name: '喫茶', hours: '9:00-18:00' }),
    ],
  ])('undoes %s', async (_description, changeSpot) => {
    const { updatedAt, ...spot } = await importOsmSpot();
    await changeSpot(spot.id);
    await importer.service.restoreSpots([spot.id]);
    expect(await importer.getOnlySpot()).toMatchObject(spot);
  });
});

describe('removing a source', () => {
  it("leaves a shared spot with the other source's values", async () => {
    const { updatedAt, ...spot } = await importOsmSpot();
    await importer.importCsv({}, { lat: getLat(900) });
    await importer.service.removeSource('survey');
    expect(await importer.getOnlySpot()).toMatchObject(spot);
  });

  it('lets a later import add its spots again, with the same ids', async () => {
    const { id } = await importOsmSpot();
    await importer.service.removeSource('OpenStreetMap');
    expect((await importOsmSpot()).id).toBe(id);
  });

  it('removes its spots that were inserted by SQL', async () => {
    await insertSpot(importer.testApp.database, { source_name: 'samples' });
    const id = await insertSpot(importer.testApp.database);
    await importer.service.removeSource('samples');
    expect((await importer.getOnlySpot()).id).toBe(id);
  });

  it('lists the imported sources when the name is unknown', async () => {
    await importer.importCsv({});
    await importer.importOsm({});

    await expect(importer.service.removeSource('missing')).rejects.toThrow(
      'No source has the name "missing". Imported sources: "OpenStreetMap", "survey".',
    );
  });
});
