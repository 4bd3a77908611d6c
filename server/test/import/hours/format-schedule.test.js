import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatSchedule } from '../../../src/import/hours/format-schedule.js';
import { parseJapaneseSchedule } from '../../../src/import/hours/japanese-hours.js';
import { expandHours } from './expected-hours.js';
import { PROPERTY_OPTIONS, parsedSchedule } from './text-arbitraries.js';

describe('formatSchedule', () => {
  it.each([
    ['', '', {}, {}],
    ['毎日 24時間営業', '', { daily: '00:00-24:00' }, {}],
    [
      '月～金 07:00～翌02:00 / 土・日・祝日 08:00～14:00、17:00～24:00',
      '',
      { weekdays: '07:00-26:00', 'Sa Su PH': '08:00-14:00,17:00-24:00' },
      {},
    ],
    [
      '月～金 07:00～19:00 / 祝日 休業',
      '土曜日、日曜日、不定休',
      { weekdays: '07:00-19:00', PH: '' },
      { weekdays: [0, 6], irregular: true },
    ],
    [
      '月～金 07:00～19:00 / 土・日 休業',
      '年末年始',
      { weekdays: '07:00-19:00' },
      { weekdays: [0, 6], note: '年末年始' },
    ],
  ])('writes %j and %j', (hoursText, closedDaysText, times, closedDays) => {
    const schedule = {
      ...expandHours(times),
      closedDays: { weekdays: [], irregular: false, note: null, ...closedDays },
    };
    expect(formatSchedule(schedule)).toEqual({ hoursText, closedDaysText });
  });

  it('writes text that parses back to the same schedule', () => {
    fc.assert(
      fc.property(parsedSchedule, ({ hoursNote, ...schedule }) => {
        expect(parseJapaneseSchedule(formatSchedule(schedule))).toMatchObject(
          schedule,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
