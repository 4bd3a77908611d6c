import { z } from 'zod';
import { createNearestFinder, getDistanceKm } from '../../common/geometry.js';
import { groupBy } from '../../common/group-by.js';
import { PREFECTURE_NAMES } from '../../common/prefectures.js';
import { romanizeName } from '../romanize.js';
import { createSearchKey } from '../search-key.js';
import {
  latitudeSchema,
  longitudeSchema,
  readOpenDataFile,
} from './open-data-file.js';

const STATIONS_FORMAT = {
  downloadUrl:
    'https://raw.githubusercontent.com/Seo-4d696b75/station_database/main/out/main/station.csv',
  rowSchema: z.object({
    original_name: z.string().min(1),
    name_kana: z.string().min(1),
    lat: latitudeSchema,
    lng: longitudeSchema,
    prefecture: z.coerce.number().int().min(1).max(PREFECTURE_NAMES.length),
    address: z.string(),
    closed: z.stringbool(),
  }),
};
const SAME_STATION_DISTANCE_KM = 1;
// The sign of such a station has English words or digits, which its reading cannot give.
const TRANSLATED_NAME = /[ァ-ヴー]{2}|\w|空港|^富士山駅/;

const removeSubtitle = text =>
  text.normalize('NFKC').replace(/(?<=.)\s*[(〈].*/, '');

function parseStationRow(row, municipalitiesByPrefecture) {
  const name = removeSubtitle(row.original_name);
  const reading = removeSubtitle(row.name_kana);
  const hasSuffix = name.endsWith('駅');
  const prefecture = PREFECTURE_NAMES[row.prefecture - 1];
  const localAddress = row.address.replace(prefecture, '');
  return {
    name: hasSuffix ? name : `${name}駅`,
    nameEn: `${romanizeName(name, hasSuffix ? reading.replace(/えき$/, '') : reading)} Station`,
    lat: row.lat,
    lng: row.lng,
    prefecture,
    // Wards are listed before their city, so the first match is the most specific.
    municipality: municipalitiesByPrefecture
      .get(prefecture)
      .find(municipality =>
        localAddress
          .replace(municipality.county, '')
          .startsWith(municipality.name),
      )?.name,
    aliases: [row.original_name, romanizeName(name, reading)],
    isClosed: row.closed,
  };
}

function mergeStations(bundledStation, fileStation) {
  const keepsNameEn =
    TRANSLATED_NAME.test(bundledStation.name) ||
    createSearchKey(bundledStation.nameEn) ===
      createSearchKey(fileStation.nameEn);
  return {
    ...fileStation,
    nameEn: keepsNameEn ? bundledStation.nameEn : fileStation.nameEn,
    lineCount: bundledStation.lineCount,
    aliases: [...bundledStation.aliases, ...fileStation.aliases],
  };
}

/** Returns `stations` corrected by the station database at `path`: with its new stations, and without its closed ones. */
export async function refineStations(stations, municipalities, path) {
  const municipalitiesByPrefecture = groupBy(
    municipalities,
    municipality => municipality.prefecture,
  );
  const findMunicipalities = createNearestFinder(municipalities);
  const stationsByKey = groupBy(stations, station =>
    createSearchKey(station.name),
  );
  const rows = await readOpenDataFile(path, STATIONS_FORMAT);

  // Closed rows go first, so that an open station at the same site takes precedence.
  for (const row of rows.toSorted(
    (first, second) => second.closed - first.closed,
  )) {
    const station = parseStationRow(row, municipalitiesByPrefecture);
    station.municipality ??= findMunicipalities(station, {
      maxCount: 1,
      isMatch: ({ prefecture }) => prefecture === station.prefecture,
    })[0].name;
    const key = createSearchKey(station.name);
    const [nearest, ...others] = (stationsByKey.get(key) ?? []).toSorted(
      (first, second) =>
        getDistanceKm(first, station) - getDistanceKm(second, station),
    );
    const isKnown =
      nearest && getDistanceKm(nearest, station) < SAME_STATION_DISTANCE_KM;
    stationsByKey.set(
      key,
      isKnown
        ? [mergeStations(nearest, station), ...others]
        : [...(stationsByKey.get(key) ?? []), { ...station, lineCount: 1 }],
    );
  }
  return [...stationsByKey.values()]
    .flat()
    .filter(station => !station.isClosed);
}
