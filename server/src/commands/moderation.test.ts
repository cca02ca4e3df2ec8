import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {startApiProcess} from '../../test/apiProcess';
import {connectSocket, waitForSocketEvent} from '../../test/socketFixtures';
import {setUpTestServer} from '../../test/testServer';
import {createTestUser} from '../../test/userFixtures';

const COMMAND_PATH = fileURLToPath(new URL('moderation.command.ts', import.meta.url));

const server = setUpTestServer();

function runCommand(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, ...commandArguments],
    {
      env: {...process.env, DATABASE_URL: server.context.settings.DATABASE_URL},
    },
  );
}

test('suspend closes the sockets of that user alone, in every server process', async () => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
  const serverUrls = [server.url, await startApiProcess(server)];
  const sockets = await Promise.all(
    serverUrls.map(url => connectSocket(url, {token: user.getAccessToken()})),
  );
  const otherSocket = await connectSocket(server.url, {token: otherUser.getAccessToken()});
  const disconnections = Promise.all(
    sockets.map(socket => waitForSocketEvent(socket, 'disconnect')),
  );

  const {stdout} = await runCommand('suspend', user.id);

  expect(stdout).toBe(`Suspended user ${user.id}\n`);
  expect(await disconnections).toEqual(['io server disconnect', 'io server disconnect']);
  expect(otherSocket.connected).toBe(true);
});

test('an unknown subcommand exits with 1 and prints the usage', async () => {
  await expect(runCommand('ban')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
