// Each function injects one fault into a memory storage.

/** Fails each read of a key that starts with `keyPrefix`. Returns a mock that can be restored. */
export function failReads(storage, keyPrefix = '') {
  const { getItem } = storage;
  return jest.spyOn(storage, 'getItem').mockImplementation(async key => {
    if (key.startsWith(keyPrefix)) {
      throw new Error('SQLITE_IOERR');
    }
    return getItem(key);
  });
}

/** Fails each write that would make the contents larger than they are now. */
export function limitToCurrentSize(storage) {
  const { entries, setItems } = storage;
  const getSizeWith = pairs =>
    [...new Map([...entries, ...pairs]).values()].join('').length;
  const maxSize = getSizeWith([]);
  storage.setItems = async pairs => {
    if (getSizeWith(pairs) > maxSize) {
      throw new Error('SQLITE_FULL');
    }
    return setItems(pairs);
  };
}

/** Each call of `methodName` takes effect at once and resolves after `delayMs`. */
export function delayCalls(storage, methodName, delayMs) {
  const callMethod = storage[methodName];
  storage[methodName] = (...args) =>
    new Promise(resolve => setTimeout(resolve, delayMs, callMethod(...args)));
}
