import { describe, expect, it } from 'vitest';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const HEADERS = [
  'ID',
  '店名',
  'チェーン',
  '業態',
  '郵便番号',
  '住所',
  '緯度',
  '経度',
  '営業時間',
  '定休日',
  'コンセント',
  'Wi-Fi',
  '確認日',
];
const CELLS = [
  'a-1',
  '喫茶こもれび 北1条店',
  '',
  'カフェ',
  '060-0001',
  '北海道札幌市中央区北1条西2-1',
  '43.062',
  '141.354',
  '7:00-22:00',
  '水曜日',
  'あり',
  'なし',
  '2026-05-02',
];
const API_HEADERS = [
  'id',
  'name',
  'chain',
  'category',
  'postalCode',
  'address',
  'lat',
  'lng',
  'hours',
  'closedDays',
  'hasOutlet',
  'hasWifi',
  'lastVerifiedAt',
];

const joinRows = (rows, delimiter = ',') =>
  rows.map(cells => cells.join(delimiter)).join('\n');
const convertToFullWidth = text =>
  text.replace(/[\d.-]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );

describe('a CSV as a spreadsheet saves it', () => {
  it.each([
    ['nothing unusual', joinRows([HEADERS, CELLS])],
    ["the API's headers", joinRows([API_HEADERS, CELLS])],
    [
      'upper-case headers',
      joinRows([API_HEADERS.map(header => header.toUpperCase()), CELLS]),
    ],
    [
      'another column order',
      joinRows([HEADERS.toReversed(), CELLS.toReversed()]),
    ],
    [
      'other Japanese headers',
      joinRows([HEADERS, CELLS])
        .replace('業態', 'ジャンル')
        .replace('定休日', '休業日'),
    ],
    ['semicolons', joinRows([HEADERS, CELLS], ';')],
    ['decimal commas', joinRows([HEADERS, CELLS], ';').replaceAll('.', ',')],
    ['tabs', joinRows([HEADERS, CELLS], '\t')],
    ['a byte order mark and CRLF', `\ufeff${HEADERS}\r\n${CELLS}\r\n`],
    [
      'empty rows',
      joinRows([[], HEADERS, ['', '', ' '], [], CELLS, [], []], ';'),
    ],
    [
      'a title above the header',
      joinRows([['店舗一覧, 5月'], [], HEADERS, CELLS], '\t'),
    ],
    ['full-width digits', joinRows([HEADERS, CELLS.map(convertToFullWidth)])],
    ['spaces around cells', joinRows([HEADERS, CELLS], ' , ')],
  ])('gives the same spot with %s', async (_description, text) => {
    await importer.importContent(text);
    expect(await importer.getOnlySpot()).toMatchObject({
      name: '喫茶こもれび 北1条店',
      category: 'cafe',
      postalCode: '0600001',
      prefecture: '北海道',
      address: '北海道札幌市中央区北1条西2-1',
      lat: 43.062,
      lng: 141.354,
      hours: expect.arrayContaining([
        { day: 1, open: '07:00', close: '22:00' },
      ]),
      closedDays: { weekdays: [3] },
      outletEvidence: 'store',
      hasWifi: false,
      lastVerifiedAt: '2026-05-02',
      sourceName: 'survey',
    });
  });

  it.each([
    '2026/5/2',
    '2026.05.02',
    '2026年5月2日',
    '2026年5月2日（土）',
    '20260502',
    '2026/05/02 9:30',
    '令和8年5月2日',
  ])('reads the date %s', async lastVerifiedAt => {
    await importer.importCsv({ lastVerifiedAt });
    expect((await importer.getOnlySpot()).lastVerifiedAt).toBe('2026-05-02');
  });

  it.each([
    ['600001', '0600001'],
    ['10010', '0010010'],
    ['194\u20100002', '1940002'],
    ['〒150-0002', '1500002'],
    ['', null],
  ])('reads the postal code "%s"', async (postalCode, expected) => {
    await importer.importCsv({ postalCode });
    expect((await importer.getOnlySpot()).postalCode).toBe(expected);
  });

  it.each([
    ['◎', null],
    ['10席', null],
    ['一部あり', null],
    ['あり（窓側のみ）', '窓側のみ'],
  ])('reads the outlet cell %s', async (hasOutlet, outletNote) => {
    await importer.importCsv({ hasOutlet });
    expect(await importer.getOnlySpot()).toMatchObject({
      outletEvidence: 'store',
      outletNote,
    });
  });

  it.each(['×', '0席', 'なし（USBのみ）'])(
    'lists no spot for the outlet cell %s',
    async hasOutlet => {
      await importer.importCsv({ hasOutlet });
      expect(await importer.getSpots()).toEqual([]);
    },
  );

  it.each([
    ['カフェ・喫茶', 'こもれび', 'cafe'],
    ['ネットカフェ', 'こもれび', 'other'],
    ['ラーメン', 'こもれび', 'other'],
    ['洋食', 'デニーズ', 'family_restaurant'],
  ])('reads the genre %s of %s as %s', async (category, name, expected) => {
    await importer.importCsv({ category, name });
    expect((await importer.getOnlySpot()).category).toBe(expected);
  });

  it('applies an exception in the hours note', async () => {
    await importer.importCsv({
      hours: '8:00-20:00',
      hoursNote: '土日は18時まで',
    });
    expect((await importer.getOnlySpot()).hours).toContainEqual({
      day: 0,
      open: '08:00',
      close: '18:00',
    });
  });

  it('gives unknown hours when the hours note announces a closure', async () => {
    await importer.importCsv({
      hours: '8:00-20:00',
      hoursNote: '改装のため休業中',
    });
    expect((await importer.getOnlySpot()).hours).toEqual([]);
  });

  it('joins the lines of an address', async () => {
    await importer.importCsv({ address: '東京都渋谷区渋谷1-1\r\n試験ビル' });
    expect((await importer.getOnlySpot()).address).toBe(
      '東京都渋谷区渋谷1-1 試験ビル',
    );
  });
});

describe('a Shift_JIS file', () => {
  // The name is 喫茶.
  const bytes = Buffer.from(
    'name,lat,lng\n\x8b\x69\x92\x83,35.6,139.7',
    'latin1',
  );

  it('imports with its encoding named', async () => {
    await importer.importContent(bytes, { encoding: 'shift_jis' });
    expect((await importer.getOnlySpot()).name).toBe('喫茶');
  });

  it('stops the import with a message that names --encoding', async () => {
    await expect(importer.importContent(bytes)).rejects.toThrow(
      '--encoding shift_jis',
    );
  });
});

describe('a UTF-8 file', () => {
  it('stops the import with the advice to omit --encoding shift_jis', async () => {
    await expect(
      importer.importContent(`\ufeff${joinRows([HEADERS, CELLS])}`, {
        encoding: 'shift_jis',
      }),
    ).rejects.toThrow('no --encoding for "CSV UTF-8"');
  });
});

describe("a file in another of Excel's formats", () => {
  it.each([
    ['--encoding utf-16le', Buffer.from('\ufeffname\tlat\tlng', 'utf16le')],
    ['Save a workbook (.xlsx) as CSV', Buffer.from('PK\x03\x04\xff', 'latin1')],
  ])('stops the import with the advice "%s"', async (expected, bytes) => {
    await expect(importer.importContent(bytes)).rejects.toThrow(expected);
  });
});
