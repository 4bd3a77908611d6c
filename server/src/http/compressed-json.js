import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { HttpStatus } from '@nestjs/common';
import fresh from 'fresh';
import Negotiator from 'negotiator';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

/** @typedef {{gzipBytes: Buffer, etag: string}} CompressedJson A response body that can be sent many times. */

/** @returns {Promise<CompressedJson>} */
export async function compressJson(jsonText) {
  const gzipBytes = await gzip(jsonText);
  const digest = createHash('sha1').update(gzipBytes).digest('base64url');
  return { gzipBytes, etag: `W/"${digest}"` };
}

/**
 * Sends 304 when the client already has `body`, and otherwise sends it in an encoding that the client accepts.
 *
 * @param {CompressedJson} body
 */
export async function sendCompressedJson(reply, body) {
  const { request } = reply;
  reply.headers({
    etag: body.etag,
    'cache-control': 'no-cache',
    vary: 'accept-encoding',
  });
  if (
    fresh(
      { 'if-none-match': request.headers['if-none-match'] },
      { etag: body.etag },
    )
  ) {
    reply.status(HttpStatus.NOT_MODIFIED).send();
  } else if (new Negotiator(request).encoding(['gzip'])) {
    reply
      .type('application/json; charset=utf-8')
      .header('content-encoding', 'gzip')
      .send(body.gzipBytes);
  } else {
    reply
      .type('application/json; charset=utf-8')
      .send(await gunzip(body.gzipBytes));
  }
}
