import {expect, test} from 'vitest';
import {createLedgerClient} from '../../../test/ledgerFixtures';
import {createTestOrder, REQUEST_LINE, updateRow} from '../../../test/orderFixtures';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

async function createClaimedOrder(paidMinor) {
  const fixture = await createTestOrder(server, {paymentMethod: 'upi'});
  await fixture.sendPayment(fixture.buyer, 'claim', {paidMinor});
  return fixture;
}

test('a claim keeps its own amount after the order was repriced', async () => {
  const {buyer, seller, order, sendTransition, sendPayment} = await createTestOrder(server, {
    paymentMethod: 'upi',
  });
  await sendTransition(seller, 'set_prices', {lines: [{id: order.lines[0].id, qty: 1.2}]});

  const {body} = await sendPayment(buyer, 'claim', {paidMinor: 10_000});

  expect(body).toMatchObject({paymentStatus: 'claimed', paidMinor: 10_000, totalMinor: 12_000});
});

test.each([undefined, 0, -5, 10.5, 1_00_00_000_01])(
  'claim refuses paidMinor %s',
  async paidMinor => {
    const {buyer, sendPayment} = await createTestOrder(server, {paymentMethod: 'upi'});

    expect((await sendPayment(buyer, 'claim', {paidMinor})).status).toBe(400);
  },
);

test('confirm defaults to the claim', async () => {
  const {seller, sendPayment} = await createClaimedOrder(8000);

  const {body} = await sendPayment(seller, 'confirm');

  expect(body).toMatchObject({paymentStatus: 'confirmed', paidMinor: 8000});
});

test('confirm defaults to the total once the claim is disputed', async () => {
  const {seller, sendPayment} = await createClaimedOrder(8000);
  await sendPayment(seller, 'dispute');

  expect((await sendPayment(seller, 'confirm')).body.paidMinor).toBe(10_000);
});

test('a second confirm replaces the amount', async () => {
  const {seller, sendPayment} = await createTestOrder(server);
  await sendPayment(seller, 'confirm', {paidMinor: 4000});

  expect((await sendPayment(seller, 'confirm', {paidMinor: 7000})).body.paidMinor).toBe(7000);
});

test('dispute clears the claim', async () => {
  const {seller, sendPayment} = await createClaimedOrder(10_000);

  const {body} = await sendPayment(seller, 'dispute');

  expect(body).toMatchObject({paymentStatus: 'unpaid', paidMinor: 0});
});

test('an unconfirmed claim on a rejected order is not a refund due', async () => {
  const {seller, sendTransition} = await createClaimedOrder(10_000);

  expect((await sendTransition(seller, 'reject')).body.isRefundDue).toBe(false);
});

test('rejecting a paid order makes a refund due', async () => {
  const {seller, sendTransition, sendPayment} = await createClaimedOrder(10_000);
  await sendPayment(seller, 'confirm');

  expect((await sendTransition(seller, 'reject')).body.isRefundDue).toBe(true);
});

test.each([
  {state: 'accepted', paidMinor: 10_000, amountMinor: 2000},
  {state: 'cancelled', paidMinor: 0, amountMinor: 12_000},
])(
  'refund returns $amountMinor of 12000 in state $state',
  async ({state, paidMinor, amountMinor}) => {
    const {seller, sendPayment} = await createTestOrder(server, {state});
    await sendPayment(seller, 'confirm', {paidMinor: 12_000});

    const {body} = await sendPayment(seller, 'refund');

    expect(body).toMatchObject({paidMinor, isRefundDue: false});
    expect(body.events.at(-1)).toMatchObject({action: 'refund', amountMinor});
  },
);

test('change_method to UPI reveals the UPI ID', async () => {
  const {buyer, sendPayment} = await createTestOrder(server);

  const {body} = await sendPayment(buyer, 'change_method', {paymentMethod: 'upi'});

  expect(body).toMatchObject({paymentMethod: 'upi', upiId: 'kirana@okbank'});
});

test('change_method refuses UPI at a store without a UPI ID', async () => {
  const {buyer, store, sendPayment} = await createTestOrder(server);
  await updateRow(server, 'stores', store.id, {upiId: null});

  const response = await sendPayment(buyer, 'change_method', {paymentMethod: 'upi'});

  expect(response.body.code).toBe('UPI_NOT_OFFERED');
});

test('change_method refuses khata', async () => {
  const {buyer, sendPayment} = await createTestOrder(server);

  expect((await sendPayment(buyer, 'change_method', {paymentMethod: 'khata'})).status).toBe(400);
});

test('charge_to_ledger credits the unpaid part, even where checkout offers no khata', async () => {
  const {seller, store, sendPayment, getBalanceMinor} = await createTestOrder(server, {
    state: 'completed',
  });
  await updateRow(server, 'stores', store.id, {creditAllowed: false});
  await sendPayment(seller, 'confirm', {paidMinor: 2500});

  await sendPayment(seller, 'charge_to_ledger');

  expect(await getBalanceMinor()).toBe(7500);
});

test('a second charge_to_ledger is refused', async () => {
  const {seller, sendPayment} = await createTestOrder(server, {state: 'completed'});
  await sendPayment(seller, 'charge_to_ledger');

  expect((await sendPayment(seller, 'charge_to_ledger')).body.code).toBe('ORDER_ON_LEDGER');
});

test.each([
  ['claim', 'buyer', {paidMinor: 100}],
  ['change_method', 'buyer', {paymentMethod: 'cash'}],
  ['confirm', 'seller', {}],
  ['dispute', 'seller', {}],
  ['refund', 'seller', {}],
  ['charge_to_ledger', 'seller', {}],
])('%s is refused while a line is unpriced', async (action, role, body) => {
  const fixture = await createTestOrder(server, {paymentMethod: 'upi', lines: [REQUEST_LINE]});

  const response = await fixture.sendPayment(fixture[role], action, body);

  expect(response.body.code).toBe('ORDER_NOT_PRICED');
});

test.each([
  ['seller', {id: expect.any(String), balanceMinor: 10_000}],
  ['buyer', null],
])(
  "a khata order's customer record is returned only to the seller: %s",
  async (role, expectedCustomer) => {
    const fixture = await createTestOrder(server, {state: 'accepted', paymentMethod: 'khata'});

    expect((await fixture.getOrder(fixture[role])).customer).toEqual(expectedCustomer);
  },
);

test('an order shows that the seller reversed its ledger credit', async () => {
  const {seller, store, getOrder} = await createTestOrder(server, {
    state: 'accepted',
    paymentMethod: 'khata',
  });
  const ledger = createLedgerClient(seller, store.id, (await getOrder(seller)).customer.id);
  const [credit] = await ledger.listEntries();

  await ledger.reverseEntry(credit.id);

  expect((await getOrder()).isLedgerCreditReversed).toBe(true);
});
