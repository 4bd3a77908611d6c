import { isAnyOf } from '@reduxjs/toolkit';
import { needsFetch, splitIntoBatches } from '../../domain/tiles';
import { writeTiles } from '../persistence/tileStorage';
import { selectIsActive } from '../selectors/appSelectors';
import { selectFavouriteTileKeys } from '../selectors/tileSelectors';
import { appForegrounded } from '../slices/deviceSlice';
import {
  batchDownloaded,
  downloadCompleted,
  downloadFailed,
  downloadPlanned,
  downloadRemoved,
  downloadRequested,
  selectDownloads,
} from '../slices/downloadSlice';
import { fetchTileList, requestTiles } from '../thunks/tileThunks';

/** Runs "Save all of Japan". Removing the download cancels the run at its next `pause`. */
export const downloadListener = {
  matcher: isAnyOf(downloadRequested, downloadRemoved),
  async effect(action, listenerApi) {
    listenerApi.cancelActiveListeners();
    if (downloadRemoved.match(action)) {
      return;
    }
    try {
      await planDownload(listenerApi);
      await downloadRemainingTiles(listenerApi);
      listenerApi.dispatch(downloadCompleted());
    } catch {
      listenerApi.throwIfCancelled();
      listenerApi.dispatch(downloadFailed());
    }
  },
};

/** An unfinished download resumes while its tiles are fresh. */
async function planDownload({ dispatch, getState, pause, extra: { clock } }) {
  if (needsFetch(selectDownloads(getState()).unfinished, clock.getNowMs())) {
    const { tileKeys, fetchedAt } = await pause(dispatch(fetchTileList()));
    // A favourite's tile leaves the list with its last spot, and must be fetched to mark the favourite.
    const allKeys = new Set([
      ...tileKeys,
      ...selectFavouriteTileKeys(getState()),
    ]);
    dispatch(downloadPlanned({ tileKeys: [...allKeys], fetchedAt }));
  }
}

async function downloadRemainingTiles({
  condition,
  dispatch,
  getState,
  pause,
  extra: services,
}) {
  const { tileKeys, savedTileCount } = selectDownloads(getState()).unfinished;
  for (const batchKeys of splitIntoBatches(tileKeys.slice(savedTileCount))) {
    if (!selectIsActive(getState())) {
      await condition(appForegrounded.match);
    }
    const tiles = await pause(requestTiles(services, batchKeys));
    await pause(writeTiles(services.storage, tiles));
    dispatch(batchDownloaded(tiles));
  }
}
