import sampleSpots from '../../dev/data/sampleSpots.json';
import { isInJapan } from '../../src/domain/japanBoundary';

test.each([
  ['Yonaguni', 24.468, 123.004],
  ['Tsushima', 34.694, 129.442],
  ['Chichijima', 27.094, 142.192],
  ['Rebun', 45.303, 141.047],
  ['Minamidaito', 25.829, 131.232],
  ['Kansai Airport', 34.435, 135.244],
  ['Chubu Airport', 34.858, 136.805],
  ['Umihotaru', 35.464, 139.875],
])('%s is in Japan', (_name, lat, lng) => {
  expect(isInJapan({ lat, lng })).toBe(true);
});

test.each([
  ['Busan', 35.1, 129.04],
  ['Vladivostok', 43.116, 131.885],
  ['Taipei', 25.033, 121.565],
  ['Yuzhno-Sakhalinsk', 46.959, 142.738],
  ['the southern tip of Sakhalin', 45.9, 142.08],
])('%s is outside Japan', (_name, lat, lng) => {
  expect(isInJapan({ lat, lng })).toBe(false);
});

test('every sample spot is in Japan', () => {
  expect(sampleSpots.filter(spot => !isInJapan(spot))).toEqual([]);
});
