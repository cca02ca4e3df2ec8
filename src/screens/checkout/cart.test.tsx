import {act, screen, waitFor} from '@testing-library/react-native';
import {buildErrorResponse, buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {BUYER, STORE_ID} from '../../../dev/testing/renderApp';
import {buildStore} from '../../../dev/testing/storeBuilders';
import {buildQuote, ITEMS, renderStorefront} from '../../../dev/testing/storefrontFixtures';
import {navigationRef} from '../../navigations/navigationRef';

function buildOrder({id, lines, paymentMethod, expectedTotalMinor}) {
  return {
    id,
    number: 1001,
    role: 'buyer',
    storeId: STORE_ID,
    storeName: 'Test Kirana',
    state: 'placed',
    lines: buildQuote(lines).lines,
    totalMinor: expectedTotalMinor,
    pincode: null,
    paymentMethod,
    paymentStatus: 'unpaid',
    paidMinor: 0,
    upiId: paymentMethod === 'upi' ? 'kirana@okbank' : null,
    upiPayeeName: 'Test Kirana',
  };
}

/** Opens a cart that holds 1 kg of onions at ₹40. */
async function openCart({routes, ...options} = {}) {
  const app = await renderStorefront({
    routes: {'POST /orders': ({body}) => buildOrder(body), ...routes},
    ...options,
  });
  await app.pressButton('Add Onion');
  await app.pressButton('View cart (1)');
  await screen.findByRole('radio', {name: /UPI/});
  return app;
}

function getOrderBodies(api) {
  return api.getRequests('POST /orders').map(request => request.body);
}

function waitForOrderScreen() {
  return waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('OrderDetail'));
}

describe('fulfilment', () => {
  async function fillAddress({input}, mode) {
    await input.press(screen.getByRole('radio', {name: mode}));
    await input.paste(screen.getByLabelText('Address'), '12 Karve Road');
  }

  test("a delivery sends the address and the buyer's location", async () => {
    const app = await openCart();
    await fillAddress(app, 'Delivery');

    await app.pressButton('Place order');
    await waitForOrderScreen();

    expect(getOrderBodies(app.api)).toMatchObject([
      {fulfilment: 'delivery', address: '12 Karve Road', lat: BUYER.lat, expectedTotalMinor: 4000},
    ]);
  });

  test('a courier order needs a PIN code', async () => {
    const app = await openCart();
    await fillAddress(app, 'Courier');

    await app.pressButton('Place order');

    expect(await screen.findByText('Enter the 6-digit PIN code.')).toBeVisible();
  });

  test('a delivery beyond the radius cannot be placed', async () => {
    await fillAddress(await openCart({store: {deliveryRadiusKm: 0.5}}), 'Delivery');

    expect(screen.getByRole('button', {name: 'Place order'})).toBeDisabled();
  });

  test('the address is remembered after a restart', async () => {
    const app = await openCart();
    await fillAddress(app, 'Delivery');

    await app.restartApp();
    await app.pressButton('View cart (1)');
    await app.input.press(await screen.findByRole('radio', {name: 'Delivery'}));

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Karve Road');
  });

  test('the cart of a store outside its hours says when it opens', async () => {
    await openCart({store: {isOpenNow: false, nextOpensAt: '2027-03-11T03:30:00.000Z'}});

    expect(screen.getByText(/opens on 11 Mar.+9:00/)).toBeVisible();
  });
});

test('a UPI order opens with shouldStartPayment', async () => {
  const {input, pressButton} = await openCart();
  await input.press(screen.getByRole('radio', {name: 'Pay now by UPI'}));

  await pressButton('Place order');
  await waitForOrderScreen();

  expect(navigationRef.getCurrentRoute().params.shouldStartPayment).toBe(true);
});

test('a UPI order that is confirmed later opens without shouldStartPayment', async () => {
  const {api, input, pressButton} = await openCart({routes: {'POST /orders': NETWORK_FAILURE}});
  await input.press(screen.getByRole('radio', {name: 'Pay now by UPI'}));
  await pressButton('Place order');
  await screen.findByText(/We don't know yet/);
  api.routes['POST /orders'] = ({body}) => buildOrder(body);

  await pressButton('Check order');
  await waitForOrderScreen();

  expect(navigationRef.getCurrentRoute().params.shouldStartPayment).toBeUndefined();
});

test('a withdrawn payment method blocks the order and does not become cash', async () => {
  const {api, input, pressButton} = await openCart();
  await input.press(screen.getByRole('radio', {name: 'Pay now by UPI'}));
  api.routes['POST /orders/quote'] = ({body}) => ({
    ...buildQuote(body.lines),
    paymentMethods: ['cash'],
  });

  await pressButton('More Onion');
  await screen.findByText(/no longer takes that payment/);

  expect(screen.getByRole('button', {name: 'Place order'})).toBeDisabled();
});

test('after an offline restart the cart is readable and explains why it cannot be placed', async () => {
  const {api, device, pressButton, restartApp} = await openCart();
  Object.keys(api.routes).forEach(route => delete api.routes[route]);
  await act(async () => device.setOnline(false));

  await restartApp();
  await pressButton('View cart (1)');

  expect(await screen.findByTestId('cart-total')).toHaveTextContent('₹40');
  expect(screen.getByRole('button', {name: 'Place order'})).toBeDisabled();
  expect(screen.getByText(/Connect to the internet to place this order/)).toBeVisible();
});

test('Home marks a store whose cart has lines', async () => {
  const stores = buildPage([buildStore({distanceKm: 1})]);
  const {pressButton} = await renderStorefront({routes: {'GET /stores': stores}});
  await pressButton('Add Onion');

  await pressButton('Back');

  expect(await screen.findByText('1 in cart')).toBeVisible();
});

test('a refused total shows what changed', async () => {
  const newPrices = {unitPriceMinor: 4500, lineTotalMinor: 4500};
  const {pressButton} = await openCart({
    routes: {
      'POST /orders': ({body}) =>
        buildErrorResponse(409, 'TOTAL_MISMATCH', 'Changed.', buildQuote(body.lines, newPrices)),
    },
  });

  await pressButton('Place order');

  expect(await screen.findAllByText('Was ₹40, now ₹45')).toHaveLength(2);
});

test('the order id is in storage before the request is sent', async () => {
  const {api, platformServices, pressButton} = await openCart();
  let storedCarts;
  api.routes['POST /orders'] = async ({body}) => {
    storedCarts = await platformServices.keyValueStorage.getItem('persist:carts');
    return buildOrder(body);
  };

  await pressButton('Place order');
  await waitForOrderScreen();

  expect(storedCarts).toContain(getOrderBodies(api)[0].id);
});

describe('after a request without a response', () => {
  async function createPendingOrder() {
    const app = await openCart({routes: {'POST /orders': NETWORK_FAILURE}});
    await app.pressButton('Place order');
    await screen.findByText(/We don't know yet/);
    app.api.routes['POST /orders'] = ({body}) => buildOrder(body);
    return app;
  }

  test('a restart sends the same request again', async () => {
    const {api, pressButton, restartApp} = await createPendingOrder();
    const [firstBody] = getOrderBodies(api);

    await restartApp();
    await pressButton('Check order');
    await waitForOrderScreen();

    expect(getOrderBodies(api)).toEqual([firstBody, firstBody]);
  });

  test('a reconnect resolves the order', async () => {
    const {device} = await createPendingOrder();

    await act(async () => device.setOnline(false));
    await act(async () => device.setOnline(true));

    expect(await screen.findByText('Order sent to Test Kirana')).toBeOnTheScreen();
  });

  async function restartOnHome({pressButton, restartApp}) {
    await restartApp();
    await pressButton('Back');
  }

  test('after a restart, Home says that the order is unconfirmed', async () => {
    await restartOnHome(await createPendingOrder());

    expect(await screen.findByText('Your order may not have reached the store.')).toBeVisible();
  });

  test('after a restart, Home confirms an order that had arrived', async () => {
    const app = await createPendingOrder();
    const [body] = getOrderBodies(app.api);
    app.api.routes[`GET /orders/${body.id}`] = buildOrder(body);

    await restartOnHome(app);

    expect(await screen.findByText('Order sent to Test Kirana')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Check order'})).toBeNull();
  });

  test('the cart refuses edits', async () => {
    const {pressButton} = await createPendingOrder();

    await pressButton('Back');
    await pressButton('Add Bread');

    expect(
      screen.getByText('You can change this cart once its order has been checked.'),
    ).toBeOnTheScreen();
  });

  test('an hour later, an order that never arrived is not sent again', async () => {
    const {api, pressButton} = await createPendingOrder();
    api.routes[`GET /orders/${getOrderBodies(api)[0].id}`] = buildErrorResponse(404, 'NOT_FOUND');
    api.routes['POST /auth/refresh'] = {accessToken: 'access-2', refreshToken: 'refresh-2'};
    jest.setSystemTime(Date.now() + 3_600_000);

    await pressButton('Check order');
    await screen.findByText(/did not reach the store/);

    expect(getOrderBodies(api)).toHaveLength(1);
  });
});

test('an order whose items are all gone has nothing to reorder', async () => {
  const lines = [{storeItemId: ITEMS[0].id, qty: 2, unit: 'kg', note: ''}];
  const removedFields = {isUnavailable: true, unavailableReason: 'removed', unitPriceMinor: null};
  await renderStorefront({
    screenName: 'Reorder',
    params: {orderId: 'order-1'},
    routes: {
      'GET /orders/order-1': buildOrder({id: 'order-1', lines}),
      'POST /orders/quote': buildQuote(lines, removedFields),
    },
  });
  await screen.findByText('No longer sold');

  expect(screen.getByRole('button', {name: 'Add 0 to cart'})).toBeDisabled();
});
