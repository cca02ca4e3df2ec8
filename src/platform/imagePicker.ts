import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {ImagePicker} from './platformServices';

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'camera_unavailable',
  permission: 'blocked',
  others: 'failed',
} as const;

async function takePhoto(): Promise<ImagePickerResponse> {
  // Without the permission, iOS shows a black viewfinder. Android's camera app needs none from us.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== 'granted') {
      return {errorCode: status === 'unavailable' ? 'camera_unavailable' : 'permission'};
    }
  }
  return launchCamera({mediaType: 'photo'});
}

export const imagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    const response = await (source === 'camera'
      ? takePhoto()
      : launchImageLibrary({mediaType: 'photo', selectionLimit: maxCount}));
    if (response.didCancel) {
      return {status: 'cancelled'};
    }
    if (response.errorCode) {
      return {status: STATUS_BY_ERROR_CODE[response.errorCode]};
    }

    const images = (response.assets ?? [])
      .flatMap(({uri, fileName, type}) =>
        uri ? [{uri, name: fileName ?? 'photo.jpg', mimeType: type ?? 'image/jpeg'}] : [],
      )
      // The document picker that older Android versions fall back to ignores selectionLimit.
      .slice(0, maxCount);
    return images.length > 0 ? {status: 'success', images} : {status: 'failed'};
  },
};
