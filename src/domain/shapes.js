// Checks for data from the network and from storage. They are plain predicates, not schemas,
// because launch runs them on every cached spot before the card can appear.
import { SPOT_CATEGORIES } from '../config/constants';

const TIME_OF_DAY = /^[0-2]\d:[0-5]\d$/;

export const isString = value => typeof value === 'string';

export const isTimestamp = value =>
  isString(value) && Number.isFinite(Date.parse(value));

export const isArrayOf = (value, isItem) =>
  Array.isArray(value) && value.every(isItem);

const isAngle = (value, maxDegrees) =>
  Number.isFinite(value) && Math.abs(value) <= maxDegrees;

export const isCoordinates = value =>
  isAngle(value?.lat, 90) && isAngle(value.lng, 180);

const isNullableString = value => value === null || isString(value);

const isTimeOfDay = value => isString(value) && TIME_OF_DAY.test(value);

const isTimeInterval = value =>
  isTimeOfDay(value?.open) && isTimeOfDay(value.close);

const isWeekdayInterval = value =>
  isTimeInterval(value) && Number.isInteger(value.day);

export function isSpot(value) {
  return (
    isCoordinates(value) &&
    [
      value.id,
      value.name,
      value.address,
      value.prefecture,
      value.sourceName,
      value.status,
    ].every(isString) &&
    [value.nameEn, value.postalCode, value.outletNote, value.hoursNote].every(
      isNullableString,
    ) &&
    (value.lastVerifiedAt === null || isTimestamp(value.lastVerifiedAt)) &&
    SPOT_CATEGORIES.includes(value.category) &&
    isArrayOf(value.hours, isWeekdayInterval) &&
    (value.holidayHours === null ||
      isArrayOf(value.holidayHours, isTimeInterval)) &&
    isArrayOf(value.closedDays?.weekdays, Number.isInteger) &&
    isNullableString(value.closedDays.note)
  );
}

export function isTile(value) {
  return isString(value?.tileKey) && isArrayOf(value.spots, isSpot);
}

export function isCachedTile(value) {
  return isTile(value) && isTimestamp(value.fetchedAt);
}

export function isTileList(value) {
  return isArrayOf(value?.tileKeys, isString) && isTimestamp(value.fetchedAt);
}

/** An area is a centre that can have a name: a place, or a point that the user panned to. */
export function isArea(value) {
  return (
    isCoordinates(value) &&
    isNullableString(value.name) &&
    isNullableString(value.nameEn)
  );
}

export function isPlace(value) {
  return (
    isArea(value) &&
    [value.name, value.prefecture, value.placeType].every(isString)
  );
}
