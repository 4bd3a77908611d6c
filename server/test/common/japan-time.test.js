import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatJapanTime,
  parseTimeInterval,
} from '../../src/common/japan-time.js';

describe('parseTimeInterval', () => {
  it.each([
    ['2027-01-08', '2027-01-07T15:00Z', '2027-01-08T15:00Z'],
    ['2027-01-08 14:30', '2027-01-08T05:30Z', '2027-01-08T05:31Z'],
    ['2027/1/8 9:05', '2027-01-08T00:05Z', '2027-01-08T00:06Z'],
    ['２０２７／１／８　９：０５', '2027-01-08T00:05Z', '2027-01-08T00:06Z'],
    ['2027-01-08T14:30:15', '2027-01-08T05:30:15Z', '2027-01-08T05:30:16Z'],
    ['2027-01-08T14:30Z', '2027-01-08T14:30Z', '2027-01-08T14:31Z'],
    ['2027-01-08 14:30 -08:00', '2027-01-08T22:30Z', '2027-01-08T22:31Z'],
  ])('reads %s as %s to %s', (text, start, end) => {
    expect(parseTimeInterval(text)).toEqual({
      start: new Date(start),
      end: new Date(end),
    });
  });

  it.each([
    '',
    'yesterday',
    '14:30',
    '01/08/2027',
    '2027-02-30',
    '2027-01-08 25:00',
  ])('rejects "%s"', text => {
    expect(parseTimeInterval(text)).toBeNull();
  });

  it('reads the output of formatJapanTime as an interval that contains the time', () => {
    const timeArbitrary = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(timeArbitrary, time => {
        const { start, end } = parseTimeInterval(formatJapanTime(time));
        expect(start <= time && time < end).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
