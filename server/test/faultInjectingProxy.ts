import fc from 'fast-check';
import {once} from 'node:events';
import net from 'node:net';
import {onTestFinished} from 'vitest';

const BYTE_LIMIT = fc.noBias(fc.integer({min: 100, max: 50_000}));

/** A TCP proxy to `targetUrl` that cuts each connection after a seeded, random number of bytes. */
export async function startFaultInjectingProxy(targetUrl, seed) {
  const {hostname, port} = new URL(targetUrl);
  const byteLimits = fc.sample(BYTE_LIMIT, {seed, numRuns: 10_000});
  const proxy = {url: '', dropCount: 0};

  const listener = net.createServer({noDelay: true}, downstream => {
    const upstream = net.connect({host: hostname, port: Number(port), noDelay: true});
    let remainingByteCount = byteLimits.pop();

    function forwardData(source, destination) {
      source.on('error', () => destination.destroy());
      source.on('close', () => destination.destroy());
      source.on('data', chunk => {
        remainingByteCount -= chunk.length;
        if (remainingByteCount >= 0) {
          destination.write(chunk);
        } else {
          proxy.dropCount += 1;
          source.destroy();
        }
      });
    }
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });

  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
  });
  proxy.url = `http://127.0.0.1:${listener.address().port}`;
  return proxy;
}
