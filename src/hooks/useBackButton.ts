import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Calls `onBack` for Android's back button, in place of navigating, while `isEnabled`. */
export function useBackButton(onBack: () => void, isEnabled: boolean = true): void {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
