import { groupBy } from 'es-toolkit';
import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  type ContentDocument,
  type ContentSummaryDocument,
} from './store';

interface ContentJob extends Omit<Job, 'run'> {
  buildFilter: (now: Date) => Filter<ContentDocument>;
  /** Runs in a transaction, and must change the item so that the filter no longer matches it. */
  processContent: (scope: WorkspaceScope, content: ContentSummaryDocument) => Promise<void>;
}

/** Creates a job that processes each matching item exactly once. */
export function createContentJob({ buildFilter, processContent, ...job }: ContentJob): Job {
  return {
    ...job,
    async run(jobScope) {
      const filter = buildFilter(jobScope.now);
      const candidates = await getUnscopedCollection(jobScope, contentCollection).find(filter, {
        fields: ['workspaceId'],
      });
      const candidatesByWorkspaceId = groupBy(candidates, (candidate) => candidate.workspaceId);
      await runInEachWorkspace(
        jobScope.runtime,
        Object.keys(candidatesByWorkspaceId),
        async (workspaceScope) => {
          for (const { _id } of candidatesByWorkspaceId[workspaceScope.workspace._id] ?? []) {
            await runTransaction(workspaceScope, async (scope) => {
              const content = await getCollection(scope, contentCollection).findOne(
                { ...filter, _id },
                { fields: CONTENT_SUMMARY_FIELDS },
              );
              if (content) await processContent(scope, content);
            });
          }
        },
      );
    },
  };
}
