// A minute-by-minute reference for opening hours. It shares no code with src/.
import holidayJp from '@holiday-jp/holiday_jp';

const MINUTES_PER_DAY = 1440;
const EPOCH_WEEKDAY = 4;
const HOLIDAY_DAY_INDEXES = new Set(
  Object.keys(holidayJp.holidays).map(date => Date.parse(date) / 86_400_000),
);

/** Returns the minutes from 1970-01-01 00:00 on Japan's wall clock. */
export const toJapanMinute = timeMs => Math.floor(timeMs / 60_000) + 9 * 60;

function parseMinutes(text) {
  const [hours, minutes] = text.split(':');
  return hours * 60 + +minutes;
}

function getIntervals(spot, dayIndex) {
  const weekday = (dayIndex + EPOCH_WEEKDAY) % 7;
  if (spot.hours.length === 0 || spot.closedDays.weekdays.includes(weekday)) {
    return [];
  }
  return spot.holidayHours && HOLIDAY_DAY_INDEXES.has(dayIndex)
    ? spot.holidayHours
    : spot.hours.filter(({ day }) => day === weekday);
}

export function isOpenAt(spot, japanMinute) {
  const minuteOfDay = japanMinute % MINUTES_PER_DAY;
  const dayIndex = (japanMinute - minuteOfDay) / MINUTES_PER_DAY;
  return [0, 1].some(daysAgo => {
    const minute = minuteOfDay + daysAgo * MINUTES_PER_DAY;
    return getIntervals(spot, dayIndex - daysAgo).some(
      ({ open, close }) =>
        parseMinutes(open) <= minute && minute < parseMinutes(close),
    );
  });
}

/** Returns the first minute that matches, at most `minuteCount` after `startMinute`, or null. */
export function findMinute(startMinute, minuteCount, matches) {
  for (let offset = 0; offset <= minuteCount; offset += 1) {
    if (matches(startMinute + offset)) {
      return startMinute + offset;
    }
  }
  return null;
}
