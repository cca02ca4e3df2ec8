import {createReduxStore} from '../../src/features/reduxStore';
import {startSession} from '../../src/features/sessionThunks';
import {api} from '../../src/services/api';
import {createFakePlatformServices} from '../fakes/fakePlatformServices';
import {installFakeApi} from './fakeApi';

export const {getSample} = api.injectEndpoints({
  endpoints: build => ({
    getSample: build.query({query: params => ({url: '/sample', params}), providesTags: ['Order']}),
  }),
}).endpoints;

export const DELAY_MS = 5000;

/** Returns a function that calls `operation` after DELAY_MS. */
export function addDelay(operation) {
  return async (...operationArguments) => {
    await new Promise(resolve => setTimeout(resolve, DELAY_MS));
    return operation(...operationArguments);
  };
}

export async function startReduxStore(platformServices) {
  const {reduxStore} = createReduxStore(platformServices, {apiUrl: 'https://api.invalid'});
  await jest.advanceTimersByTimeAsync(0);
  return reduxStore;
}

/** Starts the Redux store without any screen. `sampleResponse` answers `getSample`. */
export async function startSignedInStore(sampleResponse = {name: 'Cached sample'}) {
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
