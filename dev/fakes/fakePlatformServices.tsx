import {View} from 'react-native';
import type {
  DatePickerProps,
  FilePickerResult,
  ImagePickerResult,
  LocalFile,
  LocationResult,
  MapViewProps,
  PlatformServices,
  ShareContent,
  ShareResult,
  ShareTarget,
} from '../../src/platform/platformServices';
import {KOTHRUD} from '../sampleLocation';
import {FakePushGateway} from './fakePushGateway';
import {ListenerSet} from './listenerSet';
import {createMemoryStorage} from './memoryStorage';

export const FAKE_IMAGE: LocalFile = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};
export const FAKE_CAPTURE_DATA_URL = 'data:image/png;base64,iVBORw0KGgo=';

/** The state behind the fake services. A test assigns the results and reads the records. */
class FakeDevice {
  locationResult: LocationResult = {status: 'success', coordinates: KOTHRUD, isApproximate: false};
  imagePickerResult: ImagePickerResult = {status: 'success', images: [FAKE_IMAGE]};
  filePickerResult: FilePickerResult = {status: 'cancelled'};
  shareResult: ShareResult = 'shared';
  resizedByteCount = 100_000;
  isUpiAppInstalled = true;
  initialUrl: string | null = null;
  clipboardText = '';
  isOnline = true;

  vibrationCount = 0;
  appSettingsOpenCount = 0;
  readonly shares: {content: ShareContent; target: ShareTarget}[] = [];
  readonly openedUrls: string[] = [];
  readonly reportedErrors: unknown[] = [];
  readonly persistedFileUris = new Set<string>();

  readonly pushGateway = new FakePushGateway();
  readonly networkListeners = new ListenerSet<boolean>();
  readonly linkListeners = new ListenerSet<string>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkListeners.emit(isOnline);
  }

  openDeepLink(url: string): void {
    this.linkListeners.emit(url);
  }
}

type FakePlatformServices = PlatformServices & {device: FakeDevice};

/** Drive it with `fireEvent(map, 'coordinatesChange', coordinates)` or `'loadFailure'`. */
function FakeMapView(props: MapViewProps): React.JSX.Element {
  return <View testID="map-view" {...props} />;
}

/** Drive it with `fireEvent(picker, 'confirm', '2027-01-31')` or `'cancel'`. */
function FakeDatePicker(props: DatePickerProps): React.JSX.Element {
  return <View testID="date-picker" {...props} />;
}

export function createFakePlatformServices(
  overrides: Partial<PlatformServices> = {},
): FakePlatformServices {
  const device = new FakeDevice();
  let nextFileId = 1;

  async function canOpenUrl(url: string): Promise<boolean> {
    return !url.startsWith('upi:') || device.isUpiAppInstalled;
  }

  return {
    device,
    location: {getCurrentLocation: async () => device.locationResult},
    MapView: FakeMapView,
    imagePicker: {pickImages: async () => device.imagePickerResult},
    imageResizer: {
      resizeImage: async image => ({
        ...image,
        mimeType: 'image/jpeg',
        byteCount: device.resizedByteCount,
      }),
    },
    fileStorage: {
      async persistFile(file) {
        const uri = `file:///documents/${nextFileId++}-${file.name}`;
        device.persistedFileUris.add(uri);
        return {...file, uri};
      },
      async deletePersistedFile(file) {
        device.persistedFileUris.delete(file.uri);
      },
      deleteAllFiles: async () => device.persistedFileUris.clear(),
      appendFormFile: async (form, fieldName, file) => form.append(fieldName, file.uri),
    },
    filePicker: {pickSpreadsheet: async () => device.filePickerResult},
    viewCapture: {captureView: async () => FAKE_CAPTURE_DATA_URL},
    shareSheet: {
      supportedTargets: ['whatsapp', 'whatsapp_business', 'system'],
      async shareContent(content, target) {
        device.shares.push({content, target});
        return device.shareResult;
      },
    },
    clipboard: {
      copyText(text) {
        device.clipboardText = text;
      },
      readText: async () => device.clipboardText,
    },
    urlOpener: {
      canOpenUrl,
      async openUrl(url) {
        const canOpen = await canOpenUrl(url);
        if (canOpen) {
          device.openedUrls.push(url);
        }
        return canOpen;
      },
      async openAppSettings() {
        device.appSettingsOpenCount += 1;
      },
    },
    incomingLinks: {
      getInitialUrl: async () => device.initialUrl,
      subscribe: listener => device.linkListeners.subscribe(listener),
    },
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    networkStatus: {
      subscribe(listener) {
        listener(device.isOnline);
        return device.networkListeners.subscribe(listener);
      },
    },
    DatePicker: FakeDatePicker,
    vibration: {
      vibrate() {
        device.vibrationCount += 1;
      },
    },
    pushGateway: device.pushGateway,
    crashReporter: {reportError: error => device.reportedErrors.push(error)},
    ...overrides,
  };
}
