import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {connectChatUser, createTestThread, insertTestBlock} from '../../../test/chatFixtures';
import {waitForSocketEvent} from '../../../test/socketFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {deleteMessage} from './messages.service';

const server = setUpTestServer();

async function getThread(user, threadId) {
  return (await user.get(`/threads/${threadId}`)).body;
}

function markRead(user, threadId, sequenceNumber) {
  return user.post(`/threads/${threadId}/read`, {sequenceNumber});
}

function updateCustomer(buyerId, columns) {
  return server.database
    .updateTable('customers')
    .set(columns)
    .where('buyerId', '=', buyerId)
    .returning('id')
    .executeTakeFirstOrThrow();
}

describe('opening a thread', () => {
  test("makes the buyer a customer without sharing the buyer's phone", async () => {
    const {seller, buyer, store} = await createTestThread(server);

    const {body} = await seller.get(`/stores/${store.id}/customers`);

    expect(body.items).toMatchObject([{buyerId: buyer.id, phone: null}]);
  });

  test('concurrently creates one thread', async () => {
    const {store} = await createTestStore(server);
    const buyer = await createTestUser(server);

    const responses = await Promise.all(
      Array.from({length: 5}, () => buyer.post('/threads', {storeId: store.id})),
    );

    expect([...new Set(responses.map(({body}) => body.id))]).toEqual([expect.any(String)]);
  });

  test("returns the buyer's thread to the seller", async () => {
    const {seller, buyer, store, thread} = await createTestThread(server, {name: 'Asha'});

    const {body} = await seller.post('/threads', {storeId: store.id, buyerId: buyer.id});

    expect(body).toMatchObject({id: thread.id, role: 'seller', peerName: 'Asha'});
  });

  test('returns 404 to a seller when the user is not a customer', async () => {
    const {seller, store} = await createTestStore(server);
    const otherUser = await createTestUser(server);

    const response = await seller.post('/threads', {storeId: store.id, buyerId: otherUser.id});

    expect(response.status).toBe(404);
  });

  test("is refused with one's own store", async () => {
    const {seller, store} = await createTestStore(server);

    expect((await seller.post('/threads', {storeId: store.id})).body.code).toBe('OWN_STORE_CHAT');
  });

  test('is refused for a blocked buyer', async () => {
    const {seller, store} = await createTestStore(server);
    const buyer = await createTestUser(server);
    await insertTestBlock(server, seller.id, buyer.id);

    expect((await buyer.post('/threads', {storeId: store.id})).body.code).toBe('USER_BLOCKED');
  });

  test('reports a block only to the user who made it', async () => {
    const {seller, buyer, thread} = await createTestThread(server);
    await insertTestBlock(server, seller.id, buyer.id);

    expect((await getThread(seller, thread.id)).hasBlockedPeer).toBe(true);
    expect((await getThread(buyer, thread.id)).hasBlockedPeer).toBe(false);
  });
});

describe('the thread list', () => {
  test('omits a thread without messages', async () => {
    const {seller} = await createTestThread(server);

    expect((await seller.get('/threads')).body.items).toEqual([]);
  });

  test('has the last message and the unread count', async () => {
    const {seller, buyer} = await createTestThread(server);
    await buyer.sendMessage({body: 'First'});
    await buyer.sendMessage({body: 'Second'});

    expect((await seller.get('/threads')).body.items).toMatchObject([
      {unreadCount: 2, lastMessage: {body: 'Second'}},
    ]);
  });

  test('filters by role', async () => {
    const {seller, buyer} = await createTestThread(server);
    await buyer.sendMessage();

    expect((await seller.get('/threads', {role: 'seller'})).body.items).toHaveLength(1);
    expect((await seller.get('/threads', {role: 'buyer'})).body.items).toHaveLength(0);
  });

  test('pages from the latest thread to the oldest', async () => {
    const {seller, store} = await createTestStore(server);
    for (const name of ['Asha', 'Bina', 'Chetan']) {
      const buyer = await createTestUser(server, {name});
      const {body: thread} = await buyer.post('/threads', {storeId: store.id});
      await (await connectChatUser(server, buyer, thread.id)).sendMessage();
      server.clock.advanceMinutes(1);
    }

    const firstPage = (await seller.get('/threads', {limit: 2})).body;
    const lastPage = (await seller.get('/threads', {cursor: firstPage.nextCursor})).body;

    const names = [...firstPage.items, ...lastPage.items].map(thread => thread.peerName);
    expect(names).toEqual(['Chetan', 'Bina', 'Asha']);
  });

  test('returns 400 for a cursor whose time is out of range', async () => {
    const user = await createTestUser(server);
    const cursor = Buffer.from(JSON.stringify([9e15, randomUUID()])).toString('base64url');

    expect((await user.get('/threads', {cursor})).status).toBe(400);
  });

  test("omits a hidden store's thread", async () => {
    const {buyer, store} = await createTestThread(server);
    await buyer.sendMessage();
    await server.database
      .updateTable('stores')
      .set({hiddenAt: server.clock.getTimestamp()})
      .where('id', '=', store.id)
      .execute();

    expect((await buyer.get('/threads')).body.items).toEqual([]);
  });
});

describe('a read mark', () => {
  async function createUnreadThread() {
    const chat = await createTestThread(server);
    const {message} = await chat.buyer.sendMessage();
    await chat.buyer.sendMessage();
    await chat.seller.sendMessage();
    return {...chat, message};
  }

  test("leaves the peer's later messages unread", async () => {
    const {seller, thread} = await createUnreadThread();

    await markRead(seller, thread.id, 1);

    expect((await getThread(seller, thread.id)).unreadCount).toBe(1);
  });

  test('reaches the peer as thread:read', async () => {
    const {seller, buyer, store, thread} = await createUnreadThread();
    const event = waitForSocketEvent(buyer.socket, 'thread:read');

    await markRead(seller, thread.id, 2);

    expect(await event).toEqual({storeId: store.id, buyerId: buyer.id, sequenceNumber: 2});
  });

  test('never moves back', async () => {
    const {seller, buyer, thread} = await createUnreadThread();

    await markRead(seller, thread.id, 2);
    await markRead(seller, thread.id, 1);

    expect((await getThread(buyer, thread.id)).peerReadSequenceNumber).toBe(2);
  });

  test('stops at the last message', async () => {
    const {seller, buyer, thread} = await createUnreadThread();

    await markRead(seller, thread.id, 1000);

    expect((await getThread(buyer, thread.id)).peerReadSequenceNumber).toBe(3);
  });

  test('is not needed for a message that the operator removed', async () => {
    const {seller, thread, message} = await createUnreadThread();

    await deleteMessage(server.database, message.id);

    expect((await getThread(seller, thread.id)).unreadCount).toBe(1);
  });
});

describe('a reminder', () => {
  async function createDebt(balanceMinor, buyerColumns) {
    const chat = await createTestThread(server, buyerColumns);
    const customer = await updateCustomer(chat.buyer.id, {
      balanceMinor,
      dueSince: balanceMinor > 0 ? server.clock.getTimestamp() : null,
    });
    return {...chat, input: {id: randomUUID(), storeId: chat.store.id, customerId: customer.id}};
  }

  test("states the balance in the buyer's language", async () => {
    const {seller, input} = await createDebt(12_345_650, {language: 'mr'});

    const {body} = await seller.post('/reminders', input);

    expect(body.lastMessage.body).toContain('Test Kirana येथे तुमची ₹1,23,456.50 उधारी बाकी आहे');
  });

  test('is sent once when it is retried after the balance changed', async () => {
    const {seller, buyer, input} = await createDebt(30_000);
    await seller.post('/reminders', input);
    await updateCustomer(buyer.id, {balanceMinor: 10_000});

    const {body} = await seller.post('/reminders', input);

    expect(body.lastMessage.sequenceNumber).toBe(1);
  });

  test.each([0, -5000])('is refused for balanceMinor %i', async balanceMinor => {
    const {seller, input} = await createDebt(balanceMinor);

    expect((await seller.post('/reminders', input)).body.code).toBe('NO_BALANCE_DUE');
  });

  test("returns 403 to anyone but the store's owner", async () => {
    const {buyer, input} = await createDebt(30_000);

    expect((await buyer.post('/reminders', input)).status).toBe(403);
  });

  test("returns 404 for another store's customer", async () => {
    const {input} = await createDebt(30_000);
    const {seller, store} = await createTestStore(server);

    expect((await seller.post('/reminders', {...input, storeId: store.id})).status).toBe(404);
  });
});
