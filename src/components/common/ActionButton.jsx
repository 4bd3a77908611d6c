import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/theme';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const COLORS_BY_TONE = {
  primary: ['primary', 'onPrimary'],
  secondary: ['primaryContainer', 'onPrimaryContainer'],
  destructive: ['error', 'onError'],
};

export function ActionButton({
  label,
  icon,
  tone = 'primary',
  isBusy = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const [background, foreground] = COLORS_BY_TONE[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={18} color={colors[foreground]} />
      )}
      <ThemedText
        variant="label"
        color={foreground}
        style={[layoutStyles.shrink, layoutStyles.centredText]}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
});
