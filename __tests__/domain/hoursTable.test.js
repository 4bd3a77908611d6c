import {
  getClosedWeekdays,
  getHoursTableRows,
} from '../../src/domain/hoursTable';
import { createDailyHours, createSpot } from '../support/fixtures';

const getHighlightedRows = (spot, isoText) =>
  getHoursTableRows(spot, Date.parse(isoText)).filter(row => row.isToday);

test.each([
  ['Wednesday while it is Tuesday in Los Angeles', {}, '2027-01-13T03:00Z', 3],
  ['Sunday in the DST gap of Los Angeles', {}, '2027-03-13T17:00Z', 0],
  [
    'the holiday row on a public holiday',
    { holidayHours: [] },
    '2027-01-11T03:00Z',
    null,
  ],
  ['the weekday when holiday hours are unknown', {}, '2027-01-11T03:00Z', 1],
  [
    'a closed weekday on a public holiday',
    { holidayHours: [], closedDays: { weekdays: [1] } },
    '2027-01-11T03:00Z',
    1,
  ],
])('highlights %s', (_name, overrides, isoText, weekday) => {
  expect(getHighlightedRows(createSpot(overrides), isoText)).toMatchObject([
    { weekday },
  ]);
});

test('lists both intervals of a day in order', () => {
  const hours = [
    ...createDailyHours('17:00', '22:00'),
    ...createDailyHours('11:00', '14:00'),
  ];
  const [row] = getHighlightedRows(createSpot({ hours }), '2027-01-14T06:00Z');

  expect(row.intervals).toMatchObject([{ open: '11:00' }, { open: '17:00' }]);
});

test.each([
  [
    'declared days and days without an interval',
    createDailyHours('08:00', '22:00').slice(1),
    [3, 0],
  ],
  ['only declared days when the hours are unknown', [], [3]],
])('closed weekdays are %s', (_name, hours, expected) => {
  expect(
    getClosedWeekdays(createSpot({ hours, closedDays: { weekdays: [3] } })),
  ).toEqual(expected);
});
