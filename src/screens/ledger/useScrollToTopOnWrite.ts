import {useEffect, useRef, type RefObject} from 'react';
import type {FlatList} from 'react-native';
import {useHasPendingLedgerWrite} from '../../hooks/useLedgerWrite';

/** The result of a write, a new row or the unconfirmed banner, appears at the top of the list. */
export function useScrollToTopOnWrite<Item>(): RefObject<FlatList<Item> | null> {
  const listRef = useRef<FlatList<Item>>(null);
  const hasPendingWrite = useHasPendingLedgerWrite();

  useEffect(() => {
    if (hasPendingWrite) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [hasPendingWrite]);

  return listRef;
}
