import type {AppThunk} from '../features/reduxStore';
import {isRefusal, STORAGE_FAILURE} from './requestFailure';

/**
 * `refused`: nothing was written, so the input can be edited. `unconfirmed`: the write may have
 * been committed, so it stays pending and is resent with the same id.
 */
export type WriteOutcome<Data = unknown> =
  | {status: 'saved'; data: Data; error?: undefined}
  | {status: 'refused' | 'unconfirmed'; error: unknown};

export async function getWriteOutcome<Data>(response: Promise<Data>): Promise<WriteOutcome<Data>> {
  try {
    return {status: 'saved', data: await response};
  } catch (error) {
    return {status: isRefusal(error) ? 'refused' : 'unconfirmed', error};
  }
}

/**
 * Sends a write that the caller has put in a persisted slice, and only once that slice is in
 * storage: a restart that forgot an id which the server has seen would lead to a duplicate.
 */
export function sendPersistedWrite<Data>(
  sendRequest: () => Promise<Data>,
  {isResend}: {isResend: boolean},
): AppThunk<Promise<WriteOutcome<Data>>> {
  return async (_dispatch, _getState, {flushPersistedState}) =>
    (await flushPersistedState())
      ? getWriteOutcome(sendRequest())
      : {status: isResend ? 'unconfirmed' : 'refused', error: STORAGE_FAILURE};
}
