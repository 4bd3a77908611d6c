import sampleSpots from '../../../dev/data/sampleSpots.json';
import {
  createNearbyCases,
  createRuralCases,
  runCardCases,
} from '../../support/cardCases';

/** Keeps each test far below the timeout on a busy machine. */
const BATCH_SIZE = 250;

describe.each([
  [1000, 'positions near spots and on tile edges', createNearbyCases],
  [500, 'rural positions with each filter', createRuralCases],
])('selectNearest at %i %s', (caseCount, _name, createCases) => {
  const cases = createCases(sampleSpots, caseCount);
  const startIndexes = [...cases.keys()].filter(
    index => index % BATCH_SIZE === 0,
  );

  test.each(startIndexes)(
    'equals a brute-force search, from case %i',
    async startIndex => {
      const results = await runCardCases(
        sampleSpots,
        cases.slice(startIndex, startIndex + BATCH_SIZE),
      );

      expect(results).toHaveLength(BATCH_SIZE);
      results.forEach(({ actual, expected }) =>
        expect(actual).toEqual(expected),
      );
    },
  );
});
