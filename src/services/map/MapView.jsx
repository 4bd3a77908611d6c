import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView from 'react-native-maps';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { clampPadding } from './mapGeometry';
import { MapMarker } from './MapMarker';
import { getMapProvider } from './mapProviders';
import { useMapCamera } from './useMapCamera';

const UNMEASURED_LAYOUT = { frame: { width: 0, height: 0 }, insets: null };

/** @param {import('../deviceServices').MapViewProps} props */
export function MapView({
  ref,
  initialRegion,
  padding: requestedPadding,
  isDark,
  accessibilityLabel,
  markers,
  onRegionChange,
  onUserPan,
}) {
  const [{ frame, insets }, setLayout] = useState(UNMEASURED_LAYOUT);
  const padding = clampPadding(requestedPadding, frame.height);
  const viewport = {
    width: frame.width,
    height: frame.height - padding.top - padding.bottom,
  };

  const mapRef = useRef(null);
  const { animateToRegion, mapEventHandlers } = useMapCamera({
    mapRef,
    initialRegion,
    viewport,
    onRegionChange,
    onUserPan,
  });
  useImperativeHandle(ref, () => ({ animateToRegion }));

  const provider = getMapProvider();
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <SafeAreaListener style={StyleSheet.absoluteFill} onChange={setLayout}>
      {frame.height > 0 && (
        <NativeMapView
          key={provider.getMapKey(colorScheme)}
          ref={mapRef}
          {...provider.getMapProps({
            initialRegion,
            viewport,
            padding,
            safeAreaInsets: insets,
          })}
          {...mapEventHandlers}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={accessibilityLabel}
          userInterfaceStyle={colorScheme}
          // A region describes only a north-up, untilted camera.
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          toolbarEnabled={false}
          showsMyLocationButton={false}
          showsIndoorLevelPicker={false}
        >
          {markers.map(marker => (
            <MapMarker key={marker.key} marker={marker} />
          ))}
        </NativeMapView>
      )}
    </SafeAreaListener>
  );
}
