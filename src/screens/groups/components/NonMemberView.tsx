import type {PublicGroup} from '@gallihaat/models/group';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton} from '../../../components/AppButton';
import {FooterBar} from '../../../components/FooterBar';
import {RequestButton} from '../../../components/RequestButton';
import {ScrollContent} from '../../../components/ScrollContent';
import {useCurrentUser} from '../../../context/currentUserContext';
import {
  useCreateJoinRequestMutation,
  useDeleteJoinRequestMutation,
} from '../../../services/groupsApi';
import {GroupHeaderCard} from './GroupHeaderCard';

interface NonMemberViewProps {
  group: PublicGroup;
  onRefresh: () => unknown;
}

export function NonMemberView({group, onRefresh}: NonMemberViewProps): React.JSX.Element {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [createJoinRequest] = useCreateJoinRequestMutation();
  const [deleteJoinRequest] = useDeleteJoinRequestMutation();
  const hasRequested = group.membership === 'requested';

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <GroupHeaderCard group={group} />
        {hasRequested ? (
          <AlertBanner tone="warning" icon="clock-outline" message={t('requests.pending')} />
        ) : (
          <AlertBanner tone="accent" icon="lock-outline" message={t('detail.membersOnly')} />
        )}
      </ScrollContent>
      <FooterBar>
        {hasRequested ? (
          <RequestButton
            variant="neutral"
            label={t('requests.withdraw')}
            sendRequest={() => deleteJoinRequest({groupId: group.id, userId: user.id})}
          />
        ) : (
          <RequestButton
            label={t('requests.create')}
            sendRequest={() => createJoinRequest(group.id)}
          />
        )}
        <AppButton
          variant="text"
          label={t('join.title')}
          onPress={() => navigation.navigate('JoinGroup', {})}
        />
      </FooterBar>
    </>
  );
}
