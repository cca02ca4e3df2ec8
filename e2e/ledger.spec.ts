import {getDeviceRecords} from '../dev/preview/playwrightDevice';
import {
  fillField,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  pressRow,
} from './support/actions';
import {createItem} from './support/catalogActions';
import {
  addItemToCart,
  getCartTotal,
  openCart,
  openStore,
  placeOrder,
  placeOrderByApi,
  selectPaymentMethod,
} from './support/checkoutActions';
import {expect, test} from './support/fixtures';
import {
  expectBalanceDue,
  openLedger,
  recordPayment,
  registerCustomerByApi,
} from './support/ledgerActions';
import {acceptOrder, cancelOrder, openOrder, transitionOrderByApi} from './support/orderActions';

function createCustomer(seller, name) {
  return seller.post(`/stores/${seller.storeId}/customers`, {name, openingBalanceMinor: 50_000});
}

async function createAcceptedKhataOrder(buyer, seller, lines) {
  const order = await placeOrderByApi(buyer, seller.storeId, lines, {paymentMethod: 'khata'});
  await transitionOrderByApi(seller, order, 'accept');
  return order;
}

async function readSharedFile(page) {
  await expect.poll(async () => (await getDeviceRecords(page)).shares).toHaveLength(1);
  const {file} = (await getDeviceRecords(page)).shares[0].content;
  return {...file, text: Buffer.from(file.dataUrl.split(',')[1], 'base64').toString()};
}

test('a custom price of ₹90 shows in that buyer’s cart while another buyer sees ₹100', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  const item = await createItem(seller, 'Basmati', 10_000);
  const buyer = await createUser({name: 'Loyal Buyer'});
  await registerCustomerByApi(seller, buyer);

  const sellerPage = await openApp(seller);
  await openLedger(sellerPage, t, buyer.name);
  await pressButton(sellerPage, 'Customer settings');
  await pressRow(sellerPage, 'Custom prices');
  await pressButton(sellerPage, 'Add price');
  await pressRow(getSheet(sellerPage), item.name);
  await fillField(sellerPage, 'Their price per kg', '90');
  await pressButton(getSheet(sellerPage), 'Save');
  await expect(getVisibleText(sellerPage, '₹90')).toBeVisible();

  for (const [user, expectedTotal, expectedLabelCount] of [
    [buyer, '₹90', 1],
    [await createUser(), '₹100', 0],
  ]) {
    const page = await openApp(user);
    await openStore(page, seller.store.name);
    await addItemToCart(page, t, item.name);
    await openCart(page, t);
    await expect(getCartTotal(page)).toHaveText(expectedTotal);
    await expect(getVisibleText(page, t('checkout:price.yours'))).toHaveCount(expectedLabelCount);
  }
});

test('a ₹300 khata order and a ₹200 payment leave ₹100', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller({creditAllowed: true});
  const item = await createItem(seller, 'Basmati', 30_000);
  const buyer = await createUser();
  const buyerPage = await openApp(buyer);
  await openStore(buyerPage, seller.store.name);
  await addItemToCart(buyerPage, t, item.name);
  await openCart(buyerPage, t);
  await selectPaymentMethod(buyerPage, t, 'khata');
  await placeOrder(buyerPage, t);

  const sellerPage = await openApp(seller);
  await openOrder(sellerPage, t);
  await acceptOrder(sellerPage, t);
  await pressButton(sellerPage, 'Back');
  await openLedger(sellerPage, t, buyer.name);
  await expectBalanceDue(sellerPage, t, '₹300');

  await recordPayment(sellerPage, t, '200');
  await expectBalanceDue(sellerPage, t, '₹100');

  await buyerPage.reload();
  await openTab(buyerPage, 'Khata');
  await expect(buyerPage.getByRole('button', {name: /Test Kirana.*₹100 Due/})).toBeVisible();
});

test('cancelling a second khata order nets zero', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller({creditAllowed: true});
  const item = await createItem(seller, 'Basmati', 10_000);
  const buyer = await createUser();
  await createAcceptedKhataOrder(buyer, seller, [{storeItemId: item.id, qty: 1}]);
  const page = await openApp(seller);
  await openLedger(page, t, buyer.name);
  await expectBalanceDue(page, t, '₹100');
  const order = await createAcceptedKhataOrder(buyer, seller, [{storeItemId: item.id, qty: 3}]);
  await expectBalanceDue(page, t, '₹400');

  await pressRow(page, new RegExp(`Credit given.*#${order.number}`));
  await pressButton(getSheet(page), 'See order');
  await cancelOrder(page, t);
  await pressButton(page, 'Back');

  await expectBalanceDue(page, t, '₹100');
  expect((await buyer.get('/me/balances')).items).toMatchObject([{balanceMinor: 10_000}]);
});

test('a payment whose response was lost is recorded once after a restart', async ({
  createSeller,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  await createCustomer(seller, 'Ramesh');
  const page = await openApp(seller);
  await openLedger(page, t, 'Ramesh');
  await expect(getVisibleText(page, 'Earlier balance')).toBeVisible();
  await page.route('**/ledger-entries', async route => {
    await route.fetch();
    await route.abort();
  });
  await recordPayment(page, t, '200');
  await expect(page.getByRole('alert').filter({hasText: /Ramesh, ₹200.*Try again/})).toBeVisible();

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.reload();

  await expect(getVisibleText(page, 'Saved in the khata: Ramesh, ₹200')).toBeVisible();
  await openLedger(page, t, /^Ramesh/);
  await expectBalanceDue(page, t, '₹300');
});

test('a statement reaches the share sheet as a PDF', async ({createSeller, openApp, t}) => {
  const seller = await createSeller();
  await createCustomer(seller, 'रमेश');
  const page = await openApp(seller);
  await openLedger(page, t, 'रमेश');

  await pressButton(page, 'Statement');
  await pressButton(getSheet(page), 'Share PDF');

  expect(await readSharedFile(page)).toMatchObject({
    name: expect.stringMatching(/^रमेश .*\.pdf$/),
    text: expect.stringMatching(/^%PDF-/),
  });
});

test('a customer named =1+1 stays text in the shared CSV', async ({createSeller, openApp}) => {
  const seller = await createSeller();
  await createCustomer(seller, '=1+1');
  const page = await openApp(seller);
  await openTab(page, 'Khata');

  await pressButton(page, 'Export my data');
  await pressButton(page, 'Export: Customers');

  expect((await readSharedFile(page)).text).toMatch(/^\uFEFFCustomer,.*\r\n"'=1\+1",,500,/);
});
