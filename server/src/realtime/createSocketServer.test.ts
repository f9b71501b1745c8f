import { createServer as createHttpServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTestDatabaseUrl, startDatabaseProxy } from '@tuition/dev/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { createSocketServer } from './createSocketServer';

function startSocketServer(database) {
  const sockets = createSocketServer(database).attach(createHttpServer());
  onTestFinished(() => sockets.close());
  return sockets;
}

async function expectDelivery(sender, receiver, eventName: string) {
  let isDelivered = false;
  receiver.on(eventName, () => (isDelivered = true));
  await expect
    .poll(() => {
      sender.serverSideEmit(eventName);
      return isDelivered;
    })
    .toBe(true);
}

/** Connects two socket servers, the receiver through a proxy. */
async function connectServers(serverSelectionTimeoutMS: number) {
  const mongodbUrl = createTestDatabaseUrl();
  const proxy = await startDatabaseProxy(mongodbUrl);
  onTestFinished(() => proxy.stop());
  const proxiedDatabase = openTestDatabase(proxy.url, { serverSelectionTimeoutMS });
  const sender = startSocketServer(openTestDatabase(mongodbUrl));
  const receiver = startSocketServer(proxiedDatabase);
  await expectDelivery(sender, receiver, 'beforeOutage');
  return { proxy, sender, receiver };
}

test.each([
  { outageMs: 3_500, selectionTimeoutMs: 2_000 },
  { outageMs: 6_000, selectionTimeoutMs: 2_000 },
])(
  'an event crosses processes once after an outage of $outageMs ms, with a selection timeout of $selectionTimeoutMs ms',
  async ({ outageMs, selectionTimeoutMs }) => {
    const { proxy, sender, receiver } = await connectServers(selectionTimeoutMs);
    const endOutage = proxy.dropConnections();
    await sleep(outageMs);
    endOutage();
    await expectDelivery(sender, receiver, 'afterOutage');

    const listener = vi.fn();
    receiver.on('counted', listener);
    sender.serverSideEmit('counted');
    await expect.poll(() => listener).toHaveBeenCalled();
    await expectDelivery(sender, receiver, 'afterCounted');
    expect(listener).toHaveBeenCalledOnce();
  },
);
