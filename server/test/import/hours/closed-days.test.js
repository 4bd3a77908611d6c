import { describe, expect, it } from 'vitest';
import { parseJapaneseSchedule } from '../../../src/import/hours/japanese-hours.js';
import { expandHours } from './expected-hours.js';

const HOURS_TEXT = '9:00-18:00';
const parseWithClosedDays = closedDaysText =>
  parseJapaneseSchedule({ hoursText: HOURS_TEXT, closedDaysText });

describe('closed-days text', () => {
  it.each([
    ['', [], false],
    ['無休　なし', [], false],
    ['－', [], false],
    ['水曜日', [3], false],
    ['毎週火・水曜定休', [2, 3], false],
    ['土曜日、日曜日', [0, 6], false],
    ['月～木', [1, 2, 3, 4], false],
    ['Sundays', [0], false],
    ['不定休', [], true],
    ['月曜、不定休', [1], true],
  ])('reads %j without a note', (text, weekdays, irregular) => {
    const { hours, closedDays } = parseWithClosedDays(text);
    expect(closedDays).toEqual({ weekdays, irregular, note: null });
    expect(hours).toHaveLength(7 - weekdays.length);
  });

  it.each([
    ['第3水曜', [], true],
    ['火曜・第1,3水曜', [2], true],
    ['毎週水曜と第3木曜', [3], true],
    ['月曜（祝日の場合は、火曜）', [1], true],
    ['月曜・祝日の場合は翌日', [1], true],
    ['月曜（祝日は営業）', [1], true],
    ['不定休（主に木曜）', [], true],
    ['日暮里ビルの営業日に準ずる', [], true],
    ['12/1営業再開', [], false],
    ['年末年始（12/30～1/3）', [], false],
    ['1/1(木)', [], false],
  ])('reads %j and keeps it as the note', (text, weekdays, irregular) => {
    const { hours, holidayHours, closedDays } = parseWithClosedDays(text);
    expect(closedDays).toEqual({ weekdays, irregular, note: text });
    expect(hours).toHaveLength(7 - weekdays.length);
    expect(holidayHours).toBeNull();
  });

  it('closes holidays', () => {
    expect(parseWithClosedDays('土日祝')).toMatchObject(
      expandHours({ weekdays: '09:00-18:00', PH: '' }),
    );
  });

  it.each([
    '改装のため休業中',
    '現在休業しています',
    '3/1～5/31',
    '5月31日閉店',
    '12月、1月、2月',
    'カレンダー通り',
    '休止',
    'あり',
    '定休日あり',
    '0,6',
    '週1回',
    '週末',
    '休日',
    '水曜（隔週）',
    '第3水曜・木曜',
    '土曜の15時以降',
    'ディナーは水曜',
  ])('gives unknown hours for %j', text => {
    expect(parseWithClosedDays(text)).toMatchObject({
      hours: [],
      closedDays: { note: text },
      hoursNote: HOURS_TEXT,
    });
  });
});
