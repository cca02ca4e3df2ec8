import {useRef} from 'react';
import {DevicePanel} from './DevicePanel';
import {LoginPanel} from './LoginPanel';

export function PreviewPage({apiUrl}: {apiUrl: string}): React.JSX.Element {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function getAppWindow(): Window | null | undefined {
    return frameRef.current?.contentWindow;
  }

  function pressBack(): void {
    getAppWindow()?.document.dispatchEvent(new KeyboardEvent('keyup', {key: 'Escape'}));
  }

  return (
    <main>
      <aside>
        <header>
          <img src="/logo.png" alt="" />
          <div>
            <h1>GalliHaat</h1>
            <p>Browser preview</p>
          </div>
        </header>
        <LoginPanel apiUrl={apiUrl} />
        <p>
          Each tab is a separate phone.{' '}
          <a href="/" target="_blank" rel="noopener">
            Open another
          </a>{' '}
          to be buyer and seller at once.
        </p>
      </aside>
      <div className="phone">
        <div className="status-bar" />
        <iframe ref={frameRef} title="GalliHaat" src={`/app${location.search}`} />
        <nav aria-label="Phone buttons">
          <button onClick={pressBack}>◁ Back</button>
          <button onClick={() => getAppWindow()?.location.reload()}>↻ Restart app</button>
        </nav>
      </div>
      <DevicePanel getDevice={() => getAppWindow()?.previewDevice} />
    </main>
  );
}
