import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  connectChatUser,
  createTestThread,
  insertTestBlock,
  listTestMessages,
} from '../../../test/chatFixtures';
import {uploadTestPhoto} from '../../../test/imageFixtures';
import {waitForSocketEvent} from '../../../test/socketFixtures';
import {createTestItem} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

test('emits a message to both participants', async () => {
  const {buyer, seller} = await createTestThread(server);
  const events = [buyer, seller].map(({socket}) => waitForSocketEvent(socket, 'message:new'));

  const {message} = await buyer.sendMessage({body: ' तूर डाळ आहे का? '});

  expect(message).toMatchObject({senderId: buyer.id, sequenceNumber: 1, body: 'तूर डाळ आहे का?'});
  expect(await Promise.all(events)).toEqual([message, message]);
});

test('numbers concurrent messages without a gap', async () => {
  const {buyer, seller, thread} = await createTestThread(server);

  await Promise.all([buyer, seller, buyer, seller, buyer, seller].map(user => user.sendMessage()));

  const messages = await listTestMessages(buyer, thread.id);
  expect(messages.map(message => message.sequenceNumber)).toEqual([6, 5, 4, 3, 2, 1]);
});

test('pages back without a repeat while messages arrive', async () => {
  const {buyer, thread} = await createTestThread(server);
  const url = `/threads/${thread.id}/messages`;
  await Promise.all(['a', 'b', 'c'].map(body => buyer.sendMessage({body})));

  const firstPage = (await buyer.get(url, {limit: 2})).body;
  await buyer.sendMessage({body: 'd'});
  const lastPage = (await buyer.get(url, {limit: 2, cursor: firstPage.nextCursor})).body;

  expect(lastPage).toMatchObject({items: [{body: 'a'}], nextCursor: null});
});

test('accepts 2,000 Devanagari characters', async () => {
  const {buyer} = await createTestThread(server);

  expect((await buyer.sendMessage({body: 'क'.repeat(2000)})).message.body).toHaveLength(2000);
});

test.each([
  ['blank text', '  ', 'Please fill this in.'],
  ['2,001 characters', 'a'.repeat(2001), 'Use at most 2,000 characters.'],
  ['a NUL byte', 'a\0b', "This text has a character that can't be saved. Please type it again."],
])('refuses %s', async (_title, body, expectedMessage) => {
  const {buyer} = await createTestThread(server);

  expect((await buyer.sendMessage({body})).error.message).toBe(expectedMessage);
});

test.each(['buyer', 'seller'])("refuses the %s's message after a block", async role => {
  const chat = await createTestThread(server);
  await insertTestBlock(server, chat.seller.id, chat.buyer.id);

  expect((await chat[role].sendMessage()).error.code).toBe('USER_BLOCKED');
});

test("never sends the buyer the seller's name for that customer", async () => {
  const {buyer, seller, store, thread} = await createTestThread(server);
  const {customerId} = (await seller.get(`/threads/${thread.id}`)).body;
  await seller.patch(`/stores/${store.id}/customers/${customerId}`, {name: 'Pays late'});
  const origins = [buyer, seller].map(
    ({socket}) =>
      new Promise(resolve => socket.once('message:new', (_, origin) => resolve(origin))),
  );

  await buyer.sendMessage();

  const peerNames = (await Promise.all(origins)).map(origin => origin.peerName);
  expect(peerNames).toEqual(['Test Kirana', 'Pays late']);
});

test("messages that race the store's deletion are stored or get NOT_FOUND", async () => {
  const {buyer, seller, store, item} = await createTestThread(server);
  const sends = Array.from({length: 5}, () =>
    buyer.sendMessage({type: 'product', storeItemId: item.id}),
  );

  const deletion = await seller.delete(`/stores/${store.id}`);

  const errors = (await Promise.all(sends)).flatMap(({error}) => error ?? []);
  expect(deletion.status).toBe(204);
  expect(errors.filter(({code}) => code !== 'NOT_FOUND')).toEqual([]);
});

describe('a repeated id', () => {
  test('returns the stored message', async () => {
    const {buyer} = await createTestThread(server);
    const {message} = await buyer.sendMessage();

    expect(await buyer.sendMessage({id: message.id})).toEqual({message});
  });

  test('returns the stored photo', async () => {
    const {buyer} = await createTestThread(server);
    const input = {id: randomUUID(), type: 'photo', body: await uploadTestPhoto(buyer)};
    const {message} = await buyer.sendMessage(input);

    expect(await buyer.sendMessage(input)).toEqual({message});
  });

  test('returns the stored message after a block', async () => {
    const {buyer, seller} = await createTestThread(server);
    const {message} = await buyer.sendMessage();
    await insertTestBlock(server, seller.id, buyer.id);

    expect(await buyer.sendMessage({id: message.id})).toEqual({message});
  });

  test('stores one message when it arrives on several connections at once', async () => {
    const {buyer, thread} = await createTestThread(server);
    const id = randomUUID();
    const senders = await Promise.all(
      Array.from({length: 4}, () => connectChatUser(server, buyer, thread.id)),
    );

    const acknowledgements = await Promise.all(senders.map(sender => sender.sendMessage({id})));

    expect(acknowledgements.map(({message}) => message.sequenceNumber)).toEqual([1, 1, 1, 1]);
    expect((await buyer.sendMessage()).message.sequenceNumber).toBe(2);
  });

  test('is refused with other content', async () => {
    const {buyer} = await createTestThread(server);
    const {message} = await buyer.sendMessage();

    expect((await buyer.sendMessage({id: message.id, body: 'Other'})).error.code).toBe(
      'ID_CONFLICT',
    );
  });

  test('is refused from another user', async () => {
    const {buyer, seller} = await createTestThread(server);
    const {message} = await buyer.sendMessage();

    expect((await seller.sendMessage({id: message.id})).error.code).toBe('ID_CONFLICT');
  });
});

describe('a photo', () => {
  test('has its media URL as the body', async () => {
    const {buyer} = await createTestThread(server);
    const photoUrl = await uploadTestPhoto(buyer);

    expect((await buyer.sendMessage({type: 'photo', body: photoUrl})).message.body).toBe(photoUrl);
  });

  test('is refused when another user uploaded it', async () => {
    const {buyer, seller} = await createTestThread(server);

    const {error} = await buyer.sendMessage({type: 'photo', body: await uploadTestPhoto(seller)});

    expect(error.code).toBe('INVALID_PHOTO_URL');
  });
});

describe('a product card', () => {
  test("has the item's name in every language", async () => {
    const {buyer, store} = await createTestThread(server);
    const names = {name: 'Onion', nameHi: 'प्याज़', nameMr: 'कांदा'};
    const item = await createTestItem(server, store.id, names);

    const {message} = await buyer.sendMessage({type: 'product', storeItemId: item.id});

    expect(message.item.names).toEqual({en: 'Onion', hi: 'प्याज़', mr: 'कांदा'});
  });

  test('stays readable after the item is deleted', async () => {
    const {buyer, seller, store, item, thread} = await createTestThread(server);
    await buyer.sendMessage({type: 'product', storeItemId: item.id});

    await seller.delete(`/stores/${store.id}/items/${item.id}`);

    expect(await listTestMessages(buyer, thread.id)).toMatchObject([
      {storeItemId: null, item: {names: {en: 'Test item'}, priceMinor: 10_000}},
    ]);
  });

  test("is refused for another store's item", async () => {
    const {buyer} = await createTestThread(server);
    const {item: otherItem} = await createTestThread(server);

    const {error} = await buyer.sendMessage({type: 'product', storeItemId: otherItem.id});

    expect(error.code).toBe('MESSAGE_ITEM_NOT_FOUND');
  });
});

describe('a third user', () => {
  async function createThreadWithThirdUser() {
    const chat = await createTestThread(server);
    const thirdUser = await connectChatUser(server, await createTestUser(server), chat.thread.id);
    return {...chat, thirdUser};
  }

  test.each(['', '/messages'])('cannot read /threads/:threadId%s', async path => {
    const {thirdUser, thread} = await createThreadWithThirdUser();

    expect((await thirdUser.get(`/threads/${thread.id}${path}`)).status).toBe(404);
  });

  test("cannot open the thread by the buyer's id", async () => {
    const {thirdUser, store, buyer} = await createThreadWithThirdUser();

    const response = await thirdUser.post('/threads', {storeId: store.id, buyerId: buyer.id});

    expect(response.status).toBe(403);
  });

  test('cannot send to the thread', async () => {
    const {thirdUser} = await createThreadWithThirdUser();

    expect((await thirdUser.sendMessage()).error.code).toBe('NOT_FOUND');
  });

  test('cannot mark the thread as read', async () => {
    const {thirdUser, thread} = await createThreadWithThirdUser();

    const response = await thirdUser.post(`/threads/${thread.id}/read`, {sequenceNumber: 1});

    expect(response.status).toBe(404);
  });

  test("receives none of the thread's events", async () => {
    const {thirdUser, buyer, seller, item, thread} = await createThreadWithThirdUser();
    const eventNames = [];
    thirdUser.socket.onAny(eventName => eventNames.push(eventName));
    const deliveries = [
      waitForSocketEvent(buyer.socket, 'thread:read'),
      ...[buyer, seller].flatMap(({socket}) => [
        waitForSocketEvent(socket, 'message:new'),
        waitForSocketEvent(socket, 'proposal:update'),
      ]),
    ];

    const {message} = await buyer.sendMessage({
      type: 'proposal',
      storeItemId: item.id,
      proposedPriceMinor: 8500,
    });
    await seller.post(`/proposals/${message.id}`, {action: 'accept'});
    await seller.post(`/threads/${thread.id}/read`, {sequenceNumber: 1});
    await Promise.all(deliveries);
    // Every event has been written to its sockets, so a leaked one precedes this acknowledgement.
    await thirdUser.sendMessage();

    expect(eventNames).toEqual([]);
  });
});
