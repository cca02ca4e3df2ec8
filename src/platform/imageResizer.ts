import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type {ImageResizer} from './platformServices';

// The library applies the EXIF orientation itself, before this extra rotation.
const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_DIRECTORY = null;
// EXIF metadata can hold the location where the photo was taken.
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(image, {maxDimension, quality}) {
    const {uri, size} = await NativeImageResizer.createResizedImage(
      image.uri,
      maxDimension,
      maxDimension,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri, name: 'photo.jpg', mimeType: 'image/jpeg', byteCount: size};
  },
};
