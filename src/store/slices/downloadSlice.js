import { createSlice } from '@reduxjs/toolkit';
import { localDataCleared, userDataLoaded } from '../actions';

/**
 * One run of "Save all of Japan". The first `savedTileCount` of `tileKeys` are in storage.
 *
 * @typedef {{tileKeys: string[], fetchedAt: string, savedTileCount: number, spotCount: number}} Download
 */

const initialState = {
  /** @type {{completed: Download | null, unfinished: Download | null}} */
  downloads: { completed: null, unfinished: null },
  /** @type {'idle' | 'running' | 'failed'} */
  status: 'idle',
};

export const downloadSlice = createSlice({
  name: 'download',
  initialState,
  reducers: {
    downloadRequested(state) {
      state.status = 'running';
    },
    downloadPlanned(state, { payload: { tileKeys, fetchedAt } }) {
      state.downloads.unfinished = {
        tileKeys,
        fetchedAt,
        savedTileCount: 0,
        spotCount: 0,
      };
    },
    batchDownloaded({ downloads: { unfinished } }, { payload: tiles }) {
      unfinished.savedTileCount += tiles.length;
      unfinished.spotCount += tiles.reduce(
        (count, tile) => count + tile.spots.length,
        0,
      );
    },
    downloadCompleted(state) {
      state.downloads = {
        completed: state.downloads.unfinished,
        unfinished: null,
      };
      state.status = 'idle';
    },
    downloadFailed(state) {
      state.status = 'failed';
    },
    downloadRemoved: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(userDataLoaded, (state, { payload: { downloads } }) => {
        state.downloads = downloads;
        state.status = downloads.unfinished ? 'failed' : 'idle';
      })
      .addCase(localDataCleared, () => initialState),
  selectors: {
    selectDownloads: state => state.downloads,
    selectDownloadStatus: state => state.status,
  },
});

export const {
  downloadRequested,
  downloadPlanned,
  batchDownloaded,
  downloadCompleted,
  downloadFailed,
  downloadRemoved,
} = downloadSlice.actions;
export const { selectDownloads, selectDownloadStatus } =
  downloadSlice.selectors;
