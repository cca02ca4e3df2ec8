import type {CreateStoreInput, Store, UpdateStoreInput} from '@gallihaat/models/store';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../context/platformContext';
import {useShowToast} from '../../context/toastContext';
import {draftDiscarded} from '../../features/draftsSlice';
import {useAppDispatch} from '../../hooks/reduxHooks';
import {isLocalPhoto} from '../../hooks/usePhotoUpload';
import {useUpdateStoreMutation} from '../../services/storesApi';
import {useStoreForm, type StoreForm, type StoreFormValues} from './useStoreForm';

const DRAFT_KEY = 'storeSettings';

function buildFormValues(store: Store): StoreFormValues {
  return {
    name: store.name,
    category: store.category,
    photo: store.photoUrl,
    location: {lat: store.lat, lng: store.lng, locality: ''},
    deliveryRadiusKm: store.deliveryRadiusKm,
    shipsByCourier: store.shipsByCourier,
    hours: store.hours,
    upiId: store.upiId ?? '',
    creditAllowed: store.creditAllowed,
  };
}

function listChangedFields(values: object, baseline: Record<string, unknown>): [string, unknown][] {
  return Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseline[name]),
  );
}

/** The draft is for a process that ends behind the camera. Leaving the screen discards it. */
function useDiscardOnUnmount(form: StoreForm['form']): void {
  const dispatch = useAppDispatch();
  const {fileStorage} = usePlatformServices();

  useEffect(
    () => () => {
      dispatch(draftDiscarded(DRAFT_KEY));
      const photo = form.getValues('photo');
      if (isLocalPhoto(photo)) {
        fileStorage.deletePersistedFile(photo);
      }
    },
    [dispatch, fileStorage, form],
  );
}

interface StoreSettingsFormState {
  storeForm: StoreForm;
  isDirty: boolean;
  saveError: unknown;
}

export function useStoreSettingsForm(store: Store): StoreSettingsFormState {
  const {t} = useTranslation('stores');
  const showToast = useShowToast();
  const [updateStore, {error}] = useUpdateStoreMutation();
  const [baselineStore, setBaselineStore] = useState(store);
  const baselineValues = buildFormValues(baselineStore);
  const storeForm = useStoreForm(DRAFT_KEY, baselineValues, saveStore);
  useDiscardOnUnmount(storeForm.form);

  // The form can open on a cached store. A refetched one replaces the fields that are not edited.
  const applyRefetchedStore = useEffectEvent(() => {
    if (store !== baselineStore) {
      const edits = listChangedFields(storeForm.form.getValues(), baselineValues);
      setBaselineStore(store);
      storeForm.form.reset({...buildFormValues(store), ...Object.fromEntries(edits)});
      if (edits.length === 0) {
        storeForm.discardDraft();
      }
    }
  });
  useEffect(() => {
    applyRefetchedStore();
  }, [store]);

  async function saveStore(input: CreateStoreInput): Promise<void> {
    // Sending only the edits keeps a cached value from overwriting a change made on another phone.
    const changes: UpdateStoreInput = Object.fromEntries(listChangedFields(input, baselineStore));
    const {data: savedStore} = await updateStore({storeId: store.id, ...changes});
    if (savedStore) {
      setBaselineStore(savedStore);
      storeForm.form.reset(buildFormValues(savedStore));
      storeForm.discardDraft();
      showToast({tone: 'success', message: t('settings.saved')});
    }
  }

  return {
    storeForm,
    // formState.isDirty would miss the edits in a restored draft.
    isDirty: listChangedFields(storeForm.form.watch(), baselineValues).length > 0,
    saveError: error,
  };
}
