import NativeClipboard from '@react-native-clipboard/clipboard';
import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({getString: jest.fn()}));

test('readText returns the copied text', async () => {
  NativeClipboard.getString.mockResolvedValue('2 kg onion');

  expect(await clipboard.readText()).toBe('2 kg onion');
});

test('readText returns an empty string for a copied image on Android', async () => {
  NativeClipboard.getString.mockResolvedValue('null');

  expect(await clipboard.readText()).toBe('');
});
