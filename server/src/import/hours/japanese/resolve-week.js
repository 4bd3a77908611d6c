import { HOLIDAY, SATURDAY, SUNDAY, WEEKDAYS, isWeekday } from '../days.js';
import { MINUTES_PER_HOUR, subtractDailyGap } from '../intervals.js';
import { listLabelledDays, resolveStoreHours } from './store-hours.js';
import { filterByType, hasType } from './tokens.js';

const EARLIEST_USUAL_OPEN_MINUTES = 6 * MINUTES_PER_HOUR;

/** Resolves the result of `readRules` into a week. Returns null if the rules are ambiguous. */
export function resolveWeek(sourceRules) {
  const rules = addImpliedSaturday(sourceRules);
  const serviceRules = rules.filter(isServiceRule);
  const storeWeek = resolveStoreHours(
    filterByType(rules, 'hours', 'openTime', 'closeTime', 'change').filter(
      rule => !isServiceRule(rule),
    ),
  );
  if (!storeWeek || hasAmbiguousServiceRules(rules, storeWeek)) {
    return null;
  }
  const week = addMealHours(storeWeek, serviceRules);
  if (!week || week.some(mayUseTwelveHourClock)) {
    return null;
  }
  for (const day of filterByType(rules, 'closure').flatMap(rule => rule.days)) {
    week[day] = [];
  }
  if (!week[HOLIDAY] && omitsHolidays(week, rules)) {
    week[HOLIDAY] = [];
  }
  const gaps = filterByType(rules, 'gap').map(gap => gap.interval);
  return week.map(
    intervals => intervals && gaps.reduce(subtractDailyGap, intervals),
  );
}

/** True for 1時~6時, and for 11:30~2:00 6:00~9:00, whose intervals would be out of order. */
function mayUseTwelveHourClock(intervals = []) {
  return intervals.some(
    ({ open, mayBeAfternoon }) =>
      mayBeAfternoon &&
      open < Math.max(EARLIEST_USUAL_OPEN_MINUTES, intervals[0].open),
  );
}

function isServiceRule({ type, scope }) {
  return type === 'hours' && scope !== 'store';
}

function addImpliedSaturday(rules) {
  if (listLabelledDays(rules).includes(SATURDAY)) {
    return rules;
  }
  return rules.map(rule =>
    rule.label?.impliesSaturday
      ? {
          ...rule,
          label: { ...rule.label, days: [...rule.label.days, SATURDAY] },
        }
      : rule,
  );
}

/** 平日 excludes holidays. They are then closed, unless they may share Sunday's hours. */
function omitsHolidays(week, rules) {
  return rules.some(
    ({ label }) =>
      label?.excludesHolidays &&
      (!week[SUNDAY]?.length || label.days.includes(SUNDAY)),
  );
}

function hasAmbiguousServiceRules(rules, storeWeek) {
  const hoursRules = filterByType(rules, 'hours');
  if (hoursRules[0]?.scope !== 'meal') {
    return false;
  }
  // In "ランチ 平日 11:00~14:00 ディナー 17:00~22:00", the days of the dinner are unknown.
  const mixesLabels = new Set(hoursRules.map(rule => !rule.label)).size > 1;
  // A single meal is only part of the day.
  const isIncomplete =
    storeWeek.length === 0 &&
    hoursRules.flatMap(rule => rule.intervals).length === 1;
  return mixesLabels || isIncomplete || hasType(rules, 'change');
}

/**
 * Uses meal hours on the days that have no store hours. Returns null unless every other service
 * rule merely describes a part of the store hours.
 */
function addMealHours(storeWeek, serviceRules) {
  const week = [...storeWeek];
  const storeDays = WEEKDAYS.filter(day => storeWeek[day]);
  for (const rule of serviceRules) {
    const days =
      rule.label?.days ?? (storeDays.length > 0 ? storeDays : WEEKDAYS);
    const storeIntervals = days.flatMap(day => storeWeek[day] ?? []);
    if (storeIntervals.length > 0) {
      const addsDays = days.some(day => isWeekday(day) && !storeWeek[day]);
      if (addsDays || !isPartOfStoreHours(rule, storeIntervals)) {
        return null;
      }
    } else if (rule.scope === 'meal' && storeDays.length < WEEKDAYS.length) {
      for (const day of days) {
        week[day] = [...(week[day] ?? []), ...rule.intervals];
      }
    } else {
      return null;
    }
  }
  return week;
}

function isPartOfStoreHours(rule, storeIntervals) {
  // Without a service label of its own, the rule may be an exception to the store hours.
  if (rule.isScopeInherited) {
    return false;
  }
  return (
    rule.scope === 'offPremises' ||
    rule.intervals.every(meal =>
      storeIntervals.some(
        ({ open, close }) => open < meal.close && meal.close <= close,
      ),
    )
  );
}
