import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useShowErrorToast} from '../../hooks/useErrorMessage';
import {usePerformOrderActionMutation, type OrderActionInput} from '../../services/ordersApi';
import {isRefusal} from '../../services/requestFailure';

interface OrderActionRequest {
  sendAction: (input: OrderActionInput) => Promise<void>;
  error: unknown;
  isLoading: boolean;
}

/** Sending the same input again after a failure reuses its `requestId`, so it applies only once. */
export function useOrderAction(orderId: string, onSuccess?: () => void): OrderActionRequest {
  const [performOrderAction, {error, isLoading}] = usePerformOrderActionMutation();
  const showErrorToast = useShowErrorToast();
  const pendingRequest = useRef<{inputJson: string; requestId: string}>(null);

  async function sendAction(input: OrderActionInput): Promise<void> {
    const inputJson = JSON.stringify(input);
    if (pendingRequest.current?.inputJson !== inputJson) {
      pendingRequest.current = {inputJson, requestId: generateUuid()};
    }
    const {requestId} = pendingRequest.current;
    const result = await performOrderAction({orderId, input: {...input, requestId}});
    if (!result.error) {
      pendingRequest.current = null;
      onSuccess?.();
    } else if (isRefusal(result.error) && result.error.code === 'INVALID_ORDER_STATE') {
      // The refetched order no longer offers the control that would show this error.
      showErrorToast(result.error);
    }
  }

  return {sendAction, error, isLoading};
}
