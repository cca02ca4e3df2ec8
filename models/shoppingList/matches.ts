import {z} from 'zod';
import {idSchema} from '../primitives';
import {storeItemSchema} from '../storeItem';
import {buildTextSchema} from '../text';
import {unitSchema} from '../units';

const MAX_SHOPPING_LIST_LENGTH = 10_000;

export const shoppingListInputSchema = z.object({
  text: buildTextSchema(1, MAX_SHOPPING_LIST_LENGTH),
});
export type ShoppingListInput = z.infer<typeof shoppingListInputSchema>;

const entryMatchSchema = z.object({
  /** The entry as it was written. */
  text: z.string(),
  /** Null makes the entry a request line. */
  item: storeItemSchema.nullable(),
  /** Set on a request line that names a default product. */
  globalProductId: idSchema.nullable(),
  name: z.string(),
  qty: z.number(),
  unit: unitSchema,
  note: z.string(),
  /** True when the item or the quantity is a guess that the buyer should check. */
  isAssumed: z.boolean(),
  /** True for a request line whose item the store lists as out of stock. */
  isOutOfStock: z.boolean(),
});
export type EntryMatch = z.infer<typeof entryMatchSchema>;

export const shoppingListMatchesSchema = z.object({entries: z.array(entryMatchSchema)});
export type ShoppingListMatches = z.infer<typeof shoppingListMatchesSchema>;
