import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_AREA } from '../../config/constants';
import { isInJapan } from '../../domain/japanBoundary';
import {
  selectIsLocationGranted,
  selectPosition,
} from '../slices/locationSlice';

/**
 * The point that distances are measured from.
 *
 * @typedef {object} Origin
 * @property {'searchedArea' | 'position' | 'lastArea' | 'defaultArea'} type
 * @property {number} lat
 * @property {number} lng
 * @property {string | null} name
 * @property {string | null} nameEn
 */

export const selectPositionInJapan = createSelector(
  [selectPosition],
  position =>
    position && isInJapan(position)
      ? { lat: position.lat, lng: position.lng }
      : null,
);

export const selectOrigin = state =>
  selectSearchedOrigin(state) ??
  selectPositionOrigin(state) ??
  selectFallbackOrigin(state);

// One selector for each source, so that an origin keeps its identity while the other sources change.
const selectSearchedOrigin = createSelector(
  [state => state.area.searchedArea],
  area => area && { ...area, type: 'searchedArea' },
);

const selectPositionOrigin = createSelector(
  [selectPositionInJapan],
  position =>
    position && { ...position, name: null, nameEn: null, type: 'position' },
);

const selectFallbackOrigin = createSelector(
  [state => state.settings.lastCentre],
  lastCentre =>
    lastCentre
      ? { ...lastCentre, type: 'lastArea' }
      : { ...DEFAULT_AREA, type: 'defaultArea' },
);

const selectIsLocationOff = state =>
  selectIsLocationGranted(state)
    ? state.location.hasLastAttemptFailed && !state.location.position
    : state.location.permission !== 'unknown';

/** True while the origin is the default area and the first position is still expected. */
export const selectIsAwaitingOrigin = state =>
  selectOrigin(state).type === 'defaultArea' &&
  !selectPosition(state) &&
  !selectIsLocationOff(state);

/** @returns {'locationOff' | 'outsideJapan' | null} */
export function selectLocationNotice(state) {
  if (state.area.searchedArea) {
    return null;
  }
  if (selectIsLocationOff(state)) {
    return 'locationOff';
  }
  return selectPosition(state) && !selectPositionInJapan(state)
    ? 'outsideJapan'
    : null;
}

/** @returns {'locating' | 'lastKnown' | 'current'} */
export function selectPositionStatus({ location }) {
  if (location.isLocating || location.lastAttemptAtMs === null) {
    return 'locating';
  }
  return location.hasLastAttemptFailed ? 'lastKnown' : 'current';
}

export const selectIsOriginApproximate = state =>
  selectOrigin(state).type === 'position' &&
  state.location.permission === 'approximate';

export const selectNeedsLocationExplanation = state =>
  state.location.permission === 'denied' &&
  !state.settings.hasExplainedLocation;
