import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import baseMap from '../../dev/data/baseMap.json';
import spots from '../../dev/data/sampleSpots.json';
import { filterWithinRadius } from '../../dev/samples/geometry.mjs';
import { SHIBUYA_POSITION } from '../../dev/samples/shibuyaSpots.mjs';
import openApiDocument from '../../server/openapi.json';
import { getOpenStatus } from '../../src/domain/openingHours';

const HOUR_MS = 60 * 60 * 1000;
// Each hour of a week that starts on a public holiday.
const WEEK_TIMES_MS = Array.from(
  { length: 7 * 24 },
  (_, index) => Date.parse('2027-01-11T00:00+09:00') + index * HOUR_MS,
);

const getDistinctValues = fieldName =>
  new Set(spots.map(spot => spot[fieldName]));

const getShibuyaSpots = (status, radiusMeters) =>
  filterWithinRadius(spots, SHIBUYA_POSITION, radiusMeters).filter(
    spot => spot.status === status,
  );

test('every sample is valid against the Spot schema', () => {
  const ajv = addFormats(new Ajv({ keywords: ['components'] }));
  const { components } = openApiDocument;

  ajv.validate(
    { type: 'array', items: { $ref: '#/components/schemas/Spot' }, components },
    spots,
  );

  expect(ajv.errors).toBeNull();
});

test.each([
  ['id', 2500],
  ['name', 2500],
  ['prefecture', 47],
])('%s has %i distinct values', (fieldName, expectedCount) => {
  expect(getDistinctValues(fieldName).size).toBe(expectedCount);
});

test.each([
  ['sourceName', ['samples']],
  ['category', ['cafe', 'family_restaurant', 'fast_food', 'other']],
  ['status', ['active', 'flagged', 'hidden']],
  ['outletEvidence', ['store', 'chain']],
  ['hasWifi', [true, false, null]],
  ['pcFriendly', [true, false]],
  ['isInsideGate', [true, false]],
])('%s has the values %j', (fieldName, expectedValues) => {
  expect(getDistinctValues(fieldName)).toEqual(new Set(expectedValues));
});

test('no sample with chain evidence has an outlet note', () => {
  expect(
    spots.filter(spot => spot.outletEvidence === 'chain' && spot.outletNote),
  ).toEqual([]);
});

test('every sample is within 800 m of a station in its prefecture', () => {
  const remoteSpots = [...getDistinctValues('prefecture')].flatMap(
    prefecture => {
      const isInPrefecture = item => item.prefecture === prefecture;
      const stations = baseMap.stations.filter(isInPrefecture);
      return spots
        .filter(isInPrefecture)
        .filter(spot => filterWithinRadius(stations, spot, 800).length === 0);
    },
  );

  expect(remoteSpots).toEqual([]);
});

describe("around the preview's default position", () => {
  test.each([
    ['open', 600],
    ['closed', 800],
    ['unknown', 800],
  ])(
    'an active spot has the state %s within %i m at every hour',
    (state, radiusMeters) => {
      const nearbySpots = getShibuyaSpots('active', radiusMeters);

      const uncoveredTimesMs = WEEK_TIMES_MS.filter(nowMs =>
        nearbySpots.every(spot => getOpenStatus(spot, nowMs).state !== state),
      );

      expect(uncoveredTimesMs).toEqual([]);
    },
  );

  test('a flagged spot is within 800 m', () => {
    expect(getShibuyaSpots('flagged', 800)).not.toEqual([]);
  });
});
