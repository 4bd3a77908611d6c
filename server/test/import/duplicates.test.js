import { describe, expect, it } from 'vitest';
import fc from 'fast-check';
import { createCsv, createOsm, getLat } from './support/source-files.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const getNames = async () => (await importer.getSpots()).map(spot => spot.name);

describe('one chain in different sources', () => {
  it.each([
    [145, 1],
    [155, 2],
  ])('at %i m gives %i spots', async (meters, expectedCount) => {
    await importer.importCsv({});
    await importer.importOsm({ lat: getLat(meters) });
    expect(await importer.getSpots()).toHaveLength(expectedCount);
  });

  it('counts the second record as merged', async () => {
    await importer.importCsv({});
    const { reasonCounts } = await importer.importOsm({});
    expect(reasonCounts.merged).toEqual({ 'same store in another source': 1 });
  });

  it('does not merge with another chain', async () => {
    await importer.importCsv({});
    await importer.importOsm({ name: 'デニーズ', brand: 'デニーズ' });
    expect(await importer.getSpots()).toHaveLength(2);
  });

  it('matches only the nearest record, so a neighbour without an outlet deletes nothing', async () => {
    await importer.importCsv(
      { hasOutlet: 'あり' },
      { name: 'コメダ珈琲店 北店', lat: getLat(120), hasOutlet: 'なし' },
    );
    await importer.importOsm({ lat: getLat(50), opening_hours: '07:00-22:00' });
    expect((await importer.getOnlySpot()).hours).toHaveLength(7);
  });

  it('matches one record of a source at most', async () => {
    await importer.importCsv({ hasOutlet: 'なし' });
    await importer.importOsm(
      { lat: getLat(10) },
      { lat: getLat(100), branch: '北店' },
    );
    expect(await getNames()).toEqual(['コメダ珈琲店 北店']);
  });

  it('removes a chain spot when its own "no outlet" arrives later', async () => {
    await importer.importOsm({});
    const { reasonCounts } = await importer.importCsv({ hasOutlet: 'なし' });
    expect(reasonCounts.removed).toEqual({ 'no outlet': 1 });
    expect(await getNames()).toEqual([]);
  });
});

describe('an independent store in different sources', () => {
  it('is matched by its name', async () => {
    await importer.importCsv({ name: '喫茶 こもれび' });
    await importer.importOsm({
      name: '喫茶こもれび',
      brand: undefined,
      power_supply: 'yes',
    });
    expect(await getNames()).toEqual(['喫茶 こもれび']);
  });
});

describe('one chain twice in OpenStreetMap', () => {
  it.each([
    ['is one spot 45 m apart', [{}, { lat: getLat(45) }], 1],
    ['is two spots 55 m apart', [{}, { lat: getLat(55) }], 2],
    ['is one spot with one branch name', [{}, { branch: '北店' }], 1],
    [
      'is two spots with different branch names',
      [{ branch: '南店' }, { branch: '北店' }],
      2,
    ],
    [
      'is two spots 80 m apart with a third between',
      [{}, { lat: getLat(40) }, { lat: getLat(80) }],
      2,
    ],
  ])('%s', async (_description, features, expectedCount) => {
    await importer.importOsm(...features);
    expect(await importer.getSpots()).toHaveLength(expectedCount);
  });
});

describe('precedence', () => {
  it('is CSV, All The Places, OpenStreetMap for each field', async () => {
    await importer.importAllThePlaces({
      branch: '二番店',
      internet_access: 'no',
    });
    await importer.importOsm({
      branch: '三番店',
      internet_access: 'wlan',
      'addr:postcode': '150-0043',
    });
    await importer.importCsv({ name: 'コメダ珈琲店 一番店' });
    expect(await importer.getOnlySpot()).toMatchObject({
      name: 'コメダ珈琲店 一番店',
      hasWifi: false,
      postalCode: '1500043',
      sourceName: 'survey, All The Places, OpenStreetMap',
    });
  });

  it("keeps a CSV's outlet against OpenStreetMap's no", async () => {
    await importer.importCsv({});
    await importer.importOsm({ power_supply: 'no' });
    expect(await importer.getOnlySpot()).toMatchObject({
      outletEvidence: 'store',
      sourceName: 'survey',
    });
  });

  it('prefers the later date between two CSV sources', async () => {
    await importer.importCsv({ lastVerifiedAt: '2026-02-01' });
    await importer.importContent(
      createCsv({ lastVerifiedAt: '2026-01-01', hasOutlet: 'なし' }),
      { sourceName: 'archive' },
    );
    expect((await importer.getOnlySpot()).lastVerifiedAt).toBe('2026-02-01');
  });

  it("never shows OpenStreetMap's hours under a CSV's date", async () => {
    await importer.importCsv({ lastVerifiedAt: '2026-02-01' });
    await importer.importOsm({ opening_hours: '07:00-22:00' });
    expect(await importer.getOnlySpot()).toMatchObject({
      hours: [],
      lastVerifiedAt: '2026-02-01',
    });
  });

  it('credits OpenStreetMap under any source name', async () => {
    await importer.importContent(createOsm({}), { sourceName: 'kanto' });
    expect((await importer.getOnlySpot()).sourceName).toBe(
      'kanto (OpenStreetMap)',
    );
  });
});

describe('import order', () => {
  const latArbitrary = fc
    .integer({ min: 0, max: 20 })
    .map(step => getLat(step * 20));
  const csvArbitrary = fc
    .array(
      fc.record({
        lat: latArbitrary,
        hasOutlet: fc.constantFrom('あり', 'なし', ''),
      }),
      { minLength: 1, maxLength: 4 },
    )
    .map(rows =>
      createCsv(...rows.map((row, index) => ({ id: index, ...row }))),
    );
  const osmArbitrary = fc
    .array(
      fc.record({
        lat: latArbitrary,
        branch: fc.constantFrom('北店', '南店', undefined),
      }),
      { maxLength: 6 },
    )
    .map(features => createOsm(...features));

  async function importSources(sources) {
    await importer.clearDatabase();
    for (const [sourceName, content] of sources) {
      await importer.importContent(content, { sourceName });
    }
    return (await importer.getSpots())
      .map(({ id, updatedAt, ...spot }) => JSON.stringify(spot))
      .sort();
  }

  it('does not change the spots', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.record({
          first: csvArbitrary,
          osm: osmArbitrary,
          second: csvArbitrary,
        }),
        async contents => {
          const sources = Object.entries(contents);
          expect(await importSources(sources.toReversed())).toEqual(
            await importSources(sources),
          );
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('a CSV row with closed days and no hours', () => {
  it('takes no hours from a source that lacks those closures', async () => {
    await importer.importCsv({ closedDays: '水曜日' });
    await importer.importOsm({ opening_hours: '07:00-22:00' });
    expect(await importer.getOnlySpot()).toMatchObject({
      hours: [],
      closedDays: { weekdays: [3] },
    });
  });
});
