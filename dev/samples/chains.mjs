/**
 * Fictional chains. A sample has an invented outlet and invented hours, so it must never carry
 * the name of a real store or chain. The number is the relative frequency.
 */
const CHAINS_BY_CATEGORY = {
  cafe: [
    ['喫茶こもれび', 'Komorebi Coffee', 10],
    ['珈琲つばめ', 'Tsubame Coffee', 9],
    ['カフェ灯', 'Cafe Tomoshibi', 8],
    ['あさつゆ珈琲舎', 'Asatsuyu Coffee House', 6],
    ['カフェ・ユキドケ', 'Cafe Yukidoke', 5],
    ['うろこ雲ベーカリー', 'Urokogumo Bakery', 5],
    ['茶房ゆうだち', 'Yudachi Tea House', 4],
    ['ミズスマシ焙煎所', 'Mizusumashi Roastery', 4],
  ],
  family_restaurant: [
    ['食堂あかり', 'Akari Diner', 9],
    ['レストラン花あられ', 'Restaurant Hanaarare', 6],
    ['グリル風待ち', 'Kazemachi Grill', 5],
    ['キッチンこがらし', 'Kogarashi Kitchen', 3],
  ],
  fast_food: [
    ['はやてバーガー', 'Hayate Burger', 9],
    ['いなずまチキン', 'Inazuma Chicken', 5],
    ['ドーナツ月の輪', 'Tsukinowa Donuts', 4],
    ['つむじサンド', 'Tsumuji Sandwich', 3],
  ],
  other: [
    ['ブックラウンジ雨やどり', 'Amayadori Book Lounge', 3],
    ['ワークスペース渡り鳥', 'Wataridori Workspace', 3],
    ['ひとやすみマート', 'Hitoyasumi Mart', 2],
  ],
};

export const CHAINS = Object.entries(CHAINS_BY_CATEGORY).flatMap(
  ([category, chains]) =>
    chains.map(([name, nameEn, weight]) => ({
      name,
      nameEn,
      category,
      weight,
    })),
);
