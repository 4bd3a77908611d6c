export const ROUTES = {
  TABS: 'Tabs',
  MAP: 'Map',
  NEARBY: 'Nearby',
  FAVOURITES: 'Favourites',
  SETTINGS: 'Settings',
  AREA_SEARCH: 'AreaSearch',
  SPOT_DETAIL: 'SpotDetail',
  REPORT: 'Report',
  DATA_NOTICE: 'DataNotice',
  DATA_SOURCES: 'DataSources',
};
