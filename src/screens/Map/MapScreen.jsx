import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../components/common/layoutStyles';
import { PillMapButton, RoundMapButton } from '../../components/map/MapButtons';
import { MapSearchBar } from '../../components/map/MapSearchBar';
import { FilterChips } from '../../components/spot/FilterChips';
import { ROUTES } from '../../config/routes';
import { SPACING } from '../../config/theme';
import { isInJapan } from '../../domain/japanBoundary';
import { useArea } from '../../hooks/useArea';
import { useFilters } from '../../hooks/useFilters';
import { useOrigin } from '../../hooks/useOrigin';
import { useServices } from '../../hooks/useServices';
import { useSpotActions } from '../../hooks/useSpotActions';
import { useSurroundings } from '../../hooks/useSurroundings';
import { NoticeBanners } from '../common/NoticeBanners';
import { LocationDialogs } from './LocationDialogs';
import { NearestSheet } from './NearestSheet';
import { useCameraFollow } from './useCameraFollow';
import { useLocationPrompts } from './useLocationPrompts';
import { useMapLayout } from './useMapLayout';
import { useMapMarkers } from './useMapMarkers';

export function MapScreen({ navigation }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const { origin } = useOrigin();
  const { nearest } = useSurroundings();
  const { isPermissionPending, returnToPosition, dialogProps } =
    useLocationPrompts();
  const { selectMapArea } = useArea();
  const { openDirections } = useSpotActions();
  const filterProps = useFilters();
  const layout = useMapLayout();
  const { mapRef, ...camera } = useCameraFollow(layout.mapPadding);
  const markers = useMapMarkers(camera.region, camera.expandCluster);

  function recentreMap() {
    camera.resetCamera();
    returnToPosition();
  }

  return (
    <View style={layoutStyles.fill} onLayout={layout.onScreenLayout}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('map.label')}
        initialRegion={camera.homeRegion}
        padding={layout.mapPadding}
        isDark={theme.dark}
        markers={markers}
        onRegionChange={camera.setRegion}
        onUserPan={camera.stopFollowing}
      />
      <View style={styles.overlay}>
        <View
          style={[styles.controls, { paddingTop: insets.top + SPACING.sm }]}
          onLayout={layout.onControlsLayout}
        >
          <MapSearchBar
            searchedArea={origin.type === 'searchedArea' ? origin : null}
            onPress={() => navigation.navigate(ROUTES.AREA_SEARCH)}
            onReturnToPosition={recentreMap}
          />
          <FilterChips {...filterProps} />
          {!isPermissionPending && <NoticeBanners />}
        </View>
        {camera.isPannedAway && isInJapan(camera.region) && (
          <PillMapButton
            icon="search"
            label={t('map.searchThisArea')}
            onPress={() => selectMapArea(camera.region)}
          />
        )}
      </View>
      <View style={[styles.buttonBar, { bottom: layout.buttonsBottom }]}>
        <View
          style={[styles.buttons, { flexDirection: layout.buttonsDirection }]}
        >
          <RoundMapButton
            icon="list"
            label={t('map.showList')}
            onPress={() => navigation.navigate(ROUTES.NEARBY)}
          />
          <RoundMapButton
            icon="locate"
            label={t('map.recentre')}
            onPress={recentreMap}
          />
        </View>
        {layout.isCardClipped && nearest && !nearest.isBeyondRadius && (
          <RoundMapButton
            isPrimary
            icon="directions"
            label={t('spot.directions')}
            onPress={() => openDirections(nearest.selected.spot)}
          />
        )}
      </View>
      <NearestSheet {...layout.sheetProps} />
      <LocationDialogs {...dialogProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  controls: { gap: SPACING.xs, pointerEvents: 'box-none' },
  buttonBar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  buttons: { gap: SPACING.md, pointerEvents: 'box-none' },
});
