import { createNearestFinder } from '../../common/geometry.js';
import { PREFECTURE_NAMES } from '../../common/prefectures.js';
import {
  readBundledMunicipalities,
  readBundledStations,
  readBundledTowns,
} from '../../places/bundled-gazetteer.js';

const NEAR_STATION_KM = 1;
const NAMED_MUNICIPALITY_KM = 40;
const HOUSE_NUMBER =
  /^[\d\s\p{Dash}\p{Punctuation}ー一二三四五六七八九十丁目番地号の階BF]*$/u;
const LEADING_POSTAL_CODE = /^(日本[、,]? ?)?〒? ?\d{3}-?\d{4} ?/;

/** Completes a store's address and prefecture from the bundled gazetteer. */
export class AddressResolver {
  #findStations;
  #findMunicipalities;
  #findPlaces;
  #prefecturesByPostalCode;

  static async load() {
    return new AddressResolver({
      stations: await readBundledStations(),
      municipalities: await readBundledMunicipalities(),
      towns: await readBundledTowns(),
    });
  }

  constructor({ stations, municipalities, towns }) {
    this.#findStations = createNearestFinder(stations);
    this.#findMunicipalities = createNearestFinder(municipalities);
    this.#findPlaces = createNearestFinder([...stations, ...municipalities]);
    this.#prefecturesByPostalCode = new Map(
      towns.flatMap(({ postalCodes, prefecture }) =>
        postalCodes.map(postalCode => [postalCode, prefecture]),
      ),
    );
  }

  /** Returns `{address, prefecture}`. In `store`, only `lat` and `lng` are never null. */
  resolveAddress(store) {
    const prefecture = store.prefecture ?? this.#findPrefecture(store);
    return {
      prefecture,
      address: isUsableAddress(store.address)
        ? store.address
        : `${prefecture} ${this.#findLandmarkName(store, prefecture)}付近`,
    };
  }

  #findPrefecture(store) {
    return (
      findAddressPrefecture(store.address) ??
      this.#prefecturesByPostalCode.get(store.postalCode) ??
      this.#findNamedMunicipality(store)?.prefecture ??
      this.#findPlaces(store, { maxCount: 1 })[0].prefecture
    );
  }

  #findNamedMunicipality(store) {
    return (
      store.address &&
      this.#findMunicipalities(store, {
        maxCount: 1,
        maxDistanceKm: NAMED_MUNICIPALITY_KM,
        isMatch: ({ name }) => store.address.startsWith(name),
      })[0]
    );
  }

  #findLandmarkName(store, prefecture) {
    const [station] = this.#findStations(store, {
      maxCount: 1,
      maxDistanceKm: NEAR_STATION_KM,
    });
    if (station) {
      return station.name;
    }
    const isMatch = municipality => municipality.prefecture === prefecture;
    return this.#findMunicipalities(store, { maxCount: 1, isMatch })[0].name;
  }
}

function findAddressPrefecture(address) {
  const text = address?.replace(LEADING_POSTAL_CODE, '');
  return PREFECTURE_NAMES.find(name => text?.startsWith(name));
}

/** False for null, and for text that has only a prefecture or a house number. */
export function isUsableAddress(address) {
  return (
    address !== null &&
    !HOUSE_NUMBER.test(
      address.replace(findAddressPrefecture(address) ?? '', ''),
    )
  );
}
