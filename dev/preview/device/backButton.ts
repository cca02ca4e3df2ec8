import type {NavigationContainerRef, ParamListBase} from '@react-navigation/native';
import {BackHandler} from 'react-native';

type NavigationContainer = NavigationContainerRef<ParamListBase>;
type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();
let navigationContainer: NavigationContainer | undefined;

/** React Navigation registers each container here for developer tools. */
class NavigationRegistry extends WeakMap {
  set(container: NavigationContainer, value: unknown): this {
    navigationContainer = container;
    return super.set(container, value);
  }
}

function handleBackPress(event: KeyboardEvent): void {
  const systemDialog = document.querySelector('dialog');
  if (!systemDialog && document.querySelector('[aria-modal="true"]')) {
    // react-native-web's Modal calls onRequestClose for this event.
    return;
  }
  event.stopPropagation();
  if (systemDialog) {
    systemDialog.close();
    return;
  }
  const isHandled = [...backListeners]
    .reverse()
    .some(listener => listener({type: 'hardwareBackPress', timeStamp: event.timeStamp}));
  if (!isHandled && navigationContainer?.canGoBack()) {
    navigationContainer.goBack();
  }
}

/** Makes Escape act as Android's back button. */
export function installBackButton(): void {
  Object.assign(globalThis, {REACT_NAVIGATION_DEVTOOLS: new NavigationRegistry()});
  BackHandler.addEventListener = (_eventName, listener) => {
    backListeners.add(listener);
    return {remove: () => backListeners.delete(listener)};
  };
  // A <dialog> closes on keydown by default, and the keyup would then go back a second time.
  window.addEventListener(
    'keydown',
    event => event.key === 'Escape' && event.preventDefault(),
    true,
  );
  window.addEventListener('keyup', event => event.key === 'Escape' && handleBackPress(event), true);
}
