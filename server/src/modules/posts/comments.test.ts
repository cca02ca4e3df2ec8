import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {holdLocks} from '../../../../dev/production/databaseLocks';
import {
  createTestComment,
  createTestGroup,
  createTestMember,
  createTestPost,
  listTexts,
} from '../../../test/communityFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

async function createGroupPost() {
  const {admin, group} = await createTestGroup(server);
  const postAuthor = await createTestMember(server, group);
  const commenter = await createTestMember(server, group);
  const post = await createTestPost(postAuthor, {groupId: group.id});
  return {admin, group, postAuthor, commenter, post, url: `/posts/${post.id}/comments`};
}

test('comments are paged oldest first', async () => {
  const {commenter, post, url} = await createGroupPost();
  for (const text of ['1', '2', '3']) {
    await createTestComment(commenter, post.id, text);
  }

  const {body: firstPage} = await commenter.get(url, {limit: 2});

  expect(firstPage.items.map(comment => comment.text)).toEqual(['1', '2']);
  expect(await listTexts(commenter, `${url}?cursor=${firstPage.nextCursor}`)).toEqual(['3']);
});

test("the owner comments on the store's post under the store's name", async () => {
  const {seller, store} = await createTestStore(server);
  const post = await createTestPost(seller, {storeId: store.id});

  expect((await createTestComment(seller, post.id)).authorName).toBe('Test Kirana');
});

test('identical parallel requests create one comment', async () => {
  const {commenter, post, url} = await createGroupPost();
  const input = {id: randomUUID(), text: 'Thanks'};

  const responses = await Promise.all([1, 2, 3].map(() => commenter.post(url, input)));

  expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
  expect((await commenter.get(`/posts/${post.id}`)).body.commentCount).toBe(1);
});

test('a retry does not create a deleted comment again', async () => {
  const {admin, commenter, post, url} = await createGroupPost();
  const {id, text} = await createTestComment(commenter, post.id);
  await admin.delete(`/comments/${id}`);

  expect((await commenter.post(url, {id, text})).status).toBe(404);
  expect(await listTexts(admin, url)).toEqual([]);
});

test('a retry that waits for the deletion of its comment is refused', async () => {
  const {commenter, post, url} = await createGroupPost();
  const {id, text} = await createTestComment(commenter, post.id);
  const {DATABASE_URL} = server.context.settings;
  const deletion = await holdLocks(DATABASE_URL, 'DELETE FROM comments WHERE id = $1', [id]);

  const retry = commenter.post(url, {id, text});
  await deletion.waitForBlockedStatement();
  await deletion.release();

  expect((await retry).status).toBe(404);
});

test("the id of another user's comment is refused", async () => {
  const {admin, commenter, post, url} = await createGroupPost();
  const {id, text} = await createTestComment(commenter, post.id);

  expect((await admin.post(url, {id, text})).body.code).toBe('ID_CONFLICT');
});

test.each([0, 1001])('a comment of %i characters is invalid', async length => {
  const {commenter, url} = await createGroupPost();

  expect((await commenter.post(url, {id: randomUUID(), text: 'a'.repeat(length)})).status).toBe(
    400,
  );
});

test('a non-member can neither read nor write comments', async () => {
  const {url} = await createGroupPost();
  const nonMember = await createTestUser(server);

  expect((await nonMember.get(url)).status).toBe(404);
  expect((await nonMember.post(url, {id: randomUUID(), text: 'Hello'})).status).toBe(404);
});

test('deleting a post erases its comments', async () => {
  const {postAuthor, commenter, post} = await createGroupPost();
  await createTestComment(commenter, post.id);

  await postAuthor.delete(`/posts/${post.id}`);

  const query = server.database.selectFrom('comments').selectAll().where('postId', '=', post.id);
  expect(await query.execute()).toEqual([]);
});

test.each([
  ['commenter', 204, []],
  ['postAuthor', 204, []],
  ['admin', 204, []],
  ['member', 403, ['Test comment']],
  ['nonMember', 404, ['Test comment']],
])('deleting a comment as %s returns %i', async (role, expectedStatus, expectedTexts) => {
  const {group, post, url, ...users} = await createGroupPost();
  users.member = await createTestMember(server, group);
  users.nonMember = await createTestUser(server);
  const comment = await createTestComment(users.commenter, post.id);

  expect((await users[role].delete(`/comments/${comment.id}`)).status).toBe(expectedStatus);
  expect(await listTexts(users.admin, url)).toEqual(expectedTexts);
});
