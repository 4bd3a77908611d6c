// A flat-earth approximation, which is accurate enough within a city.
const METERS_PER_LATITUDE_DEGREE = 111_195;

const getMetersPerLongitudeDegree = lat =>
  METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);

const roundCoordinate = degrees => Number(degrees.toFixed(5));

export function offsetPosition({ lat, lng }, eastMeters, northMeters) {
  return {
    lat: roundCoordinate(lat + northMeters / METERS_PER_LATITUDE_DEGREE),
    lng: roundCoordinate(lng + eastMeters / getMetersPerLongitudeDegree(lat)),
  };
}

export function filterWithinRadius(positions, center, radiusMeters) {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(center.lat);
  return positions.filter(({ lat, lng }) => {
    const northMeters = (lat - center.lat) * METERS_PER_LATITUDE_DEGREE;
    const eastMeters = (lng - center.lng) * metersPerLongitudeDegree;
    return northMeters ** 2 + eastMeters ** 2 <= radiusMeters ** 2;
  });
}
