import { randomUUID } from 'node:crypto';
import { createDevServices } from '../../dev/standIns/createDevServices';
import { startMailCatcher } from '../../dev/support/mailCatcher';
import { ManagedProcess } from '../../dev/support/ManagedProcess';
import { createServer } from '../../server/src/createServer';
import { createLogger } from '../../server/src/monitoring/createLogger';
import { startReplicaSet } from './startReplicaSet';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

export async function startServerProcess(serverProcess: ManagedProcess): Promise<void> {
  await serverProcess.start();
  await serverProcess.waitForOutput('Server is listening');
}

async function startServer(port: number, environment: Record<string, string>) {
  const serverProcess = new ManagedProcess(process.execPath, ['dist/server/main.js'], {
    ...environment,
    PORT: String(port),
  });
  await startServerProcess(serverProcess);
  return { serverProcess, url: `http://127.0.0.1:${port}` };
}

/** Starts a three-node replica set, and then two processes of the production build at the same moment. */
export async function startCluster(dataDirectory: string, filesDirectory: string) {
  const replicaSet = await startReplicaSet(dataDirectory);
  const mailCatcher = await startMailCatcher();
  const settings = {
    publicUrl: 'http://127.0.0.1:3001',
    mongodbUrl: replicaSet.url,
    secretKey: randomUUID(),
    trustedProxyCount: 0,
  };
  const environment = {
    ...mailCatcher.environment,
    PUBLIC_URL: settings.publicUrl,
    MONGODB_URL: settings.mongodbUrl,
    SECRET_KEY: settings.secretKey,
    FILES_DIR: filesDirectory,
    TMPDIR: dataDirectory,
    MAX_REQUESTS_PER_MINUTE: '100000',
  };
  const servers = await Promise.all([startServer(3001, environment), startServer(3002, environment)]);

  // This instance serves no request and runs no job. It creates logins and reads the stored data.
  const { runtime } = await createServer({
    settings,
    services: createDevServices(filesDirectory, mailCatcher.environment),
    logger: createLogger('error'),
  });
  return { replicaSet, servers, runtime, filesDirectory };
}
