import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPOT_CATEGORIES } from '../../config/constants';
import { RADII, SPACING } from '../../config/theme';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

export function FilterChips({
  filters,
  onToggleCategory,
  onToggleOpenNow,
  onTogglePcAndWifi,
}) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="clock"
        label={t('filter.openNow')}
        isChecked={filters.isOpenNow}
        onPress={onToggleOpenNow}
      />
      {SPOT_CATEGORIES.map(category => (
        <Chip
          key={category}
          icon={category}
          label={t(`category.${category}`)}
          isChecked={filters.categories.includes(category)}
          onPress={() => onToggleCategory(category)}
        />
      ))}
      <Chip
        icon="laptop"
        label={t('filter.pcAndWifi')}
        isChecked={filters.isPcAndWifi}
        onPress={onTogglePcAndWifi}
      />
    </ScrollView>
  );
}

function Chip({ icon, label, isChecked, onPress }) {
  const { colors } = useTheme();
  const color = isChecked ? 'onPrimary' : 'onSurface';
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={layoutStyles.centred}
    >
      <View style={[styles.chip, colorStyle]}>
        <Icon name={icon} size={16} color={colors[color]} />
        <ThemedText variant="captionBold" color={color}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderRadius: RADII.chip,
  },
});
