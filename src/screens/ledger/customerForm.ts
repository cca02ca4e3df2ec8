import {phoneSchema} from '@gallihaat/models/phone';
import {personNameSchema} from '@gallihaat/models/user';
import {z} from 'zod';
import {amountOrZeroFieldSchema} from '../../utils/fieldSchemas';

export const customerFormSchema = z.object({
  name: personNameSchema,
  phone: z
    .string()
    .trim()
    .transform(text => text || null)
    .pipe(phoneSchema.nullable()),
});

export const newCustomerFormSchema = customerFormSchema.extend({
  openingAmountMinor: amountOrZeroFieldSchema,
});
