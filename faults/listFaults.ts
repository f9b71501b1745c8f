import { appendFile, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_REQUEST_TIMEOUT_MS } from '@tuition/core/common';
import { retry } from 'es-toolkit';
import type { ManagedProcess } from '../dev/support/ManagedProcess';
import { waitUntil } from '../dev/support/waitUntil';
import { startServerProcess, type Cluster } from './cluster/startCluster';
import type { DatabaseNode } from './cluster/startReplicaSet';
import type { RetryingClient } from './workload/RetryingClient';

/** Outlasts the deadline of a request, and the driver's server selection timeout. */
const OUTAGE_MS = DEFAULT_REQUEST_TIMEOUT_MS + 1_000;
/** Outlasts a client's first timeout, and the election timeout. */
const PAUSE_MS = 3_500;
/** The size that mountFileVolume.sh mounts. A larger volume is not the run's own, and is never filled. */
const MAX_VOLUME_BYTES = 64 * 1024 ** 2;

export interface Fault {
  name: string;
  /** Faults with different targets may overlap. */
  target: 'servers' | 'database' | 'uploads';
  /** How often it occurs in each round of 25 faults. */
  countPerRound: number;
  /** Resolves once the fault has happened and its target has recovered. */
  inject: () => Promise<unknown>;
}

async function killProcess(managedProcess: ManagedProcess): Promise<void> {
  if (!managedProcess.isRunning)
    throw new Error(`A process exited by itself:\n${managedProcess.outputLines.slice(-20).join('\n')}`);
  await managedProcess.stop('SIGKILL');
}

async function killServer({ serverProcess }: Cluster['servers'][number]): Promise<void> {
  await killProcess(serverProcess);
  // A start during a database fault fails, and a supervisor repeats it.
  await retry(() => startServerProcess(serverProcess), { retries: 10 });
}

async function restartNodes(nodes: DatabaseNode[]): Promise<void> {
  await Promise.all(nodes.map(({ mongod }) => mongod.start()));
  await Promise.all(nodes.map((node) => node.waitUntilReplicating()));
}

async function killNodes(nodes: DatabaseNode[], downtimeMs: number): Promise<void> {
  await Promise.all(nodes.map(({ mongod }) => killProcess(mongod)));
  await sleep(downtimeMs);
  await restartNodes(nodes);
}

async function stallNodes(nodes: DatabaseNode[], durationMs: number): Promise<void> {
  for (const { mongod } of nodes) mongod.sendSignal('SIGSTOP');
  await sleep(durationMs);
  for (const { mongod } of nodes) mongod.sendSignal('SIGCONT');
}

/** Kills a primary that holds writes which no secondary has, so that those writes are rolled back. */
async function killUnreplicatedPrimary({ nodes, findPrimary }: Cluster['replicaSet']): Promise<void> {
  const primary = await findPrimary();
  const secondaries = nodes.filter((node) => node !== primary);
  for (const node of secondaries)
    await node.runCommand({ configureFailPoint: 'stopReplProducer', mode: 'alwaysOn' });
  await sleep(PAUSE_MS);
  await killProcess(primary.mongod);
  // Restarting the secondaries discards the oplog entries that are waiting in their socket buffers.
  await killNodes(secondaries, 0);
  await findPrimary(secondaries);
  await restartNodes([primary]);
}

/** Keeps the volume full until a server has failed to store an upload on it. */
async function fillVolume({ filesDirectory, servers }: Cluster): Promise<void> {
  const fillerPath = path.join(filesDirectory, 'filler');
  const countFailures = () =>
    servers
      .flatMap(({ serverProcess }) => serverProcess.outputLines)
      .filter((line) => line.includes('ENOSPC')).length;
  const previousCount = countFailures();
  await waitUntil('a server logs ENOSPC', async () => {
    const { bavail: freeBlockCount, blocks: blockCount, bsize: blockBytes } = await statfs(filesDirectory);
    if (blockCount * blockBytes > MAX_VOLUME_BYTES)
      throw new Error(`FILE_VOLUME ${filesDirectory} is larger than ${MAX_VOLUME_BYTES} bytes`);
    await appendFile(fillerPath, Buffer.alloc(freeBlockCount * blockBytes)).catch(
      (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOSPC') throw error;
      },
    );
    return countFailures() > previousCount;
  });
  await rm(fillerPath);
}

export function listFaults(cluster: Cluster, client: RetryingClient): Fault[] {
  const { servers, replicaSet } = cluster;
  const { nodes, findPrimary } = replicaSet;
  return [
    { name: 'kill server 1', target: 'servers', countPerRound: 4, inject: () => killServer(servers[0]) },
    { name: 'kill server 2', target: 'servers', countPerRound: 4, inject: () => killServer(servers[1]) },
    {
      name: 'kill both servers',
      target: 'servers',
      countPerRound: 1,
      inject: () => Promise.all(servers.map(killServer)),
    },
    {
      name: 'kill primary',
      target: 'database',
      countPerRound: 2,
      inject: async () => killNodes([await findPrimary()], 0),
    },
    {
      name: 'kill unreplicated primary',
      target: 'database',
      countPerRound: 1,
      inject: () => killUnreplicatedPrimary(replicaSet),
    },
    {
      name: 'stall primary',
      target: 'database',
      countPerRound: 2,
      inject: async () => stallNodes([await findPrimary()], PAUSE_MS),
    },
    {
      name: 'stall all nodes',
      target: 'database',
      countPerRound: 1,
      inject: () => stallNodes(nodes, OUTAGE_MS),
    },
    {
      name: 'cut upload midway',
      target: 'uploads',
      countPerRound: 5,
      inject: () => client.cutNextUpload(0.5),
    },
    {
      name: 'cut upload after its body',
      target: 'uploads',
      countPerRound: 2,
      inject: () => client.cutNextUpload(1),
    },
    { name: 'fill file volume', target: 'uploads', countPerRound: 3, inject: () => fillVolume(cluster) },
  ];
}

/** These end every run. No server is restarted afterwards, so both must recover by themselves. */
export function listFinalFaults({
  replicaSet: { nodes, findPrimary },
}: Cluster): Pick<Fault, 'name' | 'inject'>[] {
  return [
    { name: 'kill primary', inject: async () => killNodes([await findPrimary()], 0) },
    { name: 'kill all nodes', inject: () => killNodes(nodes, OUTAGE_MS) },
  ];
}
