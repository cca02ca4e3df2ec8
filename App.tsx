import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as ReduxProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ToastHost} from './src/components/ToastHost';
import {ColorSchemeProvider} from './src/context/colorSchemeContext';
import {LanguageProvider} from './src/context/languageContext';
import {NetworkStatusProvider} from './src/context/networkStatusContext';
import {AppSettingsContext, PlatformServicesContext} from './src/context/platformContext';
import {ToastProvider} from './src/context/toastContext';
import {createReduxStore} from './src/features/reduxStore';
import {RootNavigator} from './src/navigations/RootNavigator';
import type {AppSettings, PlatformServices} from './src/platform/platformServices';
import {subscribeToDeviceEvents} from './src/sync/refetchTriggers';
import type {SocketFactory} from './src/sync/socketConnection';

interface AppProps {
  platformServices: PlatformServices;
  settings: AppSettings;
  /** Defaults to a WebSocket connection to `settings.apiUrl`. */
  createSocket?: SocketFactory;
}

function UserInterface({
  crashReporter,
}: Pick<PlatformServices, 'crashReporter'>): React.JSX.Element {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <LanguageProvider>
            <ColorSchemeProvider>
              <ToastProvider>
                {/* Every header is indigo, in both themes. */}
                <StatusBar barStyle="light-content" />
                <ErrorBoundary crashReporter={crashReporter}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </ToastProvider>
            </ColorSchemeProvider>
          </LanguageProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({platformServices, settings, createSocket}: AppProps): React.JSX.Element {
  const [{reduxStore, persistor}] = useState(() =>
    createReduxStore(platformServices, settings, createSocket),
  );
  useEffect(() => reduxStore.dispatch(subscribeToDeviceEvents()), [reduxStore]);

  return (
    <PlatformServicesContext value={platformServices}>
      <AppSettingsContext value={settings}>
        <ReduxProvider store={reduxStore}>
          <PersistGate persistor={persistor}>
            <NetworkStatusProvider>
              <UserInterface crashReporter={platformServices.crashReporter} />
            </NetworkStatusProvider>
          </PersistGate>
        </ReduxProvider>
      </AppSettingsContext>
    </PlatformServicesContext>
  );
}
