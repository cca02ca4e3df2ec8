import {z} from 'zod';

// PostgreSQL returns UUIDs in lower case, and services compare them as strings.
export const idSchema = z.uuid().toLowerCase();

/** Sorts before every other id. PostgreSQL never generates it. */
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** An ISO 8601 instant. */
export type Timestamp = string;
export const timestampSchema = z.iso.datetime({offset: true});

export const ROLES = ['buyer', 'seller'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** Reads a number from a query string. `z.coerce` alone would read an empty value as 0. */
export function buildQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    value => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const emptyResponseSchema = z.undefined();
