import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createTemporaryDatabase, dropDatabase} from '../databaseAdmin';
import {startSmtpGateway, type SmtpGateway} from './smtpGateway';

export interface ProductionEnvironment {
  databaseUrl: string;
  mediaDirectory: string;
  gateway: SmtpGateway;
  /** The settings of a server process that uses the above. */
  variables: NodeJS.ProcessEnv;
  destroy(): Promise<void>;
}

/** A temporary database, media directory and SMTP gateway for the production entry point. */
export async function createProductionEnvironment(
  templateUrl?: string,
): Promise<ProductionEnvironment> {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'gallihaat-'));
  const mediaDirectory = path.join(temporaryDirectory, 'media');
  const gateway = await startSmtpGateway();

  return {
    databaseUrl,
    mediaDirectory,
    gateway,
    variables: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      PORT: '0',
      PUBLIC_URL: 'https://gallihaat.invalid',
      JWT_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: gateway.url,
      SMS_SENDER: 'sms@example.com',
      SMS_RECIPIENT_TEMPLATE: '{phone}@sms.invalid',
      MEDIA_DIRECTORY: mediaDirectory,
      SUPPORT_EMAIL: 'support@example.com',
    },
    destroy: async () => {
      gateway.close();
      await rm(temporaryDirectory, {recursive: true});
      await dropDatabase(databaseUrl);
    },
  };
}
