import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapMarker } from '../../../src/services/map/MapMarker';
import { setPlatform } from '../support/nativeState';

jest.mock('react-native-maps', () => require('../support/mockMaps'));

const LABEL = 'Komorebi Coffee, open';

function renderMarker(platform, overrides) {
  setPlatform(platform);
  const marker = {
    lat: 35.658,
    lng: 139.701,
    size: 44,
    zIndex: 1,
    accessibilityLabel: LABEL,
    ...overrides,
  };
  render(<MapMarker marker={marker} />);
  return screen.getByTestId('native-marker');
}

test('is centred on its coordinate on Android', () => {
  const { anchor, coordinate } = renderMarker('android').props;
  expect({ anchor, coordinate }).toEqual({
    anchor: { x: 0.5, y: 0.5 },
    coordinate: { latitude: 35.658, longitude: 139.701 },
  });
});

test('stops tracking view changes after its first layout', () => {
  const nativeMarker = renderMarker('android');
  expect(nativeMarker.props.tracksViewChanges).toBe(true);
  fireEvent(screen.getByLabelText(LABEL), 'layout');
  expect(nativeMarker.props.tracksViewChanges).toBe(false);
});

test('calls onPress without the native event', () => {
  const onPress = jest.fn();
  fireEvent.press(renderMarker('android', { onPress }), { nativeEvent: {} });
  expect(onPress.mock.calls).toEqual([[]]);
});

test('gives TalkBack its label as the title', () => {
  expect(renderMarker('android').props.title).toBe(LABEL);
});

test.each([
  ['button', { onPress: jest.fn() }],
  ['image', {}],
])('gives VoiceOver its label with the role %s', (role, overrides) => {
  renderMarker('ios', overrides);
  expect(screen.getByRole(role, { name: LABEL })).toBeOnTheScreen();
});
