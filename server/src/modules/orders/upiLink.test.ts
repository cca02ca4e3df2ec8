import {buildUpiUrl, getDueUpiPayment} from '@gallihaat/models/upi';
import {expect, test} from 'vitest';
import {
  addTestOrder,
  COURIER_FIELDS,
  createOrderParties,
  createTestOrder,
  REQUEST_LINE,
} from '../../../test/orderFixtures';
import {createTestOffer} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {buildUpiPayeeName} from './upiPayeeName';

const server = setUpTestServer();

test('the link for श्री गणेश & Sons and ₹1,234.50 is ASCII and percent-encoded', async () => {
  const parties = await createOrderParties(server, {name: 'श्री गणेश & Sons'});
  const lines = [{storeItemId: parties.item.id, qty: 12.345}];

  const {order} = await addTestOrder(parties, {paymentMethod: 'upi', lines});

  expect(buildUpiUrl(getDueUpiPayment(order))).toBe(
    'upi://pay?pa=kirana@okbank&pn=Shri%20Ganesh%20%26%20Sons&am=1234.50&cu=INR' +
      `&tr=GH${order.number}&tn=GalliHaat%20order%20${order.number}`,
  );
});

test.each([
  ['देशमुख किराणा २४', 'Deshmukh Kirana 24'],
  ['Café  🍰 Corner', 'Cafe Corner'],
  ['முருகன் ஸ்டோர்', 'shop@okbank'],
])('the payee name of %s is %s', (storeName, expectedName) => {
  expect(buildUpiPayeeName(storeName, 'shop@okbank')).toBe(expectedName);
});

test.each([
  ['has an unpriced line', {lines: [REQUEST_LINE]}],
  ['awaits its courier fee', COURIER_FIELDS],
  ['has unconfirmed prices', {state: 'priced'}],
  ['is cancelled', {state: 'cancelled'}],
])('no UPI payment is due on an order that %s', async (_title, fields) => {
  const {getOrder} = await createTestOrder(server, {paymentMethod: 'upi', ...fields});

  expect(getDueUpiPayment(await getOrder())).toBeNull();
});

test('no UPI payment is due on a ₹0 order', async () => {
  const parties = await createOrderParties(server);
  await createTestOffer(server, parties.store.id, {value: 100});

  const {order} = await addTestOrder(parties, {paymentMethod: 'upi'});

  expect(getDueUpiPayment(order)).toBeNull();
});

test("the seller's QR code collects only the unpaid part", async () => {
  const {seller, sendPayment} = await createTestOrder(server);

  const {body} = await sendPayment(seller, 'confirm', {paidMinor: 4000});

  expect(getDueUpiPayment(body).amountMinor).toBe(6000);
});
