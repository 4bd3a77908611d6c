import { MAX_HOURS_ENTRY_COUNT } from '../../spots/spots.schema.js';
import {
  DAY_AFTER_HOLIDAY,
  DAY_BEFORE_HOLIDAY,
  HOLIDAY,
  MONDAY_TO_FRIDAY,
  WEEKDAYS,
  isWeekday,
} from './days.js';
import {
  MAX_CLOSE_MINUTES,
  MINUTES_PER_DAY,
  containsAll,
  formatClockTime,
  mergeIntervals,
} from './intervals.js';
import { splitOvernightIntervals } from './split-overnight.js';

/** Longer text is not parsed. Real hours text stays under half of this. */
export const MAX_PARSED_LENGTH = 1000;

const NO_CLOSURES = { days: [], irregular: false, note: null };

/** Builds the Schedule of a spot whose hours are unknown. */
export function buildUnknownSchedule(sourceText, closures = NO_CLOSURES) {
  const { days, irregular, note } = closures;
  return {
    hours: [],
    holidayHours: null,
    closedDays: { weekdays: days.filter(isWeekday), irregular, note },
    hoursNote: sourceText || null,
  };
}

/**
 * Builds the API's `hours`, `holidayHours`, `closedDays` and `hoursNote`.
 *
 * @param sourceText The hours text.
 * @param parsedHours `{week, irregular, hasRemarks}`, or null if `sourceText` was not understood.
 * @param closures `{days, irregular, note}` from a separate closed-days text. It overrides `week`.
 */
export function buildSchedule(sourceText, parsedHours, closures = NO_CLOSURES) {
  if (!parsedHours) {
    return buildUnknownSchedule(sourceText, closures);
  }
  const statedWeek = applyClosedDays(parsedHours.week, closures.days);
  const week = splitOvernightIntervals(statedWeek.slice(0, HOLIDAY + 1));
  const holidayAdjacentHours = [DAY_BEFORE_HOLIDAY, DAY_AFTER_HOLIDAY]
    .map(day => statedWeek[day])
    .filter(intervals => intervals?.length > 0);
  // The API has no hours for these days. Omitting them is safe only if they are not shorter.
  const canOmitAdjacentHours = holidayAdjacentHours.every(intervals =>
    MONDAY_TO_FRIDAY.every(day =>
      containsAll(intervals, statedWeek[day] ?? []),
    ),
  );
  if (!canOmitAdjacentHours || !isWithinApiLimits(week)) {
    return buildUnknownSchedule(sourceText, closures);
  }

  const needsNote =
    parsedHours.hasRemarks ||
    holidayAdjacentHours.length > 0 ||
    listIntervals(week).some(({ close }) => close > MAX_CLOSE_MINUTES);
  return {
    hours: WEEKDAYS.flatMap(day =>
      (week[day] ?? []).map(interval => ({ day, ...formatInterval(interval) })),
    ),
    holidayHours: week[HOLIDAY]?.map(formatInterval) ?? null,
    closedDays: {
      weekdays: WEEKDAYS.filter(day => week[day]?.length === 0),
      irregular: parsedHours.irregular || closures.irregular,
      note: closures.note,
    },
    hoursNote: needsNote ? sourceText : null,
  };
}

/**
 * Closes `closedDays` and the weekdays that `week` omits. A closed weekday suppresses holiday
 * hours, so Monday to Friday stay unmentioned at a store that opens on holidays (土日祝 only).
 */
function applyClosedDays(week, closedDays) {
  const opensOnHolidays =
    week[HOLIDAY]?.length > 0 && !closedDays.includes(HOLIDAY);
  return Array.from({ length: DAY_AFTER_HOLIDAY + 1 }, (_, day) => {
    if (closedDays.includes(day)) {
      return [];
    }
    if (week[day]) {
      return mergeIntervals(week[day]);
    }
    const isUnspecified =
      !isWeekday(day) || (opensOnHolidays && MONDAY_TO_FRIDAY.includes(day));
    return isUnspecified ? undefined : [];
  });
}

function listIntervals(week) {
  return week.flatMap(intervals => intervals ?? []);
}

function isWithinApiLimits(week) {
  const entryCount = listIntervals(week.slice(0, HOLIDAY)).length;
  return (
    entryCount > 0 &&
    Math.max(entryCount, week[HOLIDAY]?.length ?? 0) <= MAX_HOURS_ENTRY_COUNT &&
    listIntervals(week).every(({ open }) => open < MINUTES_PER_DAY)
  );
}

function formatInterval({ open, close }) {
  return {
    open: formatClockTime(open),
    close: formatClockTime(Math.min(close, MAX_CLOSE_MINUTES)),
  };
}
