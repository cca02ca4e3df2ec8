import {z} from 'zod';
import {itemCategorySchema, storeCategorySchema} from './categories';
import {pageQuerySchema} from './pagination';
import {idSchema} from './primitives';
import {searchQuerySchema} from './text';
import {unitSchema} from './units';

export const globalProductSchema = z.object({
  id: idSchema,
  /** In the caller's language. */
  name: z.string(),
  category: itemCategorySchema,
  defaultUnit: unitSchema,
  /** Null unless the caller created the product. */
  createdBy: idSchema.nullable(),
  useCount: z.int(),
});
export type GlobalProduct = z.infer<typeof globalProductSchema>;

export const productQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional(),
  /** Without `query`, lists what such a store usually sells. With it, breaks ties in their favour. */
  storeCategory: storeCategorySchema.optional(),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;
