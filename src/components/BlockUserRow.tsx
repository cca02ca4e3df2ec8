import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBlockUserMutation} from '../services/moderationApi';
import {ConfirmRequestSheet} from './ConfirmRequestSheet';
import {MenuRow} from './MenuRow';

interface BlockUserRowProps {
  user: {id: string; name: string};
  onBlocked: () => void;
}

/** A row for a sheet, which asks and then blocks `user`. */
export function BlockUserRow({user: {id, name}, onBlocked}: BlockUserRowProps): React.JSX.Element {
  const {t} = useTranslation('moderation');
  const [blockUser] = useBlockUserMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        icon="account-cancel-outline"
        tone="danger"
        label={t('block.open', {name})}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title={t('block.title', {name})}
          message={t('block.message')}
          actionLabel={t('block.confirm')}
          successMessage={t('block.done', {name})}
          sendRequest={() => blockUser(id)}
          onSuccess={onBlocked}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
