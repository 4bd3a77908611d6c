import { toHiragana } from 'wanakana';

// Each pair is a variant (old form, or simplified Chinese) and the character that replaces it.
const STANDARD_CHARACTERS = new Map(
  `澤沢 龍竜 嶋島 嶌島 櫻桜 濱浜 國国 﨑崎 嵜崎 髙高 惠恵 邊辺 邉辺 條条 曾曽 麴麹 萬万 鷗鴎 檜桧 渕淵
   廣広 驛駅 竈釜 竃釜 諌諫 鰺鯵 檮梼 藪薮 籠篭 舘館 冨富 狹狭 繩縄 澁渋 澀渋 涩渋 东東 站駅 御お`
    .split(/\s+/)
    .map(pair => [...pair]),
);
const VARIANT_CHARACTER = new RegExp(
  `[${[...STANDARD_CHARACTERS.keys()].join('')}]`,
  'gu',
);

// 千駄ヶ谷, 霞が関, 四ツ谷 and 三ノ宮 are also written with another particle or with none.
const LINKING_PARTICLE = /(?<=\p{sc=Han})[ヶヵけがつっの之](?=\p{sc=Han})/gu;
const STREET_NUMBER = /(?<!\d)\d{1,2}(?=条|丁目|線|番|号)/g;
const KANJI_DIGITS = ['', ...'一二三四五六七八九'];

function formatKanjiNumber(digits) {
  const tens = Math.floor(digits / 10);
  return `${tens > 1 ? KANJI_DIGITS[tens] : ''}${tens > 0 ? '十' : ''}${KANJI_DIGITS[digits % 10]}`;
}

function foldJapanese(text) {
  return text
    .replace(/[ァ-ヴ]+/g, katakana => toHiragana(katakana))
    .replace(STREET_NUMBER, formatKanjiNumber)
    .replace(LINKING_PARTICLE, '')
    .replace(VARIANT_CHARACTER, variant => STANDARD_CHARACTERS.get(variant));
}

/** Removes what romanizations disagree on: long vowels, doubled letters, and m or n before b, m and p. */
function foldRomaji(text) {
  return text
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/t(?=ch)|d(?=zu)|(?<=o)h(?=[^aeiouy]|$)/g, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/([a-z])\1/g, '$1');
}

/** Maps the usual spellings of one name to one key of letters and digits. Kana is not romanized. */
export function createSearchKey(text) {
  const letters = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return foldRomaji(foldJapanese(letters));
}

/** The key of a town name without 大字 or 字, which only some sources write. */
export function createTownKey(townName) {
  return createSearchKey(townName.replace(/^大?字|(?<=[町区])大?字/g, ''));
}
