/** Applied in order, to text in NFKC and lower case. */
const REPLACEMENTS = [
  [/<br ?\/?>|\r\n?/g, '\n'],
  [/\p{Default_Ignorable_Code_Point}/gu, ''],
  [/[^\S\n]+/g, ' '],
  // ー is a dash unless it lengthens a kana.
  [/[\p{Dash}∼]|(?<![ァ-ヶぁ-ん])ー|\b(?:to|through)\b/gu, '~'],
  [/[[{<【〔〈《「『≪]/g, '('],
  [/[\]}>】〕〉》」』≫]/g, ')'],
  [/[·•&+]|\band\b|および|及び/g, '・'],
  [/(?<![a-z])([ap])\.m\.?/g, '$1m'],
  [/(?<![a-z])mon(?:days?)?(?![a-z])\.?/g, '月曜'],
  [/(?<![a-z])tue(?:sdays?|s)?(?![a-z])\.?/g, '火曜'],
  [/(?<![a-z])wed(?:nesdays?)?(?![a-z])\.?/g, '水曜'],
  [/(?<![a-z])thu(?:rsdays?|rs?)?(?![a-z])\.?/g, '木曜'],
  [/(?<![a-z])fri(?:days?)?(?![a-z])\.?/g, '金曜'],
  [/(?<![a-z])sat(?:urdays?)?(?![a-z])\.?/g, '土曜'],
  [/(?<![a-z])sun(?:days?)?(?![a-z])\.?/g, '日曜'],
  [/\bweekdays?\b|平 日/g, '平日'],
  // Elsewhere, 週末 may include Friday.
  [/\bweekends?\b|週末(?<=平日[^]{0,60})/g, '土日'],
  [/\b(?:public |national )?hol(?:idays?)?\b\.?/g, '祝日'],
  [/\b(?:daily|every ?day)\b/g, '毎日'],
  [/\bnoon\b|正午/g, '12:00'],
  [/\bmidnight\b/g, '24:00'],
];

/** Reduces spelling variants to one form: `~` for dashes, round brackets, Japanese day names. */
export function normalizeText(text) {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKC').toLowerCase(),
  );
}
