import { romanizeName } from '../../../server/src/places/romanize.js';

const LOCAL_DISTANCE_KM = 30;
// The segmentation with the lowest total cost wins, so fewer words and better sources are preferred.
const WORD_COSTS = {
  englishCharacter: -20,
  localName: 10,
  override: 12,
  dictionary: 19,
  distantName: 20,
  suffix: 20,
  singleCharacter: 40,
};

const isSuffix = word => /^[a-z]/.test(word.nameEn);
const capitalize = text => text.replace(/^./, letter => letter.toUpperCase());

function getOverrideCost(word) {
  if (word.reading) {
    return WORD_COSTS.override + word.name.length * WORD_COSTS.englishCharacter;
  }
  return isSuffix(word) && word.name.length === 1
    ? WORD_COSTS.suffix
    : WORD_COSTS.override;
}

/** Japan Post's reading of a nearby name is preferred to kuromoji's, since readings are local. */
function findWord(station, start, end, dictionary) {
  const splitsNumber = /^\d\d/.test(station.name.slice(end - 1));
  if (splitsNumber) {
    return undefined;
  }
  const name = station.name.slice(start, end);
  const createWord = (nameEn, cost) =>
    nameEn ? { name, nameEn, cost } : undefined;
  const override = dictionary.overrideWords.get(name);
  if (override && !(start === 0 && isSuffix(override))) {
    return { ...override, cost: getOverrideCost(override) };
  }
  if (/^([A-Z]+|\d+|・)$/.test(name)) {
    return createWord(name, WORD_COSTS.override);
  }
  const [nearest] = dictionary.findPlaceWords(name, station);
  const { nameEn, isOneWord } = dictionary.analyzeText(name);
  if (name.length === 1 && name !== station.name) {
    return createWord(
      (nearest?.nameEn ?? nameEn).toLowerCase(),
      WORD_COSTS.singleCharacter,
    );
  }
  if (nearest?.distanceKm < LOCAL_DISTANCE_KM) {
    return createWord(nearest.nameEn, WORD_COSTS.localName);
  }
  return isOneWord && nameEn
    ? createWord(nameEn, WORD_COSTS.dictionary)
    : createWord(nearest?.nameEn, WORD_COSTS.distantName);
}

/** Returns the cheapest sequence of words that spells the station's name, or none if a kanji has no reading. */
function segmentName(station, dictionary) {
  const bestByLength = [{ cost: 0, words: [] }];
  for (let end = 1; end <= station.name.length; end++) {
    bestByLength[end] = { cost: Infinity, words: [] };
    for (let start = 0; start < end; start++) {
      const word = findWord(station, start, end, dictionary);
      const cost = bestByLength[start].cost + (word?.cost ?? Infinity);
      if (cost < bestByLength[end].cost) {
        bestByLength[end] = {
          cost,
          words: [...bestByLength[start].words, word],
        };
      }
    }
  }
  return bestByLength.at(-1).words.filter(word => word.name !== '・');
}

/** Splits a word that a source has whole but signs hyphenate: Shin-Yokohama, Ohori-Koen. */
function splitCompound(word, station, dictionary) {
  for (let index = 1; index < word.name.length - 1; index++) {
    const [headName, tailName] = [
      word.name.slice(0, index),
      word.name.slice(index),
    ];
    const head = dictionary.overrideWords.get(headName);
    const hasPrefix = head && !isSuffix(head) && !tailName.endsWith('町');
    const tail = [
      dictionary.overrideWords.get(tailName),
      ...(hasPrefix ? dictionary.findPlaceWords(tailName, station) : []),
    ].find(
      candidate =>
        candidate && word.nameEn.endsWith(candidate.nameEn.toLowerCase()),
    );
    if (tail) {
      return [
        {
          name: headName,
          nameEn: word.nameEn.slice(0, -tail.nameEn.length).replace(/-$/, ''),
        },
        { name: tailName, nameEn: tail.nameEn },
      ];
    }
  }
  return [word];
}

/** Signs put a space beside an English word, nothing before a one-kanji suffix, and otherwise a hyphen. */
function getSeparator(previousWord, word) {
  const isEnglish = ({ name, reading }) => reading || name === 'JR';
  if (!isSuffix(word)) {
    return isEnglish(previousWord) || isEnglish(word) ? ' ' : '-';
  }
  const isAttached =
    word.name.length === 1 &&
    word.name !== '前' &&
    !isEnglish(previousWord) &&
    !/\d$/.test(previousWord.name);
  return isAttached ? '' : '-';
}

/** Returns the station's English name, which is empty if it cannot be read, and its likely readings in romaji. */
export function romanizeStation(station, dictionary) {
  const words = segmentName(station, dictionary).flatMap(word =>
    dictionary.overrideWords.has(word.name)
      ? word
      : splitCompound(word, station, dictionary),
  );
  const nameEn = words
    .map(
      (word, index) =>
        (index > 0 ? getSeparator(words[index - 1], word) : '') + word.nameEn,
    )
    .join('');
  const reading = words
    .map(word => (word.reading ? romanizeName('', word.reading) : word.nameEn))
    .join('');
  const readings = [reading, dictionary.analyzeText(station.name).nameEn];
  if (station.name.endsWith('町')) {
    readings.push(
      reading.replace(/machi$/, 'cho'),
      reading.replace(/cho$/, 'machi'),
    );
  }
  return { nameEn: capitalize(nameEn), readings };
}
