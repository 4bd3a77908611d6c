import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  request,
  requestMultiple,
} from 'react-native-permissions';
import {
  checkPermission,
  requestPermission,
} from '../../src/services/locationPermission';
import { setPlatform } from './support/nativeState';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

afterEach(() => jest.resetAllMocks());

describe.each([
  ['checkPermission', checkPermission, checkMultiple, check],
  ['requestPermission', requestPermission, requestMultiple, request],
])('%s', (_name, getPermission, androidMethod, iosMethod) => {
  test.each([
    ['granted', 'granted', 'precise'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])(
    'Android: fine %s and coarse %s is %s',
    async (fineStatus, coarseStatus, expectedPermission) => {
      setPlatform('android');
      const statuses = { [FINE]: fineStatus, [COARSE]: coarseStatus };
      androidMethod.mockImplementation(async names =>
        Object.fromEntries(names.map(name => [name, statuses[name]])),
      );
      expect(await getPermission()).toBe(expectedPermission);
    },
  );

  test.each([
    ['full', 'precise'],
    ['reduced', 'approximate'],
  ])(
    'iOS: granted with %s accuracy is %s',
    async (accuracy, expectedPermission) => {
      setPlatform('ios');
      iosMethod.mockResolvedValue('granted');
      checkLocationAccuracy.mockResolvedValue(accuracy);
      expect(await getPermission()).toBe(expectedPermission);
    },
  );

  test.each([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('iOS: %s is %s', async (status, expectedPermission) => {
    setPlatform('ios');
    iosMethod.mockResolvedValue(status);
    checkLocationAccuracy.mockRejectedValue(
      new Error('cannot_check_location_accuracy'),
    );
    expect(await getPermission()).toBe(expectedPermission);
  });
});
