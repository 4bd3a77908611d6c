import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export const SAMPLE_SPOTS_FILE = new URL(
  '../data/sampleSpots.json',
  import.meta.url,
);
const BASE_MAP_FILE = new URL('../data/baseMap.json', import.meta.url);
const TOWNS_FILE = new URL('../../server/data/towns.csv.gz', import.meta.url);

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

export const readSampleSpots = () => readJson(SAMPLE_SPOTS_FILE);

export const readStations = () => readJson(BASE_MAP_FILE).stations;

/** Returns the gazetteer's named towns. Its table has no quoted cells. */
export function readTowns() {
  const [header, ...rows] = gunzipSync(readFileSync(TOWNS_FILE))
    .toString()
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','));
  const getCell = (row, columnName) => row[header.indexOf(columnName)];
  return rows
    .map(row => ({
      name: getCell(row, 'name'),
      prefecture: getCell(row, 'prefecture'),
      municipality: getCell(row, 'municipality'),
      lat: Number(getCell(row, 'lat')),
      lng: Number(getCell(row, 'lng')),
      // The town's own code comes first, then those of its large offices.
      postalCodes: getCell(row, 'postalCodes').split('|'),
    }))
    .filter(town => town.name !== '');
}
