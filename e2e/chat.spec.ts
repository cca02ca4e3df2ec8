import {restartApp} from '../dev/preview/playwrightDevice';
import {getVisibleText, openTab, pressButton, pressRow} from './support/actions';
import {createItem} from './support/catalogActions';
import {getDeliveryMarks, sendChatPhoto, sendChatText, submitProposal} from './support/chatActions';
import {
  addItemToCart,
  getCartTotal,
  getPlaceOrderButton,
  openCart,
  openStore,
} from './support/checkoutActions';
import {expect, test} from './support/fixtures';
import {addEntryByApi, registerCustomerByApi} from './support/ledgerActions';

const ITEM_NAME = 'Toor dal';

test('an accepted proposal sets the cart price for 24 hours, then the custom price returns', async ({
  createSeller,
  createUser,
  openApp,
  server,
  t,
}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createUser()]);
  const item = await createItem(seller, ITEM_NAME, 10_000);
  const customerPath = await registerCustomerByApi(seller, buyer);
  await seller.put(`${customerPath}/prices/${item.id}`, {priceMinor: 9000});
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

test.describe('offline, on a store page with an item in the cart', () => {
  let seller;
  let page;

  test.beforeEach(async ({createSeller, createUser, openApp, t}) => {
    seller = await createSeller();
    await createItem(seller, ITEM_NAME, 10_000);
    page = await openApp(await createUser());
    await openStore(page, seller.store.name);
    await addItemToCart(page, t, ITEM_NAME);
    await page.context().setOffline(true);
  });

  async function restartOnStorePage(t) {
    // Leaving the foreground writes the cache at once.
    await page.evaluate(() => window.previewDevice.setForeground(false));
    await restartApp(page);
    await expect(getVisibleText(page, t('offlineBanner'))).toBeVisible();
    await openStore(page, seller.store.name);
  }

  test('after a restart, the catalogue is readable and ordering is disabled', async ({t}) => {
    await restartOnStorePage(t);

    await expect(getVisibleText(page, '₹100 / kg')).toBeVisible();
    await openCart(page, t);
    await expect(getPlaceOrderButton(page, t)).toBeDisabled();
  });

  test('messages stay queued across a restart and are sent on reconnect', async ({t}) => {
    await pressButton(page, t('storefront:chat'));
    await sendChatText(page, t, 'Do you deliver today?');
    await sendChatPhoto(page, t);
    await expect(getDeliveryMarks(page, t, 'queued')).toHaveCount(2);
    await restartOnStorePage(t);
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
});

test("a khata reminder appears in the chat in the buyer's language", async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createUser({language: 'mr'})]);
  await addEntryByApi(seller, await registerCustomerByApi(seller, buyer), 'credit', 30_000);
  const page = await openApp(seller);

  await openTab(page, t('tabs.Customers'));
  await pressRow(page, buyer.name);
  await pressButton(page, t('chat:sendReminder'));

  await expect(page.getByRole('button', {name: '₹300 उधारी बाकी आहे'})).toBeVisible();
});
