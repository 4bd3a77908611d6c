import { LRUCache } from 'lru-cache';
import { addDays } from './dates.js';
import { buildUnknownSchedule } from './hours/build-schedule.js';
import { parseJapaneseSchedule } from './hours/japanese-hours.js';
import { parseClosedDays } from './hours/japanese/closed-days.js';
import { parseOsmSchedule } from './hours/osm-hours.js';
import { SOURCE_KINDS } from './source-record.js';
import { quoteValue } from './text.js';

const MAX_CHECK_AGE_DAYS = 2 * 365;
const MAX_CACHED_TEXT_COUNT = 50_000;

// A chain's stores share few texts, and parsing is the slowest step of deriving a spot.
const scheduleCache = new LRUCache({
  max: MAX_CACHED_TEXT_COUNT,
  memoMethod: cacheKey => parseSchedule(JSON.parse(cacheKey)),
});

export function formatHoursWarning(origin, hoursText, { closedDays }) {
  const closedDaysClause = closedDays.note
    ? ` with the closed days ${quoteValue(closedDays.note)}`
    : '';
  return `${origin}: cannot parse the hours ${quoteValue(hoursText)}${closedDaysClause}, so they are unknown.`;
}

/** The schedule's `hoursNote` has the text that the parser kept, then the row's own note. */
export function parseCsvSchedule({ hoursText, closedDaysText, hoursNote }) {
  const schedule = parseJapaneseSchedule({
    hoursText: hoursText ?? '',
    closedDaysText: closedDaysText ?? '',
  });
  const notes = new Set([schedule.hoursNote, hoursNote].filter(Boolean));
  return { ...schedule, hoursNote: [...notes].join('\n') || null };
}

/** Returns `{hours, holidayHours, closedDays, hoursNote}` for a source record. */
export function getRecordSchedule(record, { today, summary }) {
  const { kind, hoursText, closedDaysText, hoursNote } = record;
  const schedule = scheduleCache.memo(
    JSON.stringify({ kind, hoursText, closedDaysText, hoursNote }),
  );
  if (record.origin && hoursText && schedule.hours.length === 0) {
    summary.warnings.push(
      formatHoursWarning(record.origin, hoursText, schedule),
    );
  }
  // Many chains have ended late-night service since their stores were mapped.
  const isStale =
    kind === SOURCE_KINDS.openStreetMap &&
    isOpenPastMidnight(schedule) &&
    (record.hoursCheckDate ?? '') < addDays(today, -MAX_CHECK_AGE_DAYS);
  return isStale ? buildUnknownSchedule(hoursText) : schedule;
}

/** True if the record's closed days would override any hours. */
export function hasClosures({ closedDaysText }) {
  const { days, invalidatesHours } = parseClosedDays(closedDaysText ?? '');
  return days.length > 0 || invalidatesHours;
}

function parseSchedule({ kind, ...texts }) {
  if (kind === SOURCE_KINDS.csv) {
    return parseCsvSchedule(texts);
  }
  return texts.hoursText
    ? parseOsmSchedule(texts.hoursText)
    : buildUnknownSchedule();
}

function isOpenPastMidnight({ hours, holidayHours }) {
  return [...hours, ...(holidayHours ?? [])].some(
    ({ open, close }) => open === '00:00' || close > '24:00',
  );
}
