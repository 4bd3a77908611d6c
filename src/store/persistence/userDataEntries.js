import { LANGUAGE_OPTIONS, RADIUS } from '../../config/constants';
import { STORAGE_KEYS } from '../../config/storageKeys';
import {
  isArea,
  isCoordinates,
  isPlace,
  isSpot,
  isString,
  isTileList,
  isTimestamp,
} from '../../domain/shapes';
import { DEFAULT_SETTINGS } from '../slices/settingsSlice';

const SETTING_CHECKS = {
  radiusKm: value => RADIUS.OPTIONS_KM.includes(value),
  language: value => LANGUAGE_OPTIONS.includes(value),
  lastCentre: isArea,
  installId: isString,
  hasExplainedLocation: value => typeof value === 'boolean',
};

const parseSettings = data =>
  Object.fromEntries(
    Object.entries(SETTING_CHECKS).map(([name, isValid]) => [
      name,
      isValid(data?.[name]) ? data[name] : DEFAULT_SETTINGS[name],
    ]),
  );

const parseList = (data, isItem) =>
  Array.isArray(data) ? data.filter(isItem) : [];

const parseDownload = data =>
  isTileList(data) &&
  [data.savedTileCount, data.spotCount].every(Number.isInteger)
    ? data
    : null;

const isFavourite = value =>
  isString(value?.spotId) &&
  isTimestamp(value.addedAt) &&
  isSpot(value.snapshot);

const isPendingReport = value =>
  isString(value?.id) &&
  [value.spotId, value.tileKey].every(isString) &&
  [value.attempts, value.nextAttemptAtMs].every(Number.isFinite);

const isSentReport = value =>
  isString(value?.spotId) && Number.isFinite(value.sentAtMs);

/**
 * The state that survives a restart, apart from the tile cache. `parse` takes any stored value and
 * returns a valid one, keeping every part that is intact.
 */
export const USER_DATA_ENTRIES = {
  settings: {
    storageKey: STORAGE_KEYS.SETTINGS,
    select: state => state.settings,
    parse: parseSettings,
  },
  position: {
    storageKey: STORAGE_KEYS.POSITION,
    select: state => state.location.position,
    parse: data => (isCoordinates(data) ? data : null),
  },
  favourites: {
    storageKey: STORAGE_KEYS.FAVOURITES,
    select: state => state.favourites,
    parse: data => parseList(data, isFavourite),
  },
  recentPlaces: {
    storageKey: STORAGE_KEYS.RECENT_PLACES,
    select: state => state.area.recentPlaces,
    parse: data => parseList(data, isPlace),
  },
  pendingReports: {
    storageKey: STORAGE_KEYS.PENDING_REPORTS,
    select: state => state.reports.pending,
    parse: data => parseList(data, isPendingReport),
  },
  sentReports: {
    storageKey: STORAGE_KEYS.SENT_REPORTS,
    select: state => state.reports.sent,
    parse: data => parseList(data, isSentReport),
  },
  downloads: {
    storageKey: STORAGE_KEYS.DOWNLOADS,
    select: state => state.download.downloads,
    parse: data => ({
      completed: parseDownload(data?.completed),
      unfinished: parseDownload(data?.unfinished),
    }),
  },
};
