import {isJoinedGroup} from '@gallihaat/models/group';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useGetGroupQuery, useListGroupMembersInfiniteQuery} from '../../services/groupsApi';
import {MemberRow} from './components/MemberRow';

export function GroupMembersScreen({route}: StackScreenProps<'GroupMembers'>): React.JSX.Element {
  const {groupId} = route.params;
  const {t} = useTranslation('groups');
  const group = useGetGroupQuery(groupId).currentData;
  const membersQuery = useListGroupMembersInfiniteQuery(groupId);
  const adminId = group && isJoinedGroup(group) ? group.adminId : undefined;

  return (
    <Screen title={t('members.title')} subtitle={group?.name}>
      <PaginatedList
        query={membersQuery}
        keyExtractor={member => member.userId}
        renderItem={({item}) => <MemberRow groupId={groupId} adminId={adminId} member={item} />}
        emptyState={
          <EmptyState icon="account-multiple-outline" message={t('memberCount', {count: 0})} />
        }
      />
    </Screen>
  );
}
