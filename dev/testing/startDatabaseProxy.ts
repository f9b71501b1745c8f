import { startTcpProxy } from './startTcpProxy';

/** Starts a proxy to the test database at `mongodbUrl`. A direct connection keeps the driver from bypassing it. */
export function startDatabaseProxy(mongodbUrl: string) {
  const url = new URL(mongodbUrl);
  url.searchParams.set('directConnection', 'true');
  return startTcpProxy(url.href);
}
