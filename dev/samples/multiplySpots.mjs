import { createRandom } from './random.mjs';

const MAX_OFFSET_DEGREES = 0.01;

/** Returns `copyCount` copies of each spot, each within about 1 km of it. */
export function multiplySpots(spots, copyCount) {
  const random = createRandom(1);
  const getOffset = () =>
    random.getFloat(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES);
  return spots.flatMap(spot =>
    Array.from({ length: copyCount }, (_value, copyIndex) => ({
      ...spot,
      id: `${spot.id}-${copyIndex}`,
      lat: spot.lat + getOffset(),
      lng: spot.lng + getOffset(),
    })),
  );
}
