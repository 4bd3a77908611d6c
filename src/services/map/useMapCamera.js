import { useRef } from 'react';
import {
  convertFromNativeRegion,
  isCentredOn,
  isSameZoom,
} from './mapGeometry';
import { getMapProvider } from './mapProviders';

/** Makes the native map in `mapRef` reach each requested region, unless the user touches it first. */
export function useMapCamera({
  mapRef,
  initialRegion,
  viewport,
  onRegionChange,
  onUserPan,
}) {
  /** The target of a pending move, or else the region in which the camera last settled. */
  const regionRef = useRef(initialRegion);
  const isMovePendingRef = useRef(false);
  /** Holds the instance, not a flag, because a remounted map is not ready either. */
  const readyMapRef = useRef(null);
  const isPanReportedRef = useRef(false);
  const isTouchedRef = useRef(false);

  const isMapReady = () =>
    mapRef.current !== null && mapRef.current === readyMapRef.current;

  function moveCamera(durationMs) {
    getMapProvider().moveCamera(mapRef.current, {
      region: regionRef.current,
      viewport,
      durationMs,
    });
  }

  function animateToRegion(region, durationMs) {
    regionRef.current = region;
    isMovePendingRef.current = true;
    isPanReportedRef.current = false;
    isTouchedRef.current = false;
    if (isMapReady()) {
      moveCamera(durationMs);
    }
  }

  /** Android also reports readiness each time the map's screen is reattached. */
  function handleMapReady() {
    readyMapRef.current = mapRef.current;
    animateToRegion(regionRef.current, 0);
  }

  function handleRegionChangeComplete(nativeRegion) {
    const region = convertFromNativeRegion(nativeRegion);
    // A pinch or a double tap moves the camera without a drag event.
    if (isTouchedRef.current && !isSameZoom(region, regionRef.current)) {
      handlePanDrag();
    }
    if (isMapReady()) {
      // A padding change cancels a running animation on Android.
      const isInterrupted =
        isMovePendingRef.current && !isCentredOn(region, regionRef.current);
      isMovePendingRef.current = false;
      if (isInterrupted) {
        moveCamera(0);
      } else {
        regionRef.current = region;
      }
    }
    onRegionChange(region);
  }

  function handleTouchStart() {
    isTouchedRef.current = true;
    isMovePendingRef.current = false;
    isPanReportedRef.current = false;
  }

  /** The native event fires for every movement of the finger. */
  function handlePanDrag() {
    isMovePendingRef.current = false;
    if (!isPanReportedRef.current) {
      isPanReportedRef.current = true;
      onUserPan();
    }
  }

  return {
    animateToRegion,
    mapEventHandlers: {
      onMapReady: handleMapReady,
      onRegionChangeComplete: handleRegionChangeComplete,
      onTouchStart: handleTouchStart,
      onPanDrag: handlePanDrag,
    },
  };
}
