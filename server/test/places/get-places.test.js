import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getDistanceKm } from '../../src/common/geometry.js';
import { runCli } from '../support/processes.js';
import { startTestApp } from '../support/test-app.js';

let testApp;
beforeAll(async () => {
  testApp = await startTestApp();
  const { stderr } = await runCli(testApp.databaseUrl, ['places:import']);
  expect(stderr).toBe('');
});
afterAll(() => testApp.stop());

const requestPlaces = q => testApp.http.get('/places').query({ q });
const getPlaces = async q => (await requestPlaces(q).expect(200)).body.places;
const getLabels = async q =>
  (await getPlaces(q)).map(place => `${place.prefecture} ${place.name}`);

describe('GET /places with a name', () => {
  it('returns a place in the shape of the API', async () => {
    expect((await getPlaces('渋谷'))[0]).toEqual({
      name: '渋谷駅',
      nameEn: 'Shibuya Station',
      prefecture: '東京都',
      placeType: 'station',
      lat: expect.closeTo(35.658, 2),
      lng: expect.closeTo(139.701, 2),
      isApproximate: false,
    });
  });

  it('forbids storing the response', async () => {
    expect((await requestPlaces('渋谷')).headers['cache-control']).toBe(
      'no-store',
    );
  });

  describe.each([
    [
      '東京都 渋谷駅',
      '渋谷|しぶや|シブヤ|ｼﾌﾞﾔ|渋谷駅|しぶやえき|Shibuya|shibuya station|shibuya st|sibuya|涩谷',
    ],
    [
      '東京都 渋谷駅',
      'Shibuya, Tokyo|JR渋谷駅|渋谷駅ハチ公口|渋谷駅周辺|Shibuya crossing',
    ],
    [
      '東京都 渋谷区',
      '渋谷区|東京都渋谷区|Shibuya-ku|Shibuya City, Tokyo, Japan',
    ],
    ['東京都 千駄ケ谷駅', '千駄ヶ谷|千駄ケ谷|千駄が谷'],
    ['東京都 新橋駅', 'Shimbashi|Shinbashi|しんばし'],
    ['東京都 東京駅', 'Tokyo|Tōkyō|Toukyou|東京'],
    ['東京都 羽田空港', '羽田空港|Haneda|はねだくうこう|HND'],
    [
      '東京都 高輪ゲートウェイ駅',
      '高輪ゲートウェイ|Takanawa Gateway|たかなわげーとうぇい',
    ],
    ['東京都 錦糸町駅', 'Kinshicho'],
    ['東京都 浅草駅', 'Asakusa'],
    ['東京都 台場駅', 'Odaiba|お台場'],
    ['千葉県 成田空港', 'Narita airport|Narita International Airport'],
    ['千葉県 舞浜駅', 'Disneyland'],
    ['京都府 京都駅', 'Kyoto station'],
    ['大阪府 新大阪駅', 'Shin-Osaka|shinosaka|Shin Ōsaka'],
    ['大阪府 関西国際空港', 'KIX|Kansai airport|関空'],
    ['北海道 札幌駅', 'Hokkaido|北海道|Sapporo'],
    ['北海道 札幌市中央区', 'Chuo-ku, Sapporo|札幌 中央区'],
    ['神奈川県 横浜市', '神奈川県横浜市'],
    ['神奈川県 横浜駅', '神奈川県横浜駅'],
    ['東京都 つつじヶ丘駅', '調布市つつじヶ丘'],
    ['東京都 自由が丘駅', '自由が|自由ヶ丘'],
    ['東京都 中野駅', '東京都中野区 中野 5-31-1'],
    ['三重県 津駅', '津駅'],
    ['三重県 津市', '津市'],
  ])('%s', (expectedLabel, queries) => {
    it.each(queries.split('|'))('is first for %s', async q => {
      expect((await getLabels(q))[0]).toBe(expectedLabel);
    });
  });

  it.each(['Omachi', 'Ōmachi', 'Oomachi', 'おおまち'])(
    'finds 大町市 by %s',
    async q => {
      expect(await getLabels(q)).toContain('長野県 大町市');
    },
  );

  it.each(['shibuya', '渋谷'])(
    'finds a station by the later word %s',
    async q => {
      expect(await getPlaces(q)).toContainEqual(
        expect.objectContaining({
          name: '高座渋谷駅',
          nameEn: 'Koza-Shibuya Station',
        }),
      );
    },
  );

  it('finds a renamed station by its former name', async () => {
    expect(await getLabels('仲木戸')).toEqual(['神奈川県 京急東神奈川駅']);
  });

  it('distinguishes places with one name by prefecture', async () => {
    expect(await getLabels('府中')).toEqual(
      expect.arrayContaining([
        '東京都 府中駅',
        '東京都 府中市',
        '広島県 府中駅',
        '広島県 府中市',
      ]),
    );
  });

  it.each(['府中 広島', '広島県 府中', 'Fuchu, Hiroshima'])(
    'limits %s to the prefecture',
    async q => {
      const prefectures = (await getPlaces(q)).map(place => place.prefecture);

      expect(new Set(prefectures)).toEqual(new Set(['広島県']));
    },
  );

  it('returns the 20 most important places for a common prefix', async () => {
    const labels = await getLabels('sh');

    expect(labels).toHaveLength(20);
    expect(labels.slice(0, 2)).toEqual(['東京都 新宿駅', '東京都 渋谷駅']);
  });
});

describe('GET /places with an address', () => {
  it.each([
    ['渋谷区道玄坂', '東京都 渋谷区道玄坂'],
    ['東京都渋谷区道玄坂１－２－３ こもれびビル5F', '東京都 渋谷区道玄坂'],
    ['Dogenzaka 1-2-3, Shibuya-ku, Tokyo', '東京都 渋谷区道玄坂'],
    [
      '日本、〒150-0043 東京都渋谷区道玄坂1丁目',
      '東京都 150-0043 渋谷区道玄坂',
    ],
    ['〒999-9999 東京都渋谷区道玄坂1丁目', '東京都 渋谷区道玄坂'],
    ['札幌市中央区北1条西2丁目', '北海道 札幌市中央区北一条西'],
    ['長野県北佐久郡軽井沢町大字長倉150-0002', '長野県 軽井沢町長倉'],
    [
      '京都市中京区寺町通御池上る上本能寺前町488',
      '京都府 京都市中京区上本能寺前町',
    ],
    ['京都府京都市下京区烏丸通七条下る東存在町1', '京都府 京都市下京区'],
    ['東京都港区存在しない町1-1', '東京都 港区'],
  ])('resolves %s', async (q, expectedLabel) => {
    expect(await getLabels(q)).toEqual([expectedLabel]);
  });
});

describe('GET /places with a postal code', () => {
  it.each([
    '1500002',
    '150-0002',
    '〒１５０－０００２',
    '150‐0002',
    '150ー0002',
  ])('resolves %s within 1 km of its town', async q => {
    const places = await getPlaces(q);

    expect(places).toMatchObject([
      {
        name: '150-0002 渋谷区渋谷',
        nameEn: '150-0002 Shibuya, Shibuya-ku',
        placeType: 'postal_code',
        isApproximate: false,
      },
    ]);
    expect(getDistanceKm(places[0], { lat: 35.66, lng: 139.707 })).toBeLessThan(
      1,
    );
  });

  it("marks a code that has only its municipality's centre as approximate", async () => {
    expect(await getPlaces('1500000')).toMatchObject([
      { name: '150-0000 渋谷区', isApproximate: true },
    ]);
  });

  it.each([
    ['a business', '1638001', '東京都 163-8001 新宿区西新宿'],
    ['one floor of a building', '1006001', '東京都 100-6001 千代田区霞が関'],
  ])(
    'resolves the code of %s to its town',
    async (_description, q, expectedLabel) => {
      expect(await getLabels(q)).toEqual([expectedLabel]);
    },
  );
});

describe('GET /places with other input', () => {
  it.each([
    '%%',
    '__',
    "'; --",
    '\0\0',
    '9999999',
    '150',
    'zzzz',
    'Atlantis',
    '存在しない場所',
  ])('finds nothing for %j', async q => {
    expect(await getPlaces(q)).toEqual([]);
  });

  it.each([
    ['missing', undefined],
    ['one character', '津'],
    ['one supplementary character', '𠮷'],
    ['blank', '   '],
    ['61 characters', 'あ'.repeat(61)],
    ['repeated', ['渋谷', '新宿']],
  ])('answers 422 when q is %s', async (_description, q) => {
    const response = await requestPlaces(q).expect(422);

    expect(response.body.message).toBe('q: must be 2 to 60 characters');
  });

  it('answers 200 or 422 for any text', async () => {
    const unit = fc.oneof(
      fc.constantFrom(
        '東京',
        '中央区',
        ' ',
        ',',
        'city',
        'JR',
        '駅',
        '字',
        '1',
        '-',
        '上る',
      ),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async q => {
        expect([200, 422]).toContain((await requestPlaces(q)).status);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
