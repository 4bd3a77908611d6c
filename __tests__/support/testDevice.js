import { createFakeBackend } from '../../dev/fakeServer/fakeBackend.mjs';
import { DEFAULT_TIME, parseJapanTime, SHIBUYA } from './fixtures';
import { createMemoryStorage } from './memoryStorage';
import { createTestMap } from './testMap';
import { createTestNetwork } from './testNetwork';

function createEventSource() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * A phone and its server, on Jest's fake clock. It outlives the app, so starting the app on it
 * again is a restart. The location and link functions of `services` are Jest mocks.
 */
export function createTestDevice({
  spots = [],
  places = [],
  time = DEFAULT_TIME,
  position = SHIBUYA,
  permission = 'precise',
  language = 'en',
} = {}) {
  jest.useFakeTimers({ now: parseJapanTime(time) });
  const backend = createFakeBackend({
    spots,
    places,
    getNowMs: () => Date.now(),
  });
  const network = createTestNetwork(backend);
  const map = createTestMap();
  const connectivityEvents = createEventSource();
  const appStateEvents = createEventSource();

  const services = {
    api: network.api,
    storage: createMemoryStorage(),
    location: {
      checkPermission: jest.fn(async () => permission),
      requestPermission: jest.fn(async () => permission),
      getPosition: jest.fn(async () => ({ ...position })),
      openSettings: jest.fn(async () => {}),
    },
    connectivity: {
      subscribe(listener) {
        listener(network.isConnected);
        return connectivityEvents.subscribe(listener);
      },
    },
    appState: { subscribe: appStateEvents.subscribe },
    locale: { getDeviceLanguage: () => language },
    links: { mapsPlatform: 'ios', openUrl: jest.fn(async () => {}) },
    clock: { getNowMs: () => Date.now() },
    MapView: map.MapView,
  };

  return {
    services,
    backend,
    network,
    map,
    setForeground: appStateEvents.emit,
    setConnected(isConnected) {
      network.isConnected = isConnected;
      connectivityEvents.emit(isConnected);
    },
  };
}
