import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startTestApp } from '../support/test-app.js';

let testApp;
beforeEach(async () => {
  testApp = await startTestApp();
});
afterEach(() => testApp.stop());

describe('GET /health', () => {
  it('answers 200 when the database is reachable', async () => {
    const response = await testApp.http.get('/health');
    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('answers 503 when the database is unreachable', async () => {
    await testApp.dropDatabase();
    const response = await testApp.http.get('/health');
    expect(response.body).toEqual({
      statusCode: 503,
      error: 'Service Unavailable',
      message: 'The database is unavailable.',
    });
  });
});
