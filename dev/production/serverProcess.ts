import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const MAIN_PATH = fileURLToPath(new URL('../../server/build/main.js', import.meta.url));

export interface ServerProcess {
  url: string;
  /** Standard output and standard error so far. */
  logLines: string[];
  isRunning(): boolean;
  /** Resolves to the exit code, which is null if `signal` killed the process. */
  stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'server:build']);
}

/**
 * Starts the compiled production entry point with only the variables in `environment`. If it exits
 * before it listens, the error has its exit code and output.
 */
export async function startServerProcess(environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, [MAIN_PATH], {env: environment});
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        logLines.push(line);
        const address = /"Server listening at ([^"]+)"/.exec(line)?.[1];
        if (address) {
          resolve(address);
        }
      });
    }
    exitCode.then(code => reject(new Error(`Exit code ${code}: ${logLines.join('\n')}`)));
  });

  return {
    url,
    logLines,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop: signal => {
      child.kill(signal);
      return exitCode;
    },
  };
}
