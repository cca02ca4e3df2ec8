import {afterAll, beforeAll, beforeEach, inject} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../../dev/databaseAdmin';
import {FakeClock} from '../../dev/fakes/server/fakeClock';
import {FakeMailer} from '../../dev/fakes/server/fakeMailer';
import {FakeMediaStorage} from '../../dev/fakes/server/fakeMediaStorage';
import {readDevelopmentSettings} from '../../dev/settings';
import {buildApp} from '../src/app';
import {createDatabase} from '../src/database/database';
import {createApiClient} from './apiClient';

/** Noon on Wednesday 10 March 2027 in Asia/Kolkata. Each test starts with the clock frozen here. */
export const TEST_START_TIME = '2027-03-10T06:30:00.000Z';

function cloneTemplateDatabase() {
  return createTemporaryDatabase(inject('templateUrl'));
}

/**
 * Gives the calling test file its own database and app. The returned object has `app`, `context`,
 * `socketServer`, `database`, `url`, `routes`, the fakes, and `anonymous`, a client without a token.
 */
export function setUpTestServer(environment = {}, createTestDatabase = cloneTemplateDatabase) {
  const fakes = {
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    mediaStorage: new FakeMediaStorage(),
  };
  const server = {...fakes, routes: []};

  beforeAll(async () => {
    const databaseUrl = await createTestDatabase();
    const settings = readDevelopmentSettings({
      DATABASE_URL: databaseUrl,
      LOG_LEVEL: 'error',
      ...environment,
    });
    const database = createDatabase(databaseUrl, settings.DATABASE_POOL_SIZE);
    const {app, context, socketServer} = await buildApp(
      {settings, database, ...fakes},
      async httpApp => {
        httpApp.addHook('onRoute', route => {
          server.routes.push(route);
        });
      },
    );
    const url = await app.listen({host: '127.0.0.1', port: 0});
    Object.assign(server, {
      app,
      context,
      socketServer,
      database,
      url,
      anonymous: createApiClient(app),
    });
    server.clock.freezeAt(TEST_START_TIME);
  });

  beforeEach(() => server.clock.freezeAt(TEST_START_TIME));

  afterAll(async () => {
    await server.app.close();
    await server.database.destroy();
    await dropDatabase(server.context.settings.DATABASE_URL);
  });

  return server;
}
