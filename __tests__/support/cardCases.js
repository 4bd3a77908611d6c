import fc from 'fast-check';
import { selectNearest } from '../../src/store/selectors/spotSelectors';
import {
  categoryToggled,
  openNowToggled,
  pcAndWifiToggled,
} from '../../src/store/slices/filtersSlice';
import { findExpectedCard, measureMeters } from './cardOracle';
import { parseJapanTime } from './fixtures';
import { createTestDevice } from './testDevice';
import { startStore } from './testStore';

const TILE_SIZE_DEGREES = 360 / 2 ** 13;
const YEAR_START_MS = parseJapanTime('2027-01-01T00:00');
const FILTERS = [
  {},
  { category: 'cafe' },
  { category: 'family_restaurant' },
  { category: 'fast_food' },
  { category: 'other' },
  { isPcAndWifi: true },
  { isOpenNow: true },
];

/** Positions up to `maxDegrees` from a spot, in each axis. */
function createPositionArbitrary(spots, maxDegrees) {
  const offset = fc
    .integer({ min: -1e6, max: 1e6 })
    .map(value => (value / 1e6) * maxDegrees);
  return fc
    .tuple(fc.nat(spots.length - 1), offset, offset)
    .map(([index, latOffset, lngOffset]) => ({
      lat: spots[index].lat + latOffset,
      lng: spots[index].lng + lngOffset,
    }));
}

function sampleCases(position, filters, numRuns) {
  const testCase = fc.record({
    position,
    filters,
    nowMs: fc.nat(365 * 1440).map(minute => YEAR_START_MS + minute * 60_000),
    radiusKm: fc.constantFrom(1, 3, 10),
  });
  return fc.sample(fc.noBias(testCase), { seed: 1, numRuns });
}

/** Cases near spots. Each coordinate can be on a tile edge, or 1 cm to either side of it. */
export function createNearbyCases(spots, caseCount) {
  const edgeOffset = fc.option(fc.constantFrom(-1e-7, 0, 1e-7), { freq: 2 });
  const moveToEdge = (degrees, offset) =>
    offset === null
      ? degrees
      : Math.round(degrees / TILE_SIZE_DEGREES) * TILE_SIZE_DEGREES + offset;
  const nearbyPosition = createPositionArbitrary(spots, 0.015);
  const edgePosition = fc
    .tuple(nearbyPosition, edgeOffset, edgeOffset)
    .map(([{ lat, lng }, latOffset, lngOffset]) => ({
      lat: moveToEdge(lat, latOffset),
      lng: moveToEdge(lng, lngOffset),
    }));
  return sampleCases(
    fc.oneof(nearbyPosition, edgePosition),
    fc.constant({}),
    caseCount,
  );
}

/** Cases with at most three spots within 3 km, under each filter. */
export function createRuralCases(spots, caseCount) {
  const ruralPosition = fc
    .oneof(
      createPositionArbitrary(spots, 0.1),
      createPositionArbitrary(spots, 0.7),
    )
    .filter(
      position =>
        spots.filter(spot => measureMeters(position, spot) <= 3000).length <= 3,
    );
  return sampleCases(ruralPosition, fc.constantFrom(...FILTERS), caseCount);
}

/** Launches with an empty cache for each case, and returns the store's card beside the expected one. */
export async function runCardCases(spots, cases) {
  const device = createTestDevice({ spots });
  const { location, storage } = device.services;
  const results = [];
  for (const testCase of cases) {
    const { position, nowMs, radiusKm, filters } = testCase;
    jest.setSystemTime(nowMs);
    location.getPosition.mockResolvedValue({ ...position });
    storage.entries.clear();
    storage.entries.set(
      'kokoden/settings',
      JSON.stringify({ version: 1, data: { radiusKm } }),
    );
    const app = await startStore(device);
    const filterAction =
      (filters.category && categoryToggled(filters.category)) ??
      (filters.isPcAndWifi && pcAndWifiToggled()) ??
      (filters.isOpenNow && openNowToggled());
    if (filterAction) {
      await app.dispatch(filterAction);
    }
    const nearest = app.select(selectNearest);
    app.killApp();
    results.push({
      actual: {
        ...testCase,
        selectedId: nearest?.selected.spot.id ?? null,
        alternativeId: nearest?.alternative?.spot.id ?? null,
      },
      expected: { ...testCase, ...findExpectedCard(spots, testCase) },
    });
  }
  return results;
}
