import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { MongoClient, type Db } from 'mongodb';
import { SetupError } from '../../server/src/settings';

const REPLICA_SET_NAME = 'rs0';
const STARTUP_TIMEOUT_MS = 60_000;

export interface Mongod {
  /** A connection string without a database name. */
  url: string;
  stop(): Promise<void>;
}

export function buildDatabaseUrl(serverUrl: string, databaseName: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function configureReplicaSet(client: MongoClient, host: string): Promise<void> {
  const config = { _id: REPLICA_SET_NAME, version: 1, members: [{ _id: 0, host }] };
  const storedConfig = await client.db('local').collection('system.replset').findOne();
  // The port differs on each start, so a stored configuration is pointed at the new address.
  const command = storedConfig
    ? { replSetReconfig: { ...storedConfig, members: config.members }, force: true }
    : { replSetInitiate: config };
  await client.db('admin').command(command);
}

async function waitUntilWritable(admin: Db): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await admin.command({ hello: 1 })).isWritablePrimary) {
    if (Date.now() > deadline)
      throw new Error(`mongod did not become primary within ${STARTUP_TIMEOUT_MS} ms`);
    await sleep(50);
  }
}

/** Starts the installed `mongod` on a free loopback port, as a one-node replica set. */
export async function startMongod(dataDirectory: string, extraArguments: string[] = []): Promise<Mongod> {
  await mkdir(dataDirectory, { recursive: true });
  const port = await getPort({ host: '127.0.0.1' });
  const logPath = path.join(dataDirectory, 'mongod.log');
  const mongod = spawn(
    'mongod',
    [
      `--dbpath=${dataDirectory}`,
      `--logpath=${logPath}`,
      '--logappend',
      '--bind_ip=127.0.0.1',
      `--port=${port}`,
      `--replSet=${REPLICA_SET_NAME}`,
      ...extraArguments,
    ],
    { stdio: 'ignore' },
  );
  await once(mongod, 'spawn').catch(() => {
    throw new SetupError(
      '"mongod" is not on PATH. Install MongoDB 7 or later, or set MONGODB_URL to a replica set.',
    );
  });
  const exited = once(mongod, 'exit');
  process.once('exit', () => mongod.kill());

  const url = `mongodb://127.0.0.1:${port}/?directConnection=true`;
  const client = new MongoClient(url, {
    serverSelectionTimeoutMS: STARTUP_TIMEOUT_MS,
    minHeartbeatFrequencyMS: 50,
  });
  try {
    await Promise.race([client.connect(), exited]);
    if (mongod.exitCode !== null) {
      throw new SetupError(
        `mongod stopped at startup. Check that no other copy uses ${dataDirectory}, and read ${logPath}.`,
      );
    }
    await configureReplicaSet(client, `127.0.0.1:${port}`);
    await waitUntilWritable(client.db('admin'));
  } finally {
    await client.close();
  }
  return {
    url,
    async stop() {
      mongod.kill();
      await exited;
    },
  };
}
