import type {Language} from '@gallihaat/models/language';
import type {ReduxStore} from '../features/reduxStore';
import {registerCacheUpdates} from './cacheUpdates';
import {startOutboxFlush} from './outboxFlush';
import {startRefetchRetries} from './refetchRetries';
import {openConnection, type RealtimeSocket} from './socketConnection';

/** Connects to the server, applies its events to the cache and delivers the outbox. */
export function startRealtimeSession(
  reduxStore: ReduxStore,
  language: Language,
): {socket: RealtimeSocket; stopSession: () => void} {
  const {socket, closeConnection} = reduxStore.dispatch(openConnection(language));
  registerCacheUpdates(socket, reduxStore.dispatch);
  const stopOutboxFlush = startOutboxFlush(socket, reduxStore);
  const stopRefetchRetries = startRefetchRetries(socket, reduxStore);

  return {
    socket,
    stopSession: () => {
      stopOutboxFlush();
      stopRefetchRetries();
      closeConnection();
    },
  };
}
