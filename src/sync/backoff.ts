const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 20_000;

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
export function getBackoffDelayMs(retryCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}
