import { groupBy } from '../../../server/src/common/group-by.js';
import { readAirports } from './airports.js';
import { buildBaseMap, buildJapanOutline } from './base-map.js';
import { writeGazetteerTable, writeJson } from './files.js';
import { readPostalMunicipalities } from './japan-post.js';
import { assignMunicipalities } from './municipality-assignment.js';
import { locateMunicipalities } from './municipality-points.js';
import { collectStations, readRailLines } from './railways.js';
import { readSettlements } from './settlements.js';
import {
  applyPrefectureOverrides,
  assignStationNames,
} from './station-overrides.js';
import { locateTowns } from './town-points.js';
import { createWordDictionary } from './word-dictionary.js';

const PLACE_FIELDS = ['name', 'nameEn', 'lat', 'lng', 'prefecture'];

const railLines = readRailLines();
const sourceStations = applyPrefectureOverrides(collectStations(railLines));
const settlements = readSettlements();
const municipalities = locateMunicipalities(readPostalMunicipalities(), [
  ...settlements,
  ...sourceStations,
]);
const namedPoints = assignMunicipalities(
  [
    ...sourceStations.map(point => ({ ...point, placeType: 'station' })),
    ...readAirports().map(point => ({ ...point, placeType: 'airport' })),
    ...settlements,
  ],
  municipalities,
);
const pointsByType = groupBy(namedPoints, point => point.placeType);
const stations = assignStationNames(
  pointsByType.get('station'),
  await createWordDictionary(municipalities),
);

writeJson('src/config/japanOutline.json', buildJapanOutline());
writeJson('dev/data/baseMap.json', buildBaseMap(railLines, stations));
writeGazetteerTable('municipalities', municipalities, [
  ...PLACE_FIELDS,
  'county',
  'businessCodeCount',
]);
writeGazetteerTable(
  'stations',
  stations.map(station => ({
    ...station,
    name: `${station.name}駅`,
    nameEn: `${station.nameEn} Station`,
  })),
  [...PLACE_FIELDS, 'municipality', 'lineCount', 'aliases'],
);
writeGazetteerTable('airports', pointsByType.get('airport'), [
  ...PLACE_FIELDS,
  'municipality',
  'isMajor',
  'aliases',
]);
writeGazetteerTable('towns', locateTowns(municipalities, namedPoints), [
  ...PLACE_FIELDS,
  'municipality',
  'isApproximate',
  'businessCodeCount',
  'postalCodes',
]);
