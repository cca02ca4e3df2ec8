import {describe, expect, test} from 'vitest';
import {
  COURIER_FIELDS,
  createTestOrder,
  listEventActions,
  REQUEST_LINE,
  updateRow,
} from '../../../test/orderFixtures';
import {connectSocket, waitForSocketEvent} from '../../../test/socketFixtures';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

test('a transition adds a timeline event with its role and time', async () => {
  const {seller, sendTransition} = await createTestOrder(server);
  server.clock.advanceMinutes(5);

  const {body} = await sendTransition(seller, 'accept');

  expect(body.events[1]).toEqual({
    action: 'accept',
    role: 'seller',
    state: 'accepted',
    amountMinor: null,
    requestId: null,
    createdAt: '2027-03-10T06:35:00.000Z',
  });
});

test.each([
  ['buyer', 'order:state'],
  ['seller', 'order:state'],
  ['seller', 'dashboard:tick'],
])('the %s receives %s once the transition is readable', async (role, eventName) => {
  const fixture = await createTestOrder(server);
  const socket = await connectSocket(server.url, {token: fixture[role].getAccessToken()});
  const orderAtEvent = waitForSocketEvent(socket, eventName).then(() => fixture.getOrder());

  await fixture.sendTransition(fixture.seller, 'accept');

  expect((await orderAtEvent).state).toBe('accepted');
});

test.each([
  ['an unpriced line', {lines: [REQUEST_LINE]}, 'ORDER_NOT_PRICED'],
  ['a courier order', COURIER_FIELDS, 'COURIER_FEE_NOT_SET'],
])('accept refuses %s', async (_title, fields, expectedCode) => {
  const {seller, sendTransition} = await createTestOrder(server, fields);

  expect((await sendTransition(seller, 'accept')).body.code).toBe(expectedCode);
});

test('confirm_prices refuses a total that the buyer has not seen', async () => {
  const {buyer, sendTransition} = await createTestOrder(server, {state: 'priced'});

  const response = await sendTransition(buyer, 'confirm_prices', {expectedTotalMinor: 9000});

  expect(response.body.code).toBe('TOTAL_MISMATCH');
});

test("a refusal is in the caller's language", async () => {
  const {seller, sendTransition} = await createTestOrder(server, {lines: [REQUEST_LINE]});

  const response = await sendTransition(seller.withLanguage('mr'), 'accept');

  expect(response.body.message).toBe('या ऑर्डरमधील काही वस्तूंचा भाव अजून लावलेला नाही.');
});

describe('dispatch', () => {
  test('stores the courier and the tracking ref as entered', async () => {
    const {seller, sendTransition, getOrder} = await createTestOrder(server, {state: 'ready'});
    const courier = {courierName: 'India Post', trackingRef: 'ee 1234/<b>IN'};

    await sendTransition(seller, 'dispatch', courier);

    expect(await getOrder()).toMatchObject(courier);
  });

  test.each([
    {courierName: 'DTDC'},
    {courierName: 'DTDC', trackingRef: '  '},
    {trackingRef: 'D123'},
    {courierName: 'Unlisted Express', trackingRef: 'D123'},
  ])('returns 400 for %j', async body => {
    const {seller, sendTransition} = await createTestOrder(server, {state: 'ready'});

    expect((await sendTransition(seller, 'dispatch', body)).status).toBe(400);
  });

  test('refuses a pickup order', async () => {
    const {seller, sendTransition} = await createTestOrder(server, {
      state: 'ready',
      fulfilment: 'pickup',
    });

    expect((await sendTransition(seller, 'dispatch')).body.code).toBe('NOT_A_DELIVERY_ORDER');
  });
});

describe('a khata order', () => {
  test.each([
    ['placed', 0],
    ['priced', 0],
    ['accepted', 10_000],
    ['completed', 10_000],
    ['cancelled', 0],
    ['rejected', 0],
    ['returned', 0],
  ])('in state %s leaves a balance of %i', async (state, expectedMinor) => {
    const {getBalanceMinor} = await createTestOrder(server, {state, paymentMethod: 'khata'});

    expect(await getBalanceMinor()).toBe(expectedMinor);
  });

  test('is credited when the buyer confirms its prices', async () => {
    const {buyer, sendTransition, getBalanceMinor} = await createTestOrder(server, {
      state: 'priced',
      paymentMethod: 'khata',
    });

    await sendTransition(buyer, 'confirm_prices', {expectedTotalMinor: 10_000});

    expect(await getBalanceMinor()).toBe(10_000);
  });

  test('cannot be confirmed once the store has stopped giving credit', async () => {
    const {buyer, store, sendTransition} = await createTestOrder(server, {
      state: 'priced',
      paymentMethod: 'khata',
    });
    await updateRow(server, 'stores', store.id, {creditAllowed: false});

    const response = await sendTransition(buyer, 'confirm_prices', {expectedTotalMinor: 10_000});

    expect(response.body.code).toBe('CREDIT_NOT_ALLOWED');
  });

  test('cannot be confirmed when its new total exceeds the credit limit', async () => {
    const {buyer, seller, store, order, sendTransition} = await createTestOrder(server, {
      paymentMethod: 'khata',
    });
    const [customer] = (await seller.get(`/stores/${store.id}/customers`)).body.items;
    await updateRow(server, 'customers', customer.id, {creditLimitMinor: 15_000});
    await sendTransition(seller, 'set_prices', {lines: [{id: order.lines[0].id, qty: 2}]});

    const response = await sendTransition(buyer, 'confirm_prices', {expectedTotalMinor: 20_000});

    expect(response.body.code).toBe('CREDIT_LIMIT_EXCEEDED');
  });
});

describe('complete with a payment', () => {
  const PART_PAYMENT = {paidMinor: 4000, shouldChargeToLedger: true};

  test('credits the unpaid part', async () => {
    const {seller, sendTransition, getBalanceMinor} = await createTestOrder(server, {
      state: 'ready',
    });

    await sendTransition(seller, 'complete', PART_PAYMENT);

    expect(await getBalanceMinor()).toBe(6000);
  });

  test('adds a timeline event for each step', async () => {
    const {seller, sendTransition} = await createTestOrder(server, {state: 'ready'});

    const {body} = await sendTransition(seller, 'complete', PART_PAYMENT);

    expect(listEventActions(body).slice(-3)).toEqual(['complete', 'confirm', 'charge_to_ledger']);
  });

  test('changes nothing when its last step is refused', async () => {
    const {seller, sendTransition, getOrder} = await createTestOrder(server, {state: 'ready'});
    const expectedOrder = await getOrder();

    await sendTransition(seller, 'complete', {paidMinor: 10_000, shouldChargeToLedger: true});

    expect(await getOrder()).toEqual(expectedOrder);
  });

  test('does not put a claimed payment on khata', async () => {
    const {buyer, seller, sendTransition, sendPayment} = await createTestOrder(server, {
      state: 'ready',
      paymentMethod: 'upi',
    });
    await sendPayment(buyer, 'claim', {paidMinor: 10_000});

    const response = await sendTransition(seller, 'complete', {shouldChargeToLedger: true});

    expect(response.body.code).toBe('CLAIM_UNANSWERED');
  });
});
