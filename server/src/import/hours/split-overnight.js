import { HOLIDAY, WEEKDAYS } from './days.js';
import {
  MAX_CLOSE_MINUTES,
  MINUTES_PER_DAY,
  mergeIntervals,
} from './intervals.js';

/**
 * Splits at 24:00 each interval that closes after 29:59, and moves the remainder to the next day.
 * `week` has merged intervals for the weekdays and holidays.
 *
 * An interval stays whole, for the caller to truncate, where the remainder would be misread:
 * - A closed weekday suppresses all of its entries.
 * - Holiday hours replace the holiday's entries but not the next day's, so the remainder of a
 *   regular night would show as open after a holiday that closes earlier.
 */
export function splitOvernightIntervals(week) {
  const remainders = week.map(getRemainderMinutes);
  if (week[HOLIDAY] && new Set(remainders).size > 1) {
    return week;
  }
  const splitWeek = structuredClone(week);
  remainders.forEach((remainder, day) => {
    const nextDay = day === HOLIDAY ? HOLIDAY : (day + 1) % WEEKDAYS.length;
    if (remainder > 0 && week[nextDay]?.length > 0) {
      splitWeek[day].at(-1).close = MINUTES_PER_DAY;
      splitWeek[nextDay].unshift({ open: 0, close: remainder });
    }
  });
  return splitWeek.map(intervals => intervals && mergeIntervals(intervals));
}

function getRemainderMinutes(intervals) {
  const last = intervals?.at(-1);
  return last && last.open < MINUTES_PER_DAY && last.close > MAX_CLOSE_MINUTES
    ? last.close - MINUTES_PER_DAY
    : 0;
}
