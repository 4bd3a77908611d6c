import { createNearestFinder, getDistanceKm } from '../../common/geometry.js';

/**
 * Pairs each point with at most one target, and each target with at most one point, closest
 * pairs first.
 *
 * @returns {Map<object, object>} The target of each paired point.
 */
export function pairNearest(points, targets, maxDistanceKm, isMatch) {
  const findTargets = createNearestFinder(targets);
  const candidates = points
    .flatMap(point =>
      findTargets(point, { maxDistanceKm })
        .filter(target => isMatch(point, target))
        .map(target => ({
          point,
          target,
          distanceKm: getDistanceKm(point, target),
        })),
    )
    .sort((left, right) => left.distanceKm - right.distanceKm);

  const targetsByPoint = new Map();
  const pairedTargets = new Set();
  for (const { point, target } of candidates) {
    if (!targetsByPoint.has(point) && !pairedTargets.has(target)) {
      targetsByPoint.set(point, target);
      pairedTargets.add(target);
    }
  }
  return targetsByPoint;
}
