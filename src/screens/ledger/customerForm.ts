import {nonNegativeAmountMinorSchema, parseAmount} from '@gallihaat/models/money';
import {phoneSchema} from '@gallihaat/models/phone';
import {personNameSchema} from '@gallihaat/models/user';
import {z} from 'zod';

export const customerFormSchema = z.object({
  name: personNameSchema,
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
