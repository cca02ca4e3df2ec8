import {readSettings, type Settings} from '../server/src/settings';
import {DEVELOPMENT_DATABASE_URL} from './databaseAdmin';

export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  DATABASE_POOL_SIZE: '5',
  PUBLIC_URL: 'http://localhost:3000',
  JWT_SECRET: 'development-only-secret-0123456789',
  SMS_RECIPIENT_TEMPLATE: '{phone}@sms.invalid',
  SUPPORT_EMAIL: 'support@example.com',
};

export function readDevelopmentSettings(overrides: NodeJS.ProcessEnv): Settings {
  return readSettings({...DEVELOPMENT_ENVIRONMENT, ...overrides});
}
