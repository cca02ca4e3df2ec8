import {getThumbnailUrl} from '@gallihaat/models/media';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable} from 'react-native';
import {Icon} from '../../../components/Icon';
import {PhotoViewer} from '../../../components/PhotoViewer';
import {isOutboxEntry, type DisplayedMessage} from '../deliveryStatus';

interface MessagePhotoProps {
  message: DisplayedMessage;
  onLongPress?: () => void;
}

export function MessagePhoto({message, onLongPress}: MessagePhotoProps): React.JSX.Element {
  const {t} = useTranslation('chat');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const localUri = isOutboxEntry(message) ? message.photoFile?.uri : undefined;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('photo')}
        onPress={() => setIsViewerOpen(true)}
        onLongPress={onLongPress}
        className="h-52 w-52 items-center justify-center overflow-hidden rounded-control bg-surface-raised active:opacity-80">
        <Icon name="image-outline" size={40} tone="muted" />
        <Image
          aria-hidden
          source={{uri: localUri ?? getThumbnailUrl(message.body)}}
          resizeMode="cover"
          className="absolute h-full w-full"
        />
      </Pressable>
      {isViewerOpen && (
        <PhotoViewer uris={[localUri ?? message.body]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
