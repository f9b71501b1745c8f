import { base, Faker } from '@faker-js/faker';
import { range } from 'es-toolkit';
import { waitUntil } from '../dev/support/waitUntil';
import { KeyedQueue } from '../server/src/db/KeyedQueue';
import type { Cluster } from './cluster/startCluster';
import { listFaults, listFinalFaults, type Fault } from './listFaults';
import type { Workload } from './workload/Workload';

/** The writes between two faults of one target, so that each fault interrupts running requests. */
const RECOVERY_WRITE_COUNT = 20;

export interface FaultPlan {
  seed: number;
  faultCount: number;
  writeCount: number;
}

function scheduleFaults(faults: Fault[], { seed, faultCount }: FaultPlan): Fault[] {
  const random = new Faker({ locale: base, seed });
  const round = faults.flatMap((fault) => range(fault.countPerRound).map(() => fault));
  return range(Math.ceil(faultCount / round.length))
    .flatMap(() => random.helpers.shuffle(round))
    .slice(0, faultCount);
}

/** Spreads the planned faults evenly over the planned writes, and returns the names of all injected faults. */
export async function injectFaults(
  cluster: Cluster,
  { client, journal }: Workload,
  plan: FaultPlan,
): Promise<string[]> {
  const injectedNames: string[] = [];

  /** Fails only when the writes stop, however far away `writeCount` is. */
  async function waitForWrites(writeCount: number): Promise<void> {
    while (journal.writeCount < writeCount) {
      const previousCount = journal.writeCount;
      await waitUntil('another write is acknowledged', () => journal.writeCount > previousCount);
    }
  }

  async function injectFault({ name, inject }: Pick<Fault, 'name' | 'inject'>): Promise<void> {
    injectedNames.push(name);
    console.log(
      `${Math.round(process.uptime())} s, ${journal.writeCount} writes, fault ${injectedNames.length}: ${name}`,
    );
    await inject();
    await waitForWrites(journal.writeCount + RECOVERY_WRITE_COUNT);
  }

  const queue = new KeyedQueue();
  await Promise.all(
    scheduleFaults(listFaults(cluster, client), plan).map((fault, index) =>
      queue.runTask(fault.target, async () => {
        await waitForWrites(((index + 1) * plan.writeCount) / plan.faultCount);
        await injectFault(fault);
      }),
    ),
  );
  for (const fault of listFinalFaults(cluster)) await injectFault(fault);
  return injectedNames;
}
