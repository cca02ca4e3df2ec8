import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '../context/colorSchemeContext';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {ZoomablePhoto} from './ZoomablePhoto';

interface PhotoViewerProps {
  /** Media URLs or local file URIs. */
  uris: string[];
  initialIndex?: number;
  onClose: () => void;
}

/** A full-screen viewer, open while it is mounted. It keeps one decoded photo in memory. */
export function PhotoViewer({
  uris,
  initialIndex = 0,
  onClose,
}: PhotoViewerProps): React.JSX.Element {
  const {t} = useTranslation(['posts', 'common']);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const uri = uris[index];
  const label = t('photos.position', {number: index + 1, total: uris.length});

  function moveIndex(offset: number): void {
    setIndex(Math.min(Math.max(index + offset, 0), uris.length - 1));
  }

  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <ThemeScope colorScheme="dark" className="flex-1 bg-black">
        <View className="flex-row items-center px-1" style={{paddingTop: insets.top}}>
          <IconButton icon="close" tone="foreground" label={t('common:close')} onPress={onClose} />
        </View>
        {/* On Android a Modal is outside the app's gesture root. */}
        <GestureHandlerRootView>
          {uri && <ZoomablePhoto key={index} uri={uri} label={label} onSwipe={moveIndex} />}
        </GestureHandlerRootView>
        <View style={{paddingBottom: insets.bottom}}>
          {uris.length > 1 && (
            <View className="flex-row items-center justify-center gap-4 p-2">
              <IconButton
                icon="chevron-left"
                tone="foreground"
                label={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <AppText accessibilityLiveRegion="polite" variant="strong" className="shrink">
                {label}
              </AppText>
              <IconButton
                icon="chevron-right"
                tone="foreground"
                label={t('photos.next')}
                isDisabled={index === uris.length - 1}
                onPress={() => moveIndex(1)}
              />
            </View>
          )}
        </View>
      </ThemeScope>
    </Modal>
  );
}
