import { stat } from 'node:fs/promises';
import Papa from 'papaparse';
import { z } from 'zod';
import { JAPAN_BOUNDS } from '../../common/geometry.js';
import { OperatorError } from '../../common/operator-error.js';
import { readInputFile } from '../../common/read-input-file.js';

const MAX_FILE_MEBIBYTES = 200;
const MAX_FILE_BYTES = MAX_FILE_MEBIBYTES * 1024 * 1024;
const CSV_OPTIONS = { header: true, delimiter: ',', skipEmptyLines: 'greedy' };

const createRangeSchema = ({ min, max }) => z.coerce.number().min(min).max(max);
export const latitudeSchema = createRangeSchema(JAPAN_BOUNDS.lat);
export const longitudeSchema = createRangeSchema(JAPAN_BOUNDS.lng);

async function readText(path) {
  try {
    if ((await stat(path)).size > MAX_FILE_BYTES) {
      throw new Error(`it is larger than ${MAX_FILE_MEBIBYTES} MiB`);
    }
    const bytes = await readInputFile(path, MAX_FILE_BYTES);
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${error.message}.`, {
      cause: error,
    });
  }
}

/**
 * Returns the rows of a published CSV file, each parsed by `rowSchema`.
 *
 * @param {{rowSchema: import('zod').ZodObject, downloadUrl: string}} format
 */
export async function readOpenDataFile(path, { rowSchema, downloadUrl }) {
  const createError = problem =>
    new OperatorError(
      `${path} ${problem}. Expected the file from ${downloadUrl}`,
    );
  const text = await readText(path);
  const { fields } = Papa.parse(text, { ...CSV_OPTIONS, preview: 1 }).meta;
  const missingColumns = Object.keys(rowSchema.shape).filter(
    column => !fields.includes(column),
  );
  if (missingColumns.length > 0) {
    throw createError(`lacks the columns ${missingColumns.join(', ')}`);
  }
  const rows = [];
  Papa.parse(text, {
    ...CSV_OPTIONS,
    step: ({ data: cells }) => {
      const { data: row, error } = rowSchema.safeParse(cells);
      if (error) {
        const [column] = error.issues[0].path;
        throw createError(
          `has the invalid ${column} ${JSON.stringify(cells[column] ?? '')} in row ${rows.length + 2}`,
        );
      }
      rows.push(row);
    },
  });
  if (rows.length === 0) {
    throw createError('has no rows');
  }
  return rows;
}
