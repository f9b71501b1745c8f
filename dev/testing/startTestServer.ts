import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MongoClient } from 'mongodb';
import { pino } from 'pino';
import { createServer, type ServerOptions, type TuitionServer } from '../../server/src/createServer';
import { runJob } from '../../server/src/jobs/job';
import type { Services } from '../../server/src/ports/Services';
import { playDemoHistory } from '../demo/loadDemoData';
import { createDevServices } from '../standIns/createDevServices';
import { createApiClient } from '../support/apiClient';
import { startMailCatcher } from '../support/mailCatcher';
import { buildDatabaseUrl } from '../support/startMongod';
import type { RunningServer } from '../support/users';

/** A Wednesday morning in the middle of a month. A fixed start keeps results independent of the day of the run. */
const DEFAULT_START_TIME = new Date('2037-01-14T10:00+05:30');

interface TestServerOptions {
  /** Replaces stand-ins, for example with a real adapter that points at a local fake. */
  services?: Partial<Services>;
  /** Defaults to a new database of the shared test mongod. The database is dropped on `stop`. */
  mongodbUrl?: string;
  webApp?: ServerOptions['webApp'];
  logger?: ServerOptions['logger'];
  secretKey?: string;
  startTime?: Date;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function createTestDatabaseUrl(): string {
  if (!process.env.TEST_MONGODB_URL)
    throw new Error('TEST_MONGODB_URL is unset: the global setup did not run');
  return buildDatabaseUrl(process.env.TEST_MONGODB_URL, `test-${randomUUID()}`);
}

async function startInstance(options: ServerOptions, port: number): Promise<TuitionServer & RunningServer> {
  const server = await createServer(options);
  await once(server.httpServer.listen(port, '127.0.0.1'), 'listening');
  return { ...server, url: `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}` };
}

async function stopInstance(server: TuitionServer): Promise<void> {
  server.httpServer.close();
  server.httpServer.closeAllConnections();
  await server.close();
}

/** Starts the real server on loopback, with its own database and file directory. No job runs unless asked. */
export async function startTestServer({
  services,
  mongodbUrl = createTestDatabaseUrl(),
  webApp,
  logger = pino({ level: 'error' }),
  secretKey = randomUUID(),
  startTime = DEFAULT_START_TIME,
}: TestServerOptions = {}) {
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'tuition-files-'));
  const mailCatcher = await startMailCatcher();
  const standIns = createDevServices(filesDirectory, mailCatcher.environment, startTime);
  const settings = {
    publicUrl: '',
    mongodbUrl,
    secretKey,
    trustedProxyCount: 0,
  };
  const options = {
    settings,
    services: { ...standIns, ...services },
    logger,
    webApp,
  };

  let instance = await startInstance(options, 0);
  const peers: TuitionServer[] = [];
  const { url } = instance;
  settings.publicUrl = url;

  return {
    url,
    filesDirectory,
    mailCatcher,
    standIns,
    clock: standIns.clock,
    anonymousApi: createApiClient(url),
    get runtime() {
      return instance.runtime;
    },
    async runJob(name: string): Promise<void> {
      const job = instance.jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`No job is named "${name}"`);
      await runJob(instance.runtime, job);
    },
    loadDemoData: () => playDemoHistory(instance, standIns.clock),
    startJobs: () => instance.startJobs(),
    /** Starts another server on the same database. */
    async startPeer(): Promise<RunningServer> {
      const peer = await startInstance(options, 0);
      peers.push(peer);
      return peer;
    },
    async restart(): Promise<void> {
      await stopInstance(instance);
      instance = await startInstance(options, Number(new URL(url).port));
    },
    async stop(): Promise<void> {
      await Promise.all([instance, ...peers].map(stopInstance));
      const client = new MongoClient(settings.mongodbUrl);
      await client.db().dropDatabase();
      await Promise.all([client.close(), mailCatcher.stop(), rm(filesDirectory, { recursive: true })]);
    },
  };
}
