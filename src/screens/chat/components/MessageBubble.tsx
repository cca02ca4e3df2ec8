import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useFormatters} from '../../../hooks/useFormatters';
import {getMessageTime, type DeliveryStatus, type DisplayedMessage} from '../deliveryStatus';
import {useThreadContext} from '../threadContext';
import {DeliveryMark} from './DeliveryMark';
import {ItemMessageCard} from './ItemMessageCard';
import {MessagePhoto} from './MessagePhoto';

const OWN_BUBBLE_CLASS = 'self-end rounded-br border-primary bg-primary';
const PEER_BUBBLE_CLASS = 'self-start rounded-bl border-border bg-surface';

export interface MessageBubbleProps {
  message: DisplayedMessage;
  /** Null for a message from the peer. */
  status: DeliveryStatus | null;
}

export function MessageBubble({message, status}: MessageBubbleProps): React.JSX.Element {
  const {formatDate} = useFormatters();
  const {selectMessage} = useThreadContext();
  const isOwn = status !== null;
  const isPhoto = message.type === 'photo';
  const openOptions = (): void => selectMessage(message);

  return (
    <View
      className={`max-w-[85%] rounded-card border p-0.5 ${isOwn ? OWN_BUBBLE_CLASS : PEER_BUBBLE_CLASS} ${message.item ? 'w-80' : ''}`}>
      {isPhoto && <MessagePhoto message={message} onLongPress={isOwn ? undefined : openOptions} />}
      {message.item && <ItemMessageCard message={message} item={message.item} isOwn={isOwn} />}
      <View className="flex-row flex-wrap items-end gap-x-2 px-2.5">
        {!isPhoto && message.body !== '' && (
          <Pressable
            role="button"
            hitSlop={6}
            onPress={openOptions}
            onLongPress={openOptions}
            className="max-w-full py-1.5 active:opacity-70">
            <AppText tone={isOwn ? 'on-primary' : 'foreground'}>{message.body}</AppText>
          </Pressable>
        )}
        <View className="grow flex-row items-center justify-end gap-1 py-0.5">
          <AppText variant="caption" tone={isOwn ? 'on-primary' : 'muted'}>
            {formatDate(getMessageTime(message), 'time')}
          </AppText>
          {status && <DeliveryMark status={status} tone="on-primary" />}
        </View>
      </View>
    </View>
  );
}
