import { NativeModules } from 'react-native';

// The native module is mocked, so that AsyncStorage's own argument checks run.
const storedValues = new Map();
const INVALID_KEY_ERROR = { message: 'Invalid key' };
const UNREADABLE_KEY = 'unreadable';
NativeModules.RNCAsyncStorage = {
  multiGet: (keys, callback) =>
    keys.includes(UNREADABLE_KEY)
      ? callback({ message: 'Failed to read storage file.' })
      : callback(
          null,
          keys.map(key => [key, storedValues.get(key)]),
        ),
  multiSet(entries, callback) {
    entries.forEach(([key, value]) => storedValues.set(key, value));
    callback();
  },
  multiRemove(keys, callback) {
    keys.forEach(key => storedValues.delete(key));
    callback(keys.length === 0 ? INVALID_KEY_ERROR : null);
  },
  getAllKeys: callback => callback(null, [...storedValues.keys()]),
};
const { createStorageService } = require('../../src/services/storageService');

const storage = createStorageService();

afterEach(() => storedValues.clear());

test('returns null for a missing key', async () => {
  expect(await storage.getItem('missing')).toBeNull();
});

test('an unreadable key does not fail a concurrent read', async () => {
  await storage.setItems([['a', '1']]);
  expect(
    await Promise.allSettled([
      storage.getItem(UNREADABLE_KEY),
      storage.getItem('a'),
    ]),
  ).toMatchObject([{ status: 'rejected' }, { value: '1' }]);
});

test('removes only the given keys', async () => {
  await storage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);
  await storage.removeItems(['a']);
  expect(await storage.getAllKeys()).toEqual(['b']);
});

test.each(['setItems', 'removeItems'])(
  '%s accepts an empty array',
  async methodName => {
    await expect(storage[methodName]([])).resolves.toBeUndefined();
  },
);

test('rejects a failed write with an Error', async () => {
  jest
    .spyOn(NativeModules.RNCAsyncStorage, 'multiSet')
    .mockImplementationOnce((_entries, callback) =>
      callback({ message: 'disk is full' }),
    );
  await expect(storage.setItems([['a', '1']])).rejects.toThrow('disk is full');
});
