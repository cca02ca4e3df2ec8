import {isJoinedGroup} from '@gallihaat/models/group';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconAction} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useGetGroupQuery} from '../../services/groupsApi';
import {getDisplayableData} from '../../services/queryResult';
import {GroupFeed} from './components/GroupFeed';
import {GroupOptionsSheet} from './components/GroupOptionsSheet';
import {NonMemberView} from './components/NonMemberView';

export function GroupDetailScreen({
  navigation,
  route,
}: StackScreenProps<'GroupDetail'>): React.JSX.Element {
  const {t} = useTranslation('groups');
  const groupQuery = useGetGroupQuery(route.params.groupId);
  const [isShowingOptions, setIsShowingOptions] = useState(false);
  const groupName = getDisplayableData(groupQuery)?.name;
  const optionsAction: IconAction = {
    icon: 'dots-vertical',
    label: t('options.title'),
    onPress: () => setIsShowingOptions(true),
  };

  return (
    <Screen title={groupName ?? t('detail.title')} actions={groupName ? [optionsAction] : []}>
      <QueryView query={groupQuery}>
        {group => (
          <>
            {isJoinedGroup(group) ? (
              <GroupFeed group={group} onRefresh={groupQuery.refetch} />
            ) : (
              <NonMemberView group={group} onRefresh={groupQuery.refetch} />
            )}
            {isShowingOptions && (
              <GroupOptionsSheet
                group={group}
                onLeft={() => navigation.isFocused() && navigation.popToTop()}
                onClose={() => setIsShowingOptions(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
