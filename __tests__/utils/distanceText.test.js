import { createI18n } from '../../src/i18n/i18n';
import { formatDistance, formatWalk } from '../../src/utils/distanceText';

const { t } = createI18n('en');

test.each([
  [284, '280 m'],
  [994, '990 m'],
  [995, '1.0 km'],
  [9949, '9.9 km'],
  [9950, '10 km'],
  [14_200, '14 km'],
])('formats %i m as "%s"', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters, false, t)).toBe(expected);
});

test('marks an approximate distance', () => {
  expect(formatDistance(280, true, t)).toBe('~280 m');
});

test.each([
  [80, '1 min walk'],
  [81, '2 min walk'],
  [4800, '60 min walk'],
  [4801, null],
])('formats a walk of %i m as %j', (distanceMeters, expected) => {
  expect(formatWalk(distanceMeters, t)).toBe(expected);
});
