import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

/** @typedef {{lat: number, lng: number}} Point */

/** Japan's bounding box. Swapped coordinates are outside it. */
export const JAPAN_BOUNDS = {
  lat: { min: 20, max: 46 },
  lng: { min: 122, max: 154 },
};

export const getDistanceKm = (from, to) =>
  distance(from.lng, from.lat, to.lng, to.lat);

// About 10 m.
const GAZETTEER_DECIMAL_COUNT = 4;

export const roundCoordinate = (
  degrees,
  decimalCount = GAZETTEER_DECIMAL_COUNT,
) => Number(degrees.toFixed(decimalCount));

function getMedian(numbers) {
  const sorted = numbers.toSorted((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}

/** The median of each coordinate, which one wrong point does not move. */
export function getMedianPoint(points) {
  return {
    lat: roundCoordinate(getMedian(points.map(point => point.lat))),
    lng: roundCoordinate(getMedian(points.map(point => point.lng))),
  };
}

/** Returns a function that lists the members of `points` around a centre, nearest first. */
export function createNearestFinder(points) {
  const index = new KDBush(points.length);
  points.forEach(point => index.add(point.lng, point.lat));
  index.finish();
  return (center, { maxCount, maxDistanceKm, isMatch = () => true }) =>
    around(index, center.lng, center.lat, maxCount, maxDistanceKm, pointIndex =>
      isMatch(points[pointIndex]),
    ).map(pointIndex => points[pointIndex]);
}
