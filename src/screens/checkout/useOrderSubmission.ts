import type {CreateOrderInput} from '@gallihaat/models/checkout';
import type {OrderDetail} from '@gallihaat/models/order';
import {quoteSchema, type Quote} from '@gallihaat/models/quote';
import {buildQuoteDiff, type QuoteChange} from '@gallihaat/models/quoteDiff';
import {getDueUpiPayment} from '@gallihaat/models/upi';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../context/networkStatusContext';
import {useShowToast} from '../../context/toastContext';
import type {PendingOrder} from '../../features/cartsSlice';
import {
  resolvePendingOrder,
  submitOrder,
  type CheckoutOutcome,
} from '../../features/checkoutThunks';
import {useAppDispatch} from '../../hooks/reduxHooks';
import {useErrorMessage, useShowErrorToast} from '../../hooks/useErrorMessage';
import {isRefusal} from '../../services/requestFailure';

export interface OrderRefusal {
  message: string;
  quoteDiff: QuoteChange[];
}

interface OrderSubmission {
  isSubmitting: boolean;
  refusal: OrderRefusal | null;
  dismissRefusal(): void;
  placeOrder(fields: Omit<CreateOrderInput, 'id'>, quote: Quote): Promise<void>;
  checkPendingOrder(): Promise<void>;
}

/** Places the order. A pending one is resolved when the cart opens and when the network returns. */
export function useOrderSubmission(
  pendingOrder: PendingOrder | null,
  displayedQuote: Quote | undefined,
): OrderSubmission {
  const {t} = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const getErrorMessage = useErrorMessage();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [refusal, setRefusal] = useState<OrderRefusal | null>(null);

  function openOrder(order: OrderDetail, canStartPayment: boolean): void {
    showToast({tone: 'success', message: t('placed', {storeName: order.storeName})});
    if (navigation.isFocused()) {
      const shouldStartPayment =
        canStartPayment && order.state === 'placed' && getDueUpiPayment(order) !== null;
      const params = {orderId: order.id, ...(shouldStartPayment && {shouldStartPayment})};
      navigation.dispatch(StackActions.replace('OrderDetail', params));
    }
  }

  function showRefusal(error: unknown): void {
    const message = getErrorMessage(error);
    if (!navigation.isFocused()) {
      showToast({tone: 'danger', title: t('refusal.title'), message});
      return;
    }
    const newQuote = isRefusal(error) ? quoteSchema.safeParse(error.details).data : undefined;
    const quoteDiff = displayedQuote && newQuote ? buildQuoteDiff(displayedQuote, newQuote) : [];
    setRefusal({message, quoteDiff});
  }

  async function showOutcome(
    request: Promise<CheckoutOutcome>,
    {canStartPayment}: {canStartPayment: boolean},
  ): Promise<void> {
    showToast(null);
    setIsSubmitting(true);
    const outcome = await request;
    setIsSubmitting(false);
    switch (outcome.status) {
      case 'saved':
        return openOrder(outcome.data, canStartPayment);
      case 'refused':
        return showRefusal(outcome.error);
      case 'abandoned':
        return setRefusal({message: t('pending.abandoned'), quoteDiff: []});
      case 'unconfirmed':
        return showErrorToast(outcome.error);
    }
  }

  async function checkPendingOrder(): Promise<void> {
    if (pendingOrder && !isSubmitting) {
      // This also runs without a tap, so it must not open a UPI app.
      await showOutcome(dispatch(resolvePendingOrder(pendingOrder)), {canStartPayment: false});
    }
  }

  const handleOnline = useEffectEvent(checkPendingOrder);
  useEffect(() => {
    if (isOnline) {
      handleOnline();
    }
  }, [isOnline]);

  return {
    isSubmitting,
    refusal,
    dismissRefusal: () => setRefusal(null),
    placeOrder: (fields, quote) =>
      showOutcome(dispatch(submitOrder(fields, quote)), {canStartPayment: true}),
    checkPendingOrder,
  };
}
