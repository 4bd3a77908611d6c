import { NativeModules } from 'react-native';

// The native module is mocked, so that AsyncStorage's own argument checks run.
const storedValues = new Map();
const INVALID_KEY_ERROR = { message: 'Invalid key' };
NativeModules.RNCAsyncStorage = {
  multiGet: (keys, callback) =>
    callback(null, keys.map(key => [key, storedValues.get(key)]).reverse()),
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

test('returns values in the order of the keys, with null for a missing key', async () => {
  await storage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);
  expect(await storage.getItems(['b', 'a', 'missing'])).toEqual([
    '2',
    '1',
    null,
  ]);
});

test('removes only the given keys', async () => {
  await storage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);
  await storage.removeItems(['a']);
  expect(await storage.getAllKeys()).toEqual(['b']);
});

test.each([
  ['getItems', []],
  ['setItems', undefined],
  ['removeItems', undefined],
])('%s accepts an empty array', async (methodName, expectedResult) => {
  await expect(storage[methodName]([])).resolves.toEqual(expectedResult);
});

test('reads 5,001 keys', async () => {
  const keys = Array.from({ length: 5001 }, (_, index) => `key-${index}`);
  await storage.setItems(keys.map(key => [key, key]));
  expect(await storage.getItems(keys)).toEqual(keys);
});

test('rejects a failed write with an Error', async () => {
  jest
    .spyOn(NativeModules.RNCAsyncStorage, 'multiSet')
    .mockImplementationOnce((_entries, callback) =>
      callback({ message: 'disk is full' }),
    );
  await expect(storage.setItems([['a', '1']])).rejects.toThrow('disk is full');
});
