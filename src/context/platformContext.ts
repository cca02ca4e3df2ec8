import {createContext} from 'react';
import type {AppSettings, PlatformServices} from '../platform/platformServices';
import {useRequiredContext} from './useRequiredContext';

export const PlatformServicesContext = createContext<PlatformServices | null>(null);
export const AppSettingsContext = createContext<AppSettings | null>(null);

export function usePlatformServices(): PlatformServices {
  return useRequiredContext(PlatformServicesContext, 'PlatformServicesContext');
}

export function useAppSettings(): AppSettings {
  return useRequiredContext(AppSettingsContext, 'AppSettingsContext');
}
