import {buildPreview} from '../../dev/preview/previewServer';

export const PREVIEW_DIRECTORY = 'build/preview';

/** Set REUSE_PREVIEW=1 to skip the build when only tests or the server have changed. */
export default async function buildPreviewForTests() {
  if (!process.env.REUSE_PREVIEW) {
    await buildPreview(PREVIEW_DIRECTORY);
  }
}
