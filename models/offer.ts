import {z} from 'zod';
import {amountMinorSchema, nonNegativeAmountMinorSchema} from './money';
import {idSchema, timestampSchema} from './primitives';
import {withMessage} from './validation';

/** Per store. Every store response and every quote carries or reads all of them. */
export const MAX_VALID_OFFER_COUNT = 20;
const MAX_EXPIRY_MS = Date.parse('2100-01-01T00:00:00Z');

export const offerParamsSchema = z.object({offerId: idSchema});

const offerKindSchema = z.enum(['percent', 'flat']);

export const offerSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  kind: offerKindSchema,
  /** A percentage from 1 to 100, or paise for a flat offer. */
  value: z.int(),
  minOrderMinor: z.int(),
  expiresAt: timestampSchema,
  active: z.boolean(),
});
export type Offer = z.infer<typeof offerSchema>;
export type OfferTerms = Pick<Offer, 'id' | 'kind' | 'value' | 'minOrderMinor'>;

export const percentSchema = z
  .number(withMessage('invalidPercent'))
  .int(withMessage('invalidPercent'))
  .min(1, withMessage('invalidPercent'))
  .max(100, withMessage('invalidPercent'));

const offerConditionsSchema = z.object({
  minOrderMinor: nonNegativeAmountMinorSchema,
  expiresAt: timestampSchema.refine(
    timestamp => Date.parse(timestamp) < MAX_EXPIRY_MS,
    withMessage('invalidDate'),
  ),
});

export const createOfferSchema = z.discriminatedUnion('kind', [
  offerConditionsSchema.extend({kind: z.literal('percent'), value: percentSchema}),
  offerConditionsSchema.extend({kind: z.literal('flat'), value: amountMinorSchema}),
]);
export type CreateOfferInput = z.infer<typeof createOfferSchema>;

export function calculateDiscount(offer: OfferTerms, subtotalMinor: number): number {
  if (subtotalMinor < offer.minOrderMinor) {
    return 0;
  }
  return offer.kind === 'percent'
    ? Math.floor((subtotalMinor * offer.value) / 100)
    : Math.min(offer.value, subtotalMinor);
}

interface AppliedOffer {
  offerId: string | null;
  discountMinor: number;
}

/** Selects the offer with the largest discount; the first one wins a tie. */
export function selectBestOffer(offers: OfferTerms[], subtotalMinor: number): AppliedOffer {
  let best: AppliedOffer = {offerId: null, discountMinor: 0};
  for (const offer of offers) {
    const discountMinor = calculateDiscount(offer, subtotalMinor);
    if (discountMinor > best.discountMinor) {
      best = {offerId: offer.id, discountMinor};
    }
  }
  return best;
}
