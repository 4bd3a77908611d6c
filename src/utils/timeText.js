import { DAY_MS } from '../config/constants';
import {
  getJapanDay,
  getJapanDayIndex,
  toJapanTime,
} from '../domain/japanTime';
import { parseTimeOfDay } from '../domain/openingHours';
import { joinParts } from './text';

const END_OF_DAY = '24:00';
const DAYS_PER_WEEK = 7;

/** Formats an ISO date or datetime as its date in Japan. */
export function formatDate(isoText, t) {
  return toJapanTime(Date.parse(isoText)).format(t('format.date'));
}

/** Like formatDate, but omits the current year. */
export function formatRecentDate(isoText, nowMs, t) {
  const date = toJapanTime(Date.parse(isoText));
  return date.year() === toJapanTime(nowMs).year()
    ? date.format(t('format.shortDate'))
    : formatDate(isoText, t);
}

/** @param {import('../domain/openingHours').OpenStatus} openStatus */
export function formatOpenStatus(spot, openStatus, nowMs, t) {
  return joinParts([
    formatOpenState(openStatus, nowMs, t),
    spot.closedDays.irregular && t('hours.irregular'),
  ]);
}

/** Formats a row of the hours table, such as "07:00–02:00 (next day)". */
export function formatInterval({ open, close }, t) {
  if (open === '00:00' && close === END_OF_DAY) {
    return t('hours.openAllDay');
  }
  const formatTimeOfDay = text =>
    formatTime(getJapanDay(0).startMs + parseTimeOfDay(text), t);
  const time = close === END_OF_DAY ? END_OF_DAY : formatTimeOfDay(close);
  return `${formatTimeOfDay(open)}–${close > END_OF_DAY ? t('hours.nextDay', { time }) : time}`;
}

function formatOpenState({ state, closesAtMs, opensAtMs }, nowMs, t) {
  switch (state) {
    case 'open':
      return closesAtMs === null
        ? t('hours.openAllDay')
        : t('hours.openUntil', {
            time: formatClosingTime(closesAtMs, nowMs, t),
          });
    case 'closed':
      return opensAtMs === null
        ? t('hours.closed')
        : t('hours.closedUntil', {
            time: formatOpeningTime(opensAtMs, nowMs, t),
          });
    default:
      return t('hours.unknown');
  }
}

function formatOpeningTime(opensAtMs, nowMs, t) {
  const time = formatTime(opensAtMs, t);
  return opensAtMs - nowMs >= DAY_MS
    ? `${formatDay(getJapanDayIndex(opensAtMs), nowMs, t)} ${time}`
    : time;
}

function formatClosingTime(closesAtMs, nowMs, t) {
  // Midnight is written as 24:00 of the day that it ends.
  const dayIndex = getJapanDayIndex(closesAtMs - 1);
  const time =
    dayIndex === getJapanDayIndex(closesAtMs)
      ? formatTime(closesAtMs, t)
      : END_OF_DAY;
  if (closesAtMs - nowMs >= DAY_MS) {
    return `${formatDay(dayIndex, nowMs, t)} ${time}`;
  }
  return dayIndex === getJapanDayIndex(nowMs)
    ? time
    : t('hours.nextDayShort', { time });
}

function formatTime(timeMs, t) {
  return toJapanTime(timeMs).format(t('format.time'));
}

/** A weekday identifies only one of the next six days, so a later day is given by its date. */
function formatDay(dayIndex, nowMs, t) {
  const { weekday, startMs } = getJapanDay(dayIndex);
  return dayIndex - getJapanDayIndex(nowMs) < DAYS_PER_WEEK
    ? t(`shortWeekday.${weekday}`)
    : toJapanTime(startMs).format(t('format.shortDate'));
}
