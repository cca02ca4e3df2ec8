import {createStoreSchema, upiIdSchema, type CreateStoreInput} from '@gallihaat/models/store';
import type {Control, UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {useDraftForm} from '../../hooks/useDraftForm';
import {draftPhotoSchema, usePhotoUpload} from '../../hooks/usePhotoUpload';
import {namedLocationSchema} from '../../utils/fieldSchemas';

const storeFormSchema = createStoreSchema.omit({lat: true, lng: true, photoUrl: true}).extend({
  photo: draftPhotoSchema.nullable(),
  location: namedLocationSchema,
  shipsByCourier: z.boolean(),
  upiId: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(upiIdSchema.nullable()),
});
export type StoreFormValues = z.input<typeof storeFormSchema>;
type StoreFormOutput = z.output<typeof storeFormSchema>;
export type StoreFormControl = Control<StoreFormValues, unknown, StoreFormOutput>;

export interface StoreForm {
  form: UseFormReturn<StoreFormValues, unknown, StoreFormOutput>;
  submitForm: () => Promise<void>;
  discardDraft: () => void;
  isSubmitting: boolean;
  uploadProgress: number | null;
  uploadError: unknown;
}

/** The form of onboarding and store settings. It uploads the photo, then calls `saveStore`. */
export function useStoreForm(
  draftKey: string,
  defaultValues: StoreFormValues,
  saveStore: (input: CreateStoreInput) => Promise<void>,
): StoreForm {
  const {form, discardDraft} = useDraftForm(draftKey, storeFormSchema, defaultValues);
  const {uploadPhoto, uploadProgress, uploadError} = usePhotoUpload();

  const submitForm = form.handleSubmit(async ({photo, location: {lat, lng}, ...fields}) => {
    const photoUrl = photo === null ? null : await uploadPhoto(photo);
    if (photoUrl !== undefined) {
      form.setValue('photo', photoUrl);
      await saveStore({...fields, lat, lng, photoUrl});
    }
  });

  return {
    form,
    submitForm,
    discardDraft,
    isSubmitting: form.formState.isSubmitting,
    uploadProgress,
    // Removing the photo is a way past a failed upload.
    uploadError: form.watch('photo') === null ? undefined : uploadError,
  };
}
