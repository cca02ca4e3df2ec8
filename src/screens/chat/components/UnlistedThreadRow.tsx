import type {ThreadKey} from '@gallihaat/models/chat';
import {useThread} from '../useThread';
import {ThreadRow} from './ThreadRow';

/** The row of a thread that the server does not list yet, because its messages are still unsent. */
export function UnlistedThreadRow({storeId, buyerId}: ThreadKey): React.JSX.Element {
  const {role, peerName, threadQuery} = useThread({storeId, buyerId});
  const thread = threadQuery.currentData ?? {
    storeId,
    buyerId,
    role,
    peerName,
    storeCategory: 'other' as const,
    storePhotoUrl: null,
    unreadCount: 0,
    peerReadSequenceNumber: 0,
    lastMessage: null,
  };
  return <ThreadRow thread={thread} />;
}
