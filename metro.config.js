const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const dotenv = require('dotenv');
const {withNativeWind} = require('nativewind/metro');
const path = require('node:path');

dotenv.config({path: path.join(__dirname, '.env'), quiet: true});
const {API_URL = '', SENTRY_DSN = ''} = process.env;

const defaultConfig = getDefaultConfig(__dirname);

const appConfig = mergeConfig(defaultConfig, {
  // Babel inlines the settings, so a cached transform must not outlive their values.
  cacheVersion: JSON.stringify([API_URL, SENTRY_DSN]),
  transformer: {
    // Every bundle passes through here, whether Gradle, Xcode or `npm run bundle` starts it.
    async getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev && !API_URL.startsWith('https://')) {
        throw new Error(`API_URL must start with https:// in a release bundle; got "${API_URL}"`);
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
    },
  },
});

module.exports = withNativeWind(
  withSentryConfig(appConfig, {includeWebReplay: false, includeWebFeedback: false}),
  {input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true},
);
