import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {AppSettings, PlatformServices} from '../platform/platformServices';
import {api} from '../services/api';
import {HttpClient} from '../services/httpClient';
import {createCachePersistConfig, retainCachedQueries} from '../sync/cachePersistence';
import {createSliceStorage, type SliceStorage} from '../sync/sliceStorage';
import {createWebSocket, type SocketFactory} from '../sync/socketConnection';
import {cartsSlice} from './cartsSlice';
import {draftsSlice} from './draftsSlice';
import {outboxSlice} from './outboxSlice';
import {preferencesSlice} from './preferencesSlice';
import {ignoreSignedOutWrites} from './sessionMiddleware';
import {selectIsSignedIn, sessionSlice} from './sessionSlice';
import {signOut} from './sessionThunks';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  carts: ReturnType<typeof cartsSlice.reducer>;
  drafts: ReturnType<typeof draftsSlice.reducer>;
  outbox: ReturnType<typeof outboxSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
}

/** The third argument of every thunk. */
export interface ThunkServices {
  httpClient: HttpClient;
  createSocket: SocketFactory;
  platformServices: PlatformServices;
  settings: AppSettings;
  /** Writes every state change so far. Resolves to false if a slice could not be written. */
  flushPersistedState: () => Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type ReduxStore = Store<RootState> & {dispatch: AppDispatch};

/** Changing the shape of a persisted slice needs a new version and a redux-persist migration. */
const PERSISTED_STATE_VERSION = 1;

function createRootReducer(
  {keyValueStorage, crashReporter}: PlatformServices,
  sliceStorage: SliceStorage,
): Reducer<RootState> {
  const commonConfig = {
    // The default gives up on a slow read after 5 s and then overwrites the stored state.
    timeout: 0,
    writeFailHandler: (error: Error) => crashReporter.reportError(error),
  };
  // Each slice has its own storage key, so that a change rewrites that slice alone.
  function persistSlice<State>({
    name,
    reducer,
  }: {
    name: string;
    reducer: Reducer<State>;
  }): Reducer<State> {
    const config = {
      ...commonConfig,
      key: name,
      storage: sliceStorage,
      version: PERSISTED_STATE_VERSION,
    };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }
  const cacheConfig = {
    ...commonConfig,
    ...createCachePersistConfig(keyValueStorage, crashReporter),
  };

  return combineReducers({
    api: persistReducer(cacheConfig, api.reducer) as unknown as typeof api.reducer,
    carts: persistSlice(cartsSlice),
    drafts: persistSlice(draftsSlice),
    outbox: persistSlice(outboxSlice),
    preferences: persistSlice(preferencesSlice),
    session: persistSlice(sessionSlice),
  });
}

export function createReduxStore(
  platformServices: PlatformServices,
  settings: AppSettings,
  createSocket: SocketFactory = createWebSocket,
): {reduxStore: ReduxStore; persistor: Persistor} {
  const sliceStorage = createSliceStorage(platformServices);
  const extraArgument: ThunkServices = {
    platformServices,
    settings,
    createSocket,
    httpClient: new HttpClient({
      apiUrl: settings.apiUrl,
      secureStorage: platformServices.secureStorage,
      getLanguage: () => reduxStore.getState().preferences.language,
      onSessionExpired: () => {
        // A late failure from the previous session must not abort a sign-in request.
        if (selectIsSignedIn(reduxStore.getState())) {
          reduxStore.dispatch(signOut());
        }
      },
    }),
    flushPersistedState: async () => {
      await persistor.flush();
      return sliceStorage.retryFailedWrites();
    },
  };
  const reduxStore: ReduxStore = configureStore({
    reducer: createRootReducer(platformServices, sliceStorage),
    // The development checks walk the whole query cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(ignoreSignedOutWrites, retainCachedQueries, api.middleware),
  });
  const persistor = persistStore(reduxStore, null, () => {
    // Completes a sign-out that a crash interrupted. The iOS keychain also outlives a reinstall.
    if (!selectIsSignedIn(reduxStore.getState())) {
      reduxStore.dispatch(signOut());
    }
  });
  return {reduxStore, persistor};
}
