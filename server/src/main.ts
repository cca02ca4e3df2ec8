import {buildApp} from './app';
import {createDatabase} from './database/database';
import {systemClock} from './gateways/clock';
import {createSmtpMailer} from './gateways/mailer';
import {createDiskMediaStorage} from './gateways/mediaStorage';
import {startJobs} from './jobs/scheduler';
import {prepareDatabase} from './prepareDatabase';
import {readProductionSettings, SettingsError} from './settings';

async function startServer(): Promise<void> {
  const settings = readProductionSettings(process.env);
  const database = createDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  await prepareDatabase(database);

  const {app, context} = await buildApp({
    settings,
    database,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.SMS_SENDER),
    mediaStorage: createDiskMediaStorage(settings.MEDIA_DIRECTORY),
  });
  const jobs = await startJobs(context);
  await app.listen({host: settings.HOST, port: settings.PORT});

  async function stopServer(): Promise<void> {
    await Promise.all([app.close(), jobs.stop()]);
    await database.destroy();
    process.exit(0);
  }
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
}

startServer().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
