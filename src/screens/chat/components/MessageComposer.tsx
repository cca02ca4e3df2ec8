import {MAX_MESSAGE_LENGTH} from '@gallihaat/models/limits';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {buildTextSchema} from '@gallihaat/models/text';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {ComposerInput} from '../../../components/ComposerInput';
import {FieldError} from '../../../components/FieldError';
import {IconButton} from '../../../components/IconButton';
import {ItemPickerSheet} from '../../../components/ItemPickerSheet';
import {PhotoSourceSheet} from '../../../components/PhotoSourceSheet';
import {useDraftForm} from '../../../hooks/useDraftForm';
import type {LocalFile} from '../../../platform/platformServices';
import {useThreadContext} from '../threadContext';
import {useAttachedItem} from '../useAttachedItem';
import {useSingleFlight} from '../useSingleFlight';
import {ItemSummary} from './ItemSummary';
import {ProposalSheet} from './ProposalSheet';

const MAX_PICKED_PHOTO_COUNT = 5;

const composerSchema = z.object({body: buildTextSchema(0, MAX_MESSAGE_LENGTH)});

export function MessageComposer({initialItemId}: {initialItemId?: string}): React.JSX.Element {
  const {t} = useTranslation('chat');
  const {threadKey, queueMessage} = useThreadContext();
  const {storeId, buyerId} = threadKey;
  const {form, discardDraft} = useDraftForm(`message:${storeId}:${buyerId}`, composerSchema, {
    body: '',
  });
  const {field, fieldState} = useController({control: form.control, name: 'body'});
  const {attachedItem, setAttachedItem} = useAttachedItem(initialItemId);
  const [openSheet, setOpenSheet] = useState<'item' | 'photo' | 'proposal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const sendMessage = useSingleFlight(
    form.handleSubmit(({body}) => {
      queueMessage(attachedItem ? {type: 'product', body, ...attachedItem} : {type: 'text', body});
      form.reset({body: ''});
      discardDraft();
      setAttachedItem(null);
    }),
  );

  function sendPhotos(photos: LocalFile[]): void {
    photos.forEach(photoFile => queueMessage({type: 'photo', photoFile}));
  }

  function replaceAttachedItem(item: StoreItem | null): void {
    setAttachedItem(item);
    closeSheet();
  }

  return (
    <View className="gap-2 border-t border-border bg-surface p-2">
      {attachedItem && (
        <View className="gap-2 px-1">
          <ItemSummary item={attachedItem.item}>
            <IconButton
              icon="close"
              tone="muted"
              label={t('composer.removeItem')}
              onPress={() => setAttachedItem(null)}
            />
          </ItemSummary>
          <AppButton
            variant="secondary"
            icon="tag-outline"
            label={t('proposal.start')}
            onPress={() => setOpenSheet('proposal')}
          />
        </View>
      )}
      <FieldError message={fieldState.error?.message} className="px-4" />
      <View className="flex-row items-end gap-2">
        <ComposerInput
          label={t('composer.label')}
          value={field.value}
          onChangeText={field.onChange}
          className="flex-1">
          <IconButton
            icon="tag-outline"
            label={t('composer.attachItem')}
            onPress={() => setOpenSheet('item')}
          />
          {field.value === '' && (
            <IconButton
              icon="camera-outline"
              label={t('composer.sendPhoto')}
              onPress={() => setOpenSheet('photo')}
            />
          )}
        </ComposerInput>
        <View className="rounded-full bg-primary">
          <IconButton
            icon="send"
            tone="on-primary"
            label={t('composer.send')}
            isDisabled={field.value.trim() === '' && !attachedItem}
            onPress={sendMessage}
          />
        </View>
      </View>

      {openSheet === 'photo' && (
        <PhotoSourceSheet
          maxCount={MAX_PICKED_PHOTO_COUNT}
          onPick={sendPhotos}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'item' && (
        <ItemPickerSheet storeId={storeId} onPick={replaceAttachedItem} onClose={closeSheet} />
      )}
      {openSheet === 'proposal' && attachedItem && (
        <ProposalSheet
          subject={attachedItem}
          onQueued={() => replaceAttachedItem(null)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
