import { METERS_PER_LATITUDE_DEGREE } from '../../src/domain/distance';

export const SHIBUYA = { lat: 35.6595, lng: 139.7005 };

/** Converts Japan's wall-clock time, such as "2027-01-14T12:00", to a timestamp. */
export const parseJapanTime = text => Date.parse(`${text}+09:00`);

/** An ordinary Thursday. */
export const DEFAULT_TIME = '2027-01-14T12:00';

export const createDailyHours = (open, close) =>
  [0, 1, 2, 3, 4, 5, 6].map(day => ({ day, open, close }));

export const moveNorth = ({ lat, lng }, distanceMeters) => ({
  lat: lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
  lng,
});

let createdSpotCount = 0;

/** An active, verified cafe that is open daily from 08:00 to 22:00, `distanceMeters` north of SHIBUYA. */
export function createSpot({
  distanceMeters = 280,
  closedDays,
  ...overrides
} = {}) {
  createdSpotCount += 1;
  return {
    id: `spot-${createdSpotCount}`,
    name: '喫茶こもれび 渋谷店',
    nameEn: null,
    category: 'cafe',
    ...moveNorth(SHIBUYA, distanceMeters),
    address: '東京都渋谷区渋谷1丁目',
    postalCode: '1500002',
    prefecture: '東京都',
    isInsideGate: false,
    outletNote: null,
    outletEvidence: 'store',
    pcFriendly: true,
    hasWifi: null,
    hours: createDailyHours('08:00', '22:00'),
    holidayHours: null,
    closedDays: { weekdays: [], irregular: false, note: null, ...closedDays },
    hoursNote: null,
    sourceName: 'test',
    status: 'active',
    reportCount: 0,
    lastVerifiedAt: '2026-11-20',
    updatedAt: '2026-11-20T00:00:00.000Z',
    ...overrides,
  };
}
