import {buildApp} from './app';
import {createDatabaseFromPool} from './database/database';
import {runWithDatabase} from './database/maintenanceConnection';
import {startOutageMonitor} from './database/outageMonitor';
import {createPoolWithTimeouts} from './database/timeouts';
import {systemClock} from './gateways/clock';
import {createSmtpMailer} from './gateways/mailer';
import {createDiskMediaStorage, ensureWritableDirectory} from './gateways/mediaStorage';
import {startJobs} from './jobs/scheduler';
import {prepareDatabase} from './prepareDatabase';
import {startRevocationCheck} from './realtime/revokedSockets';
import {checkSetting, readProductionSettings, SettingsError} from './settings';
import {registerShutdown} from './shutdown';

async function startServer(): Promise<void> {
  const settings = readProductionSettings(process.env);
  await checkSetting('MEDIA_DIRECTORY', ensureWritableDirectory(settings.MEDIA_DIRECTORY));
  await runWithDatabase(settings.DATABASE_URL, prepareDatabase);

  const pool = createPoolWithTimeouts(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const outageMonitor = startOutageMonitor(settings.DATABASE_URL, pool);
  const {app, context, socketServer} = await buildApp({
    settings,
    database: createDatabaseFromPool(pool),
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.SMS_SENDER),
    mediaStorage: createDiskMediaStorage(settings.MEDIA_DIRECTORY),
  });
  const jobs = await startJobs(context);
  const stopRevocationCheck = startRevocationCheck(socketServer, context);

  registerShutdown(app, async () => {
    stopRevocationCheck();
    await Promise.all([app.close(), jobs.stop()]);
    await Promise.all([pool.end(), outageMonitor.stop()]);
  });

  if (settings.METRICS_PORT !== undefined) {
    const {createMetricsServer} = await import('./metrics');
    const listening = createMetricsServer({
      app,
      context,
      jobs,
      outageMonitor,
      pool,
      socketServer,
    }).listen({
      host: settings.METRICS_HOST,
      port: settings.METRICS_PORT,
    });
    app.log.info(
      `Metrics listening at ${await checkSetting('METRICS_HOST or METRICS_PORT', listening)}`,
    );
  }
  await app.ready();
  await checkSetting('HOST or PORT', app.listen({host: settings.HOST, port: settings.PORT}));
}

startServer().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
