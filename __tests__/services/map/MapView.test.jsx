import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  convertToNativeRegion,
  fitCamera,
} from '../../../src/services/map/mapGeometry';
import { MapView } from '../../../src/services/map/MapView';
import { cameraCommand } from '../support/mockMaps';
import { setPlatform } from '../support/nativeState';

jest.mock('react-native-maps', () => require('../support/mockMaps'));

const TOKYO = { lat: 35.681, lng: 139.767, latDelta: 0.02, lngDelta: 0.01 };
const OSAKA = { ...TOKYO, lat: 34.702, lng: 135.496 };
const NAGOYA = { ...TOKYO, lat: 35.171, lng: 136.882 };
const LAYOUT = {
  frame: { width: 390, height: 800 },
  insets: { top: 59, bottom: 34 },
};
const PADDING = { top: 160, bottom: 300 };
const VIEWPORT = { width: 390, height: 340 };

let props;

const getNativeMap = () => screen.getByTestId('native-map');
const emitLayout = () =>
  fireEvent(screen.root, 'insetsChange', { nativeEvent: LAYOUT });
const emitMapEvent = (...args) => fireEvent(getNativeMap(), ...args);
const emitSettledRegion = region =>
  emitMapEvent('regionChangeComplete', convertToNativeRegion(region));
const animateToRegion = (region, durationMs = 300) =>
  props.ref.current.animateToRegion(region, durationMs);

function renderReadyMap() {
  render(<MapView {...props} />);
  emitLayout();
  emitMapEvent('mapReady');
  emitSettledRegion(TOKYO);
}

function expectJumpToRegion(region, viewport = VIEWPORT) {
  expect(cameraCommand).toHaveBeenLastCalledWith(
    'setCamera',
    fitCamera(region, viewport),
  );
}

beforeEach(() => {
  cameraCommand.mockClear();
  setPlatform('android');
  props = {
    ref: createRef(),
    initialRegion: TOKYO,
    padding: PADDING,
    isDark: false,
    markers: [],
    onRegionChange: jest.fn(),
    onUserPan: jest.fn(),
  };
});

test('fits the initial region inside the padding', () => {
  renderReadyMap();
  expectJumpToRegion(TOKYO);
});

test('applies the last region requested before the map was ready', () => {
  render(<MapView {...props} />);
  animateToRegion(NAGOYA);
  emitLayout();
  animateToRegion(OSAKA);
  emitSettledRegion(TOKYO);
  expect(cameraCommand).not.toHaveBeenCalled();
  emitMapEvent('mapReady');
  expectJumpToRegion(OSAKA);
});

test('reports the region in which the camera settles', () => {
  renderReadyMap();
  emitMapEvent('regionChangeComplete', {
    latitude: 1,
    longitude: 2,
    latitudeDelta: 3,
    longitudeDelta: 4,
  });
  expect(props.onRegionChange).toHaveBeenLastCalledWith({
    lat: 1,
    lng: 2,
    latDelta: 3,
    lngDelta: 4,
  });
});

test('reports a positive width for a region that crosses the antimeridian', () => {
  renderReadyMap();
  // From 120° E to 170° W.
  emitSettledRegion({ lat: 35, lng: 155, latDelta: 50, lngDelta: -170 - 120 });
  expect(props.onRegionChange).toHaveBeenLastCalledWith({
    lat: 35,
    lng: 155,
    latDelta: 50,
    lngDelta: 70,
  });
});

test('reports each drag once', () => {
  renderReadyMap();
  const dragEvents = ['touchStart', 'panDrag', 'panDrag', 'panDrag'];
  [...dragEvents, ...dragEvents].forEach(name => emitMapEvent(name));
  expect(props.onUserPan).toHaveBeenCalledTimes(2);
});

test.each([
  ['a zoom gesture', { ...TOKYO, latDelta: 0.01, lngDelta: 0.005 }, 1],
  ['a tap', TOKYO, 0],
])(
  'after %s without a drag, reports a pan only if the zoom changed',
  (_description, region, expectedCallCount) => {
    renderReadyMap();
    emitMapEvent('touchStart');
    emitSettledRegion(region);
    expect(props.onUserPan).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('completes an animation that a padding change interrupted', () => {
  renderReadyMap();
  animateToRegion(OSAKA);
  screen.rerender(<MapView {...props} padding={{ top: 160, bottom: 400 }} />);
  emitSettledRegion(NAGOYA);
  expectJumpToRegion(OSAKA, { width: 390, height: 240 });
});

test.each([
  ['the camera reached its target', () => emitSettledRegion(OSAKA)],
  ['one retry', () => emitSettledRegion(NAGOYA)],
  ['a touch', () => emitMapEvent('touchStart')],
  ['a drag', () => emitMapEvent('panDrag')],
])('does not move the camera back after %s', (_cause, emitEvent) => {
  renderReadyMap();
  animateToRegion(OSAKA);
  emitEvent();
  cameraCommand.mockClear();
  emitSettledRegion(NAGOYA);
  expect(cameraCommand).not.toHaveBeenCalled();
});

test('renders one native marker per marker', () => {
  props.markers = [
    { key: 'tokyo', ...TOKYO },
    { key: 'osaka', ...OSAKA },
  ];
  renderReadyMap();
  expect(screen.getAllByTestId('native-marker')).toHaveLength(2);
});

describe('on Android', () => {
  test('passes the padding unchanged', () => {
    renderReadyMap();
    expect(getNativeMap().props.mapPadding).toEqual({
      ...PADDING,
      left: 0,
      right: 0,
    });
  });

  test('animates the camera for the given duration', () => {
    renderReadyMap();
    animateToRegion(OSAKA, 300);
    expect(cameraCommand).toHaveBeenLastCalledWith(
      'animateCamera',
      fitCamera(OSAKA, VIEWPORT),
      { duration: 300 },
    );
  });

  test('does not animate for a duration of 0', () => {
    renderReadyMap();
    animateToRegion(OSAKA, 0);
    expectJumpToRegion(OSAKA);
  });

  test('recreates the native map when the colour scheme changes', () => {
    renderReadyMap();
    const lightMap = getNativeMap();
    screen.rerender(<MapView {...props} isDark />);
    expect(getNativeMap() === lightMap).toBe(false);
  });

  test('keeps the region when the colour scheme changes', () => {
    renderReadyMap();
    emitSettledRegion(NAGOYA);
    screen.rerender(<MapView {...props} isDark />);
    emitMapEvent('mapReady');
    expectJumpToRegion(NAGOYA);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
    renderReadyMap();
  });

  test('subtracts the safe area insets from the padding', () => {
    expect(getNativeMap().props.mapPadding).toEqual({
      top: 101,
      bottom: 266,
      left: 0,
      right: 0,
    });
  });

  test('animates to the region', () => {
    animateToRegion(OSAKA, 300);
    expect(cameraCommand).toHaveBeenLastCalledWith(
      'animateToRegion',
      {
        latitude: 34.702,
        longitude: 135.496,
        latitudeDelta: 0.02,
        longitudeDelta: 0.01,
      },
      300,
    );
  });

  test('changes the colour scheme of the same native map', () => {
    const nativeMap = getNativeMap();
    screen.rerender(<MapView {...props} isDark />);
    expect(nativeMap.props.userInterfaceStyle).toBe('dark');
  });
});
