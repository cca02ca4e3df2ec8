import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../../components/MenuRow';
import {Sheet} from '../../../components/Sheet';
import {useCopyText} from '../../../hooks/useCopyText';
import type {DisplayedMessage} from '../deliveryStatus';

interface MessageOptionsSheetProps {
  message: DisplayedMessage;
  isOwn: boolean;
  onClose: () => void;
}

export function MessageOptionsSheet({
  message,
  onClose,
}: MessageOptionsSheetProps): React.JSX.Element {
  const {t} = useTranslation('chat');
  const copyText = useCopyText();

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
    </Sheet>
  );
}
