import Papa from 'papaparse';
import { addDays } from '../dates.js';
import { assertNoErrors, ImportError } from '../import-error.js';
import { cleanText, quoteValue } from '../text.js';
import { findColumn } from './columns.js';
import { unescapeCell } from './formula-escape.js';

/**
 * @typedef {object} CsvRow
 * @property {string} origin The file and the row number that a spreadsheet shows.
 * @property {Record<string, unknown>} values By field name: null for an empty cell, and absent
 *   for a column that the file lacks.
 */

export const REQUIRED_FIELD_NAMES = ['name', 'lat', 'lng'];

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 20;
const MIN_COLUMN_COUNT = 2;
const OUTLET_HEADER = /コンセント|電源|充電|outlet|socket|power/i;

/**
 * @returns {CsvRow[]}
 * @throws {ImportError} Names the row, column and value of each invalid cell.
 */
export function parseCsvRows(text, { path, today, summary }) {
  const table = parseTable(text.replace(/\r\n?/g, '\n'), path);
  const headerIndex = findHeaderIndex(table, path);
  const headers = table[headerIndex];
  const columns = readColumns(headers, { path, summary });

  const rows = [];
  const errors = [];
  for (const [rowIndex, cells] of table.entries()) {
    if (rowIndex <= headerIndex || !cells.some(Boolean)) {
      continue;
    }
    const origin = `${path} row ${rowIndex + 1}`;
    if (cells.slice(headers.length).some(Boolean)) {
      errors.push(
        `${origin} has ${cells.length} cells, but the header has ${headers.length}. Quote each cell that contains the delimiter.`,
      );
      continue;
    }
    const values = {};
    for (const column of columns) {
      const cell = unescapeCell(cells[column.index] ?? '');
      const value = cell === '' ? null : column.type.parse(cell);
      const error = findValueError(column, value, today);
      if (error) {
        errors.push(
          `${origin}, column ${column.header}: ${quoteValue(cell)} ${error}.`,
        );
      }
      values[column.fieldName] = value;
    }
    rows.push({ origin, values });
  }
  assertNoErrors(errors);
  return rows;
}

function parseTable(text, path) {
  // Empty rows mislead the detection, but the second pass needs them to number the rows.
  const { delimiter } = Papa.parse(text, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: 'greedy',
    preview: 1,
  }).meta;
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  if (errors.length > 0) {
    throw new ImportError(
      `${path} row ${errors[0].row + 1}: ${errors[0].message}.`,
    );
  }
  return data.map(cells => cells.map(cleanText));
}

function findHeaderIndex(table, path) {
  const columnCounts = table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(cells => cells.filter(findColumn).length);
  const maxColumnCount = Math.max(...columnCounts);
  if (maxColumnCount < MIN_COLUMN_COUNT) {
    throw new ImportError(
      `${path} has no header in its first ${HEADER_SEARCH_ROW_COUNT} rows. Expected the columns 店名, 緯度 and 経度 (or name, lat and lng), separated by commas, semicolons or tabs.`,
    );
  }
  return columnCounts.indexOf(maxColumnCount);
}

function readColumns(headers, { path, summary }) {
  const columnsByFieldName = new Map();
  const unknownHeaders = [];
  for (const [index, header] of headers.entries()) {
    const column = findColumn(header);
    const earlierColumn = columnsByFieldName.get(column?.fieldName);
    if (earlierColumn) {
      throw new ImportError(
        `${path}: the columns ${earlierColumn.header} and ${header} both give ${column.fieldName}. Remove one.`,
      );
    }
    if (column) {
      columnsByFieldName.set(column.fieldName, { ...column, index, header });
    } else if (header) {
      unknownHeaders.push(header);
    }
  }

  // Without an outlet column every row has an outlet, so ignoring a misnamed one would list them all.
  const outletHeader = unknownHeaders.find(header =>
    OUTLET_HEADER.test(header.normalize('NFKC')),
  );
  if (outletHeader && !columnsByFieldName.has('hasOutlet')) {
    throw new ImportError(
      `${path}: the column ${quoteValue(outletHeader)} is unknown. Name it コンセント (hasOutlet) if it says whether a store has an outlet, or コンセント備考 (outletNote) if it is a note.`,
    );
  }
  if (unknownHeaders.length > 0) {
    summary.warnings.push(
      `${path}: ignored the unknown columns ${unknownHeaders.map(quoteValue).join(', ')}.`,
    );
  }
  return [...columnsByFieldName.values()];
}

function findValueError({ fieldName, type }, value, today) {
  if (value === undefined) {
    return `must be ${type.expected}`;
  }
  if (value === null) {
    return REQUIRED_FIELD_NAMES.includes(fieldName)
      ? 'must be a value, because the column is required'
      : null;
  }
  // East of Japan it can already be tomorrow.
  return fieldName === 'lastVerifiedAt' && value > addDays(today, 1)
    ? 'must not be in the future'
    : null;
}
