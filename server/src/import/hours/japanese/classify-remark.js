import { compilePattern, hasType, matchesPattern } from './tokens.js';

const SERVING_DEADLINE = compilePattern(
  '^ (meal | orderItem | offPremises) (dash time | time until) $',
);
const POSSIBLE_CHANGE_ON_DAYS = compilePattern(
  '^ days (closed | change | restriction) word? possibility $',
);
const CLOSURE_NOTICE = compilePattern('change closed (?! word? possibility)');
const FREE_TEXT = compilePattern('^ (word | phrase | number | orderItem)+ $');

/** True if the tokens of `clause` cannot change when the seats are open in a regular week. */
export function isIgnorableRemark(clause) {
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
  if (has('ambiguousDays')) {
    return false;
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
