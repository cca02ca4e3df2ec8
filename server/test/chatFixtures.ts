import {randomUUID} from 'node:crypto';
import {connectSocket} from './socketFixtures';
import {createTestItem, createTestStore} from './storeFixtures';
import {createTestUser} from './userFixtures';

/** `user` with a connected `socket`, and `sendMessage`, which resolves to the acknowledgement. */
export async function connectChatUser(server, user, threadId, auth = {}) {
  const socket = await connectSocket(server.url, {token: user.getAccessToken(), ...auth});
  const sendMessage = (fields = {}) =>
    socket.emitWithAck('message:send', {
      id: randomUUID(),
      threadId,
      ...(fields.type ? {} : {type: 'text', body: 'Namaste'}),
      ...fields,
    });
  return {...user, socket, sendMessage};
}

/** A thread whose buyer and seller are connected, at a store with an item at ₹100 a kg. */
export async function createTestThread(server, buyerColumns = {}) {
  const {seller, store} = await createTestStore(server);
  const buyer = await createTestUser(server, buyerColumns);
  const {body: thread} = await buyer.post('/threads', {storeId: store.id});
  return {
    store,
    thread,
    item: await createTestItem(server, store.id),
    buyer: await connectChatUser(server, buyer, thread.id),
    seller: await connectChatUser(server, seller, thread.id),
  };
}

export async function listTestMessages(user, threadId) {
  return (await user.get(`/threads/${threadId}/messages`, {limit: 100})).body.items;
}

export function insertTestBlock(server, blockerId, blockedId) {
  return server.database
    .insertInto('userBlocks')
    .values({blockerId, blockedId, createdAt: server.clock.getTimestamp()})
    .execute();
}
