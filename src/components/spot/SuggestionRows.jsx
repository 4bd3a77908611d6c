import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/theme';
import {
  formatDistance,
  formatMinutes,
  formatWalk,
} from '../../utils/distanceText';
import { getEnglishName } from '../../utils/placeText';
import { getDetailedStatusBadges } from '../../utils/spotText';
import { joinParts, joinSentence } from '../../utils/text';
import { BadgeList } from '../common/BadgeList';
import { LinkRow } from '../common/LinkRow';
import { MutedText, ThemedText } from '../common/ThemedText';

const NO_BREAK_SPACE = '\u00a0';

/** The one other spot that the card offers, with the reason for it. */
export function AlternativeRow({
  alternative,
  nowMs,
  isApproximate,
  onOpenDetail,
}) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { spot, distanceMeters, reason } = alternative;
  const heading = joinParts([
    t(`alternative.${reason}`),
    getEnglishName(spot, i18n.language),
  ]);
  const facts = [
    formatMinutes(distanceMeters, t) ??
      formatDistance(distanceMeters, isApproximate, t),
    ...getDetailedStatusBadges(alternative, nowMs, t).map(badge => badge.label),
  ];
  return (
    <LinkRow
      aria-label={joinSentence([heading, spot.name, ...facts], t)}
      onPress={() => onOpenDetail(spot)}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <MutedText variant="small">{heading}</MutedText>
      <ThemedText variant="bodyBold" numberOfLines={1}>
        {spot.name}
      </ThemedText>
      <ThemedText variant="small">{joinParts(facts)}</ThemedText>
    </LinkRow>
  );
}

/** The nearest spot when the radius has none. Unless `isRadiusLoaded`, a nearer one may exist. */
export function BeyondRadiusRow({
  entry,
  isRadiusLoaded,
  nowMs,
  isApproximate,
  onOpenDetail,
}) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { spot, distanceMeters } = entry;
  const title = t(isRadiusLoaded ? 'card.beyondRadius' : 'card.nearestCached', {
    name: spot.name,
    distance: formatDistance(distanceMeters, isApproximate, t).replace(
      ' ',
      NO_BREAK_SPACE,
    ),
  });
  const subtitle = joinParts([
    getEnglishName(spot, i18n.language),
    t(`category.${spot.category}`),
    formatWalk(distanceMeters, t),
    spot.outletEvidence === 'chain' && t('spot.chainOutlets'),
  ]);
  const badges = getDetailedStatusBadges(entry, nowMs, t);
  return (
    <LinkRow
      aria-label={joinSentence(
        [title, subtitle, ...badges.map(badge => badge.label)],
        t,
      )}
      onPress={() => onOpenDetail(spot)}
      style={[styles.row, styles.outlined, { borderColor: colors.primary }]}
    >
      <ThemedText variant="label">{title}</ThemedText>
      <MutedText>{subtitle}</MutedText>
      <MutedText numberOfLines={1}>{spot.address}</MutedText>
      <View style={styles.badges}>
        <BadgeList badges={badges} />
      </View>
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  outlined: { paddingVertical: SPACING.md, borderWidth: 1 },
  badges: { marginTop: SPACING.xs },
});
