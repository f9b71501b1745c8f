import type { Filter } from 'mongodb';
import { getUnscopedCollection } from '../access/crossWorkspace';
import type { BaseDocument, CollectionDefinition } from '../db';
import { createUnavailableError } from '../errors';
import type { Scope } from '../scope';

/**
 * Call it before acknowledging a retry on the evidence of a read. The primary also returns writes that no
 * secondary has yet, which a failover rolls back. An update waits for a majority, even when it changes nothing.
 * Throws a 503 error when no document matches `filter` any longer.
 */
export async function confirmDurability<Stored extends BaseDocument>(
  scope: Scope,
  definition: CollectionDefinition<Stored>,
  filter: Filter<NoInfer<Stored>>,
): Promise<void> {
  const { matchedCount } = await getUnscopedCollection(scope, definition).updateOne(filter, [
    { $set: { _id: '$_id' } },
  ]);
  if (matchedCount === 0) throw createUnavailableError();
}
