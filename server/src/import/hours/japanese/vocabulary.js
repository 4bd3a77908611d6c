import { WEEKDAY_CHARACTERS } from '../days.js';
import { DAY_LABEL_PATTERN, HOLIDAY_CONDITION_PATTERN } from './day-labels.js';
import { TIME_PATTERN } from '../times.js';

const DAY = `[${WEEKDAY_CHARACTERS}]`;
const EXISTS = '[がも]?(?:あり(?:ます)?|有り?|ある|ございます)';
const NEW_YEAR_DATE = '(?:12[/月](?:2[89]|3[01])|0?1[/月]0?[1-5])(?!\\d)日?';

/**
 * The pattern of each token type, for normalized text. At each position the first type that
 * matches wins. No pattern nests unbounded repetition, so tokenizing takes linear time.
 */
export const VOCABULARY = {
  space: ' ',
  allDay: '24 ?(?:時間|hours?|hrs?|h(?![a-z]))|終日営業',
  // Phrases that contain a keyword but restrict nothing.
  phrase:
    '夜1[02]時以降入店可|売り?切れ?次第終了|(?:ランチ|日曜|深夜|朝食|始発まで)営業(?! ?[:\\d時])' +
    `|(?:テイクアウト|ドライブスルー|デリバリー)(?:可能?|${EXISTS})|0\\d{1,3}~\\d{2,4}~\\d{3,4}`,
  time: TIME_PATTERN,
  minutesBeforeClose:
    '(?:(?:閉店|営業終了)(?:時間|時刻)?の? ?)?\\d{1,2}(?:分|時間)前',

  annualDate:
    `${NEW_YEAR_DATE}(?: ?[~・] ?(?:${NEW_YEAR_DATE}|[2-5]日?(?![\\d/月:時])))?` +
    '|年末・?年始|年末|年始|元[旦日]|大晦日|お?正月|三が日|お?盆|夏[季期]休[業暇]|gw|ゴールデンウ[ィイ]ーク',
  nthWeekday: `(?:毎月)?(?:第 ?[1-5一二三四五](?:[・,、./ ]{0,2}第?[1-5一二三四五]){0,3}週?|隔週|最終|月末)の? ?${DAY}(?:曜日?)?`,
  noClosure:
    '年中無休|無休|(?:定休日?|休業日|店休日|休み)[ :は\\n]{0,3}(?:なし|無し|(?:年中)?無休)|365日',
  date: '\\d{4}[/.~]\\d{1,2}[/.~]\\d{1,2}|\\d{4}年|\\d{1,2}(?:/\\d{1,2}|月(?:\\d{1,2}日)?|日)',
  number: '\\d+',

  irregular: `不定休日?|不定期休?|臨時休[業館]日?(?:${EXISTS}|(?=の場合|の可能性|を除))|irregular(?: 祝日)?`,
  suspension:
    '^休止|休[業館店止]中|(?:一時|長期|臨時|冬[季期]間?)(?:休|閉)|営業を?[休停中]止|営業して(?:おり|い)ません' +
    '|営業を?終了|見合わ?せ|自粛|無期限|改装|改修|建て?替|撤退|(?:工事|リニューアル)中|ため、?(?:休業|お休み)|閉業|廃業|閉鎖|移転|(?:オープン|開店)予定|temporar|permanent',
  holidayCondition: HOLIDAY_CONDITION_PATTERN,
  closed:
    `休日(?=[ :は)]{1,3}(?:${DAY}|[毎第不な年]))` +
    '|(?:定休|店休|休業|休館|休店)(?:日(?!曜))?|お?休み|休憩|休(?![日止前])|closed',
  days: DAY_LABEL_PATTERN,
  except: '以外|を?除[くき]',

  lastOrder:
    'ラスト・?オーダー|オーダーストップ|最終(?:入店|受付|入場|注文)(?:時間)?|last ?orders?' +
    '|(?<![a-z])(?:l[./・]? ?o|o\\.s)(?![a-z])\\.?',
  menu: 'メニュー|販売を?[休中]止|未?販売|提供',
  meal: '(?:モーニング|ランチ|ブランチ|朝食)(?:タイム|サービス)?|朝マック|ハッピーアワー|アフタヌーンティー|breakfast|morning|lunch',
  period:
    '(?:ディナー|カフェ|ティー|バー|喫茶)(?:タイム|(?![ァ-ヶー]))|[昼夜]の部|dinner|cafe|bar(?![a-z])',
  offPremises:
    'テイクアウト|お?持ち?帰り|ドライブスルー|デリバリー|宅配|take[ ~]?(?:out|away)|drive[ ~]?(?:thru|~)|delivery',
  dineIn: '店内(?:ご?飲食|ご?利用)?|イートイン|客席|(?:dine|eat)[ ~]?in',
  orderItem:
    'フード|ドリンク|お?料理|お?食事|お?飲み?物|アラカルト|コース|デザート|food|drinks?',

  change: '(?:当面|当分|しばらく)(?:の間)?|(?:店舗)?都合により|変更|短縮|時短',
  possibility: `(?:場合|こと|事|可能性|変動)${EXISTS}|主に`,
  facilityRule: '準(?:ずる|じる|じます|じて|ず|拠)',
  opens: 'オープン|開店(?:時[間刻])?|open(?!ing)',
  closes: '閉店(?:時[間刻])?|クローズ|close',
  from: 'から|(?<!に)より|from',
  until: '(?:まで|迄)(?:受け?付け?)?|until|till',
  during: 'の間',
  only: 'のみ|に限り|only',
  business: '営業(?:時間|日(?=に|・営業))?|(?:opening |business )?hours',
  ambiguousDays:
    '(?:開[催庁館校園]|授業|[奇偶]数)[日月](?!に準)|ウ[ィイ]ークデ|(?:カレンダー|暦)(?:通|どお)り|週に?\\d[回日]' +
    '|週末|冬|曜|winter|\\b(?:mo|tu|we|th|fr|sa|su|ph)\\b',
  // Words that select a part of the days before them: 土曜(隔週).
  subset: '隔週|第|午[前後]|月に?\\d回',
  // Words that may limit when or to whom the store is open.
  restriction:
    '[休閉止限季夏春秋]|期間|予約|会員|宿泊|関係者|[社職]員|専[用門]|予定|再開|終了|準備中|中抜け|工事|貸切|晴天|学内|一部店舗|未確認' +
    '|不[可明定]|未定|ません|ない|異な|[一二三四五六七八九十]時|\\?|summer|season|member|reserv|except|soon|\\bnot?\\b',
  filler:
    '(?:と|に)?(?:させて(?:いただ|頂)(?:きます|いております)|(?:いた|致)?します|して(?:おり|い)ます|行います|なって(?:おり|い)ます|なります|なる|する)' +
    '|です|にて|共通|毎週|通常|ただし|但し|[はのをにがもで:"■□●○◆◇▼★☆]|\\b(?:on|at)\\b',

  dash: '~',
  comma: '[,、・/|;]|と(?=第)',
  sentenceEnd: '[\\n。.!]',
  remarkMark: '[※*]',
  bracketOpen: '\\(',
  bracketClose: '\\)',
  // A day character that ends another word is not a day: 本日, 料金, 六本木.
  word: `[a-z]+|\\p{Script=Han}${DAY}(?!${DAY}|[曜祝・~])|[^]`,
};

/** Types that the rewrite steps create from other tokens. */
export const COMPOSITE_TYPES = ['range', 'gap', 'closure'];

/** Names that a token pattern can use for any of several types. */
export const TYPE_GROUPS = {
  separator: ['comma', 'sentenceEnd', 'remarkMark'],
  boundary: [
    'comma',
    'sentenceEnd',
    'remarkMark',
    'bracketOpen',
    'bracketClose',
  ],
  service: ['meal', 'period', 'offPremises', 'dineIn'],
};
