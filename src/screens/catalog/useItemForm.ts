import {amountFieldSchema} from '@gallihaat/models/money';
import {createItemSchema, type CreateItemInput} from '@gallihaat/models/storeItem';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {shallowEqual} from 'react-redux';
import {z} from 'zod';
import {usePlatformServices} from '../../context/platformContext';
import {useDraftForm} from '../../hooks/useDraftForm';
import {draftPhotoSchema, usePhotoUpload} from '../../hooks/usePhotoUpload';

const itemFormSchema = createItemSchema.pick({name: true, unit: true, category: true}).extend({
  priceMinor: amountFieldSchema,
  photo: draftPhotoSchema.nullable(),
  inStock: z.boolean(),
});
export type ItemFormValues = z.input<typeof itemFormSchema>;

export interface ItemForm {
  form: UseFormReturn<ItemFormValues, unknown, z.output<typeof itemFormSchema>>;
  /** Also true for a restored draft, which the form itself treats as its default values. */
  isDirty: boolean;
  uploadProgress: number | null;
  uploadError: unknown;
  /** Validates, uploads the photo, and passes the result to `saveItem`. */
  submitForm: () => Promise<void>;
  discardDraft: () => void;
}

export function useItemForm(
  draftKey: string,
  savedValues: ItemFormValues,
  saveItem: (input: CreateItemInput) => Promise<void>,
): ItemForm {
  const {fileStorage} = usePlatformServices();
  const {form, discardDraft} = useDraftForm(draftKey, itemFormSchema, savedValues);
  const {uploadPhoto, uploadProgress, uploadError} = usePhotoUpload();
  const values = useWatch({control: form.control}) as ItemFormValues;
  const hasLocalPhoto = values.photo !== null && typeof values.photo !== 'string';

  const submitForm = form.handleSubmit(async ({photo, ...fields}) => {
    const photoUrl = photo && (await uploadPhoto(photo));
    if (photoUrl !== undefined) {
      form.setValue('photo', photoUrl);
      await saveItem({...fields, photoUrl});
    }
  });

  function discardDraftAndPhoto(): void {
    const photo = form.getValues('photo');
    if (photo !== null && typeof photo !== 'string') {
      fileStorage.deletePersistedFile(photo);
    }
    discardDraft();
  }

  return {
    form,
    isDirty: !shallowEqual(values, savedValues),
    uploadProgress,
    uploadError: hasLocalPhoto ? uploadError : undefined,
    submitForm,
    discardDraft: discardDraftAndPhoto,
  };
}
