import type {Role} from '@gallihaat/models/primitives';
import type {User} from '@gallihaat/models/user';
import {createContext} from 'react';
import {useAppSelector} from '../hooks/reduxHooks';
import {useRequiredContext} from './useRequiredContext';

/** A user who has finished profile setup, and therefore has a location. */
export type CurrentUser = User & {lat: number; lng: number};

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

/** A user without a store is always a buyer. */
export function useMode(): Role {
  const preferredMode = useAppSelector(state => state.preferences.mode);
  return useCurrentUser().storeId ? preferredMode : 'buyer';
}

/** For seller screens. The navigator restarts when `storeId` changes, so they never see null. */
export function useOwnStoreId(): string {
  const {id, storeId} = useCurrentUser();
  if (!storeId) {
    throw new Error(`useOwnStoreId was called for user ${id}, whose storeId is null`);
  }
  return storeId;
}
