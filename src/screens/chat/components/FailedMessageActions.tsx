import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {messageRetried, type OutboxEntry} from '../../../features/outboxSlice';
import {useAppDispatch} from '../../../hooks/reduxHooks';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {removeOutboxEntry} from '../../../sync/outboxDelivery';

export function FailedMessageActions({entry}: {entry: OutboxEntry}): React.JSX.Element {
  const {t} = useTranslation(['chat', 'common']);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View className="max-w-[85%] gap-1 self-end py-1">
      <AppText role="alert" variant="secondary" tone="danger" className="text-right">
        {t('failed.reason', {reason: getErrorMessage(entry.failure)})}
      </AppText>
      <View className="flex-row flex-wrap justify-end gap-2">
        <AppButton
          variant="danger"
          label={t('common:delete')}
          onPress={() => setIsConfirming(true)}
        />
        <AppButton
          variant="secondary"
          icon="refresh"
          label={t('failed.retry')}
          onPress={() => dispatch(messageRetried(entry.id))}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('failed.deleteTitle')}
          message={t('failed.deleteMessage')}
          action={{
            label: t('failed.deleteAction'),
            onPress: () => dispatch(removeOutboxEntry(entry)),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
