import { HOUR_MS, MINUTE_MS } from '../config/constants';
import { getJapanDay, getJapanDayIndex } from './japanTime';

/** Two weeks, so that a store that opens weekly has a next opening after a public holiday. */
const LOOKAHEAD_DAY_COUNT = 14;

/** Spots share a few dozen times of day, and parsing them would be a quarter of the cost of a status. */
const timesMsByText = {};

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
  const { isOpen, changesAtMs } = findNextStateChange(spot, nowMs);
  return {
    state: isOpen ? 'open' : 'closed',
    closesAtMs: isOpen ? changesAtMs : null,
    opensAtMs: isOpen ? null : changesAtMs,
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
  timesMsByText[text] ??=
    Number(text.slice(0, 2)) * HOUR_MS + Number(text.slice(3)) * MINUTE_MS;
  return timesMsByText[text];
}

/** Adjoining intervals merge. `changesAtMs` is null when the state lasts beyond the lookahead. */
function findNextStateChange(spot, nowMs) {
  const todayIndex = getJapanDayIndex(nowMs);
  let openUntilMs = null;

  // An interval belongs to the day on which it opens, so yesterday's can still be running.
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset += 1) {
    const day = getJapanDay(todayIndex + dayOffset);
    if (openUntilMs !== null && openUntilMs < day.startMs) {
      return { isOpen: true, changesAtMs: openUntilMs };
    }
    for (const interval of getDayIntervals(spot, day)) {
      const startMs = day.startMs + parseTimeOfDay(interval.open);
      if (startMs > (openUntilMs ?? nowMs)) {
        return {
          isOpen: openUntilMs !== null,
          changesAtMs: openUntilMs ?? startMs,
        };
      }
      const endMs = day.startMs + parseTimeOfDay(interval.close);
      if (endMs > (openUntilMs ?? nowMs)) {
        openUntilMs = endMs;
      }
    }
  }
  return { isOpen: openUntilMs !== null, changesAtMs: null };
}

function getDayIntervals(spot, day) {
  return usesHolidayHours(spot, day)
    ? [...spot.holidayHours].sort(compareOpenTimes)
    : getWeekdayIntervals(spot, day.weekday);
}

function compareOpenTimes(first, second) {
  return parseTimeOfDay(first.open) - parseTimeOfDay(second.open);
}
