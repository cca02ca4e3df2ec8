import {optionalAmountFieldSchema} from '@gallihaat/models/money';
import {useCallback, useEffect, useState} from 'react';
import {draftDiscarded, draftSaved} from '../../features/draftsSlice';
import {useReduxStore} from '../../hooks/reduxHooks';

/** What the seller has entered in one row of a price list. */
export interface PriceEntry {
  id: string;
  name: string;
  priceText: string;
}

export interface PriceEntries<Entry extends PriceEntry> {
  entriesById: Record<string, Entry>;
  setEntry: (entry: Entry) => void;
  removeEntries: (ids: string[]) => void;
  /** True after the first attempt to save. */
  isValidated: boolean;
  /** The first entry whose price is not a valid amount. */
  invalidEntry: Entry | undefined;
  /** Shows the errors from now on. Returns whether every price is valid. */
  validateEntries: () => boolean;
}

/**
 * Holds entries outside their rows, which unmount on scrolling and searching. A copy under
 * `draftKey` survives the end of the process, and is discarded when the seller leaves the screen.
 */
export function usePriceEntries<Entry extends PriceEntry>(draftKey: string): PriceEntries<Entry> {
  const reduxStore = useReduxStore();
  const [isValidated, setIsValidated] = useState(false);
  const [entriesById, setEntriesById] = useState((): Record<string, Entry> =>
    JSON.parse(reduxStore.getState().drafts[draftKey] ?? '{}'),
  );

  useEffect(() => {
    reduxStore.dispatch(draftSaved({draftKey, json: JSON.stringify(entriesById)}));
  }, [draftKey, entriesById, reduxStore]);
  useEffect(
    () => () => {
      reduxStore.dispatch(draftDiscarded(draftKey));
    },
    [draftKey, reduxStore],
  );

  const setEntry = useCallback(
    (entry: Entry) => setEntriesById(entries => ({...entries, [entry.id]: entry})),
    [],
  );
  const invalidEntry = Object.values(entriesById).find(
    entry => !optionalAmountFieldSchema.safeParse(entry.priceText).success,
  );

  function removeEntries(ids: string[]): void {
    setEntriesById(entries =>
      Object.fromEntries(Object.entries(entries).filter(([id]) => !ids.includes(id))),
    );
  }

  function validateEntries(): boolean {
    setIsValidated(true);
    return invalidEntry === undefined;
  }

  return {entriesById, setEntry, removeEntries, isValidated, invalidEntry, validateEntries};
}
