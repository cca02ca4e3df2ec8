import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../context/platformContext';
import type {ImagePickerResult, ImageSource, LocalFile} from '../platform/platformServices';
import {compressImage} from '../utils/compressImage';
import {AlertBanner} from './AlertBanner';
import {MenuRow} from './MenuRow';
import {Sheet} from './Sheet';

type PickerFailure = Exclude<ImagePickerResult['status'], 'success' | 'cancelled'>;

interface PhotoSourceSheetProps {
  maxCount?: number;
  /** Receives compressed photos in durable storage. Delete each once it is uploaded or removed. */
  onPick: (photos: LocalFile[]) => void;
  onClose: () => void;
}

/** Stays open behind the system picker: iOS cannot present one from a modal that is closing. */
export function PhotoSourceSheet({
  maxCount = 1,
  onPick,
  onClose,
}: PhotoSourceSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {fileStorage, imagePicker, imageResizer, urlOpener} = usePlatformServices();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<PickerFailure | null>(null);

  async function pickPhotos(source: ImageSource): Promise<void> {
    setIsPicking(true);
    setFailure(null);
    try {
      const result = await imagePicker.pickImages(source, maxCount);
      if (result.status !== 'success') {
        setFailure(result.status === 'cancelled' ? null : result.status);
        return;
      }
      // One at a time: decoding several camera photos together exhausts a small phone's memory.
      const photos: LocalFile[] = [];
      for (const image of result.images.slice(0, maxCount)) {
        photos.push(await fileStorage.persistFile(await compressImage(imageResizer, image)));
      }
      onPick(photos);
      onClose();
    } catch {
      setFailure('failed');
    } finally {
      setIsPicking(false);
    }
  }

  return (
    <Sheet title={t('photo.add')} onClose={onClose}>
      {failure && (
        <AlertBanner
          tone="danger"
          message={t(`photo.failures.${failure}`)}
          action={
            failure === 'blocked'
              ? {label: t('openSettings'), onPress: () => urlOpener.openAppSettings()}
              : undefined
          }
        />
      )}
      <MenuRow
        icon="camera-outline"
        label={t('photo.camera')}
        isDisabled={isPicking}
        onPress={() => pickPhotos('camera')}
      />
      <MenuRow
        icon="image-outline"
        label={t('photo.gallery')}
        isDisabled={isPicking}
        onPress={() => pickPhotos('gallery')}
      />
    </Sheet>
  );
}
