import { formatAddress, getLocalizedName } from '../../src/utils/placeText';

test.each([
  ['en', 'Shibuya Station', 'Shibuya Station'],
  ['en', null, '渋谷駅'],
  ['ja', 'Shibuya Station', '渋谷駅'],
])('in %s with nameEn %j, the name is "%s"', (language, nameEn, expected) => {
  expect(getLocalizedName({ name: '渋谷駅', nameEn }, language)).toBe(expected);
});

test.each([
  ['0600001', '〒060-0001 北海道札幌市'],
  [null, '北海道札幌市'],
])('with postalCode %j, the address is "%s"', (postalCode, expected) => {
  expect(formatAddress({ postalCode, address: '北海道札幌市' })).toBe(expected);
});
