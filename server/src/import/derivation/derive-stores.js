import { createHash } from 'node:crypto';
import { REASONS } from '../import-summary.js';
import { comparePrecedence } from '../source-record.js';
import { deriveSpotFields, findSkipReason } from './derive-spot.js';
import { groupRecords } from './group-records.js';

const ID_DIGIT_COUNT = 11;

/**
 * @typedef {object} Store
 * @property {import('../source-record.js').SourceRecord[]} records Best first.
 * @property {string | null} id Null for a store that has never been a spot.
 * @property {string | null} skipReason Why the store is not a spot.
 * @property {object | null} fields Its Spot fields, if it is a spot.
 */

/**
 * Groups all source records into stores. A store keeps an id that one of its records has.
 *
 * @param {{spotIds: Set<string>, derivedFieldsById: Map<string, object>}} snapshot
 * @returns {Store[]}
 */
export function deriveStores(
  allRecords,
  { spotIds, derivedFieldsById },
  context,
) {
  const isRemoved = id => derivedFieldsById.has(id) && !spotIds.has(id);
  const isInsertedBySql = id => spotIds.has(id) && !derivedFieldsById.has(id);
  const ownersById = findIdOwners(allRecords);
  const usedIds = new Set([...spotIds, ...ownersById.keys()]);

  return groupRecords(allRecords).map(records => {
    const ownIds = records
      .filter(
        record =>
          ownersById.get(record.spotId) === record &&
          !isInsertedBySql(record.spotId),
      )
      .map(record => record.spotId);
    const sourceReason = findSkipReason(records, context.today);
    const id =
      ownIds.find(isRemoved) ??
      ownIds.find(ownId => spotIds.has(ownId)) ??
      ownIds[0] ??
      (sourceReason ? null : reserveSpotId(records[0], usedIds));
    const skipReason = isRemoved(id) ? REASONS.removed : sourceReason;
    return {
      records,
      id,
      skipReason,
      fields: skipReason ? null : deriveSpotFields(records, context),
    };
  });
}

/** When a spot's records split into two stores, the id follows the best of them. */
function findIdOwners(records) {
  return new Map(
    records
      .filter(record => record.spotId)
      .sort((left, right) => comparePrecedence(right, left))
      .map(record => [record.spotId, record]),
  );
}

/** A store that is deleted and imported again gets the same id, so favourites find it again. */
function reserveSpotId({ name, lat, lng }, usedIds) {
  for (let attempt = 0; ; attempt++) {
    const digest = createHash('sha256')
      .update([name, lat, lng, attempt].join())
      .digest('hex');
    // The letter keeps a spreadsheet from reading the id as a number.
    const id = `s${digest.slice(0, ID_DIGIT_COUNT)}`;
    if (!usedIds.has(id)) {
      usedIds.add(id);
      return id;
    }
  }
}
