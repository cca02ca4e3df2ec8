import {formatPhone} from '@gallihaat/models/phone';
import type {User} from '@gallihaat/models/user';
import {useTranslation} from 'react-i18next';
import {FieldFrame} from '../../components/FieldFrame';
import {LanguageControl} from '../../components/LanguageControl';
import {Screen} from '../../components/Screen';
import {ProfileForm} from './components/ProfileForm';
import {SignOutButton} from './components/SignOutButton';

export function ProfileSetupScreen({user}: {user: User}): React.JSX.Element {
  const {t} = useTranslation(['account', 'common']);

  return (
    <Screen title={t('profile.setupTitle')} subtitle={formatPhone(user.phone)}>
      <ProfileForm user={user} submitLabel={t('profile.continue')}>
        <FieldFrame label={t('common:language')}>
          <LanguageControl />
        </FieldFrame>
        <SignOutButton variant="text" />
      </ProfileForm>
    </Screen>
  );
}
