import { aggregateFeature } from '@rapideditor/country-coder';
import { feature } from 'topojson-client';
import {
  getDistanceKm,
  roundCoordinate,
} from '../../../server/src/common/geometry.js';
import { requirePackage } from './files.js';

const JAPAN_ISO_NUMERIC_CODE = '392';
const BRANCH_DISTANCE_RATIO = 2;

const getOuterRings = multiPolygon =>
  multiPolygon.geometry.coordinates.map(([outerRing]) =>
    outerRing.map(position =>
      position.map(degrees => roundCoordinate(degrees)),
    ),
  );

/** The rings run through the sea, so a position on the coast or a small island is inside. */
export const buildJapanOutline = () => getOuterRings(aggregateFeature('JP'));

/** The source lists a line's branches in one sequence. A stop much nearer to an earlier stop than to the previous one starts a branch there. */
function splitAtBranches(stops) {
  const branches = [stops.slice(0, 1)];
  for (let index = 1; index < stops.length; index++) {
    const distancesKm = stops
      .slice(0, index)
      .map(stop => getDistanceKm(stop, stops[index]));
    const minDistanceKm = Math.min(...distancesKm);
    if (distancesKm.at(-1) > BRANCH_DISTANCE_RATIO * minDistanceKm) {
      branches.push([stops[distancesKm.indexOf(minDistanceKm)]]);
    }
    branches.at(-1).push(stops[index]);
  }
  return branches.filter(branch => branch.length > 1);
}

export function buildBaseMap(railLines, stations) {
  const topology = requirePackage('world-atlas/countries-10m.json');
  const japan = topology.objects.countries.geometries.find(
    country => country.id === JAPAN_ISO_NUMERIC_CODE,
  );
  return {
    land: getOuterRings(feature(topology, japan)),
    railLines: railLines
      .flatMap(line => splitAtBranches(line.stops))
      .map(stops => stops.map(stop => [stop.lng, stop.lat])),
    stations: stations.map(
      ({ name, nameEn, prefecture, municipality, lat, lng, lineCount }) => ({
        name,
        nameEn,
        prefecture,
        municipality,
        lat,
        lng,
        lineCount,
      }),
    ),
  };
}
