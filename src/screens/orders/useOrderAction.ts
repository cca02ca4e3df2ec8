import type {OrderDetail} from '@gallihaat/models/order';
import {getAmountDueMinor} from '@gallihaat/models/orderPayment';
import {useEffect, useEffectEvent, useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useShowErrorToast} from '../../hooks/useErrorMessage';
import {usePerformOrderActionMutation, type OrderActionInput} from '../../services/ordersApi';
import {isRefusal} from '../../services/requestFailure';

/** The seller's actions that record money, and so depend on the amount due that they saw. */
const SETTLEMENT_ACTIONS: OrderActionInput['action'][] = [
  'complete',
  'confirm',
  'dispute',
  'refund',
  'charge_to_ledger',
];

/** After these refusals, the refetched order may no longer offer the control that was pressed. */
const OUTDATED_ORDER_CODES = [
  'INVALID_ORDER_STATE',
  'AMOUNT_DUE_MISMATCH',
  'PAYMENT_ALREADY_RECORDED',
  'ORDER_ON_LEDGER',
];

interface OrderActionRequest {
  sendAction: (input: OrderActionInput) => Promise<void>;
  error: unknown;
  isLoading: boolean;
}

/**
 * Sending the same input again after a failure reuses its `requestId`, so it applies only once.
 * A request whose response was lost succeeds as soon as the timeline of `order` shows it.
 */
export function useOrderAction(order: OrderDetail, onSuccess?: () => void): OrderActionRequest {
  const [performOrderAction, {error, isLoading, originalArgs, reset}] =
    usePerformOrderActionMutation();
  const showErrorToast = useShowErrorToast();
  const pendingRequest = useRef<{inputJson: string; requestId: string}>(null);
  const isResponseLost =
    error !== undefined &&
    order.events.some(event => event.requestId === originalArgs?.input.requestId);

  function finishRequest(): void {
    pendingRequest.current = null;
    reset();
    onSuccess?.();
  }

  const finishRequestFromEffect = useEffectEvent(finishRequest);
  useEffect(() => {
    if (isResponseLost) {
      finishRequestFromEffect();
    }
  }, [isResponseLost]);

  async function sendAction(fields: OrderActionInput): Promise<void> {
    const input = SETTLEMENT_ACTIONS.includes(fields.action)
      ? {...fields, expectedDueMinor: getAmountDueMinor(order)}
      : fields;
    const inputJson = JSON.stringify(input);
    if (pendingRequest.current?.inputJson !== inputJson) {
      pendingRequest.current = {inputJson, requestId: generateUuid()};
    }
    const {requestId} = pendingRequest.current;
    const result = await performOrderAction({orderId: order.id, input: {...input, requestId}});
    if (!result.error) {
      finishRequest();
    } else if (isRefusal(result.error) && OUTDATED_ORDER_CODES.includes(result.error.code)) {
      showErrorToast(result.error);
    }
  }

  return {sendAction, error, isLoading};
}
