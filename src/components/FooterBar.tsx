import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The last child of a Screen: a bar for its main button, which stays above the keyboard. */
export function FooterBar({children}: PropsWithChildren): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{opened: insets.bottom}}>
      <View className="gap-2 border-t border-border bg-surface px-4 py-3">{children}</View>
    </KeyboardStickyView>
  );
}
