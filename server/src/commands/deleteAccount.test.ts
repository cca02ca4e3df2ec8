import {execFile} from 'node:child_process';
import {tmpdir} from 'node:os';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {setUpTestServer} from '../../test/testServer';
import {createTestUser, generatePhone} from '../../test/userFixtures';

const COMMAND_PATH = fileURLToPath(new URL('deleteAccount.command.ts', import.meta.url));

const server = setUpTestServer();

function runCommand(phone) {
  const {DATABASE_URL, PUBLIC_URL, JWT_SECRET, SMS_RECIPIENT_TEMPLATE, SUPPORT_EMAIL} =
    server.context.settings;
  const env = {
    DATABASE_URL,
    PUBLIC_URL,
    JWT_SECRET,
    SMS_RECIPIENT_TEMPLATE,
    SUPPORT_EMAIL,
    SMTP_URL: 'smtp://mail.invalid',
    SMS_SENDER: SUPPORT_EMAIL,
    MEDIA_DIRECTORY: tmpdir(),
  };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH, phone], {env});
}

test('deletes the account with the given phone', async () => {
  const user = await createTestUser(server);

  await runCommand(user.phone.replace('+91', ''));

  expect((await user.get('/me')).status).toBe(401);
});

test('fails when no account has the phone', async () => {
  await expect(runCommand(generatePhone())).rejects.toThrow('No account has phone');
});
