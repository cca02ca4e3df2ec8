import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {renderApp, SELLER, STORE_ID} from '../../../dev/testing/renderApp';
import {buildStore} from '../../../dev/testing/storeBuilders';

const PHOTO_URL = 'https://api.invalid/media/store.jpg';
const UPDATE_ROUTE = `PATCH /stores/${STORE_ID}`;

async function pressControl({input}, role, name) {
  await input.press(await screen.findByRole(role, {name}));
}

describe('seller onboarding', () => {
  async function startOnboarding(routes = {}) {
    const app = await renderApp({
      screenName: 'SellerOnboarding',
      routes: {'GET /stores': buildPage([]), 'POST /stores': buildStore(), ...routes},
    });
    await app.input.paste(await screen.findByLabelText('Store name'), 'Joshi Kirana');
    return app;
  }

  /** Resolves to the request's body once the dashboard has opened. */
  async function submitStore(app, buttonName = 'Open my store') {
    app.api.routes['GET /me'] = SELLER;
    await pressControl(app, 'button', buttonName);
    await screen.findByRole('heading', {name: 'Dashboard'});
    return app.api.getRequests('POST /stores').at(-1).body;
  }

  async function pickPhoto(app) {
    await pressControl(app, 'button', 'Add photo');
    await pressControl(app, 'button', 'Take a photo');
    await screen.findByRole('button', {name: 'Change photo'});
  }

  test("a name alone opens a store at the user's location", async () => {
    const body = await submitStore(await startOnboarding());

    expect(body).toMatchObject({
      name: 'Joshi Kirana',
      lat: 18.5074,
      lng: 73.8077,
      upiId: null,
      photoUrl: null,
    });
  });

  test('the draft and its photo survive a restart', async () => {
    const app = await startOnboarding({'POST /media': {url: PHOTO_URL}});
    await pickPhoto(app);

    await app.restartApp();

    expect(await submitStore(app)).toMatchObject({name: 'Joshi Kirana', photoUrl: PHOTO_URL});
  });

  test('a failed upload can be retried', async () => {
    const app = await startOnboarding({'POST /media': NETWORK_FAILURE});
    await pickPhoto(app);
    await pressControl(app, 'button', 'Open my store');
    await screen.findByRole('button', {name: 'Try again'});
    app.api.routes['POST /media'] = {url: PHOTO_URL};

    expect(await submitStore(app, 'Try again')).toMatchObject({photoUrl: PHOTO_URL});
  });

  test('the dashboard opens when the store was created but the response was lost', async () => {
    const app = await startOnboarding({'POST /stores': NETWORK_FAILURE});
    app.api.routes['GET /me'] = SELLER;

    await pressControl(app, 'button', 'Open my store');

    expect(await screen.findByRole('heading', {name: 'Dashboard'})).toBeVisible();
  });

  test('an invalid UPI ID shows its error at the field', async () => {
    const app = await startOnboarding();
    await app.input.paste(screen.getByLabelText('UPI ID (optional)'), '9876543210');

    await pressControl(app, 'button', 'Open my store');

    expect(await screen.findByText('Enter a UPI ID like name@okbank.')).toBeVisible();
  });

  test('moving the pin moves the store', async () => {
    const app = await startOnboarding();

    fireEvent(screen.getByTestId('map-view'), 'coordinatesChange', {lat: 18.51, lng: 73.81});

    expect(await submitStore(app)).toMatchObject({lat: 18.51, lng: 73.81});
  });

  test('typed coordinates move the store when the map fails', async () => {
    const app = await startOnboarding();
    fireEvent(screen.getByTestId('map-view'), 'loadFailure');

    await app.input.paste(screen.getByLabelText('Latitude, longitude'), '18.52, 73.85');

    expect(await submitStore(app)).toMatchObject({lat: 18.52, lng: 73.85});
  });
});

describe('store settings', () => {
  function openSettings() {
    const store = buildStore({upiId: 'joshi@oksbi'});
    return renderApp({
      user: SELLER,
      screenName: 'StoreSettings',
      routes: {
        [`GET /stores/${STORE_ID}`]: store,
        [UPDATE_ROUTE]: ({body}) => ({...store, ...body}),
      },
    });
  }

  async function saveChanges(app) {
    await pressControl(app, 'button', 'Save changes');
    await screen.findByText('Your changes are saved.');
    return app.api.getRequests(UPDATE_ROUTE)[0].body;
  }

  async function openDayHours(weekdayName) {
    const app = await openSettings();
    await pressControl(app, 'button', 'Set hours for each day');
    await pressControl(app, 'button', weekdayName);
    return app;
  }

  test('saving sends only the edited field', async () => {
    const app = await openSettings();

    await pressControl(app, 'switch', /Ship by courier/);

    expect(await saveChanges(app)).toEqual({shipsByCourier: true});
  });

  test('a refetched store replaces only the fields that are not edited', async () => {
    const app = await openSettings();
    await pressControl(app, 'switch', /Ship by courier/);
    app.api.routes[`GET /stores/${STORE_ID}`] = buildStore({upiId: 'joshi@okaxis'});

    await act(async () => app.device.setOnline(false));
    await act(async () => app.device.setOnline(true));

    expect(await screen.findByDisplayValue('joshi@okaxis')).toBeOnTheScreen();
    expect(screen.getByRole('switch', {name: /Ship by courier/})).toBeChecked();
  });

  test('clearing the UPI ID removes it', async () => {
    const app = await openSettings();

    await app.input.clear(await screen.findByLabelText('UPI ID (optional)'));

    expect(await saveChanges(app)).toEqual({upiId: null});
  });

  test('a closed day can be copied to another day', async () => {
    const app = await openDayHours(/Sunday/);
    await pressControl(app, 'switch', 'Open on this day');
    await pressControl(app, 'checkbox', 'Sat');
    await pressControl(app, 'button', 'Done');

    const {hours} = await saveChanges(app);

    expect(hours.map(period => period.weekday)).toEqual([1, 2, 3, 4, 5]);
  });

  test('a day can be split into two periods', async () => {
    const app = await openDayHours(/Monday/);
    await pressControl(app, 'button', /^Closes:/);
    await pressControl(app, 'radio', '12');
    await pressControl(app, 'radio', ':30');
    await pressControl(app, 'button', 'Set time');
    await pressControl(app, 'button', 'Add hours after a break');
    await pressControl(app, 'button', 'Done');

    const {hours} = await saveChanges(app);

    expect(hours.filter(period => period.weekday === 1)).toEqual([
      {weekday: 1, opensAt: '09:00', closesAt: '12:30'},
      {weekday: 1, opensAt: '16:00', closesAt: '21:00'},
    ]);
  });

  test('overlapping periods cannot be applied', async () => {
    const app = await openDayHours(/Monday/);

    await pressControl(app, 'button', 'Add hours after a break');

    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  });

  test('leaving with unsaved changes asks first', async () => {
    const app = await openSettings();
    await pressControl(app, 'radio', '24 hours');

    await pressControl(app, 'button', 'Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });

  test('leaving after a save does not ask', async () => {
    const app = await openSettings();
    await pressControl(app, 'radio', '24 hours');
    await saveChanges(app);

    await pressControl(app, 'button', 'Back');

    expect(screen.queryByRole('heading', {name: 'Store settings'})).toBeNull();
  });
});
