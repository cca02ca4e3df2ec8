import {parse} from 'dotenv';
import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {readProductionSettings} from './settings';

const EXAMPLE_VARIABLES = parse(readFileSync(new URL('../.env.example', import.meta.url)));
const VALID_VARIABLES = {...EXAMPLE_VARIABLES, JWT_SECRET: 'x'.repeat(32)};

test('.env.example lacks only the secret', () => {
  expect(() => readProductionSettings(EXAMPLE_VARIABLES)).toThrow(/^JWT_SECRET is not set$/);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/gallihaat'],
  ['JWT_SECRET', 'short'],
  ['METRICS_PORT', '70000'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'gallihaat.example.com'],
  ['SMS_CODE_TEMPLATE', 'Your code is {#var#}'],
  ['SMS_DAILY_LIMIT', '0'],
  ['SMS_RECIPIENT_TEMPLATE', '{phone}'],
  ['SMTP_URL', 'smtp.example.com'],
  ['TRUST_PROXY', 'true'],
])('the error for %s=%s names the variable', (name, value) => {
  expect(() => readProductionSettings({...VALID_VARIABLES, [name]: value})).toThrow(
    new RegExp(`^${name} is invalid: `),
  );
});

test('TRUST_PROXY accepts addresses, ranges and range names', () => {
  const TRUST_PROXY = 'loopback, 10.0.0.0/8,::1';

  expect(readProductionSettings({...VALID_VARIABLES, TRUST_PROXY})).toMatchObject({TRUST_PROXY});
});
