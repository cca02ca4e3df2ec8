import {isJoinedGroup, type Group} from '@gallihaat/models/group';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmRequestSheet} from '../../../components/ConfirmRequestSheet';
import {LocationMap} from '../../../components/LocationMap';
import {MenuRow} from '../../../components/MenuRow';
import {ReportSheet} from '../../../components/ReportSheet';
import {Sheet} from '../../../components/Sheet';
import {useCurrentUser} from '../../../context/currentUserContext';
import {useRemoveGroupMemberMutation} from '../../../services/groupsApi';

function getLeavingRole({memberCount, membership}: Group): 'lastMember' | 'admin' | 'member' {
  if (memberCount === 1) {
    return 'lastMember';
  }
  return membership === 'admin' ? 'admin' : 'member';
}

interface GroupOptionsSheetProps {
  group: Group;
  onLeft: () => void;
  onClose: () => void;
}

export function GroupOptionsSheet({
  group,
  onLeft,
  onClose,
}: GroupOptionsSheetProps): React.JSX.Element {
  const {t} = useTranslation(['groups', 'moderation']);
  const user = useCurrentUser();
  const [removeGroupMember] = useRemoveGroupMemberMutation();
  const [openSheet, setOpenSheet] = useState<'report' | 'leave' | null>(null);

  return (
    <Sheet title={t('options.title')} onClose={onClose}>
      {isJoinedGroup(group) && (
        <LocationMap label={t('create.map')} coordinates={{lat: group.lat, lng: group.lng}} />
      )}
      {group.membership !== 'admin' && (
        <MenuRow
          icon="flag-outline"
          label={t('moderation:report.titles.group')}
          onPress={() => setOpenSheet('report')}
        />
      )}
      {isJoinedGroup(group) && (
        <MenuRow
          icon="exit-to-app"
          tone="danger"
          label={t('leave.confirm')}
          onPress={() => setOpenSheet('leave')}
        />
      )}

      {openSheet === 'report' && (
        <ReportSheet targetType="group" targetId={group.id} onClose={onClose} />
      )}
      {openSheet === 'leave' && (
        <ConfirmRequestSheet
          title={t('leave.title')}
          message={t(`leave.messages.${getLeavingRole(group)}`)}
          actionLabel={t('leave.confirm')}
          successMessage={t('leave.done')}
          sendRequest={() => removeGroupMember({groupId: group.id, userId: user.id})}
          onSuccess={onLeft}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Sheet>
  );
}
