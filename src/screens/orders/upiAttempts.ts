import {draftDiscarded, draftSaved} from '../../features/draftsSlice';
import type {AppThunk, RootState} from '../../features/reduxStore';

// An attempt is a UPI payment that the buyer started and has neither claimed nor abandoned.
// It is persisted because Android can end the process while the UPI app is in front.

const ACTIVE_ORDER_KEY = 'upiAttempt:activeOrderId';

function getAttemptKey(orderId: string): string {
  return `upiAttempt:${orderId}`;
}

export function selectAttemptedAmountMinor(state: RootState, orderId: string): number | null {
  return JSON.parse(state.drafts[getAttemptKey(orderId)] ?? 'null');
}

/** The order whose payment sheet was open when the buyer left to pay. */
export function selectActivePaymentOrderId(state: RootState): string | null {
  return JSON.parse(state.drafts[ACTIVE_ORDER_KEY] ?? 'null');
}

/** Resolves to whether the attempt is in storage. */
export function saveUpiAttempt(orderId: string, amountMinor: number): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, {flushPersistedState}) => {
    dispatch(draftSaved({draftKey: getAttemptKey(orderId), json: JSON.stringify(amountMinor)}));
    dispatch(draftSaved({draftKey: ACTIVE_ORDER_KEY, json: JSON.stringify(orderId)}));
    return flushPersistedState();
  };
}

export function discardUpiAttempt(orderId: string): ReturnType<typeof draftDiscarded> {
  return draftDiscarded(getAttemptKey(orderId));
}

export function clearActivePayment(): ReturnType<typeof draftDiscarded> {
  return draftDiscarded(ACTIVE_ORDER_KEY);
}
