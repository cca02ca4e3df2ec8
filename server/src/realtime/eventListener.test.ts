import {expect, test} from 'vitest';
import {connectChatUser, createTestThread} from '../../test/chatFixtures';
import {connectSocket, waitForSocketEvent} from '../../test/socketFixtures';
import {setUpTestServer} from '../../test/testServer';
import {createTestUser} from '../../test/userFixtures';

const RATE_LIMIT = 50;

const server = setUpTestServer({RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT)});

test('refuses a handshake with an expired token', async () => {
  const token = (await createTestUser(server)).getAccessToken();
  server.clock.advanceMinutes(15);

  await expect(connectSocket(server.url, {token})).rejects.toMatchObject({
    data: {code: 'UNAUTHENTICATED'},
  });
});

test('refuses an event past the rate limit', async () => {
  const {buyer} = await createTestThread(server);
  await Promise.all(Array.from({length: RATE_LIMIT}, () => buyer.get('/me')));

  expect((await buyer.sendMessage()).error.code).toBe('RATE_LIMITED');
});

test('counts events towards the rate limit of REST requests', async () => {
  const {buyer} = await createTestThread(server);
  await Promise.all(Array.from({length: RATE_LIMIT}, () => buyer.sendMessage()));

  expect((await buyer.get('/me')).status).toBe(429);
});

test('refuses an event from a revoked session whose socket is still open', async () => {
  const {buyer} = await createTestThread(server);
  await server.database.deleteFrom('sessions').where('userId', '=', buyer.id).execute();

  expect((await buyer.sendMessage()).error.code).toBe('UNAUTHENTICATED');
});

test('stores pipelined events in the order sent', async () => {
  const {buyer} = await createTestThread(server);

  const acknowledgements = await Promise.all(Array.from({length: 8}, () => buyer.sendMessage()));

  expect(acknowledgements.map(({message}) => message.sequenceNumber)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8,
  ]);
});

test("translates an error into the handshake's language", async () => {
  const {buyer} = await createTestThread(server);
  const sender = await connectChatUser(server, buyer, crypto.randomUUID(), {language: 'mr'});

  expect((await sender.sendMessage()).error.message).toMatch(/^\p{Script=Devanagari}/u);
});

test.each([null, 'text', 7, [], {}])('acknowledges the payload %j as invalid', async payload => {
  const {buyer} = await createTestThread(server);

  const {error} = await buyer.socket.emitWithAck('message:send', payload);

  expect(error.code).toBe('INVALID_INPUT');
});

test('handles an event that requests no acknowledgement', async () => {
  const {buyer, seller, thread} = await createTestThread(server);
  const delivery = waitForSocketEvent(seller.socket, 'message:new');

  buyer.socket.emit('message:send', {
    id: crypto.randomUUID(),
    threadId: thread.id,
    type: 'text',
    body: 'Namaste',
  });

  expect((await delivery).body).toBe('Namaste');
});
