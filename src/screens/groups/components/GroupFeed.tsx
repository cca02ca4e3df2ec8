import type {JoinedGroup} from '@gallihaat/models/group';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {EmptyState} from '../../../components/EmptyState';
import {MenuRow} from '../../../components/MenuRow';
import {PostFeed} from '../../../components/posts/PostFeed';
import {useListGroupPostsInfiniteQuery} from '../../../services/postsApi';
import {GroupHeaderCard} from './GroupHeaderCard';
import {InviteSheet} from './InviteSheet';

interface GroupFeedProps {
  group: JoinedGroup;
  onRefresh: () => unknown;
}

export function GroupFeed({group, onRefresh}: GroupFeedProps): React.JSX.Element {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const postsQuery = useListGroupPostsInfiniteQuery(group.id);
  const [isInviting, setIsInviting] = useState(false);
  const params = {groupId: group.id};

  const header = (
    <GroupHeaderCard group={group}>
      <View className="flex-row flex-wrap gap-3">
        <AppButton
          variant="secondary"
          icon="account-plus-outline"
          label={t('invite.open')}
          onPress={() => setIsInviting(true)}
          className="grow"
        />
        <AppButton
          variant="secondary"
          icon="account-multiple-outline"
          label={t('members.title')}
          onPress={() => navigation.navigate('GroupMembers', params)}
          className="grow"
        />
      </View>
      {group.joinRequestCount > 0 && (
        <MenuRow
          icon="account-clock-outline"
          tone="warning"
          label={t('requests.count', {count: group.joinRequestCount})}
          onPress={() => navigation.navigate('JoinRequests', params)}
        />
      )}
    </GroupHeaderCard>
  );

  return (
    <>
      <PostFeed
        query={postsQuery}
        header={header}
        emptyState={<EmptyState icon="forum-outline" message={t('detail.empty')} />}
        onRefreshHeader={onRefresh}
        onCompose={() => navigation.navigate('PostComposer', params)}
      />
      {isInviting && <InviteSheet group={group} onClose={() => setIsInviting(false)} />}
    </>
  );
}
