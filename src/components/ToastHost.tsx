import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../context/colorSchemeContext';
import {useShowToast, useVisibleToast} from '../context/toastContext';
import {AppText} from './AppText';
import {STATUS_ICONS} from './Icon';
import {IconTile} from './IconTile';

// Below the header, where it covers neither the back button nor the keyboard.
const TOP_OFFSET = 64;

export function ToastHost(): React.JSX.Element | null {
  const toast = useVisibleToast();
  const showToast = useShowToast();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }

  function pressToast(): void {
    showToast(null);
    toast?.onPress?.();
  }

  return (
    <View role="status" className="absolute left-4 right-4" style={{top: insets.top + TOP_OFFSET}}>
      <Pressable
        role="button"
        onPress={pressToast}
        className="flex-row items-center gap-3 rounded-card border border-l-[6px] bg-surface p-3 active:opacity-80"
        style={{borderColor: palette[toast.tone]}}>
        <IconTile
          icon={toast.onPress ? 'bell-ring-outline' : STATUS_ICONS[toast.tone]}
          tone={toast.tone}
        />
        <View className="flex-1">
          {toast.title ? (
            <AppText variant="heading" numberOfLines={1}>
              {toast.title}
            </AppText>
          ) : null}
          <AppText numberOfLines={4}>{toast.message}</AppText>
        </View>
      </Pressable>
    </View>
  );
}
