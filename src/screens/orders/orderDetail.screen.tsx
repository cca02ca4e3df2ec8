import type {OrderDetail} from '@gallihaat/models/order';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/ErrorBanner';
import {getCounterpartyName} from '../../components/orders/Counterparty';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useIsOnline} from '../../context/networkStatusContext';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useGetOrderQuery} from '../../services/ordersApi';
import {getDisplayableData} from '../../services/queryResult';
import {ContactCard} from './components/ContactCard';
import {OrderFooter} from './components/OrderFooter';
import {OrderLinesCard} from './components/OrderLinesCard';
import {PaymentCard} from './components/PaymentCard';
import {StateCard} from './components/StateCard';
import {TimelineCard} from './components/TimelineCard';
import {TransitionButton} from './components/TransitionButton';
import {getTransitionLayout} from './transitionLayout';

interface OrderContentProps {
  order: OrderDetail;
  shouldStartPayment: boolean;
  /** Set while `order` is a cached copy that could not be refetched. */
  refetchError: unknown;
  onRefresh: () => unknown;
}

function OrderContent({
  order,
  shouldStartPayment,
  refetchError,
  onRefresh,
}: OrderContentProps): React.JSX.Element {
  const isOnline = useIsOnline();
  const {primaryAction, canChangePrices, otherActions} = getTransitionLayout(order);
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {isOnline && <ErrorBanner error={refetchError} onRetry={onRefresh} />}
        <StateCard order={order} />
        <PaymentCard order={order} />
        <OrderLinesCard order={order}>
          {canChangePrices && (
            <TransitionButton order={order} action="set_prices" variant="secondary" />
          )}
        </OrderLinesCard>
        <ContactCard order={order} />
        {otherActions.map(action => (
          <TransitionButton key={action} order={order} action={action} variant="secondary" />
        ))}
        <TimelineCard order={order} />
      </ScrollContent>
      <OrderFooter
        order={order}
        primaryAction={primaryAction}
        shouldStartPayment={shouldStartPayment}
      />
    </>
  );
}

export function OrderDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OrderDetail'>): React.JSX.Element {
  const {t} = useTranslation(['orders', 'terms']);
  const {orderId, shouldStartPayment = false} = route.params;
  const orderQuery = useGetOrderQuery(orderId);
  const order = getDisplayableData(orderQuery);

  // Only the first render of the order can start the payment.
  useEffect(() => {
    if (order && shouldStartPayment) {
      navigation.setParams({shouldStartPayment: undefined});
    }
  }, [navigation, order, shouldStartPayment]);

  return (
    <Screen
      title={order ? t('numberedTitle', {number: order.number}) : t('title')}
      subtitle={order && (getCounterpartyName(order, order.role) ?? t('terms:deletedUser'))}>
      <QueryView query={orderQuery}>
        {loadedOrder => (
          <OrderContent
            order={loadedOrder}
            shouldStartPayment={shouldStartPayment}
            refetchError={orderQuery.error}
            onRefresh={orderQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
