/** Longer text is not parsed. Real hours text stays under half of this. */
export const MAX_PARSED_LENGTH = 1000;

/** Returns `text` trimmed, without the NUL characters and lone surrogates that PostgreSQL rejects. */
export function cleanSourceText(text) {
  return text.replaceAll('\0', '').toWellFormed().trim();
}
