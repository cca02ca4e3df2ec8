import {act, screen} from '@testing-library/react-native';
import {buildPage} from '../../../dev/testing/fakeApi';
import {buildOrderDetail, buildOrderLine} from '../../../dev/testing/orderResponses';
import {BUYER, renderApp, SELLER, STORE_ID} from '../../../dev/testing/renderApp';
import {
  GET_ORDER,
  POST_PAYMENT,
  POST_TRANSITION,
  renderOrder,
  UPI_FIELDS,
} from '../../../dev/testing/renderOrder';
import {navigationRef} from '../../navigations/navigationRef';

const REQUEST_LINE = buildOrderLine({
  storeItemId: null,
  requestText: 'Toor dal',
  name: 'Toor dal',
  isRequest: true,
  unitPriceMinor: null,
  lineTotalMinor: null,
});

describe('lists', () => {
  test("the seller's tab filters by payments to check", async () => {
    const {api, input} = await renderApp({
      user: SELLER,
      preferences: {mode: 'seller'},
      routes: {'GET /orders': buildPage([])},
    });
    await input.press(screen.getByRole('tab', {name: 'Orders'}));

    await input.press(await screen.findByRole('radio', {name: 'Payments to check'}));

    expect(api.getRequests('GET /orders').at(-1).params).toMatchObject({
      role: 'seller',
      payment: 'claimed',
    });
  });

  test("a store's order card names the buyer's next step", async () => {
    await renderApp({
      routes: {'GET /orders': buildPage([buildOrderDetail({state: 'priced'})])},
      screenName: 'StoreOrders',
      params: {storeId: STORE_ID, storeName: 'Test Kirana'},
    });

    expect(await screen.findByText('Check the prices')).toBeVisible();
  });
});

describe('the pricing sheet', () => {
  async function openPricingSheet() {
    const app = await renderOrder({role: 'seller', lines: [REQUEST_LINE], hasUnpricedLine: true});
    await app.pressButton('Set prices');
    return app;
  }

  test('shows the line total and the order total of a weighed quantity', async () => {
    const {input} = await openPricingSheet();

    await input.paste(screen.getByLabelText('Price per kg'), '45');
    await input.paste(screen.getByLabelText('Quantity'), '1.238');

    expect(screen.getAllByText('₹55.71')).toHaveLength(2);
  });

  test('sends a weight typed in grams as kilograms', async () => {
    const {input, pressButton, getBodies} = await openPricingSheet();
    await input.paste(screen.getByLabelText('Price per kg'), '१४०');
    await input.paste(screen.getByLabelText('Quantity'), '950');
    await pressButton('Unit: kg');
    await input.press(screen.getByRole('radio', {name: 'g'}));

    await pressButton('Send prices');

    expect(getBodies(POST_TRANSITION)).toMatchObject([
      {lines: [{qty: 0.95, unit: 'kg', unitPriceMinor: 14_000, addToCatalog: true}]},
    ]);
  });

  test('shows a missing price at its field', async () => {
    const {pressButton} = await openPricingSheet();

    await pressButton('Send prices');

    expect(await screen.findByText('Please fill this in.')).toBeVisible();
  });

  test('refuses to mark every line unavailable', async () => {
    const {input, pressButton} = await openPricingSheet();
    await input.press(screen.getByRole('switch', {name: 'Not available'}));

    await pressButton('Send prices');

    expect(await screen.findByText(/^Keep at least one item/)).toBeVisible();
  });
});

describe('the completion sheet', () => {
  test('sends a part payment and its khata entry in one request', async () => {
    const {input, pressButton, getBodies} = await renderOrder({role: 'seller', state: 'ready'});
    await pressButton('Complete order');
    await input.press(screen.getByRole('radio', {name: 'A part'}));
    await input.paste(screen.getByLabelText('Total received'), '40');
    await screen.findByText('Add ₹60 to khata');

    await pressButton('Complete order');

    expect(getBodies(POST_TRANSITION)).toMatchObject([
      {action: 'complete', paidMinor: 4000, shouldChargeToLedger: true},
    ]);
  });

  test('offers no khata while a claim is unanswered', async () => {
    const {input, pressButton} = await renderOrder({
      ...UPI_FIELDS,
      role: 'seller',
      state: 'ready',
      paymentStatus: 'claimed',
      paidMinor: 4000,
    });
    await pressButton('Complete order');

    await input.press(screen.getByRole('radio', {name: "I'll check later"}));

    expect(screen.queryByText(/to khata$/)).toBeNull();
  });
});

describe('paying by UPI', () => {
  test('opens the UPI app once after checkout', async () => {
    const {device, changeOrder} = await renderOrder(UPI_FIELDS, {shouldStartPayment: true});

    await changeOrder({state: 'accepted'});

    expect(device.openedUrls).toEqual([expect.stringContaining('&am=100.00&')]);
  });

  test("claims the opened link's amount after a restart and a repricing", async () => {
    const {api, pressButton, restartApp, getBodies} = await renderOrder(UPI_FIELDS);
    await pressButton('Pay now · ₹100');
    api.routes[GET_ORDER] = buildOrderDetail({...UPI_FIELDS, state: 'priced', totalMinor: 12_000});
    await restartApp();
    await screen.findByRole('heading', {name: 'Prices sent'});

    await pressButton('I have paid ₹100');

    expect(getBodies(POST_PAYMENT)).toMatchObject([{action: 'claim', paidMinor: 10_000}]);
  });

  test('can be claimed after the order was rejected', async () => {
    const {pressButton, changeOrder} = await renderOrder(UPI_FIELDS);
    await pressButton('Pay now · ₹100');

    await changeOrder({state: 'rejected'});
    await screen.findByRole('heading', {name: 'Rejected'});

    expect(screen.getByRole('button', {name: 'I have paid ₹100'})).toBeVisible();
  });

  test('does not reopen the UPI app while an attempt is unanswered', async () => {
    const {device, pressButton} = await renderOrder(UPI_FIELDS);
    await pressButton('Pay now · ₹100');
    await pressButton('Go back');

    await pressButton('Pay now · ₹100');

    expect(device.openedUrls).toHaveLength(1);
  });

  test('offers the UPI ID to copy when there is no UPI app', async () => {
    const {device, pressButton} = await renderOrder(UPI_FIELDS);
    device.isUpiAppInstalled = false;
    await pressButton('Pay now · ₹100');

    await pressButton('Copy UPI ID');

    expect(device.clipboardText).toBe('kirana@okbank');
  });
});

describe("the seller's links to the buyer", () => {
  const SELLER_FIELDS = {
    role: 'seller',
    buyerPhone: BUYER.phone,
    customer: {id: 'customer-1', balanceMinor: 84_000},
  };

  test('call dials their phone', async () => {
    const {device, pressButton} = await renderOrder(SELLER_FIELDS);

    await pressButton('Call');

    expect(device.openedUrls).toEqual(['tel:+919100000001']);
  });

  test('call copies their phone on a device without a dialler', async () => {
    const {device, platformServices, pressButton} = await renderOrder(SELLER_FIELDS);
    jest.spyOn(platformServices.urlOpener, 'openUrl').mockResolvedValue(false);

    await pressButton('Call');

    expect(device.clipboardText).toBe('+919100000001');
  });

  test('chat opens their thread', async () => {
    const {pressButton} = await renderOrder(SELLER_FIELDS);

    await pressButton('Chat');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: {storeId: STORE_ID, buyerId: BUYER.id},
    });
  });

  test('the balance opens their ledger', async () => {
    const {pressButton} = await renderOrder(SELLER_FIELDS);

    await pressButton(/₹840 due/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'CustomerLedger',
      params: {customerId: 'customer-1'},
    });
  });
});

test('a tracking ref is copied as entered', async () => {
  const {device, pressButton} = await renderOrder({courierName: 'DTDC', trackingRef: 'd 00-12/a'});

  await pressButton('Copy tracking number');

  expect(device.clipboardText).toBe('d 00-12/a');
});

test('a credit that the seller reversed shows as taken off the khata', async () => {
  await renderOrder({
    state: 'completed',
    paymentMethod: 'khata',
    hasLedgerCredit: true,
    isLedgerCreditReversed: true,
  });

  expect(screen.getByLabelText('Taken off the khata: ₹100')).toBeVisible();
});

test.each([
  ['buyer', 4000, 'Still to pay', '₹60'],
  ['seller', 12_000, 'To be returned', '₹20'],
])('the %s sees the difference when paidMinor is %i', async (role, paidMinor, label, amount) => {
  await renderOrder({...UPI_FIELDS, role, paymentStatus: 'claimed', paidMinor});

  expect(screen.getByLabelText(`${label}: ${amount}`)).toBeVisible();
});

test('a repriced line shows the price that the buyer ordered at', async () => {
  const line = buildOrderLine({originalQty: 1, originalUnit: 'kg', originalUnitPriceMinor: 9000});

  await renderOrder({state: 'priced', lines: [line]});

  expect(screen.getByText('Was ₹90 / kg')).toBeVisible();
});

test('an order from a deleted store has no action', async () => {
  await renderOrder({state: 'completed', isReadOnly: true});

  expect(screen.queryByRole('button', {name: /Pay|Order again|Chat|Visit/})).toBeNull();
});

test('a deleted buyer is named as a deleted account', async () => {
  await renderOrder({role: 'seller', state: 'completed', buyerId: null, buyerName: ''});

  expect(screen.getAllByText('Deleted account')[0]).toBeVisible();
});

test('actions are disabled offline', async () => {
  const {device} = await renderOrder({role: 'seller'});

  await act(async () => device.setOnline(false));

  expect(screen.getByRole('button', {name: 'Accept order'})).toBeDisabled();
});
