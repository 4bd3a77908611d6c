import { isKana, toKana, toRomaji } from 'wanakana';
import { createSearchKey, createTownKey } from './search-key.js';

/** The empty area is a prefix of every other. */
export const ALL_AREAS = [''];

// Prefecture, city and ward.
const MAX_AREA_NAME_COUNT = 3;
const MIN_AREA_NAME_LENGTH = 2;

const WORD_SEPARATOR = /[\s,、。〒/()]+/;
const FILLER_WORD =
  /^(japan|日本国?|near|the|\w+-gun|\d[\d\p{Pd}−ー]*(ch[oō]me|f)?|ch[oō]me[\d\p{Pd}]*)$/iu;
const RAILWAY_WORD =
  /^(jr|metro|subway|toei|tokyu|odakyu|keio|keikyu|keisei|seibu|tobu|hankyu|hanshin|kintetsu|keihan|nankai)$/i;
const RAILWAY_PREFIX =
  /^(jr|地下鉄|東京メトロ|都営|東急|小田急|京王|京急|京成|西武|東武|名鉄|阪急|阪神|近鉄|京阪|南海|西鉄)(?=..)/i;
const VICINITY_SUFFIX = /(?<=..)(周辺|付近|の?近く)$/;
// A Kyoto address gives the nearest crossing before the town: 寺町通御池上る上本能寺前町.
const KYOTO_CROSSING = /(?<=区).+([上下][るル]|[東西]入[るル]?)/;
const SUFFIX_WORD = /^(prefecture|city|ward|town|village|ken|shi|ku)$/i;
// The key of 自由が丘 has no particle, so it does not start with the half-typed 自由が.
const TRAILING_PARTICLE = /(?<=\p{sc=Han})[ヶけがつの]$/u;
const LATIN_WORD = /^[\p{sc=Latin}\p{P}\d]+$/u;

/** The key of `text` and, for kana or non-Hepburn romaji such as "sinzyuku", that of its Hepburn spelling. */
export function listQueryKeys(text) {
  const key = createSearchKey(text).replace(TRAILING_PARTICLE, '');
  const kana = toKana(key);
  const keys = isKana(kana) ? [key, createSearchKey(toRomaji(kana))] : [key];
  // One Latin letter, which is what "zz" folds to, identifies nothing.
  return [...new Set(keys)].filter(candidate => !/^\w?$/.test(candidate));
}

/** Splits `text` into the words that can name a place. "Shibuya City" is one word. */
export function splitWords(text) {
  const words = [];
  for (const word of text
    .normalize('NFKC')
    .replace(KYOTO_CROSSING, '')
    .split(WORD_SEPARATOR)) {
    if (SUFFIX_WORD.test(word) && words.length > 0) {
      words.push(words.pop() + word);
    } else if (
      createSearchKey(word) !== '' &&
      !FILLER_WORD.test(word) &&
      !RAILWAY_WORD.test(word)
    ) {
      words.push(word.replace(RAILWAY_PREFIX, '').replace(VICINITY_SUFFIX, ''));
    }
  }
  return words;
}

function parseTrailingArea({ areas, words }, areaIndex) {
  return {
    areas: areaIndex.narrowAreas(areas, words.at(-1)),
    words: words.slice(0, -1),
  };
}

/** Japanese has no spaces, so the area name is the longest one that starts the first word. */
function parseLeadingArea(
  { areas, words: [firstWord, ...otherWords] },
  areaIndex,
) {
  const minLength = LATIN_WORD.test(firstWord)
    ? firstWord.length
    : MIN_AREA_NAME_LENGTH;
  for (let length = firstWord.length; length >= minLength; length--) {
    const narrowedAreas = areaIndex.narrowAreas(
      areas,
      firstWord.slice(0, length),
    );
    if (narrowedAreas.length > 0) {
      return {
        areas: narrowedAreas,
        words: [firstWord.slice(length), ...otherWords].filter(Boolean),
      };
    }
  }
  return { areas: [], words: [] };
}

function parseAreasRepeatedly(words, parseArea, areaIndex) {
  const interpretations = [];
  let current = parseArea({ areas: ALL_AREAS, words }, areaIndex);
  while (
    current.areas.length > 0 &&
    current.words.length > 0 &&
    interpretations.length < MAX_AREA_NAME_COUNT
  ) {
    interpretations.push(current);
    current = parseArea(current, areaIndex);
  }
  return interpretations;
}

/**
 * Reads `words` as a name within areas. Returns one list for each end that can hold the area names,
 * the usual end first. Each entry of a list has one more area name removed than the one before.
 *
 * @returns {{areas: string[], words: string[]}[][]}
 */
export function listAreaInterpretations(words, areaIndex) {
  const areaParsers = LATIN_WORD.test(words.at(-1))
    ? [parseTrailingArea, parseLeadingArea]
    : [parseLeadingArea, parseTrailingArea];
  return areaParsers.map(parseArea =>
    parseAreasRepeatedly(words, parseArea, areaIndex),
  );
}

/** The keys of the names that `words` can start with, before a house number, a building or an exit. */
export function listLeadingKeys(words, minKeyLength) {
  const text = words.join('');
  const units = LATIN_WORD.test(text) ? words : [...createTownKey(text)];
  return units
    .map((_unit, index) => createSearchKey(units.slice(0, index + 1).join('')))
    .filter(key => key.length >= minKeyLength);
}
