import { z } from 'zod';

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema).min(1);

// How many levels to flatten `[coordinates]` to get an array of positions.
const DEPTHS_BY_GEOMETRY_TYPE = new Map([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

/** Returns the centre of a GeoJSON geometry's bounding box, or undefined if it is malformed. */
export function getGeometryCenter({ type, coordinates }) {
  const depth = DEPTHS_BY_GEOMETRY_TYPE.get(type);
  const positions = lineSchema.safeParse([coordinates].flat(depth)).data;
  if (depth === undefined || !positions) {
    return undefined;
  }
  return {
    lng: getMidrange(positions.map(position => position[0])),
    lat: getMidrange(positions.map(position => position[1])),
  };
}

function getMidrange(values) {
  const sortedValues = values.toSorted((left, right) => left - right);
  return (sortedValues[0] + sortedValues.at(-1)) / 2;
}
