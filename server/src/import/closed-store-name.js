import { DISTANT_PAST } from './dates.js';
import { normalizeLine } from './text.js';

// Without a prefix or suffix, 休業 must be a whole label: 日曜休業 and 休業日 describe closed days.
const SUSPENDED = String.raw`(?:臨時|一時|長期)休[業止]中?|休[業止]中|(?<=[(【[※])休[業止](?=[)】\]]|$)`;
const CLOSED = `(?:閉店|閉業|廃業|${SUSPENDED})(?!予定|あり)(?:済み?|しました)?`;
const CLOSED_LABEL = new RegExp(
  String.raw`[(【[][^(【[)】\]]*${CLOSED}[)】\]]|※?${CLOSED}`,
);

/**
 * Returns a record's `name` and `endDate` for a name such as 【閉店】喫茶さくら, or else undefined.
 * The label is removed, so that the record still matches the store's other records.
 */
export function parseClosedStoreName(text) {
  const name = normalizeLine(text);
  return CLOSED_LABEL.test(name)
    ? {
        name: normalizeLine(name.replace(CLOSED_LABEL, '')),
        endDate: DISTANT_PAST,
      }
    : undefined;
}
