import { z } from 'zod';
import { parseTimeInterval } from '../common/japan-time.js';
import { SPOT_ID_PATTERN } from '../spots/spots.schema.js';
import { COUNTING_REASONS } from './report-rules.js';

const MAX_COMMENT_LENGTH = 200;

const isWithinCommentLimit = text => [...text].length <= MAX_COMMENT_LENGTH;
const stripControlCharacters = text =>
  text
    .toWellFormed()
    .replace(/\p{Control}/gu, '')
    .trim();

/** A line break or tab leaves a space between its words, unless that space would exceed the limit. */
function normalizeComment(text) {
  const spacedText = stripControlCharacters(text.replace(/[\t\n\r]+/g, ' '));
  return isWithinCommentLimit(spacedText)
    ? spacedText
    : stripControlCharacters(text);
}

export const uuidSchema = z.guid('must be a UUID').toLowerCase();

export const reportRequestSchema = z
  .object(
    {
      id: uuidSchema.describe(
        'Chosen by the client. A resend with the same id stores nothing new.',
      ),
      spotId: z.string('must be the id of a spot').regex(SPOT_ID_PATTERN),
      reason: z.enum([...COUNTING_REASONS, 'hours_wrong']),
      comment: z
        .string('must be a string')
        .overwrite(normalizeComment)
        .refine(
          isWithinCommentLimit,
          `must have at most ${MAX_COMMENT_LENGTH} characters`,
        )
        .default('')
        .describe(
          `At most ${MAX_COMMENT_LENGTH} code points after control characters are stripped.`,
        ),
      deviceToken: uuidSchema.describe('The random id of the install.'),
      createdAt: z.iso
        .datetime({
          offset: true,
          local: true,
          error: 'must be an ISO 8601 datetime',
        })
        .describe(
          "The device's clock, in Japan time if it has no offset. No rule reads it.",
        )
        .transform(text => parseTimeInterval(text).start),
    },
    'The body must be a JSON object.',
  )
  .meta({ id: 'ReportRequest' });

export const reportResponseSchema = z
  .object({ id: z.guid().describe("The report's id, in lower case.") })
  .meta({ id: 'ReportResponse' });
