import {weakMapMemoize, type Middleware} from '@reduxjs/toolkit';
import type {PersistConfig} from 'redux-persist';
import type {RootState} from '../features/reduxStore';
import type {CrashReporter, KeyValueStorage} from '../platform/platformServices';
import {api} from '../services/api';
import {createCacheStorage, selectPersistableEntries} from './cacheStorage';

const WRITE_THROTTLE_MS = 1000;

export function createCachePersistConfig(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): PersistConfig<RootState['api']> & {deserialize: boolean} {
  return {
    key: api.reducerPath,
    storage: createCacheStorage(storage, crashReporter),
    whitelist: ['queries'],
    throttle: WRITE_THROTTLE_MS,
    // The storage serializes each entry on its own.
    serialize: false,
    deserialize: false,
    // RTK Query merges the restored entries through extractRehydrationInfo.
    stateReconciler: false,
  };
}

// Foregrounding dispatches one removal per entry, all against the same `queries`.
const selectRetainedEntries = weakMapMemoize(selectPersistableEntries);

/**
 * RTK Query removes an entry without subscribers after 60 s, on invalidation and on foregrounding.
 * This keeps the entries that offline reading needs; each is refetched when a screen next uses it.
 */
export const retainCachedQueries: Middleware<object, RootState> =
  ({getState}) =>
  next =>
  action => {
    const isRetained =
      api.internalActions.removeQueryResult.match(action) &&
      selectRetainedEntries(getState().api.queries).has(action.payload.queryCacheKey);
    return isRetained ? action : next(action);
  };
