import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../common/group-by.js';
import { createCsvRecord } from './csv/csv-record.js';
import { assertNoErrors } from './import-error.js';
import { REASONS } from './import-summary.js';
import { SOURCE_KINDS } from './source-record.js';
import { quoteValue } from './text.js';

/**
 * Separates the CSV rows that have a spot's id from the source's records, and removes duplicates.
 *
 * @param {Set<string>} knownSpotIds The ids of present and former spots.
 * @throws {import('./import-error.js').ImportError} If two CSV rows for one store disagree.
 */
export function classifyInput(
  { records, csvRows },
  knownSpotIds,
  { sourceName, summary },
) {
  const errors = [];
  const removeDuplicates = (items, getKey, isCsv) =>
    [...groupBy(items, getKey)].map(([key, [first, ...duplicates]]) => {
      for (const item of duplicates) {
        summary.addOutcome('skipped', REASONS.repeated);
        if (
          isCsv(item) &&
          !isDeepStrictEqual({ ...item, origin: first.origin }, first)
        ) {
          errors.push(
            `${item.origin} repeats the store ${quoteValue(key)} of ${first.origin} with other values.`,
          );
        }
      }
      return first;
    });

  const hasSpotId = row => knownSpotIds.has(row.values.id);
  const csvRecords = csvRows
    .filter(row => !hasSpotId(row))
    .map(row => createCsvRecord(row, sourceName));
  const input = {
    spotRows: removeDuplicates(
      csvRows.filter(hasSpotId),
      row => row.values.id,
      () => true,
    ),
    records: removeDuplicates(
      csvRecords.concat(records),
      record => record.key,
      record => record.kind === SOURCE_KINDS.csv,
    ),
  };
  assertNoErrors(errors);
  return input;
}
