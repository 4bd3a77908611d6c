import { isIgnorableRemark } from './classify-remark.js';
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
  '(?<= range | closure) (irregular | phrase | days word* menu+ | word+ possibility) (?= boundary | $)',
);
const EXCEPTION = compilePattern(
  '^ comma (closure | days only? (time | dash))',
);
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
    // A clause before further times may be their heading, unless it is parenthetical.
    const mayBeHeading =
      index < lastRangeIndex &&
      !hasType(clause, 'except') &&
      !isParenthetical(tokens, index, clause);
    // モーニングは11時まで、土日は12時まで
    const hasException =
      hasType(clause, 'time') &&
      matchesPattern(listNextTokens(tokens, index, clause), EXCEPTION);
    return !mayBeHeading && !hasException && isIgnorableRemark(clause)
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
function isParenthetical(tokens, index, clause) {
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

/** True if the tokens of a whole text say more than days and times. */
export function hasRemarks(tokens) {
  return !matchesPattern(tokens, PLAIN_HOURS);
}

/** True if the tokens of a whole text mention a closure that is not weekly. */
export function hasIrregularClosure(tokens) {
  return matchesPattern(tokens, IRREGULAR_CLOSURE);
}
