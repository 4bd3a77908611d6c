import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { gzipSync } from 'node:zlib';
import Papa from 'papaparse';

const REPOSITORY_ROOT = new URL('../../../', import.meta.url);

/** Loads the JSON and CommonJS files of the data packages. */
export const requirePackage = createRequire(import.meta.url);

export function readOverrides(tableName) {
  const url = new URL(`../overrides/${tableName}.csv`, import.meta.url);
  return Papa.parse(readFileSync(url, 'utf8'), {
    header: true,
    delimiter: ',',
    comments: '#',
    skipEmptyLines: true,
  }).data;
}

export const parsePoint = row => ({
  lat: Number(row.lat),
  lng: Number(row.lng),
});

function writeOutput(relativePath, bytes) {
  writeFileSync(new URL(relativePath, REPOSITORY_ROOT), bytes);
  console.log(`${relativePath}: ${bytes.length} bytes`);
}

export function writeJson(relativePath, value) {
  writeOutput(relativePath, Buffer.from(`${JSON.stringify(value)}\n`));
}

export function writeGazetteerTable(tableName, rows, fields) {
  const data = rows.map(row =>
    fields.map(field => [row[field]].flat().join('|')),
  );
  writeOutput(
    `server/data/${tableName}.csv.gz`,
    gzipSync(Papa.unparse({ fields, data }, { newline: '\n' }), { level: 9 }),
  );
}
