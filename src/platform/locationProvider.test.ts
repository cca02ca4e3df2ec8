import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {requestMultiple} from 'react-native-permissions';
import {locationProvider} from './locationProvider';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service/js/Geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function mockPermissions(fineStatus, coarseStatus) {
  jest.mocked(requestMultiple).mockResolvedValue({[FINE]: fineStatus, [COARSE]: coarseStatus});
}

function mockPosition(accuracy) {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess =>
      onSuccess({coords: {latitude: 18.5, longitude: 73.8, accuracy}}),
    );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPermissions('granted', 'granted');
  mockPosition(20);
});

test('returns a precise position', async () => {
  expect(await locationProvider.getCurrentLocation()).toEqual({
    status: 'success',
    coordinates: {lat: 18.5, lng: 73.8},
    isApproximate: false,
  });
});

test('accepts a grant of approximate location only', async () => {
  mockPermissions('denied', 'granted');
  mockPosition(2000);

  expect(await locationProvider.getCurrentLocation()).toMatchObject({isApproximate: true});
});

test.each([
  ['android', [FINE, COARSE]],
  ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
])('requests the foreground permissions of %s', async (platform, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await locationProvider.getCurrentLocation();

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test.each(['denied', 'blocked', 'unavailable'])('reports a permission that is %s', async status => {
  mockPermissions(status, status);

  expect(await locationProvider.getCurrentLocation()).toEqual({status});
});

test('reports unavailable when the permission request rejects', async () => {
  jest.mocked(requestMultiple).mockRejectedValue(new Error('E_INVALID_ACTIVITY'));

  expect(await locationProvider.getCurrentLocation()).toEqual({status: 'unavailable'});
});

test.each([
  ['android', 'PERMISSION_DENIED', 'denied'],
  ['android', 'POSITION_UNAVAILABLE', 'disabled'],
  ['ios', 'POSITION_UNAVAILABLE', 'unavailable'],
  ['android', 'TIMEOUT', 'timeout'],
  ['android', 'PLAY_SERVICE_NOT_AVAILABLE', 'unavailable'],
  ['android', 'SETTINGS_NOT_SATISFIED', 'disabled'],
  ['android', 'INTERNAL_ERROR', 'unavailable'],
])('on %s, reports %s as %s', async (platform, errorName, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onSuccess, onError) => onError({code: PositionError[errorName]}));

  expect(await locationProvider.getCurrentLocation()).toEqual({status: expectedStatus});
});
