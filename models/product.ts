import {z} from 'zod';
import {itemCategorySchema} from './categories';
import {idSchema} from './primitives';
import {unitSchema} from './units';

export const globalProductSchema = z.object({
  id: idSchema,
  /** In the caller's language. */
  name: z.string(),
  category: itemCategorySchema,
  defaultUnit: unitSchema,
  useCount: z.int(),
});
export type GlobalProduct = z.infer<typeof globalProductSchema>;
