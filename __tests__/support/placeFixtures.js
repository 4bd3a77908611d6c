const createPlace = fields => ({
  placeType: 'station',
  isApproximate: false,
  ...fields,
});

export const KYOTO = { lat: 34.9858, lng: 135.7588 };

const KYOTO_STATION = createPlace({
  name: '京都駅',
  nameEn: 'Kyoto Station',
  prefecture: '京都府',
  ...KYOTO,
});

export const SHIBUYA_POSTAL_CODE = createPlace({
  name: '〒150-0002 渋谷区渋谷',
  nameEn: '150-0002 Shibuya, Shibuya-ku',
  prefecture: '東京都',
  placeType: 'postal_code',
  lat: 35.6594,
  lng: 139.7056,
});

export const PLACES = [
  KYOTO_STATION,
  SHIBUYA_POSTAL_CODE,
  ...[
    { prefecture: '東京都', lat: 35.6722, lng: 139.48 },
    { prefecture: '広島県', lat: 34.5712, lng: 133.2357 },
  ].map(fields =>
    createPlace({ name: '府中駅', nameEn: 'Fuchu Station', ...fields }),
  ),
];
