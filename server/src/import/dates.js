/** These sort before and after every YYYY-MM-DD. */
export const DISTANT_PAST = '0000';
export const DISTANT_FUTURE = '9999';

const formatDate = date => date.toISOString().slice(0, 10);

export function addDays(isoDate, dayCount) {
  const date = new Date(isoDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return formatDate(date);
}

const SEPARATED_DATE =
  /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?(?: ?\(.\)| ?.曜日)?(?:[ T]\d{1,2}:\d{2}.*)?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const REIWA_YEAR = /^(?:令和|R) ?(\d{1,2})/;
const YEAR_BEFORE_REIWA = 2018;

/** Returns a year-first date as YYYY-MM-DD without its time, or undefined. */
export function parseDate(text) {
  const gregorianText = text.replace(
    REIWA_YEAR,
    (_match, year) => YEAR_BEFORE_REIWA + Number(year),
  );
  const match =
    SEPARATED_DATE.exec(gregorianText) ?? COMPACT_DATE.exec(gregorianText);
  if (!match) {
    return undefined;
  }
  const [, year, month, day] = match;
  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return formatDate(new Date(Date.UTC(year, month - 1, day))) === isoDate
    ? isoDate
    : undefined;
}
