import type {Message} from '@gallihaat/models/chat';
import type {ThreadReadEvent} from '@gallihaat/models/socketEvents';
import type {AppDispatch, AppThunk} from '../features/reduxStore';
import {api, type CacheTags} from '../services/api';
import {chatApi, THREAD_LIST_TAG} from '../services/chatApi';
import {LEDGER_TAGS} from '../services/ledgerApi';
import {hasSequenceGap, insertMessage} from '../services/messageHistory';
import {listOrderActionTags} from '../services/orderTags';
import type {RealtimeSocket} from './socketConnection';

/** The queries that socket events keep current. */
const LIVE_TAGS = ['Order', 'Dashboard', 'Badge', 'Balance', 'Thread', 'Message'] as const;
const EVENT_BATCH_MS = 50;

/** Adds `message` to its thread's history, and refetches the history if earlier ones are missing. */
export function cacheMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const {threadId} = message;
    const cachedHistory = chatApi.endpoints.getMessageHistory.select(threadId)(getState()).data;
    const history = cachedHistory && insertMessage(cachedHistory, message);
    if (history) {
      dispatch(chatApi.util.updateQueryData('getMessageHistory', threadId, () => history));
    }
    // Without a history, a first request may be in flight with a snapshot older than `message`.
    if (!history || hasSequenceGap(history)) {
      dispatch(api.util.invalidateTags([{type: 'Message', id: threadId}]));
    }
  };
}

function cachePeerReadMark({storeId, buyerId, sequenceNumber}: ThreadReadEvent): AppThunk {
  return (dispatch, getState) => {
    const threadKey = {storeId, buyerId};
    dispatch(
      chatApi.util.updateQueryData('openThread', threadKey, thread => {
        thread.peerReadSequenceNumber = Math.max(thread.peerReadSequenceNumber, sequenceNumber);
      }),
    );
    // A response in flight would overwrite the mark with an older one.
    const {isLoading} = chatApi.endpoints.openThread.select(threadKey)(getState());
    dispatch(api.util.invalidateTags([isLoading ? 'Thread' : THREAD_LIST_TAG]));
  };
}

/** Events that arrive together, as `order:state` and `dashboard:tick` do, cause one refetch. */
function createBatchedInvalidator(dispatch: AppDispatch): (tags: CacheTags) => void {
  const batchedTags: CacheTags = [];
  return tags => {
    if (batchedTags.length === 0) {
      setTimeout(() => dispatch(api.util.invalidateTags(batchedTags.splice(0))), EVENT_BATCH_MS);
    }
    batchedTags.push(...tags);
  };
}

/** Applies the socket's events to the query cache. */
export function registerCacheUpdates(socket: RealtimeSocket, dispatch: AppDispatch): void {
  const invalidateTags = createBatchedInvalidator(dispatch);
  let wasInterrupted = false;
  function recordInterruption(): void {
    wasInterrupted = true;
  }
  socket.on('disconnect', recordInterruption);
  socket.on('connect_error', recordInterruption);

  socket.on('connect', () => {
    // Events are not replayed, so even data fetched just before the first connection can be stale.
    dispatch(api.util.invalidateTags([...LIVE_TAGS]));
    if (wasInterrupted) {
      // Refetches every other query on screen.
      dispatch(api.internalActions.onOnline());
    }
  });

  socket.on('order:state', ({action}) => invalidateTags(listOrderActionTags(action)));
  socket.on('balance:update', () => invalidateTags([...LEDGER_TAGS]));
  socket.on('dashboard:tick', () => invalidateTags(['Dashboard']));

  socket.on('message:new', message => {
    dispatch(cacheMessage(message));
    invalidateTags([THREAD_LIST_TAG, 'Badge']);
  });
  // An accepted proposal also ends the price of an earlier one, so the history is refetched.
  socket.on('proposal:update', ({threadId}) =>
    invalidateTags([{type: 'Message', id: threadId}, 'Item', 'Quote']),
  );
  socket.on('thread:read', event => dispatch(cachePeerReadMark(event)));
}
