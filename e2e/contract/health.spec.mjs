import { expect, test } from './fixtures.mjs';

test('GET /health returns 200', async ({ api }) => {
  expect(await api.get('/health')).toEqual({
    status: 200,
    body: { status: 'ok' },
  });
});
