import {MAX_IMAGE_BYTES, MAX_IMAGE_DIMENSION} from '@gallihaat/models/limits';
import type {ImageResizer, LocalFile} from '../platform/platformServices';

const JPEG_QUALITIES = [80, 65, 50, 35, 20];

/** Lowers the JPEG quality until `image` fits the upload limits. */
export async function compressImage(
  imageResizer: ImageResizer,
  image: LocalFile,
): Promise<LocalFile> {
  for (const quality of JPEG_QUALITIES) {
    const {byteCount, ...file} = await imageResizer.resizeImage(image, {
      maxDimension: MAX_IMAGE_DIMENSION,
      quality,
    });
    if (byteCount <= MAX_IMAGE_BYTES) {
      return file;
    }
  }
  throw new Error(`Image exceeds ${MAX_IMAGE_BYTES} bytes at quality ${JPEG_QUALITIES.at(-1)}`);
}
