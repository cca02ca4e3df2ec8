import {buildErrorResponse} from '../../dev/testing/fakeApi';
import {addDelay, startReduxStore, startSignedInStore} from '../../dev/testing/reduxStoreFixtures';
import {BUYER} from '../../dev/testing/renderApp';
import {cartEdited} from './cartsSlice';
import {draftSaved} from './draftsSlice';
import {messageQueued} from './outboxSlice';
import {preferencesChanged} from './preferencesSlice';
import {signOut} from './sessionThunks';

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

test('signOut erases the cache, carts, drafts, outbox and tokens', async () => {
  const {platformServices, reduxStore} = await startStoreWithUserData();

  reduxStore.dispatch(signOut());

  expect(await findStoredUserData(platformServices)).toEqual([]);
});

test('signOut discards a response that arrives afterwards', async () => {
  const {platformServices, reduxStore, fetchSample} = await startSignedInStore(
    addDelay(() => PRIVATE_SAMPLE),
  );
  fetchSample({});
  await jest.advanceTimersByTimeAsync(0);

  reduxStore.dispatch(signOut());

  expect(await findStoredUserData(platformServices)).toEqual([]);
});

test('signOut erases a cache entry that was being written', async () => {
  const {platformServices, reduxStore, fetchSample} = await startSignedInStore(PRIVATE_SAMPLE);
  delayNextWrite(platformServices.keyValueStorage);
  await fetchSample({});
  await jest.advanceTimersByTimeAsync(3000);

  reduxStore.dispatch(signOut());

  expect(await findStoredUserData(platformServices)).toEqual([]);
});

test('signOut erases refreshed tokens that were being written', async () => {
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

test('signOut ignores later writes to carts, drafts and the outbox', async () => {
  const {platformServices, reduxStore} = await startSignedInStore();
  await reduxStore.dispatch(signOut());

  writeUserData(reduxStore);

  expect(await findStoredUserData(platformServices)).toEqual([]);
});

test('signOut is completed by the next cold start after a crash', async () => {
  const {platformServices} = await startStoreWithUserData();
  await platformServices.keyValueStorage.removeItem('persist:session');

  await startReduxStore(platformServices);

  expect(await findStoredUserData(platformServices)).toEqual([]);
});

test('signOut erases a profile of another cache version', async () => {
  const {platformServices} = await startSignedInStore();
  const {keyValueStorage} = platformServices;
  const data = {...BUYER, name: 'private-name'};
  const entry = {status: 'fulfilled', endpointName: 'getCurrentUser', data};
  await keyValueStorage.setItem('cache:0:getCurrentUser(undefined)', JSON.stringify(entry));
  const reduxStore = await startReduxStore(platformServices);

  reduxStore.dispatch(signOut());

  expect(await findStoredUserData(platformServices)).toEqual([]);
});

test('signOut resets the preferences except language and theme', async () => {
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
