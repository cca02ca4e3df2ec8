import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {usePlatformServices} from '../context/platformContext';
import {getPhotoUri, isLocalPhoto, type DraftPhoto} from '../hooks/usePhotoUpload';
import {AppButton} from './AppButton';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {IconButton} from './IconButton';
import {PhotoSourceSheet} from './PhotoSourceSheet';
import {Thumbnail} from './Thumbnail';

interface PhotoFieldProps extends FieldFrameProps {
  value: DraftPhoto | null;
  onChange: (photo: DraftPhoto | null) => void;
}

/** Picks one photo. The form uploads it on submit, with `usePhotoUpload`. */
export function PhotoField({value, onChange, ...frameProps}: PhotoFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const {fileStorage} = usePlatformServices();
  const [isPicking, setIsPicking] = useState(false);

  function replacePhoto(photo: DraftPhoto | null): void {
    onChange(photo);
    if (isLocalPhoto(value)) {
      fileStorage.deletePersistedFile(value);
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row items-center gap-3">
        {value === null ? (
          <Thumbnail photoUrl={null} icon="image-outline" className="h-20 w-20 rounded-control" />
        ) : (
          <Image
            accessible
            aria-label={frameProps.label}
            source={{uri: getPhotoUri(value)}}
            className="h-20 w-20 rounded-control"
          />
        )}
        <AppButton
          variant="secondary"
          icon="camera-outline"
          label={t(value === null ? 'photo.add' : 'photo.change')}
          onPress={() => setIsPicking(true)}
          className="flex-1"
        />
        {value !== null && (
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('photo.remove')}
            onPress={() => replacePhoto(null)}
          />
        )}
      </View>
      {isPicking && (
        <PhotoSourceSheet
          onPick={([photo]) => replacePhoto(photo ?? null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
