import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { REPORT } from '../../config/constants';
import { RADII, SPACING } from '../../config/theme';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const ICON_BY_REASON = {
  no_outlet: 'unplugged',
  not_for_customers: 'forbidden',
  closed_permanently: 'store',
  hours_wrong: 'clockAlert',
};
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

export function ReasonPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <View
      role="radiogroup"
      aria-label={t('report.question')}
      style={styles.grid}
    >
      {REPORT.REASONS.map(reason => {
        const isChecked = reason === value;
        const color = isChecked ? 'primary' : 'onSurfaceVariant';
        const label = t(`report.reason.${reason}`);
        return (
          <Touchable
            key={reason}
            role="radio"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => onChange(reason)}
            style={[
              layoutStyles.centred,
              styles.option,
              { flexBasis, borderColor: colors.outlineVariant },
              isChecked && [
                styles.checkedOption,
                {
                  borderColor: colors.primary,
                  backgroundColor: colors.surface,
                },
              ],
            ]}
          >
            <Icon
              name={ICON_BY_REASON[reason]}
              size={30}
              color={colors[color]}
            />
            <ThemedText
              variant={isChecked ? 'bodyBold' : 'body'}
              color={color}
              style={layoutStyles.centredText}
            >
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  option: {
    flexGrow: 1,
    minHeight: 108,
    gap: 6,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  checkedOption: { padding: SPACING.md - 1, borderWidth: 2 },
});
