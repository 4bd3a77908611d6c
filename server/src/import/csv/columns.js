import { assertNoErrors, ImportError } from '../import-error.js';
import { createMatchKey, quoteValue } from '../text.js';
import { CELL_TYPES } from './cell-types.js';

export const REQUIRED_FIELD_NAMES = ['name', 'lat', 'lng'];

const HEADER_SEARCH_ROW_COUNT = 20;
const MIN_COLUMN_COUNT = 2;
const OUTLET_HEADER = /コンセント|電源|充電|outlet|socket|power/i;
const SCHEDULE_HEADER =
  /営業(時間|日|状況)|休|閉店|曜|平日|土日|祝|^(店舗|営業)?(状態|ステータス)$|hours|closed|holiday/i;

// The API's field name, the cell type, and the other accepted headers.
const COLUMNS = [
  ['id', CELL_TYPES.name, '店舗ID', '店舗コード', '店舗番号'],
  ['name', CELL_TYPES.name, '店名', '店舗名', '名称', '店舗名称', '施設名'],
  ['nameEn', CELL_TYPES.name, '英語名'],
  ['chain', CELL_TYPES.name, 'チェーン', 'チェーン名', 'ブランド', 'brand'],
  [
    'category',
    CELL_TYPES.category,
    '業態',
    'カテゴリ',
    'カテゴリー',
    'ジャンル',
    '業種',
  ],
  ['lat', CELL_TYPES.lat, '緯度', 'latitude'],
  ['lng', CELL_TYPES.lng, '経度', 'longitude', 'lon'],
  ['address', CELL_TYPES.text, '住所', '所在地'],
  ['postalCode', CELL_TYPES.postalCode, '郵便番号', '〒', 'postcode'],
  ['prefecture', CELL_TYPES.prefecture, '都道府県'],
  ['isInsideGate', CELL_TYPES.boolean, '改札内'],
  ['hasOutlet', CELL_TYPES.boolean, 'コンセント', '電源', 'outlet'],
  ['outletNote', CELL_TYPES.text, 'コンセント備考', '電源備考'],
  ['outletEvidence', CELL_TYPES.evidence],
  ['pcFriendly', CELL_TYPES.boolean, 'PC利用'],
  ['hasWifi', CELL_TYPES.boolean, 'Wi-Fi'],
  ['hours', CELL_TYPES.text, '営業時間', 'openingHours'],
  [
    'closedDays',
    CELL_TYPES.text,
    '定休日',
    '定休',
    '定休曜日',
    '休業日',
    '店休日',
    '休館日',
  ],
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
function findColumn(header) {
  return COLUMNS_BY_HEADER_KEY.get(
    createMatchKey(header).replace(/の?有無$/, ''),
  );
}

export function findHeaderIndex(table, path) {
  const columnCounts = table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(cells => cells.filter(findColumn).length);
  const maxColumnCount = Math.max(...columnCounts);
  if (maxColumnCount < MIN_COLUMN_COUNT) {
    throw new ImportError(
      `${path} has no header in its first ${HEADER_SEARCH_ROW_COUNT} rows. Expected the columns 店名, 緯度 and 経度 (or name, lat and lng), separated by commas, semicolons or tabs.`,
    );
  }
  return columnCounts.indexOf(maxColumnCount);
}

/** Returns `{fieldName, type, index, header}` for each known header. */
export function readColumns(headers, { path, summary }) {
  const columnsByFieldName = new Map();
  const unknownHeaders = [];
  for (const [index, header] of headers.entries()) {
    const column = findColumn(header);
    const earlierColumn = columnsByFieldName.get(column?.fieldName);
    if (earlierColumn) {
      throw new ImportError(
        `${path}: the columns ${earlierColumn.header} and ${header} both give ${column.fieldName}. Remove one.`,
      );
    }
    if (column) {
      columnsByFieldName.set(column.fieldName, { ...column, index, header });
    } else if (header) {
      unknownHeaders.push(header);
    }
  }

  assertNoErrors(
    unknownHeaders.flatMap(header => {
      const fix = findHeaderFix(header.normalize('NFKC'), columnsByFieldName);
      return fix
        ? `${path}: the column ${quoteValue(header)} is unknown. ${fix}`
        : [];
    }),
  );
  if (unknownHeaders.length > 0) {
    summary.warnings.push(
      `${path}: ignored the unknown columns ${unknownHeaders.map(quoteValue).join(', ')}.`,
    );
  }
  return [...columnsByFieldName.values()];
}

/** Returns the fix for an unknown column that cannot be ignored, or null. */
function findHeaderFix(header, columnsByFieldName) {
  // Without an outlet column every row has an outlet, so ignoring a misnamed one would list them all.
  if (OUTLET_HEADER.test(header) && !columnsByFieldName.has('hasOutlet')) {
    return 'Name it コンセント (hasOutlet) if it says whether a store has an outlet, or コンセント備考 (outletNote) if it is a note.';
  }
  return SCHEDULE_HEADER.test(header)
    ? 'It may say when a store is closed, so move its text into 営業時間 (hours) or 定休日 (closedDays), or remove it.'
    : null;
}
