import fc from 'fast-check';
import {onTestFinished} from 'vitest';
import {FaultProxy} from '../../dev/production/faultProxy';

const BYTE_LIMIT = fc.noBias(fc.integer({min: 100, max: 50_000}));

/** A TCP proxy to `targetUrl` that cuts each connection after a seeded, random number of bytes. */
export async function startFaultInjectingProxy(targetUrl, seed) {
  const byteLimits = fc.sample(BYTE_LIMIT, {seed, numRuns: 10_000});
  const proxy = await new FaultProxy(targetUrl, () => byteLimits.pop()).start();
  onTestFinished(() => proxy.stop());
  return Object.assign(proxy, {url: proxy.getUrl()});
}
