import { createSelector } from '@reduxjs/toolkit';
import { RADIUS } from '../../config/constants';
import { getDistanceMeters } from '../../domain/distance';
import {
  matchesAttributeFilters,
  matchesOpenNowFilter,
} from '../../domain/filters';
import { findNearestSpot } from '../../domain/nearestSpot';
import { filterByRadius, sortByDistance } from '../../domain/spotEntries';
import { getTileKey, indexSpotsById } from '../../domain/tiles';
import { selectNowMs } from '../slices/deviceSlice';
import { selectFavourite, selectFavourites } from '../slices/favouritesSlice';
import { selectFilters } from '../slices/filtersSlice';
import { selectRadiusKm } from '../slices/settingsSlice';
import { selectTilesByKey } from '../slices/tilesSlice';
import { createBoundedSelector } from './createBoundedSelector';
import { selectOrigin } from './originSelectors';

const selectSpotsById = createSelector([selectTilesByKey], tilesByKey =>
  indexSpotsById(Object.values(tilesByKey)),
);

const selectAllEntries = createSelector(
  [selectSpotsById, selectOrigin],
  (spotsById, origin) => sortByDistance([...spotsById.values()], origin),
);

export const selectEntriesInRadius = createSelector(
  [selectAllEntries, selectRadiusKm],
  filterByRadius,
);

const selectAttributeMatches = createSelector(
  [selectEntriesInRadius, selectFilters],
  (entries, filters) =>
    entries.filter(({ spot }) => matchesAttributeFilters(spot, filters)),
);

const selectOpenNowMatches = createBoundedSelector(
  [selectAttributeMatches, selectFilters, selectNowMs],
  (entries, filters, nowMs) =>
    entries.filter(({ spot }) => matchesOpenNowFilter(spot, filters, nowMs)),
);

/** The spots of the list and the pins. Without "Open now", a clock tick leaves the array unchanged. */
export const selectFilteredEntries = state =>
  selectFilters(state).isOpenNow
    ? selectOpenNowMatches(state)
    : selectAttributeMatches(state);

export const selectNearest = createBoundedSelector(
  [selectAllEntries, selectFilters, selectRadiusKm, selectNowMs],
  (entries, filters, radiusKm, nowMs) =>
    findNearestSpot(entries, { filters, radiusKm, nowMs }),
);

export const selectIsNearestFilteredOut = state =>
  !selectNearest(state) &&
  filterByRadius(selectAllEntries(state), RADIUS.FALLBACK_KM).some(
    ({ spot }) => spot.status === 'active',
  );

export const selectFavouriteIds = createSelector(
  [selectFavourites],
  favourites => new Set(favourites.map(({ spotId }) => spotId)),
);

export const selectFavouriteEntries = createSelector(
  [selectFavourites, selectOrigin],
  (favourites, origin) =>
    favourites.map(({ snapshot, isListed }) => ({
      spot: snapshot,
      distanceMeters: getDistanceMeters(origin, snapshot),
      isUnlisted: !isListed,
    })),
);

/** Returns the newest known version of `spot`. */
export function selectLatestSpot(state, spot) {
  return (
    selectFavourite(state, spot.id)?.snapshot ??
    selectSpotsById(state).get(spot.id) ??
    spot
  );
}

/** True once the tile of `spot` has loaded without it. */
export function selectIsSpotUnlisted(state, spot) {
  const favourite = selectFavourite(state, spot.id);
  if (favourite) {
    return !favourite.isListed;
  }
  return (
    getTileKey(spot) in selectTilesByKey(state) &&
    !selectSpotsById(state).has(spot.id)
  );
}
