import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createTestOrder, listEventActions} from '../../../test/orderFixtures';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

describe('racing actions', {repeats: 5}, () => {
  test('accept and cancel leave a cancelled khata order and no balance', async () => {
    const {buyer, seller, sendTransition, getOrder, getBalanceMinor} = await createTestOrder(
      server,
      {paymentMethod: 'khata'},
    );

    await Promise.all([sendTransition(seller, 'accept'), sendTransition(buyer, 'cancel')]);

    expect([(await getOrder()).state, await getBalanceMinor()]).toEqual(['cancelled', 0]);
  });

  test('only one of mark_ready and cancel succeeds', async () => {
    const {buyer, seller, sendTransition} = await createTestOrder(server, {state: 'accepted'});

    const responses = await Promise.all([
      sendTransition(seller, 'mark_ready'),
      sendTransition(buyer, 'cancel'),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test('accept and change_method never credit a cash order', async () => {
    const {buyer, seller, sendTransition, sendPayment, getOrder, getBalanceMinor} =
      await createTestOrder(server, {paymentMethod: 'khata'});

    await Promise.all([
      sendTransition(seller, 'accept'),
      sendPayment(buyer, 'change_method', {paymentMethod: 'cash'}),
    ]);

    expect([(await getOrder()).paymentMethod, await getBalanceMinor()]).toBeOneOf([
      ['khata', 10_000],
      ['cash', 0],
    ]);
  });
});

describe('an action from an outdated screen', () => {
  test('records no refund larger than the seller saw', async () => {
    const {buyer, seller, sendTransition, sendPayment} = await createTestOrder(server);
    await sendPayment(seller, 'confirm', {paidMinor: 12_000});
    await sendTransition(buyer, 'cancel');

    const response = await sendPayment(seller, 'refund', {expectedDueMinor: -2000});

    expect(response.body.code).toBe('AMOUNT_DUE_MISMATCH');
  });

  test('does not replace an unseen claim with a ledger credit', async () => {
    const {buyer, seller, sendTransition, sendPayment, getOrder} = await createTestOrder(server, {
      state: 'ready',
      paymentMethod: 'upi',
    });
    await sendPayment(buyer, 'claim', {paidMinor: 10_000});

    await sendTransition(seller, 'complete', {
      paidMinor: 4000,
      shouldChargeToLedger: true,
      expectedDueMinor: 10_000,
    });

    expect(await getOrder()).toMatchObject({paymentStatus: 'claimed', hasLedgerCredit: false});
  });
});

test('a timeline event has the requestId that caused it', async () => {
  const {seller, sendTransition} = await createTestOrder(server);
  const requestId = randomUUID();

  const response = await sendTransition(seller, 'accept', {requestId});

  expect(response.body.events.at(-1).requestId).toBe(requestId);
});

describe('a repeated requestId', () => {
  test('succeeds each time, also concurrently', async () => {
    const {seller, sendTransition} = await createTestOrder(server, {paymentMethod: 'khata'});
    const body = {requestId: randomUUID()};

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendTransition(seller, 'accept', body)),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  });

  test('succeeds although its first attempt changed the amount due', async () => {
    const {seller, sendPayment} = await createTestOrder(server);
    const body = {requestId: randomUUID(), paidMinor: 4000, expectedDueMinor: 10_000};
    await sendPayment(seller, 'confirm', body);

    expect((await sendPayment(seller, 'confirm', body)).body.paidMinor).toBe(4000);
  });

  test('adds no second timeline event', async () => {
    const {seller, sendTransition} = await createTestOrder(server);
    const body = {requestId: randomUUID()};
    await sendTransition(seller, 'set_prices', body);

    const response = await sendTransition(seller, 'set_prices', body);

    expect(listEventActions(response.body)).toEqual(['place', 'set_prices']);
  });

  test('does not undo a later action', async () => {
    const {buyer, seller, sendPayment} = await createTestOrder(server, {paymentMethod: 'upi'});
    const body = {requestId: randomUUID()};
    await sendPayment(seller, 'dispute', body);
    await sendPayment(buyer, 'claim', {paidMinor: 10_000});

    const response = await sendPayment(seller, 'dispute', body);

    expect(response.body.paymentStatus).toBe('claimed');
  });

  test('with other content is a new request', async () => {
    const {seller, sendPayment} = await createTestOrder(server);
    const requestId = randomUUID();
    await sendPayment(seller, 'confirm', {requestId, paidMinor: 4000});

    const response = await sendPayment(seller, 'confirm', {requestId, paidMinor: 5000});

    expect(response.body.paidMinor).toBe(5000);
  });
});
