import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SHADOWS } from '../../config/theme';
import { ActionButton } from '../common/ActionButton';
import { IconButton } from '../common/IconButton';

export function RoundMapButton({ isPrimary = false, ...buttonProps }) {
  const { colors } = useTheme();
  return (
    <IconButton
      color={isPrimary ? colors.onPrimary : colors.primary}
      style={[
        styles.floating,
        styles.round,
        {
          backgroundColor: isPrimary ? colors.primary : colors.card,
          borderColor: colors.outlineVariant,
        },
      ]}
      {...buttonProps}
    />
  );
}

export function PillMapButton(buttonProps) {
  return (
    <ActionButton style={[styles.floating, styles.pill]} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  floating: { borderRadius: RADII.full, boxShadow: SHADOWS.floating },
  round: { width: 46, height: 46, borderWidth: StyleSheet.hairlineWidth },
  pill: { minHeight: 44, alignSelf: 'center' },
});
