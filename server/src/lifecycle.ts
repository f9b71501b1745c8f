import { once } from 'node:events';
import type { Server } from 'node:http';
import { withTimeout } from 'es-toolkit';
import type { Logger } from 'pino';
import { SetupError } from './settings';

/** Below the 30 s after which supervisors commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export async function startListening(httpServer: Server, host: string, port: number): Promise<void> {
  await once(httpServer.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Choose another host or port.`);
  });
}

/** Refuses new connections, and resolves once every running request has been answered. */
export async function drainConnections(httpServer: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleTimer);
}

/** Replaces Node's default reports, which print every property of an error. */
export function logUncaughtErrors(logger: Logger): void {
  // agenda does not await some of its database writes, so a failover can reject them. That must not be fatal.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
}

export function handleShutdownSignals(logger: Logger, closeServer: () => Promise<void>): void {
  let isShuttingDown = false;

  async function shutDownProcess(signal: NodeJS.Signals): Promise<void> {
    // npm forwards a signal that the terminal has already sent to the whole process group.
    if (isShuttingDown) return;
    isShuttingDown = true;
    logger.info({ signal }, 'Server is shutting down');
    try {
      await withTimeout(closeServer, SHUTDOWN_TIMEOUT_MS);
      logger.info('Server has stopped');
      process.exit(0);
    } catch (error) {
      logger.warn({ err: error }, 'Server stopped before all work had finished');
      process.exit(1);
    }
  }

  process.on('SIGINT', shutDownProcess).on('SIGTERM', shutDownProcess);
}
