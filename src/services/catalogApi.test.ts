import {createFakePlatformServices} from '../../dev/fakes/fakePlatformServices';
import {installFakeApi} from '../../dev/testing/fakeApi';
import {createReduxStore} from '../features/reduxStore';
import {catalogApi} from './catalogApi';

test('createItemBatch splits 230 items into requests of at most 100', async () => {
  jest.useFakeTimers();
  const route = 'POST /stores/store-1/items/batch';
  const api = installFakeApi({[route]: {items: []}});
  const {reduxStore} = createReduxStore(createFakePlatformServices(), {
    apiUrl: 'https://api.invalid',
  });
  await jest.runOnlyPendingTimersAsync();
  await reduxStore.dispatch((_dispatch, _getState, {httpClient}) =>
    httpClient.saveTokens({accessToken: 'access-1', refreshToken: 'refresh-1'}),
  );
  const items = Array.from({length: 230}, (_, index) => ({name: `Item ${index}`}));

  await reduxStore.dispatch(
    catalogApi.endpoints.createItemBatch.initiate({storeId: 'store-1', items}),
  );

  expect(api.getRequests(route).map(request => request.body.items.length)).toEqual([100, 100, 30]);
});
