import fc from 'fast-check';
import { clampPadding, fitCamera } from '../../../src/services/map/mapGeometry';

const PROPERTY_OPTIONS = { seed: 1 };
const createNumberArbitrary = (min, max) =>
  fc.double({ min, max, noNaN: true });

/** Web Mercator, as a fraction of the world's height. */
const projectLatitude = lat =>
  Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);

test('fitCamera makes the region fill the viewport in its limiting dimension', () => {
  const regions = fc.record({
    lat: createNumberArbitrary(20, 46),
    lng: createNumberArbitrary(122, 154),
    latDelta: createNumberArbitrary(0.001, 1),
    lngDelta: createNumberArbitrary(0.001, 1),
  });
  const viewports = fc.record({
    width: createNumberArbitrary(320, 430),
    height: createNumberArbitrary(48, 932),
  });
  fc.assert(
    fc.property(regions, viewports, (region, viewport) => {
      const { lat, latDelta, lngDelta } = region;
      const worldSize = 256 * 2 ** fitCamera(region, viewport).zoom;
      const width = (worldSize * lngDelta) / 360;
      const height =
        worldSize *
        (projectLatitude(lat + latDelta / 2) -
          projectLatitude(lat - latDelta / 2));
      expect(
        Math.max(width / viewport.width, height / viewport.height),
      ).toBeCloseTo(1, 3);
    }),
    PROPERTY_OPTIONS,
  );
});

test('clampPadding always leaves part of the map visible', () => {
  const paddings = fc.record({ top: fc.nat(1000), bottom: fc.nat(1000) });
  fc.assert(
    fc.property(
      paddings,
      fc.integer({ min: 1, max: 932 }),
      (padding, mapHeight) => {
        const { top, bottom } = clampPadding(padding, mapHeight);
        expect(top + bottom).toBeLessThan(mapHeight);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('clampPadding reduces the top before the bottom', () => {
  expect(clampPadding({ top: 250, bottom: 400 }, 568)).toEqual({
    top: 120,
    bottom: 400,
  });
});
