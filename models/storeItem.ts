import {z} from 'zod';
import {itemCategorySchema} from './categories';
import {MAX_ITEM_NAME_LENGTH} from './limits';
import {mediaUrlSchema} from './media';
import {amountMinorSchema} from './money';
import {idSchema, timestampSchema} from './primitives';
import {buildTextSchema} from './text';
import {unitSchema} from './units';

export const itemNameSchema = buildTextSchema(1, MAX_ITEM_NAME_LENGTH);

export const priceSourceSchema = z.enum(['list', 'custom', 'proposal']);
export type PriceSource = z.infer<typeof priceSourceSchema>;

export const createItemSchema = z.object({
  name: itemNameSchema,
  priceMinor: amountMinorSchema,
  unit: unitSchema,
  category: itemCategorySchema.optional(),
  photoUrl: mediaUrlSchema.nullish(),
  inStock: z.boolean().optional(),
  globalProductId: idSchema.nullish(),
});
export type CreateItemInput = z.infer<typeof createItemSchema>;

export const storeItemSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  globalProductId: idSchema.nullable(),
  /** In the caller's language, unless the seller renamed the item. */
  name: z.string(),
  category: itemCategorySchema,
  priceMinor: z.int(),
  unit: unitSchema,
  photoUrl: mediaUrlSchema.nullable(),
  inStock: z.boolean(),
  autoAdded: z.boolean(),
  /** The caller's price. */
  resolvedPriceMinor: z.int(),
  priceSource: priceSourceSchema,
  /** Set when `priceSource` is `proposal`. */
  priceExpiresAt: timestampSchema.nullable(),
});
export type StoreItem = z.infer<typeof storeItemSchema>;
