import {MINUTES_PER_DAY} from '@gallihaat/models/calendar';
import type {Order, PaymentMethod, TransitionAction} from '@gallihaat/models/order';
import type {LineInput, Quote} from '@gallihaat/models/quote';
import {randomUUID} from 'node:crypto';
import {getCyclicElement} from '../cyclicElement';
import {setClockBack, type SeedServer, type SeedUser} from './seedClient';
import {CREDIT_STORE_COUNT, type SeededStore} from './seedStores';

export const HISTORY_DAY_COUNT = 30;

const DAILY_ORDER_COUNTS = [5, 3, 6, 4, 7, 3, 4];
const STORE_INDEXES = [0, 1, 0, 0, 1, 0, 2, 0, 1, 0, 4];
const PAYMENT_METHODS: PaymentMethod[] = ['cash', 'upi', 'cash', 'upi', 'khata', 'cash', 'upi'];
const MINUTES_PER_STEP = 6;

interface SampleOrder {
  store: SeededStore;
  buyer: SeedUser;
  lines: LineInput[];
  paymentMethod: PaymentMethod;
  isDelivery: boolean;
  sellerActions: TransitionAction[];
}

function selectLines({items}: SeededStore, orderIndex: number): LineInput[] {
  return Array.from({length: 2 + (orderIndex % 3)}, (_, lineIndex) => {
    const item = getCyclicElement(items, orderIndex * 3 + lineIndex);
    const isSoldInGrams = item.unit === 'kg' && item.priceMinor > 20_000;
    return {storeItemId: item.id, qty: isSoldInGrams ? 0.25 : 1 + ((orderIndex + lineIndex) % 2)};
  });
}

async function placeOrder(
  {clock}: SeedServer,
  {store, buyer, lines, paymentMethod, isDelivery, sellerActions}: SampleOrder,
): Promise<void> {
  const cart = {storeId: store.id, lines};
  const {totalMinor} = await buyer.sendRequest<Quote>('POST', '/orders/quote', cart);
  const {id} = await buyer.sendRequest<Order>('POST', '/orders', {
    ...cart,
    id: randomUUID(),
    paymentMethod,
    expectedTotalMinor: totalMinor,
    fulfilment: isDelivery ? 'delivery' : 'pickup',
    address: isDelivery ? 'Flat 12, Sahyadri Society, Karve Road, Kothrud' : undefined,
  });

  if (paymentMethod === 'upi') {
    await buyer.sendRequest('POST', `/orders/${id}/payment`, {
      action: 'claim',
      paidMinor: totalMinor,
    });
  }
  for (const action of sellerActions) {
    clock.advanceMinutes(MINUTES_PER_STEP);
    if (action === 'complete' && paymentMethod !== 'khata') {
      await store.seller.sendRequest('POST', `/orders/${id}/payment`, {action: 'confirm'});
    }
    await store.seller.sendRequest('POST', `/orders/${id}/transitions`, {action});
  }
}

/** A month of completed orders, then open ones that wait for the seller test logins. */
export async function seedOrders(
  server: SeedServer,
  stores: SeededStore[],
  buyers: SeedUser[],
): Promise<void> {
  let orderCount = 0;

  function buildOrder(storeIndex: number, overrides: Partial<SampleOrder> = {}): SampleOrder {
    const orderIndex = orderCount++;
    const store = getCyclicElement(stores, storeIndex);
    return {
      store,
      buyer: getCyclicElement(buyers, orderIndex),
      lines: selectLines(store, orderIndex),
      paymentMethod:
        storeIndex < CREDIT_STORE_COUNT ? getCyclicElement(PAYMENT_METHODS, orderIndex) : 'cash',
      isDelivery: orderIndex % 4 === 0,
      sellerActions: ['accept', 'mark_ready', 'complete'],
      ...overrides,
    };
  }

  for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    for (let index = getCyclicElement(DAILY_ORDER_COUNTS, daysAgo); index > 0; index--) {
      setClockBack(server, daysAgo * MINUTES_PER_DAY + 20 + index * 10);
      await placeOrder(server, buildOrder(getCyclicElement(STORE_INDEXES, orderCount)));
    }
  }

  const buyer = getCyclicElement(buyers, 0);
  const requestLines: LineInput[] = [
    {requestText: 'Jaggery', qty: 0.5, unit: 'kg', note: 'The dark one, please'},
    {requestText: 'Sabudana', qty: 1, unit: 'kg'},
  ];
  const openOrders = [
    buildOrder(1, {
      buyer,
      paymentMethod: 'cash',
      isDelivery: true,
      sellerActions: ['accept', 'mark_ready'],
    }),
    buildOrder(0, {paymentMethod: 'upi', isDelivery: true, sellerActions: ['accept']}),
    buildOrder(1, {paymentMethod: 'cash', sellerActions: []}),
    buildOrder(0, {buyer, paymentMethod: 'cash', lines: requestLines, sellerActions: []}),
  ];
  for (const [index, order] of openOrders.entries()) {
    setClockBack(server, (openOrders.length - index) * 5);
    await placeOrder(server, order);
  }
}
