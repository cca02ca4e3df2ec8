import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ConfirmSheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({
  onDiscard,
  onClose,
}: DiscardChangesSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      action={{label: t('discard.confirm'), onPress: onDiscard}}
      onClose={onClose}
    />
  );
}
