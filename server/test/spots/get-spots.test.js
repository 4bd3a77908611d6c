import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { insertSpot, SHIBUYA_TILE_KEY } from '../support/spot-fixtures.js';
import { startTestApp } from '../support/test-app.js';

const EMPTY_TILE_KEY = 'xn000';

let testApp;
beforeAll(async () => {
  testApp = await startTestApp();
});
afterAll(() => testApp.stop());
beforeEach(() => testApp.database.query('DELETE FROM spots'));

const requestTiles = tiles => testApp.http.get('/spots').query({ tiles });

async function getShibuyaSpots() {
  const response = await requestTiles(SHIBUYA_TILE_KEY);
  return response.body.tiles[0].spots;
}

describe('GET /spots', () => {
  it('returns a spot in the shape of the API', async () => {
    const hours = [{ day: 5, open: '10:00', close: '26:00' }];
    const id = await insertSpot(testApp.database, {
      hours,
      last_verified_at: '2026-11-20',
    });

    expect(await getShibuyaSpots()).toEqual([
      {
        id,
        name: '喫茶こもれび 渋谷店',
        nameEn: null,
        category: 'cafe',
        lat: 35.659,
        lng: 139.7,
        address: '東京都渋谷区道玄坂1丁目',
        postalCode: null,
        prefecture: '東京都',
        isInsideGate: false,
        outletNote: null,
        outletEvidence: 'store',
        pcFriendly: true,
        hasWifi: null,
        hours,
        holidayHours: null,
        closedDays: { weekdays: [], irregular: false, note: null },
        hoursNote: null,
        sourceName: 'test',
        status: 'active',
        reportCount: 0,
        lastVerifiedAt: '2026-11-20',
        updatedAt: expect.stringMatching(/^\d{4}-.+Z$/),
      },
    ]);
  });

  it('returns a requested tile that has no spot', async () => {
    const response = await requestTiles(EMPTY_TILE_KEY);
    expect(response.body).toEqual({
      tiles: [{ tileKey: EMPTY_TILE_KEY, spots: [] }],
    });
  });

  it('returns a repeated tile once', async () => {
    const response = await requestTiles(`${EMPTY_TILE_KEY},${EMPTY_TILE_KEY}`);
    expect(response.body.tiles).toHaveLength(1);
  });

  it('omits hidden spots and keeps flagged ones', async () => {
    await insertSpot(testApp.database, { status: 'hidden' });
    await insertSpot(testApp.database, { status: 'flagged' });
    expect(await getShibuyaSpots()).toMatchObject([{ status: 'flagged' }]);
  });

  it('accepts 64 tile keys', async () => {
    const response = await requestTiles(Array(64).fill(EMPTY_TILE_KEY).join());
    expect(response.status).toBe(200);
  });

  it.each([
    ['a missing parameter', undefined],
    ['an empty list', ''],
    ['a key of length 4', 'xn76'],
    ['a character outside the geohash alphabet', 'xn76a'],
    ['a NUL byte', 'xn76\0'],
    ['65 keys', Array(65).fill(EMPTY_TILE_KEY).join()],
  ])(
    'rejects %s with 422 and names the parameter',
    async (_description, tiles) => {
      const response = await requestTiles(tiles);
      expect(response.body).toEqual({
        statusCode: 422,
        error: 'Unprocessable Entity',
        message: 'tiles: must be 1 to 64 comma-separated geohashes of length 5',
      });
    },
  );
});

describe('GET /spots response cache', () => {
  beforeEach(async () => {
    await insertSpot(testApp.database);
    await getShibuyaSpots();
  });

  it('serves a plain SQL update at once', async () => {
    await testApp.database.query(`UPDATE spots SET name = 'Renamed'`);
    expect(await getShibuyaSpots()).toMatchObject([{ name: 'Renamed' }]);
  });

  it.each([
    'UPDATE spots SET lat = 43',
    'DELETE FROM spots',
    'TRUNCATE spots CASCADE',
  ])('serves an empty tile after %s', async statement => {
    await testApp.database.query(statement);
    expect(await getShibuyaSpots()).toEqual([]);
  });
});

describe('GET /spots HTTP caching', () => {
  it('compresses the body for a client that accepts gzip', async () => {
    const response = await requestTiles(SHIBUYA_TILE_KEY).set(
      'accept-encoding',
      'gzip',
    );
    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('sends plain JSON to a client that refuses gzip', async () => {
    const response = await requestTiles(SHIBUYA_TILE_KEY).set(
      'accept-encoding',
      'gzip;q=0',
    );
    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.body.tiles).toHaveLength(1);
  });

  it('requires revalidation', async () => {
    const response = await requestTiles(SHIBUYA_TILE_KEY);
    expect(response.headers['cache-control']).toBe('no-cache');
  });

  it('answers 304 to the current ETag', async () => {
    const { headers } = await requestTiles(SHIBUYA_TILE_KEY);
    const response = await requestTiles(SHIBUYA_TILE_KEY).set(
      'if-none-match',
      headers.etag,
    );
    expect(response.status).toBe(304);
  });

  it('answers 200 to an outdated ETag', async () => {
    const { headers } = await requestTiles(SHIBUYA_TILE_KEY);
    await insertSpot(testApp.database);
    const response = await requestTiles(SHIBUYA_TILE_KEY).set(
      'if-none-match',
      headers.etag,
    );
    expect(response.status).toBe(200);
  });
});

describe('GET /tiles', () => {
  it('lists a tile once, whatever its spot count', async () => {
    await insertSpot(testApp.database);
    await insertSpot(testApp.database);
    const response = await testApp.http.get('/tiles');
    expect(response.body).toEqual({ tileKeys: [SHIBUYA_TILE_KEY] });
  });

  it('omits a tile whose only spot is hidden', async () => {
    await insertSpot(testApp.database, { status: 'hidden' });
    const response = await testApp.http.get('/tiles');
    expect(response.body).toEqual({ tileKeys: [] });
  });
});
