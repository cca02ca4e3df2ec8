import {MAX_IMAGE_DIMENSION} from '@gallihaat/models/limits';
import sharp from 'sharp';
import {ApiError} from '../../http/apiError';

const THUMBNAIL_DIMENSION = 360;

// Only the JPEG, PNG and WebP decoders may read an upload.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

function rejectImage(error: Error): never {
  throw new ApiError('INVALID_IMAGE', `file is not a decodable image: ${error.message}`);
}

/** Re-encodes `content` as an upright JPEG without metadata, at full and at thumbnail size. */
export async function processImage(content: Buffer): Promise<{image: Buffer; thumbnail: Buffer}> {
  if (content.length === 0) {
    throw new ApiError('INVALID_IMAGE', 'file is empty');
  }
  const {width, height} = await sharp(content, {limitInputPixels: false})
    .metadata()
    .catch(rejectImage);
  if (Math.max(width, height) > MAX_IMAGE_DIMENSION) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `Image of ${width}x${height} exceeds ${MAX_IMAGE_DIMENSION} px`,
    );
  }

  const upright = sharp(content).autoOrient().flatten({background: 'white'});
  const [image, thumbnail] = await Promise.all([
    upright.clone().jpeg({quality: 80}).toBuffer(),
    upright
      .clone()
      .resize(THUMBNAIL_DIMENSION, THUMBNAIL_DIMENSION, {fit: 'inside', withoutEnlargement: true})
      .jpeg({quality: 70})
      .toBuffer(),
  ]).catch(rejectImage);
  return {image, thumbnail};
}
