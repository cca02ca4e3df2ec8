import {Platform} from 'react-native';
import Geolocation, {PositionError, type GeoOptions} from 'react-native-geolocation-service';
import {PERMISSIONS, requestMultiple, type PermissionStatus} from 'react-native-permissions';
import type {LocationProvider, LocationResult} from './platformServices';

/** Both systems report an accuracy of 1 km or worse when the user grants approximate location. */
const MAX_PRECISE_ACCURACY_METERS = 500;

const POSITION_OPTIONS: GeoOptions = {
  enableHighAccuracy: true,
  timeout: 15_000,
  maximumAge: 60_000,
  // Uses plain GPS when the user declines Android's "improve location accuracy" dialog.
  forceRequestLocation: true,
};

async function requestLocationPermissions(): Promise<PermissionStatus[]> {
  // Android 12+ ignores a request for fine location that does not include coarse location.
  const permissions =
    Platform.OS === 'android'
      ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
      : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
  return Object.values(await requestMultiple(permissions));
}

function convertPositionError(code: PositionError): LocationResult {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return {status: 'denied'};
    case PositionError.TIMEOUT:
      return {status: 'timeout'};
    case PositionError.SETTINGS_NOT_SATISFIED:
      return {status: 'disabled'};
    case PositionError.POSITION_UNAVAILABLE:
      // Android reports this code only when location is switched off.
      return {status: Platform.OS === 'android' ? 'disabled' : 'unavailable'};
    default:
      return {status: 'unavailable'};
  }
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'success',
          coordinates: {lat: coords.latitude, lng: coords.longitude},
          isApproximate: coords.accuracy > MAX_PRECISE_ACCURACY_METERS,
        }),
      error => resolve(convertPositionError(error.code)),
      POSITION_OPTIONS,
    ),
  );
}

export const locationProvider: LocationProvider = {
  async getCurrentLocation() {
    try {
      const statuses = await requestLocationPermissions();
      if (statuses.includes('granted')) {
        return await readPosition();
      }
      if (statuses.includes('denied')) {
        return {status: 'denied'};
      }
      return {status: statuses.includes('blocked') ? 'blocked' : 'unavailable'};
    } catch {
      // Android rejects a permission request while no activity is attached.
      return {status: 'unavailable'};
    }
  },
};
