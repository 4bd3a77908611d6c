import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING, TONE_COLORS } from '../../config/theme';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

/** @typedef {{tone: keyof typeof TONE_COLORS, label: string, icon?: string}} Badge */

export function BadgeList({ badges }) {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {badges.map(({ tone, label, icon }) => {
        const { background, color } = TONE_COLORS[tone];
        return (
          <View
            key={label}
            style={[styles.badge, { backgroundColor: colors[background] }]}
          >
            {icon && <Icon name={icon} size={13} color={colors[color]} />}
            <ThemedText
              variant="smallBold"
              color={color}
              style={layoutStyles.shrink}
            >
              {label}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: SPACING.xs,
  },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
});
