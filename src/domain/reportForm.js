import { object, string } from 'yup';
import { REPORT } from '../config/constants';

/** Strips control characters and lone surrogates. A line break becomes a space, so words stay apart. */
function sanitizeComment(text) {
  return text
    .replace(/[\t\r\n]+/g, ' ')
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .trim();
}

/** The length in code points of the comment that would be sent. */
export function getCommentLength(text) {
  return [...sanitizeComment(text)].length;
}

/** Error messages are keys under `report.errors` in the translations. */
export const reportFormSchema = object({
  reason: string()
    .required('reasonRequired')
    .oneOf(REPORT.REASONS, 'reasonRequired'),
  comment: string()
    .ensure()
    .transform(sanitizeComment)
    .test(
      'maxLength',
      'commentTooLong',
      text => getCommentLength(text) <= REPORT.MAX_COMMENT_LENGTH,
    ),
});
