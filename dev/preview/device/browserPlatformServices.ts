import {domToPng} from 'modern-screenshot';
import type {
  KeyValueStorage,
  LocationResult,
  PlatformServices,
} from '../../../src/platform/platformServices';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserMapView} from './BrowserMapView';
import {shareSheet, urlOpener} from './externalApps';
import {filePicker, fileStorage, imagePicker, imageResizer} from './files';
import {networkStatus} from './network';
import {linkListeners, previewDevice, pushGateway} from './previewDevice';

/** sessionStorage is per tab, so each tab is a separate phone. */
function createTabStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => sessionStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => sessionStorage.setItem(keyPrefix + key, value),
    removeItem: async key => sessionStorage.removeItem(keyPrefix + key),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
  };
}

async function getCurrentLocation(): Promise<LocationResult> {
  const {location, coordinates} = previewDevice.getSwitches();
  if (location === 'allowed' || location === 'approximate') {
    return {status: 'success', coordinates, isApproximate: location === 'approximate'};
  }
  return {status: location};
}

export const browserPlatformServices: PlatformServices = {
  location: {getCurrentLocation},
  MapView: BrowserMapView,
  imagePicker,
  imageResizer,
  fileStorage,
  filePicker,
  // In react-native-web, the ref of a View is its DOM element.
  viewCapture: {captureView: view => domToPng(view as unknown as HTMLElement, {scale: 3})},
  shareSheet,
  clipboard: {
    copyText(text) {
      previewDevice.clipboardText = text;
      // Lets the text be pasted into another tab. Browsers refuse this in an unfocused page.
      navigator.clipboard.writeText(text).catch(console.info);
    },
    readText: async () => previewDevice.clipboardText,
  },
  urlOpener,
  incomingLinks: {
    getInitialUrl: async () => new URLSearchParams(window.location.search).get('link'),
    subscribe: listener => linkListeners.subscribe(listener),
  },
  secureStorage: createTabStorage('secure:'),
  keyValueStorage: createTabStorage('app:'),
  networkStatus,
  DatePicker: BrowserDatePicker,
  vibration: {
    vibrate() {
      previewDevice.vibrationCount += 1;
    },
  },
  pushGateway,
  crashReporter: {reportError: error => console.error(error)},
};
