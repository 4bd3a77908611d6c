import { listMunicipalityNames, listPrefectureNames } from '../area-names.js';
import { createSearchKey, createTownKey } from '../search-key.js';

const MIN_INNER_KEY_LENGTH = 2;
const TYPE_SUFFIX = /駅$| Station$/;

const addStationSuffixes = name =>
  /^\p{ASCII}+$/u.test(name)
    ? [name, `${name} Station`, `${name} eki`]
    : [name, `${name}駅`];

function listAirportNames({ name, nameEn, aliases }) {
  const stemEn = nameEn.replace(/( International)? Airport$/, '');
  return [
    name,
    ...aliases,
    ...['Airport', 'International Airport', 'kuko', 'kokusai kuko'].map(
      suffix => `${stemEn} ${suffix}`,
    ),
  ];
}

const NAME_LISTERS = {
  station: ({ name, nameEn, aliases }) =>
    [name, nameEn, ...aliases].flatMap(text =>
      addStationSuffixes(text.replace(TYPE_SUFFIX, '')),
    ),
  airport: listAirportNames,
  municipality: listMunicipalityNames,
};

const createDistinctKeys = names =>
  [...new Set(names.map(createSearchKey))].filter(Boolean);

/** The keys of each whole name of `place`. */
export function listNameKeys(place) {
  return place.placeType === 'town'
    ? [
        ...new Set([createTownKey(place.name), createSearchKey(place.nameEn)]),
      ].filter(Boolean)
    : createDistinctKeys(NAME_LISTERS[place.placeType](place));
}

/** The keys that start inside a name, so that 渋谷 and "shibuya" find 高座渋谷駅. Towns are too many to have them. */
export function listInnerKeys({ placeType, name, nameEn, aliases = [] }) {
  if (placeType === 'town') {
    return [];
  }
  const innerNames = [name, nameEn.split(',')[0], ...aliases]
    .flatMap(fullName => {
      const text = fullName.replace(TYPE_SUFFIX, '').replace(/-[a-z]+$/, '');
      const units = /[a-z]/.test(text) ? text.split(/[ -]/) : [...text];
      return units
        .slice(1)
        .map((_unit, index) => units.slice(index + 1).join(''));
    })
    .filter(innerName => innerName.length >= MIN_INNER_KEY_LENGTH);
  return createDistinctKeys(
    placeType === 'station'
      ? innerNames.flatMap(addStationSuffixes)
      : innerNames,
  );
}

export const listPrefectureKeys = prefecture =>
  createDistinctKeys(listPrefectureNames(prefecture));
