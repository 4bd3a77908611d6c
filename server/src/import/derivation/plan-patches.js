import { isDeepStrictEqual } from 'node:util';
import { getJapanDate } from '../../common/japan-time.js';
import { SOURCE_KINDS } from '../source-record.js';

// Fields in one set only make sense together, so a correction to one keeps them all.
const FIELD_SETS = [
  ['lat', 'lng'],
  ['hours', 'holidayHours', 'closedDays', 'hoursNote'],
  ...[
    'name',
    'nameEn',
    'category',
    'address',
    'postalCode',
    'prefecture',
    'isInsideGate',
    'outletEvidence',
    'outletNote',
    'pcFriendly',
    'hasWifi',
    'sourceName',
  ].map(fieldName => [fieldName]),
];

/**
 * Returns `{id, ...fields}` for each spot that a changed store or a correction updates.
 *
 * @param {object[]} spots The locked spots.
 */
export function planPatches(
  spots,
  { changedStores, corrections, derivedFieldsById, summary },
) {
  const storesById = new Map(changedStores.map(store => [store.id, store]));
  const correctionsById = new Map(
    corrections.map(correction => [correction.id, correction]),
  );
  return spots.flatMap(spot => {
    const store = storesById.get(spot.id);
    const correction = correctionsById.get(spot.id);
    const patch = {
      ...(store &&
        planRefresh(spot, store, derivedFieldsById.get(spot.id), summary)),
      ...(correction && planCorrection(spot, correction, summary)),
    };
    return Object.keys(patch).length > 0 ? [{ id: spot.id, ...patch }] : [];
  });
}

function planRefresh(spot, { fields, records }, previousFields, summary) {
  const isCsv = records.some(
    record =>
      record.kind === SOURCE_KINDS.csv &&
      record.lastVerifiedAt === fields.lastVerifiedAt,
  );
  const { patch, keptFieldNames } = createRefreshPatch(spot, {
    previousFields,
    fields,
    isCsv,
  });
  if (keptFieldNames.length > 0) {
    summary.warnings.push(
      `${spot.id} (${spot.name}) keeps its corrected ${keptFieldNames.join(', ')}, although the source has a new value. spots:restore discards its corrections.`,
    );
  }
  return patch;
}

function planCorrection(spot, { origin, fields }, summary) {
  const patch = { ...fields };
  if (
    'lastVerifiedAt' in patch &&
    !canAssignDate(spot, patch.lastVerifiedAt, true)
  ) {
    delete patch.lastVerifiedAt;
    const comparedDateName = spot.newestReportAt
      ? "the spot's newest report"
      : `the current date of the ${spot.status} spot`;
    summary.warnings.push(
      `${origin}: ignored lastVerifiedAt, which is not later than ${comparedDateName}. spots:verify resets the spot at once.`,
    );
  }
  if (Object.keys(patch).length > 0) {
    summary.corrections.push(
      `${spot.id} (${spot.name}): ${Object.keys(patch).join(', ')}`,
    );
  } else {
    summary.addOutcome('unchanged');
  }
  return patch;
}

/**
 * Merges a source's changes into a spot. A field that differs from `previousFields` is an
 * operator's correction, and stays.
 *
 * @param {object} spot The stored Spot with `newestReportAt`.
 * @returns {{patch: object, keptFieldNames: string[]}} `keptFieldNames` has the corrected fields
 *   for which the source has a new value.
 */
function createRefreshPatch(spot, { previousFields, fields, isCsv }) {
  const patch = {};
  const keptFieldNames = [];
  for (const fieldNames of FIELD_SETS) {
    const [current, previous, next] = [spot, previousFields, fields].map(
      values =>
        Object.fromEntries(
          fieldNames.map(fieldName => [fieldName, values[fieldName]]),
        ),
    );
    if (isDeepStrictEqual(next, previous) || isDeepStrictEqual(next, current)) {
      continue;
    }
    if (isDeepStrictEqual(current, previous)) {
      Object.assign(patch, next);
    } else {
      keptFieldNames.push(fieldNames[0]);
    }
  }

  const date = fields.lastVerifiedAt;
  const hasOwnDate = spot.lastVerifiedAt !== previousFields.lastVerifiedAt;
  const isNewDate =
    date !== previousFields.lastVerifiedAt &&
    (!hasOwnDate || isLater(date, spot.lastVerifiedAt));
  // The operator's verification does not cover hours that a source supplies afterwards.
  const replacesVerifiedHours =
    'hours' in patch && isLater(spot.lastVerifiedAt, date);
  if (
    (isNewDate || replacesVerifiedHours) &&
    canAssignDate(spot, date, isCsv)
  ) {
    patch.lastVerifiedAt = date;
  }
  return { patch, keptFieldNames };
}

/**
 * Assigning `lastVerifiedAt` makes a spot active and dismisses its reports. For a reported spot,
 * only a CSV date later than the newest report may do that.
 */
function canAssignDate(spot, date, isCsv) {
  if (spot.newestReportAt) {
    return isCsv && isLater(date, getJapanDate(spot.newestReportAt));
  }
  return (
    spot.status === 'active' || (isCsv && isLater(date, spot.lastVerifiedAt))
  );
}

function isLater(date, otherDate) {
  return (date ?? '') > (otherDate ?? '');
}
