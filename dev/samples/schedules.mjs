const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [
  0, 1, 2, 3, 4, 5, 6,
];
const WEEKDAYS = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY];
const WEEKEND = [SATURDAY, SUNDAY];
const EVERY_DAY = [...WEEKDAYS, ...WEEKEND];

const createHours = (days, open, close) =>
  days.map(day => ({ day, open, close }));

/** Returns the four Spot fields that describe opening times. A day without `hours` is a closed day. */
function createSchedule(
  hours,
  {
    holidayHours = null,
    irregular = false,
    closedDaysNote = null,
    hoursNote = null,
  } = {},
) {
  const isClosedDay = day =>
    hours.length > 0 && hours.every(entry => entry.day !== day);
  return {
    hours: hours.toSorted((first, second) => first.day - second.day),
    holidayHours,
    closedDays: {
      weekdays: EVERY_DAY.filter(isClosedDay).sort(),
      irregular,
      note: closedDaysNote,
    },
    hoursNote,
  };
}

const createDailySchedule = (open, close) =>
  createSchedule(createHours(EVERY_DAY, open, close), {
    holidayHours: [{ open, close }],
  });

/** Public holidays have the weekend's hours. */
const createWeeklySchedule = (weekdayHours, open, close) =>
  createSchedule([...weekdayHours, ...createHours(WEEKEND, open, close)], {
    holidayHours: [{ open, close }],
  });

export const SCHEDULES = {
  allDay: createDailySchedule('00:00', '24:00'),
  morning: createDailySchedule('06:30', '15:00'),
  until20: createSchedule(createHours(EVERY_DAY, '10:00', '20:00')),
  until21: createSchedule(createHours(EVERY_DAY, '07:30', '21:00')),
  until22: createDailySchedule('07:00', '22:00'),
  until23: createDailySchedule('06:30', '23:00'),
  until2330: createDailySchedule('08:00', '23:30'),
  pastMidnight: createDailySchedule('07:00', '26:00'),
  evening: createDailySchedule('17:00', '29:00'),
  shorterWeekend: createWeeklySchedule(
    createHours(WEEKDAYS, '06:45', '21:30'),
    '08:00',
    '20:00',
  ),
  closedWednesday: createWeeklySchedule(
    [
      ...createHours([MONDAY, TUESDAY, THURSDAY], '07:00', '22:00'),
      ...createHours([FRIDAY], '07:00', '26:00'),
    ],
    '08:00',
    '22:00',
  ),
  weekdaysOnly: createSchedule(createHours(WEEKDAYS, '07:00', '19:00'), {
    holidayHours: [],
  }),
  lunchAndDinner: createSchedule([
    ...createHours(EVERY_DAY, '11:00', '14:30'),
    ...createHours(EVERY_DAY, '17:00', '22:00'),
  ]),
  irregular: createSchedule(createHours(EVERY_DAY, '09:00', '19:00'), {
    irregular: true,
  }),
  closedMonthly: createSchedule(createHours(EVERY_DAY, '10:00', '21:00'), {
    irregular: true,
    closedDaysNote: '第3水曜',
  }),
  unknown: createSchedule([]),
  unknownWithNote: createSchedule([], { hoursNote: '施設の営業時間に準ずる' }),
};

/** For each category, the relative frequency of each key of SCHEDULES. */
const SCHEDULE_WEIGHTS = {
  cafe: {
    until21: 14,
    until22: 20,
    until23: 12,
    shorterWeekend: 26,
    closedWednesday: 4,
    weekdaysOnly: 5,
    morning: 2,
    evening: 1,
    irregular: 5,
    closedMonthly: 2,
    unknown: 7,
    unknownWithNote: 2,
  },
  family_restaurant: {
    until23: 20,
    until2330: 28,
    pastMidnight: 22,
    allDay: 12,
    lunchAndDinner: 10,
    unknown: 8,
  },
  fast_food: {
    until21: 18,
    until22: 28,
    until23: 24,
    pastMidnight: 6,
    allDay: 14,
    unknown: 7,
    unknownWithNote: 3,
  },
  other: {
    until20: 35,
    until22: 15,
    weekdaysOnly: 15,
    allDay: 15,
    closedMonthly: 10,
    unknown: 10,
  },
};

export function selectSchedule(random, category) {
  const candidates = Object.entries(SCHEDULE_WEIGHTS[category]).map(
    ([scheduleName, weight]) => ({ schedule: SCHEDULES[scheduleName], weight }),
  );
  return random.selectWeightedItem(candidates).schedule;
}
