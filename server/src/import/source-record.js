import { roundCoordinate } from '../common/geometry.js';

/** In order of precedence. */
export const SOURCE_KINDS = {
  csv: 'csv',
  allThePlaces: 'all_the_places',
  openStreetMap: 'open_street_map',
};

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 2000;

// About 1 cm. A spreadsheet saves this many decimals without rounding them.
const COORDINATE_DECIMAL_COUNT = 7;

/** What one source says about one store. Null means that the source does not say. */
export class SourceRecord {
  kind;
  sourceName;
  key;
  name;
  lat;
  lng;
  // The file and row of a record in the running import. It is not stored.
  origin = null;
  spotId = null;
  nameEn = null;
  branch = null;
  brand = null;
  wikidataId = null;
  category = null;
  address = null;
  postalCode = null;
  prefecture = null;
  isInsideGate = null;
  hasOutlet = null;
  hasChainOutlet = null;
  outletNote = null;
  pcFriendly = null;
  hasWifi = null;
  hoursText = null;
  closedDaysText = null;
  hoursNote = null;
  hoursCheckDate = null;
  openingDate = null;
  endDate = null;
  lastVerifiedAt = null;
  // The Spot fields in a row that `spots:export` wrote from another database.
  exportedFields = null;

  /** Assigns the defined values of each argument in turn. */
  constructor(...fieldSets) {
    for (const fields of fieldSets) {
      for (const fieldName in fields) {
        if (fields[fieldName] !== undefined) {
          this[fieldName] = fields[fieldName];
        }
      }
    }
    this.lat = roundCoordinate(this.lat, COORDINATE_DECIMAL_COUNT);
    this.lng = roundCoordinate(this.lng, COORDINATE_DECIMAL_COUNT);
    this.key ??= createPositionKey(this);
  }
}

/** The key of a record that has no id in its source. */
export function createPositionKey({ name, lat, lng }) {
  return `${name}@${lat},${lng}`;
}

const KIND_ORDER = Object.values(SOURCE_KINDS);
const compareText = (left, right) =>
  Number(left > right) - Number(left < right);
const getDate = record => record.lastVerifiedAt ?? record.hoursCheckDate ?? '';

/** A total order, best record first, that does not depend on the order of imports. */
export function comparePrecedence(left, right) {
  return (
    KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind) ||
    Boolean(right.branch) - Boolean(left.branch) ||
    compareText(getDate(right), getDate(left)) ||
    compareText(left.sourceName, right.sourceName) ||
    compareText(left.key, right.key)
  );
}
