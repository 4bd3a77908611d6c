import { Text, useTheme } from 'react-native-paper';

/** `variant` names one of the theme's fonts, and `color` one of its colours. */
export function ThemedText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={2}
      {...textProps}
    />
  );
}

export function MutedText(textProps) {
  return (
    <ThemedText variant="caption" color="onSurfaceVariant" {...textProps} />
  );
}
