import type {User} from '@gallihaat/models/user';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../components/QueryView';
import {Screen} from '../components/Screen';
import {useAppColorScheme} from '../context/colorSchemeContext';
import {CurrentUserContext, type CurrentUser} from '../context/currentUserContext';
import {useIsOnline} from '../context/networkStatusContext';
import {selectIsSignedIn} from '../features/sessionSlice';
import {useAppSelector} from '../hooks/reduxHooks';
import {ProfileSetupScreen} from '../screens/account/profileSetup.screen';
import {SignInScreen} from '../screens/auth/signIn.screen';
import {InterruptedPaymentRedirect} from '../screens/orders/components/InterruptedPaymentRedirect';
import {useGetCurrentUserQuery, useUpdateCurrentUserMutation} from '../services/usersApi';
import {LedgerWriteSync} from '../sync/LedgerWriteSync';
import {RealtimeSync} from '../sync/RealtimeSync';
import {PALETTES} from '../utils/theme';
import {DeepLinkHandler} from './DeepLinkHandler';
import {MainDrawer} from './MainDrawer';
import {navigationRef} from './navigationRef';

function hasCompleteProfile(user: User): user is CurrentUser {
  return user.name !== '' && user.lat !== null && user.lng !== null;
}

/** Saves the device's language to the profile, which the server uses for SMS and reminders. */
function useLanguageSync(profileLanguage: User['language'] | undefined): void {
  const language = useAppSelector(state => state.preferences.language);
  const isOnline = useIsOnline();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();

  useEffect(() => {
    if (isOnline && profileLanguage && profileLanguage !== language) {
      updateCurrentUser({language});
    }
  }, [isOnline, language, profileLanguage, updateCurrentUser]);
}

function SignedInContent(): React.JSX.Element {
  const {t} = useTranslation('terms');
  const userQuery = useGetCurrentUserQuery();
  const user = userQuery.currentData;
  useLanguageSync(user?.language);

  if (!user) {
    return (
      <Screen title={t('appName')}>
        <QueryView query={userQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (!hasCompleteProfile(user)) {
    return <ProfileSetupScreen user={user} />;
  }
  return (
    <CurrentUserContext value={user}>
      <MainDrawer />
      <InterruptedPaymentRedirect />
      <RealtimeSync />
      <LedgerWriteSync />
    </CurrentUserContext>
  );
}

export function RootNavigator(): React.JSX.Element {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const colorScheme = useAppColorScheme();
  const theme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const {background, surface} = PALETTES[colorScheme];
    return {...baseTheme, colors: {...baseTheme.colors, background, card: surface}};
  }, [colorScheme]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {isSignedIn ? <SignedInContent /> : <SignInScreen />}
      <DeepLinkHandler />
    </NavigationContainer>
  );
}
