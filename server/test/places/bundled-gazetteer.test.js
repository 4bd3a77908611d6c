import { describe, expect, it } from 'vitest';
import { PREFECTURE_NAMES } from '../../src/common/prefectures.js';
import {
  readBundledMunicipalities,
  readBundledStations,
  readBundledTowns,
} from '../../src/places/bundled-gazetteer.js';

const stations = await readBundledStations();

describe.each([
  ['stations', stations],
  ['municipalities', await readBundledMunicipalities()],
  ['towns', await readBundledTowns()],
])('the bundled %s', (_tableName, places) => {
  it('cover the 47 prefectures', () => {
    expect(new Set(places.map(place => place.prefecture))).toEqual(
      new Set(PREFECTURE_NAMES),
    );
  });

  it("are within Japan's bounding box", () => {
    expect(
      places.filter(
        ({ lat, lng }) => !(lat > 24 && lat < 46 && lng > 122 && lng < 146),
      ),
    ).toEqual([]);
  });
});

describe('the bundled stations', () => {
  it.each([
    ['六本木一丁目駅', 'Roppongi-itchome Station'],
    ['北24条駅', 'Kita-24-jo Station'],
    ['上野広小路駅', 'Ueno-Hirokoji Station'],
    ['東新宿駅', 'Higashi-Shinjuku Station'],
  ])('spell %s as %s', (name, expectedNameEn) => {
    expect(stations.find(station => station.name === name).nameEn).toBe(
      expectedNameEn,
    );
  });

  it('have a Japanese and an English name', () => {
    expect(
      stations.filter(
        ({ name, nameEn }) =>
          !name.endsWith('駅') ||
          !/^[A-Z]\w*((['.]? |[-·])\w+)* Station$/.test(nameEn),
      ),
    ).toEqual([]);
  });

  it.each([
    ['町田駅', '東京都'],
    ['登戸駅', '神奈川県'],
    ['舞浜駅', '千葉県'],
    ['葛西臨海公園駅', '東京都'],
    ['川西池田駅', '兵庫県'],
  ])('put %s, near a border, in %s', (name, expectedPrefecture) => {
    expect(stations.find(station => station.name === name).prefecture).toBe(
      expectedPrefecture,
    );
  });
});

describe('the bundled postal codes', () => {
  it('keep their leading zero', async () => {
    const towns = await readBundledTowns();

    expect(
      towns.find(town => town.postalCodes.includes('0600001')),
    ).toMatchObject({
      prefecture: '北海道',
      municipality: '札幌市中央区',
      name: '北一条西',
    });
  });
});
