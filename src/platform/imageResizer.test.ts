import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import {imageResizer} from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({uri: 'file:///cache/1.JPEG', size: 240_000})),
}));

const IMAGE = {uri: 'file:///cache/a.heic', name: 'a.heic', mimeType: 'image/heic'};

test('requests a JPEG without upscaling or metadata', async () => {
  await imageResizer.resizeImage(IMAGE, {maxDimension: 1280, quality: 80});

  expect(NativeImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///cache/a.heic',
    1280,
    1280,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('describes the resized file', async () => {
  expect(await imageResizer.resizeImage(IMAGE, {maxDimension: 1280, quality: 80})).toEqual({
    uri: 'file:///cache/1.JPEG',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    byteCount: 240_000,
  });
});
