import type {Thread} from '@gallihaat/models/chat';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {FooterBar} from '../../../components/FooterBar';

export function BlockedPeerNotice({thread}: {thread: Thread}): React.JSX.Element {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <FooterBar>
      <AlertBanner
        tone="warning"
        icon="account-cancel-outline"
        message={t('blocked.notice', {name: thread.peerName})}
        action={{label: t('blocked.unblock'), onPress: () => navigation.navigate('BlockedUsers')}}
      />
    </FooterBar>
  );
}
