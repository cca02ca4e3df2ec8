import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import {getDeviceRecords, restartApp} from '../dev/preview/playwrightDevice';
import {
  fillField,
  getSheet,
  getVisibleText,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import {createItem} from './support/catalogActions';
import {
  addItemToCart,
  openCart,
  openStore,
  placeOrder,
  placeOrderByApi,
  selectFulfilment,
} from './support/checkoutActions';
import {expect, test} from './support/fixtures';
import {
  completeOrder,
  confirmPrices,
  expectOrderState,
  markOrderReady,
  openOrder,
  priceOrder,
} from './support/orderActions';

function createSaree(seller) {
  return createItem(seller, 'Cotton saree', 123_450, {unit: 'piece'});
}

async function placeUpiOrder(buyer, seller) {
  const lines = [{storeItemId: (await createSaree(seller)).id, qty: 1}];
  return placeOrderByApi(buyer, seller.storeId, lines, {paymentMethod: 'upi'});
}

test('a UPI payment is claimed after the app was killed, then confirmed', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller({upiId: 'kirana@okbank'});
  const buyer = await createUser();
  await placeUpiOrder(buyer, seller);
  const [buyerPage, sellerPage] = await Promise.all([openApp(buyer), openApp(seller)]);

  await openOrder(buyerPage, t);
  await pressButton(buyerPage, 'Pay now · ₹1,234.50');
  await expect(buyerPage.getByText('Back to GalliHaat')).toBeVisible();
  await restartApp(buyerPage);
  await pressButton(buyerPage, 'I have paid ₹1,234.50');
  await openOrder(sellerPage, t);
  await pressButton(sellerPage, 'Received ₹1,234.50');

  await expect(getVisibleText(buyerPage, 'Paid')).toBeVisible();
});

test("the seller's QR code decodes to the order's UPI link", async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller({name: 'श्री गणेश & Sons', upiId: 'ganesh@okbank'});
  const order = await placeUpiOrder(await createUser(), seller);
  const page = await openApp(seller);
  await openOrder(page, t);

  await pressButton(page, 'Show QR code');
  const screenshot = await page
    .getByRole('img', {name: 'UPI QR code'})
    .screenshot({animations: 'disabled'});

  const {data, info} = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  expect(decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
    'upi://pay?pa=ganesh@okbank&pn=Shri%20Ganesh%20%26%20Sons&am=1234.50&cu=INR' +
      `&tr=GH${order.number}&tn=GalliHaat%20order%20${order.number}`,
  );
});

test('a courier order goes from the cart to completion', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller({shipsByCourier: true});
  await createSaree(seller);
  const [buyerPage, sellerPage] = await Promise.all([openApp(await createUser()), openApp(seller)]);

  await openStore(buyerPage, 'Test Kirana');
  await addItemToCart(buyerPage, t, 'Cotton saree');
  await openCart(buyerPage, t);
  await selectFulfilment(buyerPage, t, 'courier', {
    address: '4 Janpath, New Delhi',
    pincode: '110001',
  });
  await placeOrder(buyerPage, t);
  await openOrder(sellerPage, t);
  await priceOrder(sellerPage, t, {}, {courierFee: '80'});
  await pressButton(buyerPage, 'Accept prices · ₹1,314.50');
  await markOrderReady(sellerPage, t);
  await pressButton(sellerPage, 'Send for delivery');
  await pressRow(sellerPage, 'Courier company');
  await selectOption(sellerPage, 'India Post');
  await fillField(getSheet(sellerPage), 'Tracking number', 'EM 1234 5678 9in');
  await pressButton(sellerPage, 'Mark as sent');
  await expectOrderState(sellerPage, t, 'out_for_delivery');
  await completeOrder(sellerPage, t);
  await expectOrderState(buyerPage, t, 'completed');
  await pressButton(buyerPage, 'Copy tracking number');

  expect((await getDeviceRecords(buyerPage)).clipboardText).toBe('EM 1234 5678 9in');
});

test('completing a priced order with a part payment puts the rest on khata', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  const buyer = await createUser();
  await placeOrderByApi(buyer, seller.storeId, [{requestText: 'Toor dal', qty: 1, unit: 'kg'}]);
  const [buyerPage, sellerPage] = await Promise.all([openApp(buyer), openApp(seller)]);

  await openOrder(sellerPage, t);
  await priceOrder(sellerPage, t, {'Toor dal': '140'});
  await openOrder(buyerPage, t);
  await confirmPrices(buyerPage, t);
  await markOrderReady(sellerPage, t);
  await completeOrder(sellerPage, t, {paidText: '100'});
  await expect(getVisibleText(buyerPage, '₹40 added to khata')).toBeVisible();
});
