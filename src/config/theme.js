import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';

export const FONT_FAMILIES = {
  regular: 'MPLUS1p-Regular',
  bold: 'MPLUS1p-Bold',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = {
  button: 8,
  card: 12,
  toast: 14,
  sheet: 16,
  chip: 20,
  full: 999,
};

export const MIN_TOUCH_SIZE = 44;

/** The height at the bottom of a tab's screen that the tab bar's corners and indicator cover. */
export const TAB_BAR_CLEARANCE = 38;

export const SHADOWS = {
  floating: '0px 2px 6px rgba(0, 12, 41, 0.22)',
  sheet: '0px -2px 10px rgba(0, 12, 41, 0.16)',
};

/** Pins have the same colours in both schemes. */
export const PIN_COLORS = {
  open: '#1B7F3B',
  closed: '#6B7280',
  unknown: '#1A66D0',
  flagged: '#D96200',
  glyph: '#FFFFFF',
  mark: '#000C29',
};

/** The paired colour names of badges and toasts. */
export const TONE_COLORS = {
  open: { background: 'open', color: 'onOpen' },
  closed: { background: 'closed', color: 'onClosed' },
  info: { background: 'primaryContainer', color: 'onPrimaryContainer' },
  warning: { background: 'warning', color: 'onWarning' },
};

const LIGHT_COLORS = {
  primary: '#002682',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D6E3FF',
  onPrimaryContainer: '#001B3D',
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#E5ECFF',
  surfaceDisabled: '#EDEEF3',
  onSurface: '#000C29',
  onSurfaceVariant: '#535C85',
  outline: '#75777F',
  outlineVariant: '#C5C9DB',
  open: '#DDF3E1',
  onOpen: '#0B5424',
  closed: '#DFE2EB',
  onClosed: '#3B4150',
  warning: '#FFEFD5',
  onWarning: '#6B3F00',
  error: '#BA1A1A',
  onError: '#FFFFFF',
  backdrop: 'rgba(0, 12, 41, 0.45)',
};

const DARK_COLORS = {
  primary: '#B3C3FF',
  onPrimary: '#001653',
  primaryContainer: '#27356B',
  onPrimaryContainer: '#D6E3FF',
  background: '#0B1020',
  card: '#131A30',
  surface: '#1C2544',
  surfaceDisabled: '#1A1E2B',
  onSurface: '#E5ECFF',
  onSurfaceVariant: '#A3ACD1',
  outline: '#8089AD',
  outlineVariant: '#39426A',
  open: '#123D20',
  onOpen: '#9FE3B0',
  closed: '#2A3044',
  onClosed: '#C9CEDD',
  warning: '#45300A',
  onWarning: '#FFD899',
  error: '#FFB4AB',
  onError: '#690005',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const createFont = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  // Each weight is its own family; a bold fontWeight would select the system font on Android.
  fontWeight: 'normal',
  letterSpacing: 0,
});

const fonts = configureFonts({
  config: {
    figure: createFont(FONT_FAMILIES.bold, 30, 34),
    title: createFont(FONT_FAMILIES.bold, 20, 28),
    heading: createFont(FONT_FAMILIES.bold, 18, 25),
    label: createFont(FONT_FAMILIES.bold, 15, 21),
    input: createFont(FONT_FAMILIES.regular, 15, 21),
    body: createFont(FONT_FAMILIES.regular, 14, 21),
    bodyBold: createFont(FONT_FAMILIES.bold, 14, 21),
    caption: createFont(FONT_FAMILIES.regular, 13, 19),
    captionBold: createFont(FONT_FAMILIES.bold, 13, 19),
    small: createFont(FONT_FAMILIES.regular, 12, 17),
    smallBold: createFont(FONT_FAMILIES.bold, 12, 17),
  },
});

function createTheme(baseTheme, colors) {
  const { card } = colors;
  // Paper tints elevated surfaces purple by default.
  const elevation = {
    level0: 'transparent',
    level1: card,
    level2: card,
    level3: card,
    level4: card,
    level5: card,
  };
  return {
    ...baseTheme,
    fonts,
    colors: { ...baseTheme.colors, ...colors, elevation },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_COLORS);
export const darkTheme = createTheme(MD3DarkTheme, DARK_COLORS);
