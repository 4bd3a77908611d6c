import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { createErrorResponse } from './errorResponse.mjs';

const HOST = '127.0.0.1';
const BODY_LIMIT_BYTES = 8 * 1024;

function getResponse(backend, request, bodyBytes) {
  if (bodyBytes.length > BODY_LIMIT_BYTES) {
    return createErrorResponse(413, 'Request body is too large');
  }
  let body;
  try {
    body = bodyBytes.length > 0 ? JSON.parse(bodyBytes) : undefined;
  } catch {
    return createErrorResponse(422, 'Body is not valid JSON');
  }
  const url = new URL(request.url, `http://${HOST}`);
  return backend.handleRequest({
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body,
  });
}

/**
 * Serves `backend` on loopback. Assign to the returned `settings` to change `delayMs` or `fault`
 * while it runs. With a `fault`, no request reaches `backend`.
 *
 * @param {{port?: number, delayMs?: number, fault?: 'drop' | '500'}} options Port 0 selects a free port.
 */
export async function startFakeHttpServer(
  backend,
  { port = 0, delayMs = 0, fault } = {},
) {
  const settings = { delayMs, fault };

  async function sendResponse(request, response) {
    const bodyBytes = await buffer(request);
    await setTimeout(settings.delayMs, undefined, { ref: false });
    if (settings.fault === 'drop') {
      response.destroy();
      return;
    }
    const { status, body } =
      settings.fault === '500'
        ? createErrorResponse(500, 'Unexpected server error.')
        : getResponse(backend, request, bodyBytes);
    response
      .writeHead(status, { 'content-type': 'application/json; charset=utf-8' })
      .end(JSON.stringify(body));
  }

  const server = createServer((request, response) =>
    // Reading the body rejects when the client disconnects, which must not end the process.
    sendResponse(request, response).catch(error => response.destroy(error)),
  );
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${server.address().port}`,
    settings,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
