import type {Timestamp} from '@gallihaat/models/primitives';
import {memo} from 'react';
import {View} from 'react-native';
import {StatusBadge} from '../../../components/StatusBadge';
import {useDayLabel} from '../../../hooks/useDayLabel';
import {getMessageTime, isOutboxEntry} from '../deliveryStatus';
import {FailedMessageActions} from './FailedMessageActions';
import {MessageBubble, type MessageBubbleProps} from './MessageBubble';

function DaySeparator({timestamp}: {timestamp: Timestamp}): React.JSX.Element {
  const {dayLabel} = useDayLabel(timestamp);
  return (
    <View className="items-center py-2">
      <StatusBadge tone="foreground" label={dayLabel} />
    </View>
  );
}

interface MessageRowProps extends MessageBubbleProps {
  isFirstOfDay: boolean;
}

export const MessageRow = memo(function MessageListRow({
  message,
  status,
  isFirstOfDay,
}: MessageRowProps): React.JSX.Element {
  return (
    <View className="py-0.5">
      {isFirstOfDay && <DaySeparator timestamp={getMessageTime(message)} />}
      <MessageBubble message={message} status={status} />
      {isOutboxEntry(message) && message.failure && <FailedMessageActions entry={message} />}
    </View>
  );
});
