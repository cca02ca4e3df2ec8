import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {imagePicker} from './imagePicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {uri: 'file:///cache/a.png', fileName: 'a.png', type: 'image/png'};
const EXPECTED_IMAGE = {uri: 'file:///cache/a.png', name: 'a.png', mimeType: 'image/png'};

test('returns at most maxCount gallery images', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [ASSET, ASSET, ASSET]});

  expect(await imagePicker.pickImages('gallery', 2)).toEqual({
    status: 'success',
    images: [EXPECTED_IMAGE, EXPECTED_IMAGE],
  });
});

test.each([
  [{assets: [ASSET]}, 'success'],
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'camera_unavailable'}, 'camera_unavailable'],
  [{errorCode: 'permission'}, 'blocked'],
  [{errorCode: 'others'}, 'failed'],
  [{assets: [{}]}, 'failed'],
])('reports the Android camera response %j as %s', async (response, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await imagePicker.pickImages('camera', 1)).toMatchObject({status: expectedStatus});
});

test.each([
  ['granted', 'success'],
  ['blocked', 'blocked'],
  ['unavailable', 'camera_unavailable'],
])('reports an iOS camera permission that is %s as %s', async (permission, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValue(permission);
  jest.mocked(launchCamera).mockResolvedValue({assets: [ASSET]});

  expect(await imagePicker.pickImages('camera', 1)).toMatchObject({status: expectedStatus});
});
