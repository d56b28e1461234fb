import { z } from 'zod';

/** Lowercased, so that ids compare equal in JavaScript as they do in PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

/** A time with the UTC offset of the device that recorded it. */
export const offsetTimestampSchema = timestampSchema
  .regex(/^(19[7-9]|2[01]\d)\d-/, 'year must be between 1970 and 2199')
  .regex(
    /(Z|-(0\d|1[01]):\d\d|-12:00|\+(0\d|1[0-3]):\d\d|\+14:00)$/,
    'UTC offset must be between -12:00 and +14:00',
  )
  .max(40);

/** The backend also checks the name against the IANA database. */
export const timeZoneSchema = z.string().trim().min(1).max(64);

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export const noContentSchema = z.undefined();
