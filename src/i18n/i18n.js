import { createInstance } from 'i18next';
import en from './en.json';
import ja from './ja.json';

/** @param {'ja' | 'en'} language */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    // The text is never HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
