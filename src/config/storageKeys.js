export const STORAGE_KEYS = {
  SETTINGS: 'kokoden/settings',
  POSITION: 'kokoden/position',
  FAVOURITES: 'kokoden/favourites',
  RECENT_PLACES: 'kokoden/recentPlaces',
  PENDING_REPORTS: 'kokoden/pendingReports',
  SENT_REPORTS: 'kokoden/sentReports',
  DOWNLOADS: 'kokoden/downloads',
  TILE_LIST: 'kokoden/tileList',
  TILE_PREFIX: 'kokoden/tile/',
};
