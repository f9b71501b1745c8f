import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a loopback TCP proxy to the test database at `mongodbUrl`, which can hold back every command. */
export async function startDatabaseProxy(mongodbUrl: string) {
  const targetUrl = new URL(mongodbUrl);
  const clientSockets = new Set<Socket>();
  let resumed = Promise.resolve();

  async function* holdWhileStalled(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      await resumed;
      yield chunk;
    }
  }

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    clientSockets.add(clientSocket);
    const databaseSocket = connect({ host: targetUrl.hostname, port: Number(targetUrl.port), noDelay: true });
    pipeline(clientSocket, holdWhileStalled, databaseSocket, () => databaseSocket.destroy());
    pipeline(databaseSocket, clientSocket, () => clientSocket.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(mongodbUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  proxyUrl.searchParams.set('directConnection', 'true');

  return {
    url: proxyUrl.href,
    /** Returns the function that ends the stall. The commands that were held back then reach the database. */
    stallCommands(): () => void {
      let resume = () => {};
      resumed = new Promise((resolve) => (resume = resolve));
      return resume;
    },
    stop(): void {
      proxy.close();
      for (const socket of clientSockets) socket.destroy();
    },
  };
}
