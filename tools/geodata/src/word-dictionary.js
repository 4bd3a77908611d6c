import path from 'node:path';
import { promisify } from 'node:util';
import kuromoji from 'kuromoji';
import { isKana } from 'wanakana';
import { getDistanceKm } from '../../../server/src/common/geometry.js';
import { groupBy } from '../../../server/src/common/group-by.js';
import { removeCityName } from '../../../server/src/places/area-names.js';
import { romanizeName } from '../../../server/src/places/romanize.js';
import { readOverrides, requirePackage } from './files.js';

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

function listPlaceWords(municipality) {
  return [
    {
      name: removeCityName(municipality.name).slice(0, -1),
      nameEn: municipality.nameEn.split('-')[0],
    },
    ...municipality.towns.flatMap(listTownWords),
  ].map(word => ({ ...word, municipality }));
}

/** The three sources of readings: overrides/words.csv, Japan Post's place names and kuromoji. */
export async function createWordDictionary(municipalities) {
  const builder = kuromoji.builder({
    dicPath: path.join(
      requirePackage.resolve('kuromoji/package.json'),
      '../dict',
    ),
  });
  const tokenizer = await promisify(builder.build).call(builder);
  const placeWords = groupBy(municipalities.flatMap(listPlaceWords), word =>
    normalizeParticles(word.name),
  );
  return {
    overrideWords: new Map(
      readOverrides('words').map(word => [word.name, word]),
    ),

    /** The romanized place names written as `text`, nearest to `point` first. */
    findPlaceWords: (text, point) =>
      (placeWords.get(normalizeParticles(text)) ?? [])
        .map(({ nameEn, municipality }) => ({
          nameEn,
          distanceKm: getDistanceKm(municipality, point),
        }))
        .sort((first, second) => first.distanceKm - second.distanceKm),

    /** `nameEn` is empty when kuromoji cannot read all of `text`. */
    analyzeText(text) {
      const tokens = tokenizer.tokenize(text);
      const reading = tokens
        .map(token => token.reading ?? token.surface_form)
        .join('');
      return {
        nameEn: isKana(reading) ? romanizeName(text, reading) : '',
        isOneWord: tokens.length === 1 || isKana(text),
      };
    },
  };
}
