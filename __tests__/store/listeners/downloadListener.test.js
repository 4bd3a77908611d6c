import { DAY_MS, HOUR_MS } from '../../../src/config/constants';
import { getTileKey } from '../../../src/domain/tiles';
import { listStoredTileKeys } from '../../../src/store/persistence/tileStorage';
import { selectIsSpotUnlisted } from '../../../src/store/selectors/spotSelectors';
import { selectSearchLoadStatus } from '../../../src/store/selectors/tileSelectors';
import { mapAreaSelected } from '../../../src/store/slices/areaSlice';
import {
  downloadRequested,
  selectDownloads,
  selectDownloadStatus,
} from '../../../src/store/slices/downloadSlice';
import { removeDownload } from '../../../src/store/thunks/downloadThunks';
import { toggleFavourite } from '../../../src/store/thunks/favouriteThunks';
import { clearLocalData } from '../../../src/store/thunks/userDataThunks';
import { createSpot, SHIBUYA } from '../../support/fixtures';
import {
  clearRequests,
  getRequestedTileSets,
  SERVER_ERROR,
  setResponse,
} from '../../support/networkResponses';
import { createTestDevice } from '../../support/testDevice';
import { startStore } from '../../support/testStore';

const RESPONSE_DELAY_MS = 1000;
/** One spot in each of 150 tiles, which is three requests. */
const spots = Array.from({ length: 150 }, (_item, index) =>
  createSpot({ distanceMeters: index * 5000 }),
);
const distantSpot = spots[100];

let device;
let app;
beforeEach(async () => {
  device = createTestDevice({ spots });
  app = await startStore(device);
  clearRequests(device);
});

const getBatchSizes = () =>
  getRequestedTileSets(device).map(tileKeys => tileKeys.length);
const getStoredTileKeys = () => listStoredTileKeys(device.services.storage);

/** Saves the first batch, and leaves the second in flight with `response` as its answer. */
async function downloadFirstBatch(response) {
  setResponse(device, { delayMs: RESPONSE_DELAY_MS });
  await app.dispatch(downloadRequested());
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  setResponse(device, { response, delayMs: RESPONSE_DELAY_MS });
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  setResponse(device);
  clearRequests(device);
}

async function restartOfflineAt(area) {
  device.setConnected(false);
  app = await app.restartApp();
  await app.dispatch(mapAreaSelected(area));
}

describe('a running download', () => {
  beforeEach(() => downloadFirstBatch());

  test('reports its progress', () => {
    const { savedTileCount, tileKeys } = app.select(selectDownloads).unfinished;

    expect(app.select(selectDownloadStatus)).toBe('running');
    expect([savedTileCount, tileKeys.length]).toEqual([64, 150]);
  });

  test('pauses in the background and continues on resume', async () => {
    await app.setForeground(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.network.requests).toEqual([]);

    await app.setForeground(true);
    expect(app.select(selectDownloads).completed.spotCount).toBe(150);
  });

  test('counts each spot once when it is requested again', async () => {
    await app.dispatch(downloadRequested());
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

    expect(app.select(selectDownloads).completed.spotCount).toBe(150);
  });

  test('fails when storage is full', async () => {
    device.services.storage.setItems = () =>
      Promise.reject(new Error('SQLITE_FULL'));
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

    expect(app.select(selectDownloadStatus)).toBe('failed');
    expect(app.select(selectDownloads).unfinished.savedTileCount).toBe(64);
  });

  test.each([
    ['removeDownload', removeDownload],
    ['clearLocalData', clearLocalData],
  ])(
    'stops on %s and leaves only the current tiles',
    async (_name, createThunk) => {
      await app.dispatch(createThunk());
      await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

      expect(app.select(selectDownloadStatus)).toBe('idle');
      expect(app.select(selectDownloads)).toEqual({
        completed: null,
        unfinished: null,
      });
      expect(await getStoredTileKeys()).toHaveLength(9);
    },
  );
});

describe('a failed download', () => {
  beforeEach(async () => {
    await downloadFirstBatch(SERVER_ERROR);
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  });

  test('offers a retry after a restart, which requests only the remaining tiles', async () => {
    app = await app.restartApp();
    expect(app.select(selectDownloadStatus)).toBe('failed');

    await app.dispatch(downloadRequested());
    expect(getBatchSizes()).toEqual([64, 22]);
    expect(app.select(selectDownloads).completed.spotCount).toBe(150);
  });

  test('starts from the beginning after 24 hours', async () => {
    jest.setSystemTime(Date.now() + DAY_MS);
    await app.dispatch(downloadRequested());

    expect(getBatchSizes()).toEqual([64, 64, 22]);
  });

  test('fully serves an area that it had stored, offline', async () => {
    const savedKey = app.select(selectDownloads).unfinished.tileKeys[30];
    const savedSpot = spots.find(spot => getTileKey(spot) === savedKey);
    await restartOfflineAt(savedSpot);

    expect(app.getCardSpotId()).toBe(savedSpot.id);
    expect(app.select(selectSearchLoadStatus)).toBe('loaded');
  });
});

describe('a completed download', () => {
  const ruralArea = { ...SHIBUYA, lng: SHIBUYA.lng - 0.3 };
  beforeEach(async () => {
    await app.dispatch(downloadRequested());
    jest.setSystemTime(Date.now() + HOUR_MS);
  });

  test('serves an area that was never browsed, under the offline banner', async () => {
    await restartOfflineAt(distantSpot);

    expect(app.getCardSpotId()).toBe(distantSpot.id);
    expect(app.getOfflineTimestamp()).toBe('2027-01-14T03:00:00.000Z');
  });

  test('shows the empty state and the nearest spot in an unlisted tile, offline', async () => {
    await restartOfflineAt(ruralArea);

    expect(app.getEmptyReason()).toBe('empty');
    expect(app.getCardSpotId()).toBe(spots[0].id);
  });

  test('finds that spot even if the cached tile list is corrupt', async () => {
    device.services.storage.entries.set('kokoden/tileList', '{');
    await restartOfflineAt({ ...distantSpot, lng: ruralArea.lng });

    expect(app.getCardSpotId()).toBe(distantSpot.id);
  });

  test('an update renews the spot count and the date', async () => {
    device.backend.spots.push(createSpot());
    await app.dispatch(downloadRequested());

    expect(app.select(selectDownloads).completed).toMatchObject({
      spotCount: 151,
      fetchedAt: '2027-01-14T04:00:00.000Z',
    });
  });

  test('an update removes the last spot of a tile, at once and after a restart', async () => {
    device.backend.spots[0].status = 'hidden';
    await app.dispatch(downloadRequested());
    expect(app.getCardSpotId()).toBe(spots[1].id);

    await restartOfflineAt(SHIBUYA);
    expect(app.getCardSpotId()).toBe(spots[1].id);
  });

  test('an update marks a favourite that was the last spot of its tile', async () => {
    await app.dispatch(toggleFavourite(distantSpot));
    device.backend.spots[100].status = 'hidden';
    await app.dispatch(downloadRequested());

    expect(app.select(selectIsSpotUnlisted, distantSpot)).toBe(true);
  });

  test('a failed update keeps it', async () => {
    await downloadFirstBatch(SERVER_ERROR);
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
    await restartOfflineAt(distantSpot);

    expect(app.getCardSpotId()).toBe(distantSpot.id);
  });

  test('removal leaves only the current tiles, and no known-empty one', async () => {
    await app.dispatch(removeDownload());
    expect(await getStoredTileKeys()).toHaveLength(9);

    await restartOfflineAt(ruralArea);
    expect(app.getEmptyReason()).toBe('notLoaded');
  });
});
