import { describe, expect, it } from 'vitest';
import { parseOsmSchedule } from '../../../src/import/hours/osm-hours.js';
import { expandHours } from './expected-hours.js';

describe('parseOsmSchedule', () => {
  it.each([
    ['24/7', { daily: '00:00-24:00' }],
    ['Mo-Su 00:00-23:59', { daily: '00:00-24:00' }],
    ['11:00-00:00', { daily: '11:00-24:00' }],
    ['9:00-21:00', { daily: '09:00-21:00' }],
    ['Mo - Su　10:00～02:00', { daily: '10:00-26:00' }],
    [
      'Mo-Th 10:00-02:00; Fr-Su 10:00-05:00',
      { daily: '10:00-26:00', 'Fr Sa Su': '10:00-29:00' },
    ],
    [
      'Mo-Fr 07:00-22:00; Sa,Su,PH 08:00-21:00',
      { weekdays: '07:00-22:00', 'Sa Su PH': '08:00-21:00' },
    ],
    [
      '07:00-22:00; Tu 07:00-20:00; PH off',
      { daily: '07:00-22:00', Tu: '07:00-20:00', PH: '' },
    ],
    [
      'Mo-Fr 11:00-14:00, Fr 17:00-22:00',
      { weekdays: '11:00-14:00', Fr: '11:00-14:00,17:00-22:00' },
    ],
    [
      'Mo 10:00-24:00; Tu 00:00-02:00; We closed',
      { Mo: '10:00-24:00', Tu: '00:00-02:00' },
    ],
    ['Mo-Fr 09:00-18:00;', { weekdays: '09:00-18:00' }],
    ['10:00-06:00', { daily: '00:00-06:00,10:00-24:00' }],
  ])('reads %j', (text, expected) => {
    expect(parseOsmSchedule(text)).toMatchObject({
      ...expandHours(expected),
      hoursNote: null,
    });
  });

  it('lists omitted and "off" weekdays as closed', () => {
    expect(parseOsmSchedule('Mo-Sa 09:00-18:00; We off').closedDays).toEqual({
      weekdays: [0, 3],
      irregular: false,
      note: null,
    });
  });

  it.each(['09:00-18:00; We[2,4] off', '09:00-18:00; Dec 30-Jan 03 off'])(
    'keeps the week of %j and sets irregular',
    text => {
      expect(parseOsmSchedule(text)).toEqual({
        ...expandHours({ daily: '09:00-18:00' }),
        closedDays: { weekdays: [], irregular: true, note: null },
        hoursNote: text,
      });
    },
  );

  it.each([
    'Apr-Oct 09:00-18:00',
    '09:00-18:00; Jan-Mar off',
    '09:00-18:00; Jan 02-Dec 30 off',
    '09:00-18:00; Aug 15 10:00-15:00',
    'week 01-26 Mo-Fr 09:00-18:00',
    'Sa[1] 09:00-18:00',
    '09:00-18:00; SH off',
    'sunrise-sunset',
    '17:00+',
    '17:00-23:00+',
    '09:00-18:00 "by appointment"',
    '09:00-18:00 unknown',
    '09:00-18:00 || 00:00-24:00',
    'Mo-Fr 11:00-14:00; Mo-Fr 17:00-22:00',
    '10:00-23:00, Su 10:00-20:00',
    'We off; Mo-Su 09:00-18:00',
    '09:00-18:00; closed',
    'PH 09:00-18:00',
    '10:00-10:00',
    'Mo-Fr 9:00-5:00',
    '9-5',
    'off',
    'ask the staff',
  ])('gives unknown hours for %j', text => {
    expect(parseOsmSchedule(text)).toEqual({
      hours: [],
      holidayHours: null,
      closedDays: { weekdays: [], irregular: false, note: null },
      hoursNote: text,
    });
  });
});
