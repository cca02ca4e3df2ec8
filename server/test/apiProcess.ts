import {fork} from 'node:child_process';
import {once} from 'node:events';
import {onTestFinished} from 'vitest';

/** Starts another server process on `server`'s database for this test, and resolves to its URL. */
export function startApiProcess(server) {
  const options = {settings: server.context.settings, timestamp: server.clock.getTimestamp()};
  const child = fork(new URL('./apiProcessMain.ts', import.meta.url), [JSON.stringify(options)], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.disconnect();
    await exit;
  });
  return new Promise((resolve, reject) => {
    child.once('message', resolve);
    exit.then(([exitCode]) => reject(new Error(`apiProcessMain.ts exited with code ${exitCode}`)));
  });
}
