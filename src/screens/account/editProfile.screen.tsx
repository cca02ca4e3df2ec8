import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {useCurrentUser} from '../../context/currentUserContext';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {ProfileForm} from './components/ProfileForm';

export function EditProfileScreen({
  navigation,
}: StackScreenProps<'EditProfile'>): React.JSX.Element {
  const {t} = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen title={t('drawer.editProfile')}>
      <ProfileForm
        user={user}
        submitLabel={t('save')}
        onSaved={() => navigation.isFocused() && navigation.goBack()}
      />
    </Screen>
  );
}
