import {coordinatesSchema} from '@gallihaat/models/geo';
import {nonNegativeAmountMinorSchema, parseAmount} from '@gallihaat/models/money';
import {z} from 'zod';

/** An amount that can be 0, as it is when the field is empty. */
export const amountOrZeroFieldSchema = z
  .string()
  .transform(text => parseAmount(text.trim() || '0'))
  .pipe(nonNegativeAmountMinorSchema);

/** `locality` is empty for a device position that the server could not name. */
export const namedLocationSchema = coordinatesSchema.extend({locality: z.string()});
export type NamedLocation = z.infer<typeof namedLocationSchema>;
