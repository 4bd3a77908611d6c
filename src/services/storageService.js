import AsyncStorage from '@react-native-async-storage/async-storage';

/** @returns {import('./deviceServices').StorageService} */
export function createStorageService() {
  return {
    // multiGet merges all concurrent calls, so one unreadable key would reject each of them.
    getItem: key => AsyncStorage.getItem(key),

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
