const OPEN_STREET_MAP = {
  name: '© OpenStreetMap contributors',
  licence: 'ODbL 1.0',
  url: 'https://www.openstreetmap.org/copyright',
};

/** The credits on the "Data sources and licences" screen, by group. docs/credits.md has the full terms. */
export const DATA_SOURCES = {
  spots: [
    OPEN_STREET_MAP,
    {
      name: 'All The Places',
      licence: 'CC0 1.0',
      url: 'https://www.alltheplaces.xyz/',
    },
  ],
  places: [
    {
      name: '日本郵便 (Japan Post)',
      licence: '郵便番号データ',
      url: 'https://www.post.japanpost.jp/zipcode/download.html',
    },
    {
      name: '駅データ.jp (ekidata.jp)',
      licence: '駅データ.jp 利用規約',
      url: 'https://ekidata.jp/',
    },
    {
      name: 'Geolonia 住所データ',
      licence: 'CC BY 4.0',
      url: 'https://github.com/geolonia/japanese-addresses',
    },
    {
      name: 'station_database (Seo-4d696b75)',
      licence: 'CC BY-SA 4.0',
      url: 'https://github.com/Seo-4d696b75/station_database',
    },
    {
      name: 'GeoNames',
      licence: 'CC BY 4.0',
      url: 'https://www.geonames.org/',
    },
    OPEN_STREET_MAP,
    {
      name: 'OurAirports',
      licence: 'Public domain',
      url: 'https://ourairports.com/data/',
    },
  ],
  app: [
    {
      name: 'holiday_jp',
      licence: 'MIT',
      url: 'https://github.com/holiday-jp/holiday_jp-js',
    },
    {
      name: 'country-coder',
      licence: 'ISC',
      url: 'https://github.com/rapideditor/country-coder',
    },
    {
      name: 'M PLUS 1p',
      licence: 'SIL Open Font License 1.1',
      url: 'https://mplusfonts.github.io/',
    },
    { name: 'Lucide', licence: 'ISC', url: 'https://lucide.dev/license' },
  ],
};
