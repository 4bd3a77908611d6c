import { RADIUS } from '../config/constants';
import {
  findAlternativeToClosedSpot,
  findAlternativeToOpenSpot,
} from './alternativeSpot';
import { matchesAttributeFilters, matchesOpenNowFilter } from './filters';
import { getOpenStatus } from './openingHours';
import { filterByRadius } from './spotEntries';

/**
 * @typedef {object} NearestResult
 * @property {import('./spotEntries').SpotEntry} selected
 * @property {boolean} isBeyondRadius
 * @property {import('./alternativeSpot').Alternative | null} alternative
 */

/**
 * Selects the card's spot: the nearest open one in the radius, or else the nearest in the radius,
 * or else the nearest within RADIUS.FALLBACK_KM. Only the last obeys the "Open now" filter, because
 * the card always shows when the next spot in the radius opens.
 *
 * @param {import('./spotEntries').SpotEntry[]} entries Nearest first, at any distance.
 * @param {{filters: import('./filters').Filters, radiusKm: number, nowMs: number}} query
 * @returns {NearestResult | null}
 */
export function findNearestSpot(entries, { filters, radiusKm, nowMs }) {
  const candidates = entries.filter(
    ({ spot }) =>
      spot.status === 'active' && matchesAttributeFilters(spot, filters),
  );
  const candidatesInRadius = filterByRadius(candidates, radiusKm);
  const isBeyondRadius = candidatesInRadius.length === 0;
  const { nearestOpen, firstToOpen } = scanOpenStatuses(
    candidatesInRadius,
    nowMs,
  );
  const selected = isBeyondRadius
    ? filterByRadius(candidates, RADIUS.FALLBACK_KM).find(({ spot }) =>
        matchesOpenNowFilter(spot, filters, nowMs),
      )
    : (nearestOpen ?? candidatesInRadius[0]);
  if (!selected) {
    return null;
  }
  const alternative =
    getOpenStatus(selected.spot, nowMs).state === 'open'
      ? findAlternativeToOpenSpot(selected, candidatesInRadius, nowMs)
      : findAlternativeToClosedSpot(
          selected,
          candidatesInRadius,
          candidates.slice(candidatesInRadius.length),
          firstToOpen,
          nowMs,
        );
  return { selected, isBeyondRadius, alternative };
}

/** Finds the nearest open entry or, in the same pass, the nearest of those that open first. */
function scanOpenStatuses(entries, nowMs) {
  let firstToOpen = null;
  let firstOpensAtMs = Infinity;
  for (const entry of entries) {
    const { state, opensAtMs } = getOpenStatus(entry.spot, nowMs);
    if (state === 'open') {
      return { nearestOpen: entry, firstToOpen: null };
    }
    if (opensAtMs !== null && opensAtMs < firstOpensAtMs) {
      firstToOpen = entry;
      firstOpensAtMs = opensAtMs;
    }
  }
  return { nearestOpen: null, firstToOpen };
}
