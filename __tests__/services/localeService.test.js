import { NativeModules } from 'react-native';

NativeModules.RNLocalize = { getLocales: jest.fn() };
const { createLocaleService } = require('../../src/services/localeService');

test.each([
  [['ja-JP', 'en-US'], 'ja'],
  [['en-JP', 'ja-JP'], 'en'],
  [['zh-TW', 'ja-JP'], 'ja'],
  [['ko-KR'], 'en'],
])('maps the preferred locales %j to %s', (languageTags, expectedLanguage) => {
  NativeModules.RNLocalize.getLocales.mockReturnValue(
    languageTags.map(languageTag => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    })),
  );
  expect(createLocaleService().getDeviceLanguage()).toBe(expectedLanguage);
});
