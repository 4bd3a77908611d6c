import {
  DAY_AFTER_HOLIDAY,
  DAY_BEFORE_HOLIDAY,
  HOLIDAY,
  MONDAY_TO_FRIDAY,
  SATURDAY,
  SUNDAY,
  WEEKDAYS,
  WEEKDAY_CHARACTERS,
  listDayRange,
} from '../days.js';

/** A name precedes those that are its prefixes. */
const DAYS_BY_NAME = {
  平日: MONDAY_TO_FRIDAY,
  毎日: WEEKDAYS,
  全日: WEEKDAYS,
  各日: WEEKDAYS,
  全曜日: WEEKDAYS,
  祝前後日: [DAY_BEFORE_HOLIDAY, DAY_AFTER_HOLIDAY],
  祝日の前日: [DAY_BEFORE_HOLIDAY],
  祝日前日: [DAY_BEFORE_HOLIDAY],
  祝日前: [DAY_BEFORE_HOLIDAY],
  祝前日: [DAY_BEFORE_HOLIDAY],
  祝前: [DAY_BEFORE_HOLIDAY],
  祝日の翌日: [DAY_AFTER_HOLIDAY],
  祝日後: [DAY_AFTER_HOLIDAY],
  祝後日: [DAY_AFTER_HOLIDAY],
  振替休日: [HOLIDAY],
  祝祭日: [HOLIDAY],
  祝休日: [HOLIDAY],
  祝祭: [HOLIDAY],
  祝日: [HOLIDAY],
  祭日: [HOLIDAY],
  祝: [HOLIDAY],
  休日: [SUNDAY, HOLIDAY],
};

/** "If it is a holiday", as in 月曜（祝日の場合は翌日）. */
export const HOLIDAY_CONDITION_PATTERN =
  '(?:祝祭?日?|(?:振替)?休日)(?:の場合|の時|のとき|の際|なら|に[あ当]たる(?:場合)?|と重なる(?:場合)?)';

// In 土曜日曜, the 日 starts the second name.
const WEEKDAY = `([${WEEKDAY_CHARACTERS}])(?:曜(?:日(?!曜))?)?`;
const RANGE_END = ` ?(?:~|から) ?(?:${WEEKDAY}|(祝)(?![前後])日?)(?:まで)?`;
const NAMES = Object.keys(DAYS_BY_NAME).join('|');
const OTHER_WORDS = '日本|日によ|月[末初額間]|月に?\\d回';
const ITEM = `(?!${HOLIDAY_CONDITION_PATTERN}|${OTHER_WORDS})(?:(${NAMES})|${WEEKDAY}(?:${RANGE_END})?)`;
const ITEMS = new RegExp(ITEM, 'g');

export const DAY_LABEL_PATTERN = `${ITEM}(?:[・と.]?${ITEM}){0,15}`;

/** Parses a match of `DAY_LABEL_PATTERN`, such as 月~木・祝. */
export function parseDayLabel(text) {
  const items = [...text.matchAll(ITEMS)];
  const names = items.map(([, name]) => name);
  const namesWeekendDay = items
    .filter(([, name]) => name !== '休日')
    .flatMap(listItemDays)
    .some(day => day === SATURDAY || day === SUNDAY);
  return {
    days: [...new Set(items.flatMap(listItemDays))],
    excludesHolidays: names.includes('平日'),
    // 休日 includes Saturday only in a text that gives Saturday no hours of its own.
    impliesSaturday: names.includes('休日') && !namesWeekendDay,
  };
}

function listItemDays([, name, first, last = first, holiday]) {
  if (name) {
    return DAYS_BY_NAME[name];
  }
  const firstDay = WEEKDAY_CHARACTERS.indexOf(first);
  return holiday
    ? [...listDayRange(firstDay, SUNDAY), HOLIDAY]
    : listDayRange(firstDay, WEEKDAY_CHARACTERS.indexOf(last));
}
