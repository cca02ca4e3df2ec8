import {z} from 'zod';
import {DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE} from './limits';
import {buildQueryNumberSchema} from './primitives';

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: buildQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function buildPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}
