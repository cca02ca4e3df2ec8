import connect from 'connect';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import serveStatic from 'serve-static';
import packageJson from '../../package.json';
import type {AppSettings} from '../../src/platform/platformServices';
import {PROJECT_ROOT, watchPreview} from './previewBuild';

export {buildPreview} from './previewBuild';

const HOST = '127.0.0.1';
const PUBLIC_DIRECTORY = path.join(PROJECT_ROOT, 'dev/preview/public');
const WATCH_DIRECTORY = path.join(PROJECT_ROOT, 'build/preview-watch');
const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  apiUrl: string;
  /** The output of `buildPreview`. Without it, the server builds from source and watches it. */
  outputDirectory?: string;
}

interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

export async function startPreviewServer({
  port,
  apiUrl,
  outputDirectory,
}: PreviewServerOptions): Promise<PreviewServer> {
  const settings: AppSettings = {apiUrl, appVersion: packageJson.version};
  const watcher = outputDirectory ? null : await watchPreview(WATCH_DIRECTORY);

  const app = connect();
  app.use('/settings.json', (_request, response) => {
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(settings));
  });
  app.use(serveStatic(PUBLIC_DIRECTORY, {extensions: ['html']}));
  app.use(serveStatic(path.join(PROJECT_ROOT, 'src/assets')));
  app.use('/fonts', serveStatic(path.dirname(ICON_FONT_PATH)));
  app.use(serveStatic(outputDirectory ?? WATCH_DIRECTORY));
  if (watcher) {
    app.use(watcher.middleware);
  }

  const server = createServer(app).listen(port, HOST);
  async function close(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await watcher?.close();
  }
  try {
    await once(server, 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  return {url: `http://${HOST}:${(server.address() as AddressInfo).port}`, close};
}
