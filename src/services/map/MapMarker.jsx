import { memo, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { getMapProvider } from './mapProviders';

/** @param {{marker: import('../deviceServices').MapMarker}} props */
export const MapMarker = memo(function MapMarker({ marker }) {
  const { lat, lng, size, zIndex, accessibilityLabel, onPress, content } =
    marker;
  // Android rasterizes a tracked marker repeatedly, and once more when tracking stops.
  const [hasLayout, setHasLayout] = useState(false);
  const handlePress = () => onPress?.();

  return (
    <Marker
      {...getMapProvider().getMarkerProps(accessibilityLabel)}
      coordinate={{ latitude: lat, longitude: lng }}
      zIndex={zIndex}
      tracksViewChanges={!hasLayout}
      onPress={handlePress}
    >
      <View
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        onAccessibilityTap={handlePress}
        collapsable={false}
        style={{ width: size, height: size }}
        onLayout={() => setHasLayout(true)}
      >
        {content}
      </View>
    </Marker>
  );
});
