import path from 'node:path';
import { promisify } from 'node:util';
import kuromoji from 'kuromoji';
import { isKana } from 'wanakana';
import { getDistanceKm } from '../../../server/src/places/geometry.js';
import { groupBy } from '../../../server/src/places/group-by.js';
import { romanizeName } from '../../../server/src/places/romanize.js';
import { readOverrides, requirePackage } from './files.js';

const LOCAL_DISTANCE_KM = 30;
// The segmentation with the lowest total cost wins, so fewer words and better sources are preferred.
const WORD_COSTS = {
  override: 8,
  localName: 10,
  dictionary: 19,
  distantName: 20,
  singleCharacter: 40,
};
const GENERIC_SUFFIX_EN = /-?(shi|ku|cho|machi|mura|son)$/;

const normalizeParticles = name =>
  name.replace(/[ヶケが]/g, 'ケ').replace(/[ノの之]/g, 'ノ');

/** A town also gives the reading of its name without 町, and of the former municipality that starts it. */
function listTownWords({ name, nameEn }) {
  const stem = /^(.{2,}?)町/.exec(name)?.[1];
  const stemEn = /^(.{2,}?)(cho|machi)/.exec(nameEn)?.[1];
  return stem && stemEn
    ? [
        { name, nameEn },
        { name: stem, nameEn: stemEn },
      ]
    : [{ name, nameEn }];
}

function indexPlaceWords(municipalities) {
  const words = municipalities.flatMap(municipality =>
    [
      {
        name: municipality.name.replace(/^.+市(?=.+区$)/, '').slice(0, -1),
        nameEn: municipality.nameEn
          .split(',')[0]
          .replace(GENERIC_SUFFIX_EN, ''),
      },
      ...municipality.towns.flatMap(listTownWords),
    ].map(word => ({ ...word, municipality })),
  );
  return groupBy(words, word => normalizeParticles(word.name));
}

function createTokenizer() {
  const builder = kuromoji.builder({
    dicPath: path.join(
      requirePackage.resolve('kuromoji/package.json'),
      '../dict',
    ),
  });
  return promisify(builder.build).call(builder);
}

/** Splits `name` into the sequence of words with the lowest total cost. */
function segmentName(name, findWord) {
  const bestByLength = [{ cost: 0, words: [] }];
  for (let end = 1; end <= name.length; end++) {
    bestByLength[end] = { cost: Infinity };
    for (let start = 0; start < end; start++) {
      const word = findWord(name.slice(start, end));
      const cost = bestByLength[start].cost + (word?.cost ?? Infinity);
      if (cost < bestByLength[end].cost) {
        bestByLength[end] = {
          cost,
          words: [...bestByLength[start].words, word],
        };
      }
    }
  }
  return bestByLength.at(-1).words;
}

/** Signs put a space beside an English word, and a hyphen between Japanese words. */
function joinWords(words) {
  return words
    .map(word => (word.reading ? ` ${word.nameEn} ` : word.nameEn))
    .join('-')
    .replace(/ - ?|- /g, ' ')
    .trim();
}

/**
 * Returns a function that gives a station's English name and its other likely readings in romaji.
 * Japan Post's reading of a nearby name is preferred to the dictionary's, since readings are local.
 */
export async function createStationRomanizer(municipalities) {
  const tokenizer = await createTokenizer();
  const placeWords = indexPlaceWords(municipalities);
  const overrideWords = new Map(
    readOverrides('words').map(word => [word.name, word]),
  );

  const romanizeTokens = (text, tokens) =>
    romanizeName(
      text,
      tokens.map(token => token.reading ?? token.surface_form).join(''),
    );

  function findWord(text, station) {
    if (overrideWords.has(text) || /^([A-Z]+|\d+)$/.test(text)) {
      return {
        nameEn: text,
        ...overrideWords.get(text),
        cost: WORD_COSTS.override,
      };
    }
    const [nearest] = (placeWords.get(normalizeParticles(text)) ?? [])
      .map(({ nameEn, municipality }) => ({
        nameEn,
        distanceKm: getDistanceKm(municipality, station),
      }))
      .sort((first, second) => first.distanceKm - second.distanceKm);
    const tokens = tokenizer.tokenize(text);
    if (text.length === 1 && text !== station.name) {
      return {
        nameEn: nearest?.nameEn ?? romanizeTokens(text, tokens),
        cost: WORD_COSTS.singleCharacter,
      };
    }
    if (nearest?.distanceKm < LOCAL_DISTANCE_KM) {
      return { nameEn: nearest.nameEn, cost: WORD_COSTS.localName };
    }
    if (isKana(text) || (tokens.length === 1 && tokens[0].reading)) {
      return {
        nameEn: romanizeTokens(text, tokens),
        cost: WORD_COSTS.dictionary,
      };
    }
    return nearest && { nameEn: nearest.nameEn, cost: WORD_COSTS.distantName };
  }

  return station => {
    const dictionaryReading = romanizeTokens(
      station.name,
      tokenizer.tokenize(station.name),
    );
    const words = segmentName(station.name, text =>
      findWord(text, station),
    ) ?? [{ nameEn: dictionaryReading }];
    const reading = words
      .map(word =>
        word.reading ? romanizeName('', word.reading) : word.nameEn,
      )
      .join('');
    return { nameEn: joinWords(words), readings: [reading, dictionaryReading] };
  };
}
