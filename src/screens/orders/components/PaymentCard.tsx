import type {OrderDetail} from '@gallihaat/models/order';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {PaymentBadge} from '../../../components/orders/OrderBadges';
import {BuyerPaymentActions} from './BuyerPaymentActions';
import {CustomerLedgerRow} from './CustomerLedgerRow';
import {PaidAmount, PaymentDifference} from './PaymentAmounts';
import {SellerPaymentActions} from './SellerPaymentActions';

export function PaymentCard({order}: {order: OrderDetail}): React.JSX.Element {
  const {t} = useTranslation(['orders', 'terms']);
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="heading">
          {t('payment.title', {method: t(`terms:paymentMethods.${order.paymentMethod}`)})}
        </AppText>
        <PaymentBadge order={order} />
      </View>
      <PaidAmount order={order} />
      <PaymentDifference order={order} />
      {order.role === 'buyer' ? (
        <BuyerPaymentActions order={order} />
      ) : (
        <SellerPaymentActions order={order} />
      )}
      <CustomerLedgerRow order={order} />
    </Card>
  );
}
