// A brute-force reference for the nearest card. It uses no tiles and shares no code with src/.
import { findMinute, isOpenAt, toJapanMinute } from './openingHoursOracle';

const { asin, ceil, cos, hypot, min, PI, sin } = Math;
const TWO_WEEKS_MINUTES = 14 * 1440;

function toUnitVector({ lat, lng }) {
  const latRadians = (lat * PI) / 180;
  const lngRadians = (lng * PI) / 180;
  return {
    x: cos(latRadians) * cos(lngRadians),
    y: cos(latRadians) * sin(lngRadians),
    z: sin(latRadians),
  };
}

/** The great-circle distance, from the chord between the two points. */
export function measureMeters(from, to) {
  const start = toUnitVector(from);
  const end = toUnitVector(to);
  const chord = hypot(start.x - end.x, start.y - end.y, start.z - end.z);
  return 2 * 6_371_000 * asin(chord / 2);
}

function findAlternativeToOpen(selected, entries, nowMinute) {
  const isClosing = ({ spot, meters }) =>
    findMinute(
      nowMinute,
      min(ceil(meters / 80), 60) + 30,
      minute => !isOpenAt(spot, minute),
    ) !== null;
  const isUsable = entry => !entry.spot.isInsideGate && !isClosing(entry);
  const hour = (nowMinute % 1440) / 60;
  const unknown = entries.find(({ spot }) => spot.hours.length === 0);
  return (
    (!isUsable(selected) && entries.find(isUsable)) ||
    (!selected.spot.lastVerifiedAt &&
      (hour >= 21 || hour < 6) &&
      entries.find(entry => entry.spot.lastVerifiedAt && isUsable(entry))) ||
    (isClosing(selected) && unknown) ||
    (unknown?.meters <= selected.meters - 400 ? unknown : null)
  );
}

function findSoonerOpening(selected, entries, nowMinute) {
  const findOpenEntry = minute =>
    [selected, ...entries].find(({ spot }) => isOpenAt(spot, minute));
  const minute = entries.some(({ spot }) => spot.hours.length > 0)
    ? findMinute(nowMinute, TWO_WEEKS_MINUTES, findOpenEntry)
    : null;
  return minute === null || isOpenAt(selected.spot, minute)
    ? null
    : findOpenEntry(minute);
}

/** Returns the ids of the card's spot and of its alternative. */
export function findExpectedCard(
  spots,
  { position, nowMs, radiusKm, filters },
) {
  const nowMinute = toJapanMinute(nowMs);
  const isOpen = ({ spot }) => isOpenAt(spot, nowMinute);
  const entries = spots
    .filter(spot => spot.status === 'active')
    .filter(spot => !filters.category || spot.category === filters.category)
    .filter(spot => !filters.isPcAndWifi || (spot.pcFriendly && spot.hasWifi))
    .map(spot => ({ spot, meters: measureMeters(position, spot) }))
    .filter(({ meters }) => meters <= 50_000)
    .sort((first, second) => first.meters - second.meters);
  const inRadius = entries.filter(({ meters }) => meters <= radiusKm * 1000);
  const selected =
    inRadius.find(isOpen) ??
    inRadius[0] ??
    (filters.isOpenNow ? entries.find(isOpen) : entries[0]);
  if (!selected) {
    return { selectedId: null, alternativeId: null };
  }
  const alternative = isOpen(selected)
    ? findAlternativeToOpen(selected, inRadius, nowMinute)
    : (entries.find(entry => entry.meters <= 10_000 && isOpen(entry)) ??
      findSoonerOpening(selected, inRadius, nowMinute) ??
      (selected.spot.hours.length > 0
        ? inRadius.find(({ spot }) => spot.hours.length === 0)
        : null));
  return {
    selectedId: selected.spot.id,
    alternativeId: alternative?.spot.id ?? null,
  };
}
