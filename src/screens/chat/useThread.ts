import {isSameThread, type Thread, type ThreadKey} from '@gallihaat/models/chat';
import type {Role} from '@gallihaat/models/primitives';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../context/currentUserContext';
import {useAppSelector} from '../../hooks/reduxHooks';
import {chatApi, useOpenThreadQuery} from '../../services/chatApi';
import type {QueryResult} from '../../services/queryResult';
import {useGetStoreQuery} from '../../services/storesApi';

/** Until the thread has loaded, the cached thread list or store stands in, so that it opens offline. */
export function useThread(threadKey: ThreadKey): {
  role: Role;
  peerName: string;
  threadQuery: QueryResult<Thread>;
} {
  const {t} = useTranslation('chat');
  const role = useCurrentUser().id === threadKey.buyerId ? 'buyer' : 'seller';
  const query = useOpenThreadQuery(threadKey);
  const selectThreadList = useMemo(() => chatApi.endpoints.listThreads.select(role), [role]);
  const thread = useAppSelector(
    state =>
      query.currentData ??
      selectThreadList(state)
        .data?.pages.flatMap(page => page.items)
        .find(listedThread => isSameThread(listedThread, threadKey)),
  );
  const {currentData: store} = useGetStoreQuery(threadKey.storeId, {
    skip: role === 'seller' || thread !== undefined,
  });

  return {
    role,
    peerName: thread?.peerName ?? store?.name ?? t('title'),
    threadQuery: {...query, currentData: thread},
  };
}
