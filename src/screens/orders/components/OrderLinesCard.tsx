import {isAwaitingPrices, isLineUnpriced, type Order} from '@gallihaat/models/order';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountRow} from '../../../components/AmountRow';
import {Card} from '../../../components/Card';
import {SectionTitle} from '../../../components/SectionTitle';
import {LineRow} from './LineRow';

function Totals({order}: {order: Order}): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {subtotalMinor, discountMinor, deliveryFeeMinor, totalMinor} = order;
  return (
    <View className="gap-1 border-t border-border pt-3">
      {(discountMinor > 0 || deliveryFeeMinor > 0) && (
        <AmountRow label={t('totals.subtotal')} amountMinor={subtotalMinor} />
      )}
      {discountMinor > 0 && (
        <AmountRow label={t('totals.discount')} amountMinor={-discountMinor} tone="success" />
      )}
      {deliveryFeeMinor > 0 && (
        <AmountRow label={t('totals.deliveryFee')} amountMinor={deliveryFeeMinor} />
      )}
      <AmountRow
        isEmphasized
        label={t(isAwaitingPrices(order) ? 'totals.provisionalTotal' : 'totals.total')}
        amountMinor={totalMinor}
      />
    </View>
  );
}

/** The order's lines and totals. `children` go under the totals. */
export function OrderLinesCard({
  order,
  children,
}: PropsWithChildren<{order: Order}>): React.JSX.Element {
  const {t} = useTranslation('orders');
  return (
    <Card>
      <SectionTitle title={t('lines.title')} />
      {order.lines.map(line => (
        <LineRow key={line.id} line={line} />
      ))}
      {!order.lines.every(isLineUnpriced) && <Totals order={order} />}
      {children}
    </Card>
  );
}
