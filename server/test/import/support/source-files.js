import Papa from 'papaparse';

const SHIBUYA = { lat: 35.659, lng: 139.7 };
const METERS_PER_DEGREE = 111_195;

/** Returns the latitude that is `meters` north of the default position. */
export const getLat = meters =>
  Number((SHIBUYA.lat + meters / METERS_PER_DEGREE).toFixed(7));

/** Each row overrides the columns of one Komeda store, a chain that implies an outlet. */
export function createCsv(...rows) {
  const fullRows = rows.map(row => ({
    name: 'コメダ珈琲店 試験店',
    ...SHIBUYA,
    ...row,
  }));
  return Papa.unparse(fullRows, {
    columns: [...new Set(fullRows.flatMap(Object.keys))],
  });
}

function createFeature({
  id,
  lat = SHIBUYA.lat,
  lng = SHIBUYA.lng,
  geometry = { type: 'Point', coordinates: [lng, lat] },
  ...tags
}) {
  return {
    type: 'Feature',
    id,
    geometry,
    properties: {
      amenity: 'cafe',
      name: 'コメダ珈琲店',
      brand: 'コメダ珈琲店',
      ...tags,
    },
  };
}

/** Each feature overrides the id, position and tags of the same store. */
export function createOsm(...features) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map((feature, index) =>
      createFeature({ id: `n${index + 1}`, ...feature }),
    ),
  });
}

export function createAllThePlaces(feature, collectionDate = '2026-03-07') {
  return JSON.stringify({
    type: 'FeatureCollection',
    dataset_attributes: {
      '@spider': 'test_jp',
      'spider:collection_time': `${collectionDate}T13:04:05.123456`,
    },
    features: [
      createFeature({ id: 'dGVzdA==', '@spider': 'test_jp', ...feature }),
    ],
  });
}

/** Returns `count` rows or features, 500 m apart, with the ids n0, n1 and so on. */
export function createStores(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    id: `n${index}`,
    lat: getLat(500 * index),
    ...overrides,
  }));
}

/** Returns exported CSV text with `cells` changed in every row. */
export function editCsv(text, cells) {
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return Papa.unparse(data.map(row => ({ ...row, ...cells })));
}
