import type {OrderDetail} from '@gallihaat/models/order';
import {formatPhone} from '@gallihaat/models/phone';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {Card} from '../../../components/Card';
import {Counterparty} from '../../../components/orders/Counterparty';
import {useCallPhone} from '../../../hooks/useCallPhone';
import {CopyableRow} from './CopyableRow';

export function AddressRow({order}: {order: OrderDetail}): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  const {address, pincode} = order;
  return address ? (
    <CopyableRow
      label={t('delivery.address')}
      text={pincode ? `${address}\n${t('delivery.pincode', {pincode})}` : address}
      copyLabel={t('delivery.copyAddress')}
    />
  ) : null;
}

/** The other party, where the order goes, and the ways to reach them. */
export function ContactCard({order}: {order: OrderDetail}): React.JSX.Element {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const {storeId, buyerId, buyerPhone} = order;

  return (
    <Card>
      <Counterparty
        order={order}
        viewerRole={order.role}
        subtitle={formatPhone(buyerPhone ?? '')}
      />
      <AddressRow order={order} />
      {buyerId !== null && !order.isReadOnly && (
        <View className="flex-row gap-3">
          {buyerPhone ? (
            <AppButton
              variant="secondary"
              icon="phone-outline"
              label={t('actions.call')}
              onPress={() => callPhone(buyerPhone)}
              className="flex-1"
            />
          ) : (
            <AppButton
              variant="secondary"
              icon="storefront-outline"
              label={t('actions.visitStore')}
              onPress={() => navigation.navigate('Storefront', {storeId})}
              className="flex-1"
            />
          )}
          <AppButton
            variant="secondary"
            icon="chat-outline"
            label={t('actions.chat')}
            onPress={() => navigation.navigate('Thread', {storeId, buyerId})}
            className="flex-1"
          />
        </View>
      )}
    </Card>
  );
}
