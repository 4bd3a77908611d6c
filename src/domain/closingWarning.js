import { MINUTE_MS } from '../config/constants';
import { estimateTravelMinutes, isWalkable } from './distance';

const CLOSES_SOON_MS = 30 * MINUTE_MS;

/**
 * @param {import('./openingHours').OpenStatus} openStatus
 * @returns {'closesBeforeArrival' | 'closesSoon' | null}
 */
export function getClosingWarning({ closesAtMs }, distanceMeters, nowMs) {
  if (closesAtMs === null) {
    return null;
  }
  const arrivalMs = nowMs + estimateTravelMinutes(distanceMeters) * MINUTE_MS;
  if (closesAtMs <= arrivalMs && isWalkable(distanceMeters)) {
    return 'closesBeforeArrival';
  }
  return closesAtMs - arrivalMs <= CLOSES_SOON_MS ? 'closesSoon' : null;
}
