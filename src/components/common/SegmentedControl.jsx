import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** `options` is an array of `{value, label}`. Labels wrap at large text sizes. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outlineVariant }]}
    >
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => !isChecked && onChange(option.value)}
            style={[
              layoutStyles.centred,
              styles.segment,
              isChecked && { backgroundColor: colors.primary },
            ]}
          >
            <ThemedText
              variant="bodyBold"
              color={isChecked ? 'onPrimary' : 'onSurface'}
              maxFontSizeMultiplier={1.6}
              style={layoutStyles.centredText}
            >
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: 23,
    overflow: 'hidden',
  },
  segment: { flex: 1, padding: SPACING.xs },
});
