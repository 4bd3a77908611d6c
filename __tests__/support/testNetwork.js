import axios from 'axios';
import { createApi } from '../../src/api/api';

/**
 * Connects the real API client to `backend` without a socket. `requests` records every attempt.
 * A test replaces `respond` to delay, fail or rewrite responses.
 */
export function createTestNetwork(backend) {
  const network = {
    isConnected: true,
    requests: [],
    respond: async request => backend.handleRequest(request),
    api: createApi({ baseURL: 'http://127.0.0.1', adapter: sendRequest }),
  };

  async function sendRequest(config) {
    const url = new URL(axios.getUri(config));
    const request = {
      method: config.method.toUpperCase(),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: config.data && JSON.parse(config.data),
    };
    network.requests.push(request);
    if (!network.isConnected) {
      throw new Error('Network Error');
    }
    const { status, body } = await rejectAfterTimeout(
      network.respond(request),
      config.timeout,
    );
    if (!config.validateStatus(status)) {
      throw new Error(`Request failed with status code ${status}`);
    }
    return { status, data: body, headers: {}, config };
  }

  return network;
}

function rejectAfterTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`Timeout of ${timeoutMs} ms exceeded`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() =>
    clearTimeout(timeoutId),
  );
}
