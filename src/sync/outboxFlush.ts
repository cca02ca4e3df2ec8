import {selectNextOutboxEntry} from '../features/outboxSlice';
import type {ReduxStore} from '../features/reduxStore';
import type {Unsubscribe} from '../platform/platformServices';
import {getBackoffDelayMs} from './backoff';
import {advanceDelivery} from './outboxDelivery';
import type {RealtimeSocket} from './socketConnection';

/** Delivers the outbox while `socket` is connected, one entry at a time, which keeps their order. */
export function startOutboxFlush(socket: RealtimeSocket, reduxStore: ReduxStore): Unsubscribe {
  let isDelivering = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flushOutbox(): Promise<void> {
    const entry = selectNextOutboxEntry(reduxStore.getState());
    if (!entry || !socket.connected || isDelivering || retryTimer) {
      return;
    }
    isDelivering = true;
    const {shouldRetry} = await reduxStore.dispatch(advanceDelivery(socket, entry, retryCount));
    isDelivering = false;

    if (shouldRetry && socket.connected) {
      retryTimer = setTimeout(resumeFlush, getBackoffDelayMs(retryCount));
      retryCount += 1;
    } else {
      retryCount = 0;
      flushOutbox();
    }
  }

  function resumeFlush(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    flushOutbox();
  }

  socket.on('connect', resumeFlush);
  const unsubscribeFromStore = reduxStore.subscribe(flushOutbox);
  return () => {
    clearTimeout(retryTimer);
    unsubscribeFromStore();
  };
}
