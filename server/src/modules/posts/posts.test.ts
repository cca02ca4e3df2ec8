import {describe, expect, test} from 'vitest';
import {
  buildGroupInput,
  buildPostInput,
  createTestGroup,
  createTestMember,
  createTestPost,
  listTexts,
  TEST_OFFER,
} from '../../../test/communityFixtures';
import {uploadTestPhoto} from '../../../test/imageFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

describe('creating a post', () => {
  test("a store's post is published under the store's name", async () => {
    const {seller, store} = await createTestStore(server);
    const post = await createTestPost(seller, {storeId: store.id, text: ' Fresh stock '});
    const buyer = await createTestUser(server);

    expect((await buyer.get(`/posts/${post.id}`)).body).toMatchObject({
      authorName: 'Test Kirana',
      text: 'Fresh stock',
      canDelete: false,
    });
  });

  test('five photos keep their order', async () => {
    const {seller, store} = await createTestStore(server);
    const photoUrls = await Promise.all([1, 2, 3, 4, 5].map(() => uploadTestPhoto(seller)));

    const post = await createTestPost(seller, {storeId: store.id, text: '', photoUrls});

    expect(post.photoUrls).toEqual(photoUrls);
  });

  test.each([
    ['no content', {text: '  '}],
    ['1,001 characters', {text: 'a'.repeat(1001)}],
    ['a NUL character', {text: 'a\0b'}],
    ['six photos', {photoUrls: Array(6).fill('https://example.invalid/a.jpg')}],
    ['no target', {storeId: null}],
  ])('a post with %s is invalid', async (_description, fields) => {
    const {seller, store} = await createTestStore(server);

    const response = await seller.post('/posts', buildPostInput({storeId: store.id, ...fields}));

    expect(response).toMatchObject({status: 400, body: {code: 'INVALID_INPUT'}});
  });

  test("another user's photo is refused, and nothing is written", async () => {
    const {seller, store} = await createTestStore(server);
    const photoUrls = [await uploadTestPhoto(await createTestUser(server))];

    const response = await seller.post(
      '/posts',
      buildPostInput({storeId: store.id, photoUrls, offer: TEST_OFFER}),
    );

    expect(response.body.code).toBe('INVALID_PHOTO_URL');
    expect(await listTexts(seller, `/stores/${store.id}/posts`)).toEqual([]);
    expect((await seller.get(`/stores/${store.id}`)).body.offers).toEqual([]);
  });

  test("a user cannot post to another user's store", async () => {
    const {store} = await createTestStore(server);
    const {seller: otherSeller} = await createTestStore(server);

    expect((await otherSeller.post('/posts', buildPostInput({storeId: store.id}))).status).toBe(
      403,
    );
  });

  test('a non-member cannot post to a group', async () => {
    const {group} = await createTestGroup(server);
    const nonMember = await createTestUser(server);

    const response = await nonMember.post('/posts', buildPostInput({groupId: group.id}));

    expect(response).toMatchObject({status: 403, body: {code: 'NOT_GROUP_MEMBER'}});
  });
});

describe('retrying a post', () => {
  async function createPublishedInput() {
    const {seller, store} = await createTestStore(server);
    const input = buildPostInput({storeId: store.id, offer: TEST_OFFER});
    await seller.post('/posts', input);
    return {seller, store, input};
  }

  test('ten identical parallel requests create one post and one offer', async () => {
    const {seller, store} = await createTestStore(server);
    const input = buildPostInput({storeId: store.id, offer: TEST_OFFER});

    const responses = await Promise.all(
      Array.from({length: 10}, () => seller.post('/posts', input)),
    );

    expect(responses.map(response => response.status)).toEqual(Array(10).fill(201));
    expect(await listTexts(seller, `/stores/${store.id}/posts`)).toHaveLength(1);
    expect((await seller.get(`/stores/${store.id}`)).body.offers).toHaveLength(1);
  });

  test('a retry after the offer has expired returns the post', async () => {
    const {seller, input} = await createPublishedInput();
    server.clock.advanceMinutes(24 * 60);

    expect((await seller.post('/posts', input)).body).toMatchObject({
      id: input.id,
      offer: {active: false},
    });
  });

  test('the same id with other content is refused', async () => {
    const {seller, input} = await createPublishedInput();

    expect((await seller.post('/posts', {...input, text: 'Edited'})).body.code).toBe('ID_CONFLICT');
  });

  test('the same request from another user is refused', async () => {
    const {input} = await createPublishedInput();
    const otherUser = await createTestUser(server);

    expect((await otherUser.post('/posts', input)).body.code).toBe('ID_CONFLICT');
  });

  test('a retry does not publish a deleted post again', async () => {
    const {seller, store, input} = await createPublishedInput();
    await seller.delete(`/posts/${input.id}`);

    expect((await seller.post('/posts', input)).status).toBe(404);
    expect(await listTexts(seller, `/stores/${store.id}/posts`)).toEqual([]);
  });

  test("a retry does not publish a deleted store's offer at its owner's new store", async () => {
    const {seller, store} = await createTestStore(server);
    const {body: group} = await seller.post('/groups', buildGroupInput());
    const input = buildPostInput({groupId: group.id, offer: TEST_OFFER});
    await seller.post('/posts', input);
    await seller.delete(`/stores/${store.id}`);
    const {body: newStore} = await seller.post('/stores', {...store, name: 'New Kirana'});

    expect((await seller.post('/posts', input)).status).toBe(404);
    expect((await seller.get(`/stores/${newStore.id}`)).body.offers).toEqual([]);
  });
});

test.each([
  ['author', 204, []],
  ['admin', 204, []],
  ['member', 403, ['Test post']],
  ['nonMember', 404, ['Test post']],
])('deleting a group post as %s returns %i', async (role, expectedStatus, expectedTexts) => {
  const {admin, group} = await createTestGroup(server);
  const users = {
    admin,
    author: await createTestMember(server, group),
    member: await createTestMember(server, group),
    nonMember: await createTestUser(server),
  };
  const post = await createTestPost(users.author, {groupId: group.id});

  expect((await users[role].delete(`/posts/${post.id}`)).status).toBe(expectedStatus);
  expect(await listTexts(admin, `/groups/${group.id}/posts`)).toEqual(expectedTexts);
});
