import type {PaymentMethod} from '@gallihaat/models/order';
import type {Timestamp} from '@gallihaat/models/primitives';
import {
  calculateQuoteTotals,
  type Quote,
  type QuoteInput,
  type QuoteTotals,
} from '@gallihaat/models/quote';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {getLocalizedName} from '../../locales/localizedName';
import {isCreditAllowed} from '../ledger/orderCredit.service';
import {getMediaUrl} from '../media/media.service';
import {listValidOffers} from '../offers/offers.service';
import {assertTotalWithinLimit} from '../orders/totalLimit';
import {requireStore, type VisibleStore} from '../stores/storeAccess.service';
import {priceLines, type PricedLine} from './linePricing.service';

interface PricedCart extends QuoteTotals {
  lines: PricedLine[];
}

export function assertNotOwnStore(store: VisibleStore, userId: string): void {
  if (store.ownerId === userId) {
    throw new ApiError('OWN_STORE_ORDER', `User ${userId} owns store ${store.id}`);
  }
}

export async function priceCart(
  database: Database,
  caller: Caller,
  input: QuoteInput,
  timestamp: Timestamp,
): Promise<PricedCart> {
  const lines = await priceLines(database, caller, input, timestamp);
  const offers = await listValidOffers(database, [input.storeId], timestamp);
  const totals = calculateQuoteTotals(lines, offers);
  assertTotalWithinLimit(totals);
  return {...totals, lines};
}

export async function buildQuote(
  {database, settings}: Pick<ServiceContext, 'database' | 'settings'>,
  caller: Caller,
  store: VisibleStore,
  cart: PricedCart,
): Promise<Quote> {
  const paymentMethods: PaymentMethod[] = ['cash'];
  if (store.upiId !== null) {
    paymentMethods.push('upi');
  }
  if (await isCreditAllowed(database, store, caller.userId)) {
    paymentMethods.push('khata');
  }
  const lines = cart.lines.map(({nameHi, nameMr, photoId, ...line}) => ({
    ...line,
    name: getLocalizedName({name: line.name, nameHi, nameMr}, caller.language),
    photoUrl: getMediaUrl(settings, photoId),
  }));
  return {...cart, lines, paymentMethods};
}

export async function getQuote(
  {clock, database, settings}: ServiceContext,
  caller: Caller,
  input: QuoteInput,
): Promise<Quote> {
  const store = await requireStore(database, input.storeId);
  assertNotOwnStore(store, caller.userId);
  const cart = await priceCart(database, caller, input, clock.getTimestamp());
  return buildQuote({database, settings}, caller, store, cart);
}
