import { findNearestSpot } from '../../src/domain/nearestSpot';
import {
  createDailyHours,
  createSpot,
  parseJapanTime,
} from '../support/fixtures';

// A spot without overrides is open from 08:00 to 22:00.
const ALL_DAY = { hours: createDailyHours('00:00', '24:00') };
const INSIDE_GATE = { ...ALL_DAY, isInsideGate: true };
const UNVERIFIED = { ...ALL_DAY, lastVerifiedAt: null };
const FLAGGED = { ...ALL_DAY, status: 'flagged' };
const UNKNOWN = { hours: [] };
const EARLY = { hours: createDailyHours('07:00', '11:00') };
const EARLIEST = { hours: createDailyHours('06:45', '11:00') };

/** @param {Record<number, object>} overridesByDistance One spot for each distance in metres. */
function findCard(overridesByDistance, time, filters = {}) {
  const entries = Object.entries(overridesByDistance).map(
    ([distance, overrides]) => ({
      spot: createSpot(overrides),
      distanceMeters: Number(distance),
    }),
  );
  return findNearestSpot(entries, {
    filters: {
      categories: [],
      isOpenNow: false,
      isPcAndWifi: false,
      ...filters,
    },
    radiusKm: 3,
    nowMs: parseJapanTime(`2027-01-14T${time}`),
  });
}

describe('the selected spot', () => {
  test.each([
    [
      'the nearest open one, even if it closes before arrival',
      { 100: EARLY, 200: UNKNOWN, 900: {}, 950: ALL_DAY },
      900,
    ],
    ['never flagged', { 100: FLAGGED, 200: EARLY }, 200],
    ['the nearest one when none is open', { 100: UNKNOWN, 200: EARLY }, 100],
    ['an open one exactly on the radius', { 100: EARLY, 3000: {} }, 3000],
    [
      'a closed one in the radius before an open one beyond it',
      { 100: EARLY, 3001: {} },
      100,
    ],
  ])('is %s', (_name, spots, distanceMeters) => {
    expect(findCard(spots, '21:50')).toMatchObject({
      selected: { distanceMeters },
      isBeyondRadius: false,
    });
  });

  test.each([
    [
      { categories: ['fast_food', 'other'] },
      { 100: {}, 200: { category: 'other' } },
      200,
    ],
    [
      { isPcAndWifi: true },
      {
        100: { hasWifi: null },
        200: { hasWifi: true, pcFriendly: false },
        300: { hasWifi: true },
      },
      300,
    ],
    [{ isOpenNow: true }, { 100: EARLY }, 100],
    [{ isOpenNow: true }, { 14000: EARLY, 20000: {} }, 20_000],
    [{}, { 14000: EARLY, 20000: {} }, 14_000],
  ])('obeys the filters %j (case %#)', (filters, spots, expected) => {
    expect(findCard(spots, '12:00', filters).selected.distanceMeters).toBe(
      expected,
    );
  });

  test('is at most 50 km away when the radius has no active spot', () => {
    expect(findCard({ 100: FLAGGED, 50000: {} }, '12:00').isBeyondRadius).toBe(
      true,
    );
    expect(findCard({ 100: FLAGGED, 50001: {} }, '12:00')).toBeNull();
  });
});

describe('the alternative', () => {
  test.each([
    [
      'a closing spot has no warning or gate',
      { 100: {}, 200: {}, 300: INSIDE_GATE, 400: FLAGGED, 500: ALL_DAY },
      '21:50',
      500,
      'openLonger',
    ],
    [
      'a spot inside gates is outside them',
      { 100: INSIDE_GATE, 200: INSIDE_GATE, 300: {} },
      '12:00',
      300,
      'outsideGates',
    ],
    [
      'unverified hours is verified from 21:00',
      { 100: UNVERIFIED, 200: UNVERIFIED, 300: INSIDE_GATE, 400: ALL_DAY },
      '21:00',
      400,
      'verifiedHours',
    ],
    [
      'unverified hours is verified until 06:00',
      { 100: UNVERIFIED, 200: ALL_DAY },
      '05:59',
      200,
      'verifiedHours',
    ],
    [
      'the last closing spot has unknown hours',
      { 100: {}, 2000: UNKNOWN },
      '21:50',
      2000,
      'mayBeOpen',
    ],
    [
      'an open spot has unknown hours and is 400 m closer',
      { 100: UNKNOWN, 500: {} },
      '12:00',
      100,
      'closer',
    ],
    [
      'a closed spot is the nearest that opens first',
      { 100: {}, 200: EARLY, 300: EARLIEST, 400: EARLIEST },
      '06:30',
      300,
      'opensSooner',
    ],
    [
      'unknown hours is the spot that opens first',
      { 100: UNKNOWN, 200: {} },
      '06:30',
      200,
      'opensSooner',
    ],
    [
      'a closed spot that opens first has unknown hours',
      { 100: {}, 200: UNKNOWN },
      '23:00',
      200,
      'mayBeOpen',
    ],
    [
      'a closed spot beyond the radius is open',
      { 4000: {}, 9000: ALL_DAY },
      '23:00',
      9000,
      'openNow',
    ],
  ])('to %s', (_name, spots, time, distanceMeters, reason) => {
    expect(findCard(spots, time).alternative).toMatchObject({
      distanceMeters,
      reason,
    });
  });

  test.each([
    [
      'openLonger',
      'verifiedHours',
      { 100: { lastVerifiedAt: null }, 200: UNVERIFIED, 300: ALL_DAY },
      '21:50',
    ],
    [
      'openLonger',
      'mayBeOpen',
      { 100: {}, 200: UNKNOWN, 300: ALL_DAY },
      '21:50',
    ],
    [
      'outsideGates',
      'closer',
      { 100: UNKNOWN, 900: INSIDE_GATE, 950: {} },
      '12:00',
    ],
    [
      'verifiedHours',
      'closer',
      { 100: UNKNOWN, 900: UNVERIFIED, 950: ALL_DAY },
      '22:30',
    ],
    ['mayBeOpen', 'closer', { 100: UNKNOWN, 900: {} }, '21:50'],
    [
      'closer',
      'a rule without a match',
      { 100: UNKNOWN, 900: INSIDE_GATE },
      '12:00',
    ],
    [
      'openNow',
      'opensSooner',
      { 100: {}, 200: EARLY, 10000: ALL_DAY },
      '06:30',
    ],
    [
      'opensSooner',
      'mayBeOpen',
      { 100: {}, 200: UNKNOWN, 300: EARLY },
      '06:30',
    ],
  ])('prefers %s to %s', (reason, _otherReason, spots, time) => {
    expect(findCard(spots, time).alternative.reason).toBe(reason);
  });

  test.each([
    [
      'an open spot without a warning',
      { 100: {}, 200: ALL_DAY, 300: UNKNOWN },
      '12:00',
    ],
    ['unverified hours at 20:59', { 100: UNVERIFIED, 200: ALL_DAY }, '20:59'],
    ['unverified hours at 06:00', { 100: UNVERIFIED, 200: ALL_DAY }, '06:00'],
    ['unknown hours that are 399 m closer', { 101: UNKNOWN, 500: {} }, '12:00'],
    ['a spot that opens at the same time', { 100: {}, 200: {} }, '06:30'],
    ['an open spot beyond 10 km', { 100: {}, 10001: ALL_DAY }, '23:00'],
  ])('is absent for %s', (_name, spots, time) => {
    expect(findCard(spots, time).alternative).toBeNull();
  });
});
