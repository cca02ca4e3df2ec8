import type {AppThunk} from '../features/reduxStore';
import {api} from './api';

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
