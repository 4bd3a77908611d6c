const DIGITS = String.raw`(\d{3})[\s\p{Dash}ー]*(\d{4})`;
const WHOLE_TEXT = new RegExp(`^〒? ?${DIGITS}$`, 'u');
// Digits directly after a town name are a lot number, even in this form.
const WITHIN_TEXT = new RegExp(
  String.raw`(?<=^|[〒\s,、])${DIGITS}(?![\d-])`,
  'u',
);

const matchDigits = (pattern, text) =>
  pattern.exec(text.normalize('NFKC'))?.slice(1).join('');

/** Returns the 7 digits if all of `text` is a postal code, or undefined. */
export const parsePostalCode = text => matchDigits(WHOLE_TEXT, text);

/** Returns the 7 digits of a postal code anywhere in `text`, or undefined. */
export const findPostalCode = text => matchDigits(WITHIN_TEXT, text);

export const formatPostalCode = digits =>
  `${digits.slice(0, 3)}-${digits.slice(3)}`;
