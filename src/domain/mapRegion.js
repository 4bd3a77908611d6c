import {
  getDistanceMeters,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from './distance';

const OVERVIEW_SPOT_COUNT = 8;
const MIN_OVERVIEW_SPAN_METERS = 700;
const MAX_OVERVIEW_SPAN_METERS = 1400;
/** Leaves room between the target's pin and the edge of the region. */
const SPAN_PER_TARGET_OFFSET = 2.9;
/** The share of the visible height that the user must pan for "Search this area". */
const PAN_THRESHOLD_RATIO = 0.25;

/** @typedef {{lat: number, lng: number, latDelta: number, lngDelta: number}} Region */

/** The span that shows the nearest few of `entries`, so that a dense area has pins rather than clusters. */
export function getOverviewSpanMeters(entries) {
  const distanceMeters =
    entries[OVERVIEW_SPOT_COUNT - 1]?.distanceMeters ?? Infinity;
  return Math.min(
    Math.max(distanceMeters * SPAN_PER_TARGET_OFFSET, MIN_OVERVIEW_SPAN_METERS),
    MAX_OVERVIEW_SPAN_METERS,
  );
}

/** @returns {Region} Centred on `centre`, and large enough to show `target`. */
export function getRegionAround(centre, target, minSpanMeters) {
  const { lat, lng } = centre;
  return {
    lat,
    lng,
    latDelta: Math.max(
      minSpanMeters / METERS_PER_LATITUDE_DEGREE,
      Math.abs(target.lat - lat) * SPAN_PER_TARGET_OFFSET,
    ),
    lngDelta: Math.max(
      minSpanMeters / getMetersPerLongitudeDegree(lat),
      Math.abs(target.lng - lng) * SPAN_PER_TARGET_OFFSET,
    ),
  };
}

/** Moves `region` to `centre` and zooms it in by `zoomLevelCount`. */
export function zoomRegion(region, { lat, lng }, zoomLevelCount) {
  const scale = 2 ** zoomLevelCount;
  return {
    lat,
    lng,
    latDelta: region.latDelta / scale,
    lngDelta: region.lngDelta / scale,
  };
}

export function isRegionAwayFrom(region, centre) {
  return (
    getDistanceMeters(region, centre) >
    region.latDelta * METERS_PER_LATITUDE_DEGREE * PAN_THRESHOLD_RATIO
  );
}
