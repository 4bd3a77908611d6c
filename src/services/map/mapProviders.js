import { Platform } from 'react-native';
import { convertToNativeRegion, fitCamera } from './mapGeometry';

/**
 * Moves by camera, not by region: react-native-maps fits `initialRegion` before it
 * applies the padding, and fitting a region crashes while the native view has no size.
 */
const googleMaps = {
  getMapProps: ({ initialRegion, viewport, padding }) => ({
    initialCamera: fitCamera(initialRegion, viewport),
    mapPadding: { ...padding, left: 0, right: 0 },
  }),

  // The colour scheme is read only when the native view is created.
  getMapKey: colorScheme => colorScheme,

  // A marker is a bitmap, for which TalkBack reads the title.
  getMarkerProps: accessibilityLabel => ({
    anchor: { x: 0.5, y: 0.5 },
    title: accessibilityLabel,
  }),

  moveCamera(map, { region, viewport, durationMs }) {
    const camera = fitCamera(region, viewport);
    // animateCamera replaces a duration of 0 with 500.
    if (durationMs === 0) {
      map.setCamera(camera);
    } else {
      map.animateCamera(camera, { duration: durationMs });
    }
  },
};

const appleMaps = {
  getMapProps: ({ initialRegion, padding, safeAreaInsets }) => ({
    initialRegion: convertToNativeRegion(initialRegion),
    // mapPadding sets layoutMargins, to which UIKit adds the safe area insets.
    mapPadding: {
      top: Math.max(padding.top - safeAreaInsets.top, 0),
      bottom: Math.max(padding.bottom - safeAreaInsets.bottom, 0),
      left: 0,
      right: 0,
    },
  }),

  getMapKey: () => 'map',

  // A marker is a live view, centred on its coordinate by default.
  getMarkerProps: () => ({}),

  moveCamera(map, { region, durationMs }) {
    map.animateToRegion(convertToNativeRegion(region), durationMs);
  },
};

/** Returns what differs between the two default providers of react-native-maps. */
export function getMapProvider() {
  return Platform.OS === 'android' ? googleMaps : appleMaps;
}
