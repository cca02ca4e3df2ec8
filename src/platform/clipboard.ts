import NativeClipboard from '@react-native-clipboard/clipboard';
import type {PlatformServices} from './platformServices';

export const clipboard: PlatformServices['clipboard'] = {
  copyText: text => NativeClipboard.setString(text),
  async readText() {
    const text = await NativeClipboard.getString();
    // The Android module returns this string for a clip without text, such as an image.
    return text === 'null' ? '' : text;
  },
};
