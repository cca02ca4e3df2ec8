import {GROUP_DISCOVERY_RADIUS_KM} from '@gallihaat/models/group';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {FloatingActionButton} from '../../components/FloatingActionButton';
import {IconTile} from '../../components/IconTile';
import {PaginatedList} from '../../components/PaginatedList';
import {RowCard} from '../../components/RowCard';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useCurrentUser} from '../../context/currentUserContext';
import {useAppDispatch} from '../../hooks/reduxHooks';
import {usePageItems} from '../../hooks/usePageItems';
import {api} from '../../services/api';
import {
  useListNearbyGroupsInfiniteQuery,
  useListOwnGroupsInfiniteQuery,
} from '../../services/groupsApi';
import {GroupRow} from './components/GroupRow';

const GROUP_SCOPES = ['own', 'nearby'] as const;
type GroupScope = (typeof GROUP_SCOPES)[number];

export function GroupListScreen(): React.JSX.Element {
  const {t} = useTranslation(['groups', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {lat, lng} = useCurrentUser();
  const ownQuery = useListOwnGroupsInfiniteQuery();
  const nearbyQuery = useListNearbyGroupsInfiniteQuery({lat, lng});
  const hasNoOwnGroup = usePageItems(ownQuery)?.length === 0;
  const [selectedScope, setSelectedScope] = useState<GroupScope>();
  const scope = selectedScope ?? (hasNoOwnGroup ? 'nearby' : 'own');

  // The tab stays mounted, and no socket event reports a join request or its approval.
  useEffect(
    () => navigation.addListener('focus', () => dispatch(api.util.invalidateTags(['Group']))),
    [dispatch, navigation],
  );

  return (
    <Screen title={t('common:tabs.Groups')}>
      <View className="border-b border-border bg-surface px-4 py-2">
        <SegmentedControl
          label={t('common:tabs.Groups')}
          options={GROUP_SCOPES.map(value => ({value, label: t(`list.${value}.label`)}))}
          value={scope}
          onChange={setSelectedScope}
        />
      </View>
      <PaginatedList
        key={scope}
        query={scope === 'own' ? ownQuery : nearbyQuery}
        keyExtractor={group => group.id}
        renderItem={({item}) => <GroupRow group={item} />}
        hasFloatingControl
        ListHeaderComponent={
          <RowCard
            title={t('join.title')}
            subtitle={t('join.prompt')}
            leading={<IconTile icon="ticket-confirmation-outline" tone="success" />}
            onPress={() => navigation.navigate('JoinGroup', {})}
          />
        }
        emptyState={
          <EmptyState
            icon="account-group-outline"
            message={t(`list.${scope}.empty`, {radiusKm: GROUP_DISCOVERY_RADIUS_KM})}
          />
        }
      />
      <FloatingActionButton
        icon="plus"
        label={t('create.title')}
        onPress={() => navigation.navigate('CreateGroup')}
      />
    </Screen>
  );
}
