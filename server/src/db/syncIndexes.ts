import { createHash } from 'node:crypto';
import { partition } from 'es-toolkit';
import { MongoServerError, type Collection, type Db, type IndexDescription } from 'mongodb';
import type { CollectionDefinition } from './definition';

function formatIndexKey({ key }: Pick<IndexDescription, 'key'>): string {
  return Object.entries(key).flat().join('_');
}

/** The name ends with a hash of the definition, so that a changed definition is a different index. */
function buildIndexName(index: IndexDescription): string {
  const hash = createHash('sha256').update(JSON.stringify(index)).digest('hex');
  return `${formatIndexKey(index)}_${hash.slice(0, 8)}`;
}

function ignoreServerError(codeName: string) {
  return (error: unknown): undefined => {
    if (!(error instanceof MongoServerError) || error.codeName !== codeName) throw error;
  };
}

async function dropIndexes(collection: Collection, indexes: { name?: string }[]): Promise<void> {
  // Another process that is starting may have dropped the index already.
  for (const { name } of indexes)
    if (name) await collection.dropIndex(name).catch(ignoreServerError('IndexNotFound'));
}

async function syncCollectionIndexes(database: Db, definition: CollectionDefinition): Promise<void> {
  const collection = database.collection(definition.name);
  const declared = definition.indexes.map((index) => ({ ...index, name: buildIndexName(index) }));
  const stored = (await collection.indexes().catch(ignoreServerError('NamespaceNotFound'))) ?? [];
  const missing = declared.filter(({ name }) => !stored.some((index) => index.name === name));
  const obsolete = stored.filter(
    ({ name }) => name !== '_id_' && !declared.some((index) => index.name === name),
  );

  // MongoDB refuses most pairs of indexes with one key. The others serve queries until their successors exist.
  const [conflicting, superseded] = partition(obsolete, (index) =>
    missing.map(formatIndexKey).includes(formatIndexKey(index)),
  );
  await dropIndexes(collection, conflicting);
  if (missing.length > 0) await collection.createIndexes(missing);
  else if (stored.length === 0) await database.createCollection(definition.name);
  await dropIndexes(collection, superseded);
}

/** Creates each collection, and gives it exactly the declared indexes. Several processes may run it at once. */
export async function syncIndexes(database: Db, definitions: CollectionDefinition[]): Promise<void> {
  await Promise.all(definitions.map((definition) => syncCollectionIndexes(database, definition)));
}
