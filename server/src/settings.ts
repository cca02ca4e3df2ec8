import {z} from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

const portSchema = z.coerce.number().int().min(0).max(65_535);

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListSchema = z
  .string()
  .refine(
    text => text.split(',').every(proxy => proxySchema.safeParse(proxy.trim()).success),
    'must be comma-separated IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  );

const fingerprintListSchema = z
  .string()
  .transform(text => text.split(',').map(fingerprint => fingerprint.trim().toUpperCase()))
  .refine(
    fingerprints => fingerprints.every(value => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(value)),
    'must be comma-separated SHA-256 fingerprints, each 32 colon-separated bytes',
  );

const appSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(20),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: z.url({protocol: /^https?$/}).transform(url => url.replace(/\/+$/, '')),
  TRUST_PROXY: proxyListSchema.optional(),
  JWT_SECRET: z.string().min(32),
  SMS_RECIPIENT_TEMPLATE: z.string().includes('{phone}').includes('@'),
  SMS_SUBJECT: z.string().default('GalliHaat'),
  SMS_CODE_TEMPLATE: z.string().includes('{code}').optional(),
  SMS_ORDER_ALERT_TEMPLATE: z.string().includes('{orderNumber}').optional(),
  SMS_DAILY_LIMIT: positiveIntegerSchema.default(10_000),
  SUPPORT_EMAIL: z.email(),
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 upper-case letters or digits')
    .optional(),
  PLAY_STORE_URL: z.url({protocol: /^https$/}).optional(),
  APP_STORE_URL: z.url({protocol: /^https$/}).optional(),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.infer<typeof appSettingsSchema>;

const productionSettingsSchema = appSettingsSchema.extend({
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  SMS_SENDER: z.email(),
  MEDIA_DIRECTORY: z.string().min(1),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
});
type ProductionSettings = z.infer<typeof productionSettingsSchema>;

export class SettingsError extends Error {}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  // An environment file commonly leaves an optional variable as "NAME=".
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(({path, message}) => {
      const name = path.join('.');
      return name in variables ? `${name} is invalid: ${message}` : `${name} is not set`;
    });
    throw new SettingsError(lines.join('\n'));
  }
  return result.data;
}

/** The settings that `buildApp` needs, without those of the production gateways. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(appSettingsSchema, environment);
}

export function readProductionSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  return parseEnvironment(productionSettingsSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(appSettingsSchema.pick({DATABASE_URL: true}), environment).DATABASE_URL;
}

/** Awaits the first use of the setting `name`, and reports its failure under that name. */
export async function checkSetting<Result>(
  name: string,
  firstUse: Promise<Result>,
): Promise<Result> {
  try {
    return await firstUse;
  } catch (error) {
    // A connection that failed on several addresses has a code and an empty message.
    const {code, message} = error as NodeJS.ErrnoException;
    throw new SettingsError(`${name} is unusable: ${message || code}`);
  }
}
