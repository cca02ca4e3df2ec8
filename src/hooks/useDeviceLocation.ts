import type {Coordinates} from '@gallihaat/models/geo';
import {useCallback, useState} from 'react';
import {usePlatformServices} from '../context/platformContext';
import type {LocationResult} from '../platform/platformServices';

export type LocationProblem = Exclude<LocationResult['status'], 'success'> | 'approximate';

interface DeviceLocation {
  /** Requests the permission when necessary. Resolves to null when there is no position. */
  locateDevice: () => Promise<Coordinates | null>;
  isLocating: boolean;
  /** The outcome of the last attempt, for LocationProblemBanner. */
  locationProblem: LocationProblem | null;
  clearLocationProblem: () => void;
}

export function useDeviceLocation(): DeviceLocation {
  const {location} = usePlatformServices();
  const [isLocating, setIsLocating] = useState(false);
  const [locationProblem, setLocationProblem] = useState<LocationProblem | null>(null);

  const locateDevice = useCallback(async () => {
    setIsLocating(true);
    const result = await location.getCurrentLocation();
    setIsLocating(false);
    if (result.status !== 'success') {
      setLocationProblem(result.status);
      return null;
    }
    setLocationProblem(result.isApproximate ? 'approximate' : null);
    return result.coordinates;
  }, [location]);

  return {
    locateDevice,
    isLocating,
    locationProblem,
    clearLocationProblem: () => setLocationProblem(null),
  };
}
