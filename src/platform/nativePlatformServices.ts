import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform, Vibration} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {AndroidDatePicker} from './AndroidDatePicker';
import {clipboard} from './clipboard';
import {createCrashReporter} from './crashReporter';
import {filePicker} from './filePicker';
import {fileStorage} from './fileStorage';
import {GoogleMapView} from './GoogleMapView';
import {imagePicker} from './imagePicker';
import {imageResizer} from './imageResizer';
import {IosDatePicker} from './IosDatePicker';
import {incomingLinks, urlOpener} from './linking';
import {locationProvider} from './locationProvider';
import {createNetworkStatus} from './networkStatus';
import type {PlatformServices, PushGateway} from './platformServices';
import {createSecureStorage} from './secureStorage';
import {createShareSheet} from './shareSheet';

/** The app has no push vendor; live updates arrive over the socket while it is open. */
const disabledPushGateway: PushGateway = {
  register: async () => null,
  onMessage: () => () => {},
};

export function createNativePlatformServices(sentryDsn: string | undefined): PlatformServices {
  const crashReporter = createCrashReporter(sentryDsn);

  return {
    location: locationProvider,
    MapView: GoogleMapView,
    imagePicker,
    imageResizer,
    fileStorage,
    filePicker,
    viewCapture: {captureView: view => captureRef(view, {format: 'png', result: 'data-uri'})},
    shareSheet: createShareSheet(),
    clipboard,
    urlOpener,
    incomingLinks,
    secureStorage: createSecureStorage(crashReporter),
    keyValueStorage: createAsyncStorage('gallihaat'),
    networkStatus: createNetworkStatus(),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    vibration: {vibrate: () => Vibration.vibrate()},
    pushGateway: disabledPushGateway,
    crashReporter,
  };
}
