import {z} from 'zod';
import {itemCategorySchema} from './categories';
import {MAX_AMOUNT_MINOR} from './limits';
import {mediaUrlSchema} from './media';
import {amountMinorSchema} from './money';
import {pageQuerySchema} from './pagination';
import {phoneSchema} from './phone';
import {idSchema, timestampSchema} from './primitives';
import {searchQuerySchema} from './text';
import {unitSchema} from './units';
import {personNameSchema} from './user';
import {withMessage} from './validation';

export const customerParamsSchema = z.object({storeId: idSchema, customerId: idSchema});
export type CustomerParams = z.infer<typeof customerParamsSchema>;

const customerFieldsSchema = z.object({
  name: personNameSchema,
  phone: phoneSchema.nullish(),
  creditAllowed: z.boolean().nullish(),
  creditLimitMinor: amountMinorSchema.nullish(),
});

export const createCustomerSchema = customerFieldsSchema.extend({
  /** A client-generated id makes the request idempotent. */
  id: idSchema.optional(),
  /** Negative for an advance. */
  openingBalanceMinor: z
    .int(withMessage('invalidAmount'))
    .min(-MAX_AMOUNT_MINOR, withMessage('amountTooLarge'))
    .max(MAX_AMOUNT_MINOR, withMessage('amountTooLarge'))
    .optional(),
});
export type CreateCustomerInput = z.infer<typeof createCustomerSchema>;

export const updateCustomerSchema = customerFieldsSchema.partial();
export type UpdateCustomerInput = z.infer<typeof updateCustomerSchema>;

export const mergeCustomersSchema = z.object({sourceCustomerId: idSchema});

export const CUSTOMER_SORTS = ['activity', 'balance'] as const;
export type CustomerSort = (typeof CUSTOMER_SORTS)[number];

export const customerQuerySchema = pageQuerySchema.extend({
  /** A name, or digits of a phone number. */
  query: searchQuerySchema.optional(),
  sort: z.enum(CUSTOMER_SORTS).default('activity'),
  /** Lists the merge targets of this customer. */
  excludedCustomerId: idSchema.optional(),
  /** Lists the archived records that were merged into this customer, in place of the active ones. */
  mergedIntoCustomerId: idSchema.optional(),
});
export type CustomerQuery = z.infer<typeof customerQuerySchema>;

export const customerSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  /** Null for an unregistered customer. */
  buyerId: idSchema.nullable(),
  name: z.string(),
  phone: z.string().nullable(),
  /** Negative for an advance. */
  balanceMinor: z.int(),
  /** The time of the oldest credit that payments have not covered. */
  dueSince: timestampSchema.nullable(),
  lastActivityAt: timestampSchema,
  /** Overrides the store's `creditAllowed` unless it is null. */
  creditAllowed: z.boolean().nullable(),
  creditLimitMinor: z.int().nullable(),
  /** Another record with the same phone that can be merged with this one. */
  duplicateCustomerId: idSchema.nullable(),
});
export type Customer = z.infer<typeof customerSchema>;

export const customPriceParamsSchema = customerParamsSchema.extend({itemId: idSchema});
export type CustomPriceParams = z.infer<typeof customPriceParamsSchema>;

export const setCustomPriceSchema = z.object({priceMinor: amountMinorSchema});

export const customPriceSchema = z.object({
  storeId: idSchema,
  buyerId: idSchema.nullable(),
  storeItemId: idSchema,
  priceMinor: z.int(),
  listPriceMinor: z.int(),
  name: z.string(),
  unit: unitSchema,
  category: itemCategorySchema,
  photoUrl: mediaUrlSchema.nullable(),
});
export type CustomPrice = z.infer<typeof customPriceSchema>;
