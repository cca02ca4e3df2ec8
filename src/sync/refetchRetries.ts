import type {ReduxStore} from '../features/reduxStore';
import type {Unsubscribe} from '../platform/platformServices';
import {api} from '../services/api';
import {isRequestFailure, type RequestFailure} from '../services/requestFailure';
import {LIVE_TAGS} from './cacheUpdates';
import type {RealtimeSocket} from './socketConnection';

const RETRY_INTERVAL_MS = 3000;

function isTemporaryFailure(error: unknown): error is RequestFailure {
  return isRequestFailure(error) && (error.status === null || error.status === 503);
}

/**
 * An event arrives once, so a refetch that it causes and the network then loses would leave the
 * screen stale. This repeats such a refetch while the socket shows that the server is reachable.
 */
export function startRefetchRetries(socket: RealtimeSocket, reduxStore: ReduxStore): Unsubscribe {
  const retriedFailures = new WeakSet<RequestFailure>();

  function retryFailedQueries(tag: (typeof LIVE_TAGS)[number]): void {
    const state = reduxStore.getState();
    const failures = api.util
      .selectInvalidatedBy(state, [tag])
      .map(({queryCacheKey}): unknown => state.api.queries[queryCacheKey]?.error)
      .filter(isTemporaryFailure)
      .filter(failure => !retriedFailures.has(failure));
    if (failures.length > 0) {
      failures.forEach(failure => retriedFailures.add(failure));
      reduxStore.dispatch(api.util.invalidateTags([tag]));
    }
  }

  const timer = setInterval(() => {
    if (socket.connected) {
      LIVE_TAGS.forEach(retryFailedQueries);
    }
  }, RETRY_INTERVAL_MS);
  return () => clearInterval(timer);
}
