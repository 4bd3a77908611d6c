const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WALKING_METERS_PER_MINUTE = 80;
const MAX_WALKING_MINUTES = 60;

export const METERS_PER_LATITUDE_DEGREE =
  EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** @typedef {{lat: number, lng: number}} Coordinates */

/** The haversine distance between two Coordinates. */
export function getDistanceMeters(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + cosineProduct * lngSine ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function getMetersPerLongitudeDegree(lat) {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getWalkingMinutes(distanceMeters) {
  return Math.ceil(distanceMeters / WALKING_METERS_PER_MINUTE);
}

export function isWalkable(distanceMeters) {
  return getWalkingMinutes(distanceMeters) <= MAX_WALKING_MINUTES;
}

/** The walking time, up to the longest walk: beyond it the user travels some faster way. */
export function estimateTravelMinutes(distanceMeters) {
  return Math.min(getWalkingMinutes(distanceMeters), MAX_WALKING_MINUTES);
}
