import { readSampleSpots } from '../../dev/samples/dataFiles.mjs';
import { expect, test, TEST_TILE_KEY } from './fixtures.mjs';

const MAX_TILE_COUNT = 64;

test.describe('GET /spots', () => {
  for (const status of ['active', 'flagged']) {
    test(`returns a spot whose status is ${status}`, async ({
      api,
      addSpot,
    }) => {
      const spot = await addSpot({ status });

      expect(await api.get('/spots', { tiles: TEST_TILE_KEY })).toEqual({
        status: 200,
        body: { tiles: [{ tileKey: TEST_TILE_KEY, spots: [spot] }] },
      });
    });
  }

  test('omits a hidden spot', async ({ api, addSpot }) => {
    await addSpot({ status: 'hidden' });

    const { body } = await api.get('/spots', { tiles: TEST_TILE_KEY });

    expect(body.tiles[0].spots).toEqual([]);
  });

  test('returns each requested tile once, empty ones too', async ({ api }) => {
    const { body } = await api.get('/spots', { tiles: 'zzzzz,00000,zzzzz' });

    expect(body.tiles).toEqual([
      { tileKey: 'zzzzz', spots: [] },
      { tileKey: '00000', spots: [] },
    ]);
  });

  for (const [description, query] of [
    ['no tiles parameter', {}],
    ['an empty list', { tiles: '' }],
    ['a key of length 4', { tiles: 'xn76' }],
    ['a key outside the geohash alphabet', { tiles: 'xn76a' }],
    [
      '65 keys',
      {
        tiles: Array(MAX_TILE_COUNT + 1)
          .fill('xn76f')
          .join(),
      },
    ],
  ]) {
    test(`returns 422 for ${description}`, async ({ api }) => {
      const { status, body } = await api.get('/spots', query);

      expect(status).toBe(422);
      expect(body.message).toMatch(/^tiles: /);
    });
  }
});

test.describe('GET /tiles', () => {
  test('lists the tile of a new spot', async ({ api, addSpot }) => {
    await addSpot();

    const { body } = await api.get('/tiles');

    expect(body.tileKeys).toContain(TEST_TILE_KEY);
  });

  test('omits a tile whose only spot is hidden', async ({ api, addSpot }) => {
    await addSpot({ status: 'hidden' });

    const { body } = await api.get('/tiles');

    expect(body.tileKeys).not.toContain(TEST_TILE_KEY);
  });

  test('lists tiles that together contain every visible sample', async ({
    api,
  }) => {
    const { tileKeys } = (await api.get('/tiles')).body;
    const spots = [];
    for (let index = 0; index < tileKeys.length; index += MAX_TILE_COUNT) {
      const tiles = tileKeys.slice(index, index + MAX_TILE_COUNT).join();
      const { body } = await api.get('/spots', { tiles });
      spots.push(...body.tiles.flatMap(tile => tile.spots));
    }

    spots.sort((first, second) => first.id.localeCompare(second.id));
    expect(spots).toEqual(
      readSampleSpots().filter(spot => spot.status !== 'hidden'),
    );
  });
});
