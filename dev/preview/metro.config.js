const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readFileSync} = require('node:fs');
const path = require('node:path');

const projectRoot = path.resolve(__dirname, '../..');
const metroDirectory = path.dirname(require.resolve('metro'));
const BABEL_PLUGIN_PACKAGES = ['nativewind', 'react-native-worklets'];

const defaultConfig = getDefaultConfig(projectRoot);

module.exports = mergeConfig(defaultConfig, {
  // With one worker, the default on two cores, Metro transforms in-process and blocks the API.
  maxWorkers: Math.max(defaultConfig.maxWorkers, 2),
  // Metro's cache key covers file contents and the React Native preset, but not these inputs.
  cacheVersion: [
    readFileSync(path.join(projectRoot, 'babel.config.js'), 'utf8'),
    ...BABEL_PLUGIN_PACKAGES.map(name => require(`${name}/package.json`).version),
  ].join(),
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // Most of a warm build is the file crawl, so skip directories that hold no browser code.
    blockList: [
      /\/node_modules\/.+\/(android|ios|apple|windows|cpp|ReactAndroid|ReactCommon)$/,
      /\/node_modules\/(@sentry|@types|@typescript-eslint|eslint[^/]*|es-abstract)$/,
    ],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // Absolute paths here would give each checkout its own cache key.
    assetPlugins: [path.relative(metroDirectory, require.resolve('./removeAssetSize'))],
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  reporter: {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
});
