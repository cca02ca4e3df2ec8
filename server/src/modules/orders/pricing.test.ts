import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  addTestOrder,
  COURIER_FIELDS,
  createOrderParties,
  createTestOrder,
  REQUEST_LINE,
  updateRow,
} from '../../../test/orderFixtures';
import {createTestItem, createTestOffer} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

/** `changes` apply to the order's lines by index. */
function setPrices({seller, order, sendTransition}, changes, fields = {}) {
  const lines = changes.map((change, index) => ({id: order.lines[index]?.id, ...change}));
  return sendTransition(seller, 'set_prices', {lines, ...fields});
}

/** The items besides the one that every test store starts with. */
async function listAddedItems({seller, store, item}) {
  return (await seller.get(`/stores/${store.id}/items`)).body.items.filter(
    ({id}) => id !== item.id,
  );
}

function createRequestOrder(lines = [REQUEST_LINE]) {
  return createTestOrder(server, {lines});
}

async function createProductRequestOrder() {
  const parties = await createOrderParties(server);
  const [onion] = (await parties.buyer.get('/products', {query: 'Onion'})).body.items;
  return addTestOrder(parties, {lines: [{globalProductId: onion.id, qty: 1, unit: 'kg'}]});
}

describe('totals', () => {
  test('a weighed quantity rounds half up to the paisa', async () => {
    const {body} = await setPrices(await createRequestOrder(), [
      {qty: 1.238, unitPriceMinor: 4500},
    ]);

    expect(body).toMatchObject({totalMinor: 5571, lines: [{qty: 1.238, lineTotalMinor: 5571}]});
  });

  test('an unavailable line needs no price and counts as 0', async () => {
    const fixture = await createRequestOrder([REQUEST_LINE, {...REQUEST_LINE, requestText: 'Gud'}]);

    const {body} = await setPrices(fixture, [{unitPriceMinor: 14_000}, {isUnavailable: true}]);

    expect(body.totalMinor).toBe(14_000);
  });

  test('the courier fee is added after the discount', async () => {
    const parties = await createOrderParties(server);
    await createTestOffer(server, parties.store.id, {value: 10});

    const {body} = await setPrices(await addTestOrder(parties, COURIER_FIELDS), [], {
      deliveryFeeMinor: 6000,
    });

    expect(body).toMatchObject({discountMinor: 1000, totalMinor: 15_000});
  });

  test('repricing keeps the courier fee', async () => {
    const fixture = await createTestOrder(server, COURIER_FIELDS);
    await setPrices(fixture, [], {deliveryFeeMinor: 6000});

    expect((await setPrices(fixture, [{qty: 2}])).body.totalMinor).toBe(26_000);
  });

  test('the discount comes from the offers that were valid at placement', async () => {
    const parties = await createOrderParties(server);
    await createTestOffer(server, parties.store.id, {
      value: 10,
      minOrderMinor: 20_000,
      expiresAt: '2027-03-10T06:31:00.000Z',
    });
    const fixture = await addTestOrder(parties);
    server.clock.advanceMinutes(5);
    await createTestOffer(server, parties.store.id, {value: 50});

    expect((await setPrices(fixture, [{qty: 2}])).body.discountMinor).toBe(2000);
  });
});

test('a line keeps its original quantity and price through every repricing', async () => {
  const fixture = await createTestOrder(server);
  await setPrices(fixture, [{qty: 1.2, unitPriceMinor: 11_000}]);

  const {body} = await setPrices(fixture, [{qty: 1.3}]);

  expect(body.lines[0]).toMatchObject({originalQty: 1, originalUnitPriceMinor: 10_000});
});

describe('refusals', () => {
  test.each([
    ['ORDER_NOT_PRICED', [], {}],
    ['NO_AVAILABLE_LINE', [{isUnavailable: true}], {}],
    ['UNKNOWN_ORDER_LINE', [{unitPriceMinor: 100}, {id: randomUUID()}], {}],
    ['ITEM_QUANTITY_NOT_WHOLE', [{unitPriceMinor: 100, qty: 1.5, unit: 'piece'}], {}],
    ['CART_TOTAL_TOO_LARGE', [{unitPriceMinor: 1_00_00_000_00, qty: 2}], {}],
    ['NOT_A_COURIER_ORDER', [{unitPriceMinor: 100}], {deliveryFeeMinor: 100}],
    ['INVALID_INPUT', [{unitPriceMinor: 0}], {}],
  ])('%s writes nothing', async (expectedCode, changes, fields) => {
    const fixture = await createRequestOrder();

    const response = await setPrices(fixture, changes, fields);

    expect(response.body.code).toBe(expectedCode);
    expect([await fixture.getOrder(), await listAddedItems(fixture)]).toEqual([fixture.order, []]);
  });

  test.each([{name: 'Other'}, {unit: 'pack'}])('a catalog line refuses %j', async change => {
    const response = await setPrices(await createTestOrder(server), [change]);

    expect(response.body.code).toBe('NOT_A_REQUEST_LINE');
  });
});

describe('line names', () => {
  test.each([
    ['प्याज़', 'कांदा'],
    ['Red onion', 'Red onion'],
  ])('a product line saved as %s reads %s in Marathi', async (name, expectedName) => {
    const fixture = await createProductRequestOrder();

    await setPrices(fixture, [{name, unitPriceMinor: 3000}]);

    const {lines} = await fixture.getOrder(fixture.buyer.withLanguage('mr'));
    expect(lines[0].name).toBe(expectedName);
  });

  test('editing an item does not change its order line', async () => {
    const {seller, store, item, order, getOrder} = await createTestOrder(server);

    await seller.patch(`/stores/${store.id}/items/${item.id}`, {
      name: 'Other',
      priceMinor: 1,
      unit: 'pack',
    });

    expect((await getOrder()).lines).toEqual(order.lines);
  });
});

describe('the catalog', () => {
  test('gains an auto-added item for a priced request', async () => {
    const fixture = await createRequestOrder();

    await setPrices(fixture, [{unitPriceMinor: 14_000}]);

    expect(await listAddedItems(fixture)).toMatchObject([
      {name: 'Toor dal', priceMinor: 14_000, unit: 'kg', autoAdded: true},
    ]);
  });

  test('has that item corrected by repricing', async () => {
    const fixture = await createRequestOrder();
    await setPrices(fixture, [{unitPriceMinor: 1400}]);

    await setPrices(fixture, [{name: 'Toor dal 1 kg', unit: 'pack', unitPriceMinor: 14_000}]);

    expect(await listAddedItems(fixture)).toMatchObject([
      {name: 'Toor dal 1 kg', priceMinor: 14_000, unit: 'pack'},
    ]);
  });

  test("keeps the seller's later edit when only the quantity is corrected", async () => {
    const fixture = await createRequestOrder();
    const {body} = await setPrices(fixture, [{unitPriceMinor: 14_000}]);
    await updateRow(server, 'storeItems', body.lines[0].storeItemId, {priceMinor: 15_000});

    await setPrices(fixture, [{qty: 2, unitPriceMinor: 14_000}]);

    expect(await listAddedItems(fixture)).toMatchObject([{priceMinor: 15_000}]);
  });

  test('keeps the price of an item that it already had', async () => {
    const fixture = await createRequestOrder();
    await createTestItem(server, fixture.store.id, {name: 'Tur Dal', priceMinor: 15_000});

    await setPrices(fixture, [{unitPriceMinor: 14_000}]);
    await setPrices(fixture, [{unitPriceMinor: 13_000}]);

    expect(await listAddedItems(fixture)).toMatchObject([{priceMinor: 15_000, autoAdded: false}]);
  });

  test('omits declined free text, also after repricing', async () => {
    const fixture = await createRequestOrder();

    await setPrices(fixture, [{unitPriceMinor: 14_000, addToCatalog: false}]);
    await setPrices(fixture, [{unitPriceMinor: 13_000}]);

    expect(await listAddedItems(fixture)).toEqual([]);
  });

  test('gains a requested product whatever addToCatalog says', async () => {
    const fixture = await createProductRequestOrder();

    await setPrices(fixture, [{unitPriceMinor: 3000, addToCatalog: false}]);

    expect(await listAddedItems(fixture)).toMatchObject([{name: 'Onion', autoAdded: true}]);
  });

  test('keeps its price when a catalog line is repriced', async () => {
    const fixture = await createTestOrder(server);
    const {seller, store, item} = fixture;

    await setPrices(fixture, [{unitPriceMinor: 9000}]);

    expect((await seller.get(`/stores/${store.id}/items/${item.id}`)).body.priceMinor).toBe(10_000);
  });
});
