// version1Entries.json is what installed apps have stored. Never edit it: a change to a stored
// shape needs a new format version and a migration.
import { STORAGE_KEYS } from '../../../src/config/storageKeys';
import {
  readTileList,
  readTiles,
} from '../../../src/store/persistence/tileStorage';
import { USER_DATA_ENTRIES } from '../../../src/store/persistence/userDataEntries';
import {
  placeSelected,
  searchedAreaCleared,
} from '../../../src/store/slices/areaSlice';
import { downloadRequested } from '../../../src/store/slices/downloadSlice';
import {
  languageChanged,
  locationExplained,
  radiusChanged,
} from '../../../src/store/slices/settingsSlice';
import { toggleFavourite } from '../../../src/store/thunks/favouriteThunks';
import { submitReport } from '../../../src/store/thunks/reportThunks';
import { createTestDevice } from '../../support/testDevice';
import { createPendingPromise, startStore } from '../../support/testStore';
import version1Entries from './version1Entries.json';

jest.mock('uuid', () => ({ v4: () => '7b0c5a52-6f0e-4b7c-9d51-0c1f6f1e2a33' }));

const getData = name => version1Entries[`kokoden/${name}`].data;

test('the version 1 fixture has every kind of entry', () => {
  const storageKeys = Object.keys(version1Entries).map(key =>
    key.replace('xn76f', ''),
  );

  expect(storageKeys.sort()).toEqual(Object.values(STORAGE_KEYS).sort());
});

describe('reading version 1', () => {
  let device;
  beforeEach(() => {
    device = createTestDevice();
    device.services.location.getPosition.mockImplementation(
      createPendingPromise,
    );
    device.setConnected(false);
    for (const [key, entry] of Object.entries(version1Entries)) {
      device.services.storage.entries.set(key, JSON.stringify(entry));
    }
  });

  test.each(Object.keys(USER_DATA_ENTRIES))('restores %s', async name => {
    const app = await startStore(device);

    expect(app.select(USER_DATA_ENTRIES[name].select)).toEqual(getData(name));
  });

  test('restores a tile', async () => {
    expect(await readTiles(device.services.storage, ['xn76f'])).toEqual([
      getData('tile/xn76f'),
    ]);
  });

  test('restores the tile list', async () => {
    expect(await readTileList(device.services.storage)).toEqual(
      getData('tileList'),
    );
  });
});

test('the app writes version 1', async () => {
  const [spot] = getData('tile/xn76f').spots;
  const reportForm = { reason: 'hours_wrong', comment: '21時閉店' };
  const device = createTestDevice({
    spots: [spot],
    position: getData('position'),
  });
  const app = await startStore(device);
  for (const action of [
    radiusChanged(1),
    languageChanged('ja'),
    locationExplained(),
    placeSelected(getData('recentPlaces')[0]),
    searchedAreaCleared(),
    toggleFavourite(spot),
    downloadRequested(),
    submitReport(spot, reportForm),
  ]) {
    await app.dispatch(action);
  }
  device.network.respond = () => Promise.reject(new Error('Network Error'));
  await app.dispatch(submitReport({ ...spot, id: 'other' }, reportForm));

  for (const [key, entry] of Object.entries(version1Entries)) {
    expect(JSON.parse(device.services.storage.entries.get(key))).toEqual(entry);
  }
});
