import { readStations } from './dataFiles.mjs';

const SHIBUYA_POSTAL_CODE = {
  name: '〒150-0002 渋谷区渋谷',
  nameEn: '150-0002 Shibuya, Shibuya-ku',
  prefecture: '東京都',
  placeType: 'postal_code',
  isApproximate: false,
  lat: 35.6594,
  lng: 139.7056,
};

/** Returns the fake server's places: the base map's stations, largest first, and one postal code. */
export function readSamplePlaces() {
  const stationPlaces = readStations()
    .toSorted((first, second) => second.lineCount - first.lineCount)
    .map(({ name, nameEn, prefecture, lat, lng }) => ({
      name: `${name}駅`,
      nameEn: `${nameEn} Station`,
      prefecture,
      placeType: 'station',
      isApproximate: false,
      lat,
      lng,
    }));
  return [...stationPlaces, SHIBUYA_POSTAL_CODE];
}
