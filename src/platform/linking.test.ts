import {Linking} from 'react-native';
import {incomingLinks, urlOpener} from './linking';

const UPI_URL = 'upi://pay?pa=store%40upi';
const INVITE_URL = 'gallihaat://g/ABCD2345';

test('canOpenUrl resolves to false when the system rejects the query', async () => {
  jest.mocked(Linking.canOpenURL).mockRejectedValue(new Error('Unable to open URL'));

  expect(await urlOpener.canOpenUrl(UPI_URL)).toBe(false);
});

test('openUrl resolves to true when an app opens', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);

  expect(await urlOpener.openUrl(UPI_URL)).toBe(true);
});

test('openUrl resolves to false when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await urlOpener.openUrl(UPI_URL)).toBe(false);
});

test('returns the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(INVITE_URL);

  expect(await incomingLinks.getInitialUrl()).toBe(INVITE_URL);
});

test('passes an incoming link to the listener', () => {
  const listener = jest.fn();
  incomingLinks.subscribe(listener);
  const [, emitUrlEvent] = jest.mocked(Linking.addEventListener).mock.lastCall;

  emitUrlEvent({url: INVITE_URL});

  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});
