import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const { paths, components } = JSON.parse(
  readFileSync(new URL('../../server/openapi.json', import.meta.url), 'utf8'),
);
const ajv = addFormats(new Ajv({ allErrors: true, keywords: ['components'] }));

function expectDocumentedResponse(method, path, { status, body }) {
  const label = `${method} ${path} ${status} in openapi.json`;
  const response = paths[path][method.toLowerCase()].responses[status];
  expect(response, label).toBeDefined();
  const { schema } = response.content['application/json'];
  ajv.validate({ ...schema, components }, body);
  expect(ajv.errors, label).toBeNull();
}

/** Returns a client that fails the test unless server/openapi.json describes each response. */
export function createApiClient(baseUrl) {
  async function sendRequest(method, url, options) {
    const response = await fetch(url, { method, ...options });
    const result = { status: response.status, body: await response.json() };
    expectDocumentedResponse(method, url.pathname, result);
    return result;
  }

  const postText = (path, text) =>
    sendRequest('POST', new URL(path, baseUrl), {
      headers: { 'content-type': 'application/json' },
      body: text,
    });

  return {
    get: (path, query) =>
      sendRequest(
        'GET',
        new URL(`${path}?${new URLSearchParams(query)}`, baseUrl),
      ),
    post: (path, body) => postText(path, JSON.stringify(body)),
    postText,
  };
}
