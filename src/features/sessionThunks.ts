import type {SignInResult} from '@gallihaat/models/auth';
import {api} from '../services/api';
import {STORAGE_FAILURE} from '../services/requestFailure';
import {usersApi} from '../services/usersApi';
import {preferencesChanged} from './preferencesSlice';
import type {AppThunk} from './reduxStore';
import {sessionEnded, sessionStarted} from './sessionSlice';

export function startSession({user, ...tokens}: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {httpClient, platformServices, flushPersistedState}) => {
    try {
      await httpClient.saveTokens(tokens);
    } catch (error) {
      platformServices.crashReporter.reportError(error);
      // The code is already used, so the session continues in memory, unless a restart would
      // continue it with the previous user's tokens.
      if (await httpClient.hasPersistedTokens()) {
        throw STORAGE_FAILURE;
      }
    }
    await dispatch(usersApi.util.upsertQueryData('getCurrentUser', undefined, user));
    dispatch(preferencesChanged({mode: user.storeId ? 'seller' : 'buyer'}));
    dispatch(sessionStarted({userId: user.id}));
    await flushPersistedState();
  };
}

/** Ends the session and removes the user's data from the device. It also works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {httpClient, platformServices, flushPersistedState}) => {
    const {crashReporter, fileStorage} = platformServices;
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    const cleanups = [httpClient.endSession(), flushPersistedState(), fileStorage.deleteAllFiles()];
    await Promise.all(
      cleanups.map(cleanup => cleanup.catch(error => crashReporter.reportError(error))),
    );
  };
}
