import type {ReduxStore, RootState} from '../features/reduxStore';
import type {Unsubscribe} from '../platform/platformServices';
import {api, type CacheTags} from '../services/api';
import {isRequestFailure, type RequestFailure} from '../services/requestFailure';
import {getBackoffDelayMs} from './backoff';
import type {RealtimeSocket} from './socketConnection';

/** No response, or a server or proxy that is temporarily unavailable. */
const TEMPORARY_FAILURE_STATUSES = [null, 502, 503, 504];

interface FailedQuery {
  failure: RequestFailure;
  isRefetching: boolean;
  tags: CacheTags;
}

function selectFailedQueries({api: {queries, provided}}: RootState): FailedQuery[] {
  return Object.entries(provided.keys).flatMap(([cacheKey, tags]) => {
    const failure: unknown = queries[cacheKey]?.error;
    return isRequestFailure(failure) && TEMPORARY_FAILURE_STATUSES.includes(failure.status)
      ? {failure, isRefetching: queries[cacheKey]?.status === 'pending', tags: tags as CacheTags}
      : [];
  });
}

/**
 * An event arrives once, so a refetch that it causes and the network then loses would leave the
 * screen stale. This repeats failed queries while the socket shows that the server is reachable.
 */
export function startRefetchRetries(socket: RealtimeSocket, reduxStore: ReduxStore): Unsubscribe {
  // A query that no screen uses is not refetched, and so keeps its failure.
  const retriedFailures = new WeakSet<RequestFailure>();
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function needsRetry({failure, isRefetching}: FailedQuery): boolean {
    return !isRefetching && !retriedFailures.has(failure);
  }

  function retryFailedQueries(): void {
    retryTimer = undefined;
    retryCount += 1;
    const failedQueries = selectFailedQueries(reduxStore.getState()).filter(needsRetry);
    failedQueries.forEach(({failure}) => retriedFailures.add(failure));
    reduxStore.dispatch(api.util.invalidateTags(failedQueries.flatMap(({tags}) => tags)));
  }

  function scheduleRetry(): void {
    if (retryTimer || !socket.connected) {
      return;
    }
    const failedQueries = selectFailedQueries(reduxStore.getState());
    if (failedQueries.some(needsRetry)) {
      retryTimer = setTimeout(retryFailedQueries, getBackoffDelayMs(retryCount));
    } else if (!failedQueries.some(query => query.isRefetching)) {
      retryCount = 0;
    }
  }

  const unsubscribeFromStore = reduxStore.subscribe(scheduleRetry);
  return () => {
    clearTimeout(retryTimer);
    unsubscribeFromStore();
  };
}
