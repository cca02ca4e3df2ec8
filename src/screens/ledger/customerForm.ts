import {customerNameSchema} from '@gallihaat/models/customer';
import {nonNegativeAmountMinorSchema, parseAmount} from '@gallihaat/models/money';
import {phoneSchema} from '@gallihaat/models/phone';
import {z} from 'zod';

export const customerFormSchema = z.object({
  name: customerNameSchema,
  phone: z
    .string()
    .trim()
    .transform(text => text || null)
    .pipe(phoneSchema.nullable()),
});

export const newCustomerFormSchema = customerFormSchema.extend({
  openingAmountMinor: z
    .string()
    .trim()
    .transform(text => parseAmount(text || '0'))
    .pipe(nonNegativeAmountMinorSchema),
});
