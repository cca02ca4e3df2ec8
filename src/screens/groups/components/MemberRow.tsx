import type {GroupUser} from '@gallihaat/models/group';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ConfirmRequestSheet} from '../../../components/ConfirmRequestSheet';
import {IconButton} from '../../../components/IconButton';
import {RowCard} from '../../../components/RowCard';
import {StatusBadge} from '../../../components/StatusBadge';
import {useCurrentUser} from '../../../context/currentUserContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRemoveGroupMemberMutation} from '../../../services/groupsApi';

interface MemberRowProps {
  groupId: string;
  /** Undefined until the group has loaded. */
  adminId: string | undefined;
  member: GroupUser;
}

export const MemberRow = memo(function MemberRowContent({
  groupId,
  adminId,
  member,
}: MemberRowProps): React.JSX.Element {
  const {userId, name} = member;
  const {t} = useTranslation('groups');
  const {formatDate} = useFormatters();
  const viewerId = useCurrentUser().id;
  const [removeGroupMember] = useRemoveGroupMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const removeButton = viewerId === adminId && (
    <IconButton
      icon="account-remove-outline"
      tone="danger"
      label={t('members.remove.open', {name})}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <RowCard
      title={userId === viewerId ? t('members.self', {name}) : name}
      subtitle={t('members.joined', {date: formatDate(member.createdAt, 'date')})}
      leading={<Avatar name={name} />}
      trailing={
        userId === adminId ? (
          <StatusBadge tone="accent" label={t('memberships.admin')} />
        ) : (
          removeButton
        )
      }>
      {isConfirming && (
        <ConfirmRequestSheet
          title={t('members.remove.title', {name})}
          message={t('members.remove.message')}
          actionLabel={t('members.remove.confirm')}
          successMessage={t('members.remove.done')}
          sendRequest={() => removeGroupMember({groupId, userId})}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </RowCard>
  );
});
