import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

/** Android 12 ignores a request for the fine permission alone. */
const ANDROID_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

function convertAndroidStatuses(statuses) {
  if (statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
    return 'precise';
  }
  if (statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED) {
    return 'approximate';
  }
  return statuses[ACCESS_COARSE_LOCATION] === RESULTS.DENIED
    ? 'denied'
    : 'blocked';
}

async function convertIosStatus(status) {
  if (status === RESULTS.GRANTED) {
    return (await checkLocationAccuracy()) === 'full'
      ? 'precise'
      : 'approximate';
  }
  return status === RESULTS.DENIED ? 'denied' : 'blocked';
}

export function checkPermission() {
  return Platform.OS === 'android'
    ? checkMultiple(ANDROID_PERMISSIONS).then(convertAndroidStatuses)
    : check(LOCATION_WHEN_IN_USE).then(convertIosStatus);
}

export function requestPermission() {
  return Platform.OS === 'android'
    ? requestMultiple(ANDROID_PERMISSIONS).then(convertAndroidStatuses)
    : request(LOCATION_WHEN_IN_USE).then(convertIosStatus);
}
