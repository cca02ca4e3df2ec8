import type {SignInResult} from '@gallihaat/models/auth';
import {api} from '../services/api';
import {usersApi} from '../services/usersApi';
import {preferencesChanged} from './preferencesSlice';
import type {AppThunk} from './reduxStore';
import {sessionEnded, sessionStarted} from './sessionSlice';

export function startSession({user, ...tokens}: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {httpClient, platformServices, flushPersistedState}) => {
    // The code is already used, so after a failed write the session continues in memory.
    await httpClient
      .saveTokens(tokens)
      .catch(error => platformServices.crashReporter.reportError(error));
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
