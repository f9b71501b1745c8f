import { liveRequestSchemas, type LiveAck, type LiveRequestName } from '@tuition/core/live';
import PQueue from 'p-queue';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createError, toApiError } from '../../../errors';
import { sendChatHistory } from './chat';
import { handleRequest } from './handleRequest';
import { recordArrival, recordDisconnection } from './presence';
import type { RoomConnection } from './RoomConnection';

const REQUEST_RATE_LIMIT = { points: 200, duration: 10 };

/** Runs a socket's arrival, requests and departure one at a time, so that none sees another half done. */
export function serveConnection(connection: RoomConnection): void {
  const { socket, runtime } = connection;
  const queue = new PQueue({ concurrency: 1 });
  const rateLimiter = new RateLimiterMemory(REQUEST_RATE_LIMIT);

  function queueLifecycleStep(step: () => Promise<void>): void {
    queue.add(step).catch((error: unknown) => {
      runtime.logger.warn({ err: error }, 'Recording presence in a live room failed');
      socket.disconnect();
    });
  }

  async function answerRequest(name: LiveRequestName, payload: unknown): Promise<LiveAck<unknown>> {
    try {
      await rateLimiter.consume(socket.id).catch(() => {
        throw createError('TOO_MANY_REQUESTS', 'errors.tooManyRequests', { count: 1 });
      });
      return { result: await queue.add(() => handleRequest(connection, name, payload)) };
    } catch (error) {
      const { code, data } = toApiError(error);
      if (code === 'INTERNAL_SERVER_ERROR') runtime.logger.error({ err: error, name }, 'Live request failed');
      return { error: { code, message: data.message } };
    }
  }

  queueLifecycleStep(async () => {
    const scope = connection.createScope();
    await recordArrival(scope, connection);
    await sendChatHistory(scope, connection);
  });

  for (const name of Object.keys(liveRequestSchemas) as LiveRequestName[]) {
    socket.on(name, async (...values) => {
      const acknowledge = values.at(-1);
      if (typeof acknowledge === 'function') acknowledge(await answerRequest(name, values[0]));
    });
  }

  socket.on('disconnect', () => {
    queueLifecycleStep(async () => {
      connection.closeMedia();
      // At shutdown the database connection is closing. The app rejoins, or else its presence lapses.
      if (runtime.sockets.httpServer.listening)
        await recordDisconnection(connection.createScope(), connection);
    });
  });
}
