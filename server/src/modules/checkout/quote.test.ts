import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createTestCart} from '../../../test/checkoutFixtures';
import {createTestItem, createTestOffer} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {ensureCustomer} from '../ledger/customerLifecycle.service';

const server = setUpTestServer();

function requestQuote({buyer, store, lines}) {
  return buyer.post('/orders/quote', {storeId: store.id, lines});
}

function createCustomer({buyer, store}) {
  const contact = {storeId: store.id, buyerId: buyer.id, isPhoneShared: false};
  return ensureCustomer(server.database, contact, server.clock.getTimestamp());
}

describe('prices', () => {
  const PROPOSAL_EXPIRY = '2027-03-11T06:30:00.000Z';

  async function createCartWithProposal() {
    const cart = await createTestCart(server);
    const storeItemId = cart.item.id;
    await server.database
      .insertInto('customPrices')
      .values({customerId: await createCustomer(cart), storeItemId, priceMinor: 9000})
      .execute();
    await server.database
      .insertInto('proposalPrices')
      .values({buyerId: cart.buyer.id, storeItemId, priceMinor: 8500, expiresAt: PROPOSAL_EXPIRY})
      .execute();
    return cart;
  }

  test('rounds a line total half up to the paisa', async () => {
    const cart = await createTestCart(server);
    const item = await createTestItem(server, cart.store.id, {name: 'Okra', priceMinor: 4500});

    const response = await requestQuote({...cart, lines: [{storeItemId: item.id, qty: 0.125}]});

    expect(response.body).toMatchObject({lines: [{lineTotalMinor: 563}], totalMinor: 563});
  });

  test('reports the source and expiry of a proposal price', async () => {
    const response = await requestQuote(await createCartWithProposal());

    expect(response.body.lines[0]).toMatchObject({
      unitPriceMinor: 8500,
      listPriceMinor: 10_000,
      priceSource: 'proposal',
      priceExpiresAt: PROPOSAL_EXPIRY,
    });
  });

  test('uses the custom price once the proposal has expired', async () => {
    const cart = await createCartWithProposal();
    server.clock.freezeAt(PROPOSAL_EXPIRY);

    const response = await requestQuote(cart);

    expect(response.body.lines[0]).toMatchObject({unitPriceMinor: 9000, priceSource: 'custom'});
  });

  test('counts a request line as 0', async () => {
    const cart = await createTestCart(server);
    const lines = [...cart.lines, {requestText: 'Kokum syrup', qty: 1, unit: 'l'}];

    const response = await requestQuote({...cart, lines});

    expect(response.body).toMatchObject({
      lines: [{lineTotalMinor: 10_000}, {name: 'Kokum syrup', lineTotalMinor: null}],
      totalMinor: 10_000,
    });
  });

  test("names a global product in the caller's language", async () => {
    const {buyer, store} = await createTestCart(server);
    const [product] = (await buyer.get('/products', {query: 'onion'})).body.items;
    const lines = [{globalProductId: product.id, qty: 1, unit: 'kg'}];

    const response = await requestQuote({buyer: buyer.withLanguage('mr'), store, lines});

    expect(response.body.lines[0].name).toBe('कांदा');
  });
});

describe('unavailable lines', () => {
  test('leaves an out-of-stock item out of the total', async () => {
    const cart = await createTestCart(server);
    const item = await createTestItem(server, cart.store.id, {name: 'Okra', inStock: false});

    const response = await requestQuote({...cart, lines: [{storeItemId: item.id, qty: 1}]});

    expect(response.body).toMatchObject({
      lines: [{isUnavailable: true, unavailableReason: 'out_of_stock'}],
      totalMinor: 0,
    });
  });

  test("reveals nothing of another store's item", async () => {
    const cart = await createTestCart(server);
    const otherCart = await createTestCart(server);

    const response = await requestQuote({...cart, lines: otherCart.lines});

    expect(response.body.lines).toMatchObject([
      {name: '', unitPriceMinor: null, unavailableReason: 'removed'},
    ]);
  });

  test('marks an item whose unit differs from the one that the buyer saw', async () => {
    const cart = await createTestCart(server);
    const lines = [{storeItemId: cart.item.id, qty: 6, unit: 'piece'}];

    const response = await requestQuote({...cart, lines});

    expect(response.body.lines[0].unavailableReason).toBe('unit_changed');
  });
});

describe('offers', () => {
  async function quoteWithOffer(qty, offerColumns = {}) {
    const cart = await createTestCart(server);
    await createTestOffer(server, cart.store.id, {minOrderMinor: 50_000, ...offerColumns});
    return (await requestQuote({...cart, lines: [{storeItemId: cart.item.id, qty}]})).body;
  }

  test('reports the shortfall below the minimum', async () => {
    expect(await quoteWithOffer(4.5)).toMatchObject({
      discountMinor: 0,
      nextOffer: {shortfallMinor: 5000},
    });
  });

  test('applies the discount above the minimum', async () => {
    expect(await quoteWithOffer(5.5)).toMatchObject({discountMinor: 5500, totalMinor: 49_500});
  });

  test('ignores an expired offer', async () => {
    const quote = await quoteWithOffer(5.5, {
      createdAt: '2027-03-01T00:00:00.000Z',
      expiresAt: '2027-03-09T18:29:59.999Z',
    });

    expect(quote).toMatchObject({offerId: null, nextOffer: null});
  });
});

describe('payment methods', () => {
  test.each([
    [{}, ['cash']],
    [{upiId: 'store@okbank'}, ['cash', 'upi']],
    [{creditAllowed: true}, ['cash', 'khata']],
  ])('a store with %j offers %j', async (storeColumns, expectedMethods) => {
    const response = await requestQuote(await createTestCart(server, storeColumns));

    expect(response.body.paymentMethods).toEqual(expectedMethods);
  });

  test("a customer's override removes khata", async () => {
    const cart = await createTestCart(server, {creditAllowed: true});
    await server.database
      .updateTable('customers')
      .set({creditAllowed: false})
      .where('id', '=', await createCustomer(cart))
      .execute();

    expect((await requestQuote(cart)).body.paymentMethods).toEqual(['cash']);
  });
});

describe('refusals', () => {
  const REQUEST_LINE = {requestText: 'Soap', qty: 1, unit: 'piece'};

  test.each([
    ['no lines', [], 'Add at least 1.'],
    ['101 lines', Array(101).fill(REQUEST_LINE), 'You can add at most 100.'],
    ['qty 0', [{...REQUEST_LINE, qty: 0}], 'Enter a quantity more than 0.'],
    ['qty 10,001', [{...REQUEST_LINE, qty: 10_001}], 'The quantity can be at most 10,000.'],
    ['half a piece', [{...REQUEST_LINE, qty: 0.5}], 'This is sold in whole numbers only.'],
    ['a long note', [{...REQUEST_LINE, note: 'x'.repeat(201)}], 'Use at most 200 characters.'],
    ['no unit', [{requestText: 'Soap', qty: 1}], 'This value is missing or not valid.'],
    [
      'two sources in one line',
      [{...REQUEST_LINE, storeItemId: randomUUID()}],
      'This value is missing or not valid.',
    ],
  ])('returns 400 for %s', async (_description, lines, message) => {
    const response = await requestQuote({...(await createTestCart(server)), lines});

    expect(response).toMatchObject({status: 400, body: {message}});
  });

  test('names an item that is not sold in fractions', async () => {
    const cart = await createTestCart(server);
    const item = await createTestItem(server, cart.store.id, {name: 'Soap', unit: 'piece'});

    const response = await requestQuote({...cart, lines: [{storeItemId: item.id, qty: 1.5}]});

    expect(response.body.message).toBe('Soap is sold in whole numbers only.');
  });

  test('names the limit of an order total', async () => {
    const cart = await createTestCart(server);
    const item = await createTestItem(server, cart.store.id, {name: 'Gold', priceMinor: 10 ** 9});

    const response = await requestQuote({...cart, lines: [{storeItemId: item.id, qty: 1.001}]});

    expect(response.body.message).toContain('₹1,00,00,000');
  });

  test('returns 403 to the owner', async () => {
    const cart = await createTestCart(server);

    expect((await requestQuote({...cart, buyer: cart.seller})).status).toBe(403);
  });

  test('returns 404 for an unknown store', async () => {
    const cart = await createTestCart(server);

    expect((await requestQuote({...cart, store: {id: randomUUID()}})).status).toBe(404);
  });
});
