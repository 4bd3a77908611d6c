import { Dependencies, Injectable } from '@nestjs/common';
import { findPostalCode } from '../common/postal-code.js';
import { AreaIndex } from './area-index.js';
import {
  ALL_AREAS,
  listAreaInterpretations,
  listLeadingKeys,
  listQueryKeys,
  splitWords,
} from './place-query.js';
import { PlacesRepository } from './places.repository.js';

// One kanji identifies a town within an area, but almost any text starts with one that is a place somewhere.
const MIN_LOCAL_KEY_LENGTH = 1;
const MIN_NATIONAL_KEY_LENGTH = 2;

@Injectable()
@Dependencies(PlacesRepository, AreaIndex)
export class PlacesService {
  constructor(placesRepository, areaIndex) {
    this.placesRepository = placesRepository;
    this.areaIndex = areaIndex;
  }

  /** Returns the places of the first lookup that finds any. */
  async searchPlaces(text) {
    for await (const places of this.#runLookups(text)) {
      if (places.length > 0) {
        return places;
      }
    }
    return [];
  }

  /** Starts one lookup at a time, from the strictest reading of `text` to the loosest. */
  *#runLookups(text) {
    const repository = this.placesRepository;
    const postalCode = findPostalCode(text);
    if (postalCode) {
      yield repository.findByPostalCode(postalCode);
    }
    const words = splitWords(text);
    if (words.length === 0) {
      return;
    }
    yield repository.findByKeyPrefix(listQueryKeys(text), ALL_AREAS);
    if (words.join(' ') !== text) {
      yield repository.findByKeyPrefix(
        listQueryKeys(words.join('')),
        ALL_AREAS,
      );
    }
    const interpretations = listAreaInterpretations(words, this.areaIndex);
    for (const { areas, words: nameWords } of interpretations.flat()) {
      yield repository.findByKeyPrefix(
        listQueryKeys(nameWords.join('')),
        areas,
      );
    }
    const narrowestFirst = interpretations.flatMap(list => list.toReversed());
    for (const { areas, words: nameWords } of narrowestFirst) {
      yield repository.findByLongestKey(
        listLeadingKeys(nameWords, MIN_LOCAL_KEY_LENGTH),
        areas,
      );
    }
    yield repository.findByLongestKey(
      listLeadingKeys(words, MIN_NATIONAL_KEY_LENGTH),
      ALL_AREAS,
    );
  }
}
