import fc from 'fast-check';
import { MINUTE_MS } from '../../src/config/constants';
import { getOpenStatus } from '../../src/domain/openingHours';
import {
  createDailyHours,
  createSpot,
  parseJapanTime,
} from '../support/fixtures';
import {
  findMinute,
  isOpenAt,
  toJapanMinute,
} from '../support/openingHoursOracle';

// In January 2027, Monday the 11th is a public holiday and the 13th is a Wednesday.
const toTimeMs = dayAndTime =>
  dayAndTime && parseJapanTime(`2027-01-${dayAndTime}`);
const createHours = (...intervals) =>
  intervals.map(([day, open, close]) => ({ day, open, close }));

const MONDAY_HOURS = createHours([1, '07:00', '21:00']);
const HOLIDAY_HOURS = [{ open: '09:00', close: '18:00' }];
const SCHEDULES = {
  'closed on Wednesday': { closedDays: { weekdays: [3] } },
  'late Tuesday, closed on Wednesday': {
    hours: createHours([2, '10:00', '26:00']),
    closedDays: { weekdays: [3] },
  },
  'late Saturday': { hours: createHours([6, '10:00', '26:00']) },
  'until 29:59': { hours: createDailyHours('06:00', '29:59') },
  '24 hours': { hours: createDailyHours('00:00', '24:00') },
  'adjoining days': {
    hours: createHours([1, '09:00', '24:00'], [2, '00:00', '03:00']),
  },
  'two intervals': {
    hours: createHours([4, '17:00', '22:00'], [4, '11:00', '14:00']),
  },
  'holiday hours': { hours: MONDAY_HOURS, holidayHours: HOLIDAY_HOURS },
  'closed on holidays': { hours: MONDAY_HOURS, holidayHours: [] },
  'unknown holiday hours': { hours: MONDAY_HOURS },
  'holiday hours, closed on Monday': {
    holidayHours: HOLIDAY_HOURS,
    closedDays: { weekdays: [1] },
  },
  'no hours': { hours: [] },
};

test.each([
  ['closed on Wednesday', '13T12:00', 'closed', '14T08:00'],
  ['closed on Wednesday', '14T07:59', 'closed', '14T08:00'],
  ['closed on Wednesday', '14T08:00', 'open', '14T22:00'],
  ['closed on Wednesday', '14T21:59:59.999', 'open', '14T22:00'],
  ['closed on Wednesday', '14T22:00', 'closed', '15T08:00'],
  ['late Tuesday, closed on Wednesday', '13T01:30', 'open', '13T02:00'],
  ['late Saturday', '17T01:30', 'open', '17T02:00'],
  ['late Saturday', '17T02:00', 'closed', '23T10:00'],
  ['until 29:59', '14T05:58', 'open', '14T05:59'],
  ['24 hours', '14T23:50', 'open', null],
  ['adjoining days', '18T16:00', 'open', '19T03:00'],
  ['two intervals', '14T15:00', 'closed', '14T17:00'],
  ['holiday hours', '11T08:00', 'closed', '11T09:00'],
  ['holiday hours', '18T08:00', 'open', '18T21:00'],
  ['closed on holidays', '11T08:00', 'closed', '18T07:00'],
  ['unknown holiday hours', '11T08:00', 'open', '11T21:00'],
  ['holiday hours, closed on Monday', '11T12:00', 'closed', '12T08:00'],
  ['no hours', '14T12:00', 'unknown', null],
])('"%s" at %s is %s until %s', (scheduleName, time, state, changeTime) => {
  expect(
    getOpenStatus(createSpot(SCHEDULES[scheduleName]), toTimeMs(time)),
  ).toMatchObject({
    state,
    closesAtMs: state === 'open' ? toTimeMs(changeTime) : null,
    opensAtMs: state === 'closed' ? toTimeMs(changeTime) : null,
  });
});

test.each([
  ['2027-01-11T08:00', null, true],
  ['2027-01-11T08:00', HOLIDAY_HOURS, false],
  ['2026-12-30T23:59', null, false],
  ['2026-12-31T00:00', null, true],
  ['2027-01-01T12:00', HOLIDAY_HOURS, true],
  ['2027-01-03T23:59', null, true],
  ['2027-01-04T00:00', null, false],
])(
  'at %s with holidayHours %j, mayDifferOnHoliday is %s',
  (time, holidayHours, expected) => {
    const openStatus = getOpenStatus(
      createSpot({ holidayHours }),
      parseJapanTime(time),
    );

    expect(openStatus.mayDifferOnHoliday).toBe(expected);
  },
);

test('agrees with a minute-by-minute oracle around Golden Week', () => {
  // Few distinct times, so that intervals often adjoin or overlap.
  const interval = fc
    .record({
      open: fc.constantFrom(
        '00:00',
        '02:00',
        '05:59',
        '11:30',
        '17:00',
        '23:59',
      ),
      close: fc.constantFrom(
        '02:00',
        '11:30',
        '17:00',
        '23:59',
        '24:00',
        '26:00',
        '29:59',
      ),
    })
    .filter(({ open, close }) => open < close);
  const weekdayInterval = fc
    .tuple(fc.nat(6), interval)
    .map(([day, times]) => ({ day, ...times }));
  const schedule = fc.record({
    hours: fc.array(weekdayInterval, {
      minLength: 1,
      maxLength: 14,
      size: 'max',
    }),
    holidayHours: fc.option(fc.array(interval, { maxLength: 2 })),
    closedDays: fc.record({
      weekdays: fc.uniqueArray(fc.nat(6), { maxLength: 2 }),
    }),
  });
  const time = fc
    .noBias(fc.nat(14 * 1440))
    .map(minute => parseJapanTime('2027-04-25T00:00') + minute * MINUTE_MS);

  fc.assert(
    fc.property(schedule.map(createSpot), time, (spot, nowMs) => {
      const nowMinute = toJapanMinute(nowMs);
      const isOpen = isOpenAt(spot, nowMinute);
      const changeMinute = findMinute(
        nowMinute,
        30 * 1440,
        minute => isOpenAt(spot, minute) !== isOpen,
      );
      const changeMs =
        changeMinute && nowMs + (changeMinute - nowMinute) * MINUTE_MS;

      expect(getOpenStatus(spot, nowMs)).toMatchObject(
        isOpen
          ? { state: 'open', closesAtMs: changeMs, opensAtMs: null }
          : { state: 'closed', closesAtMs: null, opensAtMs: changeMs },
      );
    }),
    { seed: 2, numRuns: 500 },
  );
});
