import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  getOverviewSpanMeters,
  getRegionAround,
  isRegionAwayFrom,
  zoomRegion,
} from '../../domain/mapRegion';
import { useOrigin } from '../../hooks/useOrigin';
import { useSurroundings } from '../../hooks/useSurroundings';

const CAMERA_ANIMATION_MS = 400;

/**
 * Keeps the origin and the card's spot in view until the user pans. A position refresh then leaves
 * the camera alone, while a new area or `resetCamera` makes it follow again.
 */
export function useCameraFollow(padding) {
  const { origin, area } = useOrigin();
  const { entries, nearest } = useSurroundings();
  const spot = nearest?.selected.spot;
  const spanMeters = getOverviewSpanMeters(entries);
  const mapRef = useRef(null);

  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const homeRegion = useMemo(
    () => getRegionAround(origin, spot ?? origin, spanMeters),
    [origin, spot, spanMeters],
  );
  const [region, setRegion] = useState(homeRegion);

  const [lastPan, setLastPan] = useState(null);
  if (lastPan && lastPan.area !== area) {
    setLastPan(null);
  }
  const isFollowing = lastPan === null;
  const stopFollowing = useCallback(() => setLastPan({ area }), [area]);

  // `padding` is a dependency because the region is fitted to the area inside it.
  useEffect(() => {
    if (isFollowing) {
      mapRef.current.animateToRegion(homeRegion, durationMs);
    }
  }, [homeRegion, padding, isFollowing, durationMs]);

  const expandCluster = useCallback(
    cluster => {
      stopFollowing();
      mapRef.current.animateToRegion(
        zoomRegion(region, cluster, cluster.zoomLevelsToExpand),
        durationMs,
      );
    },
    [region, stopFollowing, durationMs],
  );

  function resetCamera() {
    setLastPan(null);
    mapRef.current.animateToRegion(homeRegion, durationMs);
  }

  return {
    mapRef,
    homeRegion,
    region,
    isPannedAway: !isFollowing && isRegionAwayFrom(region, origin),
    setRegion,
    stopFollowing,
    expandCluster,
    resetCamera,
  };
}
