import { isDeepStrictEqual } from 'node:util';
import { parseClosedStoreName } from '../closed-store-name.js';
import { canShareId } from '../derivation/refresh-records.js';
import { ImportError } from '../import-error.js';
import { REASONS } from '../import-summary.js';
import { formatHoursWarning, parseCsvSchedule } from '../schedules.js';
import { quoteValue } from '../text.js';
import { selectSpotFields } from './csv-record.js';
import { formatScheduleCells } from './format-spots-csv.js';

/**
 * Compares rows that have a spot's id with that spot. A row that differs is a correction.
 *
 * @param {import('./parse-csv-rows.js').CsvRow[]} rows
 * @returns {import('../spot-sync.service.js').Edit}
 */
export function findCorrections(rows, spots, summary) {
  const spotsById = new Map(spots.map(spot => [spot.id, spot]));
  const corrections = [];
  const removedIds = [];
  for (const row of rows) {
    const { origin, values } = row;
    const spot = spotsById.get(values.id);
    if (!spot) {
      summary.addOutcome('skipped', REASONS.notListed);
      continue;
    }
    const { status, ...fields } = findChangedFields(spot, {
      ...selectSpotFields(values),
      ...parseEditedSchedule(row, spot, summary),
    });
    if (!canShareId(spot, { ...spot, ...fields })) {
      throw new ImportError(
        `${origin}: the id ${quoteValue(spot.id)} belongs to ${quoteValue(spot.name)}, which has another name and position. Give a new store another id, or none.`,
      );
    }
    if (status) {
      summary.warnings.push(
        `${origin}: ignored the status "${status}". Reports and spots:verify set the status of an existing spot.`,
      );
    }
    if (values.hasOutlet === false || parseClosedStoreName(fields.name ?? '')) {
      removedIds.push(spot.id);
    } else if (Object.keys(fields).length > 0) {
      corrections.push({ id: spot.id, origin, fields });
    } else {
      summary.addOutcome('unchanged');
    }
  }
  return { corrections, removedIds };
}

function findChangedFields(spot, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([fieldName, value]) => !isDeepStrictEqual(value, spot[fieldName]),
    ),
  );
}

function parseEditedSchedule({ origin, values }, spot, summary) {
  const currentCells = formatScheduleCells(spot);
  const {
    hours = currentCells.hours,
    closedDays = currentCells.closedDays,
    // The current note is the source text of the current hours.
    hoursNote = hours === currentCells.hours ? currentCells.hoursNote : null,
  } = values;
  if (isDeepStrictEqual({ hours, closedDays, hoursNote }, currentCells)) {
    return {};
  }
  const schedule = parseCsvSchedule({
    hoursText: hours,
    closedDaysText: closedDays,
    hoursNote,
  });
  if (hours && schedule.hours.length === 0) {
    summary.warnings.push(formatHoursWarning(origin, hours, schedule));
  }
  return schedule;
}
