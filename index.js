// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import './global.css';

import {API_URL, SENTRY_DSN} from '@env';
import {AppRegistry} from 'react-native';
import {z} from 'zod';
import {App} from './App';
import {name as appName} from './app.json';
import {version as appVersion} from './package.json';
import {createNativePlatformServices} from './src/platform/nativePlatformServices';

// zod otherwise compiles its parsers with `new Function`, which Hermes runs unoptimized.
z.config({jitless: true});

// Android reaches this port through `adb reverse`. metro.config.js requires API_URL in a release.
const DEVELOPMENT_API_URL = 'http://127.0.0.1:3000';

const settings = {apiUrl: (API_URL || DEVELOPMENT_API_URL).replace(/\/+$/, ''), appVersion};
const platformServices = createNativePlatformServices(SENTRY_DSN);

function Root() {
  return <App platformServices={platformServices} settings={settings} />;
}

AppRegistry.registerComponent(appName, () => Root);
