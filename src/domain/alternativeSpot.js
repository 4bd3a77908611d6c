import { RADIUS } from '../config/constants';
import { getClosingWarning } from './closingWarning';
import { toJapanTime } from './japanTime';
import { getOpenStatus, hasUnverifiedHours } from './openingHours';
import { filterByRadius } from './spotEntries';

/** Unverified hours are most often wrong between these hours of the day. */
const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 6;
const MIN_DISTANCE_SAVING_METERS = 400;

/**
 * @typedef {import('./spotEntries').SpotEntry & {reason: AlternativeReason}} Alternative
 * @typedef {'openNow' | 'openLonger' | 'outsideGates' | 'verifiedHours' | 'mayBeOpen' | 'closer' | 'opensSooner'} AlternativeReason
 */

/**
 * Finds the one spot to offer below `selected`.
 *
 * @param {import('./spotEntries').SpotEntry[]} candidates Nearest first, at any distance.
 * @returns {Alternative | null}
 */
export function findAlternative(selected, candidates, radiusKm, nowMs) {
  const openStatus = getOpenStatus(selected.spot, nowMs);
  const candidatesInRadius = filterByRadius(candidates, radiusKm);
  if (openStatus.state === 'open') {
    return findAlternativeToOpenSpot(
      selected,
      openStatus,
      candidatesInRadius,
      nowMs,
    );
  }

  // No candidate in the radius is open, or it would have been selected.
  const nearestOpen = filterByRadius(candidates, RADIUS.WIDEST_KM)
    .slice(candidatesInRadius.length)
    .find(({ spot }) => getOpenStatus(spot, nowMs).state === 'open');
  return (
    addReason(nearestOpen, 'openNow') ??
    addReason(
      findFirstToOpen(
        candidatesInRadius,
        openStatus.opensAtMs ?? Infinity,
        nowMs,
      ),
      'opensSooner',
    )
  );
}

function findAlternativeToOpenSpot(selected, openStatus, candidates, nowMs) {
  const isClosing =
    getClosingWarning(openStatus, selected.distanceMeters, nowMs) !== null;
  const hasUnknownHours = entry => entry.spot.hours.length === 0;

  // In order of precedence.
  const rules = [
    {
      reason: isClosing ? 'openLonger' : 'outsideGates',
      isApplicable: isClosing || selected.spot.isInsideGate,
      matches: entry => isOpenWithoutWarning(entry, nowMs),
    },
    {
      reason: 'verifiedHours',
      isApplicable: hasUnverifiedHours(selected.spot) && isNight(nowMs),
      matches: entry =>
        !hasUnverifiedHours(entry.spot) && isOpenWithoutWarning(entry, nowMs),
    },
    { reason: 'mayBeOpen', isApplicable: isClosing, matches: hasUnknownHours },
    {
      reason: 'closer',
      isApplicable: selected.distanceMeters >= MIN_DISTANCE_SAVING_METERS,
      matches: entry =>
        selected.distanceMeters - entry.distanceMeters >=
          MIN_DISTANCE_SAVING_METERS && hasUnknownHours(entry),
    },
  ];
  for (const { reason, isApplicable, matches } of rules) {
    const entry = isApplicable && candidates.find(matches);
    if (entry) {
      return addReason(entry, reason);
    }
  }
  return null;
}

function isOpenWithoutWarning({ spot, distanceMeters }, nowMs) {
  const openStatus = getOpenStatus(spot, nowMs);
  return (
    openStatus.state === 'open' &&
    !spot.isInsideGate &&
    getClosingWarning(openStatus, distanceMeters, nowMs) === null
  );
}

/** Of the candidates that open first, and before `limitMs`, returns the nearest. */
function findFirstToOpen(candidates, limitMs, nowMs) {
  let firstEntry = null;
  let firstOpensAtMs = limitMs;
  for (const entry of candidates) {
    const { opensAtMs } = getOpenStatus(entry.spot, nowMs);
    if (opensAtMs !== null && opensAtMs < firstOpensAtMs) {
      firstEntry = entry;
      firstOpensAtMs = opensAtMs;
    }
  }
  return firstEntry;
}

function isNight(nowMs) {
  const hour = toJapanTime(nowMs).hour();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

function addReason(entry, reason) {
  return entry ? { ...entry, reason } : null;
}
