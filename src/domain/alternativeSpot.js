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
 * @param {import('./spotEntries').SpotEntry[]} candidatesInRadius Nearest first.
 * @param {import('./spotEntries').SpotEntry[]} candidatesBeyondRadius Nearest first.
 * @param {import('./spotEntries').SpotEntry | null} firstToOpen In the radius.
 * @returns {Alternative | null}
 */
export function findAlternativeToClosedSpot(
  selected,
  candidatesInRadius,
  candidatesBeyondRadius,
  firstToOpen,
  nowMs,
) {
  const nearestOpen = filterByRadius(
    candidatesBeyondRadius,
    RADIUS.WIDEST_KM,
  ).find(({ spot }) => getOpenStatus(spot, nowMs).state === 'open');
  if (nearestOpen) {
    return { ...nearestOpen, reason: 'openNow' };
  }
  if (firstToOpen && firstToOpen !== selected) {
    return { ...firstToOpen, reason: 'opensSooner' };
  }
  const nearestUnknown = candidatesInRadius.find(hasUnknownHours);
  return nearestUnknown && nearestUnknown !== selected
    ? { ...nearestUnknown, reason: 'mayBeOpen' }
    : null;
}

/**
 * @param {import('./spotEntries').SpotEntry[]} candidates In the radius, nearest first.
 * @returns {Alternative | null}
 */
export function findAlternativeToOpenSpot(selected, candidates, nowMs) {
  const openStatus = getOpenStatus(selected.spot, nowMs);
  const isClosing =
    getClosingWarning(openStatus, selected.distanceMeters, nowMs) !== null;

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
      return { ...entry, reason };
    }
  }
  return null;
}

function hasUnknownHours({ spot }) {
  return spot.hours.length === 0;
}

function isOpenWithoutWarning({ spot, distanceMeters }, nowMs) {
  const openStatus = getOpenStatus(spot, nowMs);
  return (
    openStatus.state === 'open' &&
    !spot.isInsideGate &&
    getClosingWarning(openStatus, distanceMeters, nowMs) === null
  );
}

function isNight(nowMs) {
  const hour = toJapanTime(nowMs).hour();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}
