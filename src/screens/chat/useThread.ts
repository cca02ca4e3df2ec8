import {isSameThread, type Thread, type ThreadKey} from '@gallihaat/models/chat';
import type {Role} from '@gallihaat/models/primitives';
import {useMemo} from 'react';
import type {QueryResult} from '../../components/QueryFallback';
import {useAppSelector} from '../../hooks/reduxHooks';
import {chatApi, useOpenThreadQuery} from '../../services/chatApi';

/** Until the thread has loaded, its row of the thread list stands in, so that it opens at once. */
export function useThread(threadKey: ThreadKey, role: Role): QueryResult<Thread> {
  const query = useOpenThreadQuery(threadKey);
  const selectThreadList = useMemo(() => chatApi.endpoints.listThreads.select(role), [role]);
  const currentData = useAppSelector(
    state =>
      query.currentData ??
      selectThreadList(state)
        .data?.pages.flatMap(page => page.items)
        .find(thread => isSameThread(thread, threadKey)),
  );
  return {...query, currentData};
}
