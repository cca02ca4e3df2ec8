import {randomUUID} from 'node:crypto';
import {createResource} from './apiClient';
import {createTestItem, createTestStore} from './storeFixtures';
import {createTestUser} from './userFixtures';

/** The body of `POST /orders` for a cash pickup at the currently quoted total. */
export async function buildOrderInput(buyer, storeId, lines, fields = {}) {
  const quote = await buyer.post('/orders/quote', {storeId, lines});
  return {
    id: randomUUID(),
    storeId,
    lines,
    fulfilment: 'pickup',
    paymentMethod: 'cash',
    expectedTotalMinor: quote.body.totalMinor ?? 0,
    ...fields,
  };
}

/** Places an order through the API and resolves to it. `fields` override the request's body. */
export async function placeTestOrder(buyer, storeId, lines, fields = {}) {
  return createResource(buyer, '/orders', await buildOrderInput(buyer, storeId, lines, fields));
}

/** A store with one item at ₹100 a kg, a buyer, and cart `lines` for 1 kg of that item. */
export async function createTestCart(server, storeColumns = {}) {
  const {seller, store} = await createTestStore(server, storeColumns);
  const item = await createTestItem(server, store.id);
  const buyer = await createTestUser(server);
  return {seller, store, item, buyer, lines: [{storeItemId: item.id, qty: 1}]};
}
