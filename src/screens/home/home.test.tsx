import {act, screen} from '@testing-library/react-native';
import {buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {BUYER, renderApp, SELLER} from '../../../dev/testing/renderApp';
import {buildStore} from '../../../dev/testing/storeBuilders';

function buildStorePage(fields = {}) {
  return buildPage([buildStore({distanceKm: 0.452, isDeliveryAvailable: true, ...fields})]);
}

function renderHome(storesResponse, options = {}) {
  return renderApp({
    routes: {'GET /stores': storesResponse, 'GET /items': buildPage([])},
    ...options,
  });
}

test.each([
  ['450 m', {}],
  ['Grocery · Delivers', {}],
  ['Grocery · Pickup only', {isDeliveryAvailable: false}],
  ['Grocery · Pickup or courier', {isDeliveryAvailable: false, shipsByCourier: true}],
  ['Closed', {isOpen: false, isOpenNow: false}],
  ['Closed · opens 4:00 pm', {isOpenNow: false, nextOpensAt: '2027-03-10T10:30:00.000Z'}],
  ['Closed · opens Fri 9:00 am', {isOpenNow: false, nextOpensAt: '2027-03-12T03:30:00.000Z'}],
  ['10% off on ₹500 or more', {offers: [{kind: 'percent', value: 10, minOrderMinor: 50_000}]}],
])('a store row shows "%s"', async (expectedText, fields) => {
  await renderHome(buildStorePage(fields));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('the empty state widens the radius', async () => {
  const {input} = await renderHome(({params}) =>
    params.radiusKm === 5 ? buildStorePage() : buildPage([]),
  );
  await screen.findByText('No stores within 3 km — widen radius');

  await input.press(screen.getByRole('button', {name: 'Search within 5 km'}));

  expect(await screen.findByText('Test Kirana')).toBeVisible();
});

test('the empty state offers another area at the largest radius', async () => {
  await renderHome(buildPage([]), {preferences: {radiusKm: 10}});

  expect(await screen.findByRole('button', {name: 'Try another area'})).toBeVisible();
});

test('a search ignores the selected category', async () => {
  const {input} = await renderHome(({params}) =>
    params.query === 'kirana' && !params.category ? buildStorePage() : buildPage([]),
  );
  await input.press(await screen.findByRole('radio', {name: 'Studio'}));

  await input.paste(screen.getByLabelText('Search stores or items'), 'kirana');

  expect(await screen.findByText('Test Kirana')).toBeVisible();
});

test('cached stores show after a restart without the server', async () => {
  const {api, restartApp} = await renderHome(buildStorePage());
  await screen.findByText('Test Kirana');
  api.routes['GET /stores'] = NETWORK_FAILURE;

  await restartApp();

  expect(await screen.findByText('Test Kirana')).toBeVisible();
});

describe('after a change of CACHE_VERSION', () => {
  /** Restarts while `GET /me` hangs, and returns the handler of `GET /stores`. */
  async function restartWithOlderCache(user) {
    const {api, platformServices, restartApp} = await renderHome(buildPage([]), {user});
    await act(() => jest.advanceTimersByTimeAsync(3000));
    const storage = platformServices.keyValueStorage;
    for (const key of await storage.getAllKeys()) {
      const value = await storage.getItem(key);
      await storage.removeItem(key);
      await storage.setItem(key.replace(/^cache:\d+/, 'cache:0'), value);
    }
    api.routes['GET /me'] = () => new Promise(() => {});
    api.routes['GET /stores'] = jest.fn(() => buildStorePage());
    await restartApp();
    await act(() => jest.advanceTimersByTimeAsync(100));
    return api.routes['GET /stores'];
  }

  test('the stores are requested without waiting for the profile', async () => {
    expect(await restartWithOlderCache(BUYER)).toHaveBeenCalledTimes(1);
  });

  test('a stored profile of another shape is not used', async () => {
    expect(await restartWithOlderCache({...BUYER, createdAt: 0})).not.toHaveBeenCalled();
  });
});

test('a store owner is not invited to open a store', async () => {
  await renderHome(buildStorePage(), {user: SELLER, preferences: {mode: 'buyer'}});
  await screen.findByText('450 m');

  expect(screen.queryByText('Open your store')).toBeNull();
});
