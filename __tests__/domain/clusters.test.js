import fc from 'fast-check';
import {
  createClusterIndex,
  getVisibleFeatures,
} from '../../src/domain/clusters';
import { SHIBUYA } from '../support/fixtures';

const offset = fc.integer({ min: -1000, max: 1000 });
/** From 0 m to 300 km from SHIBUYA, so that every zoom level is dense. */
const point = fc.noBias(
  fc
    .tuple(offset, offset, fc.constantFrom(0, 1e-6, 1e-5, 1e-4, 3e-3))
    .map(([latOffset, lngOffset, scale]) => ({
      lat: SHIBUYA.lat + latOffset * scale,
      lng: SHIBUYA.lng + lngOffset * scale,
    })),
);

test('any zoom has at most 145 features, which contain every visible spot once', () => {
  const spots = fc.sample(point, { seed: 4, numRuns: 2500 });
  const clusterIndex = createClusterIndex(spots);
  const zoomLevel = fc
    .noBias(fc.integer({ min: 20, max: 210 }))
    .map(tenths => tenths / 10);

  fc.assert(
    fc.property(
      point,
      zoomLevel,
      fc.constantFrom(320, 390, 1024),
      (centre, zoom, mapWidth) => {
        const lngDelta = (360 * mapWidth) / (256 * 2 ** zoom);
        const region = { ...centre, latDelta: lngDelta * 1.4, lngDelta };
        const features = getVisibleFeatures(clusterIndex, region, mapWidth);
        const clusteredSpots = features.clusters
          .flatMap(({ id }) => clusterIndex.getLeaves(id, Infinity))
          .map(leaf => leaf.properties.spot);
        const drawnSpots = new Set([...features.spots, ...clusteredSpots]);
        const isVisible = ({ lat, lng }) =>
          Math.abs(lat - region.lat) <= region.latDelta / 2 &&
          Math.abs(lng - region.lng) <= region.lngDelta / 2;

        expect(
          features.spots.length + features.clusters.length,
        ).toBeLessThanOrEqual(145);
        expect(
          spots.filter(spot => isVisible(spot) && !drawnSpots.has(spot)),
        ).toEqual([]);
        expect(drawnSpots.size).toBe(
          features.clusters.reduce(
            (sum, { spotCount }) => sum + spotCount,
            features.spots.length,
          ),
        );
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});
