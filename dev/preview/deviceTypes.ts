import type {Coordinates} from '@gallihaat/models/geo';
import type {
  LocationResult,
  PushMessage,
  ShareContent,
  ShareTarget,
} from '../../src/platform/platformServices';

export interface DeviceSwitches {
  location: 'allowed' | 'approximate' | Exclude<LocationResult['status'], 'success'>;
  coordinates: Coordinates;
  isUpiAppInstalled: boolean;
  isWhatsAppInstalled: boolean;
  doMapTilesFail: boolean;
  isAirplaneMode: boolean;
}

/** The simulated phone, as the side panel and Playwright control it. */
export interface PreviewDevice {
  getSwitches(): DeviceSwitches;
  setSwitches(switches: Partial<DeviceSwitches>): void;
  setForeground(isForeground: boolean): void;
  sendPush(message: PushMessage): void;
  openDeepLink(url: string): void;
  readonly openedUrls: string[];
  readonly shares: {content: ShareContent; target: ShareTarget}[];
  clipboardText: string;
  vibrationCount: number;
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
    /** Assigned before the page loads to override the default switches. */
    initialDeviceSwitches?: Partial<DeviceSwitches>;
  }
}
