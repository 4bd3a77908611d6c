import { getOpenStatus } from './openingHours';

/** @typedef {{categories: string[], isOpenNow: boolean, isPcAndWifi: boolean}} Filters */

export function hasAttributeFilters({ categories, isPcAndWifi }) {
  return categories.length > 0 || isPcAndWifi;
}

/** Applies the category and "PC + Wi-Fi" filters, which do not depend on the time. */
export function matchesAttributeFilters(spot, { categories, isPcAndWifi }) {
  const matchesCategory =
    categories.length === 0 || categories.includes(spot.category);
  return (
    matchesCategory &&
    (!isPcAndWifi || (spot.pcFriendly && spot.hasWifi === true))
  );
}

export function matchesOpenNowFilter(spot, { isOpenNow }, nowMs) {
  return !isOpenNow || getOpenStatus(spot, nowMs).state === 'open';
}
