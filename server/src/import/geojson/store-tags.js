import { parsePostalCode } from '../../common/postal-code.js';
import { parsePrefecture } from '../../common/prefectures.js';
import { parseClosedStoreName } from '../closed-store-name.js';
import { DISTANT_FUTURE, DISTANT_PAST } from '../dates.js';
import { findChain } from '../find-chain.js';
import { createMatchKey, normalizeLine } from '../text.js';
import {
  isChargingPoint,
  isOtherChargingService,
  readOutletTags,
} from './outlet-tags.js';

const CATEGORIES_BY_AMENITY = new Map([
  ['cafe', 'cafe'],
  ['fast_food', 'fast_food'],
  ['food_court', 'fast_food'],
  ['restaurant', 'family_restaurant'],
]);
const UNNAMED_CHARGING_POINT = {
  name: '充電スポット',
  nameEn: 'Charging station',
};

// In the order of a Japanese address, after the prefecture and before the numbers.
const LOCALITY_TAG_NAMES = [
  'addr:county',
  'addr:city',
  'addr:suburb',
  'addr:quarter',
  'addr:neighbourhood',
  'addr:street',
];

// A date tag may stop at the year or month. Such text still compares correctly with a full date.
const PARTIAL_DATE = /^\d{4}(-\d{2}){0,2}/;

/**
 * Reads the OpenStreetMap tags that All The Places also uses.
 *
 * @returns {object | null} Fields of a source record, or null if the feature is not a store, such
 *   as a car park named after one.
 */
export function readStoreTags(tags) {
  const outlet = readOutletTags(tags);
  const names = readNames(tags);
  const isStore =
    outlet.hasOutlet !== null ||
    (tags.amenity ? CATEGORIES_BY_AMENITY.has(tags.amenity) : hasBrand(tags));
  const isDisused = tags['disused:amenity'] && !tags.amenity;
  if (!isStore || isDisused || !names || isOtherChargingService(tags)) {
    return null;
  }
  return {
    category: findChain(names)?.category ?? readCategory(tags),
    hasWifi: readWifi(tags),
    hoursText: tags.opening_hours,
    hoursCheckDate: readDate(
      tags['check_date:opening_hours'] ?? tags.check_date,
    ),
    openingDate:
      tags.opening_date === 'yes'
        ? DISTANT_FUTURE
        : readDate(tags.opening_date ?? tags.start_date),
    endDate: tags.end_date === 'yes' ? DISTANT_PAST : readDate(tags.end_date),
    ...names,
    ...parseClosedStoreName(names.name),
    ...outlet,
    ...readAddress(tags),
  };
}

function hasBrand(tags) {
  return Boolean(tags.brand ?? tags['brand:wikidata']);
}

/** Either tag can already contain the other. */
function joinNames(baseName, branch) {
  const [baseKey, branchKey] = [baseName, branch].map(createMatchKey);
  if (baseKey.includes(branchKey)) {
    return baseName;
  }
  return branchKey.includes(baseKey) ? branch : `${baseName} ${branch}`;
}

function readNames(tags) {
  const baseName = tags.name ?? tags['name:ja'] ?? tags.brand;
  if (!baseName) {
    return isChargingPoint(tags) ? UNNAMED_CHARGING_POINT : null;
  }
  const { branch } = tags;
  return {
    name: normalizeLine(branch ? joinNames(baseName, branch) : baseName),
    nameEn: tags['name:en'] ?? tags['brand:en'],
    branch,
    brand: tags.brand,
    wikidataId: tags['brand:wikidata'],
  };
}

function readCategory(tags) {
  const isIndependentRestaurant =
    tags.amenity === 'restaurant' && !hasBrand(tags);
  return isIndependentRestaurant
    ? null
    : CATEGORIES_BY_AMENITY.get(tags.amenity);
}

function readAddress(tags) {
  const prefecture = parsePrefecture(
    tags['addr:province'] ?? tags['addr:state'],
  );
  const address = tags['addr:full'] ?? joinAddressParts(prefecture, tags);
  return {
    address: normalizeLine(address) || null,
    prefecture,
    postalCode: tags['addr:postcode'] && parsePostalCode(tags['addr:postcode']),
  };
}

function joinAddressParts(prefecture, tags) {
  const streetAddress =
    tags['@addr:street_address'] ??
    tags['addr:street_address'] ??
    [tags['addr:block_number'], tags['addr:housenumber']]
      .filter(Boolean)
      .join('-');
  const localities = [
    prefecture,
    ...LOCALITY_TAG_NAMES.map(tagName => tags[tagName]),
  ];
  return (
    localities.filter(part => part && !streetAddress.includes(part)).join('') +
    streetAddress
  );
}

function readWifi({ internet_access: access = '' }) {
  if (/wlan|wifi|yes/.test(access)) {
    return true;
  }
  return access === 'no' ? false : null;
}

function readDate(text = '') {
  return PARTIAL_DATE.exec(text)?.[0];
}
