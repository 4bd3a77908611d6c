import {
  darkTheme,
  lightTheme,
  PIN_COLORS,
  TONE_COLORS,
} from '../../src/config/theme';
import {
  getContrastRatio,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
} from '../support/contrast';

const combineTokens = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

const TEXT_PAIRS = [
  ...combineTokens(
    ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
    ['background', 'card', 'surface', 'surfaceDisabled'],
  ),
  ...Object.values(TONE_COLORS).map(tone => [tone.color, tone.background]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
];

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('the contrast ratio of %s on white is %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s scheme', (_scheme, { colors }) => {
  test.each(TEXT_PAIRS)('%s text on %s has AA contrast', (text, background) => {
    expect(
      getContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test("a text field's outline has AA contrast", () => {
    expect(
      getContrastRatio(colors.outline, colors.background),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

test.each(['open', 'closed', 'unknown', 'flagged'])(
  "the %s pin colour has AA contrast with the pin's glyph and ring",
  state => {
    expect(
      getContrastRatio(PIN_COLORS[state], PIN_COLORS.glyph),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  },
);
