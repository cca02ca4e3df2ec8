import type {NextHandleFunction} from 'connect';
import {createConnectMiddleware, loadConfig, runBuild} from 'metro';
import {execFile, spawn} from 'node:child_process';
import {cp, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export interface PreviewBuildOptions {
  isMinified?: boolean;
}

export interface PreviewWatcher {
  /** Serves /app.js and the image assets from the current source. */
  middleware: NextHandleFunction;
  close(): Promise<void>;
}

async function loadMetroConfig(): ReturnType<typeof loadConfig> {
  const config = await loadConfig({
    cwd: PROJECT_ROOT,
    config: path.join(__dirname, 'metro.config.js'),
  });
  return {
    ...config,
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') {
          console.error(event.error.message);
        }
      },
    },
  };
}

function getTailwindArguments(outputDirectory: string): string[] {
  const outputPath = path.resolve(outputDirectory, 'app.css');
  return [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--output', outputPath];
}

async function buildStyles(outputDirectory: string): Promise<void> {
  await promisify(execFile)(process.execPath, getTailwindArguments(outputDirectory), {
    cwd: PROJECT_ROOT,
  });
}

async function buildScript(outputDirectory: string, isMinified: boolean): Promise<void> {
  const {code, assets = []} = await runBuild(await loadMetroConfig(), {
    entry: 'dev/preview/index.tsx',
    platform: 'web',
    minify: isMinified,
    assets: true,
  });
  await writeFile(path.join(outputDirectory, 'app.js'), code);
  for (const {files, httpServerLocation} of assets) {
    for (const file of files) {
      await cp(file, path.join(outputDirectory, httpServerLocation, path.basename(file)));
    }
  }
}

export async function buildPreview(
  outputDirectory: string,
  {isMinified = false}: PreviewBuildOptions = {},
): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  await Promise.all([buildStyles(outputDirectory), buildScript(outputDirectory, isMinified)]);
}

/** Keeps app.css in `outputDirectory` up to date and bundles the script on request. */
export async function watchPreview(outputDirectory: string): Promise<PreviewWatcher> {
  await buildStyles(outputDirectory);
  const metro = await createConnectMiddleware(await loadMetroConfig(), {watch: true});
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
