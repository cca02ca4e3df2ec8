import type {MessageItem} from '@gallihaat/models/chat';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {useAppSelector} from '../../../hooks/reduxHooks';
import {isOutboxEntry, type DisplayedMessage} from '../deliveryStatus';
import {useThreadContext} from '../threadContext';
import {ItemSummary} from './ItemSummary';
import {ProposalAnswerButtons} from './ProposalAnswerButtons';
import {ProposalPrice, type ProposalStatus} from './ProposalPrice';

function getProposalStatus(message: DisplayedMessage): ProposalStatus | null {
  if (isOutboxEntry(message)) {
    return message.type === 'proposal' ? 'pending' : null;
  }
  const hasExpired = message.expiresAt === null && message.proposalState !== 'rejected';
  return message.proposalState && hasExpired ? 'expired' : message.proposalState;
}

interface ItemMessageCardProps {
  message: DisplayedMessage;
  item: MessageItem;
  isOwn: boolean;
}

/** The card of a product or proposal message. */
export function ItemMessageCard({message, item, isOwn}: ItemMessageCardProps): React.JSX.Element {
  const {storeItemId, proposedPriceMinor} = message;
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const language = useAppSelector(state => state.preferences.language);
  const {threadKey, role, startProposal} = useThreadContext();
  const status = getProposalStatus(message);
  const isProduct = message.type === 'product';

  function openItemInStore(): void {
    navigation.navigate('Storefront', {storeId: threadKey.storeId, query: item.names[language]});
  }

  return (
    <View className="gap-2 rounded-control bg-surface p-2.5">
      <ItemSummary item={item} />
      {status && proposedPriceMinor !== null && (
        <ProposalPrice
          priceMinor={proposedPriceMinor}
          unit={item.unit}
          status={status}
          expiresAt={isOutboxEntry(message) ? null : message.expiresAt}
        />
      )}
      {storeItemId !== null && !isOutboxEntry(message) && (
        <>
          {status === 'pending' && !isOwn && (
            <ProposalAnswerButtons
              messageId={message.id}
              onCounter={() =>
                startProposal({storeItemId, item, peerPriceMinor: proposedPriceMinor})
              }
            />
          )}
          {status === 'accepted' && role === 'buyer' && (
            <AppButton
              variant="success"
              icon="cart-outline"
              label={t('proposal.buy')}
              onPress={openItemInStore}
            />
          )}
          {isProduct && (
            <View className="flex-row flex-wrap gap-2">
              <AppButton
                variant="secondary"
                label={t('proposal.start')}
                onPress={() => startProposal({storeItemId, item})}
                className="grow"
              />
              {role === 'buyer' && (
                <AppButton
                  variant="secondary"
                  label={t('item.view')}
                  onPress={openItemInStore}
                  className="grow"
                />
              )}
            </View>
          )}
        </>
      )}
    </View>
  );
}
