import {createFakePlatformServices} from '../../dev/fakes/fakePlatformServices';
import {buildErrorResponse, installFakeApi} from '../../dev/testing/fakeApi';
import {cartEdited} from '../features/cartsSlice';
import {draftSaved} from '../features/draftsSlice';
import {messageQueued} from '../features/outboxSlice';
import {preferencesChanged} from '../features/preferencesSlice';
import {createReduxStore} from '../features/reduxStore';
import {signOut, startSession} from '../features/sessionThunks';
import {api} from '../services/api';
import {abortSearchRequests} from '../services/searchRequests';

const {getSample} = api.injectEndpoints({
  endpoints: build => ({
    getSample: build.query({query: params => ({url: '/sample', params}), providesTags: ['Order']}),
  }),
}).endpoints;

const DELAY_MS = 5000;

/** Returns a function that calls `operation` after DELAY_MS. */
function addDelay(operation) {
  return async (...operationArguments) => {
    await new Promise(resolve => setTimeout(resolve, DELAY_MS));
    return operation(...operationArguments);
  };
}

async function startReduxStore(platformServices) {
  const {reduxStore} = createReduxStore(platformServices, {apiUrl: 'https://api.invalid'});
  await jest.advanceTimersByTimeAsync(0);
  return reduxStore;
}

async function startSignedInStore(sampleResponse = {name: 'Cached sample'}) {
  jest.useFakeTimers();
  const fakeApi = installFakeApi({'GET /sample': sampleResponse, 'POST /auth/logout': {}});
  const platformServices = createFakePlatformServices();
  const reduxStore = await startReduxStore(platformServices);
  await reduxStore.dispatch(
    startSession({
      user: {id: 'private-id'},
      accessToken: 'private-access',
      refreshToken: 'private-refresh',
    }),
  );
  const fetchSample = args =>
    reduxStore.dispatch(getSample.initiate(args, {subscribe: false, forceRefetch: true}));
  return {fakeApi, platformServices, reduxStore, fetchSample};
}

const selectSample = (reduxStore, args) => getSample.select(args)(reduxStore.getState()).data;

test('a cold start restores cached data', async () => {
  const {platformServices, fetchSample} = await startSignedInStore();
  await fetchSample({});
  await jest.advanceTimersByTimeAsync(3000);

  expect(selectSample(await startReduxStore(platformServices), {})).toEqual({
    name: 'Cached sample',
  });
});

test('a cold start restores the other entries when the storage fails to read one', async () => {
  const {platformServices, fetchSample} = await startSignedInStore();
  await fetchSample({});
  await fetchSample({name: 'unreadable'});
  await jest.advanceTimersByTimeAsync(3000);
  const {getItem} = platformServices.keyValueStorage;
  platformServices.keyValueStorage.getItem = key =>
    key.includes('unreadable') ? Promise.reject(new Error('Row too big')) : getItem(key);

  expect(selectSample(await startReduxStore(platformServices), {})).toBeDefined();
});

describe('an invalidation', () => {
  test('refetches a query while another request hangs', async () => {
    const {fakeApi, reduxStore, fetchSample} = await startSignedInStore(({params}) =>
      params.isHanging ? new Promise(() => {}) : {name: 'Old'},
    );
    await reduxStore.dispatch(getSample.initiate({}));
    fetchSample({isHanging: true});
    await jest.advanceTimersByTimeAsync(0);
    fakeApi.routes['GET /sample'] = {name: 'New'};

    reduxStore.dispatch(api.util.invalidateTags(['Order']));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectSample(reduxStore, {})).toEqual({name: 'New'});
  });

  test('refetches a query whose first request was in flight', async () => {
    const {fakeApi, reduxStore} = await startSignedInStore(addDelay(() => ({name: 'Old'})));
    reduxStore.dispatch(getSample.initiate({}));
    await jest.advanceTimersByTimeAsync(0);
    fakeApi.routes['GET /sample'] = {name: 'New'};

    reduxStore.dispatch(api.util.invalidateTags(['Order']));
    await jest.advanceTimersByTimeAsync(DELAY_MS);

    expect(selectSample(reduxStore, {})).toEqual({name: 'New'});
  });
});

test('an entry without subscribers outlives keepUnusedDataFor', async () => {
  const {reduxStore, fetchSample} = await startSignedInStore();
  await fetchSample({});

  await jest.advanceTimersByTimeAsync(120_000);

  expect(selectSample(reduxStore, {})).toBeDefined();
});

test('an entry without subscribers outlives the invalidation of its tag', async () => {
  const {reduxStore, fetchSample} = await startSignedInStore();
  await fetchSample({});

  reduxStore.dispatch(api.util.invalidateTags(['Order']));

  expect(selectSample(reduxStore, {})).toBeDefined();
});

test('a search result is removed after keepUnusedDataFor', async () => {
  const {reduxStore, fetchSample} = await startSignedInStore();
  await fetchSample({query: 'dal'});

  await jest.advanceTimersByTimeAsync(120_000);

  expect(selectSample(reduxStore, {query: 'dal'})).toBeUndefined();
});

test('ten changes within the throttle interval cause one write', async () => {
  let responseCount = 0;
  const {platformServices, fetchSample} = await startSignedInStore(() => ({
    responseCount: responseCount++,
  }));
  const setItem = jest.spyOn(platformServices.keyValueStorage, 'setItem');

  for (let index = 0; index < 10; index++) {
    await fetchSample({});
  }
  await jest.advanceTimersByTimeAsync(3000);

  expect(setItem).toHaveBeenCalledTimes(1);
});

describe('sign-out', () => {
  const PRIVATE_SAMPLE = {name: 'private-sample'};

  function writeUserData({dispatch}) {
    dispatch(cartEdited({storeId: 'store', lines: [{name: 'private-line'}]}));
    dispatch(draftSaved({draftKey: 'form', json: '"private-draft"'}));
    dispatch(messageQueued({storeId: 'store'}, {type: 'text', body: 'private-message'}));
  }

  function delayNextWrite(storage) {
    const {setItem} = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(addDelay(setItem));
  }

  /** Lets all pending work finish, then lists the `private-` values that are in either storage. */
  async function findStoredUserData({keyValueStorage, secureStorage}) {
    await jest.advanceTimersByTimeAsync(60_000);
    const values = [];
    for (const storage of [keyValueStorage, secureStorage]) {
      values.push(...(await Promise.all((await storage.getAllKeys()).map(storage.getItem))));
    }
    return values.join().match(/private-\w+/g) ?? [];
  }

  async function startStoreWithUserData() {
    const session = await startSignedInStore(PRIVATE_SAMPLE);
    await session.fetchSample({});
    writeUserData(session.reduxStore);
    expect(await findStoredUserData(session.platformServices)).toContain('private-sample');
    return session;
  }

  test('erases the cache, carts, drafts, outbox and tokens', async () => {
    const {platformServices, reduxStore} = await startStoreWithUserData();

    reduxStore.dispatch(signOut());

    expect(await findStoredUserData(platformServices)).toEqual([]);
  });

  test('discards a response that arrives afterwards', async () => {
    const {platformServices, reduxStore, fetchSample} = await startSignedInStore(
      addDelay(() => PRIVATE_SAMPLE),
    );
    fetchSample({});
    await jest.advanceTimersByTimeAsync(0);

    reduxStore.dispatch(signOut());

    expect(await findStoredUserData(platformServices)).toEqual([]);
  });

  test('erases a cache entry that was being written', async () => {
    const {platformServices, reduxStore, fetchSample} = await startSignedInStore(PRIVATE_SAMPLE);
    delayNextWrite(platformServices.keyValueStorage);
    await fetchSample({});
    await jest.advanceTimersByTimeAsync(3000);

    reduxStore.dispatch(signOut());

    expect(await findStoredUserData(platformServices)).toEqual([]);
  });

  test('erases refreshed tokens that were being written', async () => {
    const {fakeApi, platformServices, reduxStore, fetchSample} = await startSignedInStore(
      buildErrorResponse(401, 'UNAUTHENTICATED'),
    );
    fakeApi.routes['POST /auth/refresh'] = {accessToken: 'private-2', refreshToken: 'private-3'};
    delayNextWrite(platformServices.secureStorage);
    fetchSample({});
    await jest.advanceTimersByTimeAsync(0);

    reduxStore.dispatch(signOut());

    expect(await findStoredUserData(platformServices)).toEqual([]);
  });

  test('ignores later writes to carts, drafts and the outbox', async () => {
    const {platformServices, reduxStore} = await startSignedInStore();
    await reduxStore.dispatch(signOut());

    writeUserData(reduxStore);

    expect(await findStoredUserData(platformServices)).toEqual([]);
  });

  test('is completed by the next cold start after a crash', async () => {
    const {platformServices} = await startStoreWithUserData();
    await platformServices.keyValueStorage.removeItem('persist:session');

    await startReduxStore(platformServices);

    expect(await findStoredUserData(platformServices)).toEqual([]);
  });

  test('resets the preferences except language and theme', async () => {
    const {reduxStore} = await startSignedInStore();
    reduxStore.dispatch(
      preferencesChanged({language: 'mr', theme: 'dark', isOrderAlertEnabled: false}),
    );

    await reduxStore.dispatch(signOut());

    expect(reduxStore.getState().preferences).toMatchObject({
      language: 'mr',
      theme: 'dark',
      isOrderAlertEnabled: true,
    });
  });
});

test('abortSearchRequests aborts only the request of the stale query', async () => {
  const {fakeApi, reduxStore, fetchSample} = await startSignedInStore(() => new Promise(() => {}));
  fetchSample({query: 'da'});
  fetchSample({});
  await jest.advanceTimersByTimeAsync(0);

  reduxStore.dispatch(abortSearchRequests('da'));

  expect(fakeApi.getRequests('GET /sample').map(request => request.signal.aborted)).toEqual([
    true,
    false,
  ]);
});
