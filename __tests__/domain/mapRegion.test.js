import {
  getOverviewSpanMeters,
  getRegionAround,
  isRegionAwayFrom,
} from '../../src/domain/mapRegion';
import { moveNorth, SHIBUYA } from '../support/fixtures';

test.each([0, 280, -3000, 50_000])(
  'the region is centred and contains a target %i m north',
  distanceMeters => {
    const target = moveNorth(SHIBUYA, distanceMeters);
    const region = getRegionAround(SHIBUYA, target, 700);

    expect(region).toMatchObject(SHIBUYA);
    expect(Math.abs(target.lat - region.lat)).toBeLessThan(region.latDelta / 2);
  },
);

test.each([
  [8, 100, 700],
  [8, 400, 1160],
  [8, 2000, 1400],
  [7, 100, 1400],
])(
  '%i spots at %i m give an overview of %i m',
  (spotCount, distanceMeters, expectedMeters) => {
    const entries = Array(spotCount).fill({ distanceMeters });

    expect(getOverviewSpanMeters(entries)).toBe(expectedMeters);
  },
);

test.each([
  [50, false],
  [1000, true],
])(
  'after a pan of %i m, isRegionAwayFrom is %s',
  (distanceMeters, expected) => {
    const region = {
      ...moveNorth(SHIBUYA, distanceMeters),
      latDelta: 0.01,
      lngDelta: 0.01,
    };

    expect(isRegionAwayFrom(region, SHIBUYA)).toBe(expected);
  },
);
