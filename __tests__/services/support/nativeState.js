import { AppState, Platform } from 'react-native';

/** Lasts until jest.restoreAllMocks(). */
export function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
}

/** Returns a function that emits an AppState change to the current listeners. */
export function mockAppState() {
  const listeners = new Set();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return state => listeners.forEach(listener => listener(state));
}
