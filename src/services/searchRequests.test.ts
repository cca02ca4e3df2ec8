import {startSignedInStore} from '../../dev/testing/reduxStoreFixtures';
import {abortSearchRequests} from './searchRequests';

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
