import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SHADOWS, SPACING } from '../../config/theme';
import { getLocalizedName } from '../../utils/placeText';
import { joinSentence } from '../../utils/text';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { MutedText, ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** Opens Area search, and names `searchedArea` when there is one. */
export function MapSearchBar({ searchedArea, onPress, onReturnToPosition }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const areaName =
    searchedArea &&
    (getLocalizedName(searchedArea, i18n.language) ?? t('map.unnamedArea'));
  const label = searchedArea
    ? joinSentence([t('search.title'), t('map.searchedArea'), areaName], t)
    : t('search.title');
  return (
    <View style={[styles.bar, { backgroundColor: colors.card }]}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[layoutStyles.row, styles.field]}
      >
        <Icon name="search" color={colors.onSurfaceVariant} />
        {searchedArea ? (
          <View style={layoutStyles.fill}>
            <MutedText variant="small" {...LINE_PROPS}>
              {t('map.searchedArea')}
            </MutedText>
            <ThemedText variant="label" {...LINE_PROPS}>
              {areaName}
            </ThemedText>
          </View>
        ) : (
          <MutedText variant="input" style={layoutStyles.fill} {...LINE_PROPS}>
            {t('map.searchPrompt')}
          </MutedText>
        )}
      </Touchable>
      {searchedArea && (
        <IconButton
          icon="close"
          label={t('map.returnToPosition')}
          color={colors.onSurface}
          onPress={onReturnToPosition}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: 24,
    boxShadow: SHADOWS.floating,
  },
  field: { flex: 1, paddingLeft: SPACING.lg },
});
