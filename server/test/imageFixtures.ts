import sharp from 'sharp';

export function createTestImage(width = 40, height = 30) {
  return sharp({create: {width, height, channels: 3, background: 'orange'}});
}

/** Uploads an image as `user` and returns its URL. */
export async function uploadTestPhoto(user) {
  const response = await user.uploadFile('/media', await createTestImage().jpeg().toBuffer());
  return response.body.url;
}
