// A spreadsheet runs text that starts with = + - or @, and rewrites ids such as 0012 or 12e4 as
// numbers. Text that already has the apostrophe gets another, so that unescaping is exact.
const UNSAFE_CELL = /^'*([=+\-@＝＋－＠\t\r]|(0\d+|\d{12,}|\d+e\d+)$)/i;

export function escapeCell(text) {
  return UNSAFE_CELL.test(text) ? `'${text}` : text;
}

export function unescapeCell(text) {
  return text.startsWith("'") && UNSAFE_CELL.test(text) ? text.slice(1) : text;
}
