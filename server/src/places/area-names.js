import { PREFECTURE_NAMES_EN } from '../common/prefectures.js';

const PREFECTURE_SUFFIXES_EN = { 都: 'to', 府: 'fu', 県: 'ken' };
const MUNICIPALITY_SUFFIXES_EN = {
  市: ['City'],
  区: ['Ward', 'City'],
  町: ['Town'],
  村: ['Village'],
};

/** 東京都, 東京, Tokyo, Tokyo-to and Tokyo Prefecture. */
export function listPrefectureNames(prefecture) {
  const nameEn = PREFECTURE_NAMES_EN[prefecture];
  const suffixEn = PREFECTURE_SUFFIXES_EN[prefecture.at(-1)];
  const names = [prefecture, nameEn, `${nameEn} Prefecture`];
  return suffixEn
    ? [...names, prefecture.slice(0, -1), `${nameEn}-${suffixEn}`]
    : names;
}

/** With and without its suffix, its county and, for a ward, its city. */
export function listMunicipalityNames({ name, nameEn, county }) {
  const ownName = removeCityName(name);
  const [ownNameEn] = nameEn.split(',');
  const [stemEn] = ownNameEn.split('-');
  return [
    name,
    county + name,
    ownName,
    ownName.slice(0, -1),
    nameEn,
    ownNameEn,
    stemEn,
    ...MUNICIPALITY_SUFFIXES_EN[name.at(-1)].map(
      suffix => `${stemEn} ${suffix}`,
    ),
  ];
}

/** 札幌市中央区 gives 札幌市. Any other name, those of Tokyo's wards included, is unchanged. */
export const removeWardName = name => name.replace(/(?<=市).+区$/, '');

/** 札幌市中央区 gives 中央区. */
export const removeCityName = name => name.replace(/^.+市(?=.+区$)/, '');
