import {formatMoney} from '@gallihaat/models/money';
import {buildUpiUrl, type UpiPayment} from '@gallihaat/models/upi';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {QrCode} from '../../../components/QrCode';
import {Sheet} from '../../../components/Sheet';
import {useOrderAction} from '../useOrderAction';
import type {OrderSheetProps} from './SheetButton';

const QR_CODE_SIZE = 240;

export function PaymentQrSheet({
  order,
  payment,
  onClose,
}: OrderSheetProps & {payment: UpiPayment}): React.JSX.Element {
  const {t} = useTranslation(['orders', 'common']);
  const {sendAction, error, isLoading} = useOrderAction(order, onClose);
  const amount = formatMoney(payment.amountMinor);

  return (
    <Sheet
      title={t('qrCode.title')}
      action={{
        label: t('actions.confirm', {amount}),
        isLoading,
        requiresNetwork: true,
        onPress: () =>
          sendAction({action: 'confirm', paidMinor: order.paidMinor + payment.amountMinor}),
      }}
      cancelLabel={t('common:goBack')}
      error={error}
      onClose={onClose}>
      <View className="items-center gap-1">
        <AppText variant="total">{amount}</AppText>
        <QrCode
          text={buildUpiUrl(payment)}
          label={t('qrCode.label', {amount})}
          size={QR_CODE_SIZE}
        />
        <AppText variant="strong">{payment.upiId}</AppText>
        <AppText variant="secondary" tone="muted" className="text-center">
          {t('qrCode.hint')}
        </AppText>
      </View>
    </Sheet>
  );
}
