import { getJapanDay, getJapanDayIndex } from './japanTime';
import { getWeekdayIntervals, usesHolidayHours } from './openingHours';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/**
 * Returns a row for each weekday, then one for public holidays (`weekday: null`) when the spot
 * publishes those hours. `isToday` marks the one row that applies today.
 */
export function getHoursTableRows(spot, nowMs) {
  const today = getJapanDay(getJapanDayIndex(nowMs));
  const isHolidayRowToday = usesHolidayHours(spot, today);
  const rows = WEEKDAYS_FROM_MONDAY.map(weekday => ({
    weekday,
    intervals: getWeekdayIntervals(spot, weekday),
    isToday: !isHolidayRowToday && weekday === today.weekday,
  }));
  if (spot.holidayHours !== null) {
    rows.push({
      weekday: null,
      intervals: spot.holidayHours,
      isToday: isHolidayRowToday,
    });
  }
  return rows;
}

/** Returns the weekdays that are declared closed or, when the hours are known, have no interval. */
export function getClosedWeekdays(spot) {
  return WEEKDAYS_FROM_MONDAY.filter(weekday =>
    spot.hours.length === 0
      ? spot.closedDays.weekdays.includes(weekday)
      : getWeekdayIntervals(spot, weekday).length === 0,
  );
}
