import {spawnSync} from 'node:child_process';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, test} from 'vitest';

const CLI = 'node_modules/react-native/cli.js';

test('a release bundle refuses a plain-http API_URL', () => {
  const bundleOutput = path.join(tmpdir(), 'gallihaat-refused.bundle');

  const {stderr} = spawnSync(
    process.execPath,
    [CLI, 'bundle', '--entry-file=index.js', '--dev=false', `--bundle-output=${bundleOutput}`],
    {encoding: 'utf8', env: {...process.env, API_URL: 'http://gallihaat.invalid'}},
  );

  expect(stderr).toContain('API_URL must start with https://');
});
