const INVISIBLE_CHARACTERS =
  /(?![\n\t])[\p{Control}\p{Bidi_Control}\u200b\ufeff]/gu;
const DASH_BETWEEN_DIGITS = /(?<=\d)[\p{Dash}ー](?=\d)/gu;
const MAX_QUOTED_LENGTH = 80;

/** Trims `text` and removes the characters that PostgreSQL rejects or that no reader sees. */
export function cleanText(text) {
  return text.toWellFormed().replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Returns one line with half-width letters, digits, spaces and hyphens. */
export function normalizeLine(text) {
  return text
    .normalize('NFKC')
    .replace(DASH_BETWEEN_DIGITS, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key that ignores width, letter case, spaces and punctuation. */
export function createMatchKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Punctuation}]/gu, '');
}

/** Quotes a file's value for a message. */
export function quoteValue(text) {
  return text.length > MAX_QUOTED_LENGTH
    ? `"${text.slice(0, MAX_QUOTED_LENGTH)}…"`
    : `"${text}"`;
}
