import { getOpenStatus } from '../../src/domain/openingHours';
import { createI18n } from '../../src/i18n/i18n';
import {
  formatDate,
  formatInterval,
  formatOpenStatus,
  formatRecentDate,
} from '../../src/utils/timeText';
import {
  createDailyHours,
  createSpot,
  parseJapanTime,
} from '../support/fixtures';

const english = createI18n('en');
const japanese = createI18n('ja');
const CLOSED_WEDNESDAY = { closedDays: { weekdays: [3] } };
const ALL_DAY = { hours: createDailyHours('00:00', '24:00') };

// In January 2027, Monday the 11th is a public holiday and the 13th is a Wednesday.
test.each([
  ['Closed – opens Thu 08:00', '12T22:30', CLOSED_WEDNESDAY],
  ['Closed – opens Thu 08:00', '13T07:00', CLOSED_WEDNESDAY],
  ['Closed – opens Thu 08:00', '13T08:00', CLOSED_WEDNESDAY],
  ['Closed – opens 08:00', '13T08:01', CLOSED_WEDNESDAY],
  [
    'Closed – opens 17:00',
    '14T15:00',
    {
      hours: [
        ...createDailyHours('11:00', '14:00'),
        ...createDailyHours('17:00', '22:00'),
      ],
    },
  ],
  [
    'Closed – opens 18 Jan 07:00',
    '10T12:00',
    { hours: [{ day: 1, open: '07:00', close: '21:00' }], holidayHours: [] },
  ],
  ['Closed', '14T12:00', { closedDays: { weekdays: [0, 1, 2, 3, 4, 5, 6] } }],
  [
    'Open · closes 02:00',
    '13T01:30',
    { hours: createDailyHours('10:00', '26:00') },
  ],
  [
    'Open · closes 24:00',
    '14T12:00',
    { hours: createDailyHours('10:00', '24:00') },
  ],
  ['Open · closes Tue 24:00', '14T12:00', { ...ALL_DAY, ...CLOSED_WEDNESDAY }],
  ['Open · closes 10 Jan 24:00', '03T12:00', { ...ALL_DAY, holidayHours: [] }],
  [
    'Open · closes 22:00 · may close irregularly',
    '14T12:00',
    { closedDays: { irregular: true } },
  ],
  ['Open 24 hours', '14T23:50', ALL_DAY],
  ['Hours unknown', '13T12:00', { hours: [], ...CLOSED_WEDNESDAY }],
])('formatOpenStatus gives "%s" at %s', (expected, dayAndTime, overrides) => {
  const spot = createSpot(overrides);
  const nowMs = parseJapanTime(`2027-01-${dayAndTime}`);

  expect(
    formatOpenStatus(spot, getOpenStatus(spot, nowMs), nowMs, english.t),
  ).toBe(expected);
});

test.each([
  ['08:00', '22:00', '08:00–22:00', '8:00–22:00'],
  ['08:00', '24:00', '08:00–24:00', '8:00–24:00'],
  ['10:00', '26:00', '10:00–02:00 (next day)', '10:00–翌2:00'],
  ['00:00', '26:00', '00:00–02:00 (next day)', '0:00–翌2:00'],
  ['00:00', '24:00', 'Open 24 hours', '24時間営業'],
])(
  'formatInterval formats %s to %s',
  (open, close, expectedEnglish, expectedJapanese) => {
    expect(formatInterval({ open, close }, english.t)).toBe(expectedEnglish);
    expect(formatInterval({ open, close }, japanese.t)).toBe(expectedJapanese);
  },
);

test('formatDate keeps the day of a plain date', () => {
  expect(formatDate('2026-11-20', japanese.t)).toBe('2026年11月20日');
});

test.each([
  ['2026-12-31T14:59:00Z', '31 Dec 2026'],
  ['2026-12-31T15:00:00Z', '1 Jan'],
])('formatRecentDate formats %s as "%s" in 2027', (isoText, expected) => {
  expect(
    formatRecentDate(isoText, parseJapanTime('2027-01-14T12:00'), english.t),
  ).toBe(expected);
});
