import { createSpot } from '../support/fixtures';
import { LOGIN_PAGE, setResponse } from '../support/networkResponses';
import { createTestDevice } from '../support/testDevice';

const tile = { tileKey: 'xn76f', spots: [createSpot()] };

function createApiWithResponse(response, delayMs) {
  const device = createTestDevice();
  setResponse(device, { response, delayMs });
  return device.services.api;
}

describe.each([
  ['getTiles', 'tiles', [tile.tileKey]],
  ['getTileKeys', 'tileKeys', null],
  ['searchPlaces', 'places', '渋谷'],
])('%s', (methodName, propertyName, argument) => {
  test.each([
    ['a Wi-Fi login page', LOGIN_PAGE.body],
    ['truncated JSON', `{"${propertyName}":[`],
    ['an empty body', ''],
    ['null', null],
    ['an object in place of the array', { [propertyName]: {} }],
    ['an invalid item', { [propertyName]: [null] }],
  ])('rejects %s', async (_name, body) => {
    const api = createApiWithResponse({ status: 200, body });

    await expect(api[methodName](argument)).rejects.toThrow(propertyName);
  });
});

test('getTiles rejects a response that lacks a requested tile', async () => {
  const api = createApiWithResponse({ status: 200, body: { tiles: [tile] } });

  await expect(api.getTiles(['xn76f', 'xn76g'])).rejects.toThrow('xn76g');
});

test('getTiles returns each requested tile once, and no other', async () => {
  const tiles = [{ tileKey: 'wvuxp', spots: [] }, tile, tile];
  const api = createApiWithResponse({ status: 200, body: { tiles } });

  expect(await api.getTiles([tile.tileKey])).toEqual([tile]);
});

test.each([
  [9999, 'fulfilled'],
  [10_001, 'rejected'],
])('a request that takes %i ms is %s', async (delayMs, status) => {
  const api = createApiWithResponse(
    { status: 200, body: { tileKeys: [] } },
    delayMs,
  );
  const results = Promise.allSettled([api.getTileKeys()]);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await results).toMatchObject([{ status }]);
});

test.each([
  [201, 'accepted'],
  [409, 'duplicate'],
  [422, 'rejected'],
])('postReport resolves status %i to "%s"', async (status, expected) => {
  expect(await createApiWithResponse({ status, body: {} }).postReport({})).toBe(
    expected,
  );
});

test.each([200, 204, 302, 413, 429, 500, 503])(
  'postReport rejects status %i',
  async status => {
    await expect(
      createApiWithResponse({ status, body: {} }).postReport({}),
    ).rejects.toThrow(String(status));
  },
);
