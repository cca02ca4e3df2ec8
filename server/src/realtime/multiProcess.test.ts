import {sql} from 'kysely';
import {expect, onTestFinished, test, vi} from 'vitest';
import {messageQueued, selectUnsentMessageCount} from '../../../src/features/outboxSlice';
import {createReduxStore} from '../../../src/features/reduxStore';
import {startSession} from '../../../src/features/sessionThunks';
import {chatApi} from '../../../src/services/chatApi';
import {startRealtimeSession} from '../../../src/sync/realtimeSession';
import {startApiProcess} from '../../test/apiProcess';
import {createTestThread} from '../../test/chatFixtures';
import {startFaultInjectingProxy} from '../../test/faultInjectingProxy';
import {waitForSocketEvent} from '../../test/socketFixtures';
import {setUpTestServer} from '../../test/testServer';

const server = setUpTestServer({RATE_LIMIT_PER_MINUTE: '100000'});

// The app's tests cover the real delays, which here would be most of the test's duration.
vi.mock('../../../src/sync/backoff', () => ({getBackoffDelayMs: () => 10}));

// Guards against a hang only.
const WAIT_OPTIONS = {timeout: 300_000};

const EMPTY_STORAGE = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
  getAllKeys: async () => [],
};

/** The app's own data layer, signed in as `user` with `threadId` open. */
async function startClient(user, apiUrl, threadId) {
  const {reduxStore, persistor} = createReduxStore(
    {
      keyValueStorage: EMPTY_STORAGE,
      secureStorage: EMPTY_STORAGE,
      fileStorage: {deleteAllFiles: async () => {}},
      crashReporter: {
        reportError: error => {
          throw error;
        },
      },
    },
    {apiUrl},
  );
  await vi.waitUntil(() => persistor.getState().bootstrapped, WAIT_OPTIONS);
  const {dispatch, getState} = reduxStore;
  await dispatch(
    startSession({
      user: {id: user.id},
      accessToken: user.getAccessToken(),
      refreshToken: user.refreshToken,
    }),
  );
  onTestFinished(startRealtimeSession(reduxStore, 'en').stopSession);

  const {getMessageHistory, loadOlderMessages} = chatApi.endpoints;
  const getHistory = () => getMessageHistory.select(threadId)(getState()).data;
  dispatch(getMessageHistory.initiate(threadId));

  /** Waits for `messageCount` messages, pages back to the first, and returns their texts. */
  async function readThread(messageCount) {
    await vi.waitUntil(() => selectUnsentMessageCount(getState()) === 0, WAIT_OPTIONS);
    await vi.waitUntil(() => getHistory()?.syncedSequenceNumber >= messageCount, WAIT_OPTIONS);
    while (getHistory().nextCursor) {
      await dispatch(loadOlderMessages.initiate({threadId, cursor: getHistory().nextCursor}));
    }
    return getHistory()
      .items.map(message => message.body)
      .reverse();
  }
  return {dispatch, readThread};
}

function generateTexts(prefix, count) {
  return Array.from({length: count}, (_, index) => `${prefix} ${index}`);
}

test(
  '500 messages arrive once and in order across two processes with dropped connections',
  WAIT_OPTIONS,
  async () => {
    const {thread, buyer, seller} = await createTestThread(server);
    const proxies = [
      await startFaultInjectingProxy(server.url, 1),
      await startFaultInjectingProxy(await startApiProcess(server), 2),
    ];
    const buyerClient = await startClient(buyer, proxies[0].url, thread.id);
    const sellerClient = await startClient(seller, proxies[1].url, thread.id);
    const buyerTexts = generateTexts('buyer', 250);
    const sellerTexts = generateTexts('seller', 250);

    buyerTexts.forEach(body => buyerClient.dispatch(messageQueued(thread, {type: 'text', body})));
    sellerTexts.forEach(body => sellerClient.dispatch(messageQueued(thread, {type: 'text', body})));
    const displayedTexts = await buyerClient.readThread(500);

    expect(displayedTexts.filter(text => text.startsWith('buyer'))).toEqual(buyerTexts);
    expect(displayedTexts.filter(text => text.startsWith('seller'))).toEqual(sellerTexts);
    expect(await sellerClient.readThread(500)).toEqual(displayedTexts);
    expect(Math.min(...proxies.map(proxy => proxy.dropCount))).toBeGreaterThan(10);
  },
);

test('a process that lost its LISTEN connection makes its clients reconnect', async () => {
  const {buyer} = await createTestThread(server);
  const disconnection = waitForSocketEvent(buyer.socket, 'disconnect');

  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %'
  `.execute(server.database);

  expect(await disconnection).toBe('transport close');
});
