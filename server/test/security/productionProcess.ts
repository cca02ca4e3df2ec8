import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startServerProcess} from '../../../dev/production/serverProcess';
import {startSmtpGateway} from '../../../dev/production/smtpGateway';
import {DEVELOPMENT_ENVIRONMENT} from '../../../dev/settings';

/**
 * Gives the calling test file a process of the production entry point, with a capped heap, that
 * shares the database and the sessions of `server`. The returned object is a ServerProcess.
 */
export function setUpProductionProcess(server) {
  const productionProcess = {};
  let mediaDirectory;
  let gateway;

  beforeAll(async () => {
    mediaDirectory = await mkdtemp(path.join(tmpdir(), 'gallihaat-'));
    gateway = await startSmtpGateway();
    const serverProcess = await startServerProcess({
      ...DEVELOPMENT_ENVIRONMENT,
      NODE_OPTIONS: '--max-old-space-size=128',
      DATABASE_URL: server.context.settings.DATABASE_URL,
      PORT: '0',
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: gateway.url,
      SMS_SENDER: 'sms@example.com',
    });
    Object.assign(productionProcess, serverProcess);
  });

  // Both processes must agree on when an access token expires.
  beforeEach(() => server.clock.reset());

  afterAll(async () => {
    await productionProcess.stop('SIGKILL');
    gateway.close();
    await rm(mediaDirectory, {recursive: true});
  });

  return productionProcess;
}
