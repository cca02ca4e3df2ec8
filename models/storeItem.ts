import {z} from 'zod';
import {itemCategorySchema} from './categories';
import {MAX_ITEM_NAME_LENGTH} from './limits';
import {mediaUrlSchema} from './media';
import {amountMinorSchema} from './money';
import {pageQuerySchema} from './pagination';
import {idSchema, timestampSchema} from './primitives';
import {globalProductSchema} from './product';
import {buildTextSchema, searchQuerySchema} from './text';
import {unitSchema} from './units';

// Both keep a request inside the JSON body limit.
export const MAX_ITEM_BATCH_SIZE = 100;
const MAX_PRICE_UPDATE_COUNT = 1000;

export const itemParamsSchema = z.object({storeId: idSchema, itemId: idSchema});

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

export const createItemBatchSchema = z.object({
  items: z
    .array(createItemSchema.omit({photoUrl: true}))
    .min(1)
    .max(MAX_ITEM_BATCH_SIZE),
});
export type CreateItemBatchInput = z.infer<typeof createItemBatchSchema>;

export const updateItemSchema = createItemSchema.partial();
export type UpdateItemInput = z.infer<typeof updateItemSchema>;

const priceUpdateSchema = updateItemSchema
  .pick({priceMinor: true, inStock: true})
  .extend({id: idSchema});
export type PriceUpdate = z.infer<typeof priceUpdateSchema>;

export const bulkPriceUpdateSchema = z.object({
  items: z
    .array(priceUpdateSchema)
    .min(1)
    .max(MAX_PRICE_UPDATE_COUNT)
    .refine(updates => new Set(updates.map(update => update.id)).size === updates.length),
});
export type BulkPriceUpdateInput = z.infer<typeof bulkPriceUpdateSchema>;

/** The `details` of an ITEMS_DELETED error. */
export const deletedItemsSchema = z.object({itemIds: z.array(idSchema)});

const itemFiltersSchema = z
  .object({
    query: searchQuerySchema,
    category: itemCategorySchema,
    inStock: z.stringbool(),
    autoAdded: z.stringbool(),
  })
  .partial();
export type ItemFilters = z.infer<typeof itemFiltersSchema>;

export const itemQuerySchema = pageQuerySchema.extend(itemFiltersSchema.shape);
export type ItemQuery = z.infer<typeof itemQuerySchema>;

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

export const itemBatchSchema = z.object({items: z.array(storeItemSchema)});
export type ItemBatch = z.infer<typeof itemBatchSchema>;

export const storeProductSchema = globalProductSchema.extend({
  /** True when the store has an item of this product. */
  isCarried: z.boolean(),
});
export type StoreProduct = z.infer<typeof storeProductSchema>;

export const categoryCountSchema = z.object({
  category: itemCategorySchema,
  itemCount: z.int(),
  outOfStockCount: z.int(),
  autoAddedCount: z.int(),
});
export type CategoryCount = z.infer<typeof categoryCountSchema>;
