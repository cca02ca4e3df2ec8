import {screen} from '@testing-library/react-native';
import {createFakePlatformServices} from '../../dev/fakes/fakePlatformServices';
import {listReleasedVersions, readFixture} from '../../dev/releases/fixtureFiles';
import {installFakeApi, NETWORK_FAILURE} from '../../dev/testing/fakeApi';
import {renderApp, TEST_SETTINGS} from '../../dev/testing/renderApp';
import {LEDGER_WRITE_DRAFT_KEY} from '../services/ledgerWritesApi';
import {ordersApi} from '../services/ordersApi';
import {usersApi} from '../services/usersApi';
import {selectCart} from './cartsSlice';
import {messageQueued, selectNextOutboxEntry} from './outboxSlice';
import {createReduxStore} from './reduxStore';
import {sessionStarted} from './sessionSlice';

async function startReduxStore(platformServices) {
  const {reduxStore} = createReduxStore(platformServices, TEST_SETTINGS);
  await jest.advanceTimersByTimeAsync(5000);
  return reduxStore;
}

describe.each(listReleasedVersions())('storage written by version %s', version => {
  const {buyer, orderInput} = JSON.parse(readFixture(version, 'apiSamples.json'));
  const {storeId} = orderInput;

  async function restoreStorage() {
    const platformServices = createFakePlatformServices();
    const storages = JSON.parse(readFixture(version, 'phoneStorage.json'));
    for (const [storageName, content] of Object.entries(storages)) {
      for (const [key, value] of Object.entries(content)) {
        await platformServices[storageName].setItem(key, value);
      }
    }
    return platformServices;
  }

  async function restoreState() {
    return (await startReduxStore(await restoreStorage())).getState();
  }

  test('keeps the user signed in', async () => {
    expect((await restoreState()).session.userId).toBe(buyer.responses['/me'].id);
  });

  test('authorizes requests with the stored token', async () => {
    // The token expired 15 minutes after the fixture was recorded.
    jest.setSystemTime(0);
    const api = installFakeApi({});
    const reduxStore = await startReduxStore(await restoreStorage());

    await reduxStore.dispatch(usersApi.endpoints.getCurrentUser.initiate());

    expect(api.getRequests('GET /me')[0].headers.Authorization).toBe('Bearer sample-access-token');
  });

  test('restores the preferences', async () => {
    expect((await restoreState()).preferences).toMatchObject({theme: 'dark', radiusKm: 5});
  });

  test('restores the cart', async () => {
    expect(selectCart(await restoreState(), storeId).lines).toMatchObject([
      {name: 'House blend masala', qty: 0.5, unit: 'kg', unitPriceMinor: 8000},
    ]);
  });

  test('restores the unsent message', async () => {
    expect(selectNextOutboxEntry(await restoreState())).toMatchObject({storeId, body: 'उद्या येते'});
  });

  test('restores the draft of an unconfirmed ledger entry', async () => {
    const {drafts} = await restoreState();

    expect(JSON.parse(drafts[LEDGER_WRITE_DRAFT_KEY]).data).toMatchObject({amountMinor: 2500});
  });

  test('restores the cached order list', async () => {
    const {data} = ordersApi.endpoints.listOrders.select({role: 'buyer'})(await restoreState());

    expect(data.pages[0].items.map(order => order.number)).toEqual([1002, 1001]);
  });

  test('starts the app on Home without a network', async () => {
    await renderApp({
      user: null,
      routes: {'GET /me': NETWORK_FAILURE},
      platformServices: await restoreStorage(),
    });

    expect(await screen.findByText(/Kothrud, Pune/)).toBeOnTheScreen();
  });
});

describe('a failed read at start-up', () => {
  async function storeUnsentMessage() {
    const platformServices = createFakePlatformServices();
    const reduxStore = await startReduxStore(platformServices);
    reduxStore.dispatch(sessionStarted({userId: 'buyer'}));
    reduxStore.dispatch(
      messageQueued({storeId: 'store', buyerId: 'buyer'}, {type: 'text', body: 'Unsent'}),
    );
    await jest.advanceTimersByTimeAsync(1000);
    return platformServices;
  }

  function failOutboxReads({keyValueStorage}, failureCount) {
    const {getItem} = keyValueStorage;
    let remainingCount = failureCount;
    keyValueStorage.getItem = key =>
      key === 'persist:outbox' && remainingCount-- > 0
        ? Promise.reject(new Error('database is locked'))
        : getItem(key);
  }

  test('is retried, so the stored slice is not overwritten', async () => {
    const platformServices = await storeUnsentMessage();
    failOutboxReads(platformServices, 2);

    const reduxStore = await startReduxStore(platformServices);

    expect(selectNextOutboxEntry(reduxStore.getState())).toMatchObject({body: 'Unsent'});
  });

  test('is reported when every attempt fails', async () => {
    const platformServices = await storeUnsentMessage();
    failOutboxReads(platformServices, Infinity);

    await startReduxStore(platformServices);

    expect(platformServices.device.reportedErrors).toEqual([new Error('database is locked')]);
  });
});
