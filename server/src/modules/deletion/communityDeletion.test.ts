import {expect, test} from 'vitest';
import {
  createTestComment,
  createTestGroup,
  createTestMember,
  createTestPost,
  createTestReport,
  listTexts,
  TEST_OFFER,
} from '../../../test/communityFixtures';
import {uploadTestPhoto} from '../../../test/imageFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {listValidOffers} from '../offers/offers.service';

const server = setUpTestServer();

test("deleting the admin's account makes the earliest member the admin", async () => {
  const {admin, group} = await createTestGroup(server);
  const member = await createTestMember(server, group);
  await createTestMember(server, group);

  await admin.delete('/me');

  expect((await member.get(`/groups/${group.id}`)).body).toMatchObject({
    membership: 'admin',
    memberCount: 2,
  });
});

test('a group is deleted when all its members delete their accounts at once', async () => {
  const {admin, group} = await createTestGroup(server);
  const members = [admin, await createTestMember(server, group)];
  await Promise.all(members.map(member => createTestPost(member, {groupId: group.id})));

  const responses = await Promise.all(members.map(member => member.delete('/me')));

  expect(responses.map(response => response.status)).toEqual([204, 204]);
  expect((await (await createTestUser(server)).get(`/groups/${group.id}`)).status).toBe(404);
});

test("account deletion removes the user's posts and comments", async () => {
  const {admin, group} = await createTestGroup(server);
  const member = await createTestMember(server, group);
  const post = await createTestPost(admin, {groupId: group.id, text: 'By admin'});
  await createTestComment(member, post.id);
  await createTestPost(member, {groupId: group.id, photoUrls: [await uploadTestPhoto(member)]});

  await member.delete('/me');

  expect(await listTexts(admin, `/groups/${group.id}/posts`)).toEqual(['By admin']);
  expect(await listTexts(admin, `/posts/${post.id}/comments`)).toEqual([]);
});

test("account deletion removes the copies of the user's content in reports", async () => {
  const {seller, store} = await createTestStore(server);
  const report = await createTestReport(await createTestUser(server), 'store', store.id);

  await seller.delete('/me');

  expect(await server.database.selectFrom('reports').select('id').execute()).not.toContainEqual({
    id: report.id,
  });
});

test('store deletion ends its offers', async () => {
  const {seller, store} = await createTestStore(server);
  await createTestPost(seller, {storeId: store.id, offer: TEST_OFFER});

  await seller.delete(`/stores/${store.id}`);

  expect(await listValidOffers(server.database, [store.id], TEST_START_TIME)).toEqual([]);
});

test("store deletion removes the store's posts and keeps its owner's personal ones", async () => {
  const {seller, store} = await createTestStore(server);
  const {group} = await createTestGroup(server);
  await seller.post('/groups/join', {inviteCode: group.inviteCode});
  await createTestPost(seller, {storeId: store.id});
  await createTestPost(seller, {groupId: group.id, offer: TEST_OFFER});
  await createTestPost(seller, {groupId: group.id, text: 'Personal'});

  await seller.delete(`/stores/${store.id}`);

  const query = server.database
    .selectFrom('posts')
    .select('text')
    .where('authorId', '=', seller.id);
  expect(await query.execute()).toEqual([{text: 'Personal'}]);
});
