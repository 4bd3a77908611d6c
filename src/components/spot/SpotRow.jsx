import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../config/theme';
import {
  formatDistance,
  formatMinutes,
  formatWalk,
} from '../../utils/distanceText';
import { formatPrefecture, getEnglishName } from '../../utils/placeText';
import { getStatusBadges, getWifiBadges } from '../../utils/spotText';
import { joinParts, joinSentence } from '../../utils/text';
import { BadgeList } from '../common/BadgeList';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { MutedText, ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { useIsNarrow } from '../common/useIsNarrow';
import { FavouriteButton } from './FavouriteButton';
import { SpotName } from './SpotName';

/** The remaining props are the fields of `getOpeningSummary`, so a clock tick re-renders only a row that it changes. */
export const SpotRow = memo(function SpotRow({
  spot,
  distanceMeters,
  isUnlisted = false,
  isApproximate,
  isFavourite,
  showsPrefecture = false,
  onOpenDetail,
  onToggleFavourite,
  ...openingSummary
}) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const badges = isUnlisted
    ? [{ tone: 'closed', label: t('spot.unlisted') }]
    : [...getStatusBadges(spot, openingSummary, t), ...getWifiBadges(spot, t)];
  const distance = formatDistance(distanceMeters, isApproximate, t);
  const minutes = formatMinutes(distanceMeters, t);
  const subtitle = joinParts([
    getEnglishName(spot, i18n.language),
    t(`category.${spot.category}`),
    showsPrefecture && formatPrefecture(spot.prefecture, i18n.language),
    spot.outletEvidence === 'chain' && t('spot.chainOutlets'),
  ]);
  const textColor = isUnlisted ? 'onSurfaceVariant' : 'onSurface';

  return (
    <View
      style={[
        styles.card,
        {
          borderColor: colors.surface,
          backgroundColor: isUnlisted ? colors.surfaceDisabled : colors.card,
        },
      ]}
    >
      <Touchable
        aria-label={joinSentence(
          [
            spot.name,
            subtitle,
            distance,
            formatWalk(distanceMeters, t),
            ...badges.map(badge => badge.label),
          ],
          t,
        )}
        onPress={() => onOpenDetail(spot)}
        style={[layoutStyles.row, styles.content]}
      >
        {!isNarrow && (
          <IconTile
            icon={spot.category}
            color={isUnlisted ? 'onSurfaceVariant' : 'primary'}
          />
        )}
        <View style={styles.text}>
          <View style={styles.summary}>
            <View style={layoutStyles.fill}>
              <SpotName name={spot.name} variant="label" color={textColor} />
              <MutedText>{subtitle}</MutedText>
            </View>
            <View style={styles.distance}>
              <ThemedText
                variant="label"
                color={textColor}
                maxFontSizeMultiplier={1.4}
              >
                {distance}
              </ThemedText>
              {minutes && (
                <MutedText maxFontSizeMultiplier={1.4}>{minutes}</MutedText>
              )}
            </View>
          </View>
          <View style={styles.badges}>
            <BadgeList badges={badges} />
          </View>
        </View>
      </Touchable>
      <FavouriteButton
        label={t('spot.favouriteNamed', { name: spot.name })}
        isFavourite={isFavourite}
        onPress={() => onToggleFavourite(spot)}
        style={styles.favouriteButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  content: { padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  summary: { flexDirection: 'row', gap: SPACING.sm },
  distance: { alignItems: 'flex-end' },
  badges: { marginRight: MIN_TOUCH_SIZE - SPACING.md },
  favouriteButton: { position: 'absolute', right: 0, bottom: 0 },
});
