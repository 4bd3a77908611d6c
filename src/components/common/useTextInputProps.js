import { useTheme } from 'react-native-paper';

/** The themed props of a TextInput whose container draws the border. */
export function useTextInputProps(style) {
  const { colors, dark, fonts } = useTheme();
  const { fontFamily, fontSize } = fonts.input;
  return {
    style: [
      {
        fontFamily,
        fontSize,
        color: colors.onSurface,
        outlineStyle: 'solid',
        outlineWidth: 0,
      },
      style,
    ],
    placeholderTextColor: colors.onSurfaceVariant,
    cursorColor: colors.primary,
    keyboardAppearance: dark ? 'dark' : 'light',
    maxFontSizeMultiplier: 2,
  };
}
