import Geolocation from '@react-native-community/geolocation';
import { AppState, Linking, Platform } from 'react-native';
import { checkPermission, requestPermission } from './locationPermission';

/** Longer than the store's timeout: a GPS cold start without a network needs the time. */
const REQUEST_TIMEOUT_MS = 30_000;
const UPDATE_INTERVAL_MS = 1000;

const OPTIONS_BY_PERMISSION = {
  precise: { enableHighAccuracy: true, maximumAge: 30_000 },
  // Both systems recompute an approximate position only a few times an hour.
  approximate: { enableHighAccuracy: false, maximumAge: 20 * 60_000 },
};

/**
 * POSITION_UNAVAILABLE often precedes the first fix. It is final only when Play
 * services' settings check finds that the device's location is turned off.
 */
function isFinalError(error) {
  return (
    error.code === error.PERMISSION_DENIED ||
    error.message.includes('FusedLocationProvider/settings')
  );
}

/** On iOS a watch ignores `maximumAge` and can start with a cached position of any age. */
function isStalePosition({ timestamp }, { maximumAge }) {
  return Platform.OS === 'ios' && Date.now() - timestamp > maximumAge;
}

/**
 * Watches until the first fix, because getCurrentPosition cannot be cancelled. On
 * Play services it ignores `timeout`, keeps the GPS on after an error, and crashes
 * when a later call overlaps that request.
 */
function waitForFirstFix(options) {
  let watchId;
  let timeoutId;
  let appStateSubscription;

  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`No position within ${REQUEST_TIMEOUT_MS} ms.`)),
      REQUEST_TIMEOUT_MS,
    );
    appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        reject(new Error('Position request cancelled in the background.'));
      }
    });
    watchId = Geolocation.watchPosition(
      position => {
        if (!isStalePosition(position, options)) {
          resolve(position);
        }
      },
      error => {
        if (isFinalError(error)) {
          reject(new Error(error.message));
        }
      },
      { ...options, distanceFilter: 0, interval: UPDATE_INTERVAL_MS },
    );
  }).finally(() => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
    Geolocation.clearWatch(watchId);
  });
}

async function requestPosition() {
  const permission = await checkPermission();
  const options = OPTIONS_BY_PERMISSION[permission];
  if (!options) {
    throw new Error(`Location permission is ${permission}.`);
  }
  const { coords } = await waitForFirstFix(options);
  return { lat: coords.latitude, lng: coords.longitude };
}

/** @returns {import('./deviceServices').LocationService} */
export function createLocationService() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  let pendingRequest = null;

  return {
    checkPermission,
    requestPermission,
    getPosition() {
      pendingRequest ??= requestPosition().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    openSettings: () => Linking.openSettings(),
  };
}
