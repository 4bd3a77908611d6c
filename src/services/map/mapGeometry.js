/** Width of the world in Google Maps at zoom 0, in density-independent pixels. */
const WORLD_SIZE = 256;
const MIN_VIEWPORT_HEIGHT = 48;
/** Fraction of a region's span within which two centres count as equal. */
const CENTRE_TOLERANCE = 0.02;
const ZOOM_LEVEL_TOLERANCE = 0.1;

export function convertToNativeRegion({ lat, lng, latDelta, lngDelta }) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latDelta,
    longitudeDelta: lngDelta,
  };
}

export function convertFromNativeRegion(region) {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    // Android subtracts the west edge from the east edge, which is negative across the antimeridian.
    lngDelta:
      region.longitudeDelta < 0
        ? region.longitudeDelta + 360
        : region.longitudeDelta,
  };
}

/** Returns the Google Maps camera with the highest zoom that shows all of `region` in `viewport`. */
export function fitCamera({ lat, lng, latDelta, lngDelta }, viewport) {
  const mercatorLatDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    viewport.width / lngDelta,
    viewport.height / mercatorLatDelta,
  );
  return {
    center: { latitude: lat, longitude: lng },
    zoom: Math.log2((pixelsPerDegree * 360) / WORLD_SIZE),
    heading: 0,
    pitch: 0,
  };
}

export function isCentredOn(region, targetRegion) {
  return (
    Math.abs(region.lat - targetRegion.lat) <=
      targetRegion.latDelta * CENTRE_TOLERANCE &&
    Math.abs(region.lng - targetRegion.lng) <=
      targetRegion.lngDelta * CENTRE_TOLERANCE
  );
}

/**
 * With large text on a small phone the overlays can cover the whole map.
 * `bottom` has priority, because it positions the logo and the legal link.
 */
export function clampPadding(padding, mapHeight) {
  const maxTotal = Math.max(mapHeight - MIN_VIEWPORT_HEIGHT, 0);
  const bottom = Math.min(padding.bottom, maxTotal);
  return { top: Math.min(padding.top, maxTotal - bottom), bottom };
}

export function isSameZoom(region, otherRegion) {
  return (
    Math.abs(Math.log2(region.lngDelta / otherRegion.lngDelta)) <
    ZOOM_LEVEL_TOLERANCE
  );
}
