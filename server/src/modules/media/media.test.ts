import sharp from 'sharp';
import {beforeEach, expect, test, vi} from 'vitest';
import {createTestImage, uploadTestPhoto} from '../../../test/imageFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {requireOwnedMediaId} from './media.service';

const server = setUpTestServer({LOG_LEVEL: 'silent'});
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

const uploadImage = async image => user.uploadFile('/media', await image.toBuffer());
const downloadMedia = url => server.anonymous.get(new URL(url).pathname);
const readMetadata = async url => sharp((await downloadMedia(url)).rawBody).metadata();

test.each(['jpeg', 'png', 'webp'])('stores a %s upload as a JPEG', async format => {
  const {body} = await uploadImage(createTestImage().toFormat(format));

  expect(await readMetadata(body.url)).toMatchObject({format: 'jpeg', width: 40, height: 30});
});

test('stores a rotated photo upright', async () => {
  const {body} = await uploadImage(createTestImage().withMetadata({orientation: 6}).jpeg());

  expect(await readMetadata(body.url)).toMatchObject({width: 30, height: 40});
});

test('removes EXIF data', async () => {
  const {body} = await uploadImage(
    createTestImage()
      .withExif({IFD0: {Artist: 'Owner'}})
      .jpeg(),
  );

  expect((await readMetadata(body.url)).exif).toBeUndefined();
});

test('serves a 360 px thumbnail', async () => {
  const {body} = await uploadImage(createTestImage(1280, 960).jpeg());

  const metadata = await readMetadata(body.url.replace('.jpg', '.thumbnail.jpg'));

  expect(metadata).toMatchObject({width: 360, height: 270});
});

test('serves media with a one-year cache lifetime', async () => {
  const response = await downloadMedia(await uploadTestPhoto(user));

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test.each([
  ['text', async () => 'name,price'],
  ['an empty file', async () => ''],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a GIF', () => createTestImage().gif().toBuffer()],
  [
    'a truncated JPEG',
    async () => (await createTestImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
  ],
])('refuses %s as INVALID_IMAGE', async (_description, createContent) => {
  const response = await user.uploadFile('/media', await createContent(), 'photo.jpg');

  expect(response).toMatchObject({status: 400, body: {code: 'INVALID_IMAGE'}});
});

test('refuses an image wider than 1280 px', async () => {
  const response = await uploadImage(createTestImage(1281, 10).jpeg());

  expect(response).toMatchObject({status: 413, body: {code: 'IMAGE_TOO_LARGE'}});
});

test('refuses a file over 500 KB', async () => {
  const response = await user.uploadFile('/media', Buffer.alloc(500 * 1024 + 1));

  expect(response).toMatchObject({status: 413, body: {code: 'IMAGE_TOO_LARGE'}});
});

test('refuses a body that is not multipart', async () => {
  expect((await user.post('/media', {file: 'photo'})).status).toBe(400);
});

test('returns 503 when the storage is unwritable', async () => {
  vi.spyOn(server.mediaStorage, 'writeFile').mockRejectedValue(new Error('EACCES'));

  expect((await uploadImage(createTestImage().jpeg())).status).toBe(503);
});

test('a download returns 503 when the storage is unreadable', async () => {
  const photoUrl = await uploadTestPhoto(user);
  vi.spyOn(server.mediaStorage, 'readFile').mockRejectedValue(new Error('EIO'));

  expect((await user.get(new URL(photoUrl).pathname)).status).toBe(503);
});

test("requireOwnedMediaId refuses another user's photo", async () => {
  const photoUrl = await uploadTestPhoto(await createTestUser(server));

  await expect(requireOwnedMediaId(server.context, user.id, photoUrl)).rejects.toMatchObject({
    code: 'INVALID_PHOTO_URL',
  });
});

test('requireOwnedMediaId refuses a URL on another host', async () => {
  const photoUrl = (await uploadTestPhoto(user)).replace('localhost:3000', 'example.com');

  await expect(requireOwnedMediaId(server.context, user.id, photoUrl)).rejects.toMatchObject({
    code: 'INVALID_PHOTO_URL',
  });
});
