import OpeningHours from 'opening_hours';
import { cleanText } from '../text.js';
import { MAX_PARSED_LENGTH, buildSchedule } from './build-schedule.js';
import {
  DAY_AFTER_HOLIDAY,
  DAY_BEFORE_HOLIDAY,
  HOLIDAY,
  WEEKDAYS,
  listDayRange,
} from './days.js';
import { MINUTES_PER_DAY, containsAll, overlapsAny } from './intervals.js';
import { parseInterval } from './times.js';

const LOCATION = { address: { country_code: 'jp' } };
/** Warnings with which `opening_hours` reports a guess, as for `4-3`. */
const AMBIGUITY_WARNING_TYPES = [
  'ambiguous_single_digit_hour',
  'ambiguous_word',
  'without_minutes',
];

/** Comments, non-Latin text and school holidays. They can make the library log to the console. */
const UNSUPPORTED_TEXT = /[^\w ,;:.+/[\]~\p{Dash}]|SH|school/iu;

const ALL_DAY_RANGES = ['24/7', '00:00-00:00'];
const WEEKDAY_NAMES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const HOLIDAY_SELECTORS = {
  PH: HOLIDAY,
  'PH -1 day': DAY_BEFORE_HOLIDAY,
  'PH +1 day': DAY_AFTER_HOLIDAY,
};

const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;
const SELECTOR = `(?:${WEEKDAY}(?:-${WEEKDAY})?|PH(?: [+-]1 day)?)`;
const TIME_RANGE = '\\d\\d:\\d\\d-\\d\\d:\\d\\d';
const WEEKLY_RULE = new RegExp(
  `^(?:(?<selectors>${SELECTOR}(?:,${SELECTOR})*) )?` +
    `(?:off|closed|(?<times>24/7|${TIME_RANGE}(?:,${TIME_RANGE})*)(?: open)?)$`,
);
const OCCASIONAL_DAY = `(?:${WEEKDAY}\\[-?\\d(?:,-?\\d)?\\]|Dec (?:29|3[01])|(?:Jan |(?<=Jan 0\\d-))0[1-4])`;
const OCCASIONAL_CLOSURE_RULE = new RegExp(
  `^(?!.*Jan \\d\\d-Dec)${OCCASIONAL_DAY}(?:[,-]${OCCASIONAL_DAY})* (?:off|closed)$|^PH [+-]1 day off$`,
);
const OSM_KEYWORD = new RegExp(`\\b(?:${WEEKDAY}|PH)\\b|^24/7`);

/** Parses the value of an OpenStreetMap `opening_hours` tag into a Schedule. */
export function parseOsmSchedule(text) {
  const sourceText = cleanText(text);
  return buildSchedule(sourceText, parseOsmHours(sourceText));
}

export function isOsmSyntax(text) {
  return OSM_KEYWORD.test(text.normalize('NFKC'));
}

/**
 * Returns `{week, irregular, hasRemarks}`, or null unless every rule is weekly or an occasional
 * closure. The rules are applied here because the library's own evaluation ends an overnight
 * interval at 24:00 when the next day has a rule of its own.
 */
export function parseOsmHours(text) {
  const rules = listCanonicalRules(text);
  if (!rules) {
    return null;
  }
  const weeklyRules = rules.filter(
    rule => !OCCASIONAL_CLOSURE_RULE.test(rule.text),
  );
  const week = [];
  if (!weeklyRules.every(rule => applyRule(week, rule))) {
    return null;
  }
  const irregular = weeklyRules.length < rules.length;
  return { week, irregular, hasRemarks: irregular };
}

/** Returns the rules of `sourceText` in canonical spelling, or null if it is invalid or ambiguous. */
function listCanonicalRules(sourceText) {
  const text = sourceText.normalize('NFKC').replace(/\s+/g, ' ');
  if (text.length > MAX_PARSED_LENGTH || UNSUPPORTED_TEXT.test(text)) {
    return null;
  }
  try {
    const value = new OpeningHours(text, LOCATION);
    const warnings = value.getStructuredWarnings();
    if (warnings.some(({ type }) => AMBIGUITY_WARNING_TYPES.includes(type))) {
      return null;
    }
    return value
      .prettifyValue({ conf: { rule_sep_string: '\n' } })
      .split('\n')
      .map((line, index, lines) => ({
        text: line.replace(/[,;]$/, ''),
        isAdditional: index > 0 && lines[index - 1].endsWith(','),
      }));
  } catch {
    return null;
  }
}

/** Applies a rule to `week`. Returns false if it is not weekly or contradicts an earlier rule. */
function applyRule(week, { text, isAdditional }) {
  const groups = WEEKLY_RULE.exec(text)?.groups;
  if (!groups || (!groups.selectors && week.length > 0)) {
    return false;
  }
  const intervals = groups.times?.split(',').map(parseTimeRange) ?? [];
  if (intervals.includes(null)) {
    return false;
  }
  const days = groups.selectors?.split(',').flatMap(parseSelector) ?? WEEKDAYS;
  return days.every(day => {
    week[day] = combineIntervals(week[day], intervals, isAdditional);
    return week[day] !== null;
  });
}

/**
 * A rule after `;` replaces a day's intervals, and one after `,` adds to them. Mappers confuse
 * the two, so the result is null where the intervals suggest the other separator.
 */
function combineIntervals(previous, next, isAdditional) {
  if (!previous || next.length === 0) {
    return next;
  }
  if (next.some(interval => overlapsAny(interval, previous))) {
    return !isAdditional || containsAll(next, previous) ? next : null;
  }
  return isAdditional && previous.length > 0 ? [...previous, ...next] : null;
}

function parseSelector(selector) {
  if (selector in HOLIDAY_SELECTORS) {
    return [HOLIDAY_SELECTORS[selector]];
  }
  const days = selector.split('-').map(name => WEEKDAY_NAMES.indexOf(name));
  return listDayRange(days[0], days.at(-1));
}

function parseTimeRange(text) {
  return ALL_DAY_RANGES.includes(text)
    ? { open: 0, close: MINUTES_PER_DAY }
    : parseInterval(...text.split('-'));
}
