import {useMemo, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {draftDiscarded, draftSaved} from '../features/draftsSlice';
import {sendPersistedWrite} from '../services/persistedWrite';
import {useAppDispatch, useAppSelector} from './reduxHooks';

interface ReplayableRequest<Fields> {
  /** Set from submission until the server answers, across restarts. Hide the form meanwhile. */
  pendingInput: Fields | undefined;
  submitRequest: (fields: Fields) => Promise<void>;
  resendRequest: () => Promise<void>;
  isSending: boolean;
  error: unknown;
}

/**
 * Sends the create request of the form at `draftKey` under a persisted id, so that a retry after a
 * timeout or a restart creates no duplicate. Success discards the form's draft; a refusal keeps it.
 * `sendRequest` rejects with the request's failure.
 */
export function useReplayableRequest<Fields>(
  draftKey: string,
  sendRequest: (input: Fields & {id: string}) => Promise<void>,
  onError?: (error: unknown) => void,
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
    dispatch(draftSaved({draftKey: requestKey, json: JSON.stringify(input)}));
    const {status, error} = await dispatch(
      sendPersistedWrite(() => sendRequest(input), {isResend: input === pendingInput}),
    );
    if (status === 'saved') {
      dispatch(draftDiscarded(draftKey));
    } else {
      onError?.(error);
    }
    if (status !== 'unconfirmed') {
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
