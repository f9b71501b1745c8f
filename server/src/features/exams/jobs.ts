import { chunk, groupBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { releaseResults } from './manageResults';
import { markAttempts } from './markAttempts';
import { attemptCollection, examCollection } from './store';

/** Short transactions let requests be served while a large batch is marked. */
const ATTEMPTS_PER_TRANSACTION = 50;

async function markInChunks(
  workspaceScope: WorkspaceScope,
  contentId: string,
  attemptIds: string[],
): Promise<void> {
  for (const ids of chunk(attemptIds, ATTEMPTS_PER_TRANSACTION)) {
    await runTransaction(workspaceScope, async (scope) => {
      const exam = await getCollection(scope, examCollection).findOne({ _id: contentId });
      // An attempt that started while its exam was being removed has no exam.
      if (exam) await markAttempts(scope, exam, { _id: { $in: ids } });
      else await getCollection(scope, attemptCollection).deleteMany({ contentId });
    });
  }
}

/** Marks submitted attempts, and those whose time ran out, whether or not the student's device is running. */
export const markFinishedAttemptsJob: Job = {
  name: 'mark-finished-attempts',
  intervalSeconds: 10,
  async run(jobScope) {
    const attempts = await getUnscopedCollection(jobScope, attemptCollection).find(
      { isMarked: false, endsAt: { $lte: jobScope.now } },
      { fields: ['workspaceId', 'contentId'] },
    );
    const attemptsByWorkspaceId = groupBy(attempts, ({ workspaceId }) => workspaceId);
    await runInEachWorkspace(jobScope.runtime, Object.keys(attemptsByWorkspaceId), async (scope) => {
      const groups = groupBy(attemptsByWorkspaceId[scope.workspace._id] ?? [], ({ contentId }) => contentId);
      for (const [contentId, group] of Object.entries(groups))
        await markInChunks(
          scope,
          contentId,
          group.map(({ _id }) => _id),
        );
    });
  },
};

export const releaseClosedExamsJob: Job = {
  name: 'release-closed-exams',
  intervalSeconds: 30,
  async run(jobScope) {
    const filter = { releasesAtClose: true, releasedAt: null, closesAt: { $lte: jobScope.now } };
    const candidates = await getUnscopedCollection(jobScope, examCollection).find(filter, {
      fields: ['workspaceId'],
    });
    await runInEachWorkspace(
      jobScope.runtime,
      candidates.map(({ workspaceId }) => workspaceId),
      async (workspaceScope) => {
        for (const { _id } of candidates.filter(
          ({ workspaceId }) => workspaceId === workspaceScope.workspace._id,
        )) {
          await runTransaction(workspaceScope, async (scope) => {
            const exam = await getCollection(scope, examCollection).findOne({ ...filter, _id });
            if (exam) await releaseResults(scope, exam);
          });
        }
      },
    );
  },
};
