import fc from 'fast-check';
import { parseJapaneseSchedule } from '../../../src/import/hours/japanese-hours.js';
import { parseOsmSchedule } from '../../../src/import/hours/osm-hours.js';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

const selectFrom = words => fc.constantFrom(...words.split('|'));
const joinParts = (separator, ...parts) =>
  fc.tuple(...parts).map(values => values.join(separator));
const repeatPart = (separator, part, maxLength) =>
  fc
    .array(part, { minLength: 1, maxLength })
    .map(values => values.join(separator));

const createTime = maxHour =>
  joinParts(
    ':',
    fc.nat(maxHour).map(hour => String(hour).padStart(2, '0')),
    selectFrom('00|00|30|59'),
  );
const timeRange = joinParts('-', createTime(24), createTime(33));
const timeRanges = repeatPart(',', timeRange, 2);

const osmText = repeatPart(
  '; ',
  joinParts(
    ' ',
    selectFrom(
      '|Mo-Fr|Sa,Su|Fr-Mo|We|Su,PH|PH|Mo-Su,PH|PH -1 day|Tu[2]|Jan 01',
    ),
    fc.oneof(timeRange, timeRanges, selectFrom('off|24/7')),
  ),
  3,
);

const japaneseText = repeatPart(
  '\n',
  joinParts(
    ' ',
    selectFrom(
      '|平日|土日祝|休日|月～木|金・祝前日|水|祝|毎日・祝|ランチ|当面の間',
    ),
    fc.oneof(
      timeRange,
      timeRanges,
      selectFrom('定休日|24時間|20時まで|不定休'),
    ),
  ),
  3,
);

const malformedText = repeatPart(
  '',
  fc.oneof(
    timeRange,
    createTime(99),
    selectFrom(
      '(|)|、|※|\n| |～|翌|午後|月|日|祝|平日|休み|以外|のみ|まで|L.O.|店内|テイクアウト|ランチ|第2|変更|場合あり|Mo|PH|;|"|\0|\ud800',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
  10,
);

const closedDaysText = selectFrom(
  '||なし|水曜|土日祝|祝日|不定休|第3水曜|年末年始|月曜（祝日の場合は翌日）|休業中',
);

/** The Schedules that either parser produces from well-formed and malformed text. */
export const parsedSchedule = fc.oneof(
  fc.oneof(osmText, osmText, malformedText).map(parseOsmSchedule),
  fc
    .record({ hoursText: fc.oneof(japaneseText, osmText), closedDaysText })
    .map(parseJapaneseSchedule),
  fc
    .record({
      hoursText: fc.oneof(timeRange, malformedText),
      closedDaysText: fc.oneof(closedDaysText, malformedText),
    })
    .map(parseJapaneseSchedule),
);
