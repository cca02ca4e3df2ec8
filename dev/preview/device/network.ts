import type {NetworkStatus} from '../../../src/platform/platformServices';
import {previewDevice, switchListeners} from './previewDevice';

function isAirplaneMode(): boolean {
  return previewDevice.getSwitches().isAirplaneMode;
}

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    function reportStatus(): void {
      const isOnline = navigator.onLine && !isAirplaneMode();
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    }

    reportStatus();
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    const unsubscribe = switchListeners.subscribe(reportStatus);
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
      unsubscribe();
    };
  },
};

/** Makes requests fail and sockets close while the simulated phone is offline. */
export function installAirplaneMode(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null): void {
      if (isAirplaneMode()) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const unsubscribe = networkStatus.subscribe(isOnline => {
        if (!isOnline) {
          this.close();
        }
      });
      this.addEventListener('close', unsubscribe);
    }
  };
}
