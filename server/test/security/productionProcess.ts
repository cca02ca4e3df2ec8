import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {beforeAll, beforeEach} from 'vitest';
import {DEVELOPMENT_ENVIRONMENT} from '../../../dev/settings';

const NODE_ARGUMENTS = [
  '--max-old-space-size=192',
  '--import=tsx',
  fileURLToPath(new URL('../../src/main.ts', import.meta.url)),
];
const PROCESS_TIMEOUT_MS = 300_000;

function waitForListenUrl(child) {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) {
        resolve(url);
      }
    });
    child.once('exit', exitCode => reject(new Error(`main.ts exited with code ${exitCode}`)));
  });
}

/**
 * Runs the production entry point on the database of `server`, with a cap on its heap and lifetime,
 * for the calling test file. The returned object has `url` and `mediaDirectory`.
 */
export function setUpProductionProcess(server) {
  const productionProcess = {};

  beforeAll(async () => {
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'gallihaat-media-'));
    const child = spawn(process.execPath, NODE_ARGUMENTS, {
      env: {
        ...DEVELOPMENT_ENVIRONMENT,
        DATABASE_URL: server.context.settings.DATABASE_URL,
        PORT: '0',
        MEDIA_DIRECTORY: mediaDirectory,
        // No test makes this process send an SMS.
        SMTP_URL: 'smtp://sms.invalid',
        SMS_SENDER: 'sms@example.com',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
      timeout: PROCESS_TIMEOUT_MS,
    });
    const exit = once(child, 'exit');
    Object.assign(productionProcess, {mediaDirectory, url: await waitForListenUrl(child)});

    return async () => {
      child.kill('SIGKILL');
      await exit;
      await rm(mediaDirectory, {recursive: true});
    };
  });

  // Both processes must agree on when an access token expires.
  beforeEach(() => server.clock.reset());

  return productionProcess;
}
