import {
  getButton,
  getSheet,
  getVisibleText,
  openDrawerItem,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import {createItem} from './support/catalogActions';
import {openStore, placeOrderByApi} from './support/checkoutActions';
import {expect, test} from './support/fixtures';

test('switching to Marathi translates every label and keeps Indian rupee grouping', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller({name: 'गणेश किराणा'});
  await createItem(seller, 'Toor dal', 12_345_650);
  const page = await openApp(await createUser({name: 'आशा', locality: 'कोथरूड'}));

  await openDrawerItem(page, t, 'drawer.settings');
  await selectOption(page, 'मराठी');
  await pressButton(page, 'मागे जा');
  await expect(page.getByRole('tab')).toHaveText([/होम/, /ऑर्डर/, /चॅट/, /ग्रुप/, /खाते/]);
  await openStore(page, 'गणेश किराणा');

  await expect(getVisibleText(page, 'तूर डाळ')).toBeVisible();
  await expect(getVisibleText(page, /₹1,23,456\.50/)).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(/[a-z]{2,}/);
});

test('a buyer cancels their open order and deletes their account', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  const buyer = await createUser();
  const order = await placeOrderByApi(buyer, seller.storeId, [
    {requestText: 'Toor dal', qty: 1, unit: 'kg'},
  ]);
  const page = await openApp(buyer);

  await openDrawerItem(page, t, 'drawer.settings');
  await pressRow(page, 'Delete account');
  await pressButton(page, 'Cancel 1 order');
  await pressButton(getSheet(page), 'Cancel 1 order');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for ever');

  await expect(getButton(page, 'Send code')).toBeVisible();
  expect(await seller.get(`/orders/${order.id}`)).toMatchObject({
    state: 'cancelled',
    buyerId: null,
  });
});
