import { createSlice } from '@reduxjs/toolkit';
import { localDataCleared } from '../actions';
import { appBackgrounded, connectivityChanged } from './deviceSlice';
import { batchDownloaded } from './downloadSlice';

/** The request key of the tile list. The request key of a tile is its tile key. */
export const TILE_LIST_REQUEST_KEY = 'tileList';

const initialState = {
  /** @type {Record<string, import('../../domain/tiles').CachedTile>} The tiles used since launch. */
  byKey: {},
  /** @type {{tileKeys: string[], fetchedAt: string} | null} Every tile that has a spot. */
  tileList: null,
  /** The id of the latest request, by request key. */
  requestIds: {},
  /** True for each request key whose latest request is in flight and was not interrupted. */
  inFlight: {},
  /** True for each request key whose last request failed. */
  failures: {},
};

/** A request that was in flight during such an action usually times out, so no later load waits for it. */
const isInterruption = action =>
  appBackgrounded.match(action) ||
  (connectivityChanged.match(action) && !action.payload);

export const tilesSlice = createSlice({
  name: 'tiles',
  initialState,
  reducers: {
    tilesRestored(state, { payload: tiles }) {
      for (const tile of tiles) {
        state.byKey[tile.tileKey] ??= tile;
      }
    },
    tilesFetched(state, { payload: tiles }) {
      for (const tile of tiles) {
        state.byKey[tile.tileKey] = tile;
      }
    },
    tileListRestored(state, { payload: tileList }) {
      state.tileList ??= tileList;
    },
    tileListFetched(state, { payload: tileList }) {
      state.tileList = tileList;
    },
    requestStarted(state, { payload: { requestKeys, requestId } }) {
      for (const requestKey of requestKeys) {
        state.requestIds[requestKey] = requestId;
        state.inFlight[requestKey] = true;
      }
    },
    requestEnded(state, { payload: { requestKeys, requestId, hasFailed } }) {
      for (const requestKey of requestKeys) {
        if (state.requestIds[requestKey] === requestId) {
          state.inFlight[requestKey] = false;
          state.failures[requestKey] = hasFailed;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      // A download goes to storage, and replaces only the tiles that are already in memory.
      .addCase(batchDownloaded, (state, { payload: tiles }) => {
        for (const tile of tiles) {
          state.byKey[tile.tileKey] &&= tile;
        }
      })
      .addCase(localDataCleared, () => initialState)
      .addMatcher(isInterruption, state => {
        state.inFlight = {};
      }),
  selectors: {
    selectTilesByKey: state => state.byKey,
    selectTileList: state => state.tileList,
  },
});

export const {
  tilesRestored,
  tilesFetched,
  tileListRestored,
  tileListFetched,
  requestStarted,
  requestEnded,
} = tilesSlice.actions;
export const { selectTilesByKey, selectTileList } = tilesSlice.selectors;
