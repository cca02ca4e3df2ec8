import {expect, test} from 'vitest';
import {findBundleViolations} from './bundleChecks';

test('accepts production modules at the size limit', () => {
  const modulePaths = ['index.js', 'src/platform/linking.ts', 'node_modules/library/dev/index.js'];

  expect(findBundleViolations(modulePaths, 8_000_000)).toEqual([]);
});

test.each(['dev/fakes/fakePushGateway.ts', 'node_modules/react-native-web/dist/index.js'])(
  'rejects %s',
  modulePath => {
    expect(findBundleViolations([modulePath], 1)).toEqual([expect.stringContaining(modulePath)]);
  },
);

test('rejects bytecode above 8 MB', () => {
  expect(findBundleViolations([], 8_000_001)).toEqual([
    'bytecode size 8000001 exceeds 8000000 bytes',
  ]);
});
