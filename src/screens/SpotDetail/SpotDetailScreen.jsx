import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BadgeList } from '../../components/common/BadgeList';
import { Banner } from '../../components/common/Banner';
import { ButtonPair } from '../../components/common/ButtonPair';
import { layoutStyles } from '../../components/common/layoutStyles';
import { MutedText } from '../../components/common/ThemedText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { FavouriteButton } from '../../components/spot/FavouriteButton';
import { HoursTable } from '../../components/spot/HoursTable';
import { SpotFacts } from '../../components/spot/SpotFacts';
import { SpotName } from '../../components/spot/SpotName';
import { ROUTES } from '../../config/routes';
import { SPACING } from '../../config/theme';
import { getDistanceMeters } from '../../domain/distance';
import { useNowMs } from '../../hooks/useNowMs';
import { useOrigin } from '../../hooks/useOrigin';
import { useSpot } from '../../hooks/useSpot';
import { useSpotActions } from '../../hooks/useSpotActions';
import { formatDistance, formatWalk } from '../../utils/distanceText';
import { getEnglishName } from '../../utils/placeText';
import { formatSource, getDetailedStatusBadges } from '../../utils/spotText';
import { joinParts } from '../../utils/text';

export function SpotDetailScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const nowMs = useNowMs();
  const { spot, isUnlisted, isFavourite } = useSpot(route.params.spot);
  const { origin, originNote, isApproximate } = useOrigin();
  const { openDirections, toggleFavourite } = useSpotActions();
  const distanceMeters = getDistanceMeters(origin, spot);
  const subtitle = joinParts([
    getEnglishName(spot, i18n.language),
    t(`category.${spot.category}`),
    formatDistance(distanceMeters, isApproximate, t),
    formatWalk(distanceMeters, t),
    originNote,
  ]);

  return (
    <ScreenLayout
      onBack={navigation.goBack}
      headerAccessory={
        <FavouriteButton
          label={t('spot.favourite')}
          isFavourite={isFavourite}
          onPress={() => toggleFavourite(spot)}
          style={styles.favouriteButton}
        />
      }
      footer={
        <ButtonPair
          secondary={
            !isUnlisted && {
              label: t('detail.report'),
              icon: 'flag',
              onPress: () => navigation.navigate(ROUTES.REPORT, { spot }),
            }
          }
          primary={{
            label: t('spot.directions'),
            icon: 'directions',
            onPress: () => openDirections(spot),
          }}
        />
      }
    >
      <ScrollView contentContainerStyle={layoutStyles.page}>
        <View style={styles.summary}>
          <SpotName
            selectable
            role="heading"
            name={spot.name}
            variant="title"
          />
          <MutedText>{subtitle}</MutedText>
          {!isUnlisted && (
            <BadgeList
              badges={getDetailedStatusBadges(
                { spot, distanceMeters },
                nowMs,
                t,
              )}
            />
          )}
        </View>
        {isUnlisted && (
          <Banner icon="info" message={t('detail.unlistedWarning')} />
        )}
        {!isUnlisted && spot.status === 'flagged' && (
          <Banner icon="warning" message={t('detail.flaggedWarning')} />
        )}
        <SpotFacts spot={spot} />
        <HoursTable spot={spot} nowMs={nowMs} />
        <MutedText variant="small">{formatSource(spot, t)}</MutedText>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  favouriteButton: { marginRight: -SPACING.md },
  summary: { gap: SPACING.xs },
});
