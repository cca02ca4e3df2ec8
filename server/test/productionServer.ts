import {afterAll, beforeAll, inject, onTestFinished} from 'vitest';
import {createProductionEnvironment} from '../../dev/production/environment';
import {createHttpClient, signIn} from '../../dev/production/httpRequests';
import {startServerProcess} from '../../dev/production/serverProcess';
import {generatePhone} from './userFixtures';

/** Guards `vi.waitUntil` against a hang only. */
export const WAIT_OPTIONS = {timeout: 100_000};

/**
 * Gives the calling test file a process of the compiled production entry point. The returned object
 * has the properties of ProductionEnvironment and ServerProcess, and `anonymous`, an HTTP client.
 */
export function setUpProductionServer(variables = {}) {
  const server = {};

  beforeAll(async () => {
    Object.assign(server, await createProductionEnvironment(inject('templateUrl')));
    Object.assign(server, await startServerProcess({...server.variables, ...variables}));
    server.anonymous = createHttpClient(server.url);
  });

  afterAll(async () => {
    await server.stop('SIGKILL');
    await server.destroy();
  });

  return server;
}

/** Starts a process in `environment` that ends with the test. `variables` override its settings. */
export async function startTestProcess(environment, variables = {}) {
  const serverProcess = await startServerProcess({...environment.variables, ...variables});
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

/** Signs a new user in by SMS. Resolves to the tokens, `user`, and `client`, an HTTP client. */
export async function signInTestUser(server) {
  const session = await signIn(server.url, server.gateway, generatePhone());
  return {...session, client: createHttpClient(server.url, session.accessToken)};
}
