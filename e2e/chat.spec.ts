import {randomUUID} from 'node:crypto';
import {restartApp} from '../dev/preview/playwrightDevice';
import {getVisibleText, openTab, pressButton, pressRow} from './support/actions';
import {getDeliveryMarks, sendChatPhoto, sendChatText, submitProposal} from './support/chatActions';
import {
  addItemToCart,
  getCartTotal,
  getPlaceOrderButton,
  openCart,
  openStore,
} from './support/checkoutActions';
import {expect, test} from './support/fixtures';

const ITEM_NAME = 'Toor dal';

function createItem(seller) {
  return seller.post(`/stores/${seller.storeId}/items`, {
    name: ITEM_NAME,
    priceMinor: 10_000,
    unit: 'kg',
  });
}

test('an accepted proposal sets the cart price for 24 hours, then the custom price returns', async ({
  createSeller,
  createUser,
  openApp,
  server,
  t,
}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createUser()]);
  const {storeId} = seller;
  const item = await createItem(seller);
  const thread = await buyer.post('/threads', {storeId});
  const {customerId} = await seller.get(`/threads/${thread.id}`);
  await seller.put(`/stores/${storeId}/customers/${customerId}/prices/${item.id}`, {
    priceMinor: 9000,
  });
  const [sellerPage, buyerPage] = await Promise.all([openApp(seller), openApp(buyer)]);

  await openStore(buyerPage, seller.store.name);
  await addItemToCart(buyerPage, t, ITEM_NAME);
  await pressButton(buyerPage, t('storefront:item.ask', {name: ITEM_NAME}));
  await pressButton(buyerPage, t('chat:proposal.start'));
  await submitProposal(buyerPage, t, '85');

  await openTab(sellerPage, t('tabWithBadge', {label: t('tabs.Chats'), badgeCount: 1}));
  await pressRow(sellerPage, buyer.name);
  await pressButton(sellerPage, t('chat:proposal.accept'));

  await pressButton(buyerPage, t('chat:proposal.buy'));
  await openCart(buyerPage, t);
  await expect(getCartTotal(buyerPage)).toHaveText('₹85');

  await server.advanceClock(24 * 60);
  await restartApp(buyerPage);
  await openStore(buyerPage, seller.store.name);
  await openCart(buyerPage, t);
  await expect(getCartTotal(buyerPage)).toHaveText('₹90');
});

test('offline, the catalogue is readable, ordering is disabled, and chat queues until reconnect', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createUser()]);
  await createItem(seller);
  const page = await openApp(buyer);
  await openStore(page, seller.store.name);
  await addItemToCart(page, t, ITEM_NAME);

  await page.context().setOffline(true);
  await pressButton(page, t('storefront:chat'));
  await sendChatText(page, t, 'Do you deliver today?');
  await sendChatPhoto(page, t);
  await expect(getDeliveryMarks(page, t, 'queued')).toHaveCount(2);

  await page.evaluate(() => window.previewDevice.setForeground(false));
  await restartApp(page);
  await expect(getVisibleText(page, t('offlineBanner'))).toBeVisible();
  await openStore(page, seller.store.name);
  await expect(getVisibleText(page, '₹100 / kg')).toBeVisible();
  await openCart(page, t);
  await expect(getPlaceOrderButton(page, t)).toBeDisabled();
  await pressButton(page, t('back'));
  await pressButton(page, t('storefront:chat'));
  await expect(getDeliveryMarks(page, t, 'queued')).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(getDeliveryMarks(page, t, 'sent')).toHaveCount(2);
  const [thread] = (await seller.get('/threads')).items;
  expect((await seller.get(`/threads/${thread.id}/messages`)).items).toMatchObject([
    {type: 'photo'},
    {body: 'Do you deliver today?'},
  ]);
});

test("a khata reminder appears in the chat in the buyer's language", async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createUser({language: 'mr'})]);
  const thread = await buyer.post('/threads', {storeId: seller.storeId});
  const {customerId} = await seller.get(`/threads/${thread.id}`);
  await seller.post(`/stores/${seller.storeId}/customers/${customerId}/ledger-entries`, {
    id: randomUUID(),
    type: 'credit',
    amountMinor: 30_000,
  });
  const page = await openApp(seller);

  await openTab(page, t('tabs.Customers'));
  await pressRow(page, buyer.name);
  await pressButton(page, t('chat:sendReminder'));

  await expect(page.getByRole('button', {name: '₹300 उधारी बाकी आहे'})).toBeVisible();
});
