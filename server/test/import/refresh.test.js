import { describe, expect, it } from 'vitest';
import { insertSpot } from '../support/spot-fixtures.js';
import { createCsv, createStores, getLat } from './support/source-files.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const importWithPrune = (...rows) =>
  importer.importContent(createCsv(...rows), { shouldPrune: true });

describe('importing again', () => {
  it('changes nothing', async () => {
    await importer.importCsv({
      hours: '7:00-22:00',
      lastVerifiedAt: '2026-01-01',
    });
    await importer.importOsm(...createStores(2));
    const spots = await importer.getSpots();
    const { counts } = await importer.importOsm(...createStores(2));
    expect(counts).toEqual({
      added: 0,
      updated: 0,
      unchanged: 2,
      merged: 0,
      skipped: 0,
      removed: 0,
    });
    expect(await importer.getSpots()).toEqual(spots);
  });

  it('counts a changed row as updated', async () => {
    await importer.importCsv({ hours: '7:00-22:00' });
    const { counts } = await importer.importCsv({ hours: '8:00-22:00' });
    expect(counts).toMatchObject({ added: 0, updated: 1, unchanged: 0 });
  });

  it('keeps the stores that the file lacks', async () => {
    await importer.importCsv({ id: 'a' });
    await importer.importCsv({
      id: 'b',
      name: 'コメダ珈琲店 北店',
      lat: getLat(30),
    });
    expect(await importer.getSpots()).toHaveLength(2);
  });
});

describe("a spot's id", () => {
  it.each([
    [
      'a row with an ID is renamed and moved',
      { id: 'a' },
      { id: 'a', name: '喫茶', lat: getLat(400) },
    ],
    ['a row without an ID moves a little', {}, { lat: getLat(40) }],
    [
      'a row without an ID gets another branch name',
      {},
      { name: 'コメダ珈琲店 本店' },
    ],
    ['a row gets an ID', {}, { id: 'a', lat: getLat(1) }],
  ])('stays when %s', async (_description, firstRow, secondRow) => {
    await importer.importCsv(firstRow);
    const { id } = await importer.getOnlySpot();
    await importer.importCsv(secondRow);
    expect(await importer.getOnlySpot()).toMatchObject({ ...secondRow, id });
  });

  it('stays when a better source arrives', async () => {
    await importer.importOsm({ lat: getLat(30) });
    const { id } = await importer.getOnlySpot();
    await importer.importCsv({});
    expect(await importer.getOnlySpot()).toMatchObject({
      id,
      sourceName: 'survey',
    });
  });

  it('stays when an independent store without an ID is renamed in a complete file', async () => {
    await importer.importCsv({ name: '喫茶こもれひ' });
    const { id } = await importer.getOnlySpot();
    await importWithPrune({ name: '喫茶こもれび' });
    expect(await importer.getOnlySpot()).toMatchObject({
      id,
      name: '喫茶こもれび',
    });
  });

  it('follows the store when row numbers serve as IDs and shift', async () => {
    const [south, north] = [
      { name: '喫茶みなみ' },
      { name: '喫茶きた', lat: getLat(300) },
    ];
    await importer.importCsv({ id: 1, ...south }, { id: 2, ...north });
    const spots = await importer.getSpots();
    await importer.importCsv({ id: 1, ...north }, { id: 2, ...south });
    expect(await importer.getSpots()).toEqual(spots);
  });

  it('does not pass to a distant store that reuses the ID', async () => {
    await importer.importCsv({ id: 1 });
    const spot = await importer.getOnlySpot();
    await importer.importCsv({ id: 1, name: '喫茶きた', lat: getLat(5000) });
    expect(await importer.getSpots()).toMatchObject([
      spot,
      { name: '喫茶きた' },
    ]);
  });
});

describe('--prune', () => {
  it("removes up to a fifth of the source's spots", async () => {
    await importer.importCsv(...createStores(10));
    const { reasonCounts } = await importWithPrune(...createStores(8));
    expect(reasonCounts.removed).toEqual({ 'no source lists it': 2 });
    expect(await importer.getSpots()).toHaveLength(8);
  });

  it('refuses to remove more', async () => {
    await importer.importCsv(...createStores(24));
    await expect(importWithPrune(...createStores(19))).rejects.toThrow(
      "5 of this source's 24 spots",
    );
    expect(await importer.getSpots()).toHaveLength(24);
  });

  it('leaves other sources and spots inserted by SQL alone', async () => {
    await insertSpot(importer.testApp.database, { source_name: 'survey' });
    await importer.importOsm({ lat: getLat(9000) });
    await importWithPrune({});
    expect(await importer.getSpots()).toHaveLength(3);
  });

  it('keeps the stores that an export lists by spot id', async () => {
    await importer.importCsv({ id: 'a' });
    const { counts } = await importer.importContent(
      await importer.exportCsv(),
      { shouldPrune: true },
    );
    expect(counts).toMatchObject({ unchanged: 1, removed: 0 });
  });
});

describe('--dry-run', () => {
  it('gives the counts of the real import and writes nothing', async () => {
    await importer.importCsv(...createStores(2));
    const spots = await importer.getSpots();
    const content = createCsv(...createStores(3, { hasWifi: 'no' }));
    const { counts } = await importer.importContent(content, {
      isDryRun: true,
    });
    expect(await importer.getSpots()).toEqual(spots);
    expect(counts).toEqual((await importer.importContent(content)).counts);
  });
});
