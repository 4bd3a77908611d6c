import { readFile, stat } from 'node:fs/promises';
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
  await assertInputSize(paths);
  let records = [];
  let csvRows = [];
  for (const path of paths) {
    onProgress(`Reading ${path}`);
    const bytes = await readFile(path).catch(throwReadError);
    const text = decodeText(path, bytes, encoding);
    if (/json$/i.test(path) || /^\s*\{/.test(text)) {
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

function throwReadError(error) {
  throw new ImportError(`Cannot read the file: ${error.message}.`);
}

async function assertInputSize(paths) {
  let megabytes = 0;
  for (const path of paths) {
    const stats = await stat(path).catch(throwReadError);
    if (!stats.isFile()) {
      throw new ImportError(`${path} is not a regular file.`);
    }
    megabytes += stats.size / 1e6;
    if (megabytes > MAX_INPUT_MEGABYTES) {
      throw new ImportError(
        `${path} brings the input to ${Math.ceil(megabytes)} MB; the limit of one import is ${MAX_INPUT_MEGABYTES} MB.`,
      );
    }
  }
}

function decodeText(path, bytes, encoding) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError(
      error instanceof RangeError
        ? `--encoding "${encoding}" is not an encoding name such as utf-8, shift_jis or utf-16le.`
        : `${path} is not ${encoding} text. Pass --encoding shift_jis for a CSV from Japanese Excel, or --encoding utf-16le for its Unicode text. Save a workbook (.xlsx) as CSV first.`,
    );
  }
}
