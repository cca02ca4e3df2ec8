import type {OrderDetail} from '@gallihaat/models/order';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MenuRow} from '../../../components/MenuRow';
import {useLedgerLabels} from '../../../hooks/useLedgerLabels';

/** Shows the seller what the buyer already owes, before they give more credit or collect cash. */
export function CustomerLedgerRow({order}: {order: OrderDetail}): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {formatBalance} = useLedgerLabels();
  const {customer} = order;
  if (!customer || (customer.balanceMinor === 0 && order.paymentMethod !== 'khata')) {
    return null;
  }
  return (
    <View className="mt-1 border-t border-border pt-3">
      <MenuRow
        icon="notebook-outline"
        label={t('payment.customerLedger')}
        description={formatBalance(customer.balanceMinor)}
        onPress={() => navigation.navigate('CustomerLedger', {customerId: customer.id})}
      />
    </View>
  );
}
