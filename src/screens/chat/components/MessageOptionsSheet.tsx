import type {Thread} from '@gallihaat/models/chat';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../../components/MenuRow';
import {ReportSheet} from '../../../components/ReportSheet';
import {Sheet} from '../../../components/Sheet';
import {useCopyText} from '../../../hooks/useCopyText';
import {isOutboxEntry, type DisplayedMessage} from '../deliveryStatus';

interface MessageOptionsSheetProps {
  message: DisplayedMessage;
  thread: Thread | undefined;
  onClose: () => void;
}

export function MessageOptionsSheet({
  message,
  thread,
  onClose,
}: MessageOptionsSheetProps): React.JSX.Element {
  const {t} = useTranslation('chat');
  const copyText = useCopyText();
  const [isReporting, setIsReporting] = useState(false);
  const isFromPeer = !isOutboxEntry(message) && message.senderId === thread?.peerId;

  function copyMessage(): void {
    copyText(message.body);
    onClose();
  }

  return (
    <Sheet title={t('options.title')} onClose={onClose}>
      {message.type !== 'photo' && (
        <MenuRow
          icon="content-copy"
          label={t('options.copy')}
          trailing={null}
          onPress={copyMessage}
        />
      )}
      {isFromPeer && (
        <MenuRow
          icon="flag-outline"
          tone="danger"
          label={t('options.report')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && thread && (
        <ReportSheet
          targetType="message"
          targetId={message.id}
          author={{id: thread.peerId, name: thread.peerName}}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
