import Papa from 'papaparse';
import { addDays } from '../dates.js';
import { assertNoErrors, ImportError } from '../import-error.js';
import { cleanText, quoteValue } from '../text.js';
import { splitRemark } from './cell-types.js';
import {
  findHeaderIndex,
  readColumns,
  REQUIRED_FIELD_NAMES,
} from './columns.js';
import { unescapeCell } from './formula-escape.js';

/**
 * @typedef {object} CsvRow
 * @property {string} origin The file and the row number that a spreadsheet shows.
 * @property {Record<string, unknown>} values By field name: null for an empty cell, and absent
 *   for a column that the file lacks.
 */

const DELIMITERS = [',', ';', '\t'];
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)$/;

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
    const { values, cellErrors } = parseCells(cells, columns, today);
    errors.push(...cellErrors.map(error => `${origin}, ${error}`));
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

function parseCells(cells, columns, today) {
  const values = {};
  const cellErrors = [];
  let outletRemark;
  for (const column of columns) {
    const cell = unescapeCell(cells[column.index] ?? '');
    const value = cell === '' ? null : column.type.parse(cell);
    const error = findCellError(column, { cell, value, today });
    if (error) {
      cellErrors.push(`column ${column.header}: ${quoteValue(cell)} ${error}.`);
    }
    values[column.fieldName] = value;
    if (column.fieldName === 'hasOutlet') {
      outletRemark = splitRemark(cell).remark;
    }
  }
  if (outletRemark) {
    values.outletNote ??= outletRemark;
  }
  return { values, cellErrors };
}

function findCellError({ fieldName, type }, { cell, value, today }) {
  if (FORMULA_ERROR.test(cell)) {
    return "must be a value, not a formula's error";
  }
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
