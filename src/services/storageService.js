import AsyncStorage from '@react-native-async-storage/async-storage';

/** multiGet deduplicates its keys in quadratic time on the JS thread. */
const READ_BATCH_SIZE = 250;

/** @returns {import('./deviceServices').StorageService} */
export function createStorageService() {
  return {
    async getItems(keys) {
      const values = [];
      for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
        const entries = await AsyncStorage.multiGet(
          keys.slice(start, start + READ_BATCH_SIZE),
        );
        values.push(...entries.map(([, value]) => value ?? null));
      }
      return values;
    },

    // AsyncStorage treats an empty array as an error in both write methods.
    async setItems(entries) {
      if (entries.length > 0) {
        await AsyncStorage.multiSet(entries).catch(throwFirstError);
      }
    },

    async removeItems(keys) {
      if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys).catch(throwFirstError);
      }
    },

    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}

/** multiSet and multiRemove reject with an array of errors. */
function throwFirstError(errors) {
  throw Array.isArray(errors) ? errors[0] : errors;
}
