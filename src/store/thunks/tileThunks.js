import {
  getKnownEmptyTiles,
  keepNewestTiles,
  splitIntoBatches,
} from '../../domain/tiles';
import {
  readTileList,
  readTiles,
  writeTileList,
  writeTiles,
} from '../persistence/tileStorage';
import {
  selectFavouriteTileKeys,
  selectNeedsTileList,
  selectRequiredTileKeys,
} from '../selectors/tileSelectors';
import { selectDownloads } from '../slices/downloadSlice';
import {
  selectTileList,
  selectTilesByKey,
  TILE_LIST_REQUEST_KEY,
  tileListFetched,
  tileListRestored,
  tilesFetched,
  tilesRestored,
} from '../slices/tilesSlice';
import { evictOldTiles } from './evictionThunks';
import { needsRequest, trackRequest } from './requestThunks';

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
    await Promise.all(
      splitIntoBatches(keysToFetch).map(batchKeys =>
        dispatch(
          trackRequest(batchKeys, isForced, requestId =>
            dispatch(fetchTiles(batchKeys, requestId)),
          ),
        ),
      ),
    );
  };

/** @param {LoadOptions} options */
const loadTileList =
  ({ isForced = false } = {}) =>
  async (dispatch, getState, { storage, clock }) => {
    if (!selectTileList(getState())) {
      const storedList = await readTileList(storage);
      // A download has its own copy of the list.
      dispatch(
        tileListRestored(storedList ?? selectDownloads(getState()).completed),
      );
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
  async (dispatch, getState, { api, storage, clock }) => {
    const tileList = {
      tileKeys: await api.getTileKeys(),
      fetchedAt: new Date(clock.getNowMs()).toISOString(),
    };
    // A tile that left the list may never be requested again, so its spots are removed here.
    const nonEmptyKeys = Object.values(selectTilesByKey(getState()))
      .filter(tile => tile.spots.length > 0)
      .map(tile => tile.tileKey);
    dispatch(tileListFetched(tileList));
    dispatch(tilesFetched(getKnownEmptyTiles(nonEmptyKeys, tileList)));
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
    const previousTiles = selectTilesByKey(getState());
    const receivedTiles = await requestTiles(services, tileKeys);
    const { byKey, requestIds } = getState().tiles;
    const tiles = receivedTiles.filter(({ tileKey }) => {
      const isCleared = !requestIds[tileKey];
      const hasLaterResponse =
        requestIds[tileKey] !== requestId &&
        byKey[tileKey] !== previousTiles[tileKey];
      return !isCleared && !hasLaterResponse;
    });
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
      const { completed, unfinished } = selectDownloads(getState());
      const emptyTiles = [completed, unfinished].flatMap(download =>
        getKnownEmptyTiles(missingKeys, download),
      );
      dispatch(tilesRestored(keepNewestTiles([...emptyTiles, ...storedTiles])));
    }
  };
