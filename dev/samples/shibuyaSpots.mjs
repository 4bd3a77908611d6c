import { SCHEDULES } from './schedules.mjs';

/** The preview's default position. */
export const SHIBUYA_POSITION = { lat: 35.6595, lng: 139.7005 };

const COMMON_FIELDS = {
  prefecture: '東京都',
  isInsideGate: false,
  outletNote: null,
  outletEvidence: 'store',
  pcFriendly: true,
  hasWifi: true,
  status: 'active',
  reportCount: 0,
  lastVerifiedAt: '2026-11-20',
};

/**
 * Fixed spots within 800 m of SHIBUYA_POSITION, so that the preview's first screen has every pin
 * state at any hour: `allDay` is always open, and either `morning` or `evening` is always closed.
 */
export const SHIBUYA_SPOTS = [
  {
    name: '喫茶こもれび 渋谷店',
    nameEn: 'Komorebi Coffee',
    category: 'cafe',
    lat: 35.6611,
    lng: 139.7029,
    address: '東京都渋谷区渋谷1丁目',
    postalCode: '1500002',
    outletNote: 'カウンター席',
    ...SCHEDULES.closedWednesday,
  },
  {
    name: '食堂あかり 並木橋店',
    nameEn: 'Akari Diner',
    category: 'family_restaurant',
    lat: 35.6563,
    lng: 139.7047,
    address: '東京都渋谷区渋谷3丁目',
    postalCode: '1500002',
    outletNote: 'テーブル席',
    ...SCHEDULES.allDay,
  },
  {
    name: '珈琲つばめ 桜丘店',
    nameEn: 'Tsubame Coffee',
    category: 'cafe',
    lat: 35.6548,
    lng: 139.6996,
    address: '東京都渋谷区桜丘町',
    postalCode: '1500031',
    outletNote: '窓側の席',
    ...SCHEDULES.evening,
  },
  {
    name: 'はやてバーガー 青山通り店',
    nameEn: 'Hayate Burger',
    category: 'fast_food',
    lat: 35.6601,
    lng: 139.7068,
    address: '東京都渋谷区渋谷2丁目',
    postalCode: '1500002',
    outletNote: '一部の席',
    status: 'flagged',
    reportCount: 3,
    ...SCHEDULES.until23,
  },
  {
    name: 'カフェ灯 神宮前店',
    nameEn: 'Cafe Tomoshibi',
    category: 'cafe',
    lat: 35.6648,
    lng: 139.7036,
    address: '東京都渋谷区神宮前6丁目',
    postalCode: '1500001',
    outletEvidence: 'chain',
    hasWifi: null,
    lastVerifiedAt: null,
    ...SCHEDULES.unknown,
  },
  {
    name: 'うろこ雲ベーカリー 宇田川町店',
    nameEn: 'Urokogumo Bakery',
    category: 'cafe',
    lat: 35.6627,
    lng: 139.6966,
    address: '東京都渋谷区宇田川町',
    postalCode: '1500042',
    outletNote: 'USBのみ',
    pcFriendly: false,
    hasWifi: false,
    ...SCHEDULES.morning,
  },
].map(fields => ({ ...COMMON_FIELDS, ...fields }));
