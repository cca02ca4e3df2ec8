import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type FlatList} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {BlockUserRow} from '../../components/BlockUserRow';
import type {IconAction} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {messageQueued} from '../../features/outboxSlice';
import {useAppDispatch} from '../../hooks/reduxHooks';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {getDisplayableData} from '../../services/queryResult';
import {isRefusal} from '../../services/requestFailure';
import {BlockedPeerNotice} from './components/BlockedPeerNotice';
import {MessageComposer} from './components/MessageComposer';
import {MessageList} from './components/MessageList';
import {MessageOptionsSheet} from './components/MessageOptionsSheet';
import {ProposalSheet} from './components/ProposalSheet';
import type {DisplayedMessage} from './deliveryStatus';
import {ThreadContext, type ProposalSubject, type ThreadContextValue} from './threadContext';
import {useThread} from './useThread';

export function ThreadScreen({route, navigation}: StackScreenProps<'Thread'>): React.JSX.Element {
  const {storeId, buyerId, storeItemId} = route.params;
  const {t} = useTranslation('chat');
  const dispatch = useAppDispatch();
  const {role, peerName, threadQuery} = useThread({storeId, buyerId});
  const thread = getDisplayableData(threadQuery);
  const listRef = useRef<FlatList>(null);
  const [proposalSubject, setProposalSubject] = useState<ProposalSubject | null>(null);
  const [selectedMessage, setSelectedMessage] = useState<DisplayedMessage | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);

  const contextValue = useMemo((): ThreadContextValue => {
    const threadKey = {storeId, buyerId};
    return {
      threadKey,
      role,
      queueMessage: content => {
        dispatch(messageQueued(threadKey, content));
        listRef.current?.scrollToOffset({offset: 0, animated: false});
      },
      startProposal: setProposalSubject,
      selectMessage: setSelectedMessage,
    };
  }, [buyerId, dispatch, role, storeId]);

  const actions: IconAction[] = [];
  if (role === 'buyer') {
    actions.push({
      icon: 'storefront-outline',
      label: t('openStore'),
      onPress: () => navigation.navigate('Storefront', {storeId}),
    });
  } else if (thread?.customerId) {
    const {customerId} = thread;
    actions.push({
      icon: 'notebook-outline',
      label: t('openLedger'),
      onPress: () => navigation.navigate('CustomerLedger', {customerId}),
    });
  }
  if (thread && !thread.hasBlockedPeer) {
    actions.push({icon: 'dots-vertical', label: t('menu'), onPress: () => setIsMenuOpen(true)});
  }

  return (
    <Screen title={peerName} actions={actions}>
      <ThreadContext value={contextValue}>
        <KeyboardAvoidingView automaticOffset behavior="padding" style={StyleSheet.absoluteFill}>
          <MessageList ref={listRef} threadQuery={threadQuery} />
          {thread?.hasBlockedPeer ? (
            <BlockedPeerNotice thread={thread} />
          ) : (
            !isRefusal(threadQuery.error) && <MessageComposer initialItemId={storeItemId} />
          )}
        </KeyboardAvoidingView>
        {proposalSubject && (
          <ProposalSheet subject={proposalSubject} onClose={() => setProposalSubject(null)} />
        )}
      </ThreadContext>
      {selectedMessage && (
        <MessageOptionsSheet
          message={selectedMessage}
          thread={thread}
          onClose={() => setSelectedMessage(null)}
        />
      )}
      {isMenuOpen && thread && (
        <Sheet title={t('menu')} onClose={closeMenu}>
          <BlockUserRow user={{id: thread.peerId, name: peerName}} onBlocked={closeMenu} />
        </Sheet>
      )}
    </Screen>
  );
}
