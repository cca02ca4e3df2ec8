import type {Customer} from '@gallihaat/models/customer';
import {formatMoney} from '@gallihaat/models/money';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {useCurrentUser} from '../../../context/currentUserContext';
import {usePlatformServices} from '../../../context/platformContext';
import {useShowToast} from '../../../context/toastContext';
import {useHasPendingLedgerWrite} from '../../../hooks/useLedgerWrite';
import {useGetStoreQuery} from '../../../services/storesApi';

interface ShareReminderButtonProps {
  customer: Customer;
  className?: string;
}

/** Reminds a customer who has no account, and therefore no chat, through the share sheet. */
export function ShareReminderButton({
  customer,
  className,
}: ShareReminderButtonProps): React.JSX.Element {
  const {t} = useTranslation(['ledger', 'chat']);
  const {shareSheet} = usePlatformServices();
  const showToast = useShowToast();
  const {storeName} = useCurrentUser();
  const hasPendingWrite = useHasPendingLedgerWrite();
  const upiId = useGetStoreQuery(customer.storeId).currentData?.upiId;

  async function shareReminder(): Promise<void> {
    const amount = formatMoney(customer.balanceMinor);
    const reminder = t('reminder.message', {name: customer.name, amount, storeName});
    const message = upiId ? `${reminder}\n${t('reminder.upi', {upiId})}` : reminder;
    if ((await shareSheet.shareContent({message}, 'system')) === 'failed') {
      showToast({tone: 'danger', message: t('shareFailed')});
    }
  }

  return (
    <AppButton
      variant="secondary"
      icon="bell-ring-outline"
      label={t('chat:sendReminder')}
      isDisabled={hasPendingWrite}
      onPress={shareReminder}
      className={className}
    />
  );
}
