import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspect } from 'node:util';
import { countBy, range, withTimeout } from 'es-toolkit';
import * as z from 'zod';
import { parseEnvironment } from '../server/src/settings';
import { findLogViolations, waitForJobs, waitForSocketEvent } from './checks/checkServers';
import { findDataViolations } from './checks/findDataViolations';
import { startCluster, type Cluster } from './cluster/startCluster';
import { injectFaults } from './injectFaults';
import { createCourse, Workload, type Course } from './workload/Workload';

const CLIENTS_PER_COURSE = 3;
const COURSE_COUNT = 6;
const MAX_PRINTED_VIOLATIONS = 20;

const countSchema = z.coerce.number().int().min(1);
const settings = parseEnvironment(
  z.object({
    FILE_VOLUME: z.string(),
    FAULT_COUNT: countSchema.default(50),
    FAULT_WRITE_COUNT: countSchema.default(10_000),
    FAULT_TIMEOUT_MINUTES: countSchema.default(15),
    FAULT_SEED: countSchema.default(Date.now() % 1_000_000),
  }),
  process.env,
);

async function runWorkload(cluster: Cluster, workload: Workload, courses: Course[]): Promise<void> {
  const stopController = new AbortController();
  const plan = {
    seed: settings.FAULT_SEED,
    faultCount: settings.FAULT_COUNT,
    writeCount: settings.FAULT_WRITE_COUNT,
  };

  async function runClient(course: Course): Promise<void> {
    while (!stopController.signal.aborted) await workload.playStudent(course);
  }

  const [faultNames] = await Promise.all([
    injectFaults(cluster, workload, plan).finally(() => stopController.abort()),
    ...courses.flatMap((course) => range(CLIENTS_PER_COURSE).map(() => runClient(course))),
  ]);
  const { journal, client } = workload;
  console.log(
    `${faultNames.length} faults:`,
    countBy(faultNames, (name) => name),
  );
  console.log(
    `${journal.writeCount} acknowledged writes, ${client.retryCount} retries:`,
    journal.writeCountsByKind,
  );
}

async function runFaultTest(cluster: Cluster): Promise<string[]> {
  const [{ url: firstUrl }, { url: secondUrl }] = cluster.servers;
  const server = { url: firstUrl, runtime: cluster.runtime };
  const courses = await Promise.all(range(COURSE_COUNT).map(() => createCourse(server)));
  const workload = new Workload([firstUrl, secondUrl]);
  await runWorkload(cluster, workload, courses);

  await waitForJobs(server);
  await waitForSocketEvent(await createCourse(server), firstUrl, secondUrl);
  await waitForSocketEvent(await createCourse(server), secondUrl, firstUrl);
  return findDataViolations(server, workload.journal);
}

console.log(`FAULT_SEED=${settings.FAULT_SEED}`);
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tuition-faults-'));
// An exit, unlike the default action of a signal, also kills the child processes.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
const cluster = await startCluster(dataDirectory, settings.FILE_VOLUME);
const violations = await withTimeout(
  () => runFaultTest(cluster),
  settings.FAULT_TIMEOUT_MINUTES * 60_000,
).catch((error: unknown) => [`The run did not finish: ${inspect(error)}`]);
violations.push(...findLogViolations(cluster));

if (violations.length > 0) {
  const serverLog = cluster.servers.flatMap(({ serverProcess }) => serverProcess.outputLines).join('\n');
  await writeFile(path.join(dataDirectory, 'servers.log'), serverLog);
  console.error(violations.slice(0, MAX_PRINTED_VIOLATIONS).join('\n'));
  console.error(`FAILED with ${violations.length} violations. The logs and data are in ${dataDirectory}.`);
  process.exit(1);
}
await Promise.all(cluster.replicaSet.nodes.map(({ mongod }) => mongod.stop('SIGKILL')));
await rm(dataDirectory, { recursive: true });
console.log(
  `PASSED in ${Math.round(process.uptime())} s: nothing is lost or doubled, and every total equals its recount.`,
);
process.exit(0);
