import { WEEKDAYS, isWeekday } from '../days.js';
import { containsAll, formatClockTime, overlapsAny } from '../intervals.js';
import { parseInterval } from '../times.js';

/**
 * Applies the rules for the store's own hours in order: the regular ones, then those after a
 * change notice such as 当面の間. Returns the week, or null if the rules are ambiguous.
 */
export function resolveStoreHours(rules) {
  const noticeIndex = rules.findIndex(({ type }) => type === 'change');
  if (noticeIndex < 0) {
    return applyRules([], rules);
  }
  const regularRules = rules.slice(0, noticeIndex);
  const noticeRules = rules
    .slice(noticeIndex)
    .filter(({ type }) => type !== 'change');
  const regularWeek = applyRules([], regularRules);
  if (!regularWeek || noticeRules.length === 0) {
    return null;
  }
  const week = applyRules(regularWeek, noticeRules);
  // A notice that names no day may or may not extend a day that has shorter hours of its own.
  const noticeDays = listLabelledDays(noticeRules);
  const isUnambiguous =
    week &&
    listLabelledDays(regularRules).every(
      day =>
        noticeDays.includes(day) || containsAll(regularWeek[day], week[day]),
    );
  return isUnambiguous ? week : null;
}

export function listLabelledDays(rules) {
  return rules.flatMap(({ label }) => label?.days ?? []);
}

function applyRules(baseWeek, rules) {
  const week = [...baseWeek];
  const defaultDays =
    baseWeek.length > 0
      ? [...baseWeek.keys()].filter(day => baseWeek[day])
      : WEEKDAYS;
  const rulesByDay = [];
  for (const [index, rule] of rules.entries()) {
    if (!rule.label && index > 0) {
      return null;
    }
    const dailyIntervals = findDailyIntervals(week);
    for (const day of rule.label?.days ?? defaultDays) {
      week[day] =
        rule.type === 'hours'
          ? replaceIntervals(week[day], rulesByDay[day], rule)
          : replaceTime(week[day] ?? dailyIntervals, rule);
      if (!week[day]) {
        return null;
      }
      rulesByDay[day] = rule;
    }
  }
  return week;
}

function areEqual(intervals, otherIntervals) {
  return (
    containsAll(intervals, otherIntervals) &&
    containsAll(otherIntervals, intervals)
  );
}

/** Returns the intervals that all weekdays share, which holidays then have too. */
function findDailyIntervals(week) {
  return WEEKDAYS.every(day => week[day] && areEqual(week[day], week[0]))
    ? week[0]
    : undefined;
}

/** Returns a day's intervals after `rule`, or null if it conflicts with `previousRule`. */
function replaceIntervals(previousIntervals, previousRule, rule) {
  const { intervals } = rule;
  const overlapsItself = intervals.some((interval, index) =>
    overlapsAny(interval, intervals.slice(0, index)),
  );
  if (overlapsItself) {
    return null;
  }
  if (!previousRule || areEqual(previousIntervals, intervals)) {
    return intervals;
  }
  // Hours that leave an earlier interval untouched may either add to it or replace it.
  const replacesAll = previousIntervals.every(interval =>
    overlapsAny(interval, intervals),
  );
  return replacesAll && isException(rule.label, previousRule.label)
    ? intervals
    : null;
}

/** True if `label` names only some of the days of `generalLabel`, as 金 does after 平日. */
function isException({ days }, generalLabel) {
  const generalDays = generalLabel?.days ?? WEEKDAYS;
  return (
    days.filter(isWeekday).every(day => generalDays.includes(day)) &&
    generalDays.some(day => !days.includes(day))
  );
}

/** Replaces the first open or the last close of `intervals`. Returns null if that is invalid. */
function replaceTime(intervals, { type, timeText }) {
  if (!intervals) {
    return null;
  }
  const index = type === 'openTime' ? 0 : intervals.length - 1;
  const { open, close } = intervals[index];
  const interval =
    type === 'openTime'
      ? parseInterval(timeText, formatClockTime(close))
      : parseInterval(formatClockTime(open), timeText);
  return interval && intervals.with(index, interval);
}
