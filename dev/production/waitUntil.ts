import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
// Guards against a hang only. It exceeds the longest wait for a job that runs every minute.
const TIMEOUT_MS = 150_000;

/** Calls `readValue` until it returns a truthy value, and resolves to that value. */
export async function waitUntil<Value>(
  description: string,
  readValue: () => Promise<Value | undefined> | Value | undefined,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
