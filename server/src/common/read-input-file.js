import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

/** Returns a file's bytes. A path that ends in `.gz` is decompressed, to at most `maxByteCount`. */
export async function readInputFile(path, maxByteCount) {
  const bytes = await readFile(path);
  return path.endsWith('.gz')
    ? gunzipSync(bytes, { maxOutputLength: maxByteCount })
    : bytes;
}
