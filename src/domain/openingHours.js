import { HOUR_MS, MINUTE_MS } from '../config/constants';
import { getJapanDay, getJapanDayIndex } from './japanTime';

/** Two weeks, so that a store that opens weekly has a next opening after a public holiday. */
const LOOKAHEAD_DAY_COUNT = 14;

/**
 * @typedef {object} OpenStatus
 * @property {'open' | 'closed' | 'unknown'} state
 * @property {number | null} closesAtMs Null unless open, and null for a spot that never closes.
 * @property {number | null} opensAtMs Null unless closed, and null for a spot that never opens.
 * @property {boolean} mayDifferOnHoliday Today is a holiday that the spot's hours do not cover.
 */

/**
 * The only open-now logic in the app.
 *
 * @param {import('../api/schema').Spot} spot
 * @returns {OpenStatus}
 */
export function getOpenStatus(spot, nowMs) {
  if (spot.hours.length === 0) {
    return {
      state: 'unknown',
      closesAtMs: null,
      opensAtMs: null,
      mayDifferOnHoliday: false,
    };
  }
  const today = getJapanDay(getJapanDayIndex(nowMs));
  const mayDifferOnHoliday =
    today.isNewYear || (today.isPublicHoliday && spot.holidayHours === null);
  const { startMs, endMs } = findCurrentOrNextPeriod(spot, nowMs);
  return startMs !== null && startMs <= nowMs
    ? { state: 'open', closesAtMs: endMs, opensAtMs: null, mayDifferOnHoliday }
    : {
        state: 'closed',
        closesAtMs: null,
        opensAtMs: startMs,
        mayDifferOnHoliday,
      };
}

/** Returns the intervals that open on `weekday`, in order. */
export function getWeekdayIntervals(spot, weekday) {
  if (spot.closedDays.weekdays.includes(weekday)) {
    return [];
  }
  return spot.hours
    .filter(interval => interval.day === weekday)
    .sort(compareOpenTimes);
}

/** @param {import('./japanTime').JapanDay} day */
export function usesHolidayHours(spot, day) {
  return (
    day.isPublicHoliday &&
    spot.holidayHours !== null &&
    !spot.closedDays.weekdays.includes(day.weekday)
  );
}

export function hasUnverifiedHours(spot) {
  return spot.hours.length > 0 && spot.lastVerifiedAt === null;
}

/** Converts "HH:MM" to milliseconds from the start of the day. */
export function parseTimeOfDay(text) {
  return Number(text.slice(0, 2)) * HOUR_MS + Number(text.slice(3)) * MINUTE_MS;
}

/**
 * Finds the first run of adjoining intervals that ends after `nowMs`. `startMs` is null when there
 * is none, and `endMs` is null when the run continues past the lookahead.
 */
function findCurrentOrNextPeriod(spot, nowMs) {
  const todayIndex = getJapanDayIndex(nowMs);
  let period = null;

  // An interval belongs to the day on which it opens, so yesterday's can still be running.
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset += 1) {
    const day = getJapanDay(todayIndex + dayOffset);
    if (period && period.endMs < day.startMs) {
      return period;
    }
    for (const interval of getDayIntervals(spot, day)) {
      const startMs = day.startMs + parseTimeOfDay(interval.open);
      const endMs = day.startMs + parseTimeOfDay(interval.close);
      if (period && period.endMs < startMs) {
        return period;
      }
      if (period) {
        period.endMs = Math.max(period.endMs, endMs);
      } else if (endMs > nowMs) {
        period = { startMs, endMs };
      }
    }
  }
  return { startMs: period?.startMs ?? null, endMs: null };
}

function getDayIntervals(spot, day) {
  return usesHolidayHours(spot, day)
    ? [...spot.holidayHours].sort(compareOpenTimes)
    : getWeekdayIntervals(spot, day.weekday);
}

function compareOpenTimes(first, second) {
  return parseTimeOfDay(first.open) - parseTimeOfDay(second.open);
}
