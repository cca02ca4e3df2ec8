import {isAwaitingPrices, type OrderDetail, type OrderState} from '@gallihaat/models/order';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {FulfilmentBadge} from '../../../components/orders/OrderBadges';
import {STATE_STYLES} from '../../../components/orders/orderStatus';
import {CopyableRow} from './CopyableRow';

const PROGRESS_STEPS: Record<OrderDetail['fulfilment'], OrderState[]> = {
  pickup: ['placed', 'accepted', 'ready', 'completed'],
  delivery: ['placed', 'accepted', 'ready', 'out_for_delivery', 'completed'],
};

/** Decorative: the state's name carries the meaning. Nothing renders for a state off the path. */
function ProgressSteps({order}: {order: OrderDetail}): React.JSX.Element | null {
  const steps = PROGRESS_STEPS[order.fulfilment];
  const currentIndex = steps.indexOf(order.state === 'priced' ? 'placed' : order.state);
  if (currentIndex === -1) {
    return null;
  }
  return (
    <View aria-hidden className="flex-row gap-1">
      {steps.map((step, index) => (
        <View
          key={step}
          className={`h-1.5 flex-1 rounded-full ${index <= currentIndex ? 'bg-success' : 'bg-foreground/10'}`}
        />
      ))}
    </View>
  );
}

function getHintKey(order: OrderDetail): OrderState | 'needsPricing' | 'readyForPickup' {
  if (isAwaitingPrices(order)) {
    return 'needsPricing';
  }
  return order.state === 'ready' && order.fulfilment === 'pickup' ? 'readyForPickup' : order.state;
}

export function StateCard({order}: {order: OrderDetail}): React.JSX.Element {
  const {t} = useTranslation('orders');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile {...STATE_STYLES[order.state]} />
        <View aria-live="polite" className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText role="heading" variant="title">
              {t(`states.${order.state}`)}
            </AppText>
            <FulfilmentBadge order={order} />
          </View>
          <AppText tone="muted">
            {order.isReadOnly ? t('readOnly') : t(`hints.${order.role}.${getHintKey(order)}`)}
          </AppText>
        </View>
      </View>
      <ProgressSteps order={order} />
      {order.trackingRef !== null && (
        <CopyableRow
          label={t('delivery.tracking', {courierName: order.courierName})}
          text={order.trackingRef}
          copyLabel={t('delivery.copyTracking')}
        />
      )}
    </Card>
  );
}
