import { stat } from 'node:fs/promises';
import { readInputFile } from '../common/read-input-file.js';
import { parseCsvRows } from './csv/parse-csv-rows.js';
import { parseGeoJsonRecords } from './geojson/parse-geojson-records.js';
import { ImportError } from './import-error.js';

export const MAX_INPUT_MEGABYTES = 200;
// A CSV has several times more stores in a megabyte than GeoJSON.
export const MAX_CSV_MEGABYTES = 25;

/**
 * Returns the GeoJSON files' records and the CSV files' rows. Only the database can tell whether
 * a row is a record or a correction.
 */
export async function readSourceFiles(
  paths,
  { sourceName, encoding, today, summary, onProgress },
) {
  await assertFileSizes(paths);
  let byteCount = 0;
  let records = [];
  let csvRows = [];
  for (const path of paths) {
    onProgress(`Reading ${path}`);
    const bytes = await readInputFile(path, MAX_INPUT_MEGABYTES * 1e6).catch(
      error => throwReadError(path, error),
    );
    byteCount += bytes.length;
    assertInputSize(path, byteCount);
    const text = decodeText(path, bytes, encoding);
    if (/json(\.gz)?$/i.test(path) || /^\s*\{/.test(text)) {
      records = records.concat(
        parseGeoJsonRecords(text, { path, sourceName, summary }),
      );
    } else if (bytes.length / 1e6 > MAX_CSV_MEGABYTES) {
      throw new ImportError(
        `${path} is larger than ${MAX_CSV_MEGABYTES} MB, the limit for a CSV.`,
      );
    } else {
      csvRows = csvRows.concat(parseCsvRows(text, { path, today, summary }));
    }
  }
  return { records, csvRows };
}

function throwReadError(path, error) {
  throw new ImportError(
    error.code === 'ERR_BUFFER_TOO_LARGE'
      ? `${path} decompresses to more than ${MAX_INPUT_MEGABYTES} MB, the limit of one import.`
      : `Cannot read ${path}: ${error.message}.`,
  );
}

async function assertFileSizes(paths) {
  let byteCount = 0;
  for (const path of paths) {
    const stats = await stat(path).catch(error => throwReadError(path, error));
    if (!stats.isFile()) {
      throw new ImportError(`${path} is not a regular file.`);
    }
    byteCount += stats.size;
    assertInputSize(path, byteCount);
  }
}

function assertInputSize(lastPath, byteCount) {
  const megabytes = Math.ceil(byteCount / 1e6);
  if (megabytes > MAX_INPUT_MEGABYTES) {
    throw new ImportError(
      `${lastPath} brings the input to ${megabytes} MB; the limit of one import is ${MAX_INPUT_MEGABYTES} MB.`,
    );
  }
}

function decodeText(path, bytes, encoding) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError(
      error instanceof RangeError
        ? `--encoding "${encoding}" is not an encoding name such as utf-8, shift_jis or utf-16le.`
        : `${path} is not ${encoding} text. Pass --encoding shift_jis for Japanese Excel's "CSV", --encoding utf-16le for its "Unicode Text", and no --encoding for "CSV UTF-8" or GeoJSON. Save a workbook (.xlsx) as CSV first.`,
    );
  }
}
