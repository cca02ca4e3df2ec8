import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {buildOrderInput, createTestCart} from '../../../test/checkoutFixtures';
import {
  createTestComment,
  createTestGroup,
  createTestMember,
  createTestPost,
  listTexts,
} from '../../../test/communityFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

async function createGroupWithBlock() {
  const {admin: blocker, group} = await createTestGroup(server);
  const blockedUser = await createTestMember(server, group);
  const post = await createTestPost(blocker, {groupId: group.id, text: 'By blocker'});
  await createTestPost(blockedUser, {groupId: group.id, text: 'By blocked user'});
  await createTestComment(blockedUser, post.id);
  await blocker.put(`/me/blocks/${blockedUser.id}`);
  return {blocker, blockedUser, group, post, feedUrl: `/groups/${group.id}/posts`};
}

test("a block hides the user's group posts from the blocker only", async () => {
  const {blocker, group, feedUrl} = await createGroupWithBlock();
  const otherMember = await createTestMember(server, group);

  expect(await listTexts(blocker, feedUrl)).toEqual(['By blocker']);
  expect(await listTexts(otherMember, feedUrl)).toEqual(['By blocked user', 'By blocker']);
});

test("a block hides the user's comments and leaves them out of the count", async () => {
  const {blocker, post} = await createGroupWithBlock();

  expect(await listTexts(blocker, `/posts/${post.id}/comments`)).toEqual([]);
  expect((await blocker.get(`/posts/${post.id}`)).body.commentCount).toBe(0);
});

test("blocking a seller empties their store's feed", async () => {
  const {seller, buyer, store} = await createTestCart(server);
  await createTestPost(seller, {storeId: store.id});

  await buyer.put(`/me/blocks/${seller.id}`);

  expect(await listTexts(buyer, `/stores/${store.id}/posts`)).toEqual([]);
});

test("a blocked user cannot comment on the blocker's post", async () => {
  const {blockedUser, post} = await createGroupWithBlock();

  const response = await blockedUser.post(`/posts/${post.id}/comments`, {
    id: randomUUID(),
    text: 'Hello',
  });

  expect(response.body.code).toBe('USER_BLOCKED');
});

test("a blocked user cannot ask to join the blocker's group", async () => {
  const {blocker, blockedUser, group} = await createGroupWithBlock();
  await blocker.delete(`/groups/${group.id}/members/${blockedUser.id}`);

  expect((await blockedUser.post(`/groups/${group.id}/join-requests`)).body.code).toBe(
    'USER_BLOCKED',
  );
});

test("a blocked buyer cannot order from the blocker's store", async () => {
  const {seller, buyer, store, lines} = await createTestCart(server);
  const input = await buildOrderInput(buyer, store.id, lines);

  await seller.put(`/me/blocks/${buyer.id}`);

  expect((await buyer.post('/orders', input)).body.code).toBe('USER_BLOCKED');
});

test('unblocking shows the posts again', async () => {
  const {blocker, blockedUser, feedUrl} = await createGroupWithBlock();

  await blocker.delete(`/me/blocks/${blockedUser.id}`);

  expect(await listTexts(blocker, feedUrl)).toEqual(['By blocked user', 'By blocker']);
});

test('the blocked user cannot remove the block', async () => {
  const {blocker, blockedUser} = await createGroupWithBlock();

  await blockedUser.delete(`/me/blocks/${blocker.id}`);

  expect((await blocker.get('/me/blocks')).body.items).toHaveLength(1);
});

test('a user blocked twice is listed once, without a phone', async () => {
  const {seller, buyer} = await createTestCart(server);

  await buyer.put(`/me/blocks/${seller.id}`);
  await buyer.put(`/me/blocks/${seller.id}`);

  expect((await buyer.get('/me/blocks')).body.items).toEqual([
    {userId: seller.id, name: 'Test Seller', storeName: 'Test Kirana'},
  ]);
});

test('a user cannot block themselves', async () => {
  const user = await createTestUser(server);

  expect((await user.put(`/me/blocks/${user.id}`)).body.code).toBe('SELF_BLOCK');
});

test('blocking an unknown user returns 404', async () => {
  const user = await createTestUser(server);

  expect((await user.put(`/me/blocks/${randomUUID()}`)).status).toBe(404);
});
