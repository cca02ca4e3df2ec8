import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from './platformServices';

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
  async readText() {
    const text = await NativeClipboard.getString();
    // The Android module returns this string for a clip without text, such as an image.
    return text === 'null' ? '' : text;
  },
};
