import { getMedianPoint } from '../../../server/src/common/geometry.js';
import { groupBy } from '../../../server/src/common/group-by.js';
import { createSearchKey } from '../../../server/src/places/search-key.js';
import { getNameStem } from './municipality-assignment.js';

// Codes with the same first 6 digits are adjacent towns; 5 digits are one delivery district.
const CODE_PREFIX_LENGTHS = [6, 5];

const findNonEmpty = lists => lists.find(list => list.length > 0);

function findSameNamePoints(town, namedPoints) {
  const keys = [town.key, createSearchKey(town.nameEn)];
  const stem = getNameStem(town.key);
  return findNonEmpty([
    namedPoints.filter(point => keys.includes(point.key)),
    namedPoints.filter(point => point.stem === stem),
  ]);
}

function findNeighborPoints(town, namedPoints, locatedTowns) {
  return findNonEmpty([
    // 日本橋室町 and 湯布院町川上 start with the name of their district or former municipality.
    namedPoints.filter(
      point => point.stem.length > 1 && town.key.startsWith(point.stem),
    ),
    ...CODE_PREFIX_LENGTHS.map(length =>
      locatedTowns.filter(({ residentialCode }) =>
        residentialCode.startsWith(town.residentialCode.slice(0, length)),
      ),
    ),
  ]);
}

function locateMunicipalityTowns(municipality, namedPoints) {
  const towns = municipality.towns.map(town => {
    const points = findSameNamePoints(town, namedPoints);
    return {
      ...town,
      prefecture: municipality.prefecture,
      municipality: municipality.name,
      ...getMedianPoint(points ?? [municipality]),
      isApproximate: !points,
    };
  });
  const locatedTowns = towns.filter(town => !town.isApproximate);
  return towns.map(town => {
    const points =
      town.isApproximate &&
      town.name &&
      findNeighborPoints(town, namedPoints, locatedTowns);
    return points ? { ...town, ...getMedianPoint(points) } : town;
  });
}

/**
 * Gives a town the point of a station or settlement with its name. Any other town is approximate:
 * the median of its neighbours, or else the centre of its municipality.
 */
export function locateTowns(municipalities, namedPoints) {
  const pointsByMunicipality = groupBy(
    namedPoints.map(point => {
      const key = createSearchKey(point.name);
      return { ...point, key, stem: getNameStem(key) };
    }),
    point => point.prefecture + point.municipality,
  );
  return municipalities.flatMap(municipality =>
    locateMunicipalityTowns(
      municipality,
      pointsByMunicipality.get(municipality.prefecture + municipality.name) ??
        [],
    ),
  );
}
