import { createApiClient } from '../../dev/support/apiClient';
import { getStoredCollection } from '../../dev/support/classroom';
import type { RunningServer } from '../../dev/support/users';
import { waitUntil } from '../../dev/support/waitUntil';
import { connectSocket } from '../../dev/testing/connectSocket';
import { attemptCollection } from '../../server/src/features/exams/store';
import { notificationDispatchCollection } from '../../server/src/features/notifications/store';
import type { Cluster } from '../cluster/startCluster';
import type { Course } from '../workload/Workload';

const UNEXPECTED_LOG_MESSAGES = ['Request failed', 'Uncaught exception'];

/** Rejects unless the servers' schedulers deliver every notification and mark every submitted test. */
export function waitForJobs(server: RunningServer): Promise<void> {
  return waitUntil('the jobs have no backlog', async () => {
    const dispatchCount = await getStoredCollection(server, notificationDispatchCollection).countDocuments(
      {},
    );
    const unmarkedCount = await getStoredCollection(server, attemptCollection).countDocuments({
      isMarked: false,
      endsAt: { $lte: new Date() },
    });
    return dispatchCount + unmarkedCount === 0;
  });
}

/** Rejects unless a write through `writerUrl` reaches a socket that is connected to `listenerUrl`. */
export async function waitForSocketEvent(
  course: Course,
  writerUrl: string,
  listenerUrl: string,
): Promise<void> {
  const { token } = course.owner;
  const socket = await connectSocket(listenerUrl, { token });
  const changedResources: string[] = [];
  socket.on('changed', (resources: string[]) => changedResources.push(...resources));
  await createApiClient(writerUrl, token).content.create({
    ...course.params,
    type: 'assignment',
    title: 'Revision',
  });
  await waitUntil(`an event from ${writerUrl} reaches ${listenerUrl}`, () =>
    changedResources.includes('content'),
  );
  socket.close();
}

/** Lists the crashes, and the 500 responses, including those that no client was still waiting for. */
export function findLogViolations({ servers }: Cluster): string[] {
  return servers
    .flatMap(({ serverProcess }) => serverProcess.outputLines)
    .filter((line) => UNEXPECTED_LOG_MESSAGES.some((message) => line.includes(`"msg":"${message}"`)));
}
