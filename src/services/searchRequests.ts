import type {AppThunk} from '../features/reduxStore';
import {api} from './api';

export const SEARCH_DEBOUNCE_MS = 250;

/** Aborts the running requests whose `query` argument is the non-empty `staleQuery`. */
export function abortSearchRequests(staleQuery: string): AppThunk {
  return dispatch => {
    for (const request of dispatch(api.util.getRunningQueriesThunk())) {
      if (
        staleQuery !== '' &&
        (request.arg as {query?: string} | undefined)?.query === staleQuery
      ) {
        request.abort();
      }
    }
  };
}
