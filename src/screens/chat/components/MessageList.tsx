import {getCalendarDate} from '@gallihaat/models/calendar';
import type {Thread} from '@gallihaat/models/chat';
import {useMemo, useState, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, ScrollView, View, type ListRenderItemInfo} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {IconButton} from '../../../components/IconButton';
import {QueryFallback} from '../../../components/QueryFallback';
import {usePalette} from '../../../context/colorSchemeContext';
import {useCurrentUser} from '../../../context/currentUserContext';
import {useIsOnline} from '../../../context/networkStatusContext';
import {useLoadOlderMessagesMutation} from '../../../services/chatApi';
import {getDisplayableData, type QueryResult} from '../../../services/queryResult';
import {getDeliveryStatus, getMessageTime, type DisplayedMessage} from '../deliveryStatus';
import {useThreadContext} from '../threadContext';
import {useMessageHistory} from '../useMessageHistory';
import {useOutboxEntries} from '../useOutboxEntries';
import {MessageRow} from './MessageRow';

// Within this distance of the newest message the list follows new ones; beyond it, it stays put.
const AUTOSCROLL_DISTANCE = 120;
const SCROLL_ANCHORING = {minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE};

function getMessageDate(message: DisplayedMessage | undefined): string | undefined {
  return message && getCalendarDate(getMessageTime(message));
}

function EmptyThread({query}: {query: QueryResult<unknown>}): React.JSX.Element {
  const {t} = useTranslation('chat');
  const {role} = useThreadContext();
  const isOnline = useIsOnline();
  if (getDisplayableData(query)) {
    return <EmptyState icon="chat-outline" message={t(`empty.${role}`)} />;
  }
  return isOnline ? (
    <QueryFallback query={query} />
  ) : (
    <EmptyState icon="clock-outline" message={t('empty.offline')} />
  );
}

interface MessageListProps {
  threadQuery: QueryResult<Thread>;
  ref: RefObject<FlatList | null>;
}

export function MessageList({threadQuery, ref}: MessageListProps): React.JSX.Element {
  const {t} = useTranslation(['chat', 'common']);
  const palette = usePalette();
  const isOnline = useIsOnline();
  const userId = useCurrentUser().id;
  const thread = getDisplayableData(threadQuery);
  const historyQuery = useMessageHistory(thread);
  const history = getDisplayableData(historyQuery);
  const activeQuery = thread ? historyQuery : threadQuery;
  const outboxEntries = useOutboxEntries(useThreadContext().threadKey);
  const [loadOlderMessages, olderPageRequest] = useLoadOlderMessagesMutation();
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  const messages = useMemo((): DisplayedMessage[] => {
    const stored = history?.items ?? (thread?.lastMessage ? [thread.lastMessage] : []);
    // A stored message stays in the outbox until its acknowledgement arrives.
    const unsent = outboxEntries.filter(entry => !stored.some(({id}) => id === entry.id));
    return [...unsent, ...stored];
  }, [history, outboxEntries, thread]);

  function loadOlderPage(): void {
    if (thread && history?.nextCursor && !olderPageRequest.isLoading) {
      loadOlderMessages({threadId: thread.id, cursor: history.nextCursor});
    }
  }

  function renderMessage({item, index}: ListRenderItemInfo<DisplayedMessage>): ReactElement {
    return (
      <MessageRow
        message={item}
        status={getDeliveryStatus(item, userId, thread?.peerReadSequenceNumber ?? 0)}
        isFirstOfDay={getMessageDate(item) !== getMessageDate(messages[index + 1])}
      />
    );
  }

  function renderLoadStatus(): ReactElement | null {
    if (olderPageRequest.isLoading || (!history && activeQuery.isFetching)) {
      return <ActivityIndicator aria-label={t('common:loading')} color={palette.accent} />;
    }
    if (isOnline && activeQuery.error) {
      return <ErrorBanner error={activeQuery.error} onRetry={activeQuery.refetch} />;
    }
    return <ErrorBanner error={olderPageRequest.error} onRetry={loadOlderPage} />;
  }

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow p-4">
        <EmptyThread query={activeQuery} />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      <FlatList
        ref={ref}
        inverted
        aria-label={t('messages')}
        data={messages}
        keyExtractor={message => message.id}
        renderItem={renderMessage}
        ListFooterComponent={renderLoadStatus()}
        // After a failure only the retry button loads, because each footer change fires this again.
        onEndReached={olderPageRequest.error ? undefined : loadOlderPage}
        onEndReachedThreshold={1}
        onScroll={event =>
          setIsScrolledBack(event.nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-3 py-2"
      />
      {isScrolledBack && (
        <View className="absolute bottom-3 right-3 rounded-full border border-border bg-surface">
          <IconButton
            icon="chevron-double-down"
            label={t('scrollToNewest')}
            onPress={() => ref.current?.scrollToOffset({offset: 0})}
          />
        </View>
      )}
    </View>
  );
}
