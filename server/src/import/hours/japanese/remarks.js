import {
  compilePattern,
  createRewriteStep,
  hasType,
  matchesPattern,
  replaceMatches,
} from './tokens.js';

const EMPTY_BRACKETS = 'bracketOpen separator* bracketClose';
const LAST_ORDER_TIME = '(time until? | minutesBeforeClose until?)';
const ORDER_ITEMS = '((orderItem | service) comma?){0,3}';
const LAST_ORDER = `${ORDER_ITEMS} (
  lastOrder ${ORDER_ITEMS} ${LAST_ORDER_TIME} (comma? orderItem ${LAST_ORDER_TIME} (?! lastOrder)){0,3}
  | ${LAST_ORDER_TIME}? lastOrder)`;

const LOOKAHEAD_TOKEN_COUNT = 4;

const CLAUSE = compilePattern(
  '(?<= ^ | boundary) ((?! boundary | range | gap | closure) .)+ (?= boundary | $)',
);
/** The remarks that can follow hours with no separator. */
const UNSEPARATED_CLAUSE = compilePattern(
  '(?<= range | closure) (irregular | phrase | days word* menu+) (?= boundary | $)',
);
const SERVING_DEADLINE = compilePattern(
  '^ (meal | orderItem | offPremises) (dash time | time until) $',
);
const POSSIBLE_CHANGE_ON_DAYS = compilePattern(
  '^ days (closed | change | restriction) word? possibility $',
);
const CLOSURE_NOTICE = compilePattern('change closed (?! word? possibility)');
const EXCEPTION = compilePattern(
  '^ comma (closure | days only? (time | dash))',
);
const FREE_TEXT = compilePattern('^ (word | phrase | number | orderItem)+ $');
const IRREGULAR_CLOSURE = compilePattern(
  'irregular | nthWeekday | holidayCondition | closed (filler | word){0,4} (possibility | facilityRule)',
);
const PLAIN_HOURS = compilePattern(
  `^ (space | filler | business | noClosure | boundary | days | except | only | closed
    | time | number | allDay | dash | from | until | opens | closes)* $`,
);

const removeMatch = () => [];

/** Removes particles, polite endings and headings such as 営業時間. */
export const removeFillers = createRewriteStep([
  ['space | filler | business | noClosure', removeMatch],
  [EMPTY_BRACKETS, removeMatch],
  ['^ separator+', removeMatch],
]);

/** Removes last-order times, which do not close the seats. */
export const removeLastOrders = createRewriteStep([
  // ※平日のみ30分前ラストオーダー
  [
    `(?<= boundary) days (comma days){0,6} only? ${LAST_ORDER} (?= boundary | $)`,
    removeMatch,
  ],
  [LAST_ORDER, removeMatch],
  [EMPTY_BRACKETS, removeMatch],
]);

const removeEmptyBrackets = createRewriteStep([[EMPTY_BRACKETS, removeMatch]]);

/** Removes the clauses that leave the weekly hours as they are. */
export function removeRemarks(tokens) {
  const lastRangeIndex = tokens.findLastIndex(({ type }) => type === 'range');
  const result = replaceMatches(tokens, CLAUSE, (clause, index) => {
    // A clause before further times may be their heading, unless it is marked as an aside.
    const mayBeHeading =
      index < lastRangeIndex &&
      !hasType(clause, 'except') &&
      !isAside(tokens, index, clause);
    // モーニングは11時まで、土日は12時まで
    const hasException =
      hasType(clause, 'time') &&
      matchesPattern(listNextTokens(tokens, index, clause), EXCEPTION);
    return !mayBeHeading && !hasException && isHarmlessRemark(clause)
      ? []
      : clause;
  });
  return removeEmptyBrackets(
    replaceMatches(result, UNSEPARATED_CLAUSE, removeMatch),
  );
}

function listNextTokens(tokens, index, clause) {
  const endIndex = index + clause.length;
  return tokens.slice(endIndex, endIndex + LOOKAHEAD_TOKEN_COUNT);
}

/** True for a clause after ※ or in a bracket after times, unless unlabelled times follow it. */
function isAside(tokens, index, clause) {
  const previousType = tokens[index - 1]?.type;
  const nextTokens = listNextTokens(tokens, index, clause);
  if (hasType(nextTokens, 'range') && !hasType(nextTokens, 'days')) {
    return false;
  }
  return previousType === 'remarkMark'
    ? hasType(clause, 'possibility')
    : previousType === 'bracketOpen' &&
        tokens[index - 2]?.type === 'range' &&
        !hasType(clause, 'annualDate');
}

function isHarmlessRemark(clause) {
  const has = (...types) => hasType(clause, ...types);
  // モーニングは11時まで
  if (matchesPattern(clause, SERVING_DEADLINE)) {
    return true;
  }
  if (
    has('suspension', 'date', 'offPremises', 'dineIn') ||
    matchesPattern(clause, CLOSURE_NOTICE)
  ) {
    return false;
  }
  // 営業時間は変更になる場合があります
  if (has('possibility')) {
    return (
      !has('time', 'days', 'only') ||
      matchesPattern(clause, POSSIBLE_CHANGE_ON_DAYS)
    );
  }
  if (has('vagueDays')) {
    return false;
  }
  // 祝日の場合は翌日
  if (has('holidayCondition')) {
    return !has('time') && clause[0].type === 'holidayCondition';
  }
  // 年末年始を除く
  if (has('annualDate')) {
    return has('closed', 'except', 'change') && !has('time', 'days');
  }
  // 施設に準ずる, 不定休
  if (has('facilityRule', 'irregular')) {
    return !has('time', 'days', 'only', 'restriction');
  }
  // 10時まではモーニングメニューのみ
  if (has('menu')) {
    return (
      !has('closed', 'closes', 'opens', 'change', 'restriction') &&
      !(has('days') && has('only', 'time'))
    );
  }
  return matchesPattern(clause, FREE_TEXT);
}

/** True if the tokens of a whole text say more than days and times. */
export function hasRemarks(tokens) {
  return !matchesPattern(tokens, PLAIN_HOURS);
}

/** True if the tokens of a whole text mention a closure that is not weekly. */
export function hasIrregularClosure(tokens) {
  return matchesPattern(tokens, IRREGULAR_CLOSURE);
}
