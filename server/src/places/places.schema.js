import { z } from 'zod';

export const MAX_PLACE_COUNT = 20;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 60;
const QUERY_RULE = `${MIN_QUERY_LENGTH} to ${MAX_QUERY_LENGTH} characters`;

function hasValidLength(text) {
  const codePointCount = [...text].length;
  return (
    codePointCount >= MIN_QUERY_LENGTH && codePointCount <= MAX_QUERY_LENGTH
  );
}

const placeSchema = z
  .object({
    name: z.string(),
    nameEn: z.string(),
    prefecture: z.string().describe('In Japanese, such as 東京都.'),
    placeType: z.enum([
      'station',
      'airport',
      'municipality',
      'town',
      'postal_code',
    ]),
    lat: z.number(),
    lng: z.number(),
    isApproximate: z
      .boolean()
      .describe(
        "The point is estimated from neighbouring towns, or is the municipality's centre.",
      ),
  })
  .meta({ id: 'Place' });

export const placesQuerySchema = z.object({
  q: z
    .string(`must be ${QUERY_RULE}`)
    .trim()
    .refine(hasValidLength, `must be ${QUERY_RULE}`)
    .describe(`A postal code, place name or address of ${QUERY_RULE}.`),
});

export const placesResponseSchema = z
  .object({ places: z.array(placeSchema).max(MAX_PLACE_COUNT) })
  .meta({ id: 'PlacesResponse' });
