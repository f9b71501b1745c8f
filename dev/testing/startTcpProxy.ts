import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a loopback TCP proxy to the host and port of `url`, which can stall or drop its connections. */
export async function startTcpProxy(url: string) {
  const targetUrl = new URL(url);
  const clientSockets = new Set<Socket>();
  let resumed = Promise.resolve();
  let isDropping = false;

  async function* holdWhileStalled(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      await resumed;
      yield chunk;
    }
  }

  function forwardConnection(clientSocket: Socket): void {
    clientSockets.add(clientSocket);
    const targetSocket = connect({ host: targetUrl.hostname, port: Number(targetUrl.port), noDelay: true });
    pipeline(clientSocket, holdWhileStalled, targetSocket, () => targetSocket.destroy());
    pipeline(targetSocket, clientSocket, () => clientSocket.destroy());
  }

  const proxy = createServer({ noDelay: true }, (socket) =>
    isDropping ? socket.destroy() : forwardConnection(socket),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(url);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: proxyUrl.href,
    /** Returns the function that ends the stall. The commands that were held back then reach the target. */
    stallCommands(): () => void {
      let resume = () => {};
      resumed = new Promise((resolve) => (resume = resolve));
      return resume;
    },
    /** Closes every current and new connection. Returns the function that ends the outage. */
    dropConnections(): () => void {
      isDropping = true;
      for (const socket of clientSockets) socket.destroy();
      return () => (isDropping = false);
    },
    stop(): void {
      proxy.close();
      for (const socket of clientSockets) socket.destroy();
    },
  };
}
