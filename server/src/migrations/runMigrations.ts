import type { ClientSession, Db, Document } from 'mongodb';
import { SetupError } from '../settings';

const DOCUMENTS_PER_TRANSACTION = 500;
const PROGRESS_COLLECTION_NAME = 'migrations';

type StoredDocument = Document & { _id: string };

/** A change to the stored shape of one collection. */
export interface Migration {
  /** Greater than the version of every earlier migration. */
  version: number;
  collectionName: string;
  /** Receives the collection in batches. Every operation must use `session`, which is in a transaction. */
  migrateDocuments: (documents: StoredDocument[], database: Db, session: ClientSession) => Promise<void>;
}

/** `_id` is the migration's version. */
interface ProgressDocument {
  _id: number;
  batchCount: number;
  lastDocumentId?: string;
  isComplete?: boolean;
}

function getProgressCollection(database: Db) {
  return database.collection<ProgressDocument>(PROGRESS_COLLECTION_NAME);
}

/** Returns true once the migration is complete. */
async function migrateNextBatch(
  database: Db,
  migration: Migration,
  session: ClientSession,
): Promise<boolean> {
  // Written first, so that the transactions of two processes conflict before either does any work.
  const progress = await getProgressCollection(database).findOneAndUpdate(
    { _id: migration.version },
    { $inc: { batchCount: 1 } },
    { session },
  );
  if (progress?.isComplete) return true;

  const documents = await database
    .collection<StoredDocument>(migration.collectionName)
    .find({ _id: { $gt: progress?.lastDocumentId ?? '' } }, { session })
    .sort({ _id: 1 })
    .limit(DOCUMENTS_PER_TRANSACTION)
    .toArray();
  if (documents.length > 0) await migration.migrateDocuments(documents, database, session);

  const isComplete = documents.length < DOCUMENTS_PER_TRANSACTION;
  await getProgressCollection(database).updateOne(
    { _id: migration.version },
    { $set: { lastDocumentId: documents.at(-1)?._id, isComplete } },
    { session },
  );
  return isComplete;
}

/**
 * Applies the pending `migrations` in order. Each batch commits together with its progress, so a document is
 * migrated once, even when several processes start together or one is killed.
 */
export async function runMigrations(database: Db, migrations: Migration[]): Promise<void> {
  const storedProgress = await getProgressCollection(database).find().toArray();
  const unknown = storedProgress.find(({ _id }) => !migrations.some(({ version }) => version === _id));
  if (unknown) {
    throw new SetupError(
      `The database has migration ${unknown._id}, which this release does not know. ` +
        'Run the newer release, or restore a backup from before the upgrade.',
    );
  }

  for (const migration of migrations) {
    if (storedProgress.some(({ _id, isComplete }) => _id === migration.version && isComplete)) continue;
    await getProgressCollection(database).updateOne(
      { _id: migration.version },
      { $setOnInsert: { batchCount: 0 } },
      { upsert: true },
    );
    await database.client.withSession(async (session) => {
      let isComplete = false;
      while (!isComplete)
        isComplete = await session.withTransaction(() => migrateNextBatch(database, migration, session));
    });
  }
}
