import {MINUTES_PER_DAY} from '@gallihaat/models/calendar';
import {getThumbnailUrl} from '@gallihaat/models/media';
import {sql} from 'kysely';
import path from 'node:path';
import {expect, test, vi} from 'vitest';
import {holdLocks} from '../../../../dev/production/databaseLocks';
import {createTestThread} from '../../../test/chatFixtures';
import {createTestPost, createTestReport} from '../../../test/communityFixtures';
import {uploadTestPhoto} from '../../../test/imageFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {deleteOwnerlessMedia, deleteUnusedMedia, MEDIA_REFERENCES} from './mediaCleanup.service';

const server = setUpTestServer({LOG_LEVEL: 'silent'});

/** 2 while the image and its thumbnail are stored. */
function countFiles(photoUrl) {
  return [photoUrl, getThumbnailUrl(photoUrl)].filter(url =>
    server.mediaStorage.files.has(path.basename(url)),
  ).length;
}

async function runJobAfterDays(dayCount) {
  server.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);
  await deleteUnusedMedia(server.context);
}

async function createPostWithPhoto() {
  const {seller, store} = await createTestStore(server);
  const photoUrl = await uploadTestPhoto(seller);
  const post = await createTestPost(seller, {storeId: store.id, photoUrls: [photoUrl]});
  return {seller, post, photoUrl};
}

test('MEDIA_REFERENCES lists every foreign key to media', async () => {
  const {rows} = await sql`
    SELECT conrelid::regclass::name AS table_name, attname AS column_name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
    WHERE confrelid = 'media'::regclass
    ORDER BY table_name, column_name
  `.execute(server.database);

  expect(MEDIA_REFERENCES).toEqual(rows);
});

test.each([
  [29, 2],
  [30, 0],
])('after %i days an unused upload has %i files', async (dayCount, expectedCount) => {
  const photoUrl = await uploadTestPhoto(await createTestUser(server));

  await runJobAfterDays(dayCount);

  expect(countFiles(photoUrl)).toBe(expectedCount);
});

test.each([
  ['store', ({seller, store}, photoUrl) => seller.patch(`/stores/${store.id}`, {photoUrl})],
  [
    'catalog item',
    ({seller, store, item}, photoUrl) =>
      seller.patch(`/stores/${store.id}/items/${item.id}`, {photoUrl}),
  ],
  [
    'post',
    ({seller, store}, photoUrl) =>
      createTestPost(seller, {storeId: store.id, photoUrls: [photoUrl]}),
  ],
  ['message', ({seller}, photoUrl) => seller.sendMessage({type: 'photo', body: photoUrl})],
])('the photo of a %s is kept', async (_referrer, attachPhoto) => {
  const parties = await createTestThread(server);
  const photoUrl = await uploadTestPhoto(parties.seller);
  await attachPhoto(parties, photoUrl);

  await runJobAfterDays(30);

  expect(countFiles(photoUrl)).toBe(2);
});

test('the photo of a deleted post is deleted', async () => {
  const {seller, post, photoUrl} = await createPostWithPhoto();
  await seller.delete(`/posts/${post.id}`);

  await runJobAfterDays(30);

  expect(countFiles(photoUrl)).toBe(0);
});

test('the photo of a deleted post is kept while a report on it is open', async () => {
  const {seller, post, photoUrl} = await createPostWithPhoto();
  await createTestReport(await createTestUser(server), 'post', post.id);
  await seller.delete(`/posts/${post.id}`);

  await runJobAfterDays(30);

  expect(countFiles(photoUrl)).toBe(2);
});

test('a photo that is being attached during the run is kept', async () => {
  const {seller, store} = await createTestStore(server);
  const photoUrl = await uploadTestPhoto(seller);
  const attachment = await holdLocks(
    server.context.settings.DATABASE_URL,
    'UPDATE stores SET photo_id = $1 WHERE id = $2',
    [path.basename(photoUrl, '.jpg'), store.id],
  );

  const run = runJobAfterDays(30);
  await attachment.waitForBlockedStatement();
  await attachment.release();
  await run;

  expect(countFiles(photoUrl)).toBe(2);
});

test('the job deletes the files that an account deletion failed to delete', async () => {
  const user = await createTestUser(server);
  const photoUrl = await uploadTestPhoto(user);
  vi.spyOn(server.mediaStorage, 'deleteFile').mockRejectedValueOnce(new Error('EROFS'));
  await user.delete('/me');
  expect(countFiles(photoUrl)).toBe(2);

  await deleteOwnerlessMedia(server.context);

  expect(countFiles(photoUrl)).toBe(0);
});
