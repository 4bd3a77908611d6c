// Web Mercator. A world point has x and y from 0 to 1, and a camera is a world point with a `scale`
// in pixels per world. A viewport is `{width, height, centreY}` of the area inside the padding.
const MIN_SCALE = 2 ** 12;
const MAX_SCALE = 2 ** 28;

export const clampScale = scale =>
  Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);

export function toWorldPoint({ lat, lng }) {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

const toLatitude = worldY =>
  (Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) * 180) / Math.PI;

export function toScreenPoint({ x, y }, camera, viewport) {
  return {
    x: (x - camera.x) * camera.scale + viewport.width / 2,
    y: (y - camera.y) * camera.scale + viewport.centreY,
  };
}

export function fitCamera({ lat, lng, latDelta, lngDelta }, viewport) {
  const northWest = toWorldPoint({
    lat: lat + latDelta / 2,
    lng: lng - lngDelta / 2,
  });
  const southEast = toWorldPoint({
    lat: lat - latDelta / 2,
    lng: lng + lngDelta / 2,
  });
  const scale = Math.min(
    viewport.width / (southEast.x - northWest.x),
    viewport.height / (southEast.y - northWest.y),
  );
  return { ...toWorldPoint({ lat, lng }), scale: clampScale(scale) };
}

export function toRegion({ x, y, scale }, viewport) {
  const halfHeight = viewport.height / scale / 2;
  return {
    lat: toLatitude(y),
    lng: (x - 0.5) * 360,
    latDelta: toLatitude(y - halfHeight) - toLatitude(y + halfHeight),
    lngDelta: (viewport.width / scale) * 360,
  };
}
