import Papa from 'papaparse';
import { formatPostalCode } from '../../common/postal-code.js';
import { formatSchedule } from '../hours/format-schedule.js';
import { escapeCell } from './formula-escape.js';

// Without it, Japanese Excel decodes the file as Shift_JIS.
const BYTE_ORDER_MARK = '\ufeff';

const HEADERS = [
  'id',
  'name',
  'nameEn',
  'category',
  'lat',
  'lng',
  'postalCode',
  'prefecture',
  'address',
  'isInsideGate',
  'outletEvidence',
  'outletNote',
  'pcFriendly',
  'hasWifi',
  'hours',
  'closedDays',
  'hoursNote',
  'lastVerifiedAt',
  'sourceName',
  'status',
];

/** Returns the text of a spot's three schedule columns, with null for an empty cell. */
export function formatScheduleCells(spot) {
  const { hoursText, closedDaysText } = formatSchedule(spot);
  return {
    hours: hoursText || null,
    closedDays: closedDaysText || null,
    hoursNote: spot.hoursNote,
  };
}

export function formatSpotsCsv(spots) {
  const rows = spots.map(spot => {
    const values = {
      ...spot,
      ...formatScheduleCells(spot),
      postalCode: spot.postalCode && formatPostalCode(spot.postalCode),
    };
    return HEADERS.map(header => escapeCell(String(values[header] ?? '')));
  });
  // A spreadsheet that splits at semicolons or tabs must not find a formula inside a cell.
  const text = Papa.unparse([HEADERS, ...rows], {
    quotes: cell => /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
