import type {CreatePostInput} from '@gallihaat/models/post';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useCurrentUser} from '../../context/currentUserContext';
import {usePlatformServices} from '../../context/platformContext';
import {useDraftForm} from '../../hooks/useDraftForm';
import type {LocalFile} from '../../platform/platformServices';
import {useUploadMediaMutation} from '../../services/mediaApi';
import {isRefusal} from '../../services/requestFailure';
import {
  buildEmptyPostForm,
  postFormSchema,
  type PostFormControl,
  type PostPhoto,
} from './postFormSchema';

/** `photoFiles` stay on the device until the server confirms the post. */
export type PostSubmission = Omit<CreatePostInput, 'id'> & {photoFiles: LocalFile[]};

export interface PostFormOptions {
  draftKey: string;
  initialGroupId: string | null;
  /** The server's answer to the previous submission. */
  refusal: unknown;
  onSubmit: (submission: PostSubmission) => Promise<void>;
}

interface PostFormState {
  control: PostFormControl;
  hasContent: boolean;
  submitForm: () => Promise<void>;
  discardForm: () => void;
  isSubmitting: boolean;
  /** From 0 to 1 over all photos while one is uploading, otherwise null. */
  uploadProgress: number | null;
  uploadError: unknown;
}

/** The composer's persisted form. It uploads the photos, then calls `onSubmit`. */
export function usePostForm({
  draftKey,
  initialGroupId,
  refusal,
  onSubmit,
}: PostFormOptions): PostFormState {
  const navigation = useNavigation();
  const {storeId} = useCurrentUser();
  const {fileStorage} = usePlatformServices();
  const {form, discardDraft} = useDraftForm(
    draftKey,
    postFormSchema,
    buildEmptyPostForm(initialGroupId),
  );
  const [uploadMedia, upload] = useUploadMediaMutation();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const values = form.watch();

  /** Resolves to null if an upload fails or the user leaves the screen meanwhile. */
  async function uploadPhotos(photos: PostPhoto[]): Promise<string[] | null> {
    // The server deletes uploads that stay unused, which can happen to an old draft.
    const areUrlsExpired = isRefusal(refusal) && refusal.code === 'INVALID_PHOTO_URL';
    const photoUrls: string[] = [];
    for (const [index, {file, url}] of photos.entries()) {
      if (url && !areUrlsExpired) {
        photoUrls.push(url);
        continue;
      }
      const onProgress = (fraction: number): void =>
        setUploadedFraction((index + fraction) / photos.length);
      onProgress(0);
      const {data: media} = await uploadMedia({file, onProgress});
      if (!media || !navigation.isFocused()) {
        return null;
      }
      form.setValue(`photos.${index}.url`, media.url);
      photoUrls.push(media.url);
    }
    return photoUrls;
  }

  const submitForm = form.handleSubmit(async ({photos, ...fields}) => {
    const photoUrls = await uploadPhotos(photos);
    if (photoUrls) {
      const photoFiles = photos.map(photo => photo.file);
      await onSubmit({...fields, storeId: fields.groupId ? null : storeId, photoUrls, photoFiles});
    }
  });

  function discardForm(): void {
    values.photos.forEach(photo => fileStorage.deletePersistedFile(photo.file));
    discardDraft();
    navigation.goBack();
  }

  return {
    control: form.control,
    hasContent: values.text !== '' || values.photos.length > 0 || values.offer.kind !== 'none',
    submitForm,
    discardForm,
    isSubmitting: form.formState.isSubmitting,
    uploadProgress: upload.isLoading ? uploadedFraction : null,
    uploadError: values.photos.some(photo => !photo.url) ? upload.error : undefined,
  };
}
