import { REPORT } from '../config/constants';

const MAX_RETRY_DELAY_MS = Math.max(...REPORT.RETRY_DELAYS_MS);

/**
 * @typedef {import('../api/schema').ReportRequest & {
 *   tileKey: string, attempts: number, lastError: string | null, nextAttemptAtMs: number
 * }} PendingReport
 */

/** Returns how long `report` must wait for its next attempt; 0 when it is due. */
export function getAttemptDelayMs(report, nowMs) {
  const delayMs = report.nextAttemptAtMs - nowMs;
  // A delay longer than any backoff means that the clock was set back.
  return delayMs > 0 && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : 0;
}

/** Returns `report` with its next attempt scheduled, or null when it has used all of its attempts. */
export function scheduleRetry(report, errorMessage, nowMs) {
  const delayMs = REPORT.RETRY_DELAYS_MS[report.attempts];
  if (delayMs === undefined) {
    return null;
  }
  return {
    ...report,
    attempts: report.attempts + 1,
    lastError: errorMessage,
    nextAttemptAtMs: nowMs + delayMs,
  };
}
