import { JAPAN_BOUNDS } from '../../common/geometry.js';
import { parsePostalCode } from '../../common/postal-code.js';
import { parsePrefecture } from '../../common/prefectures.js';
import { parseDate } from '../dates.js';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../source-record.js';
import { createMatchKey, normalizeLine } from '../text.js';

/**
 * @typedef {object} CellType
 * @property {(text: string) => unknown} parse Returns null for "unknown" and undefined for invalid text.
 * @property {string} expected Completes the sentence "The cell must be …".
 */

const UNKNOWN_VALUE = /^([\p{Dash}ー?]|不明|未確認|unknown|n\/a|null)$/iu;

function createTextType(maxLength) {
  return {
    expected: `at most ${maxLength} characters long`,
    parse: text => (text.length <= maxLength ? text : undefined),
  };
}

function createValueType(expected, parseValue) {
  return {
    expected,
    parse(text) {
      const line = normalizeLine(text);
      return UNKNOWN_VALUE.test(line) ? null : parseValue(line);
    },
  };
}

/** @param {unknown[][]} rows Each value, followed by its other spellings. */
function createEnumType(expected, rows) {
  const valuesByKey = new Map(
    rows.flatMap(row =>
      row.map(spelling => [createMatchKey(String(spelling)), row[0]]),
    ),
  );
  return createValueType(expected, text =>
    valuesByKey.get(createMatchKey(text)),
  );
}

function createCoordinateType({ min, max }) {
  return createValueType(
    `decimal degrees in Japan, from ${min} to ${max}`,
    text => {
      // No coordinate reaches 1,000, so a comma can only be the decimal separator.
      const degrees = /^\+?\d+([.,]\d+)?(e\+?\d+)?$/i.test(text)
        ? Number(text.replace(',', '.'))
        : NaN;
      return degrees >= min && degrees <= max ? degrees : undefined;
    },
  );
}

const booleanType = createEnumType('あり, なし, yes, no, true or false', [
  [true, 'yes', 'y', '1', 'あり', '有', '有り', 'はい', '可', '○', '◯', '〇'],
  [false, 'no', 'n', '0', 'なし', '無', '無し', 'いいえ', '不可', '×', '✕'],
]);

/** @type {Record<string, CellType>} */
export const CELL_TYPES = {
  name: createTextType(MAX_NAME_LENGTH),
  text: createTextType(MAX_TEXT_LENGTH),
  boolean: booleanType,
  booleanOrCount: createValueType(booleanType.expected, text =>
    /^\d+$/.test(text) ? Number(text) > 0 : booleanType.parse(text),
  ),
  lat: createCoordinateType(JAPAN_BOUNDS.lat),
  lng: createCoordinateType(JAPAN_BOUNDS.lng),
  date: createValueType('a year-first date such as 2026-05-20', parseDate),
  prefecture: createValueType('a prefecture such as 東京都', parsePrefecture),
  // A spreadsheet saves 0600001 as 600001, and 0010010 as 10010.
  postalCode: createValueType('a postal code such as 150-0002', text =>
    parsePostalCode(/^\d{5,6}$/.test(text) ? text.padStart(7, '0') : text),
  ),
  category: createEnumType(
    'カフェ, ファミレス, ファストフード, その他, cafe, family_restaurant, fast_food or other',
    [
      ['cafe', 'café', 'カフェ', '喫茶', '喫茶店'],
      ['family_restaurant', 'ファミレス', 'ファミリーレストラン'],
      ['fast_food', 'ファストフード', 'ファーストフード'],
      ['other', 'その他'],
    ],
  ),
  evidence: createEnumType('store or chain', [['store'], ['chain']]),
  status: createEnumType('active, flagged or hidden', [
    ['active'],
    ['flagged'],
    ['hidden'],
  ]),
};
