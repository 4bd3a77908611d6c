import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { getWalkingMinutes, isWalkable } from '../../domain/distance';
import { getOpenStatus } from '../../domain/openingHours';
import { formatDistance, formatWalk } from '../../utils/distanceText';
import { getEnglishName } from '../../utils/placeText';
import {
  formatOutlets,
  getDetailedStatusBadges,
  getWifiBadges,
} from '../../utils/spotText';
import { joinParts, joinSentence } from '../../utils/text';
import { BadgeList } from '../common/BadgeList';
import { ButtonPair } from '../common/ButtonPair';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/layoutStyles';
import { MutedText, ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { useIsNarrow } from '../common/useIsNarrow';
import { SpotName } from './SpotName';
import { AlternativeRow } from './SuggestionRows';

/** @param {{nearest: import('../../domain/nearestSpot').NearestResult}} props `note` qualifies the result. */
export function NearestCard({
  nearest: { selected, alternative },
  nowMs,
  note,
  isApproximate,
  onOpenDetail,
  onOpenDirections,
}) {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrow();
  const { spot, distanceMeters } = selected;
  const heading = t(
    getOpenStatus(spot, nowMs).state === 'open'
      ? 'card.nearestOpen'
      : 'card.nearest',
  );
  const subtitle = joinParts([
    getEnglishName(spot, i18n.language),
    t(`category.${spot.category}`),
  ]);
  const distance = formatDistance(distanceMeters, isApproximate, t);
  const badges = [
    ...getDetailedStatusBadges(selected, nowMs, t),
    { tone: 'info', icon: 'outlet', label: formatOutlets(spot, t) },
    ...getWifiBadges(spot, t),
  ];
  const sentence = joinSentence(
    [
      heading,
      spot.name,
      subtitle,
      distance,
      formatWalk(distanceMeters, t),
      ...badges.map(badge => badge.label),
      note,
    ],
    t,
  );

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={sentence}
        onPress={() => onOpenDetail(spot)}
        style={layoutStyles.stack}
      >
        <View style={layoutStyles.spreadRow}>
          <MutedText variant="smallBold">{heading}</MutedText>
          {Boolean(note) && <MutedText variant="small">{note}</MutedText>}
        </View>
        <View style={layoutStyles.row}>
          {!isNarrow && <IconTile icon={spot.category} />}
          <View style={layoutStyles.fill}>
            <SpotName
              name={spot.name}
              variant="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={1.5}
            />
            <MutedText>{subtitle}</MutedText>
          </View>
          <TravelFigure distanceMeters={distanceMeters} distance={distance} />
        </View>
        <BadgeList badges={badges} />
      </Touchable>
      {alternative && (
        <AlternativeRow
          alternative={alternative}
          nowMs={nowMs}
          isApproximate={isApproximate}
          onOpenDetail={onOpenDetail}
        />
      )}
      <ButtonPair
        secondary={{
          label: t('spot.details'),
          onPress: () => onOpenDetail(spot),
        }}
        primary={{
          label: t('spot.directions'),
          icon: 'directions',
          onPress: () => onOpenDirections(spot),
        }}
      />
    </View>
  );
}

/** The walking minutes above the distance, or the distance alone when it is too far to walk. */
function TravelFigure({ distanceMeters, distance }) {
  const { t } = useTranslation();
  if (!isWalkable(distanceMeters)) {
    return (
      <ThemedText variant="title" color="primary" maxFontSizeMultiplier={1.3}>
        {distance}
      </ThemedText>
    );
  }
  return (
    <View style={styles.figure}>
      <View style={styles.minutes}>
        <ThemedText
          variant="figure"
          color="primary"
          maxFontSizeMultiplier={1.3}
        >
          {getWalkingMinutes(distanceMeters)}
        </ThemedText>
        <ThemedText
          variant="bodyBold"
          color="primary"
          maxFontSizeMultiplier={1.3}
        >
          {t('format.minuteUnit')}
        </ThemedText>
      </View>
      <MutedText>{distance}</MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  figure: { alignItems: 'flex-end' },
  minutes: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
