import {describe, expect, test} from 'vitest';
import {buildOrderInput, createTestCart, placeTestOrder} from '../../../test/checkoutFixtures';
import {connectSocket, waitForSocketEvent} from '../../../test/socketFixtures';
import {createTestOffer} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser, TEST_LOCATION} from '../../../test/userFixtures';

const server = setUpTestServer();

const DELIVERY = {fulfilment: 'delivery', address: '12 Karve Road'};
const METRES_PER_DEGREE = 111_195.08;

function getPointNorthOfStore(distanceMetres) {
  return {...TEST_LOCATION, lat: TEST_LOCATION.lat + distanceMetres / METRES_PER_DEGREE};
}

async function submitOrder({buyer, store, lines}, fields) {
  return buyer.post('/orders', await buildOrderInput(buyer, store.id, lines, fields));
}

function listStoreRows(tableName, store) {
  return server.database
    .selectFrom(tableName)
    .selectAll()
    .where('storeId', '=', store.id)
    .execute();
}

describe('a placed order', () => {
  test('has its lines in the order of the request', async () => {
    const {buyer, store, item} = await createTestCart(server);

    const order = await placeTestOrder(buyer, store.id, [
      {requestText: 'Slippers', qty: 1, unit: 'pair', note: ' size 7 '},
      {storeItemId: item.id, qty: 1.5},
    ]);

    expect(order.lines).toMatchObject([
      {name: 'Slippers', note: 'size 7', isRequest: true, unitPriceMinor: null},
      {name: 'Test item', unit: 'kg', isRequest: false, lineTotalMinor: 15_000},
    ]);
  });

  test('starts its timeline', async () => {
    const response = await submitOrder(await createTestCart(server));

    expect(response.body).toMatchObject({
      state: 'placed',
      events: [{action: 'place', role: 'buyer', amountMinor: 10_000}],
    });
  });

  test('has the offer with the largest discount', async () => {
    const cart = await createTestCart(server);
    await createTestOffer(server, cart.store.id, {kind: 'percent', value: 10});
    const bestOffer = await createTestOffer(server, cart.store.id, {kind: 'flat', value: 1500});

    const response = await submitOrder(cart);

    expect(response.body).toMatchObject({offerId: bestOffer.id, totalMinor: 8500});
  });

  test("creates a customer with the buyer's phone", async () => {
    const cart = await createTestCart(server);

    await submitOrder(cart);

    expect(await listStoreRows('customers', cart.store)).toMatchObject([{phone: cart.buyer.phone}]);
  });

  test('is announced to the seller', async () => {
    const cart = await createTestCart(server);
    const socket = await connectSocket(server.url, {token: cart.seller.getAccessToken()});
    const event = waitForSocketEvent(socket, 'order:state');

    const response = await submitOrder(cart);

    expect(await event).toMatchObject({orderId: response.body.id, state: 'placed'});
  });
});

describe('a changed quote', () => {
  async function submitAfterItemChange(itemColumns) {
    const {buyer, store, item, lines} = await createTestCart(server);
    const input = await buildOrderInput(buyer, store.id, lines);
    await server.database
      .updateTable('storeItems')
      .set(itemColumns)
      .where('id', '=', item.id)
      .execute();
    return {store, response: await buyer.post('/orders', input)};
  }

  test.each([11_000, 9000])('a new price of %i returns the quote in details', async priceMinor => {
    const {response} = await submitAfterItemChange({priceMinor});

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'TOTAL_MISMATCH', details: {totalMinor: priceMinor, paymentMethods: ['cash']}},
    });
  });

  test('an out-of-stock item returns the quote in details', async () => {
    const {response} = await submitAfterItemChange({inStock: false});

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'ITEM_UNAVAILABLE', details: {lines: [{isUnavailable: true}]}},
    });
  });

  test.each(['orders', 'customers'])('writes nothing to %s', async tableName => {
    const {store} = await submitAfterItemChange({priceMinor: 11_000});

    expect(await listStoreRows(tableName, store)).toEqual([]);
  });
});

describe('store rules', () => {
  test.each([
    [{isOpen: false}, {}, 'STORE_CLOSED'],
    [{upiId: null}, {paymentMethod: 'upi'}, 'UPI_NOT_OFFERED'],
    [{creditAllowed: false}, {paymentMethod: 'khata'}, 'CREDIT_NOT_ALLOWED'],
    [{shipsByCourier: false}, {...DELIVERY, pincode: '110001'}, 'COURIER_NOT_OFFERED'],
    [{deliveryRadiusKm: 0}, DELIVERY, 'OUTSIDE_DELIVERY_RADIUS'],
    [{hiddenAt: '2027-03-01T00:00:00.000Z'}, {}, 'NOT_FOUND'],
  ])('a store with %j refuses %j with %s', async (storeColumns, fields, expectedCode) => {
    const response = await submitOrder(await createTestCart(server, storeColumns), fields);

    expect(response.body.code).toBe(expectedCode);
  });

  test('a store takes orders outside its hours', async () => {
    const hours = [{weekday: 0, opensAt: '09:00', closesAt: '10:00'}];

    expect((await submitOrder(await createTestCart(server, {hours}))).status).toBe(201);
  });

  test('the owner cannot order', async () => {
    const cart = await createTestCart(server);

    expect((await submitOrder({...cart, buyer: cart.seller})).body.code).toBe('OWN_STORE_ORDER');
  });

  test.each([
    ['seller', 'buyer'],
    ['buyer', 'seller'],
  ])('refuses an order after the %s blocked the %s', async (blockerRole, blockedRole) => {
    const cart = await createTestCart(server);
    await server.database
      .insertInto('userBlocks')
      .values({
        blockerId: cart[blockerRole].id,
        blockedId: cart[blockedRole].id,
        createdAt: server.clock.getTimestamp(),
      })
      .execute();

    expect((await submitOrder(cart)).body.code).toBe('USER_BLOCKED');
  });
});

describe('destination', () => {
  test.each([
    [3000, 201],
    [3001, 409],
  ])('a point %i m away with a 3 km radius returns %i', async (distanceMetres, expectedStatus) => {
    const fields = {...DELIVERY, ...getPointNorthOfStore(distanceMetres)};

    expect((await submitOrder(await createTestCart(server), fields)).status).toBe(expectedStatus);
  });

  test("the delivery point defaults to the buyer's location", async () => {
    const buyer = await createTestUser(server, getPointNorthOfStore(5000));

    const response = await submitOrder({...(await createTestCart(server)), buyer}, DELIVERY);

    expect(response.body.code).toBe('OUTSIDE_DELIVERY_RADIUS');
  });

  test('a buyer without a location must send a delivery point', async () => {
    const buyer = await createTestUser(server, {lat: null, lng: null});

    const response = await submitOrder({...(await createTestCart(server)), buyer}, DELIVERY);

    expect(response.body.code).toBe('DELIVERY_POINT_REQUIRED');
  });

  test('a courier order is taken at any distance', async () => {
    const cart = await createTestCart(server, {shipsByCourier: true});

    const response = await submitOrder(cart, {...DELIVERY, pincode: '११० ००१', lat: 28, lng: 77});

    expect(response.body).toMatchObject({fulfilment: 'delivery', pincode: '110001'});
  });

  test('a pickup order stores no address', async () => {
    const fields = {address: '12 Karve Road', pincode: '110001'};

    const response = await submitOrder(await createTestCart(server), fields);

    expect(response.body).toMatchObject({address: null, pincode: null});
  });

  test.each([
    [{address: ' '}, 'Enter the delivery address.'],
    [{pincode: '11001'}, 'Enter the 6-digit PIN code.'],
    [{lat: 18.5}, 'A location needs both latitude and longitude.'],
  ])('a delivery with %j returns 400', async (fields, message) => {
    const response = await submitOrder(await createTestCart(server), {...DELIVERY, ...fields});

    expect(response).toMatchObject({status: 400, body: {message}});
  });
});
