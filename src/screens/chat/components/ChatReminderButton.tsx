import type {Thread} from '@gallihaat/models/chat';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {AppButton} from '../../../components/AppButton';
import {useOwnStoreId} from '../../../context/currentUserContext';
import {draftDiscarded, draftSaved} from '../../../features/draftsSlice';
import type {AppThunk} from '../../../features/reduxStore';
import {useAppDispatch} from '../../../hooks/reduxHooks';
import {useShowErrorToast} from '../../../hooks/useErrorMessage';
import {chatApi} from '../../../services/chatApi';

/** The id stays in storage until the server confirms it, so a retry never reminds twice. */
function sendReminder(storeId: string, customerId: string): AppThunk<Promise<Thread>> {
  return async (dispatch, getState, {flushPersistedState}) => {
    const draftKey = `reminder:${customerId}`;
    const json = getState().drafts[draftKey] ?? JSON.stringify(generateUuid());
    dispatch(draftSaved({draftKey, json}));
    await flushPersistedState();

    const input = {id: JSON.parse(json), storeId, customerId};
    const thread = await dispatch(
      chatApi.endpoints.sendReminder.initiate(input, {track: false}),
    ).unwrap();
    dispatch(draftDiscarded(draftKey));
    return thread;
  };
}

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
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showErrorToast = useShowErrorToast();
  const storeId = useOwnStoreId();
  const [isSending, setIsSending] = useState(false);

  async function remindCustomer(): Promise<void> {
    setIsSending(true);
    try {
      const {buyerId} = await dispatch(sendReminder(storeId, customerId));
      navigation.navigate('Thread', {storeId, buyerId});
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSending(false);
    }
  }

  return (
    <AppButton
      variant="secondary"
      icon="bell-ring-outline"
      label={t('sendReminder')}
      requiresNetwork
      isLoading={isSending}
      onPress={remindCustomer}
      className={className}
    />
  );
}
