import type {StoreItem} from '@gallihaat/models/storeItem';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useGetItemQuery} from '../../services/itemsApi';
import {useThreadContext, type ItemReference} from './threadContext';

function buildItemReference(storeItem: StoreItem): ItemReference {
  const {id, name, category, priceMinor, unit, photoUrl} = storeItem;
  // The stored message replaces `names` with the translations.
  const names = {en: name, hi: name, mr: name};
  return {storeItemId: id, item: {names, category, priceMinor, unit, photoUrl}};
}

/** The item that the next message is about. It starts as `initialItemId`, once that has loaded. */
export function useAttachedItem(initialItemId: string | undefined): {
  attachedItem: ItemReference | null;
  setAttachedItem: (item: StoreItem | null) => void;
} {
  const {storeId} = useThreadContext().threadKey;
  // Undefined until the user picks or removes an item.
  const [chosenItem, setAttachedItem] = useState<StoreItem | null>();
  const initialItemQuery = useGetItemQuery(
    initialItemId && chosenItem === undefined ? {storeId, itemId: initialItemId} : skipToken,
  );

  const item = chosenItem === undefined ? initialItemQuery.currentData : chosenItem;
  return {attachedItem: item ? buildItemReference(item) : null, setAttachedItem};
}
