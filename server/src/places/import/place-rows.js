import { groupBy } from '../../common/group-by.js';
import {
  listInnerKeys,
  listNameKeys,
  listPrefectureKeys,
} from './place-keys.js';
import { rankPlaces } from './place-ranking.js';

const MAJOR_PLACE_COUNT = 600;
const PREFECTURE_PLACE_COUNT = 4;
// A town with this many business postal codes is a commercial district, and ranks with stations.
const MIN_DISTRICT_BUSINESS_COUNT = 5;

function getNameKeyType(place, id) {
  if (id < MAJOR_PLACE_COUNT) {
    return 'major';
  }
  return place.placeType === 'town' &&
    place.businessCodeCount < MIN_DISTRICT_BUSINESS_COUNT
    ? 'town'
    : 'minor';
}

function createPlaceRow(
  {
    name,
    nameEn,
    prefecture,
    placeType,
    lat,
    lng,
    isApproximate = false,
    parent,
  },
  id,
) {
  const isTown = placeType === 'town';
  return {
    id,
    name: isTown ? parent.name + name : name,
    name_en: isTown
      ? [nameEn, parent.nameEn].filter(Boolean).join(', ')
      : nameEn,
    prefecture,
    place_type: placeType,
    lat,
    lng,
    is_approximate: isApproximate,
  };
}

function createKeyRows(places) {
  // A prefecture has no useful centre, so its name finds its most important places.
  const prefecturePlaces = new Set(
    [...groupBy(places, place => place.prefecture).values()].flatMap(group =>
      group.slice(0, PREFECTURE_PLACE_COUNT),
    ),
  );
  const keyRows = [];
  places.forEach((place, id) => {
    const addKeys = (keyType, keys) =>
      keys.forEach(key =>
        keyRows.push({
          key_type: keyType,
          key,
          place_id: id,
          area: place.area,
        }),
      );
    addKeys(getNameKeyType(place, id), listNameKeys(place));
    addKeys('inner', listInnerKeys(place));
    if (prefecturePlaces.has(place)) {
      addKeys('prefecture', listPrefectureKeys(place.prefecture));
    }
  });
  return keyRows;
}

function createPostalCodeRows(places, towns) {
  const townlessCodesByArea = new Map(
    towns
      .filter(town => town.name === '')
      .map(town => [town.prefecture + town.municipality, town.postalCodes]),
  );
  return places.flatMap((place, id) => {
    const postalCodes =
      place.placeType === 'municipality'
        ? townlessCodesByArea.get(place.area)
        : place.postalCodes;
    return (postalCodes ?? []).map(postalCode => ({
      postal_code: postalCode,
      place_id: id,
    }));
  });
}

/** Returns the rows of the tables `places`, `place_keys` and `postal_codes`, by column name. */
export function createTableRows(gazetteer) {
  const places = rankPlaces(gazetteer);
  return {
    placeRows: places.map(createPlaceRow),
    keyRows: createKeyRows(places),
    postalCodeRows: createPostalCodeRows(places, gazetteer.towns),
  };
}
