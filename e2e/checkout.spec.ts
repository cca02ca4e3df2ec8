import {getDeviceRecords} from '../dev/preview/playwrightDevice';
import {fillField, getVisibleText, openTab, pressButton} from './support/actions';
import {createItem} from './support/catalogActions';
import {
  addItemToCart,
  getCartTotal,
  getPlaceOrderButton,
  openCart,
  openStore,
  placeOrder,
  placeOrderByApi,
  requestItem,
  selectPaymentMethod,
} from './support/checkoutActions';
import {expect, test} from './support/fixtures';
import {
  confirmPrices,
  expectOrderState,
  openOrder,
  priceOrder,
  transitionOrderByApi,
} from './support/orderActions';

test('a priced request joins an empty catalogue as an auto-added item', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  const [buyerPage, sellerPage] = await Promise.all([openApp(await createUser()), openApp(seller)]);

  await openStore(buyerPage, seller.store.name);
  await requestItem(buyerPage, t, 'Toor dal 1 kg');
  await openCart(buyerPage, t);
  await placeOrder(buyerPage, t);
  await openOrder(sellerPage, t);
  await priceOrder(sellerPage, t, {'Toor dal': '140'});
  await expectOrderState(buyerPage, t, 'priced');
  await confirmPrices(buyerPage, t);
  await pressButton(sellerPage, t('back'));
  await openTab(sellerPage, t('tabs.Catalog'));

  await expect(
    sellerPage
      .getByRole('button', {name: 'Toor dal'})
      .filter({hasText: t('catalog:autoAdded')})
      .filter({hasText: '₹140'}),
  ).toBeVisible();
});

test('without a UPI app, choosing UPI shows the toast and places no order', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller({upiId: 'kirana@okbank'});
  await createItem(seller, 'Onion', 4000);
  const buyer = await createUser();
  const page = await openApp(buyer, {switches: {isUpiAppInstalled: false}});
  const toast = getVisibleText(page, 'No UPI app found — choose cash or khata');
  await openStore(page, seller.store.name);
  await addItemToCart(page, t, 'Onion');
  await openCart(page, t);

  await selectPaymentMethod(page, t, 'upi');
  await toast.click();
  await expect(toast).toBeHidden();
  await getPlaceOrderButton(page, t).click();

  await expect(toast).toBeVisible();
  expect((await buyer.get('/orders?role=buyer')).items).toEqual([]);
  expect((await getDeviceRecords(page)).openedUrls).toEqual([]);
});

test('a pasted shopping list becomes an order of store items and requests', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  await createItem(seller, 'Onion', 4000);
  await createItem(seller, 'Tomato', 3000);
  await createItem(seller, 'Toor dal', 14_000);
  await createItem(seller, 'Milk', 6000, {unit: 'l'});
  const buyer = await createUser();
  const page = await openApp(buyer);
  await openStore(page, seller.store.name);

  await pressButton(page, t('storefront:pasteList'));
  await fillField(
    page,
    t('shoppingLists:text'),
    '2 kg kanda, आधा किलो टमाटर, Toor dal 500gm, दूध १ लिटर, 6 अंडी\nParle-G 250g',
  );
  await pressButton(page, t('shoppingLists:submit'));
  await pressButton(page, t('checkout:addLines', {lineCount: 6}));
  await expect(getCartTotal(page)).toHaveText('₹225');
  await placeOrder(page, t);

  const [order] = (await buyer.get('/orders?role=buyer')).items;
  expect(order.lines).toMatchObject([
    {name: 'Onion', qty: 2, lineTotalMinor: 8000},
    {name: 'Tomato', qty: 0.5, lineTotalMinor: 1500},
    {name: 'Toor dal', qty: 0.5, lineTotalMinor: 7000},
    {name: 'Milk', qty: 1, lineTotalMinor: 6000},
    {name: 'Eggs', qty: 6, unit: 'piece', isRequest: true},
    {name: 'Parle-G 250g', qty: 1, unit: 'pack', isRequest: true},
  ]);
});

test("reordering uses today's prices and says what is gone", async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  const onion = await createItem(seller, 'Onion', 4000);
  const tomato = await createItem(seller, 'Tomato', 3000);
  const buyer = await createUser();
  const lines = [onion, tomato].map(item => ({storeItemId: item.id, qty: 2}));
  const order = await placeOrderByApi(buyer, seller.storeId, lines);
  await transitionOrderByApi(seller, order, 'accept', 'mark_ready', 'complete');
  await seller.patch(`/stores/${seller.storeId}/items/${onion.id}`, {priceMinor: 4500});
  await seller.delete(`/stores/${seller.storeId}/items/${tomato.id}`);
  const page = await openApp(buyer);

  await openOrder(page, t, order);
  await pressButton(page, t('orders:actions.reorder'));
  await expect(getVisibleText(page, 'No longer sold')).toBeVisible();
  await expect(getVisibleText(page, 'Was ₹40, now ₹45')).toBeVisible();
  await pressButton(page, t('checkout:addLines', {lineCount: 1}));

  await expect(getCartTotal(page)).toHaveText('₹90');
});
