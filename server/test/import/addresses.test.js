import { describe, expect, it } from 'vitest';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const CHICHIJIMA = { lat: 27.094, lng: 142.192 };
// In Tokyo's Machida, within 200 m of Kanagawa.
const MACHIDA_STATION = { lat: 35.5423, lng: 139.4455 };

describe('an address', () => {
  it.each([undefined, '２丁目１７一１', '630', '東京都'])(
    'of %s names a station within 1 km',
    async address => {
      await importer.importOsm({ 'addr:full': address });
      expect((await importer.getOnlySpot()).address).toBe('東京都 渋谷駅付近');
    },
  );

  // 稚内駅 is Japan's northernmost station, at latitude 45.417.
  it.each([
    ['0.9 km', 45.425, '北海道 稚内駅付近'],
    ['1.1 km', 45.427, '北海道 稚内市付近'],
  ])(
    '%s from the nearest station (latitude %d) is %s',
    async (_distance, lat, expected) => {
      await importer.importOsm({ lat, lng: 141.677 });
      expect((await importer.getOnlySpot()).address).toBe(expected);
    },
  );

  it('names the nearest municipality where no station is near', async () => {
    await importer.importOsm(CHICHIJIMA);
    expect((await importer.getOnlySpot()).address).toBe('東京都 小笠原村付近');
  });

  it("is composed from OpenStreetMap's parts", async () => {
    await importer.importOsm({
      'addr:province': '東京都',
      'addr:city': '渋谷区',
      'addr:quarter': '道玄坂',
      'addr:neighbourhood': '1丁目',
      'addr:block_number': '2',
      'addr:housenumber': '3',
    });
    expect((await importer.getOnlySpot()).address).toBe(
      '東京都渋谷区道玄坂1丁目2-3',
    );
  });

  it('comes from a lower source when the best has only a house number', async () => {
    await importer.importCsv({ address: '1-2-3' });
    await importer.importOsm({ 'addr:full': '東京都渋谷区道玄坂1-2-3' });
    expect((await importer.getOnlySpot()).address).toBe(
      '東京都渋谷区道玄坂1-2-3',
    );
  });
});

describe('the prefecture', () => {
  it.each([
    ['the position', {}, '東京都'],
    ['its column', { prefecture: '神奈川' }, '神奈川県'],
    ['the address', { address: '〒252-0318 神奈川県相模原市南区' }, '神奈川県'],
    ['the postal code', { postalCode: '252-0318' }, '神奈川県'],
    [
      "the address's municipality",
      { address: '相模原市南区上鶴間本町3' },
      '神奈川県',
    ],
  ])('comes from %s', async (_description, row, expected) => {
    await importer.importCsv({ ...MACHIDA_STATION, ...row });
    expect((await importer.getOnlySpot()).prefecture).toBe(expected);
  });
});

describe('isInsideGate', () => {
  it.each([
    [{ name: '喫茶 改札内店' }, true],
    [{ name: '喫茶 ｴｷﾅｶ店' }, true],
    [{ name: '喫茶 ゲート内店' }, true],
    [{ name: '喫茶 12番ゲート店' }, true],
    [{ name: '喫茶 出発ゲート店' }, true],
    [{ address: '東京都渋谷区 2Fラッチ内' }, true],
    [{ address: '東京都大田区 制限エリア' }, true],
    [{ name: '喫茶 ゲートシティ店', address: '東京都渋谷区 西改札外' }, false],
  ])('for %j is %s', async (row, expected) => {
    await importer.importCsv(row);
    expect((await importer.getOnlySpot()).isInsideGate).toBe(expected);
  });
});
