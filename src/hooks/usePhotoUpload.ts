import {useState} from 'react';
import {z} from 'zod';
import {usePlatformServices} from '../context/platformContext';
import type {LocalFile} from '../platform/platformServices';
import {useUploadMediaMutation} from '../services/mediaApi';

/** A photo in a form: a file on the device, or the URL of one that is already uploaded. */
export type DraftPhoto = LocalFile | string;
export const draftPhotoSchema = z.custom<DraftPhoto>();

export function isLocalPhoto(photo: DraftPhoto | null): photo is LocalFile {
  return photo !== null && typeof photo !== 'string';
}

export function getPhotoUri(photo: DraftPhoto): string {
  return typeof photo === 'string' ? photo : photo.uri;
}

interface PhotoUpload {
  /**
   * Resolves to the photo's URL, or to undefined after a failure. The local file is deleted once
   * uploaded, so the caller writes the URL back to its form.
   */
  uploadPhoto: (photo: DraftPhoto) => Promise<string | undefined>;
  /** From 0 to 1 during an upload, otherwise null. */
  uploadProgress: number | null;
  uploadError: unknown;
}

export function usePhotoUpload(): PhotoUpload {
  const {fileStorage} = usePlatformServices();
  const [uploadMedia, {error, isLoading}] = useUploadMediaMutation();
  const [fraction, setFraction] = useState(0);

  async function uploadPhoto(photo: DraftPhoto): Promise<string | undefined> {
    if (typeof photo === 'string') {
      return photo;
    }
    setFraction(0);
    const {data} = await uploadMedia({file: photo, onProgress: setFraction});
    if (data) {
      await fileStorage.deletePersistedFile(photo);
    }
    return data?.url;
  }

  return {uploadPhoto, uploadProgress: isLoading ? fraction : null, uploadError: error};
}
