import { STATUS_CODES } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createReport } from '../support/report-fixtures.js';
import { setUpReportedSpot } from '../support/reported-spot.js';

const spot = setUpReportedSpot();

const postBody = (body, contentType = 'application/json') =>
  spot.testApp.http.post('/reports').type(contentType).send(body);
const createReportJson = () => JSON.stringify(createReport(spot.id));

function expectApiError(response, statusCode, messagePart) {
  expect(response.status).toBe(statusCode);
  expect(response.body).toEqual({
    statusCode,
    error: STATUS_CODES[statusCode],
    message: expect.stringContaining(messagePart),
  });
}

describe('error responses', () => {
  it.each([
    ['get', '/unknown', 404],
    ['get', '/reports', 404],
    ['delete', '/spots', 404],
    ['get', '/%E0%A4', 422],
  ])('%s %s gives %i', async (method, path, statusCode) => {
    expectApiError(await spot.testApp.http[method](path), statusCode, path);
  });

  it.each(['', '{"id":', 'null', '[]', '"text"', '{"__proto__": {}}'])(
    'the body `%s` gives 422',
    async body => {
      expectApiError(await postBody(body), 422, '');
    },
  );

  it('a body of 8 KiB gives no error', async () => {
    await postBody(createReportJson().padEnd(8192)).expect(201);
  });

  it('a body over 8 KiB gives 413', async () => {
    expectApiError(
      await postBody(createReportJson().padEnd(8193)),
      413,
      'too large',
    );
  });

  it.each(['text/plain', 'application/xml'])(
    'a report sent as %s gives 422',
    async contentType => {
      expectApiError(
        await postBody(createReportJson(), contentType),
        422,
        'Content-Type',
      );
    },
  );

  it('a report sent as an HTML form, which any web page could submit, gives 422', async () => {
    const formBody = String(new URLSearchParams(createReport(spot.id)));
    expectApiError(await postBody(formBody, 'form'), 422, 'Content-Type');
  });

  it('a charset parameter gives no error', async () => {
    await postBody(
      createReportJson(),
      'application/json; charset=UTF-8',
    ).expect(201);
  });
});
