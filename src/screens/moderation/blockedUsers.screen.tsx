import type {BlockedUser} from '@gallihaat/models/moderation';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {PaginatedList} from '../../components/PaginatedList';
import {RequestButton} from '../../components/RequestButton';
import {RowCard} from '../../components/RowCard';
import {Screen} from '../../components/Screen';
import {
  useListBlockedUsersInfiniteQuery,
  useUnblockUserMutation,
} from '../../services/moderationApi';

const BlockedUserRow = memo(function BlockedUserRowContent({
  user,
}: {
  user: BlockedUser;
}): React.JSX.Element {
  const {t} = useTranslation('moderation');
  const [unblockUser] = useUnblockUserMutation();
  return (
    <RowCard
      title={user.name}
      subtitle={user.storeName ?? undefined}
      leading={<Avatar name={user.name} />}
      trailing={
        <RequestButton
          variant="secondary"
          label={t('blockedUsers.unblock')}
          accessibilityLabel={t('blockedUsers.unblockUser', {name: user.name})}
          sendRequest={() => unblockUser(user.userId)}
          className="max-w-[45%]"
        />
      }
    />
  );
});

export function BlockedUsersScreen(): React.JSX.Element {
  const {t} = useTranslation('moderation');
  const usersQuery = useListBlockedUsersInfiniteQuery();
  return (
    <Screen title={t('blockedUsers.title')}>
      <PaginatedList
        query={usersQuery}
        keyExtractor={user => user.userId}
        renderItem={({item}) => <BlockedUserRow user={item} />}
        emptyState={
          <EmptyState
            icon="account-cancel-outline"
            title={t('blockedUsers.emptyTitle')}
            message={t('blockedUsers.empty')}
          />
        }
      />
    </Screen>
  );
}
