import { z } from 'zod';

const JAPAN_OFFSET = '+09:00';
const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const DAY_MS = 24 * 60 * MINUTE_MS;

const TIME_PATTERN =
  /^(?<date>\d{4}-\d\d-\d\d)(?:[T ]+(?<time>\d\d:\d\d)(?<seconds>:\d\d)?(?<fraction>\.\d+)? ?(?<offset>Z|[+-]\d\d:\d\d)?)?$/;
const SINGLE_DIGIT_FIELD = /(?<![\d.:])\d(?!\d)/g;
const isoDatetimeSchema = z.iso.datetime({ offset: true });

// The Swedish locale formats as YYYY-MM-DD HH:MM:SS.
const japanTimeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Asia/Tokyo',
  dateStyle: 'short',
  timeStyle: 'medium',
});

export function formatJapanTime(date) {
  return japanTimeFormat.format(date);
}

/** Returns the date in Japan as YYYY-MM-DD. */
export function getJapanDate(date) {
  return formatJapanTime(date).slice(0, 10);
}

/**
 * Parses a date with an optional time, in Japan time unless it has an offset.
 *
 * @returns {{start: Date, end: Date} | null} The day, minute, second or millisecond that `text`
 *   names, with `end` exclusive. Null when `text` is invalid.
 */
export function parseTimeInterval(text) {
  const match = TIME_PATTERN.exec(
    text
      .normalize('NFKC')
      .trim()
      .replaceAll('/', '-')
      .replace(SINGLE_DIGIT_FIELD, '0$&'),
  );
  if (!match) {
    return null;
  }
  const {
    date,
    time = '00:00',
    seconds = ':00',
    fraction = '',
    offset = JAPAN_OFFSET,
  } = match.groups;
  const isoText = `${date}T${time}${seconds}${fraction}${offset}`;
  // Date alone would read 30 February as 2 March.
  if (!isoDatetimeSchema.safeParse(isoText).success) {
    return null;
  }
  const start = new Date(isoText);
  return {
    start,
    end: new Date(start.getTime() + getPrecisionMs(match.groups)),
  };
}

function getPrecisionMs({ time, seconds, fraction }) {
  if (fraction) {
    return 1;
  }
  if (seconds) {
    return SECOND_MS;
  }
  return time ? MINUTE_MS : DAY_MS;
}
