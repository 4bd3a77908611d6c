import { createNearestFinder } from '../../../server/src/common/geometry.js';
import { groupBy } from '../../../server/src/common/group-by.js';
import { createSearchKey } from '../../../server/src/places/search-key.js';

const NEARBY_MUNICIPALITY_COUNT = 4;
// A name that few municipalities have still identifies one whose centre is not among the nearest.
const RARE_NAME_MUNICIPALITY_COUNT = 14;
const MAX_RARE_NAME_COUNT = 12;
const MAX_CENTER_DISTANCE_KM = 45;

/** Removes the affixes that neighbouring towns and stations add to one name: 西新宿 and 新宿三丁目 give 新宿. */
export function getNameStem(key) {
  return key
    .replace(/(?<=..)[一二三四五六七八九十]+(丁目|条).*$/, '')
    .replace(
      /(?<=..)(駅[前東西南北]?|本町|中央|温泉|公園|[東西南北中]?町|[東西南北前口])$/,
      '',
    )
    .replace(/^[東西南北上中下新元](?=..)/, '');
}

function listNameKeys({ name, towns }) {
  const keys = towns.flatMap(town => [
    town.key,
    getNameStem(town.key),
    town.key.split('町')[0],
    createSearchKey(town.nameEn),
  ]);
  return [
    ...new Set([
      ...keys,
      createSearchKey(name),
      createSearchKey(name.slice(0, -1)),
    ]),
  ];
}

/**
 * Estimates the prefecture and municipality of each named point, since no source has boundaries:
 * a nearby municipality with a town of that name, or else that of the nearest point assigned so.
 */
export function assignMunicipalities(namedPoints, allMunicipalities) {
  const municipalities = allMunicipalities.filter(
    ({ towns }) => towns.length > 0,
  );
  const findMunicipalities = createNearestFinder(municipalities);
  const entriesByKey = groupBy(
    municipalities.flatMap(municipality =>
      listNameKeys(municipality).map(key => ({ key, municipality })),
    ),
    entry => entry.key,
  );
  const createPrefectureFilter = point => candidate =>
    point.candidatePrefectures.includes(candidate.prefecture);

  function findByKey(point, key) {
    const entries = entriesByKey.get(key) ?? [];
    return findMunicipalities(point, {
      maxCount:
        entries.length > MAX_RARE_NAME_COUNT
          ? NEARBY_MUNICIPALITY_COUNT
          : RARE_NAME_MUNICIPALITY_COUNT,
      maxDistanceKm: MAX_CENTER_DISTANCE_KM,
    })
      .filter(createPrefectureFilter(point))
      .find(candidate =>
        entries.some(entry => entry.municipality === candidate),
      );
  }

  const points = namedPoints.map(point => {
    const key = createSearchKey(point.name);
    const match = findByKey(point, key) ?? findByKey(point, getNameStem(key));
    return {
      ...point,
      prefecture: match?.prefecture,
      municipality: match?.name,
    };
  });
  const findAssignedPoints = createNearestFinder([
    ...municipalities.map(center => ({ ...center, municipality: center.name })),
    ...points.filter(point => point.municipality),
  ]);
  return points.map(point => {
    const [{ prefecture, municipality }] = point.municipality
      ? [point]
      : findAssignedPoints(point, {
          maxCount: 1,
          isMatch: createPrefectureFilter(point),
        });
    return { ...point, prefecture, municipality };
  });
}
