import { METERS_PER_KM } from '../config/constants';
import { getWalkingMinutes, isWalkable } from '../domain/distance';

/** Formats as "280 m", "1.1 km" or "14 km". */
export function formatDistance(distanceMeters, isApproximate, t) {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  const kilometers = distanceMeters / METERS_PER_KM;
  const distance =
    roundedMeters < METERS_PER_KM
      ? t('format.meters', { value: roundedMeters })
      : t('format.kilometers', {
          value: kilometers.toFixed(kilometers < 9.95 ? 1 : 0),
        });
  return isApproximate ? t('format.approximate', { distance }) : distance;
}

/** Formats as "4 min", or returns null beyond walking distance. */
export function formatMinutes(distanceMeters, t) {
  return isWalkable(distanceMeters)
    ? t('format.minutes', { value: getWalkingMinutes(distanceMeters) })
    : null;
}

/** Formats as "4 min walk", or returns null beyond walking distance. */
export function formatWalk(distanceMeters, t) {
  return isWalkable(distanceMeters)
    ? t('format.walk', { value: getWalkingMinutes(distanceMeters) })
    : null;
}
