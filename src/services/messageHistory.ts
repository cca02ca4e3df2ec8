import type {Message} from '@gallihaat/models/chat';
import type {Page} from '@gallihaat/models/pagination';

/** Keeps a thread's cache entry small enough to be persisted. */
const MAX_RETAINED_MESSAGE_COUNT = 300;

/** The loaded messages of a thread, newest first. `nextCursor` pages further back. */
export interface MessageHistory extends Page<Message> {
  /** No message is missing between the oldest loaded one and this one. */
  syncedSequenceNumber: number;
  /** The newest message when the last response arrived. The next response cannot predate it. */
  lastResponseSequenceNumber: number;
}

function getNewestSequenceNumber({items}: Page<Message>): number {
  return items[0]?.sequenceNumber ?? 0;
}

export function createHistory(newestPage: Page<Message>): MessageHistory {
  const newestNumber = getNewestSequenceNumber(newestPage);
  return {
    ...newestPage,
    syncedSequenceNumber: newestNumber,
    lastResponseSequenceNumber: newestNumber,
  };
}

export function hasSequenceGap(history: MessageHistory): boolean {
  return getNewestSequenceNumber(history) > history.syncedSequenceNumber;
}

/** Adds a message from the socket, which can arrive twice or out of order. */
export function insertMessage(history: MessageHistory, message: Message): MessageHistory {
  const sequenceNumbers = new Set(history.items.map(item => item.sequenceNumber));
  let {syncedSequenceNumber} = history;
  if (
    message.sequenceNumber <= syncedSequenceNumber ||
    sequenceNumbers.has(message.sequenceNumber)
  ) {
    return history;
  }
  sequenceNumbers.add(message.sequenceNumber);
  while (sequenceNumbers.has(syncedSequenceNumber + 1)) {
    syncedSequenceNumber += 1;
  }
  const items = [message, ...history.items].sort(
    (first, second) => second.sequenceNumber - first.sequenceNumber,
  );
  return {...history, items, syncedSequenceNumber};
}

export function replaceMessage(history: MessageHistory, message: Message): MessageHistory {
  return {...history, items: history.items.map(item => (item.id === message.id ? message : item))};
}

export function appendOlderPage(history: MessageHistory, page: Page<Message>): MessageHistory {
  return {...history, items: [...history.items, ...page.items], nextCursor: page.nextCursor};
}

/** A message that predates the request and is missing from `fetched` was removed by the operator. */
function insertConcurrentMessages(cached: MessageHistory, fetched: MessageHistory): MessageHistory {
  const merged = cached.items
    .filter(message => message.sequenceNumber > cached.lastResponseSequenceNumber)
    .reduce(insertMessage, fetched);
  return {...merged, lastResponseSequenceNumber: getNewestSequenceNumber(merged)};
}

/**
 * Combines the cache with a refetched newest page. Messages that arrived during the request stay.
 * Older ones stay only if they adjoin the page and cannot have changed; otherwise paging back
 * fetches them again.
 */
export function mergeHistories(cached: MessageHistory, fetched: MessageHistory): MessageHistory {
  const merged = insertConcurrentMessages(cached, fetched);

  const oldestFetchedNumber = fetched.items.at(-1)?.sequenceNumber ?? 0;
  const olderItems = cached.items.filter(message => message.sequenceNumber < oldestFetchedNumber);
  const canRetainOlderItems =
    fetched.nextCursor !== null &&
    cached.syncedSequenceNumber >= oldestFetchedNumber - 1 &&
    olderItems.length > 0 &&
    olderItems.length <= MAX_RETAINED_MESSAGE_COUNT &&
    olderItems.every(message => message.expiresAt === null);

  return canRetainOlderItems
    ? appendOlderPage(merged, {items: olderItems, nextCursor: cached.nextCursor})
    : merged;
}
