import {screen} from '@testing-library/react-native';
import {renderApp, SELLER, STORE_ID} from '../../../dev/testing/renderApp';

const PREVIEW = {blockingOrders: [], buyerBalances: null, storeBalances: null};

async function confirmDeletion(input, buttonName) {
  await input.press(await screen.findByRole('button', {name: buttonName}));
  await input.press(screen.getByRole('button', {name: 'Delete for ever'}));
}

test('account deletion warns about an unpaid balance', async () => {
  await renderApp({
    screenName: 'DeleteAccount',
    routes: {
      'GET /me/deletion-preview': {...PREVIEW, buyerBalances: {dueMinor: 30_000, advanceMinor: 0}},
    },
  });

  expect(await screen.findByText(/You still owe stores ₹300/)).toBeVisible();
});

test('account deletion returns to sign-in', async () => {
  const {input} = await renderApp({
    screenName: 'DeleteAccount',
    routes: {'GET /me/deletion-preview': PREVIEW, 'DELETE /me': undefined},
  });

  await confirmDeletion(input, 'Delete account');

  expect(await screen.findByRole('button', {name: 'Send code'})).toBeVisible();
});

test('store deletion returns to the buyer tabs', async () => {
  const {api, input} = await renderApp({
    user: SELLER,
    screenName: 'DeleteStore',
    routes: {
      [`GET /stores/${STORE_ID}/deletion-preview`]: PREVIEW,
      [`DELETE /stores/${STORE_ID}`]: undefined,
    },
  });
  api.routes['GET /me'] = {...SELLER, storeId: null, storeName: null};

  await confirmDeletion(input, 'Delete store');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});
