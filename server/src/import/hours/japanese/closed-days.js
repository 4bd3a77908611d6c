import { HOLIDAY, isWeekday } from '../days.js';
import { MAX_TEXT_LENGTH } from '../source-text.js';
import { parseDayLabel } from './day-labels.js';
import {
  compilePattern,
  createRewriteStep,
  filterByType,
  findMatches,
  hasType,
  matchesPattern,
  replaceMatches,
  tokenizeText,
} from './tokens.js';

const NO_CLOSURE_TEXT =
  /^[\p{Dash}ー]$|(?<=^|\s)(?:特に)?(?:なし|無し?|ありません|none)(?=$|[\s(（])/giu;

const ITEM_START = '(?<= ^ | boundary | space)';
const ITEM_TOKEN = '((?! boundary | space) .)';
const QUALIFIER = '(holidayCondition | possibility | business | except)';
const IRREGULAR_TOKEN = { type: 'irregular' };

/** Replaces the days that are closed or open only sometimes with an `irregular` token. */
const removeConditionalDays = createRewriteStep([
  ['filler', match => (match[0].text === ':' ? [{ type: 'space' }] : [])],
  // 1/1(木)
  [
    '(date | annualDate) space? bracketOpen days bracketClose',
    match => [match[0]],
  ],
  // (祝日、祝前日は営業)
  [
    `(?<= bracketOpen | remarkMark) (days (comma | space){0,2}){1,4} (?= ${QUALIFIER})`,
    () => [IRREGULAR_TOKEN],
  ],
  // 祝日の場合は、翌火曜
  [
    `holidayCondition (comma | space){0,2} (business word? (comma | space){0,2})? ${ITEM_TOKEN}*`,
    () => [{ type: 'space' }, IRREGULAR_TOKEN],
  ],
  // 日曜日に休む場合あり
  [
    `${ITEM_TOKEN}+`,
    item => (hasType(item, 'possibility') ? [IRREGULAR_TOKEN] : item),
  ],
]);

// In 第3水曜・木曜, the ordinal may apply to both days.
const AMBIGUOUS_ORDINAL = compilePattern('nthWeekday comma days');
const WEEKLY_CLOSURE = compilePattern(
  `${ITEM_START} closed? days only? closed? (?= boundary | space | $)`,
);
const UNSUPPORTED = compilePattern(
  `days | time | suspension | closes | change | date space? (dash | from | until) | ^ closed $`,
);
// ビル休館日
const OTHER_CLOSURE = compilePattern('(word | date) closed');
const PLAIN_CLOSED_DAYS = compilePattern(
  '^ (days | closed | noClosure | irregular | filler | space | boundary)* $',
);

/**
 * Parses a 定休日 text into `{days, irregular, note, invalidatesHours}`. `days` are closed every
 * time, and may include holidays. `invalidatesHours` is true if the text has a day, a time or a
 * long closure that the other fields cannot express.
 */
export function parseClosedDays(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return { days: [], irregular: false, note: text, invalidatesHours: true };
  }
  const sourceTokens = tokenizeText(text.replace(NO_CLOSURE_TEXT, ''));
  const tokens = removeConditionalDays(sourceTokens);
  const labels = filterByType(
    findMatches(tokens, WEEKLY_CLOSURE).flat(),
    'days',
  );
  const { days } = parseDayLabel(labels.map(label => label.text).join('・'));
  const otherTokens = replaceMatches(tokens, WEEKLY_CLOSURE, () => []);
  const isPlain =
    matchesPattern(sourceTokens, PLAIN_CLOSED_DAYS) && days.every(isWeekday);
  return {
    days: days.toSorted((a, b) => a - b),
    irregular:
      hasType(tokens, 'irregular', 'nthWeekday', 'facilityRule') ||
      matchesPattern(tokens, OTHER_CLOSURE) ||
      days.some(day => day > HOLIDAY),
    note: isPlain ? null : text,
    invalidatesHours:
      matchesPattern(otherTokens, UNSUPPORTED) ||
      findMatches(tokens, AMBIGUOUS_ORDINAL).some(
        ([, comma, label]) =>
          comma.text === '・' && !label.text.startsWith('祝'),
      ),
  };
}
