import Supercluster from 'supercluster';

const MAP_TILE_SIZE = 256;
const CLUSTER_RADIUS = 40;
const MAX_CLUSTER_ZOOM = 18;
/** Leaves room, within 150 mounted markers, for those that are never clustered. */
const MAX_FEATURE_COUNT = 145;
/** Half of the region and a margin, so that a short pan reveals markers that are already drawn. */
const BOUNDS_RATIO = 0.9;

/** @typedef {{id: number, lat: number, lng: number, spotCount: number, zoomLevelsToExpand: number}} Cluster */

export function createClusterIndex(spots) {
  const features = spots.map(spot => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [spot.lng, spot.lat] },
    properties: { spot },
  }));
  return new Supercluster({
    extent: MAP_TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(features);
}

/**
 * Returns the clusters and single spots to draw in `region`, on a map `mapWidth` points wide.
 *
 * @returns {{clusters: Cluster[], spots: import('../api/schema').Spot[]}}
 */
export function getVisibleFeatures(clusterIndex, region, mapWidth) {
  const latMargin = region.latDelta * BOUNDS_RATIO;
  const lngMargin = region.lngDelta * BOUNDS_RATIO;
  const bounds = [
    region.lng - lngMargin,
    region.lat - latMargin,
    region.lng + lngMargin,
    region.lat + latMargin,
  ];
  const mapZoom = Math.log2(
    (360 * mapWidth) / (MAP_TILE_SIZE * region.lngDelta),
  );

  let clusterZoom = Math.min(Math.round(mapZoom), MAX_CLUSTER_ZOOM + 1);
  let features = clusterIndex.getClusters(bounds, clusterZoom);
  while (features.length > MAX_FEATURE_COUNT) {
    clusterZoom -= 1;
    features = clusterIndex.getClusters(bounds, clusterZoom);
  }

  const toCluster = ({ id, geometry, properties }) => ({
    id,
    lat: geometry.coordinates[1],
    lng: geometry.coordinates[0],
    spotCount: properties.point_count,
    zoomLevelsToExpand: Math.max(
      clusterIndex.getClusterExpansionZoom(id) - mapZoom,
      1,
    ),
  });
  return {
    clusters: features
      .filter(feature => feature.properties.cluster)
      .map(toCluster),
    spots: features
      .filter(feature => !feature.properties.cluster)
      .map(feature => feature.properties.spot),
  };
}
