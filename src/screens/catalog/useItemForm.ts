import {amountFieldSchema} from '@gallihaat/models/money';
import {createItemSchema, type CreateItemInput} from '@gallihaat/models/storeItem';
import {useRef} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {shallowEqual} from 'react-redux';
import {z} from 'zod';
import {usePlatformServices} from '../../context/platformContext';
import {useDraftForm} from '../../hooks/useDraftForm';
import {draftPhotoSchema, isLocalPhoto, usePhotoUpload} from '../../hooks/usePhotoUpload';

const itemFormSchema = createItemSchema.pick({name: true, unit: true, category: true}).extend({
  priceMinor: amountFieldSchema,
  photo: draftPhotoSchema.nullable(),
  inStock: z.boolean(),
});
export type ItemFormValues = z.input<typeof itemFormSchema>;

interface ItemFormOptions {
  draftKey: string;
  savedValues: ItemFormValues;
  /** Resolves to whether the server saved the item. */
  saveItem: (input: CreateItemInput) => Promise<boolean>;
  onClose: () => void;
}

export interface ItemForm {
  form: UseFormReturn<ItemFormValues, unknown, z.output<typeof itemFormSchema>>;
  /** Also true for a restored draft, which the form itself treats as its default values. */
  isDirty: boolean;
  uploadProgress: number | null;
  uploadError: unknown;
  /** Validates, uploads the photo, saves and closes. */
  submitForm: () => Promise<void>;
  /** Discards the draft and its photo. A submission that is still uploading saves nothing. */
  closeForm: () => void;
}

export function useItemForm({draftKey, savedValues, saveItem, onClose}: ItemFormOptions): ItemForm {
  const {fileStorage} = usePlatformServices();
  const {form, discardDraft} = useDraftForm(draftKey, itemFormSchema, savedValues);
  const {uploadPhoto, uploadProgress, uploadError} = usePhotoUpload();
  const isClosed = useRef(false);
  const values = useWatch({control: form.control}) as ItemFormValues;

  function closeForm(): void {
    isClosed.current = true;
    const photo = form.getValues('photo');
    if (isLocalPhoto(photo)) {
      fileStorage.deletePersistedFile(photo);
    }
    discardDraft();
    onClose();
  }

  const submitForm = form.handleSubmit(async ({photo, ...fields}) => {
    Keyboard.dismiss();
    const photoUrl = photo && (await uploadPhoto(photo));
    if (photoUrl === undefined || isClosed.current) {
      return;
    }
    form.setValue('photo', photoUrl);
    const isSaved = await saveItem({...fields, photoUrl});
    // After an early close, draftKey may belong to a newer form.
    if (isSaved && !isClosed.current) {
      closeForm();
    }
  });

  return {
    form,
    isDirty: !shallowEqual(values, savedValues),
    uploadProgress,
    uploadError: isLocalPhoto(values.photo) ? uploadError : undefined,
    submitForm,
    closeForm,
  };
}
