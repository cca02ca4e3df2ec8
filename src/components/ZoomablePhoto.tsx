import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {usePalette} from '../context/colorSchemeContext';
import {EmptyState} from './EmptyState';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** Receives 1 for a swipe to the next photo and -1 for the previous one, while not zoomed. */
  onSwipe: (indexOffset: number) => void;
}

/** Limits a translation along an axis of `length`, so that the scaled photo still covers it. */
function clampTranslation(translation: number, length: number, scale: number): number {
  'worklet';
  const maxTranslation = (length * (scale - 1)) / 2;
  return clamp(translation, -maxTranslation, maxTranslation);
}

export function ZoomablePhoto({uri, label, onSwipe}: ZoomablePhotoProps): React.JSX.Element {
  const {t} = useTranslation(['posts', 'common']);
  const palette = usePalette();
  const {width, height} = useWindowDimensions();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const scale = useSharedValue(1);
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MIN_SWIPE_DISTANCE / 2,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const panGesture = usePanGesture({
    maxPointers: 1,
    onUpdate: event => {
      'worklet';
      translationX.set(clampTranslation(translationX.get() + event.changeX, width, scale.get()));
      translationY.set(clampTranslation(translationY.get() + event.changeY, height, scale.get()));
    },
    onDeactivate: event => {
      'worklet';
      if (scale.get() === 1 && Math.abs(event.translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, doubleTapGesture, panGesture);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampTranslation(translationX.get(), width, scale.get())},
      {translateY: clampTranslation(translationY.get(), height, scale.get())},
      {scale: scale.get()},
    ],
  }));

  if (status === 'failed') {
    return (
      <EmptyState
        icon="image-off-outline"
        message={t('photos.failed')}
        action={{label: t('common:retry'), icon: 'refresh', onPress: () => setStatus('loading')}}
      />
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 justify-center overflow-hidden">
        {status === 'loading' && (
          <ActivityIndicator aria-label={t('common:loading')} color={palette.foreground} />
        )}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            className="h-full w-full"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
