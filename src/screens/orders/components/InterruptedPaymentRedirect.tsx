import {useEffect} from 'react';
import {useReduxStore} from '../../../hooks/reduxHooks';
import {openScreen} from '../../../navigations/navigationRef';
import {clearActivePayment, selectActivePaymentOrderId} from '../upiAttempts';

/** On a cold start, returns to the order that was being paid. Render it after the navigator. */
export function InterruptedPaymentRedirect(): null {
  const reduxStore = useReduxStore();

  useEffect(() => {
    const orderId = selectActivePaymentOrderId(reduxStore.getState());
    if (orderId) {
      reduxStore.dispatch(clearActivePayment());
      openScreen('OrderDetail', {orderId});
    }
  }, [reduxStore]);

  return null;
}
