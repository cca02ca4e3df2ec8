import {SEARCH_RADII_KM} from '@gallihaat/models/store';
import {preferencesChanged} from '../../features/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/reduxHooks';

interface SearchRadius {
  radiusKm: number;
  /** Undefined at the largest radius. */
  widerRadiusKm: number | undefined;
  setRadiusKm: (radiusKm: number) => void;
}

export function useSearchRadius(): SearchRadius {
  const dispatch = useAppDispatch();
  const currentRadiusKm = useAppSelector(state => state.preferences.radiusKm);
  return {
    radiusKm: currentRadiusKm,
    widerRadiusKm: SEARCH_RADII_KM.find(radiusKm => radiusKm > currentRadiusKm),
    setRadiusKm: radiusKm => dispatch(preferencesChanged({radiusKm})),
  };
}
