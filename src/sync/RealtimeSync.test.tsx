import {act, screen} from '@testing-library/react-native';
import {createFakePlatformServices} from '../../dev/fakes/fakePlatformServices';
import {
  buildMessage,
  buildProposal,
  SELLER_ORIGIN,
  THREAD,
  THREAD_KEY,
} from '../../dev/testing/chatFixtures';
import {buildErrorResponse, NETWORK_FAILURE} from '../../dev/testing/fakeApi';
import {BUYER, renderApp, SELLER, STORE_ID} from '../../dev/testing/renderApp';
import {navigationRef, openScreen} from '../navigations/navigationRef';

const MAX_BACKOFF_MS = 20_000;
const NEW_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};
const ORDER_ALERT = 'The store accepted your order.';
const ORDER_EVENT = {
  orderId: 'order-1',
  storeId: STORE_ID,
  state: 'accepted',
  paymentStatus: 'unpaid',
  action: 'accept',
  actorId: SELLER.id,
};

function buildBadgeCounts(waitingOrderCount) {
  return {buyer: {waitingOrderCount, unreadThreadCount: 0}};
}

/** Runs `action`, then lets `durationMs` pass. */
function actAndAdvance(action, durationMs = 100) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

function getHandshakeTokens(socketServer) {
  return socketServer.handshakes.map(auth => auth.token);
}

describe('the connection', () => {
  test('a refused token causes one refresh and one reconnect', async () => {
    const {api, socketServer} = await renderApp({routes: {'POST /auth/refresh': NEW_TOKENS}});

    await actAndAdvance(() => socketServer.failHandshake('UNAUTHENTICATED'));
    await actAndAdvance(() => socketServer.failHandshake('UNAUTHENTICATED'));

    expect(getHandshakeTokens(socketServer)).toEqual(['access-1', 'access-2']);
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a network failure during the refresh leads to another attempt', async () => {
    const {socketServer} = await renderApp({routes: {'POST /auth/refresh': NETWORK_FAILURE}});

    await actAndAdvance(() => socketServer.failHandshake('UNAUTHENTICATED'), MAX_BACKOFF_MS);

    expect(getHandshakeTokens(socketServer)).toEqual(['access-1', 'access-1']);
  });

  test('a refused refresh signs the user out and ends the attempts', async () => {
    const routes = {'POST /auth/refresh': buildErrorResponse(401, 'UNAUTHENTICATED')};
    const {socketServer} = await renderApp({routes});

    await actAndAdvance(() => socketServer.failHandshake('UNAUTHENTICATED'), MAX_BACKOFF_MS);

    expect(screen.getByLabelText('Mobile number')).toBeVisible();
    expect(socketServer.handshakes).toHaveLength(1);
  });

  test.each([undefined, 'DATABASE_UNAVAILABLE'])(
    'error code %s is retried without a limit',
    async code => {
      const {socketServer} = await renderApp();

      for (let failureCount = 0; failureCount < 30; failureCount += 1) {
        await actAndAdvance(() => socketServer.failHandshake(code), MAX_BACKOFF_MS);
      }

      expect(socketServer.handshakes).toHaveLength(31);
    },
  );

  test('the delay grows with each failure', async () => {
    const {socketServer} = await renderApp();
    for (let failureCount = 0; failureCount < 4; failureCount += 1) {
      await actAndAdvance(() => socketServer.failHandshake(), MAX_BACKOFF_MS);
    }

    await actAndAdvance(() => socketServer.failHandshake(), 3000);

    expect(socketServer.handshakes).toHaveLength(5);
  });

  test('a reconnect refetches every query on screen', async () => {
    const {api, socketServer} = await renderApp();
    await actAndAdvance(() => socketServer.acceptHandshake());
    await actAndAdvance(() => socketServer.dropConnection(), MAX_BACKOFF_MS);

    await actAndAdvance(() => socketServer.acceptHandshake());

    expect(api.getRequests('GET /me')).toHaveLength(2);
  });

  test('a refetch that the network loses after a reconnect is repeated', async () => {
    const {api, socketServer} = await renderApp();
    await actAndAdvance(() => socketServer.failHandshake(), MAX_BACKOFF_MS);
    api.routes['GET /me'] = jest.fn(() => BUYER).mockReturnValueOnce(NETWORK_FAILURE);

    await actAndAdvance(() => socketServer.acceptHandshake(), 2000);

    expect(api.routes['GET /me']).toHaveBeenCalledTimes(2);
  });
});

describe('tab badges', () => {
  test('order:state updates the count', async () => {
    const {api, socketServer} = await renderApp({routes: {'GET /me/badges': buildBadgeCounts(0)}});
    api.routes['GET /me/badges'] = buildBadgeCounts(2);

    await actAndAdvance(() => socketServer.emitEvent('order:state', ORDER_EVENT));

    expect(screen.getByRole('tab', {name: 'Orders, 2 waiting'})).toBeVisible();
  });

  test("an event's refetch is repeated when the network loses it", async () => {
    const {api, socketServer} = await renderApp({routes: {'GET /me/badges': buildBadgeCounts(0)}});
    await actAndAdvance(() => socketServer.acceptHandshake());
    api.routes['GET /me/badges'] = NETWORK_FAILURE;
    await actAndAdvance(() => socketServer.emitEvent('order:state', ORDER_EVENT));

    await actAndAdvance(() => (api.routes['GET /me/badges'] = buildBadgeCounts(1)), 4000);

    expect(screen.getByRole('tab', {name: 'Orders, 1 waiting'})).toBeVisible();
  });
});

describe('alerts', () => {
  async function emitOrderEvent(options = {}, event = ORDER_EVENT) {
    const app = await renderApp(options);
    await actAndAdvance(() => app.socketServer.emitEvent('order:state', event));
    return app;
  }

  test('an order toast opens the order', async () => {
    const {input} = await emitOrderEvent();

    await input.press(screen.getByText(ORDER_ALERT));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'OrderDetail',
      params: {orderId: 'order-1'},
    });
  });

  test('a toast goes back to an order that is lower in the stack', async () => {
    const {input, socketServer} = await renderApp({
      screenName: 'OrderDetail',
      params: {orderId: 'order-1'},
    });
    await actAndAdvance(() => openScreen('Thread', THREAD_KEY));
    await actAndAdvance(() => socketServer.emitEvent('order:state', ORDER_EVENT));

    await input.press(screen.getByText(ORDER_ALERT));

    const stackRoutes = navigationRef.getRootState().routes[0].state.routes;
    expect(stackRoutes.map(route => route.name)).toEqual(['Tabs', 'OrderDetail']);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with isVibrationEnabled %s the vibration count is %i',
    async (isVibrationEnabled, expectedCount) => {
      const {device} = await emitOrderEvent({preferences: {isVibrationEnabled}});

      expect(device.vibrationCount).toBe(expectedCount);
    },
  );

  test.each([
    ["for the user's own action", {}, {...ORDER_EVENT, actorId: BUYER.id}],
    [
      'for the order in view',
      {screenName: 'OrderDetail', params: {orderId: 'order-1'}},
      ORDER_EVENT,
    ],
    ['when order alerts are off', {preferences: {isOrderAlertEnabled: false}}, ORDER_EVENT],
  ])('no order toast shows %s', async (_title, options, event) => {
    await emitOrderEvent(options, event);

    expect(screen.queryByText(ORDER_ALERT)).toBeNull();
  });

  test('a message toast opens the thread', async () => {
    const {input, socketServer} = await renderApp();
    await actAndAdvance(() =>
      socketServer.emitEvent('message:new', buildMessage(1), SELLER_ORIGIN),
    );

    await input.press(screen.getByText('Text 1'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({name: 'Thread', params: THREAD_KEY});
  });

  test.each([
    ['for the thread in view', {screenName: 'Thread', params: THREAD_KEY}],
    ['when message alerts are off', {preferences: {isMessageAlertEnabled: false}}],
  ])('a message causes no alert %s', async (_title, options) => {
    const {device, socketServer} = await renderApp(options);

    await actAndAdvance(() =>
      socketServer.emitEvent('message:new', buildMessage(1), SELLER_ORIGIN),
    );

    expect(device.vibrationCount).toBe(0);
  });

  test("a toast reports that the user's proposal was accepted", async () => {
    const {socketServer} = await renderApp();
    const proposal = buildProposal({senderId: BUYER.id, proposalState: 'accepted'});

    await actAndAdvance(() => socketServer.emitEvent('proposal:update', proposal, SELLER_ORIGIN));

    expect(screen.getByText('Agreed to your price. ₹85 / kg · Toor dal')).toBeVisible();
  });
});

describe('push', () => {
  test.each([
    ['token-2', [{pushToken: 'token-2'}]],
    [null, []],
    [new Error('Registration failed'), []],
  ])('the registration result %s saves %j', async (registration, expectedUpdates) => {
    const platformServices = createFakePlatformServices();
    platformServices.device.pushGateway.registration = registration;

    const {api} = await renderApp({platformServices, routes: {'PATCH /me': BUYER}});
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(api.getRequests('PATCH /me').map(request => request.body)).toEqual(expectedUpdates);
  });

  test("a push message's toast opens its thread", async () => {
    const {device, input} = await renderApp({routes: {'GET /threads/thread-1': THREAD}});
    const pushMessage = {title: 'Test Kirana', body: 'Fresh mangoes', threadId: THREAD.id};
    await actAndAdvance(() => device.pushGateway.emitMessages(pushMessage));

    await input.press(screen.getByText('Fresh mangoes'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({name: 'Thread', params: THREAD_KEY});
  });
});
