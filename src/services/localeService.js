import { findBestLanguageTag } from 'react-native-localize';

export function createLocaleService() {
  return {
    getDeviceLanguage: () =>
      findBestLanguageTag(['ja', 'en'])?.languageTag ?? 'en',
  };
}
