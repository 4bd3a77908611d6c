import { MAX_PARSED_LENGTH } from '../build-schedule.js';
import { HOLIDAY, isWeekday } from '../days.js';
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
  /^[\p{Dash}ー]$|(?<=^|\s)(?:特に)?(?:なし|無し?|ありません|毎日営業|none)(?=$|[\s(（])/giu;

// The store has closed days, but the text has no name for them: あり, or numbers such as 0,6.
const UNNAMED_DAYS_TEXT = /^(?:定休日?\s?)?(?:あり|有り?)$|^[\p{Nd},、・]+$/u;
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
  // 日曜日に休む場合あり, 主に月曜, 変更の場合あり
  [
    `(days? (closed | change | business | suspension) word?)? possibility days?`,
    () => [IRREGULAR_TOKEN],
  ],
  // In 日比谷シャンテに準ずる, the day character starts a name.
  [
    'days (?= word (word | business | closed){0,20} facilityRule)',
    ([token]) => [token.text.length === 1 ? { ...token, type: 'word' } : token],
  ],
]);

const CLOSURE_LIMIT_TYPES = [
  'days',
  'date',
  'annualDate',
  'nthWeekday',
  'irregular',
  'facilityRule',
  'noClosure',
];

const ORDINAL_THEN_DAYS = compilePattern('nthWeekday comma days');
const PARTIAL_CLOSURE = compilePattern(
  'days closed? space? bracketOpen subset',
);
const WEEKLY_CLOSURE = compilePattern(
  `${ITEM_START} closed? days only? closed? (?= boundary | space | $)`,
);
const UNSUPPORTED = compilePattern(
  'days | ambiguousDays | time | suspension | closes | change | date space? (dash | from | until)',
);
// ビル休館日
const OTHER_CLOSURE = compilePattern(
  '(word | date) closed | date (boundary | $)',
);
const LONE_DATE = compilePattern('date (boundary | $)');
const PLAIN_CLOSED_DAYS = compilePattern(
  '^ (days | closed | noClosure | irregular | filler | space | boundary)* $',
);

/**
 * Parses a 定休日 text into `{days, irregular, note, invalidatesHours}`. `days` are closed every
 * time, and may include holidays. `invalidatesHours` is true if the text has a day, a time or a
 * long closure that the other fields cannot express.
 */
export function parseClosedDays(text) {
  if (text.length > MAX_PARSED_LENGTH) {
    return { days: [], irregular: false, note: text, invalidatesHours: true };
  }
  const sourceTokens = tokenizeText(text.replace(NO_CLOSURE_TEXT, ''));
  const tokens = removeConditionalDays(sourceTokens);
  const labels = filterByType(
    findMatches(tokens, WEEKLY_CLOSURE).flat(),
    'days',
  );
  const { days, impliesSaturday } = parseDayLabel(
    labels.map(label => label.text).join('・'),
  );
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
      impliesSaturday ||
      UNNAMED_DAYS_TEXT.test(text) ||
      isUndatedClosure(tokens) ||
      matchesPattern(otherTokens, UNSUPPORTED) ||
      matchesPattern(tokens, PARTIAL_CLOSURE) ||
      findMatches(tokens, LONE_DATE).some(isWholeMonth) ||
      findMatches(tokens, ORDINAL_THEN_DAYS).some(mayShareOrdinal),
  };
}

/** True for a text such as 現在休業しています, which does not limit the closure to any days. */
function isUndatedClosure(tokens) {
  return (
    filterByType(tokens, 'closed').some(({ text }) => !text.endsWith('日')) &&
    !hasType(tokens, ...CLOSURE_LIMIT_TYPES)
  );
}

function isWholeMonth([date]) {
  return date.text.endsWith('月');
}

/** In 第3水曜・木曜 and 第2土、日, the ordinal may apply to both days. */
function mayShareOrdinal([nthWeekday, comma, label]) {
  return (
    !label.text.startsWith('祝') &&
    (comma.text === '・' || !nthWeekday.text.includes('曜'))
  );
}
