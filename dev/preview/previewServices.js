import { createApi } from '../../src/api/api';
import { PreviewMapView } from './map/PreviewMapView';

const SHIBUYA = { lat: 35.6595, lng: 139.7005 };

/**
 * Creates the browser's stand-ins for the device. docs/development.md lists the URL parameters.
 *
 * @param {URLSearchParams} parameters
 * @returns {import('../../src/services/deviceServices').Services}
 */
export function createPreviewServices(parameters) {
  const isOffline = parameters.get('offline') === '1';

  const browserLanguage = navigator.language.startsWith('ja') ? 'ja' : 'en';
  return {
    api: createApi({
      baseURL: '/api',
      adapter: isOffline ? rejectRequest : undefined,
    }),
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItems: async entries =>
        entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      removeItems: async keys =>
        keys.forEach(key => localStorage.removeItem(key)),
      getAllKeys: async () => Object.keys(localStorage),
    },
    location: createLocation(parameters),
    connectivity: {
      subscribe(listener) {
        const reportState = () => listener(navigator.onLine && !isOffline);
        reportState();
        return subscribeToEvents(window, ['online', 'offline'], reportState);
      },
    },
    appState: {
      subscribe: listener =>
        subscribeToEvents(document, ['visibilitychange'], () =>
          listener(!document.hidden),
        ),
    },
    locale: {
      getDeviceLanguage: () => parameters.get('language') ?? browserLanguage,
    },
    links: {
      mapsPlatform: 'ios',
      openUrl: async url => window.open(url, '_blank', 'noopener'),
    },
    clock: createClock(parameters.get('now')),
    MapView: PreviewMapView,
  };
}

async function rejectRequest() {
  throw new Error('The preview runs with offline=1.');
}

/** The clock starts at `startTime` and keeps running. An unescaped "+" in a URL arrives as a space. */
function createClock(startTime) {
  const offsetMs = startTime
    ? Date.parse(startTime.replace(' ', '+')) - Date.now()
    : 0;
  return { getNowMs: () => Date.now() + offsetMs };
}

function createLocation(parameters) {
  const permissionParameter = parameters.get('permission') ?? 'precise';
  const needsPrompt = permissionParameter === 'prompt';
  let permission = needsPrompt ? 'denied' : permissionParameter;
  return {
    checkPermission: async () => permission,
    async requestPermission() {
      permission = needsPrompt ? 'precise' : permission;
      return permission;
    },
    getPosition: async () => ({
      lat: Number(parameters.get('lat') ?? SHIBUYA.lat),
      lng: Number(parameters.get('lng') ?? SHIBUYA.lng),
    }),
    async openSettings() {
      permission = 'precise';
    },
  };
}

function subscribeToEvents(target, eventNames, listener) {
  const controller = new AbortController();
  eventNames.forEach(eventName =>
    target.addEventListener(eventName, listener, { signal: controller.signal }),
  );
  return () => controller.abort();
}
