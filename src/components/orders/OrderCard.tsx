import {formatMoney} from '@gallihaat/models/money';
import {PREVIEW_LINE_COUNT, type OrderSummary} from '@gallihaat/models/order';
import type {Role} from '@gallihaat/models/primitives';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Counterparty} from './Counterparty';
import {FulfilmentBadge, PaymentBadge, StateBadge} from './OrderBadges';
import {getNextStep} from './orderStatus';

interface OrderCardProps {
  order: OrderSummary;
  /** The viewer's role. */
  role: Role;
}

/** A list row that opens the order. */
export const OrderCard = memo(function OrderCardContent({
  order,
  role,
}: OrderCardProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {formatDate} = useFormatters();
  const navigation = useNavigation();
  const nextStep = getNextStep(order, role);
  const remainingCount = order.lineCount - PREVIEW_LINE_COUNT;
  const names = order.linePreview;

  return (
    <Card className="" onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}>
      <View className="gap-2 p-3">
        <Counterparty
          order={order}
          viewerRole={role}
          subtitle={`#${order.number} · ${formatDate(order.createdAt, 'dayMonthTime')}`}>
          {!order.hasUnpricedLine && (
            <AppText variant="title">{formatMoney(order.totalMinor)}</AppText>
          )}
        </Counterparty>
        <AppText numberOfLines={2}>
          {remainingCount > 0 ? t('list.moreLines', {names, remainingCount}) : names}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          <StateBadge order={order} />
          <PaymentBadge order={order} />
          <FulfilmentBadge order={order} />
        </View>
      </View>
      {nextStep && (
        <View className="flex-row items-center gap-2 bg-accent/10 px-3 py-2">
          <AppText variant="heading" tone="accent" className="flex-1">
            {t(`nextSteps.${nextStep}`)}
          </AppText>
          <Icon name="arrow-right" size={20} tone="accent" />
        </View>
      )}
    </Card>
  );
});
