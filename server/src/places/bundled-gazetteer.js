import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);

const parseList = text => (text === '' ? [] : text.split('|'));
const COLUMN_PARSERS = {
  lat: Number,
  lng: Number,
  lineCount: Number,
  businessCodeCount: Number,
  isApproximate: text => text === 'true',
  isMajor: text => text === 'true',
  aliases: parseList,
  postalCodes: parseList,
};

/** data/README.md describes the columns of each table. */
async function readTable(tableName) {
  const bytes = await readFile(new URL(`${tableName}.csv.gz`, DATA_DIRECTORY));
  return Papa.parse(gunzipSync(bytes).toString(), {
    header: true,
    transform: (text, column) => COLUMN_PARSERS[column]?.(text) ?? text,
  }).data;
}

/** @returns {Promise<{name: string, nameEn: string, prefecture: string, municipality: string, lat: number, lng: number, lineCount: number, aliases: string[]}[]>} */
export const readBundledStations = () => readTable('stations');

/**
 * Includes each city with wards (札幌市) and its wards (札幌市中央区). `name` has no county.
 *
 * @returns {Promise<{name: string, nameEn: string, prefecture: string, county: string, lat: number, lng: number, businessCodeCount: number}[]>}
 */
export const readBundledMunicipalities = () => readTable('municipalities');

export const readBundledAirports = () => readTable('airports');

/** A row with an empty `name` holds the postal codes of a municipality that name no town. */
export const readBundledTowns = () => readTable('towns');
