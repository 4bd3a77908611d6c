import { toRomaji } from 'wanakana';

// A vowel that starts the reading of one of these kanji does not lengthen the vowel before it.
const VOWEL_INITIAL_READINGS = Object.entries({
  内: /uchi(?!.*uchi)/,
  上: /ue(?!.*ue)/,
  浦: /ura(?!.*ura)/,
  海: /umi(?!.*umi)/,
  牛: /ushi(?!.*ushi)/,
  梅: /(?<=[^aeiou]o)ume/,
  魚: /uo/,
  岡: /oka(?!.*oka)/,
  丘: /oka(?!.*oka)/,
  尾: /(?<=o)o$/,
  大: /(?<=o)oo(?!ka)/,
});

/** Spells the kana `reading` of `name` as one capitalized Hepburn word without long vowels. */
export function romanizeName(name, reading) {
  let romaji = toRomaji(reading);
  for (const [kanji, readingPattern] of VOWEL_INITIAL_READINGS) {
    if (name.includes(kanji)) {
      romaji = romaji.replace(readingPattern, "'$&");
    }
  }
  return romaji
    .replace(/o[ou]/g, 'o')
    .replaceAll('uu', 'u')
    .replace(/[^a-z\d]/gi, '')
    .replace(/(?<=\D)(?=\d)|(?<=\d)(?=\D)|(?<=\d(?:jo|sen))(?=.)/g, '-')
    .replace(/^./, letter => letter.toUpperCase());
}
