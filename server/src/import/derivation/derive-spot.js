import { findChain } from '../find-chain.js';
import { REASONS } from '../import-summary.js';
import { getRecordSchedule, hasClosures } from '../schedules.js';
import { SOURCE_KINDS } from '../source-record.js';
import { isUsableAddress } from './address-resolver.js';

const INSIDE_GATE =
  /改札内|ラッチ内|エキナカ|ゲート内|番ゲート|出発ゲート|制限エリア/;
// The source names for which the app shows the ODbL notice.
const OSM_CREDIT = /OpenStreetMap|^osm$/i;

/**
 * Returns why a store is not a spot, or null if it is one.
 *
 * @param {import('../source-record.js').SourceRecord[]} records One store's records, best first.
 */
export function findSkipReason(records, today) {
  if (isClosed(records, today)) {
    return REASONS.closed;
  }
  const storeRecord = records.find(record => record.hasOutlet !== null);
  if (storeRecord) {
    return storeRecord.hasOutlet ? null : REASONS.noOutlet;
  }
  const hasChainOutlet =
    records.some(record => record.hasChainOutlet) ||
    findStoreChain(records)?.hasOutlet;
  return hasChainOutlet ? null : REASONS.noEvidence;
}

/** A lower source closes a store only if its information is newer than the best source's. */
function isClosed(records, today) {
  const [best] = records;
  return records
    .filter(
      record =>
        record === best ||
        (record.lastVerifiedAt ?? '') > (best.lastVerifiedAt ?? today),
    )
    .some(
      ({ endDate, openingDate }) =>
        (endDate ?? today) < today || (openingDate ?? today) > today,
    );
}

function findStoreChain(records) {
  return records.map(findChain).find(Boolean);
}

/** Returns a store's Spot fields, each from the first of `records` that has it. */
export function deriveSpotFields(records, context) {
  const [best] = records;
  const chain = findStoreChain(records);
  const creditedRecords = new Set([best]);
  const selectRecord = predicate => {
    const record = records.find(predicate) ?? best;
    creditedRecords.add(record);
    return record;
  };
  const selectField = fieldName =>
    selectRecord(record => record[fieldName] !== null)[fieldName];

  const { name, lat, lng } = best;
  const { address } = selectRecord(record => isUsableAddress(record.address));
  const postalCode = selectField('postalCode');
  const hoursRecord = selectRecord(record => canSupplyHours(record, best));

  const fields = {
    name,
    nameEn:
      (best.kind === SOURCE_KINDS.csv ? best.nameEn : null) ??
      chain?.nameEn ??
      selectField('nameEn'),
    category:
      best.category ?? chain?.category ?? selectField('category') ?? 'other',
    lat,
    lng,
    ...context.addressResolver.resolveAddress({
      lat,
      lng,
      address,
      postalCode,
      prefecture: best.prefecture,
    }),
    postalCode,
    isInsideGate:
      best.isInsideGate ?? hasGateKeyword(selectRecord(hasGateKeyword)),
    outletEvidence: selectField('hasOutlet') ? 'store' : 'chain',
    outletNote: selectField('outletNote'),
    pcFriendly: selectField('pcFriendly') ?? true,
    hasWifi: selectField('hasWifi') ?? chain?.hasWifi ?? null,
    ...getRecordSchedule(hoursRecord, context),
    lastVerifiedAt: best.lastVerifiedAt ?? hoursRecord.lastVerifiedAt,
  };
  return {
    ...fields,
    ...best.exportedFields,
    sourceName: formatCredit(
      records.filter(record => creditedRecords.has(record)),
    ),
  };
}

function canSupplyHours(record, best) {
  // Undated hours beside the best record's date would appear as verified.
  const lacksDate = best.lastVerifiedAt && !record.lastVerifiedAt;
  // Another record's hours would show the store as open on the best record's closed days.
  return (
    record.hoursText && !lacksDate && (record === best || !hasClosures(best))
  );
}

function hasGateKeyword({ name, address }) {
  return INSIDE_GATE.test(`${name} ${address}`);
}

function formatCredit(records) {
  const sourceNames = new Set(
    records.map(
      record => record.exportedFields?.sourceName ?? record.sourceName,
    ),
  );
  const credit = [...sourceNames].join(', ');
  const hasOsmData =
    records.some(record => record.kind === SOURCE_KINDS.openStreetMap) ||
    [...sourceNames].some(sourceName => OSM_CREDIT.test(sourceName));
  return hasOsmData && !OSM_CREDIT.test(credit)
    ? `${credit} (OpenStreetMap)`
    : credit;
}
