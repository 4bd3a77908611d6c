import { MINUTES_PER_DAY } from '../intervals.js';
import { NOON_MINUTES, parseInterval } from '../times.js';
import { createRewriteStep, filterByType } from './tokens.js';

// No leading zero, 午前 or am.
const UNMARKED_TIME = /^[1-9][^m]*$/;

/** Joins times into `range` tokens, and into `gap` tokens where the seats are closed. */
export const joinTimeRanges = createRewriteStep([
  // OPEN 10:00 CLOSE 20:00, 10時開店~20時閉店
  ['opens time (dash | comma)? closes time', createRange],
  ['time opens (dash | comma)? time closes', createRange],
  // 10:00~20:00, 10時から20時まで, OPEN 11:00~L.O.22:00
  ['opens? time (dash | from) lastOrder? time until?', createRange],
  // 10~20時
  [
    'number dash time until?',
    match => (/時|m$/.test(match[2].text) ? createRange(match) : match),
  ],
  [
    'opens? allDay opens?',
    () => [{ type: 'range', interval: { open: 0, close: MINUTES_PER_DAY } }],
  ],
  // ※3:00~4:00の間、休業 and (0:00~5:00はテイクアウトのみ)
  [
    `(?<= bracketOpen | remarkMark) range (during comma?)?
      (closed | offPremises (comma? offPremises){0,2} only) (?= boundary | $)`,
    ([range]) => [{ ...range, type: 'gap' }],
  ],
]);

function createRange(match) {
  const [openToken, closeToken] = filterByType(match, 'time', 'number');
  const interval = parseInterval(openToken.text, closeToken.text);
  if (!interval) {
    return match;
  }
  const mayBeAfternoon =
    UNMARKED_TIME.test(openToken.text) && interval.close <= NOON_MINUTES;
  return [{ type: 'range', interval: { ...interval, mayBeAfternoon } }];
}
