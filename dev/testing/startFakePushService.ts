import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { Agent } from 'node:https';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';

/** Connects to one loopback port without TLS, whatever host a request names. */
class LoopbackAgent extends Agent {
  constructor(private readonly loopbackPort: number) {
    super();
  }

  override createConnection(): Socket {
    return connect(this.loopbackPort, '127.0.0.1');
  }
}

/** Starts a fake of FCM or of a Web Push service. An SDK reaches it through `agent`. */
export async function startFakePushService(answer: { status: number; body?: object }) {
  const requests: { url: string; headers: IncomingHttpHeaders; body: Buffer }[] = [];
  const httpServer = createServer(async (request, response) => {
    const { headers, url } = request;
    requests.push({ url: `https://${headers.host}${url}`, headers, body: await readBuffer(request) });
    response
      .writeHead(answer.status, { 'content-type': 'application/json' })
      .end(JSON.stringify(answer.body ?? {}));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    agent: new LoopbackAgent((httpServer.address() as AddressInfo).port),
    async stop(): Promise<void> {
      await once(httpServer.close(), 'close');
    },
  };
}
