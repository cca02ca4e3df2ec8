import {useMemo, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {draftDiscarded, draftSaved} from '../features/draftsSlice';
import type {AppThunk} from '../features/reduxStore';
import {isRefusal} from '../services/requestFailure';
import {useAppDispatch, useAppSelector} from './reduxHooks';

interface ReplayableRequest<Fields> {
  /** Set from submission until the server answers, across restarts. Hide the form meanwhile. */
  pendingInput: Fields | undefined;
  submitRequest: (fields: Fields) => Promise<void>;
  resendRequest: () => Promise<void>;
  isSending: boolean;
  error: unknown;
}

function persistDraft(draftKey: string, value: unknown): AppThunk<Promise<void>> {
  return (dispatch, _getState, {flushPersistedState}) => {
    dispatch(draftSaved({draftKey, json: JSON.stringify(value)}));
    return flushPersistedState();
  };
}

/**
 * Sends the create request of the form at `draftKey` under a persisted id, so that a retry after a
 * timeout or a restart creates no duplicate. Success discards the form's draft; a refusal keeps it.
 */
export function useReplayableRequest<Fields>(
  draftKey: string,
  sendRequest: (input: Fields & {id: string}) => Promise<{error?: unknown}>,
): ReplayableRequest<Fields> {
  const requestKey = `${draftKey}:request`;
  const dispatch = useAppDispatch();
  // Fixed until the server answers, so that a double tap sends one id.
  const [requestId, setRequestId] = useState(() => generateUuid());
  const [attempt, setAttempt] = useState<{isSending: boolean; error?: unknown}>({isSending: false});
  const pendingJson = useAppSelector(state => state.drafts[requestKey]);
  const pendingInput = useMemo(
    (): (Fields & {id: string}) | undefined => (pendingJson ? JSON.parse(pendingJson) : undefined),
    [pendingJson],
  );

  async function sendInput(input: Fields & {id: string}): Promise<void> {
    setAttempt({isSending: true});
    await dispatch(persistDraft(requestKey, input));
    const {error} = await sendRequest(input);
    if (!error) {
      dispatch(draftDiscarded(draftKey));
    }
    if (!error || isRefusal(error)) {
      dispatch(draftDiscarded(requestKey));
      setRequestId(generateUuid());
    }
    setAttempt({isSending: false, error});
  }

  return {
    pendingInput,
    submitRequest: fields => sendInput({...fields, id: requestId}),
    resendRequest: async () => pendingInput && sendInput(pendingInput),
    isSending: attempt.isSending,
    error: attempt.error,
  };
}
