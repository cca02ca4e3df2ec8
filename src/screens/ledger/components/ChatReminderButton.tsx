import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {useOwnStoreId} from '../../../context/currentUserContext';
import {useShowErrorToast} from '../../../hooks/useErrorMessage';
import {useReplayableRequest} from '../../../hooks/useReplayableRequest';
import {useSendReminderMutation} from '../../../services/chatApi';

interface ChatReminderButtonProps {
  /** A customer who has an account and owes the store money. */
  customerId: string;
  className?: string;
}

/** Posts the customer's balance to their chat, then opens it. */
export function ChatReminderButton({
  customerId,
  className,
}: ChatReminderButtonProps): React.JSX.Element {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const showErrorToast = useShowErrorToast();
  const storeId = useOwnStoreId();
  const [sendReminder] = useSendReminderMutation();

  const request = useReplayableRequest(`reminder:${customerId}`, postReminder, showErrorToast);

  async function postReminder({id}: {id: string}): Promise<void> {
    const {buyerId} = await sendReminder({id, storeId, customerId}).unwrap();
    if (navigation.isFocused()) {
      navigation.navigate('Thread', {storeId, buyerId});
    }
  }

  return (
    <AppButton
      variant="secondary"
      icon="bell-ring-outline"
      label={t('sendReminder')}
      requiresNetwork
      isLoading={request.isSending}
      onPress={request.pendingInput ? request.resendRequest : () => request.submitRequest({})}
      className={className}
    />
  );
}
