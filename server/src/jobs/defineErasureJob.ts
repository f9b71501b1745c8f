import { subMinutes } from 'date-fns/subMinutes';
import type { Filter } from 'mongodb';
import { getUnscopedCollection } from '../access/crossWorkspace';
import type { BaseDocument, CollectionDefinition } from '../db';
import type { Scope } from '../scope';
import type { Job } from './job';

/** Longer than any request's deadline, so that no write that was admitted before the deletion lands afterwards. */
const ERASURE_DELAY_MINUTES = 10;

/**
 * Defines a job that calls `eraseData` for each document with a `deletedAt`, and then deletes the document.
 * After a failure the document stays, so the next run tries again.
 */
export function defineErasureJob<Stored extends BaseDocument & { deletedAt?: Date }>(
  name: string,
  definition: CollectionDefinition<Stored>,
  eraseData: (scope: Scope, document: Stored) => Promise<void>,
): Job {
  return {
    name,
    intervalSeconds: 300,
    async run(scope) {
      const collection = getUnscopedCollection(scope, definition);
      const dueFilter = {
        deletedAt: { $lte: subMinutes(scope.now, ERASURE_DELAY_MINUTES) },
      } as Filter<Stored>;
      const failures: unknown[] = [];
      for (const document of await collection.find(dueFilter)) {
        try {
          await eraseData(scope, document as Stored);
          await collection.deleteOne({ _id: document._id } as Filter<Stored>);
        } catch (error) {
          failures.push(error);
        }
      }
      if (failures.length > 0)
        throw new AggregateError(failures, `Job ${name} failed for ${failures.length} documents`);
    },
  };
}
