import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 1000;

interface DevelopmentState {
  testLogins: {label: string; phone: string}[];
  /** Newest first. */
  latestCodes: {phone: string; code: string}[];
}

/** Returns null while the API is unreachable. */
function useDevelopmentState(apiUrl: string): DevelopmentState | null {
  const [state, setState] = useState<DevelopmentState | null>(null);

  useEffect(() => {
    function fetchState(): void {
      fetch(`${apiUrl}/dev/state`)
        .then(response => (response.ok ? response.json() : null))
        .then(setState, () => setState(null));
    }
    fetchState();
    const interval = setInterval(fetchState, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiUrl]);

  return state;
}

function CopyRow({label, value}: {label: string; value: string}): React.JSX.Element {
  return (
    <button className="row" title="Copy" onClick={() => navigator.clipboard.writeText(value)}>
      <span>{label}</span>
      <code>{value}</code>
    </button>
  );
}

export function LoginPanel({apiUrl}: {apiUrl: string}): React.JSX.Element {
  const state = useDevelopmentState(apiUrl);
  if (!state) {
    return (
      <section>
        <p>Waiting for the API at {apiUrl}…</p>
      </section>
    );
  }

  return (
    <>
      <section className="codes">
        <h2>One-time codes</h2>
        {state.latestCodes.length === 0 && <p>Ask for a code in the app and it appears here.</p>}
        {state.latestCodes.map(({phone, code}) => (
          <CopyRow key={phone + code} label={phone} value={code} />
        ))}
      </section>
      <section>
        <h2>Test logins</h2>
        {state.testLogins.map(({label, phone}) => (
          <CopyRow key={phone} label={label} value={phone.replace('+91', '')} />
        ))}
        <p>Click to copy. Any other mobile number starts a new account.</p>
      </section>
    </>
  );
}
