import { DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { checkPermission } from '../../src/services/locationPermission';
import { mockAppState, setPlatform } from './support/nativeState';

jest.mock('../../src/services/locationPermission', () => ({
  checkPermission: jest.fn(),
}));

const nativeModule = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
const { createLocationService } = require('../../src/services/locationService');

const NOW_MS = Date.parse('2027-01-13T03:00Z');
const TEN_MINUTES_MS = 600_000;
const SHIBUYA = { lat: 35.658, lng: 139.701 };
const EBISU = { lat: 35.647, lng: 139.71 };

let location;
let emitAppState;

function emitPosition(timestamp = NOW_MS, { lat, lng } = SHIBUYA) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: lat, longitude: lng },
    timestamp,
  });
}

function emitError(codeName, message) {
  const codes = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 };
  DeviceEventEmitter.emit('geolocationError', {
    ...codes,
    code: codes[codeName],
    message,
  });
}

/** Calls getPosition, runs `emitEvents` during the request, and returns the position or the error. */
async function runRequest(emitEvents) {
  const result = location.getPosition().catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  emitEvents();
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  setPlatform('android');
  emitAppState = mockAppState();
  checkPermission.mockResolvedValue('precise');
  location = createLocationService();
});

test('resolves with the first position', async () => {
  expect(await runRequest(emitPosition)).toEqual(SHIBUYA);
});

test('leaves no watch or timer after the first position', async () => {
  await runRequest(emitPosition);
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('shares one request between concurrent calls', async () => {
  const firstResult = location.getPosition();
  const secondPosition = await runRequest(emitPosition);
  expect(await firstResult).toBe(secondPosition);
});

test('keeps waiting after a transient error', async () => {
  const result = await runRequest(() => {
    emitError(
      'POSITION_UNAVAILABLE',
      'Location not available (FusedLocationProvider).',
    );
    emitPosition();
  });
  expect(result).toMatchObject(SHIBUYA);
});

describe.each([
  ['a timeout', () => jest.advanceTimersByTime(30_000)],
  ['entering the background', () => emitAppState('background')],
  [
    'a revoked permission',
    () => emitError('PERMISSION_DENIED', 'User denied access.'),
  ],
  [
    "the device's location being off",
    () =>
      emitError(
        'POSITION_UNAVAILABLE',
        'Location not available (FusedLocationProvider/settings).',
      ),
  ],
])('after %s', (_cause, emitFailure) => {
  test('rejects', async () => {
    expect(await runRequest(emitFailure)).toBeInstanceOf(Error);
  });

  test('stops the native request', async () => {
    await runRequest(emitFailure);
    expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
  });

  test('the next call gets a position', async () => {
    await runRequest(emitFailure);
    expect(await runRequest(emitPosition)).toMatchObject(SHIBUYA);
  });
});

test.each(['denied', 'blocked'])(
  'rejects with no native request when permission is %s',
  async permission => {
    checkPermission.mockResolvedValue(permission);
    await expect(location.getPosition()).rejects.toThrow(permission);
    expect(nativeModule.startObserving).not.toHaveBeenCalled();
  },
);

test.each([
  ['precise', true],
  ['approximate', false],
])(
  'with %s permission, enableHighAccuracy is %s',
  async (permission, enableHighAccuracy) => {
    checkPermission.mockResolvedValue(permission);
    await runRequest(emitPosition);
    expect(nativeModule.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ enableHighAccuracy }),
    );
  },
);

test.each([
  ['skips', 'precise', SHIBUYA],
  ['accepts', 'approximate', EBISU],
])(
  'iOS %s a 10-minute-old position with %s permission',
  async (_action, permission, expectedPosition) => {
    setPlatform('ios');
    checkPermission.mockResolvedValue(permission);
    const position = await runRequest(() => {
      emitPosition(NOW_MS - TEN_MINUTES_MS, EBISU);
      emitPosition(NOW_MS, SHIBUYA);
    });
    expect(position).toEqual(expectedPosition);
  },
);

test('stops the geolocation library from prompting', () => {
  expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test("opens the app's system settings", async () => {
  await location.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
