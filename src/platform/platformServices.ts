import type {Coordinates} from '@gallihaat/models/geo';
import type {ComponentType} from 'react';
import type {View} from 'react-native';

export type Unsubscribe = () => void;

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** `blocked` means that only the system settings can grant the permission. */
export type LocationResult =
  | {status: 'success'; coordinates: Coordinates; isApproximate: boolean}
  | {status: 'denied' | 'blocked' | 'disabled' | 'timeout' | 'unavailable'};

export interface LocationProvider {
  /** Requests the permission when necessary. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface MapViewProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Radius of a circle drawn around the pin. */
  radiusKm?: number;
  /** Makes the pin movable. */
  onCoordinatesChange?: (coordinates: Coordinates) => void;
  /** Called when the map tiles do not load. */
  onLoadFailure: () => void;
}

export type ImageSource = 'camera' | 'gallery';

export type ImagePickerResult =
  | {status: 'success'; images: LocalFile[]}
  | {status: 'cancelled' | 'blocked' | 'camera_unavailable' | 'failed'};

export interface ImagePicker {
  pickImages(source: ImageSource, maxCount: number): Promise<ImagePickerResult>;
}

export interface ImageResizer {
  /** Writes an upright JPEG and never upscales. `quality` is 1 to 100. */
  resizeImage(
    image: LocalFile,
    options: {maxDimension: number; quality: number},
  ): Promise<LocalFile & {byteCount: number}>;
}

export interface FileStorage {
  /** Copies `file` out of the cache directory, which the system can clear at any time. */
  persistFile(file: LocalFile): Promise<LocalFile>;
  deletePersistedFile(file: LocalFile): Promise<void>;
  /** Also empties the cache directory: shared statements, picked photos, cached responses. */
  deleteAllFiles(): Promise<void>;
  appendFormFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
}

export type FilePickerResult =
  | {status: 'success'; file: LocalFile & {byteCount: number | null}}
  | {status: 'cancelled' | 'failed'};

export interface FilePicker {
  /** Offers CSV and XLSX files. */
  pickSpreadsheet(): Promise<FilePickerResult>;
}

interface ViewCapture {
  /** Returns a PNG data URL. On Android, `view` needs `collapsable={false}`. */
  captureView(view: View): Promise<string>;
}

export type ShareTarget = 'system' | 'whatsapp' | 'whatsapp_business';

export interface ShareContent {
  message?: string;
  file?: {dataUrl: string; name: string; mimeType: string};
}

export type ShareResult = 'shared' | 'dismissed' | 'not_installed' | 'failed';

export interface ShareSheet {
  supportedTargets: readonly ShareTarget[];
  shareContent(content: ShareContent, target: ShareTarget): Promise<ShareResult>;
}

export interface Clipboard {
  copyText(text: string): void;
  readText(): Promise<string>;
}

export interface UrlOpener {
  /** Never rejects. */
  canOpenUrl(url: string): Promise<boolean>;
  /** Resolves to false when no app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
}

export interface IncomingLinks {
  /** The deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export interface NetworkStatus {
  /** Calls `listener` with the current status, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Dates are calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** BCP 47 tag for month names, where the system allows one. */
  locale: string;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export interface Vibration {
  vibrate(): void;
}

export interface PushMessage {
  title: string;
  body: string;
  orderId?: string;
  threadId?: string;
}

export interface PushGateway {
  register(): Promise<string | null>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface PlatformServices {
  location: LocationProvider;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  fileStorage: FileStorage;
  filePicker: FilePicker;
  viewCapture: ViewCapture;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  urlOpener: UrlOpener;
  incomingLinks: IncomingLinks;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  /** A dialog that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  vibration: Vibration;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
}

export interface AppSettings {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}
