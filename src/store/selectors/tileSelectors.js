import { createSelector } from '@reduxjs/toolkit';
import { METERS_PER_KM, RADIUS } from '../../config/constants';
import { getOpenStatus } from '../../domain/openingHours';
import {
  compareFetchTimes,
  getTileKey,
  getTileKeysAround,
} from '../../domain/tiles';
import { selectIsDisconnected, selectNowMs } from '../slices/deviceSlice';
import { selectDownloads } from '../slices/downloadSlice';
import { selectFavourites } from '../slices/favouritesSlice';
import { selectRadiusKm } from '../slices/settingsSlice';
import {
  selectTileList,
  selectTilesByKey,
  TILE_LIST_REQUEST_KEY,
} from '../slices/tilesSlice';
import { createBoundedSelector } from './createBoundedSelector';
import { selectOrigin } from './originSelectors';
import { selectNearest } from './spotSelectors';

const selectOriginTileKey = createSelector([selectOrigin], getTileKey);

const selectRadiusTileKeys = createBoundedSelector(
  [selectOriginTileKey, selectRadiusKm],
  getTileKeysAround,
);

const selectWidestTileKeys = createBoundedSelector(
  [selectOriginTileKey],
  tileKey => getTileKeysAround(tileKey, RADIUS.WIDEST_KM),
);

const selectFallbackTileKeys = createBoundedSelector(
  [selectOriginTileKey, selectWidestTileKeys, selectTileList],
  (originTileKey, widestTileKeys, tileList) => {
    const usefulKeys = new Set([
      ...widestTileKeys,
      ...(tileList?.tileKeys ?? []),
    ]);
    return getTileKeysAround(originTileKey, RADIUS.FALLBACK_KM).filter(
      tileKey => usefulKeys.has(tileKey),
    );
  },
);

const getMissingKeys = (state, tileKeys) =>
  tileKeys.filter(tileKey => !selectTilesByKey(state)[tileKey]);

/** How far tiles are needed. It widens only after every nearer tile has loaded without a suitable spot. */
function selectSearchDistanceKm(state) {
  const nearest = selectNearest(state);
  const hasOpenSpotInRadius =
    nearest &&
    !nearest.isBeyondRadius &&
    getOpenStatus(nearest.selected.spot, selectNowMs(state)).state === 'open';
  if (
    hasOpenSpotInRadius ||
    getMissingKeys(state, selectRadiusTileKeys(state)).length > 0
  ) {
    return selectRadiusKm(state);
  }
  const hasSpotInWidestRadius =
    nearest &&
    nearest.selected.distanceMeters <= RADIUS.WIDEST_KM * METERS_PER_KM;
  if (
    hasSpotInWidestRadius ||
    getMissingKeys(state, selectWidestTileKeys(state)).length > 0
  ) {
    return RADIUS.WIDEST_KM;
  }
  return RADIUS.FALLBACK_KM;
}

export const selectNeedsTileList = state =>
  selectSearchDistanceKm(state) === RADIUS.FALLBACK_KM;

export function selectRequiredTileKeys(state) {
  switch (selectSearchDistanceKm(state)) {
    case RADIUS.FALLBACK_KM:
      return selectFallbackTileKeys(state);
    case RADIUS.WIDEST_KM:
      return selectWidestTileKeys(state);
    default:
      return selectRadiusTileKeys(state);
  }
}

/** @returns {'loaded' | 'loading' | 'failed'} */
function getLoadStatus(state, missingRequestKeys) {
  if (missingRequestKeys.length === 0) {
    return 'loaded';
  }
  return missingRequestKeys.some(requestKey => state.tiles.failures[requestKey])
    ? 'failed'
    : 'loading';
}

export const selectRadiusLoadStatus = state =>
  getLoadStatus(state, getMissingKeys(state, selectRadiusTileKeys(state)));

/** The load status of everything that the search needs, beyond the radius too. */
export const selectSearchLoadStatus = state =>
  getLoadStatus(
    state,
    selectNeedsTileList(state) && !selectTileList(state)
      ? [TILE_LIST_REQUEST_KEY]
      : getMissingKeys(state, selectRequiredTileKeys(state)),
  );

/** The oldest `fetchedAt` among `tileKeys` while they cannot be refreshed; otherwise null. */
export function selectOfflineDataTimestamp(state, tileKeys) {
  if (
    !selectIsDisconnected(state) &&
    !tileKeys.some(tileKey => state.tiles.failures[tileKey])
  ) {
    return null;
  }
  const tiles = tileKeys
    .map(tileKey => selectTilesByKey(state)[tileKey])
    .filter(Boolean);
  return tiles.sort(compareFetchTimes)[0]?.fetchedAt ?? null;
}

export const selectFavouriteTileKeys = createSelector(
  [selectFavourites],
  favourites =>
    [...new Set(favourites.map(({ snapshot }) => getTileKey(snapshot)))].sort(),
);

const selectDownloadedTileKeys = createSelector(
  [selectDownloads],
  ({ completed, unfinished }) =>
    [completed, unfinished].flatMap(download => download?.tileKeys ?? []),
);

/** The tiles that eviction must keep. */
export const selectProtectedTileKeys = createSelector(
  [selectRequiredTileKeys, selectFavouriteTileKeys, selectDownloadedTileKeys],
  (requiredKeys, favouriteKeys, downloadedKeys) =>
    new Set([...requiredKeys, ...favouriteKeys, ...downloadedKeys]),
);
