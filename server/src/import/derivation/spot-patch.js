import { isDeepStrictEqual } from 'node:util';
import { getJapanDate } from '../dates.js';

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
 * Merges a source's changes into a spot. A field that differs from `previousFields` is an
 * operator's correction, and stays.
 *
 * @param {object} spot The stored Spot with `newestReportAt`.
 * @returns {{patch: object, keptFieldNames: string[]}} `keptFieldNames` has the corrected fields
 *   for which the source has a new value.
 */
export function createRefreshPatch(spot, { previousFields, fields, isCsv }) {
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
  if (isNewDate && canAssignDate(spot, date, isCsv)) {
    patch.lastVerifiedAt = date;
  }
  return { patch, keptFieldNames };
}

/**
 * Assigning `lastVerifiedAt` makes a spot active and dismisses its reports. For a reported spot,
 * only a CSV date later than the newest report may do that.
 */
export function canAssignDate(spot, date, isCsv) {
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
