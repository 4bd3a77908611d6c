import { nanoid } from '@reduxjs/toolkit';
import { API } from '../../config/constants';
import {
  getKnownEmptyTiles,
  keepNewestTiles,
  needsFetch,
} from '../../domain/tiles';
import {
  readTileList,
  readTiles,
  writeTileList,
  writeTiles,
} from '../persistence/tileStorage';
import { selectIsActive } from '../selectors/appSelectors';
import {
  selectFavouriteTileKeys,
  selectNeedsTileList,
  selectRequiredTileKeys,
} from '../selectors/tileSelectors';
import { selectIsDisconnected } from '../slices/deviceSlice';
import { selectDownloads } from '../slices/downloadSlice';
import {
  requestEnded,
  requestStarted,
  selectTileList,
  selectTilesByKey,
  TILE_LIST_REQUEST_KEY,
  tileListFetched,
  tileListRestored,
  tilesFetched,
  tilesRestored,
} from '../slices/tilesSlice';
import { evictOldTiles } from './evictionThunks';

/** @typedef {{isForced?: boolean}} LoadOptions `isForced` requests even what is fresh, or offline. */

/** The data is already in memory, so a failed cache write costs only a later request. */
const ignoreCacheWriteError = () => {};

/** Loads what the card and the list need around the origin. */
export const loadSurroundings = options => (dispatch, getState) =>
  Promise.all([
    dispatch(loadTiles(selectRequiredTileKeys(getState()), options)),
    selectNeedsTileList(getState()) && dispatch(loadTileList(options)),
  ]);

export const loadFavouriteTiles = options => (dispatch, getState) =>
  dispatch(loadTiles(selectFavouriteTileKeys(getState()), options));

/**
 * Shows the stored tiles first, and then requests the missing and stale ones.
 *
 * @param {LoadOptions} options
 */
export const loadTiles =
  (tileKeys, { isForced = false } = {}) =>
  async (dispatch, getState, { clock }) => {
    await dispatch(restoreTiles(tileKeys));
    const state = getState();
    const keysToFetch = tileKeys.filter(
      tileKey =>
        isForced ||
        needsRequest(
          state,
          tileKey,
          selectTilesByKey(state)[tileKey],
          clock.getNowMs(),
        ),
    );
    const requests = [];
    for (
      let index = 0;
      index < keysToFetch.length;
      index += API.MAX_TILES_PER_REQUEST
    ) {
      const batchKeys = keysToFetch.slice(
        index,
        index + API.MAX_TILES_PER_REQUEST,
      );
      requests.push(
        dispatch(
          trackRequest(batchKeys, isForced, requestId =>
            dispatch(fetchTiles(batchKeys, requestId)),
          ),
        ),
      );
    }
    await Promise.all(requests);
  };

/** @param {LoadOptions} options */
const loadTileList =
  ({ isForced = false } = {}) =>
  async (dispatch, getState, { storage, clock }) => {
    if (!selectTileList(getState())) {
      dispatch(tileListRestored(await readTileList(storage)));
    }
    if (
      isForced ||
      needsRequest(
        getState(),
        TILE_LIST_REQUEST_KEY,
        selectTileList(getState()),
        clock.getNowMs(),
      )
    ) {
      await dispatch(
        trackRequest([TILE_LIST_REQUEST_KEY], isForced, () =>
          dispatch(fetchTileList()),
        ),
      );
    }
  };

export const fetchTileList =
  () =>
  async (dispatch, _getState, { api, storage, clock }) => {
    const tileList = {
      tileKeys: await api.getTileKeys(),
      fetchedAt: new Date(clock.getNowMs()).toISOString(),
    };
    dispatch(tileListFetched(tileList));
    writeTileList(storage, tileList).catch(ignoreCacheWriteError);
    return tileList;
  };

/** @returns {Promise<import('../../domain/tiles').CachedTile[]>} */
export async function requestTiles({ api, clock }, tileKeys) {
  const tiles = await api.getTiles(tileKeys);
  const fetchedAt = new Date(clock.getNowMs()).toISOString();
  return tiles.map(tile => ({ ...tile, fetchedAt }));
}

const fetchTiles =
  (tileKeys, requestId) => async (dispatch, getState, services) => {
    const receivedTiles = await requestTiles(services, tileKeys);
    // A later request for a tile supersedes this one, whichever response arrives first.
    const tiles = receivedTiles.filter(
      ({ tileKey }) => getState().tiles.requestIds[tileKey] === requestId,
    );
    dispatch(tilesFetched(tiles));
    writeTiles(services.storage, tiles)
      .then(() => dispatch(evictOldTiles()))
      .catch(ignoreCacheWriteError);
  };

const restoreTiles =
  tileKeys =>
  async (dispatch, getState, { storage }) => {
    const missingKeys = tileKeys.filter(
      tileKey => !selectTilesByKey(getState())[tileKey],
    );
    if (missingKeys.length > 0) {
      const storedTiles = await readTiles(storage, missingKeys);
      const emptyTiles = getKnownEmptyTiles(
        missingKeys,
        selectDownloads(getState()).completed,
      );
      dispatch(tilesRestored(keepNewestTiles([...emptyTiles, ...storedTiles])));
    }
  };

function needsRequest({ tiles }, requestKey, cacheEntry, nowMs) {
  return (
    !tiles.requestIds[requestKey] &&
    (tiles.failures[requestKey] || needsFetch(cacheEntry, nowMs))
  );
}

/** Runs `sendRequest(requestId)` and records its progress and result under `requestKeys`. */
const trackRequest =
  (requestKeys, isForced, sendRequest) => async (dispatch, getState) => {
    if (!selectIsActive(getState()) && !isForced) {
      return;
    }
    const requestId = nanoid();
    dispatch(requestStarted({ requestKeys, requestId }));
    const isOffline = selectIsDisconnected(getState()) && !isForced;
    const hasFailed =
      isOffline ||
      (await sendRequest(requestId).then(
        () => false,
        () => true,
      ));
    dispatch(requestEnded({ requestKeys, requestId, hasFailed }));
  };
