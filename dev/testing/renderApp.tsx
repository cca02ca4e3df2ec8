import {act, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {App} from '../../App';
import {preferencesChanged} from '../../src/features/preferencesSlice';
import {createReduxStore} from '../../src/features/reduxStore';
import {startSession} from '../../src/features/sessionThunks';
import {navigationRef, openScreen} from '../../src/navigations/navigationRef';
import {createFakePlatformServices} from '../fakes/fakePlatformServices';
import {installFakeApi} from './fakeApi';
import {FakeSocketServer} from './fakeSocketServer';

export const TEST_SETTINGS = {apiUrl: 'https://api.invalid', appVersion: '1.0.0'};
export const STORE_ID = '00000000-0000-4000-8000-00000000aaaa';

export const BUYER = {
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+919100000001',
  name: 'Test Buyer',
  language: 'en',
  lat: 18.5074,
  lng: 73.8077,
  locality: 'Kothrud, Pune',
  pushToken: 'fake-push-token',
  isSmsAlertEnabled: true,
  storeId: null,
  storeName: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export const SELLER = {
  ...BUYER,
  id: '00000000-0000-4000-8000-000000000002',
  phone: '+919100000002',
  name: 'Test Seller',
  storeId: STORE_ID,
  storeName: 'Test Kirana',
};

/** Noon on Wednesday 10 March 2027 in Asia/Kolkata. */
export const TEST_START_TIME = '2027-03-10T06:30:00.000Z';

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse(TEST_START_TIME)});
});

async function storeSession(platformServices, user, preferences) {
  const {reduxStore, persistor} = createReduxStore(platformServices, TEST_SETTINGS);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  await reduxStore.dispatch(
    startSession({user, accessToken: 'access-1', refreshToken: 'refresh-1'}),
  );
  reduxStore.dispatch(preferencesChanged(preferences));
  await persistor.flush();
}

/**
 * Cold-starts the whole app, signed in as `user` unless that is null, on the stack screen
 * `screenName` if one is given. `routes` is described in fakeApi.ts.
 */
export async function renderApp({
  user = BUYER,
  routes = {},
  preferences = {},
  screenName,
  params,
  platformServices = createFakePlatformServices(),
} = {}) {
  const api = installFakeApi({'GET /me': user, ...routes});
  const socketServer = new FakeSocketServer();
  if (user) {
    await storeSession(platformServices, user, preferences);
  }

  async function startApp() {
    render(
      <App
        platformServices={platformServices}
        settings={TEST_SETTINGS}
        createSocket={socketServer.createSocket}
      />,
    );
    await screen.findAllByRole('heading');
    if (screenName) {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      await act(async () => openScreen(screenName, params));
    }
  }

  /** Ends the process after pending writes, and cold-starts with the same storage. */
  async function restartApp() {
    await act(() => jest.advanceTimersByTimeAsync(3000));
    screen.unmount();
    await startApp();
  }

  await startApp();
  const input = userEvent.setup({advanceTimers: jest.advanceTimersByTime});
  return {
    api,
    device: platformServices.device,
    platformServices,
    restartApp,
    socketServer,
    input,
    getBodies: route => api.getRequests(route).map(request => request.body),
    pressButton: async name => input.press(await screen.findByRole('button', {name})),
    /** The last button named `name` is the sheet's when one is open. */
    pressLastButton: async name =>
      input.press((await screen.findAllByRole('button', {name})).at(-1)),
  };
}
