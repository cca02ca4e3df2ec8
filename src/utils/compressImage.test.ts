import {FAKE_IMAGE} from '../../dev/fakes/fakePlatformServices';
import {compressImage} from './compressImage';

function createResizer(getByteCount) {
  return {
    resizeImage: jest.fn(async (image, {quality}) => ({
      ...image,
      uri: `file:///quality-${quality}.jpg`,
      byteCount: getByteCount(quality),
    })),
  };
}

test('resizes to 1280 px once when the result fits 500 KB', async () => {
  const resizer = createResizer(() => 512_000);

  await compressImage(resizer, FAKE_IMAGE);

  expect(resizer.resizeImage.mock.calls).toEqual([[FAKE_IMAGE, {maxDimension: 1280, quality: 80}]]);
});

test('lowers the quality until the image fits', async () => {
  const image = await compressImage(
    createResizer(quality => quality * 10_000),
    FAKE_IMAGE,
  );

  expect(image.uri).toBe('file:///quality-50.jpg');
});

test('rejects when the lowest quality is still too large', async () => {
  await expect(
    compressImage(
      createResizer(() => 512_001),
      FAKE_IMAGE,
    ),
  ).rejects.toThrow('exceeds 512000 bytes');
});
