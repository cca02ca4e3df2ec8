import {FakePushGateway} from '../../fakes/fakePushGateway';
import {ListenerSet} from '../../fakes/listenerSet';
import {KOTHRUD} from '../../sampleLocation';
import type {DeviceSwitches, PreviewDevice} from '../deviceTypes';

const SWITCHES_KEY = 'device:switches';

const DEFAULT_SWITCHES: DeviceSwitches = {
  location: 'allowed',
  coordinates: KOTHRUD,
  isUpiAppInstalled: true,
  isWhatsAppInstalled: true,
  doMapTilesFail: false,
  isAirplaneMode: false,
};

let switches: DeviceSwitches = {
  ...DEFAULT_SWITCHES,
  ...window.initialDeviceSwitches,
  ...JSON.parse(sessionStorage.getItem(SWITCHES_KEY) ?? '{}'),
};

export const pushGateway = new FakePushGateway();
export const linkListeners = new ListenerSet<string>();
export const switchListeners = new ListenerSet<DeviceSwitches>();

export const previewDevice: PreviewDevice = {
  getSwitches: () => switches,
  setSwitches(changedSwitches) {
    switches = {...switches, ...changedSwitches};
    sessionStorage.setItem(SWITCHES_KEY, JSON.stringify(switches));
    switchListeners.emit(switches);
  },
  // react-native-web derives AppState from the document's visibility.
  setForeground(isForeground) {
    if (isForeground) {
      Reflect.deleteProperty(document, 'visibilityState');
    } else {
      Object.defineProperty(document, 'visibilityState', {value: 'hidden', configurable: true});
    }
    document.dispatchEvent(new Event('visibilitychange'));
  },
  sendPush: message => pushGateway.emitMessages(message),
  openDeepLink: url => linkListeners.emit(url),
  openedUrls: [],
  shares: [],
  clipboardText: '',
  vibrationCount: 0,
};
