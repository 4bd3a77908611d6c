/**
 * A week is an array indexed by day: the weekdays from Sunday (0), then the days below.
 * An element is that day's intervals: empty if it is stated as closed, undefined if not mentioned.
 */
export const HOLIDAY = 7;
export const DAY_BEFORE_HOLIDAY = 8;
export const DAY_AFTER_HOLIDAY = 9;

export const SUNDAY = 0;
export const SATURDAY = 6;
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const WEEKDAYS = [SUNDAY, ...MONDAY_TO_FRIDAY, SATURDAY];
export const WEEKDAY_CHARACTERS = '日月火水木金土';

export function isWeekday(day) {
  return day < HOLIDAY;
}

/** Lists the weekdays from `firstDay` to `lastDay`, wrapping after Saturday. */
export function listDayRange(firstDay, lastDay) {
  const dayCount = WEEKDAYS.length;
  return Array.from(
    { length: ((lastDay - firstDay + dayCount) % dayCount) + 1 },
    (_, offset) => (firstDay + offset) % dayCount,
  );
}
