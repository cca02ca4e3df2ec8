import type {NextHandleFunction} from 'connect';
import {createConnectMiddleware, loadConfig} from 'metro';
import {execFile, spawn} from 'node:child_process';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface PreviewBuildOptions {
  isMinified?: boolean;
}

interface PreviewWatcher {
  /** Serves /app.js and the image assets from the current source. */
  middleware: NextHandleFunction;
  close(): Promise<void>;
}

async function runNode(nodeArguments: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, nodeArguments, {cwd: PROJECT_ROOT});
}

function getTailwindArguments(outputDirectory: string): string[] {
  const outputPath = path.resolve(outputDirectory, 'app.css');
  return [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--output', outputPath];
}

export async function buildPreview(
  outputDirectory: string,
  {isMinified = false}: PreviewBuildOptions = {},
): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  // Metro runs in its own process because its workers inherit the parent's Node options.
  const scriptArguments = [path.join(__dirname, 'buildScript.js'), path.resolve(outputDirectory)];
  await Promise.all([
    runNode(getTailwindArguments(outputDirectory)),
    runNode(isMinified ? [...scriptArguments, '--minify'] : scriptArguments),
  ]);
}

/** Keeps app.css in `outputDirectory` up to date and bundles the script on request. */
export async function watchPreview(outputDirectory: string): Promise<PreviewWatcher> {
  await runNode(getTailwindArguments(outputDirectory));
  const config = await loadConfig({config: path.join(__dirname, 'metro.config.js')});
  const metro = await createConnectMiddleware(config, {watch: true});
  // Tailwind stops watching when its stdin closes, so it cannot outlive this process.
  const tailwind = spawn(process.execPath, [...getTailwindArguments(outputDirectory), '--watch'], {
    cwd: PROJECT_ROOT,
    stdio: ['pipe', 'ignore', 'ignore'],
  });

  return {
    middleware(request, response, next) {
      if (request.url === '/app.js') {
        request.url = '/dev/preview/index.bundle?platform=web&dev=true';
      }
      (metro.middleware as NextHandleFunction)(request, response, next);
    },
    async close() {
      tailwind.kill();
      await metro.end();
    },
  };
}
