import { MINUTE_MS } from '../../../src/config/constants';
import { getTileKey, getTileKeysAround } from '../../../src/domain/tiles';
import {
  listStoredTileKeys,
  writeTiles,
} from '../../../src/store/persistence/tileStorage';
import { downloadRequested } from '../../../src/store/slices/downloadSlice';
import { toggleFavourite } from '../../../src/store/thunks/favouriteThunks';
import {
  loadFavouriteTiles,
  loadSurroundings,
} from '../../../src/store/thunks/tileThunks';
import { createSpot, SHIBUYA } from '../../support/fixtures';
import { createTestDevice } from '../../support/testDevice';
import { delayCalls, failReads } from '../../support/storageFaults';
import { startStore } from '../../support/testStore';

const distantSpot = createSpot({ distanceMeters: 200_000 });
const FUKUOKA_TILE_KEYS = getTileKeysAround('wvuxp', 70);

let device;
let storage;
let app;
beforeEach(async () => {
  device = createTestDevice({ spots: [createSpot(), distantSpot] });
  storage = device.services.storage;
  app = await startStore(device);
});

/** Stores more tiles than the limit, each newer than the last, and triggers eviction by a fetch. */
async function overflowCache() {
  await writeTiles(
    storage,
    FUKUOKA_TILE_KEYS.map((tileKey, index) => ({
      tileKey,
      spots: [],
      fetchedAt: new Date(Date.now() + 1 + index).toISOString(),
    })),
  );
  jest.setSystemTime(Date.now() + MINUTE_MS);
  await app.dispatch(loadSurroundings({ isForced: true }));
}

test('keeps the current area and the newest 400 tiles once the cache is over its limit', async () => {
  await overflowCache();

  expect(new Set(await listStoredTileKeys(storage))).toEqual(
    new Set([
      ...getTileKeysAround(getTileKey(SHIBUYA), 3),
      ...FUKUOKA_TILE_KEYS.slice(-400),
    ]),
  );
});

test("keeps a favourite's tile", async () => {
  await app.dispatch(toggleFavourite(distantSpot));
  await app.dispatch(loadFavouriteTiles());
  await overflowCache();

  expect(await listStoredTileKeys(storage)).toContain(getTileKey(distantSpot));
});

test('keeps downloaded tiles', async () => {
  await app.dispatch(downloadRequested());
  await overflowCache();

  expect(await listStoredTileKeys(storage)).toContain(getTileKey(distantSpot));
});

test('keeps downloaded tiles when the record of the download is unreadable', async () => {
  await app.dispatch(downloadRequested());
  failReads(storage, 'kokoden/downloads');
  app = await app.restartApp();
  await overflowCache();

  expect(await listStoredTileKeys(storage)).toContain(getTileKey(distantSpot));
});

test('keeps a tile that is downloaded while eviction reads the cache', async () => {
  await writeTiles(storage, [
    { tileKey: getTileKey(distantSpot), spots: [], fetchedAt: '2026-01-01' },
  ]);
  delayCalls(storage, 'getItem', 1000);
  await overflowCache();
  await app.dispatch(downloadRequested());
  await jest.advanceTimersByTimeAsync(1000);

  expect(await listStoredTileKeys(storage)).toContain(getTileKey(distantSpot));
});
