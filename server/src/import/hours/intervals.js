// An interval is `{open, close}`, in minutes from the start of the day on which it opens.

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
/** 29:59, the latest `close` that the API accepts. */
export const MAX_CLOSE_MINUTES = 30 * MINUTES_PER_HOUR - 1;

export function parseClockTime(text) {
  const [hour, minute] = text.split(':').map(Number);
  return hour * MINUTES_PER_HOUR + minute;
}

export function formatClockTime(minutes) {
  return [Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function overlapsAny(interval, intervals) {
  return intervals.some(
    other => interval.open < other.close && other.open < interval.close,
  );
}

export function containsAll(outerIntervals, innerIntervals) {
  return innerIntervals.every(inner =>
    outerIntervals.some(
      outer => outer.open <= inner.open && inner.close <= outer.close,
    ),
  );
}

/**
 * Sorts `intervals` and joins those that touch. Some sources write the last open minute as the
 * close, so 16:59 touches 17:00, and 23:59 is 24:00.
 */
export function mergeIntervals(intervals) {
  const merged = [];
  for (const interval of intervals.toSorted((a, b) => a.open - b.open)) {
    const close =
      interval.close === MINUTES_PER_DAY - 1 ? MINUTES_PER_DAY : interval.close;
    const previous = merged.at(-1);
    if (previous && interval.open <= previous.close + 1) {
      previous.close = Math.max(previous.close, close);
    } else {
      merged.push({ open: interval.open, close });
    }
  }
  return merged;
}

/** Removes `gap`, which recurs every day, from `intervals`. */
export function subtractDailyGap(intervals, gap) {
  return [-MINUTES_PER_DAY, 0, MINUTES_PER_DAY].reduce(
    (remaining, offset) =>
      remaining
        .flatMap(({ open, close }) => [
          { open, close: Math.min(close, gap.open + offset) },
          { open: Math.max(open, gap.close + offset), close },
        ])
        .filter(({ open, close }) => open < close),
    intervals,
  );
}
