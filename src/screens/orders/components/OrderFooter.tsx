import {OPEN_ORDER_STATES, type OrderDetail, type TransitionAction} from '@gallihaat/models/order';
import {getDueUpiPayment} from '@gallihaat/models/upi';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {FooterBar} from '../../../components/FooterBar';
import {useHasJustChanged} from '../useHasJustChanged';
import {TransitionButton} from './TransitionButton';
import {UpiPaymentButton} from './UpiPaymentButton';

interface OrderFooterProps {
  order: OrderDetail;
  primaryAction: TransitionAction | undefined;
  shouldStartPayment: boolean;
}

/** The screen's one main button: the next transition, else paying, else ordering again. */
export function OrderFooter({
  order,
  primaryAction,
  shouldStartPayment,
}: OrderFooterProps): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  // A tap that was aimed at the previous step, or at the previous total, must not apply to this one.
  const hasJustChanged = useHasJustChanged(`${primaryAction} ${order.totalMinor}`);

  if (primaryAction) {
    return (
      <FooterBar>
        <View pointerEvents={hasJustChanged ? 'box-only' : 'auto'}>
          <TransitionButton
            key={primaryAction}
            order={order}
            action={primaryAction}
            variant="primary"
          />
        </View>
      </FooterBar>
    );
  }
  if (order.role === 'seller' || order.isReadOnly) {
    return null;
  }
  const upiPayment = getDueUpiPayment(order);
  if (upiPayment) {
    return (
      <FooterBar>
        <UpiPaymentButton order={order} payment={upiPayment} shouldStart={shouldStartPayment} />
      </FooterBar>
    );
  }
  return OPEN_ORDER_STATES.includes(order.state) ? null : (
    <FooterBar>
      <AppButton
        icon="repeat"
        label={t('actions.reorder')}
        onPress={() => navigation.navigate('Reorder', {orderId: order.id})}
      />
    </FooterBar>
  );
}
