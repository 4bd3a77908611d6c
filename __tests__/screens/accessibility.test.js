import { screen, within } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../../src/config/theme';
import {
  getContrastRatio,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
} from '../support/contrast';
import { visitEveryScreen } from '../support/visitEveryScreen';
import { getLabel } from '../support/screenQueries';

const STATE_BY_ROLE = {
  checkbox: 'checked',
  radio: 'checked',
  tab: 'selected',
};

const getText = element =>
  typeof element === 'string'
    ? element
    : element.children.map(getText).join('');

const getStyle = ({ props }) => StyleSheet.flatten(props.style) ?? {};

function getBackgroundColor(element) {
  const { backgroundColor = 'transparent' } = getStyle(element);
  return typeof element.type === 'string' && backgroundColor !== 'transparent'
    ? backgroundColor
    : getBackgroundColor(element.parent);
}

/** react-native-notifier wraps a toast in a touchable that accepts no role. The toast's own content has one. */
const isToastWrapper = element =>
  !element.props.role && within(element).queryByRole('alert') !== null;

/** Every pressable host view has `onClick`. */
const isControl = element =>
  element.type === 'TextInput' ||
  (element.props.onClick && !isToastWrapper(element));

function describeControl(element) {
  const { type, props } = element;
  const role =
    type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
  const stateName = STATE_BY_ROLE[role];
  return {
    role,
    name: getLabel(element) ?? getText(element),
    hasRequiredState:
      !stateName || typeof props.accessibilityState[stateName] === 'boolean',
  };
}

const isInsideMap = element =>
  element !== null &&
  ('markers' in element.props || isInsideMap(element.parent));

/** The colours of a text, a text field or an icon, each with the background behind it. */
function listColorPairs(element) {
  const { type, props } = element;
  // A pin's icon lies on an SVG circle, so the theme's tests cover it.
  const isIcon =
    type === 'RNSVGSvgView' && props.stroke && !isInsideMap(element);
  const textColors = type.startsWith('Text')
    ? [getStyle(element).color, props.placeholderTextColor]
    : [];
  return (isIcon ? [props.stroke] : textColors).filter(Boolean).map(color => ({
    kind: isIcon ? 'icon' : 'text',
    text: getText(element),
    color,
    backgroundColor: getBackgroundColor(element),
  }));
}

describe.each([
  ['en', 'light', lightTheme],
  ['ja', 'dark', darkTheme],
])('every screen, in %s and the %s scheme', (language, scheme, { colors }) => {
  const controls = [];
  const colorPairs = [];

  beforeAll(async () => {
    useColorScheme.mockReturnValue(scheme);
    await visitEveryScreen(language, screenName => {
      const elements = screen.root.findAll(
        ({ type }) => typeof type === 'string',
      );
      const addScreenName = fields => ({ screenName, ...fields });
      controls.push(
        ...elements.filter(isControl).map(describeControl).map(addScreenName),
      );
      colorPairs.push(...elements.flatMap(listColorPairs).map(addScreenName));
    });
  });

  test('each control has a role, a name and its state', () => {
    const incompleteControls = controls.filter(
      ({ role, name, hasRequiredState }) => !role || !name || !hasRequiredState,
    );

    expect(incompleteControls).toEqual([]);
    expect(controls.map(({ role }) => role)).toEqual(
      expect.arrayContaining([
        'button',
        'checkbox',
        'link',
        'radio',
        'tab',
        'textbox',
      ]),
    );
  });

  test.each([
    ['text', MIN_TEXT_CONTRAST],
    ['icon', MIN_GRAPHIC_CONTRAST],
  ])('each %s has AA contrast with its background', (kind, minRatio) => {
    const pairs = colorPairs.filter(pair => pair.kind === kind);
    const lowContrastPairs = pairs.filter(
      ({ color, backgroundColor }) =>
        getContrastRatio(color, backgroundColor) < minRatio,
    );

    expect(lowContrastPairs).toEqual([]);
    expect(pairs.map(({ color }) => color)).toContain(colors.primary);
  });
});
