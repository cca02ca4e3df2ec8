import NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from './platformServices';

export function createNetworkStatus(): NetworkStatus {
  // NetInfo's probe polls a Google host and fails on slow networks where our server still answers.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({isConnected}) => {
        // An unknown status (null) must not disable ordering.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
