import { METERS_PER_KM } from '../config/constants';
import { getDistanceMeters } from './distance';

/** @typedef {{spot: import('../api/schema').Spot, distanceMeters: number}} SpotEntry */

/** @returns {SpotEntry[]} Nearest first. */
export function sortByDistance(spots, centre) {
  return spots
    .map(spot => ({ spot, distanceMeters: getDistanceMeters(centre, spot) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** @param {SpotEntry[]} entries */
export function filterByRadius(entries, radiusKm) {
  const radiusMeters = radiusKm * METERS_PER_KM;
  return entries.filter(entry => entry.distanceMeters <= radiusMeters);
}
