import {
  MAX_CLOSE_MINUTES,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from './intervals.js';

const NOON_HOUR = 12;
export const NOON_MINUTES = NOON_HOUR * MINUTES_PER_HOUR;
/**
 * Without 翌, a close before its open may be 12-hour notation: 9時~5時, 10:00~8:00. It is read as
 * the next day up to an hour that depends on its notation.
 */
const NEXT_DAY_LIMITS = [
  { notation: /^0/, maxHour: 6 },
  { notation: /:/, maxHour: 4.5 },
];

const convertMorningHour = hour => (hour < NOON_HOUR ? hour : NaN);
const convertAfternoonHour = hour => (hour < NOON_HOUR ? hour + 12 : hour);
const convertNextDayHour = hour => (hour < 24 ? hour + 24 : hour);
const convertNightHour = (hour, firstEveningHour) => {
  if (hour < firstEveningHour) {
    return hour + 24;
  }
  return hour <= NOON_HOUR ? hour + 12 : hour;
};

/** Each function returns the hour from the start of the day, or NaN if it is ambiguous. */
const HOUR_CONVERTERS_BY_PREFIX = {
  翌日午前: convertNextDayHour,
  翌午前: convertNextDayHour,
  翌am: convertNextDayHour,
  翌日: convertNextDayHour,
  翌朝: convertNextDayHour,
  翌: convertNextDayHour,
  午前: convertMorningHour,
  早朝: convertMorningHour,
  朝: convertMorningHour,
  am: convertMorningHour,
  午後: convertAfternoonHour,
  夕方: convertAfternoonHour,
  pm: convertAfternoonHour,
  昼: hour => (hour <= 4 ? hour + 12 : hour),
  深夜: hour => convertNightHour(hour, 9),
  夜: hour => convertNightHour(hour, 5),
};

const PREFIXES = Object.keys(HOUR_CONVERTERS_BY_PREFIX).join('|');
const SUFFIX = '[ap]m(?![a-z\\d])';
const MINUTES =
  '(?: ?: ?[0-5]\\d(?::00)?(?![\\d:]\\d|\\d)|時(?!間)(?:半|[0-5]?\\d分|[0-5]\\d(?![\\d:時]))?)';

export const TIME_PATTERN =
  `(?:${PREFIXES}) ?\\d{1,2}${MINUTES}` +
  `|\\d{1,2}${MINUTES}? ?${SUFFIX}` +
  `|\\d{1,2}${MINUTES}`;

const TIME_PARTS = /^(?<prefix>[^\d ]*) ?(?<hour>\d+)[ :時]*(?<minute>\d*)/;

/** Parses a match of `TIME_PATTERN`, or a bare hour. */
function parseTime(text) {
  const { prefix, hour, minute } = TIME_PARTS.exec(text).groups;
  const suffix = /[ap]m$/.exec(text)?.[0];
  let convertedHour = Number(hour);
  if (prefix) {
    convertedHour = HOUR_CONVERTERS_BY_PREFIX[prefix](convertedHour);
  } else if (suffix && convertedHour <= NOON_HOUR) {
    convertedHour = HOUR_CONVERTERS_BY_PREFIX[suffix](convertedHour % 12);
  }
  return {
    minutes:
      convertedHour * MINUTES_PER_HOUR +
      (text.includes('半') ? MINUTES_PER_HOUR / 2 : Number(minute)),
    isMarked: Boolean(prefix || suffix),
    isShiftedToAfternoon: convertedHour === Number(hour) + 12,
    isNoonOrMidnight: /^(?:午後|pm) ?12/.test(text),
    suffix,
    text,
  };
}

/** Returns the interval between two times, or null if it is invalid or ambiguous. */
export function parseInterval(openText, closeText) {
  const openTime = parseTime(openText);
  const closeTime = parseTime(closeText);
  const open = openTime.minutes;
  const close = resolveCloseMinutes(openTime, closeTime);
  // In "5:00~10:00 pm", the suffix may apply to both times.
  const mayShareSuffix =
    closeTime.suffix &&
    !openTime.isMarked &&
    open < NOON_MINUTES &&
    open + NOON_MINUTES < close;
  const isValid =
    open < close &&
    close <= Math.max(open + MINUTES_PER_DAY, MAX_CLOSE_MINUTES);
  return isValid && !mayShareSuffix && !closeTime.isNoonOrMidnight
    ? { open, close }
    : null;
}

function resolveCloseMinutes(openTime, { minutes, isMarked, text }) {
  if (minutes > openTime.minutes) {
    return minutes;
  }
  if (isMarked) {
    return minutes + MINUTES_PER_DAY;
  }
  const mayBeAfternoon = minutes + NOON_MINUTES > openTime.minutes;
  // 午後5時~10時
  if (mayBeAfternoon && openTime.isShiftedToAfternoon) {
    return minutes + NOON_MINUTES;
  }
  const isNextDay =
    !mayBeAfternoon ||
    NEXT_DAY_LIMITS.some(
      ({ notation, maxHour }) =>
        notation.test(text) && minutes <= maxHour * MINUTES_PER_HOUR,
    );
  return isNextDay && minutes < openTime.minutes
    ? minutes + MINUTES_PER_DAY
    : NaN;
}
