import { getDistanceMeters, isWalkable } from './distance';

/**
 * Returns the URL that opens `spot` in the device's map app. `origin` only selects the travel mode
 * and is never part of the URL.
 *
 * @param {'android' | 'ios'} mapsPlatform
 */
export function createDirectionsUrl(spot, origin, mapsPlatform) {
  const destination = `${spot.lat},${spot.lng}`;
  const label = encodeLabel(`${spot.name} ${spot.address}`);
  if (mapsPlatform === 'android') {
    return `geo:${destination}?q=${destination}(${label})`;
  }
  const travelMode = isWalkable(getDistanceMeters(origin, spot))
    ? '&dirflg=w'
    : '';
  return `https://maps.apple.com/?daddr=${destination}&q=${label}${travelMode}`;
}

/** encodeURIComponent leaves parentheses, which delimit the label of a geo: URL. */
function encodeLabel(text) {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}
