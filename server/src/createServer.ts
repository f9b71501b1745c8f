import { createServer as createHttpServer, type Server } from 'node:http';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import {
  enrolmentCollection,
  memberCollection,
  sessionCollection,
  userCollection,
  workspaceCollection,
} from './access';
import { createAccessLoader } from './access/AccessLoader';
import { createTokenSigner } from './access/TokenSigner';
import { connectDatabase } from './db/connect';
import { KeyedQueue } from './db/KeyedQueue';
import { syncIndexes } from './db/syncIndexes';
import { features, router } from './features/registry';
import { rateLimitCollection } from './http';
import { createHttpApp } from './http/createHttpApp';
import type { Job, JobObserver } from './jobs/job';
import { startScheduler } from './jobs/startScheduler';
import { loadLanguages } from './language';
import { drainConnections } from './lifecycle';
import { migrations } from './migrations/registry';
import { runMigrations } from './migrations/runMigrations';
import type { Services } from './ports/Services';
import { ChangeRelay } from './realtime/ChangeRelay';
import { createSocketServer, socketEventCollection } from './realtime/createSocketServer';
import type { Runtime } from './scope';
import type { ServerSettings } from './settings';
import { idempotencyCollection } from './writes/store';

export interface ServerOptions {
  settings: ServerSettings;
  services: Services;
  logger: Logger;
  /** Handles every request that no API route or public page matches. */
  webApp?: RequestHandler;
}

export interface TuitionServer {
  runtime: Runtime;
  /** Not yet listening. */
  httpServer: Server;
  jobs: Job[];
  startJobs(observer?: JobObserver): Promise<void>;
  /** Lets running requests and jobs finish, and then closes the database connection. */
  close(): Promise<void>;
}

const collections = [
  userCollection,
  sessionCollection,
  workspaceCollection,
  memberCollection,
  enrolmentCollection,
  idempotencyCollection,
  rateLimitCollection,
  socketEventCollection,
  ...features.flatMap((feature) => feature.collections ?? []),
];

export async function createServer({
  settings,
  services,
  logger,
  webApp,
}: ServerOptions): Promise<TuitionServer> {
  const client = await connectDatabase(settings.mongodbUrl);
  const database = client.db();
  // Migrations come first, so that they can prepare the data for a new unique index.
  await runMigrations(database, migrations);
  await syncIndexes(database, collections);

  const sockets = createSocketServer(database);
  const runtime: Runtime = {
    settings,
    services,
    logger,
    database,
    collections,
    features,
    tokens: createTokenSigner(settings.secretKey),
    sockets,
    changeRelay: new ChangeRelay(sockets),
    accessLoader: createAccessLoader(() => runtime),
    languages: await loadLanguages(),
    writeQueue: new KeyedQueue(),
    requestLimiter: new RateLimiterMemory({
      points: settings.maxRequestsPerMinute ?? Number.MAX_SAFE_INTEGER,
      duration: 60,
    }),
    listeners: features.flatMap((feature) => feature.listeners ?? []),
  };
  const httpServer = createHttpServer(createHttpApp(runtime, { router, features, webApp }));
  // A 25 MB upload on a weak signal may take as long as its signed URL is valid.
  httpServer.requestTimeout = 15 * 60_000;
  runtime.sockets.attach(httpServer);
  for (const feature of features) feature.registerSocketHandlers?.(runtime);

  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  let stopScheduler: (() => Promise<void>) | undefined;
  return {
    runtime,
    httpServer,
    jobs,
    async startJobs(observer) {
      stopScheduler = await startScheduler(runtime, jobs, observer);
    },
    async close() {
      const drained = drainConnections(httpServer);
      // The apps reconnect to another process. The adapter stays open for the events of running requests.
      runtime.sockets.engine.close();
      await Promise.all([drained, stopScheduler?.()]);
      runtime.changeRelay.flushEvents();
      await runtime.sockets.close();
      await client.close();
    },
  };
}
