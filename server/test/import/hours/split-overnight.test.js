import { describe, expect, it } from 'vitest';
import { parseJapaneseSchedule } from '../../../src/import/hours/japanese-hours.js';
import { expandHours } from './expected-hours.js';

const parseHours = (hoursText, closedDaysText = '') =>
  parseJapaneseSchedule({ hoursText, closedDaysText });

describe('a close after 29:59', () => {
  it('is split at 24:00', () => {
    expect(parseHours('10:00-06:00')).toMatchObject({
      ...expandHours({ daily: '00:00-06:00,10:00-24:00' }),
      hoursNote: null,
    });
  });

  it('is truncated before a closed weekday, which leaves no remainder on the day after', () => {
    expect(parseHours('10:00-06:00', '水曜')).toMatchObject({
      ...expandHours({
        daily: '00:00-06:00,10:00-24:00',
        Tu: '00:00-06:00,10:00-29:59',
        We: '',
        Th: '10:00-24:00',
      }),
      hoursNote: '10:00-06:00',
    });
  });

  it('is split on holidays when every night ends at the same time', () => {
    expect(parseHours('平日 10:00-翌7:00 土日祝 9:00-翌7:00')).toMatchObject(
      expandHours({
        weekdays: '00:00-07:00,10:00-24:00',
        'Sa Su PH': '00:00-07:00,09:00-24:00',
      }),
    );
  });

  it('is truncated when holidays close earlier', () => {
    expect(parseHours('平日 10:00-翌7:00 土日祝 10:00-22:00')).toMatchObject(
      expandHours({ weekdays: '10:00-29:59', 'Sa Su PH': '10:00-22:00' }),
    );
  });

  it('joins the remainder to an interval that it touches', () => {
    expect(parseHours('7:00-翌7:00')).toMatchObject(
      expandHours({ daily: '00:00-24:00' }),
    );
  });

  it('gives unknown hours when the split exceeds 14 entries', () => {
    expect(parseHours('11:00-14:00、17:00-翌7:00').hours).toEqual([]);
  });
});
