import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from './geo';
import {MAX_ADDRESS_LENGTH} from './limits';
import {nonNegativeAmountMinorSchema} from './money';
import {fulfilmentSchema, paymentMethodSchema} from './order';
import {idSchema} from './primitives';
import {quoteInputSchema} from './quote';
import {buildTextSchema, convertToLatinDigits} from './text';
import {withMessage} from './validation';

export const addressSchema = buildTextSchema(0, MAX_ADDRESS_LENGTH);

/** Accepts `411 038` and Devanagari digits. */
export const pincodeSchema = z
  .string()
  .overwrite(text => convertToLatinDigits(text).replace(/[\s-]/g, ''))
  .regex(/^[1-9]\d{5}$/, withMessage('invalidPincode'));

export const createOrderSchema = quoteInputSchema
  .extend({
    id: idSchema,
    fulfilment: fulfilmentSchema,
    paymentMethod: paymentMethodSchema,
    expectedTotalMinor: nonNegativeAmountMinorSchema,
    address: addressSchema.optional(),
    /** Makes a delivery a courier order. */
    pincode: pincodeSchema.optional(),
    /** The delivery point. It defaults to the buyer's location. */
    lat: latitudeSchema.optional(),
    lng: longitudeSchema.optional(),
  })
  .refine(input => input.fulfilment === 'pickup' || Boolean(input.address), {
    ...withMessage('addressRequired'),
    path: ['address'],
  })
  .refine(input => (input.lat === undefined) === (input.lng === undefined), {
    ...withMessage('incompleteCoordinates'),
    path: ['lat'],
  });
export type CreateOrderInput = z.infer<typeof createOrderSchema>;
