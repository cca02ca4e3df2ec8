import type {ProposalAction} from '@gallihaat/models/chat';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton, type AppButtonProps} from '../../../components/AppButton';
import {useShowErrorToast} from '../../../hooks/useErrorMessage';
import {useAnswerProposalMutation} from '../../../services/chatApi';

interface ProposalAnswerButtonsProps {
  messageId: string;
  onCounter: () => void;
}

export function ProposalAnswerButtons({
  messageId,
  onCounter,
}: ProposalAnswerButtonsProps): React.JSX.Element {
  const {t} = useTranslation('chat');
  const showErrorToast = useShowErrorToast();
  const [answerProposal, {isLoading, originalArgs}] = useAnswerProposalMutation();

  function getButtonProps(action: ProposalAction): AppButtonProps {
    return {
      label: t(`proposal.${action}`),
      requiresNetwork: true,
      isDisabled: isLoading && originalArgs?.action !== action,
      isLoading: isLoading && originalArgs?.action === action,
      onPress: () => answerProposal({messageId, action}).unwrap().catch(showErrorToast),
    };
  }

  return (
    <View className="gap-2">
      <AppButton {...getButtonProps('accept')} icon="check" />
      <View className="flex-row flex-wrap gap-2">
        <AppButton {...getButtonProps('reject')} variant="danger" className="grow" />
        <AppButton
          variant="secondary"
          label={t('proposal.counter')}
          onPress={onCounter}
          className="grow"
        />
      </View>
    </View>
  );
}
