import { createMatchKey } from '../text.js';
import { CELL_TYPES } from './cell-types.js';

// The API's field name, the cell type, and the other accepted headers.
const COLUMNS = [
  ['id', CELL_TYPES.name, '店舗ID', '店舗コード', '店舗番号'],
  ['name', CELL_TYPES.name, '店名', '店舗名', '名称'],
  ['nameEn', CELL_TYPES.name, '英語名'],
  ['chain', CELL_TYPES.name, 'チェーン', 'チェーン名', 'ブランド', 'brand'],
  ['category', CELL_TYPES.category, '業態', 'カテゴリ', 'カテゴリー'],
  ['lat', CELL_TYPES.lat, '緯度', 'latitude'],
  ['lng', CELL_TYPES.lng, '経度', 'longitude', 'lon'],
  ['address', CELL_TYPES.text, '住所', '所在地'],
  ['postalCode', CELL_TYPES.postalCode, '郵便番号', '〒', 'postcode'],
  ['prefecture', CELL_TYPES.prefecture, '都道府県'],
  ['isInsideGate', CELL_TYPES.boolean, '改札内'],
  ['hasOutlet', CELL_TYPES.booleanOrCount, 'コンセント', '電源', 'outlet'],
  ['outletNote', CELL_TYPES.text, 'コンセント備考', '電源備考'],
  ['outletEvidence', CELL_TYPES.evidence],
  ['pcFriendly', CELL_TYPES.boolean, 'PC利用'],
  ['hasWifi', CELL_TYPES.boolean, 'Wi-Fi'],
  ['hours', CELL_TYPES.text, '営業時間', 'openingHours'],
  ['closedDays', CELL_TYPES.text, '定休日'],
  ['hoursNote', CELL_TYPES.text, '営業時間備考'],
  ['lastVerifiedAt', CELL_TYPES.date, '確認日', '最終確認日'],
  ['sourceName', CELL_TYPES.text],
  ['status', CELL_TYPES.status],
];

const COLUMNS_BY_HEADER_KEY = new Map(
  COLUMNS.flatMap(([fieldName, type, ...headers]) =>
    [fieldName, ...headers].map(header => [
      createMatchKey(header),
      { fieldName, type },
    ]),
  ),
);

/** Returns `{fieldName, type}` for a header cell, or undefined. */
export function findColumn(header) {
  return COLUMNS_BY_HEADER_KEY.get(
    createMatchKey(header).replace(/の?有無$/, ''),
  );
}
