import { getDistanceKm } from '../../common/geometry.js';
import { findChain } from '../find-chain.js';
import { ImportError } from '../import-error.js';
import { REASONS } from '../import-summary.js';
import {
  createPositionKey,
  SOURCE_KINDS,
  SourceRecord,
} from '../source-record.js';
import {
  hasSameChainOrName,
  hasSameName,
  SAME_STORE_KM,
} from './group-records.js';
import { pairNearest } from './pair-nearest.js';

const MAX_PRUNED_SHARE = 1 / 5;
const MAX_RENAMED_STORE_KM = 1;
const SAME_POSITION_KM = 0.001;

/** False when an id has passed to another store, as a row number does when rows are inserted. */
export function canShareId(left, right) {
  return (
    hasSameName(left, right) ||
    getDistanceKm(left, right) <= MAX_RENAMED_STORE_KM
  );
}

/**
 * Returns one source's records after an import. Each incoming record has the spot id of the
 * stored record that it replaces.
 */
export function refreshRecords(
  storedRecords,
  { records: incomingRecords, spotRows },
  { shouldPrune, spotIds, summary },
) {
  const { replacedRecords, missingRecords } = matchRecords(
    storedRecords,
    incomingRecords,
    shouldPrune,
  );
  const records = [];
  for (const record of incomingRecords) {
    if (canAffectSpot(record)) {
      const spotId = record.spotId ?? replacedRecords.get(record)?.spotId;
      records.push(new SourceRecord(record, { spotId }));
    } else {
      summary.addOutcome('skipped', REASONS.noEvidence);
    }
  }

  const listedSpotIds = new Set(spotRows.map(row => row.values.id));
  const keptRecords = missingRecords.filter(
    record => !shouldPrune || listedSpotIds.has(record.spotId),
  );
  assertPrunedShare(
    storedRecords,
    [...replacedRecords.values(), ...keptRecords],
    spotIds,
  );
  const incomingKeys = new Set(incomingRecords.map(record => record.key));
  return records.concat(
    keptRecords.map(record =>
      incomingKeys.has(record.key)
        ? new SourceRecord(record, { key: createPositionKey(record) })
        : record,
    ),
  );
}

/** Most of OpenStreetMap is independent stores without an outlet tag, which are not worth storing. */
function canAffectSpot(record) {
  return (
    record.kind !== SOURCE_KINDS.openStreetMap ||
    record.hasOutlet !== null ||
    findChain(record)
  );
}

/** Keys change when a row without an ID moves, or when a node is mapped again as a building. */
function matchRecords(storedRecords, incomingRecords, shouldPrune) {
  const replacedRecords = new Map();
  const missingByKey = new Map(
    storedRecords.map(record => [record.key, record]),
  );
  const getUnmatchedRecords = () =>
    incomingRecords.filter(record => !replacedRecords.has(record));
  const addMatches = pairs => {
    for (const [record, storedRecord] of pairs) {
      replacedRecords.set(record, storedRecord);
      missingByKey.delete(storedRecord.key);
    }
  };
  const pairByKey = isMatch =>
    getUnmatchedRecords()
      .map(record => [record, missingByKey.get(record.key)])
      .filter(
        ([record, storedRecord]) =>
          storedRecord && isMatch(record, storedRecord),
      );
  const pairByPosition = (maxDistanceKm, isMatch) =>
    pairNearest(
      getUnmatchedRecords(),
      [...missingByKey.values()],
      maxDistanceKm,
      isMatch,
    );

  addMatches(pairByKey(hasSameName));
  addMatches(pairByPosition(SAME_STORE_KM, hasSameName));
  addMatches(pairByKey(canShareId));
  addMatches(
    pairByPosition(
      SAME_POSITION_KM,
      (record, storedRecord) =>
        record.key === createPositionKey(record) &&
        hasSameChainOrName(record, storedRecord),
    ),
  );
  // In a partial file, a record with another name can be a neighbour of the stored one.
  if (shouldPrune) {
    addMatches(pairByPosition(SAME_STORE_KM, hasSameChainOrName));
    addMatches(pairByPosition(SAME_POSITION_KM, () => true));
  }
  return { replacedRecords, missingRecords: [...missingByKey.values()] };
}

function assertPrunedShare(storedRecords, remainingRecords, spotIds) {
  const countSpots = records =>
    new Set(records.map(record => record.spotId).filter(id => spotIds.has(id)))
      .size;
  const spotCount = countSpots(storedRecords);
  const prunedCount = spotCount - countSpots(remainingRecords);
  if (prunedCount > spotCount * MAX_PRUNED_SHARE) {
    throw new ImportError(
      `--prune would remove ${prunedCount} of this source's ${spotCount} spots, which is more than a fifth. Pass all of the source's files, or run spots:remove --source first.`,
    );
  }
}
