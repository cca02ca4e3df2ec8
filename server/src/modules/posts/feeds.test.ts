import {sql} from 'kysely';
import {beforeAll, describe, expect, test} from 'vitest';
import {createTestGroup, createTestPost, listTexts} from '../../../test/communityFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {selectFeedPage} from './feeds.service';

const server = setUpTestServer();

function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

async function createStoreFeed(texts) {
  const {seller, store} = await createTestStore(server);
  for (const text of texts) {
    await createTestPost(seller, {storeId: store.id, text});
  }
  return {seller, storeId: store.id, url: `/stores/${store.id}/posts`};
}

test('posts with the same timestamp are listed newest first', async () => {
  const {seller, url} = await createStoreFeed(['1', '2', '3']);

  expect(await listTexts(seller, url)).toEqual(['3', '2', '1']);
});

test('paging while posts arrive repeats and skips nothing', async () => {
  const {seller, storeId, url} = await createStoreFeed(['1', '2', '3', '4', '5']);
  const texts = [];

  let cursor;
  do {
    const {body: page} = await seller.get(url, {limit: 2, ...(cursor && {cursor})});
    texts.push(...page.items.map(post => post.text));
    cursor = page.nextCursor;
    await createTestPost(seller, {storeId, text: 'Later post'});
  } while (cursor);

  expect(texts).toEqual(['5', '4', '3', '2', '1']);
});

test('a cursor stays valid after its post is deleted', async () => {
  const {seller, url} = await createStoreFeed(['1', '2']);
  const {body: firstPage} = await seller.get(url, {limit: 1});
  await seller.delete(`/posts/${firstPage.items[0].id}`);

  expect(await listTexts(seller, `${url}?cursor=${firstPage.nextCursor}`)).toEqual(['1']);
});

test.each([[[1e30]], [[1.5]], [['1']]])('the cursor key %j is refused', async key => {
  const {seller, url} = await createStoreFeed([]);

  expect((await seller.get(url, {cursor: encodeCursor(key)})).body.code).toBe('INVALID_CURSOR');
});

test("a non-member can read neither a group's feed nor one of its posts", async () => {
  const {admin, group} = await createTestGroup(server);
  const post = await createTestPost(admin, {groupId: group.id});
  const nonMember = await createTestUser(server);

  expect((await nonMember.get(`/groups/${group.id}/posts`)).status).toBe(403);
  expect((await nonMember.get(`/posts/${post.id}`)).status).toBe(404);
});

describe('with 50,000 posts in each feed', () => {
  const feedFilters = {};
  let authorId;

  beforeAll(async () => {
    const {seller, store} = await createTestStore(server);
    const {group} = await createTestGroup(server);
    authorId = seller.id;
    feedFilters.store = {groupId: null, storeId: store.id};
    feedFilters.group = {groupId: group.id};
    for (const {storeId = null, groupId} of Object.values(feedFilters)) {
      await sql`
        INSERT INTO posts (id, request_hash, author_id, store_id, group_id, text, created_at)
        SELECT gen_random_uuid(), '', ${authorId}, ${storeId}, ${groupId}, 'Post', ${TEST_START_TIME}
        FROM generate_series(1, 50000)
      `.execute(server.database);
    }
    await sql`ANALYZE posts`.execute(server.database);
  });

  test.each([
    ['store', 'first', undefined],
    ['store', 'deep', encodeCursor([10_000])],
    ['group', 'first', undefined],
    ['group', 'deep', encodeCursor([60_000])],
  ])("the %s feed's %s page reads 21 rows from its index", async (feedName, _depth, cursor) => {
    const query = selectFeedPage(server.database, authorId, feedFilters[feedName], {
      cursor,
      limit: 20,
    });

    const planRows = await query.explain('text', sql`ANALYZE, COSTS OFF, TIMING OFF`);

    expect(JSON.stringify(planRows)).toMatch(
      new RegExp(
        `Index Scan Backward using posts_by_${feedName}_feed on posts \\(actual rows=21\\b`,
      ),
    );
  });
});
