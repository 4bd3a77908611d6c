import {
  HOLIDAY,
  MONDAY_TO_FRIDAY,
  SATURDAY,
  SUNDAY,
  WEEKDAY_CHARACTERS,
} from './days.js';
import {
  MINUTES_PER_DAY,
  formatClockTime,
  parseClockTime,
} from './intervals.js';
import { parseClosedDays } from './japanese/closed-days.js';

const DISPLAY_ORDER = [...MONDAY_TO_FRIDAY, SATURDAY, SUNDAY];
const MIN_DAY_RANGE_LENGTH = 3;
const IRREGULAR_TEXT = '不定休';

/** Formats a Schedule as Japanese text that `parseJapaneseSchedule` reads back unchanged. */
export function formatSchedule({ hours, holidayHours, closedDays }) {
  const { weekdays, irregular, note } = closedDays;
  const closedDaysText =
    note ??
    [
      ...sortForDisplay(weekdays).map(day => `${WEEKDAY_CHARACTERS[day]}曜日`),
      ...(irregular ? [IRREGULAR_TEXT] : []),
    ].join('、');

  // A note is written verbatim, so the closures that it omits go into the hours text.
  const statedClosures = parseClosedDays(closedDaysText);
  const otherClosedDays = [
    ...weekdays,
    ...(holidayHours?.length === 0 ? [HOLIDAY] : []),
  ].filter(day => !statedClosures.days.includes(day));

  const clauses = formatOpenDays(hours, holidayHours);
  if (otherClosedDays.length > 0) {
    clauses.push(`${formatDays(otherClosedDays)} 休業`);
  }
  if (irregular && !statedClosures.irregular) {
    clauses.push(IRREGULAR_TEXT);
  }
  return { hoursText: clauses.join(' / '), closedDaysText };
}

/** Returns one clause for each set of days that have the same intervals. */
function formatOpenDays(hours, holidayHours) {
  const daysByText = new Map();
  for (const day of [...DISPLAY_ORDER, HOLIDAY]) {
    const intervals =
      day === HOLIDAY ? holidayHours : hours.filter(entry => entry.day === day);
    const text = intervals?.map(formatTimeRange).join('、');
    if (text) {
      daysByText.set(text, [...(daysByText.get(text) ?? []), day]);
    }
  }
  return [...daysByText].map(([text, days]) => `${formatDays(days)} ${text}`);
}

function formatTimeRange({ open, close }) {
  if (open === '00:00' && close === '24:00') {
    return '24時間営業';
  }
  const nextDayMinutes = parseClockTime(close) - MINUTES_PER_DAY;
  return nextDayMinutes > 0
    ? `${open}～翌${formatClockTime(nextDayMinutes)}`
    : `${open}～${close}`;
}

function sortForDisplay(days) {
  return DISPLAY_ORDER.filter(day => days.includes(day));
}

function formatDays(days) {
  const dayRanges = [];
  for (const day of sortForDisplay(days)) {
    if (days.includes(DISPLAY_ORDER[DISPLAY_ORDER.indexOf(day) - 1])) {
      dayRanges.at(-1).push(day);
    } else {
      dayRanges.push([day]);
    }
  }
  return [
    ...dayRanges.map(formatDayRange),
    ...(days.includes(HOLIDAY) ? ['祝日'] : []),
  ].join('・');
}

function formatDayRange(days) {
  if (days.length === DISPLAY_ORDER.length) {
    return '毎日';
  }
  const names = days.map(day => WEEKDAY_CHARACTERS[day]);
  return days.length >= MIN_DAY_RANGE_LENGTH
    ? `${names[0]}～${names.at(-1)}`
    : names.join('・');
}
