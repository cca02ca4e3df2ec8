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

describe('a repeated requestId', () => {
  test('succeeds each time, also concurrently', async () => {
    const {seller, sendTransition} = await createTestOrder(server, {paymentMethod: 'khata'});
    const body = {requestId: randomUUID()};

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendTransition(seller, 'accept', body)),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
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
