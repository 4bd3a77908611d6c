import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CompactEmptyState,
  EmptyState,
} from '../../components/common/EmptyState';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Skeleton } from '../../components/common/Skeleton';
import { MutedText } from '../../components/common/ThemedText';
import {
  AlternativeRow,
  BeyondRadiusRow,
} from '../../components/spot/SuggestionRows';
import { ROUTES } from '../../config/routes';
import { SPACING } from '../../config/theme';
import { useNowMs } from '../../hooks/useNowMs';
import { useOrigin } from '../../hooks/useOrigin';
import { useSpotActions } from '../../hooks/useSpotActions';
import { useSurroundings } from '../../hooks/useSurroundings';

/** What the card (`isCompact`) and the list show in place of spots: why, the nearest spot beyond, and what to do. */
export function NoSpotsInRadius({ isCompact = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    emptyReason,
    nearest,
    radiusKm,
    isRefreshing,
    refreshTiles,
    clearFilters,
    widenRadius,
  } = useSurroundings();

  if (emptyReason === 'loading') {
    return (
      <Skeleton label={t('common.loading')} rowCount={isCompact ? 2 : 6} />
    );
  }

  const { icon, ...action } = {
    notLoaded: { icon: 'offline', onPress: refreshTiles, isBusy: isRefreshing },
    flaggedOnly: {
      icon: 'warning',
      onPress: () => navigation.navigate(ROUTES.NEARBY),
    },
    filtered: { icon: 'filterOff', onPress: clearFilters },
    filteredBeyondRadius: { icon: 'filterOff', onPress: clearFilters },
    empty: { icon: 'radar', onPress: widenRadius },
    emptyAtWidest: {
      icon: 'radar',
      onPress: () => navigation.navigate(ROUTES.AREA_SEARCH),
    },
  }[emptyReason];
  const getText = name => t(`noSpots.${emptyReason}.${name}`, { radiusKm });
  const isRadiusLoaded = emptyReason !== 'notLoaded';
  const State = isCompact ? CompactEmptyState : EmptyState;

  return (
    <State
      icon={icon}
      title={getText('title')}
      body={getText('body')}
      action={{
        label: getText('action'),
        tone: isRadiusLoaded && nearest ? 'secondary' : 'primary',
        ...action,
      }}
    >
      <NearestBeyondRadius isRadiusLoaded={isRadiusLoaded} />
    </State>
  );
}

function NearestBeyondRadius({ isRadiusLoaded }) {
  const { t } = useTranslation();
  const { nearest, loadStatus } = useSurroundings();
  const rowProps = {
    nowMs: useNowMs(),
    isApproximate: useOrigin().isApproximate,
    onOpenDetail: useSpotActions().openDetail,
  };

  if (!nearest && (loadStatus === 'loaded' || !isRadiusLoaded)) {
    return null;
  }
  return (
    <View style={styles.rows}>
      {loadStatus === 'loading' ? (
        <Skeleton label={t('common.loading')} rowCount={1} />
      ) : (
        <>
          {nearest && (
            <BeyondRadiusRow
              entry={nearest.selected}
              isRadiusLoaded={isRadiusLoaded}
              {...rowProps}
            />
          )}
          {nearest?.alternative && (
            <AlternativeRow alternative={nearest.alternative} {...rowProps} />
          )}
        </>
      )}
      {isRadiusLoaded && loadStatus === 'failed' && (
        <MutedText style={layoutStyles.centredText}>
          {t('card.failed')}
        </MutedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { alignSelf: 'stretch', gap: SPACING.sm },
});
