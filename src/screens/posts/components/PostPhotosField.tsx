import {MAX_POST_PHOTO_COUNT} from '@gallihaat/models/limits';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';
import {FieldFrame} from '../../../components/FieldFrame';
import {Icon} from '../../../components/Icon';
import {PhotoSourceSheet} from '../../../components/PhotoSourceSheet';
import {usePlatformServices} from '../../../context/platformContext';
import type {PostFormControl, PostPhoto} from '../postFormSchema';

export function PostPhotosField({control}: {control: PostFormControl}): React.JSX.Element {
  const {t} = useTranslation(['posts', 'common']);
  const {fileStorage} = usePlatformServices();
  const {field} = useController({control, name: 'photos'});
  const [isPicking, setIsPicking] = useState(false);
  const photos = field.value;

  function removePhoto(removedPhoto: PostPhoto): void {
    field.onChange(photos.filter(photo => photo !== removedPhoto));
    fileStorage.deletePersistedFile(removedPhoto.file);
  }

  return (
    <FieldFrame label={t('photos.label', {limit: MAX_POST_PHOTO_COUNT})}>
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <View
            key={index}
            className="h-[76px] w-[76px] overflow-hidden rounded-control bg-surface-raised">
            <Image
              aria-hidden
              source={{uri: photo.file.uri}}
              resizeMethod="resize"
              className="h-full w-full"
            />
            <Pressable
              role="button"
              aria-label={t('photos.remove', {number: index + 1})}
              onPress={() => removePhoto(photo)}
              className="absolute right-0 top-0 h-12 w-12 items-end p-1 active:opacity-70">
              <View className="rounded-full bg-black/70 p-1">
                <Icon name="close" size={18} tone="on-primary" />
              </View>
            </Pressable>
          </View>
        ))}
        {photos.length < MAX_POST_PHOTO_COUNT && (
          <Pressable
            role="button"
            aria-label={t('common:photo.add')}
            onPress={() => setIsPicking(true)}
            className="h-[76px] w-[76px] items-center justify-center rounded-control border border-dashed border-accent bg-accent/10 active:opacity-70">
            <Icon name="camera-plus-outline" size={28} tone="accent" />
          </Pressable>
        )}
      </View>
      {isPicking && (
        <PhotoSourceSheet
          maxCount={MAX_POST_PHOTO_COUNT - photos.length}
          onPick={files => field.onChange([...photos, ...files.map(file => ({file}))])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
