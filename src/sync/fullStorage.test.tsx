import {act, screen} from '@testing-library/react-native';
import {createFakePlatformServices} from '../../dev/fakes/fakePlatformServices';
import {buildPost} from '../../dev/testing/communityBuilders';
import {NETWORK_FAILURE} from '../../dev/testing/fakeApi';
import {POST_ENTRY, renderSellerScreen} from '../../dev/testing/ledgerFixtures';
import {BUYER, renderApp, SELLER} from '../../dev/testing/renderApp';
import {renderOrder, UPI_FIELDS} from '../../dev/testing/renderOrder';
import {renderPostScreen} from '../../dev/testing/renderPostScreen';
import {renderThread} from '../../dev/testing/renderThread';
import {renderStorefront} from '../../dev/testing/storefrontFixtures';
import {TokenStorage} from '../services/tokenStorage';

const STORAGE_MESSAGE = /Your phone's storage is full/;

/** Returns a function that makes `storage` writable again. */
function failWrites(storage, {delayMs = 0} = {}) {
  const {setItem} = storage;
  storage.setItem = async () => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    throw new Error('database or disk is full');
  };
  return () => Object.assign(storage, {setItem});
}

async function prepareOrder() {
  const app = await renderStorefront({routes: {'POST /orders': NETWORK_FAILURE}});
  await app.pressButton('Add Onion');
  await app.pressButton('View cart (1)');
  return {
    ...app,
    submitWrite: () => app.pressButton('Place order'),
    getSentWrites: () => app.api.getRequests('POST /orders').map(request => request.body),
  };
}

async function prepareLedgerEntry(response = {}) {
  const app = await renderSellerScreen('CustomerLedger', {[POST_ENTRY]: response});
  await app.pressButtons('You received', '5');
  return {
    ...app,
    submitWrite: () => app.pressButtons('Save'),
    getSentWrites: () => app.getBodies(POST_ENTRY),
  };
}

async function preparePost() {
  const app = await renderPostScreen('PostComposer', {}, SELLER, {'POST /posts': buildPost()});
  await app.fillField('Message', 'Fresh mangoes');
  return {
    ...app,
    submitWrite: () => app.pressButton('Post'),
    getSentWrites: () => app.getBodies('POST /posts'),
  };
}

async function prepareMessage() {
  const app = await renderThread();
  return {
    ...app,
    submitWrite: () => app.sendText('Namaste'),
    retryWrite: () => app.pressButton('Send again'),
    getSentWrites: () => app.socketServer.sentMessages,
  };
}

async function prepareUpiPayment() {
  const app = await renderOrder(UPI_FIELDS);
  return {
    ...app,
    submitWrite: () => app.pressButton('Pay now · ₹100'),
    retryWrite: () => app.pressButton(/^Open .*UPI app/),
    getSentWrites: () => app.device.openedUrls,
  };
}

// redux-persist logs each failed write.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

describe.each([
  ['an order', prepareOrder, {expectedTotalMinor: 4000}],
  ['a ledger entry', prepareLedgerEntry, {amountMinor: 500}],
  ['a post', preparePost, {text: 'Fresh mangoes'}],
  ['a message', prepareMessage, {body: 'Namaste'}],
  ['a UPI payment', prepareUpiPayment, expect.stringContaining('&am=100.00&')],
])('%s that cannot be persisted', (_description, prepareWrite, expectedWrite) => {
  test('is not sent, and the user is told why', async () => {
    const {platformServices, submitWrite, getSentWrites} = await prepareWrite();
    failWrites(platformServices.keyValueStorage);

    await submitWrite();
    await screen.findAllByText(STORAGE_MESSAGE);
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(getSentWrites()).toEqual([]);
  });

  test('is sent once by a retry after storage is freed', async () => {
    const {
      platformServices,
      submitWrite,
      retryWrite = submitWrite,
      getSentWrites,
    } = await prepareWrite();
    const restoreWrites = failWrites(platformServices.keyValueStorage);
    await submitWrite();
    await screen.findAllByText(STORAGE_MESSAGE);

    restoreWrites();
    await retryWrite();
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(getSentWrites()).toMatchObject([expectedWrite]);
  });
});

test('an unconfirmed order keeps its id through a resend that cannot be persisted', async () => {
  const {platformServices, pressButton, submitWrite, getSentWrites} = await prepareOrder();
  await submitWrite();
  await screen.findByText(/We don't know yet/);
  const [firstOrder] = getSentWrites();
  const restoreWrites = failWrites(platformServices.keyValueStorage);
  await pressButton('Check order');
  await screen.findByText(STORAGE_MESSAGE);

  restoreWrites();
  await pressButton('Check order');

  expect(getSentWrites()).toEqual([firstOrder, firstOrder]);
});

test('an unconfirmed ledger entry names full storage as the reason that it waits', async () => {
  const {platformServices, restartApp, submitWrite} = await prepareLedgerEntry(NETWORK_FAILURE);
  await submitWrite();
  failWrites(platformServices.keyValueStorage);

  await restartApp();

  expect(await screen.findByText(STORAGE_MESSAGE)).toBeVisible();
});

test('a ledger entry whose sheet closed during the failed write is sent later', async () => {
  const {platformServices, input, submitWrite, getSentWrites} = await prepareLedgerEntry();
  const restoreWrites = failWrites(platformServices.keyValueStorage, {delayMs: 1000});
  await submitWrite();
  await input.press(screen.getByText('Close'));
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  restoreWrites();
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(getSentWrites()).toMatchObject([{amountMinor: 500}]);
});

describe('sign-in with a keychain that cannot be written', () => {
  async function submitSignIn(platformServices) {
    failWrites(platformServices.secureStorage);
    const {input} = await renderApp({
      user: null,
      platformServices,
      routes: {
        'GET /me': BUYER,
        'POST /auth/otp/request': undefined,
        'POST /auth/otp/verify': {user: BUYER, accessToken: 'access-1', refreshToken: 'refresh-1'},
      },
    });
    await input.paste(screen.getByLabelText('Mobile number'), BUYER.phone);
    await input.press(screen.getByRole('button', {name: 'Send code'}));
    await input.paste(await screen.findByLabelText('6-digit code'), '123456');
    await input.press(screen.getByRole('button', {name: 'Sign in'}));
  }

  test('succeeds', async () => {
    await submitSignIn(createFakePlatformServices());

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
  });

  test("is refused while the previous user's tokens cannot be removed", async () => {
    const platformServices = createFakePlatformServices();
    const {secureStorage} = platformServices;
    await new TokenStorage(secureStorage).saveTokens({accessToken: 'old', refreshToken: 'old'});
    secureStorage.removeItem = () => Promise.reject(new Error('disk is full'));

    await submitSignIn(platformServices);

    expect(await screen.findByText(STORAGE_MESSAGE)).toBeVisible();
    expect(screen.queryByRole('tab', {name: 'Home'})).toBeNull();
  });
});
