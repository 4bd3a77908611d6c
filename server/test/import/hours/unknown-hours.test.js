import { describe, expect, it } from 'vitest';
import { parseJapaneseSchedule } from '../../../src/import/hours/japanese-hours.js';

const TEXTS_BY_CAUSE = {
  'a missing time': [
    '施設に準ずる',
    '11:00～',
    '17:00～LAST',
    '平日 9:00-18:00 土 11:00～',
    '水曜定休',
  ],
  'an invalid time': [
    '10:60-20:00',
    '10:00-35:00',
    '25:00-27:00',
    '110:00-20:00',
  ],
  'an ambiguous time': [
    '9時～5時',
    '10:00-8:00',
    '0:00～0:00',
    '7-22',
    '1時～6時',
    '11:30～2:00 6:00～9:00',
    'ランチ11:30～2:00 ディナー5:00～10:00',
    '午前10時～午後12時',
    '5:00 – 10:00 PM',
  ],
  'a season or date': [
    '夏季 9:00-18:00',
    '9:00-18:00（冬季）',
    '9:00-18:00 12月は9:00-17:00',
    '9:00-18:00 ※1/20～2/5は休み',
    '平日 9:00-18:00 土曜 9:00-15:00（隔週）',
    '第2・第4土曜 9:00-15:00',
  ],
  'a closure notice': [
    '9:00-18:00 ※改装のため休業中',
    '9:00-18:00 ※当面の間休業',
    '9:00-18:00 ※営業を見合わせております',
    '9:00-18:00（閉店しました）',
    '9:00-18:00 ※建て替え中',
    '9:00-18:00 ※中抜けあり',
    '9:00-18:00 (Temporarily closed)',
    '9:00-18:00 当面の間、営業時間を短縮します',
  ],
  'restricted access': [
    'ドライブスルー 24時間',
    '9:00-18:00（テイクアウトのみ）',
    '9:00-18:00（要予約）',
    '会員\n24時間',
  ],
  'an ambiguous day': [
    '9:00-18:00（土日）',
    '9:00-18:00（開庁日）',
    '9:00-18:00（試合開催日）',
    '9:00-18:00（祝日の場合は休み）',
    '9:00-18:00 ※日曜日は営業しておりません',
    '9:00-18:00、日曜定休 天候により休む場合あり',
    '平日 9:00-18:00 / 土日祝は施設に準ずる',
    '11:00-14:00、17:00-22:00（平日のみ）',
  ],
  'conflicting rules': [
    '9:00-18:00\n10:00-20:00',
    '月～金 9:00-18:00 木～土 10:00-20:00',
    '11:00-14:00 金土 18:00-22:00',
    '7:00-22:00 日曜 7:00-19:00 当面の間 7:00-21:00',
    '7:00-22:00 祝前日 7:00-18:00',
  ],
  'an ambiguous service': [
    'ランチ 11:00-14:00',
    '17:00-23:00 ランチ 11:30-14:00',
    '7:00-22:00 モーニング 平日 7:00-11:00 土日 7:00-12:00',
    '7:00-22:00（モーニングは11時まで、土日は12時まで）',
    '7:00-22:00 ドライブスルー 7:00-24:00（金土は25時まで）',
    'ランチ 11:00-14:00（土日休み）ディナー 17:00-22:00',
    '24時間（ドライブスルー）6:00-24:00',
  ],
  'a limit': [
    '7:00-10:00、11:00-14:00、17:00-22:00',
    `9:00-18:00 ※${'あ'.repeat(1000)}`,
  ],
};

describe.each(Object.entries(TEXTS_BY_CAUSE))(
  'hours text with %s',
  (_cause, texts) => {
    it.each(texts)('gives unknown hours and keeps the text: %j', hoursText => {
      expect(
        parseJapaneseSchedule({ hoursText, closedDaysText: '' }),
      ).toMatchObject({
        hours: [],
        holidayHours: null,
        hoursNote: hoursText,
      });
    });
  },
);

describe('empty hours text', () => {
  it('gives unknown hours and keeps the closed days', () => {
    expect(
      parseJapaneseSchedule({ hoursText: ' ', closedDaysText: '日祝' }),
    ).toEqual({
      hours: [],
      holidayHours: null,
      closedDays: { weekdays: [0], irregular: false, note: '日祝' },
      hoursNote: null,
    });
  });
});
