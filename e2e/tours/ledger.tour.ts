import {randomUUID} from 'node:crypto';
import {
  fillField,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  pressRow,
} from '../support/actions';
import {createItem} from '../support/catalogActions';
import {placeOrderByApi} from '../support/checkoutActions';
import {expect, test} from '../support/fixtures';
import {inspectScreen, inspectSheet} from '../support/inspectScreen';
import {
  addEntryByApi,
  openLedger,
  recordPayment,
  registerCustomerByApi,
  typeOnKeypad,
} from '../support/ledgerActions';
import {transitionOrderByApi} from '../support/orderActions';

const TWELVE_DAYS_IN_MINUTES = 12 * 24 * 60;

test('customer list, merging and export', async ({createSeller, openApp, server, t}) => {
  const seller = await createSeller();
  const page = await openApp(seller);
  await openTab(page, t('tabs.Customers'));
  await expect(getVisibleText(page, t('ledger:customers.emptyTitle'))).toBeVisible();
  await inspectScreen(page, 'ledger-customers-empty');

  await server.advanceClock(-TWELVE_DAYS_IN_MINUTES);
  for (const customer of [
    {name: 'Dnyaneshwar Vitthalrao Kulkarni-Deshpande (caterer)', openingBalanceMinor: 12_345_650},
    {name: 'सुनीता जाधव', openingBalanceMinor: -25_000},
    {name: 'पाटील काका', phone: '9876543210', openingBalanceMinor: 84_000},
    {name: 'Imran Shaikh'},
  ]) {
    await seller.post(`/stores/${seller.storeId}/customers`, customer);
  }
  await server.advanceClock(TWELVE_DAYS_IN_MINUTES);

  await pressButton(page, t('ledger:customers.add'));
  await fillField(page, t('ledger:customerForm.name'), 'Ramesh Patil');
  await fillField(page, t('ledger:customerForm.phone'), '98765 43210');
  await fillField(page, t('ledger:customerForm.openingBalance'), '1,250');
  await inspectScreen(page, 'ledger-new-customer');
  await pressButton(getSheet(page), t('save'));

  await pressButton(page, t('ledger:merge.start'));
  await inspectSheet(page, t, 'ledger-merge-confirm');
  await inspectScreen(page, 'ledger-merge-suggestion');
  await pressButton(page, t('ledger:settings.title'));
  await inspectScreen(page, 'ledger-settings-unregistered');
  await pressRow(page, t('ledger:merge.action'));
  await inspectSheet(page, t, 'ledger-merge-target');

  await pressButton(page, t('back'));
  await pressButton(page, t('back'));
  await inspectScreen(page, 'ledger-customers');
  await pressButton(page, t('ledger:export.title'));
  await inspectScreen(page, 'ledger-export');
  await pressButton(page, t('back'));

  await pressRow(page, 'Ramesh Patil');
  await pressButton(page, t('ledger:merge.start'));
  await pressButton(getSheet(page), t('ledger:merge.confirm'));
  await pressRow(page, t('ledger:entryKinds.merge'));
  await pressRow(getSheet(page), t('ledger:merge.earlierEntries'));
  await expect(getVisibleText(page, '−₹840')).toBeVisible();
  await inspectScreen(page, 'ledger-merged');
});

test('ledger, custom prices and the buyer’s balances', async ({
  createSeller,
  createUser,
  openApp,
  server,
  t,
}) => {
  const seller = await createSeller({name: 'श्री गणेश किराणा आणि जनरल स्टोअर्स', creditAllowed: true});
  const buyer = await createUser({name: 'Priya Deshmukh'});
  const item = await createItem(seller, 'Indrayani rice, hand-pounded', 7200);
  const path = await registerCustomerByApi(seller, buyer);
  await seller.patch(path, {creditAllowed: true, creditLimitMinor: 500_000});
  await seller.put(`${path}/prices/${item.id}`, {priceMinor: 6800});
  await server.advanceClock(-TWELVE_DAYS_IN_MINUTES);
  await addEntryByApi(seller, path, 'credit', 184_050, 'महिन्याचा किराणा, bill 2231');
  await server.advanceClock(TWELVE_DAYS_IN_MINUTES);
  const reversedEntry = await addEntryByApi(seller, path, 'payment', 5000);
  await seller.post(`${path}/ledger-entries/${reversedEntry.id}/reversal`, {id: randomUUID()});
  await addEntryByApi(seller, path, 'payment', 50_000, 'Cash, sent with her son');
  const order = await placeOrderByApi(buyer, seller.storeId, [{storeItemId: item.id, qty: 5}], {
    paymentMethod: 'khata',
  });
  await transitionOrderByApi(seller, order, 'accept');

  const page = await openApp(seller);
  await openLedger(page, t, buyer.name);
  await pressRow(page, `#${order.number}`);
  await inspectScreen(page, 'ledger-entry');
  await pressButton(page, t('ledger:entry.reverse'));
  await inspectSheet(page, t, 'ledger-reverse');
  await pressButton(getSheet(page), t('close'));
  await inspectScreen(page, 'ledger-entries');
  await pressButton(page, t('ledger:statement.title'));
  await inspectSheet(page, t, 'ledger-statement');

  await pressButton(page, t('ledger:settings.title'));
  await pressRow(page, t('ledger:credit.limit'));
  await inspectSheet(page, t, 'ledger-credit-limit');
  await inspectScreen(page, 'ledger-settings');
  await pressRow(page, t('ledger:prices.title'));
  await pressRow(page, item.name);
  await inspectSheet(page, t, 'ledger-custom-price');
  await inspectScreen(page, 'ledger-custom-prices');
  await pressButton(page, t('back'));
  await pressButton(page, t('back'));

  await pressButton(page, t('ledger:ledger.addCredit'));
  await typeOnKeypad(page, '1250');
  await inspectScreen(page, 'ledger-keypad');
  await page.route('**/ledger-entries', route => route.abort());
  await pressButton(getSheet(page), t('save'));
  await expect(getVisibleText(page, t('ledger:write.unconfirmed'))).toBeVisible();
  await inspectScreen(page, 'ledger-unconfirmed');

  const buyerPage = await openApp(buyer);
  await openTab(buyerPage, t('tabs.Balances'));
  await expect(getVisibleText(buyerPage, t('ledger:summary.buyer.due'))).toBeVisible();
  await inspectScreen(buyerPage, 'ledger-balances');
});

test('a failed refetch and full storage', async ({createSeller, openApp, t}) => {
  const seller = await createSeller();
  const customer = {name: 'पाटील काका', openingBalanceMinor: 84_000};
  await seller.post(`/stores/${seller.storeId}/customers`, customer);
  const page = await openApp(seller);
  await openLedger(page, t, customer.name);
  await expect(getVisibleText(page, '+₹840')).toBeVisible();
  await pressButton(page, t('back'));

  await page.route('**/ledger-entries?*', route => route.abort());
  await pressRow(page, customer.name);
  await expect(getVisibleText(page, t('errors.unreachable'))).toBeVisible();
  await inspectScreen(page, 'ledger-refetch-failed');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage quota is exceeded');
    };
  });
  await recordPayment(page, t, '200');
  await expect(getVisibleText(page, t('errors.storageFull'))).toBeVisible();
  await inspectScreen(page, 'ledger-storage-full');
});
