import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setUpReportedSpot } from '../support/reported-spot.js';
import { createRequestArbitrary } from './request-arbitraries.js';
import { startServer } from './server-process.js';

const REQUEST_COUNT = 10_000;
const CONNECTION_COUNT = 4;
const CLIENT_ERROR_STATUSES = [404, 413, 422];

const spot = setUpReportedSpot();

/** Uses node:http because other clients normalize an invalid path. */
async function sendRequest(serverUrl, { body = '', headers, ...options }) {
  const request = http.request(serverUrl, {
    ...options,
    headers: { ...headers, 'content-length': Buffer.byteLength(body) },
  });
  const [response] = await once(request.end(body), 'response');
  return { statusCode: response.statusCode, bodyText: await text(response) };
}

describe('generated malformed requests', { timeout: 240_000 }, () => {
  it('each get a success or a client error in the ApiError shape', async () => {
    const server = await startServer(spot.testApp.databaseUrl, {
      TRUSTED_PROXIES: '127.0.0.1',
    });
    const property = fc.asyncProperty(
      createRequestArbitrary(spot.id),
      async request => {
        const { statusCode, bodyText } = await sendRequest(server.url, request);
        if (statusCode >= 400) {
          expect(CLIENT_ERROR_STATUSES).toContain(statusCode);
          expect(JSON.parse(bodyText)).toEqual({
            statusCode,
            error: http.STATUS_CODES[statusCode],
            message: expect.any(String),
          });
        }
      },
    );

    await Promise.all(
      Array.from({ length: CONNECTION_COUNT }, (_value, seed) =>
        fc.assert(property, {
          seed,
          numRuns: REQUEST_COUNT / CONNECTION_COUNT,
        }),
      ),
    );
    await server.http.get('/health').expect(200);
  });
});
