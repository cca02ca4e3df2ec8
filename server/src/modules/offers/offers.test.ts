import {describe, expect, test} from 'vitest';
import {createTestCart, placeTestOrder} from '../../../test/checkoutFixtures';
import {
  buildPostInput,
  createTestGroup,
  createTestPost,
  listTexts,
  TEST_OFFER,
} from '../../../test/communityFixtures';
import {createTestOffer, createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

/** A cart of ₹100 at a store that has posted an offer of 10%, to `group` if one is given. */
async function createOfferCart(group) {
  const cart = await createTestCart(server);
  const {seller, buyer, store, lines} = cart;
  if (group) {
    await seller.post('/groups/join', {inviteCode: group.inviteCode});
  }
  const target = group ? {groupId: group.id} : {storeId: store.id};
  const post = await createTestPost(seller, {...target, offer: TEST_OFFER});
  const getDiscountMinor = async () =>
    (await buyer.post('/orders/quote', {storeId: store.id, lines})).body.discountMinor;
  return {...cart, post, getDiscountMinor};
}

describe('posting an offer', () => {
  test('the offer applies until its expiry', async () => {
    const {getDiscountMinor} = await createOfferCart();
    expect(await getDiscountMinor()).toBe(1000);

    server.clock.freezeAt('2027-03-10T18:30:00.000Z');

    expect(await getDiscountMinor()).toBe(0);
  });

  test.each([
    [{value: 0}, 'INVALID_INPUT'],
    [{value: 101}, 'INVALID_INPUT'],
    [{value: 10.5}, 'INVALID_INPUT'],
    [{kind: 'flat', value: 0}, 'INVALID_INPUT'],
    [{minOrderMinor: -1}, 'INVALID_INPUT'],
    [{expiresAt: '9999-12-31T23:59:59-23:00'}, 'INVALID_INPUT'],
    [{expiresAt: '0000-01-01T00:00:00+05:30'}, 'OFFER_EXPIRY_IN_PAST'],
    [{expiresAt: '2027-03-10T11:59:00+05:30'}, 'OFFER_EXPIRY_IN_PAST'],
  ])('an offer with %j is refused with %s', async (fields, code) => {
    const {seller, store} = await createTestStore(server);
    const input = buildPostInput({storeId: store.id, offer: {...TEST_OFFER, ...fields}});

    expect(await seller.post('/posts', input)).toMatchObject({status: 400, body: {code}});
  });

  test('a 21st valid offer is refused', async () => {
    const {seller, store} = await createTestStore(server);
    await Promise.all(Array.from({length: 20}, () => createTestOffer(server, store.id)));

    const response = await seller.post(
      '/posts',
      buildPostInput({storeId: store.id, offer: TEST_OFFER}),
    );

    expect(response).toMatchObject({status: 409, body: {code: 'OFFER_LIMIT'}});
  });

  test('a user without a store cannot attach an offer', async () => {
    const {admin, group} = await createTestGroup(server);

    const response = await admin.post(
      '/posts',
      buildPostInput({groupId: group.id, offer: TEST_OFFER}),
    );

    expect(response).toMatchObject({status: 403, body: {code: 'OFFER_REQUIRES_STORE'}});
  });

  test("a group post cannot carry an offer of another user's store", async () => {
    const {admin, group} = await createTestGroup(server);
    const {store} = await createTestStore(server);
    const input = buildPostInput({groupId: group.id, storeId: store.id, offer: TEST_OFFER});

    expect((await admin.post('/posts', input)).status).toBe(403);
  });

  test('an offer posted to a group applies to non-members too', async () => {
    const {getDiscountMinor} = await createOfferCart((await createTestGroup(server)).group);

    expect(await getDiscountMinor()).toBe(1000);
  });

  test("a group post with an offer stays out of the store's feed", async () => {
    const {buyer, store} = await createOfferCart((await createTestGroup(server)).group);

    expect(await listTexts(buyer, `/stores/${store.id}/posts`)).toEqual([]);
  });
});

describe('ending an offer', () => {
  test('the discount stops and the post shows the offer as inactive', async () => {
    const {seller, buyer, post, getDiscountMinor} = await createOfferCart();

    await seller.post(`/offers/${post.offer.id}/end`);

    expect(await getDiscountMinor()).toBe(0);
    expect((await buyer.get(`/posts/${post.id}`)).body.offer.active).toBe(false);
  });

  test('only the owner can end it', async () => {
    const {buyer, post, getDiscountMinor} = await createOfferCart();

    expect((await buyer.post(`/offers/${post.offer.id}/end`)).status).toBe(403);
    expect(await getDiscountMinor()).toBe(1000);
  });

  test('deleting its post ends it', async () => {
    const {seller, post, getDiscountMinor} = await createOfferCart();

    await seller.delete(`/posts/${post.id}`);

    expect(await getDiscountMinor()).toBe(0);
  });

  test('the deletion of its group ends it', async () => {
    const {admin, group} = await createTestGroup(server);
    const {seller, getDiscountMinor} = await createOfferCart(group);

    await admin.delete(`/groups/${group.id}/members/${admin.id}`);
    await seller.delete(`/groups/${group.id}/members/${seller.id}`);

    expect(await getDiscountMinor()).toBe(0);
  });

  test('an order placed earlier keeps the offer when it is repriced', async () => {
    const {seller, buyer, store, lines, post} = await createOfferCart();
    const order = await placeTestOrder(buyer, store.id, lines);
    server.clock.advanceMinutes(1);
    await seller.delete(`/posts/${post.id}`);

    const response = await seller.post(`/orders/${order.id}/transitions`, {
      action: 'set_prices',
      lines: [{id: order.lines[0].id, qty: 2}],
    });

    expect(response.body.discountMinor).toBe(2000);
  });
});
