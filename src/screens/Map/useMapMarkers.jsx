import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CLUSTER_PIN_SIZE, ClusterPin } from '../../components/map/ClusterPin';
import { ORIGIN_PIN_SIZE, OriginPin } from '../../components/map/OriginPin';
import { getPinGeometry, SpotPin } from '../../components/map/SpotPin';
import { createClusterIndex, getVisibleFeatures } from '../../domain/clusters';
import { getOpenStatus } from '../../domain/openingHours';
import { useLocation } from '../../hooks/useLocation';
import { useNowMs } from '../../hooks/useNowMs';
import { useOrigin } from '../../hooks/useOrigin';
import { useSpotActions } from '../../hooks/useSpotActions';
import { useSurroundings } from '../../hooks/useSurroundings';
import { getEnglishName } from '../../utils/placeText';
import { joinSentence } from '../../utils/text';
import { formatOpenStatus } from '../../utils/timeText';

const Z_INDEX = { origin: 1, spot: 2, cluster: 3, selectedSpot: 4 };

/**
 * Each key holds everything that affects the marker's appearance, because Android draws a marker only once.
 *
 * @returns {import('../../services/deviceServices').MapMarker[]}
 */
export function useMapMarkers(region, onPressCluster) {
  const { t, i18n } = useTranslation();
  const { dark: isDark } = useTheme();
  const { width: mapWidth } = useWindowDimensions();
  const nowMs = useNowMs();
  const { area, originNote, isAwaitingOrigin } = useOrigin();
  const { position } = useLocation();
  const { openDetail } = useSpotActions();
  const { entries, nearest } = useSurroundings();
  const selectedSpot = nearest?.selected.spot;

  const clusterIndex = useMemo(
    () =>
      createClusterIndex(
        entries.map(entry => entry.spot).filter(spot => spot !== selectedSpot),
      ),
    [entries, selectedSpot],
  );
  const { clusters, spots } = useMemo(
    () => getVisibleFeatures(clusterIndex, region, mapWidth),
    [clusterIndex, region, mapWidth],
  );

  function createSpotMarker(spot) {
    const openStatus = getOpenStatus(spot, nowMs);
    const pinProps = {
      category: spot.category,
      openState: openStatus.state,
      isFlagged: spot.status === 'flagged',
      isSelected: spot === selectedSpot,
    };
    return {
      key: ['spot', spot.id, ...Object.values(pinProps)].join('/'),
      lat: spot.lat,
      lng: spot.lng,
      size: getPinGeometry(pinProps.isSelected).size,
      zIndex: pinProps.isSelected ? Z_INDEX.selectedSpot : Z_INDEX.spot,
      accessibilityLabel: joinSentence(
        [
          spot.name,
          getEnglishName(spot, i18n.language),
          t(`category.${spot.category}`),
          formatOpenStatus(spot, openStatus, nowMs, t),
          pinProps.isFlagged && t('spot.flagged'),
        ],
        t,
      ),
      onPress: () => openDetail(spot),
      content: <SpotPin {...pinProps} />,
    };
  }

  const createClusterMarker = cluster => ({
    key: ['cluster', cluster.id, cluster.spotCount, isDark].join('/'),
    lat: cluster.lat,
    lng: cluster.lng,
    size: CLUSTER_PIN_SIZE,
    zIndex: Z_INDEX.cluster,
    accessibilityLabel: t('map.cluster', { spotCount: cluster.spotCount }),
    onPress: () => onPressCluster(cluster),
    content: <ClusterPin spotCount={cluster.spotCount} />,
  });

  const areaLabel =
    area?.type === 'searchedArea' ? t('map.searchedArea') : originNote;
  const createOriginMarker = ({ lat, lng }, isArea) => ({
    key: ['origin', isArea, isDark].join('/'),
    lat,
    lng,
    size: ORIGIN_PIN_SIZE,
    zIndex: Z_INDEX.origin,
    accessibilityLabel: isArea ? areaLabel : t('map.position'),
    content: <OriginPin isArea={isArea} />,
  });

  return [
    position && createOriginMarker(position, false),
    area && !isAwaitingOrigin && createOriginMarker(area, true),
    selectedSpot && createSpotMarker(selectedSpot),
    ...spots.map(createSpotMarker),
    ...clusters.map(createClusterMarker),
  ].filter(Boolean);
}
