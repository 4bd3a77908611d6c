import { MINUTE_MS } from '../../src/config/constants';
import { getClosingWarning } from '../../src/domain/closingWarning';

// 900 m is a 12-minute walk.
test.each([
  [900, 10, 'closesBeforeArrival'],
  [900, 12, 'closesBeforeArrival'],
  [900, 13, 'closesSoon'],
  [900, 42, 'closesSoon'],
  [900, 43, null],
  [14_000, 40, 'closesSoon'],
  [14_000, 120, null],
])(
  '%i m away and closing in %i min gives %s',
  (distanceMeters, minuteCount, expected) => {
    expect(
      getClosingWarning(
        { closesAtMs: minuteCount * MINUTE_MS },
        distanceMeters,
        0,
      ),
    ).toBe(expected);
  },
);

test('a spot that never closes has no warning', () => {
  expect(getClosingWarning({ closesAtMs: null }, 900, 0)).toBeNull();
});
