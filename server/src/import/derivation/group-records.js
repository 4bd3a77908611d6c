import { createNearestFinder } from '../../common/geometry.js';
import { groupBy } from '../../common/group-by.js';
import { findChain } from '../find-chain.js';
import { comparePrecedence, SOURCE_KINDS } from '../source-record.js';
import { createMatchKey } from '../text.js';
import { pairNearest } from './pair-nearest.js';

export const SAME_STORE_KM = 0.15;
const OSM_DUPLICATE_KM = 0.05;

export function hasSameName(left, right) {
  return createMatchKey(left.name) === createMatchKey(right.name);
}

export function hasSameChainOrName(left, right) {
  const chainKey = getChainKey(left);
  return (
    (chainKey !== null && chainKey === getChainKey(right)) ||
    (left.wikidataId !== null && left.wikidataId === right.wikidataId) ||
    hasSameName(left, right)
  );
}

function getChainKey(record) {
  return (
    findChain(record)?.nameEn ?? (record.brand && createMatchKey(record.brand))
  );
}

/**
 * Returns the records of each store, best first. A record is compared only with a store's first
 * record, so matches are never transitive.
 */
export function groupRecords(records) {
  const isOsm = record => record.kind === SOURCE_KINDS.openStreetMap;
  // OpenStreetMap is one source, whatever names its extracts were imported under.
  const recordsBySource = groupBy(
    records.toSorted(comparePrecedence),
    record =>
      isOsm(record) ? record.kind : `${record.kind}:${record.sourceName}`,
  );

  const groups = [];
  for (const sourceRecords of recordsBySource.values()) {
    const singleGroups = sourceRecords.map(record => ({
      lat: record.lat,
      lng: record.lng,
      records: [record],
    }));
    const sourceGroups = isOsm(sourceRecords[0])
      ? mergeOsmDuplicates(singleGroups)
      : singleGroups;
    const matches = pairNearest(
      sourceGroups,
      groups,
      SAME_STORE_KM,
      isSameStore,
    );
    for (const group of sourceGroups) {
      if (matches.has(group)) {
        matches.get(group).records.push(...group.records);
      } else {
        groups.push(group);
      }
    }
  }
  return groups.map(group => group.records.sort(comparePrecedence));
}

function isSameStore(leftGroup, rightGroup) {
  return hasSameChainOrName(leftGroup.records[0], rightGroup.records[0]);
}

function mergeOsmDuplicates(singleGroups) {
  const findNearest = createNearestFinder(singleGroups);
  const keptGroups = new Set();
  for (const group of singleGroups) {
    const [record] = group.records;
    const original = findNearest(group, {
      maxDistanceKm: OSM_DUPLICATE_KM,
    }).find(
      other =>
        keptGroups.has(other) &&
        isSameStore(group, other) &&
        !other.records.some(otherRecord => hasOtherBranch(record, otherRecord)),
    );
    if (original) {
      original.records.push(record);
    } else {
      keptGroups.add(group);
    }
  }
  return [...keptGroups];
}

function hasOtherBranch(left, right) {
  const getBranchKey = ({ branch }) =>
    createMatchKey(branch).replace(/店$/, '');
  return (
    left.branch && right.branch && getBranchKey(left) !== getBranchKey(right)
  );
}
