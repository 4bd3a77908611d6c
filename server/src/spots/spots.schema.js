import { z } from 'zod';

export const SPOT_ID_PATTERN = /^[\w-]{1,64}$/;
export const MAX_HOURS_ENTRY_COUNT = 14;
const MAX_TILE_COUNT = 64;

const TILE_KEY = '[0-9b-hjkmnp-z]{5}';
const tileKeySchema = z.string().regex(new RegExp(`^${TILE_KEY}$`));
const weekdaySchema = z.int().min(0).max(6).describe('Sunday is 0.');

const timeIntervalShape = {
  open: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  close: z
    .string()
    .regex(/^[0-2]\d:[0-5]\d$/)
    .describe('Up to 29:59, for closing after midnight.'),
};
const timeIntervalSchema = z
  .object(timeIntervalShape)
  .meta({ id: 'TimeInterval' });

const openingHoursSchema = z
  .object({ day: weekdaySchema, ...timeIntervalShape })
  .meta({ id: 'OpeningHours' });

const closedDaysSchema = z
  .object({
    weekdays: z.array(weekdaySchema),
    irregular: z.boolean(),
    note: z.string().nullable(),
  })
  .meta({ id: 'ClosedDays' });

const spotSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    nameEn: z.string().nullable(),
    category: z.enum(['cafe', 'family_restaurant', 'fast_food', 'other']),
    lat: z.number(),
    lng: z.number(),
    address: z.string(),
    postalCode: z
      .string()
      .regex(/^\d{7}$/)
      .nullable(),
    prefecture: z.string().describe('In Japanese, such as 東京都.'),
    isInsideGate: z.boolean().describe('Inside ticket or security gates.'),
    outletNote: z.string().nullable(),
    outletEvidence: z
      .enum(['store', 'chain'])
      .describe(
        'Whether the outlet is known for this store or inferred from its chain.',
      ),
    pcFriendly: z.boolean(),
    hasWifi: z.boolean().nullable(),
    hours: z
      .array(openingHoursSchema)
      .max(MAX_HOURS_ENTRY_COUNT)
      .describe('In Japan time. Empty when unknown.'),
    holidayHours: z
      .array(timeIntervalSchema)
      .nullable()
      .describe('Null when unknown; empty when closed on public holidays.'),
    closedDays: closedDaysSchema,
    hoursNote: z
      .string()
      .nullable()
      .describe('Source text that `hours` cannot express.'),
    sourceName: z.string(),
    status: z.enum(['active', 'flagged', 'hidden']),
    reportCount: z.int().min(0),
    lastVerifiedAt: z.iso.date().nullable(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Spot' });

const tileSchema = z
  .object({ tileKey: tileKeySchema, spots: z.array(spotSchema) })
  .meta({ id: 'Tile' });

export const spotsQuerySchema = z.object({
  tiles: z
    .string(
      `must be 1 to ${MAX_TILE_COUNT} comma-separated geohashes of length 5`,
    )
    .regex(new RegExp(`^${TILE_KEY}(,${TILE_KEY}){0,${MAX_TILE_COUNT - 1}}$`))
    .transform(text => [...new Set(text.split(','))]),
});

export const spotsResponseSchema = z
  .object({ tiles: z.array(tileSchema) })
  .meta({ id: 'SpotsResponse' });

export const tilesResponseSchema = z
  .object({ tileKeys: z.array(tileKeySchema) })
  .meta({ id: 'TilesResponse' });
