import {isSameThread, type ThreadKey} from '@gallihaat/models/chat';
import {shallowEqual} from 'react-redux';
import {selectOutboxEntries, type OutboxEntry} from '../../features/outboxSlice';
import {useAppSelector} from '../../hooks/reduxHooks';

/** The thread's unsent messages, newest first. */
export function useOutboxEntries(threadKey: ThreadKey): OutboxEntry[] {
  return useAppSelector(
    state =>
      selectOutboxEntries(state)
        .filter(entry => isSameThread(entry, threadKey))
        .reverse(),
    shallowEqual,
  );
}
