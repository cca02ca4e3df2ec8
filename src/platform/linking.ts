import {Linking} from 'react-native';
import type {IncomingLinks, UrlOpener} from './platformServices';

export const urlOpener: UrlOpener = {
  // iOS rejects a scheme that is missing from LSApplicationQueriesSchemes.
  canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openAppSettings: () => Linking.openSettings(),
};

export const incomingLinks: IncomingLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
};
