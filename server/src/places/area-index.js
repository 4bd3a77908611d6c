import { groupBy } from '../common/group-by.js';
import { PREFECTURE_NAMES } from '../common/prefectures.js';
import { listMunicipalityNames, listPrefectureNames } from './area-names.js';
import { createSearchKey } from './search-key.js';

/**
 * Recognizes prefectures and municipalities in a query. An area is written as the start of an
 * address, so one area contains another when it is its prefix: 北海道, 北海道札幌市, 北海道札幌市中央区.
 */
export class AreaIndex {
  #entriesByKey;

  constructor(municipalities) {
    const entries = [
      ...PREFECTURE_NAMES.flatMap(area =>
        listPrefectureNames(area).map(name => ({ name, area })),
      ),
      ...municipalities.flatMap(municipality =>
        listMunicipalityNames(municipality).map(name => ({
          name,
          area: municipality.prefecture + municipality.name,
        })),
      ),
    ];
    this.#entriesByKey = groupBy(entries, entry => createSearchKey(entry.name));
  }

  /** Returns the intersections of `areas` with the areas called `name`. */
  narrowAreas(areas, name) {
    const entries = this.#entriesByKey.get(createSearchKey(name)) ?? [];
    const intersections = entries.flatMap(({ area: namedArea }) => [
      ...(areas.some(area => namedArea.startsWith(area)) ? [namedArea] : []),
      ...areas.filter(area => area.startsWith(namedArea)),
    ]);
    return [...new Set(intersections)];
  }
}
