import {createFakePlatformServices, FAKE_IMAGE} from '../../dev/fakes/fakePlatformServices';
import {buildMessage, THREAD, THREAD_KEY} from '../../dev/testing/chatFixtures';
import {buildErrorResponse, installFakeApi, NETWORK_FAILURE} from '../../dev/testing/fakeApi';
import {FakeSocketServer} from '../../dev/testing/fakeSocketServer';
import {BUYER, TEST_SETTINGS} from '../../dev/testing/renderApp';
import {messageQueued, selectOutboxEntries} from '../features/outboxSlice';
import {createReduxStore} from '../features/reduxStore';
import {startSession} from '../features/sessionThunks';
import {startRealtimeSession} from './realtimeSession';

const PHOTO_URL = 'https://api.invalid/media/photo.jpg';

function confirmMessage({id, body}) {
  return {message: buildMessage(1, {id, body})};
}

/** A signed-in data layer whose socket has not yet connected. */
async function createOutbox(routes = {}) {
  const api = installFakeApi({'POST /threads': THREAD, 'POST /media': {url: PHOTO_URL}, ...routes});
  const platformServices = createFakePlatformServices();
  const socketServer = new FakeSocketServer();
  socketServer.acknowledgeMessage = jest.fn(confirmMessage);
  const {reduxStore} = createReduxStore(platformServices, TEST_SETTINGS, socketServer.createSocket);
  await jest.advanceTimersByTimeAsync(0);
  const {dispatch, getState} = reduxStore;
  await dispatch(startSession({user: BUYER, accessToken: 'access-1', refreshToken: 'refresh-1'}));
  startRealtimeSession(reduxStore, 'en');

  return {
    api,
    dispatch,
    socketServer,
    device: platformServices.device,
    getEntries: () => selectOutboxEntries(getState()),
    getSentBodies: () => socketServer.sentMessages.map(input => input.body),
    queueTexts: (...bodies) =>
      bodies.forEach(body => dispatch(messageQueued(THREAD_KEY, {type: 'text', body}))),
    queuePhoto: async () => {
      const photoFile = await platformServices.fileStorage.persistFile(FAKE_IMAGE);
      dispatch(messageQueued(THREAD_KEY, {type: 'photo', photoFile}));
    },
    connectForOneMinute: () => {
      socketServer.acceptHandshake();
      return jest.advanceTimersByTimeAsync(60_000);
    },
  };
}

test('sends texts and photos in the order queued', async () => {
  const outbox = await createOutbox();
  outbox.queueTexts('first');
  await outbox.queuePhoto();
  outbox.queueTexts('last');

  await outbox.connectForOneMinute();

  expect(outbox.getSentBodies()).toEqual(['first', PHOTO_URL, 'last']);
});

test("deletes a photo's file once it is sent", async () => {
  const outbox = await createOutbox();
  await outbox.queuePhoto();

  await outbox.connectForOneMinute();

  expect(outbox.device.persistedFileUris.size).toBe(0);
});

test('repeats the same id and photo URL after a lost acknowledgement', async () => {
  const outbox = await createOutbox();
  outbox.socketServer.acknowledgeMessage.mockReturnValueOnce(undefined);
  await outbox.queuePhoto();

  await outbox.connectForOneMinute();
  await outbox.connectForOneMinute();

  const [firstAttempt, secondAttempt] = outbox.socketServer.sentMessages;
  expect(secondAttempt).toEqual(firstAttempt);
  expect(outbox.api.getRequests('POST /media')).toHaveLength(1);
});

test('reconnects when an acknowledgement times out', async () => {
  const outbox = await createOutbox();
  outbox.socketServer.acknowledgeMessage.mockReturnValueOnce(undefined);
  outbox.queueTexts('first');

  await outbox.connectForOneMinute();

  expect(outbox.socketServer.handshakes).toHaveLength(2);
});

test('marks a refused message as failed and sends the rest', async () => {
  const outbox = await createOutbox();
  outbox.socketServer.acknowledgeMessage.mockReturnValueOnce({error: {code: 'NOT_FOUND'}});
  outbox.queueTexts('refused', 'next');

  await outbox.connectForOneMinute();

  expect(outbox.getEntries()).toMatchObject([{body: 'refused', failure: {code: 'NOT_FOUND'}}]);
});

test.each(['RATE_LIMITED', 'DATABASE_UNAVAILABLE'])('retries in order after %s', async code => {
  const outbox = await createOutbox();
  outbox.socketServer.acknowledgeMessage.mockReturnValueOnce({error: {code}});
  outbox.queueTexts('first', 'next');

  await outbox.connectForOneMinute();

  expect(outbox.getSentBodies()).toEqual(['first', 'first', 'next']);
});

test('marks a message as failed when its thread cannot be created', async () => {
  const outbox = await createOutbox({'POST /threads': buildErrorResponse(404, 'NOT_FOUND')});
  outbox.queueTexts('first');

  await outbox.connectForOneMinute();

  expect(outbox.getEntries()).toMatchObject([{failure: {code: 'NOT_FOUND'}}]);
});

test('sends later messages when a photo never uploads', async () => {
  const outbox = await createOutbox({'POST /media': NETWORK_FAILURE});
  await outbox.queuePhoto();
  outbox.queueTexts('next');

  await outbox.connectForOneMinute();

  expect(outbox.getEntries()).toMatchObject([{type: 'photo', failure: {status: null}}]);
});
