/** A timestamp in the future means that the clock was changed, so it also counts as expired. */
export function isExpired(timestampMs, maxAgeMs, nowMs) {
  const ageMs = nowMs - timestampMs;
  return ageMs < 0 || ageMs >= maxAgeMs;
}
