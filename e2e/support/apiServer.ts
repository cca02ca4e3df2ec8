import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Starts dev/e2eServer.ts, which stops when its IPC channel closes. */
export async function startApiServer() {
  const child = fork('dev/e2eServer.ts', {
    execArgv: ['--import', 'tsx'],
    env: {...process.env, TZ: 'UTC'},
  });
  const exit = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exit.then(([exitCode]) => reject(new Error(`dev/e2eServer.ts exited with code ${exitCode}`)));
  });
  async function stopServer() {
    child.disconnect();
    await exit;
  }
  return {url, stopServer};
}

/** Each method resolves to the response body, and throws on a status of 400 or more. */
export function createApiClient(apiUrl, headers = {}) {
  async function sendRequest(method, path, payload) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: payload ? {...headers, 'content-type': 'application/json'} : headers,
      body: JSON.stringify(payload),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, payload) => sendRequest('POST', path, payload),
    put: (path, payload) => sendRequest('PUT', path, payload),
    patch: (path, payload) => sendRequest('PATCH', path, payload),
    delete: path => sendRequest('DELETE', path),
  };
}
