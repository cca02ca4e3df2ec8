import {expect, test} from 'vitest';
import {findBundleViolations} from './bundleChecks';

const VALID_BUNDLE = {
  script: 'Home: () => _$$_REQUIRE(_dependencyMap[1]).HomeScreen,',
  modulePaths: ['index.js', 'src/platform/linking.ts', 'node_modules/library/dev/index.js'],
  bytecodeByteCount: 8_000_000,
};

test('accepts production modules at the size limit', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

test.each(['dev/fakes/fakePushGateway.ts', 'node_modules/react-native-web/dist/index.js'])(
  'rejects %s',
  modulePath => {
    expect(findBundleViolations({...VALID_BUNDLE, modulePaths: [modulePath]})).toEqual([
      expect.stringContaining(modulePath),
    ]);
  },
);

test('rejects bytecode above 8 MB', () => {
  expect(findBundleViolations({...VALID_BUNDLE, bytecodeByteCount: 8_000_001})).toEqual([
    'bytecode size 8000001 exceeds 8000000 bytes',
  ]);
});

test('rejects a screen that is imported before its loader runs', () => {
  expect(findBundleViolations({...VALID_BUNDLE, script: 'Home: () => _home.HomeScreen,'})).toEqual([
    'imports are not inlined, so every screen loads at start-up',
  ]);
});
