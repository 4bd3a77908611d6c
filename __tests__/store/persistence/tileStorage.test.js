import sampleSpots from '../../../dev/data/sampleSpots.json';
import { multiplySpots } from '../../../dev/samples/multiplySpots.mjs';
import {
  downloadRequested,
  selectDownloads,
} from '../../../src/store/slices/downloadSlice';
import { SHIBUYA } from '../../support/fixtures';
import { createTestDevice } from '../../support/testDevice';
import { startStore } from '../../support/testStore';

const OKUTAMA = { lat: 35.81, lng: 139.0 };

const spots = multiplySpots(sampleSpots, 10);

describe('with 25,000 spots saved', () => {
  test('stored JSON is under 32 MB, and each entry under 1 MB', async () => {
    const device = createTestDevice({ spots });
    const app = await startStore(device);
    await app.dispatch(downloadRequested());
    const byteCounts = [...device.services.storage.entries.values()].map(text =>
      Buffer.byteLength(text),
    );

    expect(app.select(selectDownloads).completed.spotCount).toBe(
      spots.filter(spot => spot.status !== 'hidden').length,
    );
    expect(spots).toHaveLength(25_000);
    expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(
      32e6,
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1e6);
  });

  test.each([
    ['a city', SHIBUYA],
    ['a rural area', OKUTAMA],
  ])(
    'launch in %s reads the same entries as with nothing saved',
    async (_name, position) => {
      const device = createTestDevice({ spots, position });
      const getItem = jest.spyOn(device.services.storage, 'getItem');
      const getReadKeys = () => getItem.mock.calls.flat().sort();
      const firstApp = await startStore(device);
      const expectedKeys = getReadKeys();
      await firstApp.dispatch(downloadRequested());
      getItem.mockClear();
      const app = await firstApp.restartApp();

      expect(app.getCardSpotId()).not.toBeNull();
      expect(getReadKeys()).toEqual(expectedKeys);
    },
  );
});
