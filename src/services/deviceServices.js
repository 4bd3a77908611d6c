import { KOKODEN_API_URL } from '@env';
import { createApi } from '../api/api';
import { getApiBaseUrl } from './apiBaseUrl';
import { createAppStateService } from './appStateService';
import { createConnectivityService } from './connectivityService';
import { createLinksService } from './linksService';
import { createLocaleService } from './localeService';
import { createLocationService } from './locationService';
import { MapView } from './map/MapView';
import { createStorageService } from './storageService';

/**
 * @typedef {object} StorageService
 * @property {(key: string) => Promise<string|null>} getItem
 * @property {(entries: [string, string][]) => Promise<void>} setItems
 * @property {(keys: string[]) => Promise<void>} removeItems
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * `denied` can be requested again; `blocked` changes only in the system settings.
 * @typedef {'precise'|'approximate'|'denied'|'blocked'} LocationPermission
 */

/**
 * @typedef {object} LocationService
 * @property {() => Promise<LocationPermission>} checkPermission Never prompts. Android
 *   reports `blocked` as `denied` here; only `requestPermission` tells them apart.
 * @property {() => Promise<LocationPermission>} requestPermission
 * @property {() => Promise<{lat: number, lng: number}>} getPosition
 *   Concurrent calls share one request. Rejects without permission, after 30 s, or when the
 *   app enters the background. An approximate position can be 20 minutes old.
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} ConnectivityService
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe Reports the
 *   current state, then every update. An unknown state counts as connected.
 */

/**
 * @typedef {object} AppStateService
 * @property {(listener: (isForeground: boolean) => void) => () => void} subscribe Reports
 *   changes only.
 */

/**
 * @typedef {object} LinksService
 * @property {'android'|'ios'} mapsPlatform Selects the URL format for directions.
 * @property {(url: string) => Promise<void>} openUrl Rejects when no app handles `url`.
 */

/**
 * The area inside the map's padding, in degrees.
 * @typedef {{lat: number, lng: number, latDelta: number, lngDelta: number}} MapRegion
 */

/**
 * @typedef {object} MapMarker
 * @property {string} key Must change whenever `content` does: Android rasterizes it once.
 * @property {number} lat
 * @property {number} lng
 * @property {number} size Width and height of `content`.
 * @property {number} zIndex
 * @property {string} accessibilityLabel
 * @property {() => void} [onPress]
 * @property {import('react').ReactElement} content Centred on the coordinate.
 */

/**
 * @typedef {object} MapHandle
 * @property {(region: MapRegion, durationMs: number) => void} animateToRegion Can be called
 *   before the map is ready. A `durationMs` of 0 disables the animation.
 */

/**
 * The map fills its parent.
 * @typedef {object} MapViewProps
 * @property {import('react').Ref<MapHandle>} ref
 * @property {MapRegion} initialRegion
 * @property {{top: number, bottom: number}} padding Heights of the overlays, measured from the
 *   map's edges. The map's logo and legal link sit directly above `bottom`.
 * @property {boolean} isDark
 * @property {string} accessibilityLabel
 * @property {MapMarker[]} markers
 * @property {(region: MapRegion) => void} onRegionChange Called when the camera settles.
 * @property {() => void} onUserPan Called once per drag or zoom gesture.
 */

/**
 * What an entry point passes to App.
 * @typedef {object} Services
 * @property {ReturnType<typeof createApi>} api
 * @property {StorageService} storage
 * @property {LocationService} location
 * @property {ConnectivityService} connectivity
 * @property {AppStateService} appState
 * @property {{getDeviceLanguage: () => 'ja'|'en'}} locale
 * @property {LinksService} links
 * @property {{getNowMs: () => number}} clock
 * @property {import('react').ComponentType<MapViewProps>} MapView
 */

/** @returns {Services} */
export function createDeviceServices() {
  return {
    api: createApi({ baseURL: getApiBaseUrl(KOKODEN_API_URL) }),
    storage: createStorageService(),
    location: createLocationService(),
    connectivity: createConnectivityService(),
    appState: createAppStateService(),
    locale: createLocaleService(),
    links: createLinksService(),
    clock: { getNowMs: () => Date.now() },
    MapView,
  };
}
