import type {CreateCustomerInput} from '@gallihaat/models/customer';
import type {CreateLedgerEntryRequest} from '@gallihaat/models/ledger';
import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {draftDiscarded, draftSaved} from '../features/draftsSlice';
import type {AppDispatch, AppThunk, ThunkServices} from '../features/reduxStore';
import {api} from './api';
import {LEDGER_TAGS} from './ledgerApi';
import {sendPersistedWrite, type WriteOutcome} from './persistedWrite';
import {convertToRequestFailure} from './requestFailure';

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

function postLedgerWrite(
  {url, data}: LedgerWrite,
  {dispatch, extra, signal}: BaseQueryApi,
  options: {isResend: boolean},
): Promise<WriteOutcome> {
  const sendRequest = (): Promise<unknown> =>
    (extra as ThunkServices).httpClient
      .sendRequest({method: 'POST', url, data, signal})
      .catch(error => Promise.reject(convertToRequestFailure(error)));
  return (dispatch as AppDispatch)(sendPersistedWrite(sendRequest, options));
}

const ledgerWritesApi = api.injectEndpoints({
  endpoints: build => ({
    submitLedgerWrite: build.mutation<WriteOutcome, LedgerWrite>({
      queryFn: async (write, queryApi) => {
        queryApi.dispatch(
          draftSaved({draftKey: LEDGER_WRITE_DRAFT_KEY, json: JSON.stringify(write)}),
        );
        const outcome = await postLedgerWrite(write, queryApi, {isResend: false});
        // An open form keeps what was typed after a refusal. Closing the form aborts `signal`.
        const isFormOpen = !queryApi.signal.aborted;
        if (outcome.status === 'saved' || (outcome.status === 'refused' && isFormOpen)) {
          queryApi.dispatch(discardLedgerWrite(write));
        }
        return {data: outcome};
      },
      invalidatesTags: LEDGER_TAGS,
    }),
    resendLedgerWrite: build.mutation<WriteOutcome, LedgerWrite>({
      queryFn: async (write, queryApi) => {
        const outcome = await postLedgerWrite(write, queryApi, {isResend: true});
        // A refused write stays on screen until the seller dismisses it.
        if (outcome.status === 'saved') {
          queryApi.dispatch(discardLedgerWrite(write));
        }
        return {data: outcome};
      },
      invalidatesTags: LEDGER_TAGS,
    }),
  }),
});

export const {useResendLedgerWriteMutation, useSubmitLedgerWriteMutation} = ledgerWritesApi;
