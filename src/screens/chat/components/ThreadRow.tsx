import type {Thread} from '@gallihaat/models/chat';
import type {Timestamp} from '@gallihaat/models/primitives';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {CountBadge} from '../../../components/CountBadge';
import {Thumbnail} from '../../../components/Thumbnail';
import {useCurrentUser} from '../../../context/currentUserContext';
import {useDayLabel} from '../../../hooks/useDayLabel';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMessagePreview} from '../../../hooks/useMessagePreview';
import {STORE_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import type {Tone} from '../../../utils/theme';
import {getDeliveryStatus, getMessageTime} from '../deliveryStatus';
import {useOutboxEntries} from '../useOutboxEntries';
import {DeliveryMark} from './DeliveryMark';

type ThreadSummary = Omit<
  Thread,
  'id' | 'peerId' | 'customerId' | 'hasBlockedPeer' | 'readSequenceNumber' | 'lastMessageAt'
>;

function LastMessageTime({timestamp, tone}: {timestamp: Timestamp; tone: Tone}): React.JSX.Element {
  const {formatDate} = useFormatters();
  const {dayLabel, isToday} = useDayLabel(timestamp);
  return (
    <AppText variant="caption" tone={tone}>
      {isToday ? formatDate(timestamp, 'time') : dayLabel}
    </AppText>
  );
}

export const ThreadRow = memo(function ThreadListRow({
  thread,
}: {
  thread: ThreadSummary;
}): React.JSX.Element {
  const {storeId, buyerId, unreadCount, peerReadSequenceNumber} = thread;
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const getMessagePreview = useMessagePreview();
  const lastMessage = useOutboxEntries(thread)[0] ?? thread.lastMessage;
  const status = lastMessage && getDeliveryStatus(lastMessage, userId, peerReadSequenceNumber);
  const isUnread = unreadCount > 0;

  return (
    <Card
      className="flex-row items-center gap-3 py-3 pl-4 pr-3"
      onPress={() => navigation.navigate('Thread', {storeId, buyerId})}>
      {isUnread && <View className="absolute bottom-0 left-0 top-0 w-1.5 bg-accent" />}
      {thread.role === 'buyer' ? (
        <Thumbnail
          photoUrl={thread.storePhotoUrl}
          icon={STORE_CATEGORY_ICONS[thread.storeCategory]}
          className="h-11 w-11 rounded-tile"
        />
      ) : (
        <Avatar name={thread.peerName} />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" numberOfLines={1} className="flex-1">
            {thread.peerName}
          </AppText>
          {lastMessage && (
            <LastMessageTime
              timestamp={getMessageTime(lastMessage)}
              tone={isUnread ? 'accent' : 'muted'}
            />
          )}
        </View>
        <View className="flex-row items-center gap-1">
          {status && <DeliveryMark status={status} />}
          <AppText
            variant={isUnread ? 'strong' : 'body'}
            tone={isUnread ? 'foreground' : 'muted'}
            numberOfLines={1}
            className="flex-1">
            {lastMessage && getMessagePreview(lastMessage)}
          </AppText>
          {isUnread && (
            <View accessible role="img" aria-label={t('list.unreadCount', {unreadCount})}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
});
