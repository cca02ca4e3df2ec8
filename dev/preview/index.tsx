import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import type {AppSettings} from '../../src/platform/platformServices';
import {browserPlatformServices} from './device/browserPlatformServices';
import {installBackButton} from './device/backButton';
import {installAirplaneMode} from './device/network';
import {previewDevice} from './device/previewDevice';
import {PreviewPage} from './frame/PreviewPage';
import {configureRenderer} from './rendererSetup';

async function renderPage(): Promise<void> {
  const [settings] = await Promise.all([
    fetch('/settings.json').then((response): Promise<AppSettings> => response.json()),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map(font => font.load()),
  ]);
  const root = createRoot(document.getElementById('root') as HTMLElement);

  if (location.pathname === '/') {
    root.render(<PreviewPage apiUrl={settings.apiUrl} />);
    return;
  }
  configureRenderer();
  installAirplaneMode();
  installBackButton();
  root.render(<App platformServices={browserPlatformServices} settings={settings} />);
}

window.previewDevice = previewDevice;
renderPage();
