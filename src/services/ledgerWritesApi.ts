import type {CreateCustomerInput} from '@gallihaat/models/customer';
import type {CreateLedgerEntryRequest} from '@gallihaat/models/ledger';
import {draftDiscarded, draftSaved} from '../features/draftsSlice';
import type {AppThunk, ThunkServices} from '../features/reduxStore';
import {api} from './api';
import {LEDGER_TAGS} from './ledgerApi';
import {isRefusal} from './requestFailure';

/** A request that changes a balance. `data.id` makes it safe to send again. */
export interface LedgerWrite {
  url: string;
  data: CreateLedgerEntryRequest | (CreateCustomerInput & {id: string}) | {id: string};
  customerName: string;
  amountMinor: number;
}

/** Holds the write from before it is sent until the server has answered it. */
export const LEDGER_WRITE_DRAFT_KEY = 'ledgerWrite';

/** Does nothing if a later write has replaced `write`, which a delayed response must not remove. */
export function discardLedgerWrite(write: LedgerWrite): AppThunk {
  return (dispatch, getState) => {
    if (getState().drafts[LEDGER_WRITE_DRAFT_KEY] === JSON.stringify(write)) {
      dispatch(draftDiscarded(LEDGER_WRITE_DRAFT_KEY));
    }
  };
}

const ledgerWritesApi = api.injectEndpoints({
  endpoints: build => ({
    submitLedgerWrite: build.mutation<unknown, LedgerWrite>({
      queryFn: async (write, {dispatch, extra}, _options, sendRequest) => {
        dispatch(draftSaved({draftKey: LEDGER_WRITE_DRAFT_KEY, json: JSON.stringify(write)}));
        await (extra as ThunkServices).flushPersistedState();

        const result = await sendRequest({method: 'POST', url: write.url, data: write.data});
        // After a refusal the form is still open, with everything that was typed.
        if (!result.error || isRefusal(result.error)) {
          dispatch(discardLedgerWrite(write));
        }
        return result;
      },
      invalidatesTags: LEDGER_TAGS,
    }),
    resendLedgerWrite: build.mutation<unknown, LedgerWrite>({
      queryFn: async (write, {dispatch}, _options, sendRequest) => {
        const result = await sendRequest({method: 'POST', url: write.url, data: write.data});
        // A refused write stays on screen until the seller dismisses it.
        if (!result.error) {
          dispatch(discardLedgerWrite(write));
        }
        return result;
      },
      invalidatesTags: LEDGER_TAGS,
    }),
  }),
});

export const {useResendLedgerWriteMutation, useSubmitLedgerWriteMutation} = ledgerWritesApi;
