import {createFakePlatformServices} from '../../dev/fakes/fakePlatformServices';
import {installFakeApi} from '../../dev/testing/fakeApi';
import {createReduxStore} from '../features/reduxStore';
import {signOut, startSession} from '../features/sessionThunks';
import {api} from '../services/api';
import {abortSearchRequests} from '../services/searchRequests';

const {getSample} = api.injectEndpoints({
  endpoints: build => ({
    getSample: build.query({query: params => ({url: '/sample', params}), providesTags: ['Order']}),
  }),
}).endpoints;

async function startReduxStore(platformServices) {
  const {reduxStore} = createReduxStore(platformServices, {apiUrl: 'https://api.invalid'});
  await jest.advanceTimersByTimeAsync(0);
  return reduxStore;
}

async function startSignedInStore(sampleResponse = {name: 'Cached sample'}) {
  jest.useFakeTimers();
  const fakeApi = installFakeApi({'GET /sample': sampleResponse});
  const platformServices = createFakePlatformServices();
  const reduxStore = await startReduxStore(platformServices);
  await reduxStore.dispatch(
    startSession({user: {id: 'user'}, accessToken: 'access', refreshToken: 'refresh'}),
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

test('sign-out deletes the persisted cache', async () => {
  const {platformServices, reduxStore, fetchSample} = await startSignedInStore();
  await fetchSample({});
  await jest.advanceTimersByTimeAsync(3000);

  await reduxStore.dispatch(signOut());

  expect(
    (await platformServices.keyValueStorage.getAllKeys()).filter(key => key.startsWith('cache:')),
  ).toEqual([]);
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
