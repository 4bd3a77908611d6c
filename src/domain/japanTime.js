import holidayJp from '@holiday-jp/holiday_jp';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY_MS, HOUR_MS } from '../config/constants';

dayjs.extend(utc);

const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;
const NEW_YEAR_DATES = ['12-31', '01-01', '01-02', '01-03'];

/** @typedef {{startMs: number, weekday: number, isPublicHoliday: boolean, isNewYear: boolean}} JapanDay */

/** Every spot's status reads the same few days, and creating one costs more than the status. */
const japanDaysByIndex = new Map();

/**
 * Returns a dayjs object whose fields are Japan's wall clock. dayjs's timezone plugin goes through
 * the device's zone and is an hour wrong in its DST gap; Japan's offset is constant.
 */
export function toJapanTime(timeMs) {
  return dayjs.utc(timeMs + JAPAN_UTC_OFFSET_MS);
}

/** Returns the number of days from 1970-01-01 to Japan's date at `timeMs`. */
export function getJapanDayIndex(timeMs) {
  return Math.floor((timeMs + JAPAN_UTC_OFFSET_MS) / DAY_MS);
}

/** @returns {JapanDay} */
export function getJapanDay(dayIndex) {
  let day = japanDaysByIndex.get(dayIndex);
  if (!day) {
    day = createJapanDay(dayIndex);
    japanDaysByIndex.set(dayIndex, day);
  }
  return day;
}

function createJapanDay(dayIndex) {
  const startMs = dayIndex * DAY_MS - JAPAN_UTC_OFFSET_MS;
  const date = toJapanTime(startMs);
  return {
    startMs,
    weekday: date.day(),
    isPublicHoliday: holidayJp.isHoliday(date.format('YYYY-MM-DD')),
    isNewYear: NEW_YEAR_DATES.includes(date.format('MM-DD')),
  };
}
