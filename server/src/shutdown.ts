import type {HttpApp} from './http/httpApp';

// Below the 30 s that container platforms commonly allow before SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** On SIGINT or SIGTERM, runs `stopServices` and exits. A repeated signal changes nothing. */
export function registerShutdown(app: HttpApp, stopServices: () => Promise<void>): void {
  let isStopping = false;

  function exitWithFailure(error: Error): never {
    app.log.error({stack: error.stack}, 'Shutdown failed');
    process.exit(1);
  }

  async function stopProcess(signal: NodeJS.Signals): Promise<void> {
    if (isStopping) {
      return;
    }
    isStopping = true;
    app.log.info({signal}, 'Shutting down');
    setTimeout(
      () => exitWithFailure(new Error(`Still running ${SHUTDOWN_TIMEOUT_MS} ms after ${signal}`)),
      SHUTDOWN_TIMEOUT_MS,
    );
    // Node closes idle connections only once, so one that becomes idle later would block the exit.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);

    await stopServices().catch(exitWithFailure);
    process.exit(0);
  }

  process.on('SIGINT', stopProcess);
  process.on('SIGTERM', stopProcess);
}
