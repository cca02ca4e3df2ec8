import {
  fillField,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../support/actions';
import {createItem} from '../support/catalogActions';
import {placeOrderByApi} from '../support/checkoutActions';
import {expect, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {
  expectOrderState,
  fillLinePrice,
  getActionButton,
  openOrder,
  transitionOrderByApi,
} from '../support/orderActions';

async function createOrders(createSeller, createUser) {
  const seller = await createSeller({
    name: 'श्री स्वामी समर्थ किराणा आणि जनरल स्टोअर्स',
    upiId: 'swamisamarth.kirana@okbank',
    shipsByCourier: true,
  });
  const buyer = await createUser({name: 'Priyadarshini Kulkarni-Deshpande'});
  const rice = await createItem(seller, 'Indrayani rice, hand-pounded, new harvest', 6850);
  const riceLine = {storeItemId: rice.id, qty: 5, note: 'Two separate bags please'};
  const address = 'Flat 12, Sahyadri Society, near Karve statue, Kothrud, Pune';
  const placeOrder = (lines, fields) => placeOrderByApi(buyer, seller.storeId, lines, fields);

  const courier = await placeOrder([riceLine], {
    fulfilment: 'delivery',
    address,
    pincode: '411038',
  });
  const courierUrl = `/orders/${courier.id}/transitions`;
  await seller.post(courierUrl, {
    action: 'set_prices',
    deliveryFeeMinor: 9000,
    lines: [{id: courier.lines[0].id, qty: 5.1, unitPriceMinor: 7000}],
  });
  await buyer.post(courierUrl, {action: 'confirm_prices', expectedTotalMinor: 44_700});
  await seller.post(courierUrl, {action: 'mark_ready'});
  await seller.post(courierUrl, {
    action: 'dispatch',
    courierName: 'India Post',
    trackingRef: 'EM482910375IN',
  });
  await seller.post(courierUrl, {
    action: 'complete',
    paidMinor: 30_000,
    shouldChargeToLedger: true,
  });

  const claimed = await placeOrder([riceLine], {
    fulfilment: 'delivery',
    address,
    paymentMethod: 'upi',
  });
  await buyer.post(`/orders/${claimed.id}/payment`, {action: 'claim', paidMinor: 30_000});
  await transitionOrderByApi(seller, claimed, 'accept', 'mark_ready');

  const unpaid = await placeOrder([riceLine], {paymentMethod: 'upi'});
  const unpriced = await placeOrder([
    {requestText: 'तूर डाळ', qty: 0.5, unit: 'kg', note: 'पॉलिश नसलेली'},
    riceLine,
  ]);
  return {seller, buyer, courier, claimed, unpaid, unpriced};
}

test("the seller's order screens", async ({createSeller, createUser, openApp, t}) => {
  const {seller, claimed, unpaid, unpriced} = await createOrders(createSeller, createUser);
  const page = await openApp(seller);
  await pressButton(page, t('dashboard:viewOrders'));
  await expect(getVisibleText(page, t('orders:filters.new')).first()).toBeVisible();
  await inspectScreen(page, 'orders-filtered');
  await pressButton(page, t('back'));

  await openTab(page, t('tabs.Orders'));
  await expect(getVisibleText(page, t('orders:states.completed')).first()).toBeAttached();
  await inspectScreen(page, 'orders-list');

  await openOrder(page, t, unpriced);
  await expectOrderState(page, t, 'placed');
  await inspectScreen(page, 'orders-unpriced');
  await getActionButton(page, t, 'set_prices').click();
  await fillLinePrice(page, t, 'तूर डाळ', '145');
  await inspectScreen(page, 'orders-pricing');
  await pressButton(page, t('orders:pricing.submit'));
  await expectOrderState(page, t, 'priced');
  await pressButton(page, t('back'));

  await openOrder(page, t, unpaid);
  await getActionButton(page, t, 'showQrCode').click();
  await inspectScreen(page, 'orders-qr-code');
  await pressButton(page, t('close'));
  await pressButton(page, t('back'));

  await openOrder(page, t, claimed);
  await expectOrderState(page, t, 'ready');
  await inspectScreen(page, 'orders-claimed');
  await getActionButton(page, t, 'dispatch').click();
  await selectOption(page, t('orders:dispatch.courier'));
  await inspectScreen(page, 'orders-dispatch');
  await pressButton(page, t('close'));

  await getActionButton(page, t, 'mark_returned').click();
  await inspectScreen(page, 'orders-confirmation');
  await pressButton(page, t('close'));

  await getActionButton(page, t, 'complete').click();
  await selectOption(page, t('orders:completion.part'));
  await fillField(page, t('orders:receipt.amount'), '300');
  await inspectScreen(page, 'orders-completion');
});

test("the buyer's order screens", async ({createSeller, createUser, openApp, t}) => {
  const {buyer, courier, unpaid} = await createOrders(createSeller, createUser);
  const page = await openApp(buyer);
  await openTab(page, t('tabs.Balances'));
  await pressRow(page, courier.storeName);
  await expect(getVisibleText(page, t('orders:nextSteps.pay'))).toBeVisible();
  await inspectScreen(page, 'orders-at-store');

  await pressRow(page, `#${courier.number} `);
  await expectOrderState(page, t, 'completed');
  await inspectScreen(page, 'orders-completed');
  await getVisibleText(page, t('orders:timeline.title')).evaluate(title =>
    title.scrollIntoView({block: 'center'}),
  );
  await inspectScreen(page, 'orders-timeline');
  await pressButton(page, t('back'));

  await pressRow(page, `#${unpaid.number} `);
  await getActionButton(page, t, 'pay').click();
  await pressButton(page, 'Back to GalliHaat');
  await inspectScreen(page, 'orders-upi');
  await pressButton(getSheet(page), t('close'));
  await inspectScreen(page, 'orders-upi-attempt');
});
