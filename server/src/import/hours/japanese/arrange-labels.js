import { HOLIDAY, WEEKDAYS, isWeekday } from '../days.js';
import { parseDayLabel } from './day-labels.js';
import {
  compilePattern,
  createRewriteStep,
  filterByType,
  hasType,
  replaceMatches,
} from './tokens.js';

/** A lone label after the times may name closed or additional days, unless it has this many. */
const MIN_LONE_TRAILING_DAY_COUNT = 5;

const RANGES = 'range (comma? range){0,3}';
const RANGES_THEN_LABEL = `${RANGES}
  (bracketOpen days only? bracketClose | days only? (?= separator | range | closed days | $))`;
const RANGES_THEN_LABEL_PATTERN = compilePattern(RANGES_THEN_LABEL);
const OCCASIONAL_DAYS = '(comma? (nthWeekday | annualDate)){0,4}';
const CLOSED_DAYS = `(days | nthWeekday | annualDate) ${OCCASIONAL_DAYS}`;

/** Gives each `days` token a `label`, moves it before its times, and creates `closure` tokens. */
export const arrangeLabels = createRewriteStep([
  // In "10:00~20:00 月~金、日曜定休", the first label may belong to the times.
  [
    `^ ${RANGES} days (?= (comma? days)+ closed)`,
    match => [...match, { type: 'sentenceEnd' }],
  ],
  // 土、日、祝
  ['opens? days (comma? days)*', joinLabels],
  // 平日(月~金)
  ['days bracketOpen days bracketClose', narrowWeekdayLabel],
  // 月~金(祝日を除く), 日祝以外
  [
    'days bracketOpen days except bracketClose',
    ([included, , excluded]) => excludeDays(included.label, excluded.label),
  ],
  ['days except', ([{ label }]) => excludeDays({ days: WEEKDAYS }, label)],
  // 店内飲食・テイクアウト
  [
    'dineIn (comma? offPremises)+ | offPremises comma? dineIn',
    match => filterByType(match, 'dineIn'),
  ],
  // 7:00~17:00(カフェ)
  [
    'range bracketOpen service only? bracketClose (?= separator | $ | range bracketOpen service)',
    ([range, , service]) => [service, range],
  ],
  // 7:00~22:00(平日) 8:00~21:00(土日祝)
  [`^ (${RANGES_THEN_LABEL} separator*)+ (?! .* range)`, moveLabelsForward],
  // 【平日】, 【定休日】
  ['bracketOpen (days | closed) bracketClose', removeBrackets],
  // Between two ranges, a service labels the second only if the first has a label of its own.
  [
    '((?<! range) | (?<= service .{1,12})) bracketOpen service bracketClose',
    removeBrackets,
  ],
  // 水曜定休, 定休日:水曜, "土 -". In 第3水曜・木曜, the ordinal may apply to both days.
  [
    `(?<! nthWeekday comma?) ${CLOSED_DAYS} only? closed (?! possibility | word | except | facilityRule)
      | days (sentenceEnd closed | dash) (?= separator | $)
      | closed sentenceEnd? ${CLOSED_DAYS} (?= boundary | $) (?! boundary range)`,
    createClosure,
  ],
  // 月曜定休(祝日の場合は翌日)
  [
    'closure bracketOpen holidayCondition (word | days | closed){0,8} bracketClose',
    ([closure]) => [closure],
  ],
  // 定休日:不定休
  ['closed sentenceEnd? irregular', match => filterByType(match, 'irregular')],
]);

function removeBrackets(match) {
  return match.slice(1, -1);
}

function joinLabels(match) {
  const text = filterByType(match, 'days')
    .map(token => token.text)
    .join('・');
  // "Open daily" starts with a word that elsewhere ends a time: 6:30オープン.
  const prefix = filterByType(match, 'opens').filter(
    token => token.text !== 'open',
  );
  return [...prefix, { type: 'days', text, label: parseDayLabel(text) }];
}

function narrowWeekdayLabel(match) {
  const [outer, inner] = filterByType(match, 'days');
  const { days } = inner.label;
  return outer.text === '平日' && days.every(isWeekday)
    ? [{ ...outer, label: { ...outer.label, days } }]
    : match;
}

function excludeDays(included, excluded) {
  const label = {
    days: included.days.filter(day => !excluded.days.includes(day)),
    excludesHolidays:
      included.excludesHolidays || excluded.days.includes(HOLIDAY),
  };
  return [{ type: 'days', label }];
}

function moveLabelsForward(match) {
  const [{ label }, ...otherLabels] = filterByType(match, 'days');
  const dayCount = label.days.filter(isWeekday).length;
  // 11:00~14:00、17:00~22:00(平日のみ)
  const mayLimitLastRange =
    hasType(match, 'only') && filterByType(match, 'range').length > 1;
  if (
    otherLabels.length === 0 &&
    (dayCount < MIN_LONE_TRAILING_DAY_COUNT || mayLimitLastRange)
  ) {
    return match;
  }
  return replaceMatches(match, RANGES_THEN_LABEL_PATTERN, pair => [
    ...filterByType(pair, 'days'),
    ...filterByType(pair, 'range'),
  ]);
}

function createClosure(match) {
  const labels = filterByType(match, 'days').map(token => token.label);
  if (labels.some(label => label.impliesSaturday)) {
    return match;
  }
  return [
    {
      type: 'closure',
      days: labels.flatMap(label => label.days),
      namesStore: match.some(({ text }) => /^[定店]休/.test(text)),
    },
  ];
}
