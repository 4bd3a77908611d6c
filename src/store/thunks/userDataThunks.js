import { v4 as createUuid } from 'uuid';
import { STORAGE_KEYS } from '../../config/storageKeys';
import { localDataCleared, userDataLoaded } from '../actions';
import { parseEntry, serializeEntry } from '../persistence/entryFormat';
import { USER_DATA_ENTRIES } from '../persistence/userDataEntries';
import { downloadRemoved } from '../slices/downloadSlice';
import { installIdCreated } from '../slices/settingsSlice';
import { toastShown } from '../slices/toastSlice';
import { evictUnprotectedTiles } from './evictionThunks';
import { refreshPosition } from './locationThunks';

/** Each entry is read on its own, so that one failure does not affect the others. */
async function readEntry(storage, name) {
  const { storageKey, parse } = USER_DATA_ENTRIES[name];
  try {
    const text = await storage.getItem(storageKey);
    const { data, isNewerVersion } = parseEntry(text);
    return { name, value: parse(data), isUnreadable: isNewerVersion };
  } catch {
    return { name, value: parse(null), isUnreadable: true };
  }
}

export const loadUserData =
  () =>
  async (dispatch, getState, { storage }) => {
    const entries = await Promise.all(
      Object.keys(USER_DATA_ENTRIES).map(name => readEntry(storage, name)),
    );
    dispatch(
      userDataLoaded({
        ...Object.fromEntries(entries.map(({ name, value }) => [name, value])),
        unreadableEntryNames: entries
          .filter(entry => entry.isUnreadable)
          .map(entry => entry.name),
      }),
    );
    if (!getState().settings.installId) {
      dispatch(installIdCreated(createUuid()));
    }
  };

/** Writes one of USER_DATA_ENTRIES and resolves to whether it is now stored. */
export const saveUserDataEntry =
  name =>
  async (dispatch, getState, { storage }) => {
    if (getState().persistence.unreadableEntryNames.includes(name)) {
      return false;
    }
    const { storageKey, select } = USER_DATA_ENTRIES[name];
    const writeEntry = () =>
      storage.setItems([[storageKey, serializeEntry(select(getState()))]]);
    // When storage is full, the user's data takes priority over the cache.
    const evictAndWriteEntry = () =>
      dispatch(evictUnprotectedTiles()).then(writeEntry);
    try {
      await writeEntry().catch(evictAndWriteEntry);
      return true;
    } catch {
      return false;
    }
  };

export const clearLocalData =
  () =>
  async (dispatch, _getState, { storage }) => {
    try {
      // Stops a running download before its tiles are removed.
      dispatch(downloadRemoved());
      // The settings entry holds installId, so it is reset, never removed.
      const storageKeys = await storage.getAllKeys();
      await storage.removeItems(
        storageKeys.filter(storageKey => storageKey !== STORAGE_KEYS.SETTINGS),
      );
      dispatch(localDataCleared());
      dispatch(refreshPosition());
      // A response that arrived during the removal has stored its tiles.
      await dispatch(evictUnprotectedTiles());
      dispatch(toastShown('dataCleared'));
    } catch {
      dispatch(toastShown('clearFailed'));
    }
  };
