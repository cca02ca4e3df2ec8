import {z} from 'zod';

/** A URL that `POST /media` returned. The server checks that the caller uploaded it. */
export const mediaUrlSchema = z.string().max(500);

export const uploadedMediaSchema = z.object({url: mediaUrlSchema});
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;

/** Maps a media URL or file name to that of its thumbnail. */
export function getThumbnailUrl(mediaUrl: string): string {
  return mediaUrl.replace(/\.jpg$/, '.thumbnail.jpg');
}
