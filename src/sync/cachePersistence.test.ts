import {
  addDelay,
  DELAY_MS,
  getSample,
  startReduxStore,
  startSignedInStore,
} from '../../dev/testing/reduxStoreFixtures';
import {api} from '../services/api';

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
