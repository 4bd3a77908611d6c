import { describe, expect, it } from 'vitest';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const INDEPENDENT_STORE = { name: '喫茶こもれび', brand: undefined };
const CHARGING_POINT = {
  amenity: 'device_charging_station',
  name: undefined,
  brand: undefined,
};

const getEvidence = async () =>
  (await importer.getSpots())[0]?.outletEvidence ?? 'none';

describe('outlet evidence in a CSV', () => {
  it.each([
    [{ name: '喫茶こもれび' }, 'store'],
    [{ name: '喫茶こもれび', hasOutlet: 'あり' }, 'store'],
    [{ name: '喫茶こもれび', hasOutlet: '12' }, 'store'],
    [{ name: '喫茶こもれび', hasOutlet: '' }, 'none'],
    [{ hasOutlet: 'なし' }, 'none'],
    [{ hasOutlet: '0' }, 'none'],
    [{ hasOutlet: '不明' }, 'chain'],
    [
      { name: '試験店', chain: 'エクセルシオール カフェ', hasOutlet: '' },
      'chain',
    ],
    [{ name: 'デニーズ試験店', hasOutlet: '' }, 'chain'],
    [{ name: 'コメダワラ商店', hasOutlet: '' }, 'none'],
  ])('%j is %s', async (row, expected) => {
    await importer.importCsv(row);
    expect(await getEvidence()).toBe(expected);
  });
});

describe('outlet evidence in tags', () => {
  it.each([
    [{ 'socket:nema_1_15': 'yes' }, 'store'],
    [{ 'socket:nema_5_15': '4' }, 'store'],
    [{ 'socket:nema_1_15': 'yes', 'socket:nema_5_15': 'no' }, 'store'],
    [{ power_supply: 'yes' }, 'store'],
    [{ 'service:electricity': 'yes' }, 'store'],
    [{ 'service:electricity': 'limited' }, 'store'],
    [CHARGING_POINT, 'store'],
    [{}, 'none'],
    [{ amenity: 'charging_station', 'socket:nema_5_15': '2' }, 'none'],
    [{ ...CHARGING_POINT, rental: 'powerbank' }, 'none'],
    [{ ...CHARGING_POINT, brand: 'ChargeSPOT' }, 'none'],
    [
      { amenity: undefined, 'disused:amenity': 'cafe', power_supply: 'yes' },
      'none',
    ],
  ])('%j is %s', async (tags, expected) => {
    await importer.importOsm({ ...INDEPENDENT_STORE, ...tags });
    expect(await getEvidence()).toBe(expected);
  });

  it.each([
    { 'socket:nema_1_15': 'no' },
    { power_supply: '0' },
    { 'service:electricity': 'no' },
  ])('%j overrides the chain', async tags => {
    const { reasonCounts } = await importer.importOsm(tags);
    expect(reasonCounts.skipped).toEqual({ 'no outlet': 1 });
  });
});

describe('a chain', () => {
  describe.each([
    ['デニーズ', 'Q11320661', "Denny's", true],
    ['ルノアール', 'Q11649991', 'Renoir', null],
    ['エクセルシオールカフェ', 'Q11289828', 'Excelsior Caffe', null],
    ['びっくりドンキー', 'Q11276815', 'Bikkuri Donkey', null],
    ['コメダ珈琲店', 'Q11302679', "Komeda's Coffee", true],
    ['カフェ・ベローチェ', 'Q11294597', 'Caffe Veloce', null],
    ['タリーズコーヒー', 'Q3541983', "Tully's Coffee", true],
  ])('%s', (brand, wikidataId, nameEn, hasWifi) => {
    it.each([{ brand }, { 'brand:wikidata': wikidataId }])(
      'implies an outlet by %j',
      async tags => {
        await importer.importOsm({ ...INDEPENDENT_STORE, ...tags });
        expect(await importer.getOnlySpot()).toMatchObject({
          outletEvidence: 'chain',
          nameEn,
          hasWifi,
        });
      },
    );
  });

  it.each([
    'ドトールコーヒーショップ',
    'モスバーガー',
    'スターバックス',
    'マクドナルド',
    'ガスト',
    'ジョナサン',
  ])('%s implies no outlet', async brand => {
    await importer.importOsm({ name: brand, brand });
    expect(await getEvidence()).toBe('none');
  });

  it('implies no outlet for its car park', async () => {
    await importer.importOsm({ amenity: 'parking' });
    expect(await getEvidence()).toBe('none');
  });

  it("does not override a store's own Wi-Fi value", async () => {
    await importer.importOsm({ internet_access: 'no' });
    expect((await importer.getOnlySpot()).hasWifi).toBe(false);
  });
});

describe('pcFriendly', () => {
  it.each([
    [{ 'socket:nema_1_15': 'yes' }, true],
    [{ 'socket:nema_1_15': 'yes', indoor_seating: 'no' }, false],
    [{ ...CHARGING_POINT, 'socket:device:USB-C': '4' }, false],
    [{ ...CHARGING_POINT, 'socket:nema_1_15': '4', lockable: 'yes' }, false],
  ])('for %j is %s', async (tags, expected) => {
    await importer.importOsm(tags);
    expect((await importer.getOnlySpot()).pcFriendly).toBe(expected);
  });

  it('follows the CSV', async () => {
    await importer.importCsv({ pcFriendly: 'no' });
    expect((await importer.getOnlySpot()).pcFriendly).toBe(false);
  });
});
