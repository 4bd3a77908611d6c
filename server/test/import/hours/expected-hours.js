const DAY_NAMES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const DAY_GROUPS = { daily: DAY_NAMES, weekdays: DAY_NAMES.slice(1, 6) };

/**
 * Expands `{'weekdays Sa': '07:00-14:00,17:00-22:00', PH: ''}` into `hours` and `holidayHours`.
 * A later key overrides an earlier one, and an empty value means closed.
 */
export function expandHours(timesByDays) {
  const intervalsByDay = {};
  for (const [names, times] of Object.entries(timesByDays)) {
    const intervals = [...times.matchAll(/([\d:]+)-([\d:]+)/g)].map(
      ([, open, close]) => ({ open, close }),
    );
    for (const day of names
      .split(' ')
      .flatMap(name => DAY_GROUPS[name] ?? name)) {
      intervalsByDay[day] = intervals;
    }
  }
  return {
    hours: DAY_NAMES.flatMap((name, day) =>
      (intervalsByDay[name] ?? []).map(interval => ({ day, ...interval })),
    ),
    holidayHours: intervalsByDay.PH ?? null,
  };
}
