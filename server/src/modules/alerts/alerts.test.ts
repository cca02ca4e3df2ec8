import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {createTestThread} from '../../../test/chatFixtures';
import {createTestCart, placeTestOrder} from '../../../test/checkoutFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {deleteStoreData} from '../deletion/deletion.service';
import {alertStalledOrders} from './stalledOrders.service';

const server = setUpTestServer({LOG_LEVEL: 'silent'});

async function createPlacedOrder(storeColumns) {
  const cart = await createTestCart(server, storeColumns);
  const placeOrder = () => placeTestOrder(cart.buyer, cart.store.id, cart.lines);
  return {...cart, placeOrder, order: await placeOrder()};
}

function priceOrder(seller, order) {
  const lines = [{id: order.lines[0].id, unitPriceMinor: 9000}];
  return seller.post(`/orders/${order.id}/transitions`, {action: 'set_prices', lines});
}

describe('badge counts', () => {
  async function getBadgeCounts(user) {
    return (await user.get('/me/badges')).body;
  }

  test('a placed order waits for the seller', async () => {
    const {seller, buyer} = await createPlacedOrder();

    expect((await getBadgeCounts(seller)).seller.waitingOrderCount).toBe(1);
    expect((await getBadgeCounts(buyer)).buyer.waitingOrderCount).toBe(0);
  });

  test('a priced order waits for the buyer', async () => {
    const {seller, buyer, order} = await createPlacedOrder();

    await priceOrder(seller, order);

    expect((await getBadgeCounts(seller)).seller.waitingOrderCount).toBe(0);
    expect((await getBadgeCounts(buyer)).buyer.waitingOrderCount).toBe(1);
  });

  test('a priced order at a removed store does not wait for the buyer', async () => {
    const {seller, buyer, store, order} = await createPlacedOrder();
    await priceOrder(seller, order);

    await deleteStoreData(server.database, store.id, server.clock.getTimestamp());

    expect((await getBadgeCounts(buyer)).buyer.waitingOrderCount).toBe(0);
  });

  test.each([
    ['buyer', 'seller'],
    ['seller', 'buyer'],
  ])("the %s's messages are one unread thread for the %s", async (senderRole, recipientRole) => {
    const chat = await createTestThread(server);
    await chat[senderRole].sendMessage();
    await chat[senderRole].sendMessage();

    expect(await getBadgeCounts(chat[recipientRole])).toMatchObject({
      [recipientRole]: {unreadThreadCount: 1},
      [senderRole]: {unreadThreadCount: 0},
    });
  });
});

describe('the SMS for a stalled order', () => {
  function scanAfterMinutes(minuteCount) {
    server.clock.advanceMinutes(minuteCount);
    return alertStalledOrders(server.context);
  }

  function getSmsTexts(user) {
    return server.mailer.sentMessages.filter(sms => sms.phone === user.phone).map(sms => sms.text);
  }

  test('is not sent before 2 minutes', async () => {
    const {seller} = await createPlacedOrder();

    await scanAfterMinutes(1.9);

    expect(getSmsTexts(seller)).toEqual([]);
  });

  test('goes to the seller of a placed order', async () => {
    const {seller, order} = await createPlacedOrder();

    await scanAfterMinutes(2);

    expect(getSmsTexts(seller)).toEqual([
      `GalliHaat: new order #${order.number} is waiting for you. Open the app to answer it.`,
    ]);
  });

  test("goes to the buyer of a priced order, in the buyer's language", async () => {
    const {seller, buyer, order} = await createPlacedOrder();
    await buyer.patch('/me', {language: 'mr'});
    await priceOrder(seller, order);

    await scanAfterMinutes(2);

    expect(getSmsTexts(buyer)).toEqual([expect.stringContaining(`#${order.number} चे भाव आले`)]);
  });

  test('is not sent once the order is accepted', async () => {
    const {seller, order} = await createPlacedOrder();
    await seller.post(`/orders/${order.id}/transitions`, {action: 'accept'});

    await scanAfterMinutes(2);

    expect(getSmsTexts(seller)).toEqual([]);
  });

  test('is sent once for an order that stays stalled', async () => {
    const {seller} = await createPlacedOrder();

    await scanAfterMinutes(2);
    await scanAfterMinutes(60);

    expect(getSmsTexts(seller)).toHaveLength(1);
  });

  test('is sent once by concurrent scans', async () => {
    const {seller} = await createPlacedOrder();

    await Promise.all([scanAfterMinutes(2), scanAfterMinutes(0)]);

    expect(getSmsTexts(seller)).toHaveLength(1);
  });

  test('covers all orders that wait for the user', async () => {
    const {seller, placeOrder} = await createPlacedOrder();
    await placeOrder();

    await scanAfterMinutes(2);

    expect(getSmsTexts(seller)).toEqual([expect.stringContaining('2 orders are waiting')]);
  });

  test.each([
    [14, 1],
    [15, 2],
  ])(
    '%i minutes after one SMS, another order brings the count to %i',
    async (minuteCount, expectedCount) => {
      const {seller, placeOrder} = await createPlacedOrder();
      await scanAfterMinutes(2);
      await placeOrder();

      await scanAfterMinutes(minuteCount);

      expect(getSmsTexts(seller)).toHaveLength(expectedCount);
    },
  );

  test.each([
    [239, 0],
    [240, 1],
  ])(
    'after %i minutes, a store that opens in 4 hours has received %i',
    async (minuteCount, expectedCount) => {
      const hours = [{weekday: 3, opensAt: '16:00', closesAt: '21:00'}];
      const {seller} = await createPlacedOrder({hours});

      await scanAfterMinutes(minuteCount);

      expect(getSmsTexts(seller)).toHaveLength(expectedCount);
    },
  );

  test('is held while the store is switched to closed', async () => {
    const {seller, store} = await createPlacedOrder();
    await seller.patch(`/stores/${store.id}`, {isOpen: false});

    await scanAfterMinutes(2);

    expect(getSmsTexts(seller)).toEqual([]);
  });

  test('is not sent to a user who turned it off', async () => {
    const {seller} = await createPlacedOrder();
    await seller.patch('/me', {isSmsAlertEnabled: false});

    await scanAfterMinutes(2);

    expect(getSmsTexts(seller)).toEqual([]);
  });

  test('is retried 15 minutes after a gateway failure', async () => {
    const {seller} = await createPlacedOrder();
    const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('timeout'));
    await scanAfterMinutes(2);
    sendMail.mockRestore();

    await scanAfterMinutes(15);

    expect(getSmsTexts(seller)).toHaveLength(1);
  });

  test('follows SMS_ORDER_ALERT_TEMPLATE', async () => {
    const {settings} = server.context;
    settings.SMS_ORDER_ALERT_TEMPLATE = 'Order {orderNumber} needs you. GLHAAT';
    onTestFinished(() => {
      delete settings.SMS_ORDER_ALERT_TEMPLATE;
    });
    const {seller, order} = await createPlacedOrder();

    await scanAfterMinutes(2);

    expect(getSmsTexts(seller)).toEqual([`Order ${order.number} needs you. GLHAAT`]);
  });
});
