import { ENGLISH_PREFECTURE_NAMES } from '../config/prefectures';

/** Returns the English name of a spot, place or area when the language is English; otherwise null. */
export function getEnglishName({ nameEn }, language) {
  return language === 'en' ? nameEn : null;
}

export function getLocalizedName(area, language) {
  return getEnglishName(area, language) ?? area.name;
}

export function formatPrefecture(prefecture, language) {
  return getLocalizedName(
    { name: prefecture, nameEn: ENGLISH_PREFECTURE_NAMES[prefecture] },
    language,
  );
}

export function formatAddress({ postalCode, address }) {
  return postalCode
    ? `〒${postalCode.slice(0, 3)}-${postalCode.slice(3)} ${address}`
    : address;
}
