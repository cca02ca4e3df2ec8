import type {Order} from '@gallihaat/models/order';
import {ORDER_TRANSITIONS} from '@gallihaat/models/orderTransitions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton} from '../../../components/AppButton';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {OrderCard} from '../../../components/orders/OrderCard';
import {useCurrentUser} from '../../../context/currentUserContext';
import {usePerformOrderActionMutation} from '../../../services/ordersApi';

export function BlockingOrders({orders}: {orders: Order[]}): React.JSX.Element {
  const {t} = useTranslation('account');
  const user = useCurrentUser();
  const [performOrderAction, {error, isLoading}] = usePerformOrderActionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellableOrders = orders.filter(order =>
    ORDER_TRANSITIONS.cancel.fromStates.includes(order.state),
  );
  const cancelLabel = t('deletion.cancelOrders', {count: cancellableOrders.length});

  async function cancelOrders(): Promise<void> {
    for (const order of cancellableOrders) {
      const result = await performOrderAction({orderId: order.id, input: {action: 'cancel'}});
      if (result.error) {
        return;
      }
    }
    setIsConfirming(false);
  }

  return (
    <>
      <AlertBanner
        tone="warning"
        title={t('deletion.blockedTitle')}
        message={t('deletion.blockedMessage')}
      />
      {cancellableOrders.length > 0 && (
        <AppButton
          requiresNetwork
          variant="secondary"
          label={cancelLabel}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {orders.map(order => (
        <OrderCard
          key={order.id}
          order={order}
          role={order.buyerId === user.id ? 'buyer' : 'seller'}
        />
      ))}
      {isConfirming && (
        <ConfirmSheet
          title={cancelLabel}
          message={t('deletion.cancelMessage')}
          action={{label: cancelLabel, isLoading, onPress: cancelOrders}}
          error={error}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
