import {phoneSchema} from '@gallihaat/models/phone';
import {buildApp} from '../app';
import {systemClock} from '../gateways/clock';
import {createSmtpMailer} from '../gateways/mailer';
import {createDiskMediaStorage} from '../gateways/mediaStorage';
import {deleteAccount} from '../modules/deletion/deletion.service';
import {readProductionSettings} from '../settings';
import {runCommand} from './runCommand';

const USAGE = "Usage: npm run account:delete -- PHONE, with the server's settings";

await runCommand(async ({database, commandArguments}) => {
  const phone = phoneSchema.safeParse(commandArguments[0]).data;
  if (!phone) {
    throw new Error(USAGE);
  }
  const settings = readProductionSettings(process.env);
  // The app never listens. Its event publisher closes the user's sockets on the running servers.
  const {app, context} = await buildApp({
    settings,
    database,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.SMS_SENDER),
    mediaStorage: createDiskMediaStorage(settings.MEDIA_DIRECTORY),
  });
  try {
    const user = await database
      .selectFrom('users')
      .select('id')
      .where('phone', '=', phone)
      .executeTakeFirstOrThrow(() => new Error(`No account has phone ${phone}`));
    await deleteAccount(context, {userId: user.id, language: 'en'});
    console.log(`Deleted user ${user.id}`);
  } finally {
    await app.close();
  }
});
