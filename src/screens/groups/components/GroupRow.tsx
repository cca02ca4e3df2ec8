import {isJoinedGroup, type Group} from '@gallihaat/models/group';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconTile} from '../../../components/IconTile';
import {RowCard} from '../../../components/RowCard';
import {StatusBadge} from '../../../components/StatusBadge';
import {useGroupSummary} from '../useGroupSummary';

const MEMBERSHIP_TONES = {requested: 'warning', member: 'success', admin: 'accent'} as const;

export const GroupRow = memo(function GroupRowContent({group}: {group: Group}): React.JSX.Element {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const summary = useGroupSummary(group);

  return (
    <RowCard
      title={group.name}
      subtitle={group.description}
      leading={<IconTile icon="account-group-outline" />}
      onPress={() => navigation.navigate('GroupDetail', {groupId: group.id})}>
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText variant="caption">{summary}</AppText>
        {group.membership !== 'none' && (
          <StatusBadge
            tone={MEMBERSHIP_TONES[group.membership]}
            label={t(`memberships.${group.membership}`)}
          />
        )}
        {isJoinedGroup(group) && group.joinRequestCount > 0 && (
          <StatusBadge
            tone="warning"
            label={t('requests.count', {count: group.joinRequestCount})}
          />
        )}
      </View>
    </RowCard>
  );
});
