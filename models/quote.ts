import {z} from 'zod';
import {itemCategorySchema} from './categories';
import {MAX_ORDER_LINE_COUNT} from './limits';
import {mediaUrlSchema} from './media';
import {calculateDiscount, offerSchema, selectBestOffer, type Offer} from './offer';
import {paymentMethodSchema} from './order';
import {calculateOrderTotals} from './orderTotals';
import {idSchema, timestampSchema} from './primitives';
import {isQuantityValidForUnit, qtySchema} from './quantity';
import {itemNameSchema, priceSourceSchema} from './storeItem';
import {noteSchema} from './text';
import {unitSchema, type Unit} from './units';
import {withMessage} from './validation';

/** `{storeItemId, qty}`, `{globalProductId, qty, unit}` or `{requestText, qty, unit}`. */
export const lineInputSchema = z
  .object({
    storeItemId: idSchema.optional(),
    globalProductId: idSchema.optional(),
    requestText: itemNameSchema.optional(),
    qty: qtySchema,
    /** With `storeItemId`: the unit that the buyer saw, so that a change of unit is detected. */
    unit: unitSchema.optional(),
    note: noteSchema.optional(),
  })
  .refine(
    line => [line.storeItemId, line.globalProductId, line.requestText].filter(Boolean).length === 1,
    {path: ['storeItemId']},
  )
  .refine(line => line.storeItemId !== undefined || line.unit !== undefined, {path: ['unit']})
  .refine(line => line.unit === undefined || isQuantityValidForUnit(line.qty, line.unit), {
    ...withMessage('quantityNotWhole'),
    path: ['qty'],
  });
export type LineInput = z.infer<typeof lineInputSchema>;

export const quoteInputSchema = z.object({
  storeId: idSchema,
  lines: z.array(lineInputSchema).min(1).max(MAX_ORDER_LINE_COUNT),
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

const unavailableReasonSchema = z.enum(['out_of_stock', 'removed', 'unit_changed']);
export type UnavailableReason = z.infer<typeof unavailableReasonSchema>;

const quoteLineSchema = z.object({
  storeItemId: idSchema.nullable(),
  globalProductId: idSchema.nullable(),
  requestText: z.string().nullable(),
  /** Empty for a removed item. */
  name: z.string(),
  category: itemCategorySchema,
  photoUrl: mediaUrlSchema.nullable(),
  qty: z.number(),
  unit: unitSchema,
  unitPriceMinor: z.int().nullable(),
  lineTotalMinor: z.int().nullable(),
  listPriceMinor: z.int().nullable(),
  priceSource: priceSourceSchema.nullable(),
  priceExpiresAt: timestampSchema.nullable(),
  note: z.string(),
  isUnavailable: z.boolean(),
  unavailableReason: unavailableReasonSchema.nullable(),
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

const nextOfferSchema = z.object({offer: offerSchema, shortfallMinor: z.int()});
export type NextOffer = z.infer<typeof nextOfferSchema>;

export const quoteSchema = z.object({
  /** In the order of the request's lines. */
  lines: z.array(quoteLineSchema),
  offerId: idSchema.nullable(),
  offer: offerSchema.nullable(),
  nextOffer: nextOfferSchema.nullable(),
  subtotalMinor: z.int(),
  discountMinor: z.int(),
  totalMinor: z.int(),
  paymentMethods: z.array(paymentMethodSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

interface LineIdentity {
  storeItemId?: string | null;
  globalProductId?: string | null;
  requestText?: string | null;
  unit: Unit;
}

/** Equal for the lines of a cart, a quote and an order that ask for the same thing. */
export function getLineKey(line: LineIdentity): string {
  return (
    line.storeItemId ?? `${line.unit}:${line.globalProductId ?? line.requestText?.toLowerCase()}`
  );
}

/** The offer with the nearest unmet minimum at which it beats every offer that is already met. */
function findNextOffer(offers: Offer[], subtotalMinor: number): NextOffer | null {
  const eligibleOffers = offers.filter(offer => offer.minOrderMinor <= subtotalMinor);
  const getMinimumDiscount = (offer: Offer): number =>
    calculateDiscount(offer, offer.minOrderMinor);
  const [nextOffer] = offers
    .filter(
      offer =>
        offer.minOrderMinor > subtotalMinor &&
        getMinimumDiscount(offer) >
          selectBestOffer(eligibleOffers, offer.minOrderMinor).discountMinor,
    )
    .sort(
      (first, second) =>
        first.minOrderMinor - second.minOrderMinor ||
        getMinimumDiscount(second) - getMinimumDiscount(first),
    );
  return nextOffer
    ? {offer: nextOffer, shortfallMinor: nextOffer.minOrderMinor - subtotalMinor}
    : null;
}

export type QuoteTotals = Omit<Quote, 'lines' | 'paymentMethods'>;

export function calculateQuoteTotals(
  lines: Pick<QuoteLine, 'lineTotalMinor' | 'isUnavailable'>[],
  offers: Offer[],
): QuoteTotals {
  const {offerId, subtotalMinor, discountMinor, totalMinor} = calculateOrderTotals(lines, offers);
  return {
    offerId,
    offer: offers.find(offer => offer.id === offerId) ?? null,
    nextOffer: findNextOffer(offers, subtotalMinor),
    subtotalMinor,
    discountMinor,
    totalMinor,
  };
}
