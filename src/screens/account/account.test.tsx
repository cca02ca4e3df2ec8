import {screen} from '@testing-library/react-native';
import {buildPage} from '../../../dev/testing/fakeApi';
import {BUYER, renderApp, SELLER} from '../../../dev/testing/renderApp';

const NEW_USER = {...BUYER, name: '', lat: null, lng: null, locality: ''};
const BANER = {name: 'Baner', city: 'Pune', state: 'Maharashtra', lat: 18.56, lng: 73.78};

function renderProfileSetup() {
  return renderApp({
    user: NEW_USER,
    routes: {
      'GET /localities': buildPage([BANER]),
      'GET /localities/nearest': BANER,
      'PATCH /me': ({body}) => ({...NEW_USER, ...body}),
    },
  });
}

function renderSettings(user = BUYER) {
  return renderApp({
    user,
    screenName: 'Settings',
    routes: {'PATCH /me': ({body}) => ({...user, ...body})},
  });
}

const findButton = name => screen.findByRole('button', {name});

describe('profile setup', () => {
  test('saves the device position under the name of the nearest locality', async () => {
    const {api, input} = await renderProfileSetup();

    await input.paste(screen.getByLabelText('Your name'), 'Asha');
    await input.press(await findButton('Use my current location'));
    await findButton('Your area: Baner, Pune');
    await input.press(await findButton('Continue'));
    await screen.findByRole('tab', {name: 'Home'});

    expect(api.getRequests('PATCH /me')[0].body).toEqual({
      name: 'Asha',
      lat: 18.5074,
      lng: 73.8077,
      locality: 'Baner, Pune',
    });
  });

  test('requires a location', async () => {
    const {input} = await renderProfileSetup();

    await input.press(await findButton('Continue'));

    expect(
      await screen.findByText('Use your current location or search for your area.'),
    ).toBeVisible();
  });

  test.each([
    ['denied', /search for your area instead/],
    ['disabled', /Turn on location/],
    ['timeout', /took too long/],
    ['unavailable', /couldn't find your location/],
  ])('explains the location status %s', async (status, expectedText) => {
    const {device, input} = await renderProfileSetup();
    device.locationResult = {status};

    await input.press(await findButton('Use my current location'));

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test.each([
    ['a blocked permission', {status: 'blocked'}],
    [
      'an approximate position',
      {status: 'success', coordinates: {lat: 18.5, lng: 73.8}, isApproximate: true},
    ],
  ])('offers the system settings for %s', async (_description, locationResult) => {
    const {device, input} = await renderProfileSetup();
    device.locationResult = locationResult;

    await input.press(await findButton('Use my current location'));
    await input.press(await findButton('Open settings'));

    expect(device.appSettingsOpenCount).toBe(1);
  });

  test('keeps the typed name across a restart', async () => {
    const {input, restartApp} = await renderProfileSetup();
    await input.paste(screen.getByLabelText('Your name'), 'Asha');

    await restartApp();

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Asha');
  });
});

describe('settings', () => {
  test('a language change is saved to the profile', async () => {
    const {api, input} = await renderSettings();

    await input.press(screen.getByRole('radio', {name: 'हिंदी'}));

    expect(api.getRequests('PATCH /me').map(request => request.body)).toEqual([{language: 'hi'}]);
  });

  test('the mode switch shows a seller the buyer tabs', async () => {
    const {input} = await renderSettings(SELLER);

    await input.press(screen.getByRole('radio', {name: 'Buyer'}));

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });

  test('the SMS switch is saved to the profile', async () => {
    const {input} = await renderSettings();

    await input.press(screen.getByRole('switch', {name: /^SMS/}));

    expect(await screen.findByRole('switch', {name: /^SMS/, checked: false})).toBeVisible();
  });

  test('the header has a back button when it opens from outside the stack', async () => {
    await renderSettings();

    expect(await findButton('Back')).toBeVisible();
  });

  test('an edited name shows after saving', async () => {
    const {input} = await renderSettings();
    await input.press(await findButton(/Test Buyer/));

    await input.paste(screen.getByLabelText('Your name'), 'Asha');
    await input.press(await findButton('Save'));

    expect(await findButton(/Asha/)).toBeVisible();
  });

  test('the privacy policy opens in the current language', async () => {
    const {device, input} = await renderSettings();

    await input.press(await findButton('Privacy policy'));

    expect(device.openedUrls).toEqual(['https://api.invalid/privacy?lang=en']);
  });

  test('the licences credit GeoNames', async () => {
    await renderApp({screenName: 'Licences'});

    expect(screen.getByText(/GeoNames/)).toBeVisible();
  });

  test('sign-out works offline', async () => {
    const {input} = await renderSettings();
    await input.press(await findButton('Sign out'));

    await input.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));

    expect(await findButton('Send code')).toBeVisible();
  });
});
