import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver read `errorMessage`. React Native implements live regions only for Android. */
export function useErrorAnnouncement(errorMessage: string | undefined): void {
  useEffect(() => {
    if (errorMessage && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(errorMessage, {queue: true});
    }
  }, [errorMessage]);
}
