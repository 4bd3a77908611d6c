export const APP_VERSION = '1.0.0';

const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const METERS_PER_KM = 1000;

export const API = {
  TIMEOUT_MS: 10 * SECOND_MS,
  MAX_TILES_PER_REQUEST: 64,
};

export const LOCATION = {
  TIMEOUT_MS: 10 * SECOND_MS,
  MAX_POSITION_AGE_MS: 2 * MINUTE_MS,
};

export const RADIUS = {
  OPTIONS_KM: [1, 3, 10],
  DEFAULT_KM: 3,
  WIDEST_KM: 10,
  /** How far the app searches for one spot when the radius contains none. */
  FALLBACK_KM: 50,
};

export const TILE_CACHE = {
  MAX_AGE_MS: DAY_MS,
  MAX_TILE_COUNT: 600,
  TILE_COUNT_AFTER_EVICTION: 400,
};

export const AREA_SEARCH = {
  DEBOUNCE_MS: 300,
  MAX_RECENT_PLACE_COUNT: 8,
  /** A searched area ends after this long in the background. */
  MAX_BACKGROUND_MS: HOUR_MS,
};

export const REPORT = {
  REASONS: [
    'no_outlet',
    'not_for_customers',
    'closed_permanently',
    'hours_wrong',
  ],
  MAX_COMMENT_LENGTH: 200,
  REPEAT_INTERVAL_MS: DAY_MS,
  /** The delay after each failed attempt. The report is dropped when the next attempt also fails. */
  RETRY_DELAYS_MS: [
    30 * SECOND_MS,
    2 * MINUTE_MS,
    10 * MINUTE_MS,
    10 * MINUTE_MS,
  ],
};

export const SPOT_CATEGORIES = [
  'cafe',
  'family_restaurant',
  'fast_food',
  'other',
];

export const LANGUAGE_OPTIONS = ['system', 'ja', 'en'];

/** The centre when there is no position and no earlier area. */
export const DEFAULT_AREA = {
  name: '東京駅',
  nameEn: 'Tokyo Station',
  lat: 35.6812,
  lng: 139.7671,
};
