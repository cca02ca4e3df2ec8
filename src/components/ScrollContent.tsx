import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useRefreshControl} from '../hooks/useRefreshControl';

// Keeps the focused field and its error above a FooterBar.
const KEYBOARD_CLEARANCE = 128;

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{onRefresh?: () => unknown}>): React.JSX.Element {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}>
      <View className="gap-3 p-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}
