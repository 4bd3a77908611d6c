import {
  getDistanceKm,
  roundCoordinate,
} from '../../../server/src/common/geometry.js';
import { groupBy } from '../../../server/src/common/group-by.js';
import { PREFECTURE_NAMES } from '../../../server/src/common/prefectures.js';
import { createSearchKey } from '../../../server/src/places/search-key.js';
import { parsePoint, readOverrides, requirePackage } from './files.js';

const SAME_STATION_DISTANCE_KM = 0.7;

/** 押上〈スカイツリー前〉 is 押上 with an alias, and the tram stop 広島駅 is part of 広島. */
function parseStop({ name, location }) {
  const [mainName, subtitle] = name.ja.normalize('NFKC').split(/[(〈)〉]/);
  return {
    name: mainName.replace(/駅$/, ''),
    aliases: subtitle?.length > 1 ? [subtitle] : [],
    lat: roundCoordinate(location.lat),
    lng: roundCoordinate(location.lng),
  };
}

function removeClosedSections(railLines) {
  for (const { lineName, firstStation, lastStation } of readOverrides(
    'closed-sections',
  )) {
    const stops = railLines.find(line => line.name === lineName)?.stops ?? [];
    const indexes = [firstStation, lastStation].map(name =>
      stops.findIndex(stop => stop.name === name),
    );
    if (indexes.includes(-1)) {
      throw new Error(
        `closed-sections.csv: ${lineName} has no section from ${firstStation} to ${lastStation}.`,
      );
    }
    stops.splice(Math.min(...indexes), Math.abs(indexes[1] - indexes[0]) + 1);
  }
}

/** The package lists a line once for each prefecture that it serves. */
export function readRailLines() {
  const lineGroups = groupBy(
    requirePackage('japan-train-data').lines,
    line => line.id,
  );
  const railLines = [...lineGroups.values()].map(lines => ({
    name: lines[0].name.ja,
    prefectures: lines.map(line => PREFECTURE_NAMES[line.prefecture.id - 1]),
    stops: lines[0].stations.map(parseStop),
  }));
  removeClosedSections(railLines);
  return railLines;
}

/** The source lists each section of a long line, and each route of a tramway, as a line. */
const getLineGroupKey = lineName =>
  /系統|^広電/.test(lineName) ? 'tramway' : lineName.split(/[(（]/)[0];

/** Groups the stops that have one name and are one station. */
export function groupStops(stops) {
  return [
    ...groupBy(stops, stop => createSearchKey(stop.name)).values(),
  ].flatMap(clusterStops);
}

function clusterStops(sameNameStops) {
  const clusters = [];
  for (const stop of sameNameStops) {
    const cluster = clusters.find(
      ([first]) => getDistanceKm(first, stop) < SAME_STATION_DISTANCE_KM,
    );
    if (cluster) {
      cluster.push(stop);
    } else {
      clusters.push([stop]);
    }
  }
  return clusters;
}

/** Merges the stops of one station. `candidatePrefectures` are those that all of its lines serve. */
export function collectStations(railLines) {
  const stops = railLines.flatMap(line =>
    line.stops.map(stop => ({ ...stop, line })),
  );
  const stations = groupStops(stops).map(cluster => ({
    name: cluster[0].name,
    lat: cluster[0].lat,
    lng: cluster[0].lng,
    aliases: cluster.flatMap(stop => stop.aliases),
    lineCount: new Set(cluster.map(stop => getLineGroupKey(stop.line.name)))
      .size,
    candidatePrefectures: PREFECTURE_NAMES.filter(prefecture =>
      cluster.every(stop => stop.line.prefectures.includes(prefecture)),
    ),
  }));
  const addedStations = readOverrides('added-stations').map(row => ({
    name: row.name,
    ...parsePoint(row),
    aliases: [],
    lineCount: 1,
    candidatePrefectures: [row.prefecture],
  }));
  return [...stations, ...addedStations];
}
