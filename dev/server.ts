import {formatPhone} from '@gallihaat/models/phone';
import {createDatabase} from '../server/src/database/database';
import {systemClock} from '../server/src/gateways/clock';
import {createDiskMediaStorage} from '../server/src/gateways/mediaStorage';
import {startJobs} from '../server/src/jobs/scheduler';
import {prepareDatabase} from '../server/src/prepareDatabase';
import {SettingsError} from '../server/src/settings';
import {ensureDatabase, SetupError} from './databaseAdmin';
import {buildDevelopmentApp} from './developmentApp';
import {FakeMailer} from './fakes/server/fakeMailer';
import {startPreviewServer} from './preview/previewServer';
import {discardUnfinishedSeed, seedDatabase} from './seed/seedDatabase';
import {TEST_LOGINS} from './seed/testLogins';
import {readDevelopmentSettings} from './settings';

const {PORT = '3000', PREVIEW_PORT = '8080', MEDIA_DIRECTORY = '.data/media'} = process.env;

async function startDevelopmentServers(): Promise<void> {
  const settings = readDevelopmentSettings({
    PUBLIC_URL: `http://localhost:${PORT}`,
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  const mediaStorage = createDiskMediaStorage(MEDIA_DIRECTORY);

  console.log('Preparing the database…');
  await ensureDatabase(settings.DATABASE_URL);
  const database = createDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  await discardUnfinishedSeed(database);
  await prepareDatabase(database);
  await seedDatabase({settings, database, mediaStorage});

  const mailer = new FakeMailer(sms =>
    console.log(`SMS to ${formatPhone(sms.phone)}: ${sms.text}`),
  );
  const {app, context} = await buildDevelopmentApp({
    settings,
    database,
    clock: systemClock,
    mailer,
    mediaStorage,
  });
  await app.listen({host: settings.HOST, port: settings.PORT});
  const jobs = await startJobs(context);

  console.log('Building the preview…');
  const preview = await startPreviewServer({
    port: Number(PREVIEW_PORT),
    apiUrl: settings.PUBLIC_URL,
  });

  console.log(`\nPreview  ${preview.url}\nAPI      ${settings.PUBLIC_URL}\n\nTest logins:`);
  for (const {label, phone} of Object.values(TEST_LOGINS)) {
    console.log(`  ${formatPhone(phone)}  ${label}`);
  }
  console.log('\nAny other mobile number makes a new account. One-time codes appear below.');

  async function stopServers(): Promise<void> {
    await Promise.all([preview.close(), app.close(), jobs.stop()]);
    await database.destroy();
    process.exit(0);
  }
  process.once('SIGINT', stopServers);
  process.once('SIGTERM', stopServers);
}

startDevelopmentServers().catch((error: NodeJS.ErrnoException) => {
  if (error.code === 'EADDRINUSE') {
    console.error(`${error.message}\nStop that program, or set PORT and PREVIEW_PORT.`);
  } else {
    console.error(
      error instanceof SetupError || error instanceof SettingsError ? error.message : error,
    );
  }
  process.exit(1);
});
