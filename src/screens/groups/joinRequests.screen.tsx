import type {GroupUser} from '@gallihaat/models/group';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PaginatedList} from '../../components/PaginatedList';
import {RequestButton} from '../../components/RequestButton';
import {Screen} from '../../components/Screen';
import {useFormatters} from '../../hooks/useFormatters';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {
  useApproveJoinRequestMutation,
  useDeleteJoinRequestMutation,
  useListJoinRequestsInfiniteQuery,
} from '../../services/groupsApi';

interface JoinRequestRowProps {
  groupId: string;
  requester: GroupUser;
}

const JoinRequestRow = memo(function JoinRequestRowContent({
  groupId,
  requester,
}: JoinRequestRowProps): React.JSX.Element {
  const {userId, name} = requester;
  const {t} = useTranslation('groups');
  const {formatDate} = useFormatters();
  const [approveJoinRequest] = useApproveJoinRequestMutation();
  const [deleteJoinRequest] = useDeleteJoinRequestMutation();

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <AppText variant="heading">{name}</AppText>
          <AppText variant="secondary" tone="muted">
            {formatDate(requester.createdAt, 'dayMonthTime')}
          </AppText>
        </View>
      </View>
      <View className="flex-row gap-3">
        <RequestButton
          variant="neutral"
          label={t('requests.decline')}
          accessibilityLabel={`${t('requests.decline')}: ${name}`}
          sendRequest={() => deleteJoinRequest({groupId, userId})}
          className="flex-1"
        />
        <RequestButton
          label={t('requests.approve')}
          accessibilityLabel={`${t('requests.approve')}: ${name}`}
          sendRequest={() => approveJoinRequest({groupId, userId})}
          className="flex-[2]"
        />
      </View>
    </Card>
  );
});

export function JoinRequestsScreen({
  navigation,
  route,
}: StackScreenProps<'JoinRequests'>): React.JSX.Element {
  const {groupId} = route.params;
  const {t} = useTranslation(['groups', 'common']);
  const requestsQuery = useListJoinRequestsInfiniteQuery(groupId);

  return (
    <Screen title={t('requests.title')}>
      <PaginatedList
        query={requestsQuery}
        keyExtractor={requester => requester.userId}
        renderItem={({item}) => <JoinRequestRow groupId={groupId} requester={item} />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            message={t('requests.empty')}
            action={{label: t('common:goBack'), onPress: navigation.goBack}}
          />
        }
      />
    </Screen>
  );
}
