// The API for one Playwright worker: its own database, fake gateways, and routes that control them.
import {phoneSchema} from '@gallihaat/models/phone';
import {z} from 'zod';
import {createDatabase} from '../server/src/database/database';
import {createSession} from '../server/src/modules/auth/sessions.service';
import {findOrCreateActiveUser} from '../server/src/modules/users/users.service';
import {prepareDatabase} from '../server/src/prepareDatabase';
import {createTemporaryDatabase, dropDatabase} from './databaseAdmin';
import {buildDevelopmentApp} from './developmentApp';
import {FakeClock} from './fakes/server/fakeClock';
import {FakeMailer} from './fakes/server/fakeMailer';
import {FakeMediaStorage} from './fakes/server/fakeMediaStorage';
import {readDevelopmentSettings} from './settings';

const databaseUrl = await createTemporaryDatabase();
const settings = readDevelopmentSettings({DATABASE_URL: databaseUrl, LOG_LEVEL: 'error'});
const database = createDatabase(databaseUrl, settings.DATABASE_POOL_SIZE);
await prepareDatabase(database);

const clock = new FakeClock();
const {app, context} = await buildDevelopmentApp({
  settings,
  database,
  clock,
  mailer: new FakeMailer(),
  mediaStorage: new FakeMediaStorage(),
});
const config = {isPublic: true};

app.post(
  '/dev/sessions',
  {config, schema: {body: z.object({phone: phoneSchema})}},
  async ({body, language}) => {
    const user = await findOrCreateActiveUser(context, body.phone, language);
    return {...(await createSession(context, user.id)), user};
  },
);
app.post(
  '/dev/clock',
  {config, schema: {body: z.object({minuteCount: z.number()})}},
  async ({body}) => clock.advanceMinutes(body.minuteCount),
);
app.delete('/dev/clock', {config}, async () => clock.reset());

// The port is known only once the server listens.
settings.PUBLIC_URL = await app.listen({host: '127.0.0.1', port: 0});
process.send?.(settings.PUBLIC_URL);

process.once('disconnect', async () => {
  await app.close();
  await database.destroy();
  await dropDatabase(databaseUrl);
});
