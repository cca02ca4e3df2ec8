import {formatPhone} from '@gallihaat/models/phone';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {FieldFrame} from '../../components/FieldFrame';
import {LanguageControl} from '../../components/LanguageControl';
import {MenuRow} from '../../components/MenuRow';
import {ModeControl} from '../../components/ModeControl';
import {RowCard} from '../../components/RowCard';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionTitle} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useCurrentUser} from '../../context/currentUserContext';
import {useAppSettings} from '../../context/platformContext';
import {preferencesChanged, THEMES} from '../../features/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/reduxHooks';
import {useOpenLegalPage} from '../../hooks/useOpenLegalPage';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {AlertSettings} from './components/AlertSettings';
import {SignOutButton} from './components/SignOutButton';

export function AppSettingsScreen({navigation}: StackScreenProps<'Settings'>): React.JSX.Element {
  const {t} = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector(state => state.preferences.theme);
  const user = useCurrentUser();
  const {appVersion} = useAppSettings();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen title={t('common:drawer.settings')}>
      <ScrollContent>
        <RowCard
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={[formatPhone(user.phone), user.locality].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <FieldFrame label={t('common:language')}>
          <LanguageControl />
        </FieldFrame>
        <FieldFrame label={t('common:mode.label')}>
          <ModeControl />
        </FieldFrame>
        <FieldFrame label={t('theme.label')}>
          <SegmentedControl
            label={t('theme.label')}
            options={THEMES.map(value => ({value, label: t(`theme.${value}`)}))}
            value={currentTheme}
            onChange={theme => dispatch(preferencesChanged({theme}))}
          />
        </FieldFrame>
        <SectionTitle title={t('alerts.title')} />
        <AlertSettings />
        <SectionTitle title={t('settings.privacySection')} />
        <Card>
          <MenuRow
            icon="account-cancel-outline"
            label={t('settings.blockedUsers')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <MenuRow
            icon="shield-lock-outline"
            label={t('common:legal.privacy')}
            onPress={() => openLegalPage('privacy')}
          />
          <MenuRow
            icon="file-document-outline"
            label={t('common:legal.terms')}
            onPress={() => openLegalPage('terms')}
          />
          <MenuRow
            icon="license"
            label={t('licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
          <MenuRow
            icon="account-remove-outline"
            tone="danger"
            label={t('deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <SignOutButton />
        <AppText variant="secondary" tone="muted" className="text-center">
          {t('settings.version', {version: appVersion})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
