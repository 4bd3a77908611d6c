import { JAPAN_BOUNDS } from '../../common/geometry.js';
import { parsePostalCode } from '../../common/postal-code.js';
import { parsePrefecture } from '../../common/prefectures.js';
import { parseDate } from '../dates.js';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../source-record.js';
import { normalizeLine } from '../text.js';

/**
 * @typedef {object} CellType
 * @property {(text: string) => unknown} parse Returns null for "unknown" and undefined for invalid text.
 * @property {string} expected Completes the sentence "The cell must be …".
 */

const UNKNOWN_VALUE = /^([\p{Dash}ー?]|不明|未確認|unknown|n\/a|null)$/iu;
const TRUE_VALUE = /^(true|yes|y|(一部)?(あり|有り?)|はい|可|[○◯〇◎●✓✔])$/i;
const FALSE_VALUE = /^(false|no|n|なし|無し?|いいえ|不可|[×✕✗])$/i;
const COUNT = /^(\d+) ?(?:[席口個]|[か箇ヶカ]所)?$/;
const VALUE_WITH_REMARK = /^([^(]+?) ?\((.+)\)$/;
const PROHIBITION = /不可|禁止|故障|ない|ません|\b(no|not|ng)\b/i;
const CATEGORY_PATTERNS = Object.entries({
  family_restaurant: /family.?restaurant|ファミレス|ファミリー.?レストラン/i,
  fast_food: /fast.?food|ファー?スト.?フード/i,
  other: /^other$|その他|ネット.?カフェ|(漫画|まんが|マンガ)喫茶/i,
  cafe: /caf[eé]|coffee|カフェ|喫茶|コーヒー|珈琲/i,
});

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

function createEnumType(...values) {
  return createValueType(`one of ${values.join(', ')}`, text =>
    values.find(value => value === text.toLowerCase()),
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

/** あり（窓側のみ） gives the value text あり and the remark 窓側のみ. */
export function splitRemark(text) {
  const line = normalizeLine(text);
  const [, valueText = line, remark = ''] = VALUE_WITH_REMARK.exec(line) ?? [];
  return { valueText, remark };
}

function parseBoolean(text) {
  const { valueText, remark } = splitRemark(text);
  const count = Number(COUNT.exec(valueText)?.[1]);
  if (FALSE_VALUE.test(valueText) || count === 0) {
    return false;
  }
  const isTrue = TRUE_VALUE.test(valueText) || count > 0;
  // あり（使用不可） contradicts itself.
  return isTrue && !PROHIBITION.test(remark) ? true : undefined;
}

/** Any other genre, such as ラーメン, is null, which leaves the category to the store's chain. */
function parseCategory(text) {
  return (
    CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null
  );
}

/** @type {Record<string, CellType>} */
export const CELL_TYPES = {
  name: createTextType(MAX_NAME_LENGTH),
  text: createTextType(MAX_TEXT_LENGTH),
  boolean: createValueType(
    'あり, なし, yes, no, true, false or a count, with any remark in brackets',
    parseBoolean,
  ),
  lat: createCoordinateType(JAPAN_BOUNDS.lat),
  lng: createCoordinateType(JAPAN_BOUNDS.lng),
  date: createValueType('a year-first date such as 2026-05-20', parseDate),
  prefecture: createValueType('a prefecture such as 東京都', parsePrefecture),
  // A spreadsheet saves 0600001 as 600001, and 0010010 as 10010.
  postalCode: createValueType('a postal code such as 150-0002', text =>
    parsePostalCode(/^\d{5,6}$/.test(text) ? text.padStart(7, '0') : text),
  ),
  category: createValueType('text', parseCategory),
  evidence: createEnumType('store', 'chain'),
  status: createEnumType('active', 'flagged', 'hidden'),
};
