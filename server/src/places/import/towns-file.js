import { z } from 'zod';
import { getMedianPoint } from '../../common/geometry.js';
import { groupBy } from '../../common/group-by.js';
import { removeWardName } from '../area-names.js';
import { createSearchKey, createTownKey } from '../search-key.js';
import {
  latitudeSchema,
  longitudeSchema,
  readOpenDataFile,
} from './open-data-file.js';

const TOWNS_FORMAT = {
  downloadUrl: 'https://geolonia.github.io/japanese-addresses/latest.csv',
  rowSchema: z.object({
    都道府県名: z.string(),
    市区町村名: z.string(),
    大字町丁目名: z.string(),
    '小字・通称名': z.string(),
    緯度: z.literal('').or(latitudeSchema),
    経度: z.literal('').or(longitudeSchema),
  }),
};
const BLOCK_SUFFIX = /[一二三四五六七八九十]+丁目?$/;
const MIN_PARENT_KEY_LENGTH = 2;

/** Japan Post's town is a 大字 with all of its 丁目, or a 大字 followed by one of its 小字. */
function groupPointsByTownKey(rows) {
  const points = rows.flatMap(row => {
    const townKey = createTownKey(row.大字町丁目名);
    const keys = new Set([townKey, townKey.replace(BLOCK_SUFFIX, '')]);
    if (row['小字・通称名'] !== '') {
      keys.add(townKey + createTownKey(row['小字・通称名']));
    }
    return [...keys].map(key => ({ key, lat: row.緯度, lng: row.経度 }));
  });
  return groupBy(points, point => point.key);
}

function findMunicipalityRows({ prefecture, county, name }, rowsByAreaKey) {
  const rows = [county + name, name]
    .map(fullName => rowsByAreaKey.get(createSearchKey(prefecture + fullName)))
    .find(Boolean);
  if (rows) {
    return rows;
  }
  // A file that predates a reorganization of wards has the towns under other wards of the city.
  const cityKey = createSearchKey(prefecture + removeWardName(name));
  return [...rowsByAreaKey].flatMap(([areaKey, areaRows]) =>
    areaKey.startsWith(cityKey) ? areaRows : [],
  );
}

/** A town that the file lacks lies near the town that starts its name, as 平泉寺町経塚 is in 平泉寺町. */
function locateTown(town, pointsByTownKey) {
  const townKey = createTownKey(town.name);
  const minKeyLength = town.isApproximate
    ? Math.min(MIN_PARENT_KEY_LENGTH, townKey.length)
    : townKey.length;
  for (let keyLength = townKey.length; keyLength >= minKeyLength; keyLength--) {
    const points = pointsByTownKey.get(townKey.slice(0, keyLength));
    if (points) {
      return {
        ...town,
        ...getMedianPoint(points),
        isApproximate: keyLength < townKey.length,
      };
    }
  }
  return town;
}

/** Returns `towns` with the coordinates from Geolonia's address file at `path`. */
export async function refineTowns(towns, municipalities, path) {
  const rows = await readOpenDataFile(path, TOWNS_FORMAT);
  const rowGroups = groupBy(
    rows.filter(row => row.緯度 !== '' && row.経度 !== ''),
    row => row.都道府県名 + row.市区町村名,
  );
  const rowsByAreaKey = new Map(
    [...rowGroups].map(([area, areaRows]) => [createSearchKey(area), areaRows]),
  );
  const townsByArea = groupBy(
    towns,
    town => town.prefecture + town.municipality,
  );

  return municipalities.flatMap(municipality => {
    const areaTowns = townsByArea.get(
      municipality.prefecture + municipality.name,
    );
    if (!areaTowns) {
      return [];
    }
    const pointsByTownKey = groupPointsByTownKey(
      findMunicipalityRows(municipality, rowsByAreaKey),
    );
    return areaTowns.map(town => locateTown(town, pointsByTownKey));
  });
}
