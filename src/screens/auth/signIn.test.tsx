import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildErrorResponse, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {BUYER, renderApp} from '../../../dev/testing/renderApp';

const SIGN_IN_RESULT = {user: BUYER, accessToken: 'secret-access', refreshToken: 'secret-refresh'};

async function submitPhone(phoneText, routes = {}) {
  const app = await renderApp({
    user: null,
    routes: {'GET /me': BUYER, 'POST /auth/otp/request': undefined, ...routes},
  });
  await app.input.paste(screen.getByLabelText('Mobile number'), phoneText);
  await app.input.press(screen.getByRole('button', {name: 'Send code'}));
  return app;
}

async function submitCode(verifyResponse, routes = {}) {
  const app = await submitPhone('98765 43210', {
    'POST /auth/otp/verify': verifyResponse,
    ...routes,
  });
  await app.input.paste(await screen.findByLabelText('6-digit code'), '123456');
  await app.input.press(screen.getByRole('button', {name: 'Sign in'}));
  return app;
}

test('sends the phone in E.164', async () => {
  const {api} = await submitPhone('०९८७६५-४३२१०');
  await screen.findByLabelText('6-digit code');

  expect(api.getRequests('POST /auth/otp/request')[0].body).toEqual({phone: '+919876543210'});
});

test('shows an invalid phone at the field', async () => {
  await submitPhone('12345');

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeVisible();
});

test.each([
  ['a field', '12345', 'Enter a 10-digit Indian mobile number.'],
  ['a request', '98765 43210', "Couldn't reach GalliHaat. Check your internet and try again."],
])('VoiceOver announces the error of %s', async (_source, phoneText, expectedMessage) => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  await submitPhone(phoneText, {'POST /auth/otp/request': NETWORK_FAILURE});
  await screen.findByText(expectedMessage);

  expect(announce.mock.calls).toEqual([[expectedMessage, {queue: true}]]);
});

test('keeps the typed phone and offers a retry when the server is unreachable', async () => {
  await submitPhone('98765 43210', {'POST /auth/otp/request': NETWORK_FAILURE});

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('98765 43210');
});

test("shows the server's message for a wrong code", async () => {
  await submitCode(buildErrorResponse(401, 'WRONG_CODE', 'Wrong or expired code.'));

  expect(await screen.findByText('Wrong or expired code.')).toBeVisible();
});

test('enables resend after 30 seconds', async () => {
  await submitPhone('98765 43210');
  await screen.findByRole('button', {name: /^Resend in/, disabled: true});

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', {name: 'Resend code'})).toBeEnabled();
});

test('time in the background counts towards the resend delay', async () => {
  await submitPhone('98765 43210');
  await screen.findByRole('button', {name: /^Resend in/});

  jest.setSystemTime(Date.now() + 29_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', {name: 'Resend code'})).toBeEnabled();
});

test('stores the tokens in the keychain', async () => {
  const {platformServices} = await submitCode(SIGN_IN_RESULT);
  await screen.findByRole('tab', {name: 'Home'});

  expect(await platformServices.secureStorage.getItem('sessionTokens')).toContain('secret-refresh');
});

test('writes no token to key-value storage', async () => {
  const {keyValueStorage} = (await submitCode(SIGN_IN_RESULT)).platformServices;
  await screen.findByRole('tab', {name: 'Home'});
  await act(() => jest.advanceTimersByTimeAsync(3000));

  const values = await Promise.all(
    (await keyValueStorage.getAllKeys()).map(keyValueStorage.getItem),
  );

  expect(values.join()).not.toContain('secret-');
});

test('the language picker translates the screen', async () => {
  const {input} = await renderApp({user: null});

  await input.press(screen.getByRole('radio', {name: 'मराठी'}));

  expect(screen.getByRole('button', {name: 'कोड पाठवा'})).toBeVisible();
});

test('Home opens without waiting for a request of the profile', async () => {
  await submitCode(SIGN_IN_RESULT, {'GET /me': () => new Promise(() => {})});

  expect(await screen.findByRole('heading', {name: 'Kothrud, Pune'})).toBeVisible();
});
