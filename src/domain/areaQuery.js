const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;
const POSTAL_CODE_LENGTH = 7;

/** The postal mark, spaces, and every character that keyboards produce for a hyphen. */
const POSTAL_PUNCTUATION = /[〒\s\-‐-―−ー]/g;
const LATIN_TEXT = /^[ -~]*$/;

/**
 * @typedef {object} AreaQuery
 * @property {string | null} query The text to send, or null when it is invalid.
 * @property {'postalCodeInvalid' | 'postalCodeIncomplete' | 'nameTooShort' | 'nameNeedsSuffix' | 'nameTooLong' | null} error
 * @property {boolean} isIncomplete More typing can fix the error, so it is shown only on submit.
 */

/**
 * @param {'name' | 'postalCode'} mode
 * @returns {AreaQuery}
 */
export function parseAreaQuery(text, mode) {
  const normalizedText = text.normalize('NFKC').trim();
  const postalText = normalizedText.replace(POSTAL_PUNCTUATION, '');
  const looksLikePostalCode =
    /^[〒\d]/.test(normalizedText) && LATIN_TEXT.test(postalText);
  return mode === 'postalCode' || looksLikePostalCode
    ? parsePostalCode(postalText)
    : parsePlaceName(normalizedText);
}

function parsePostalCode(text) {
  if (/\D/.test(text) || text.length > POSTAL_CODE_LENGTH) {
    return { query: null, error: 'postalCodeInvalid', isIncomplete: false };
  }
  if (text.length < POSTAL_CODE_LENGTH) {
    return { query: null, error: 'postalCodeIncomplete', isIncomplete: true };
  }
  return { query: text, error: null, isIncomplete: false };
}

function parsePlaceName(text) {
  const codePointCount = [...text].length;
  if (codePointCount > MAX_NAME_LENGTH) {
    return { query: null, error: 'nameTooLong', isIncomplete: false };
  }
  if (codePointCount < MIN_NAME_LENGTH) {
    return {
      query: null,
      error: LATIN_TEXT.test(text) ? 'nameTooShort' : 'nameNeedsSuffix',
      isIncomplete: true,
    };
  }
  return { query: text, error: null, isIncomplete: false };
}
