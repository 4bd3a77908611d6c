import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** A map whose markers are plain buttons. `map.region` is the camera, and `map.panTo` drags it. */
export function createTestMap() {
  const map = { region: null, panTo: null, MapView };

  function moveCamera(region, onRegionChange) {
    map.region = region;
    onRegionChange(region);
  }

  function connectGestures(onUserPan, onRegionChange) {
    map.panTo = regionChanges => {
      onUserPan();
      moveCamera({ ...map.region, ...regionChanges }, onRegionChange);
    };
  }

  function MapView({
    ref,
    accessibilityLabel,
    markers,
    onRegionChange,
    onUserPan,
  }) {
    useImperativeHandle(ref, () => ({
      animateToRegion: region => moveCamera(region, onRegionChange),
    }));
    useEffect(() => connectGestures(onUserPan, onRegionChange));
    return (
      <View aria-label={accessibilityLabel}>
        {markers.map(marker => (
          <Pressable
            key={marker.key}
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            {marker.content}
          </Pressable>
        ))}
      </View>
    );
  }

  return map;
}
