import { offsetPosition } from './geometry.mjs';
import { selectSchedule } from './schedules.mjs';

const DAY_MS = 24 * 60 * 60 * 1000;
const LATEST_VERIFICATION_MS = Date.parse('2026-12-20');
const MIN_STATION_DISTANCE_METERS = 60;
const MAX_STATION_DISTANCE_METERS = 600;
const INSIDE_GATE_PROBABILITY = 0.06;
const CHAIN_EVIDENCE_PROBABILITY = 0.2;
const USB_ONLY_NOTE = 'USBのみ';

/** The app has a translation for each of these notes. */
const OUTLET_NOTES = [
  { outletNote: 'カウンター席', weight: 30 },
  { outletNote: '窓側の席', weight: 15 },
  { outletNote: '壁側の席', weight: 13 },
  { outletNote: 'テーブル席', weight: 9 },
  { outletNote: '一部の席', weight: 12 },
  { outletNote: '全席', weight: 6 },
  { outletNote: USB_ONLY_NOTE, weight: 4 },
  { outletNote: null, weight: 11 },
];

const WIFI_VALUES = [
  { hasWifi: true, weight: 72 },
  { hasWifi: false, weight: 12 },
  { hasWifi: null, weight: 16 },
];

const STATUSES = [
  { status: 'active', reportCount: 0, weight: 92 },
  { status: 'active', reportCount: 1, weight: 4 },
  { status: 'flagged', reportCount: 3, weight: 3 },
  { status: 'hidden', reportCount: 5, weight: 1 },
];

function createAddressFields(random, station) {
  const { prefecture, municipality } = station;
  const town = random.selectItem(station.nearbyTowns);
  const locality = town
    ? `${town.name}${random.getInteger(1, 4)}-${random.getInteger(1, 20)}`
    : `${station.name}駅付近`;
  return {
    address: `${prefecture}${municipality}${locality}`,
    postalCode: town ? town.postalCodes[0] : null,
    prefecture,
  };
}

function createPositionFields(random, station) {
  const isInsideGate =
    station.lineCount >= 3 && random.getBoolean(INSIDE_GATE_PROBABILITY);
  // The commercial district around a station grows with its number of lines.
  const districtRadiusMeters = Math.min(
    150 + 100 * station.lineCount,
    MAX_STATION_DISTANCE_METERS,
  );
  const distanceMeters = isInsideGate
    ? random.getFloat(0, MIN_STATION_DISTANCE_METERS)
    : random.getFloat(MIN_STATION_DISTANCE_METERS, districtRadiusMeters);
  const angle = random.getFloat(0, 2 * Math.PI);
  return {
    ...offsetPosition(
      station,
      distanceMeters * Math.cos(angle),
      distanceMeters * Math.sin(angle),
    ),
    isInsideGate,
  };
}

/** Nothing is known about the individual store when its outlet is inferred from its chain. */
function createOutletFields(random) {
  if (random.getBoolean(CHAIN_EVIDENCE_PROBABILITY)) {
    return {
      outletEvidence: 'chain',
      outletNote: null,
      pcFriendly: true,
      lastVerifiedAt: null,
    };
  }
  const { outletNote } = random.selectWeightedItem(OUTLET_NOTES);
  const verifiedAtMs =
    LATEST_VERIFICATION_MS - random.getInteger(0, 300) * DAY_MS;
  return {
    outletEvidence: 'store',
    outletNote,
    pcFriendly: outletNote !== USB_ONLY_NOTE,
    lastVerifiedAt: new Date(verifiedAtMs).toISOString().slice(0, 10),
  };
}

/** Returns a branch of `chain` near `station`: a Spot without `id`, `sourceName` and `updatedAt`. */
export function createStationSpot(random, station, chain) {
  // 明治神宮前〈原宿〉 becomes 明治神宮前.
  const areaName = station.name.replace(/[〈（(].*/, '');
  const { status, reportCount } = random.selectWeightedItem(STATUSES);
  return {
    name: `${chain.name} ${areaName}店`,
    nameEn: chain.nameEn,
    category: chain.category,
    ...createAddressFields(random, station),
    ...createPositionFields(random, station),
    ...createOutletFields(random),
    hasWifi: random.selectWeightedItem(WIFI_VALUES).hasWifi,
    ...selectSchedule(random, chain.category),
    status,
    reportCount,
  };
}
