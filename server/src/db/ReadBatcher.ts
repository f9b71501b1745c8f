import DataLoader from 'dataloader';
import type { Db, Document } from 'mongodb';

const MAX_READS_PER_COMMAND = 8;

export interface Read {
  collectionName: string;
  pipeline: Document[];
  maxTimeMS: number;
  /** Runs the read as its own command, with the same result as `pipeline`. */
  runCommand: () => Promise<Document[]>;
}

/** Sends the reads that start in the same tick as one command, because a round trip costs more than a small read. */
export type ReadBatcher = DataLoader<Read, Document[]>;

function buildTaggedPipeline({ pipeline }: Read, readIndex: number): Document[] {
  return [...pipeline, { $replaceWith: { readIndex: { $literal: readIndex }, document: '$$ROOT' } }];
}

async function runReads(database: Db, reads: readonly Read[]): Promise<Document[][]> {
  const [firstRead, ...otherReads] = reads as [Read, ...Read[]];
  if (otherReads.length === 0) return [await firstRead.runCommand()];

  const pipeline = [
    ...buildTaggedPipeline(firstRead, 0),
    ...otherReads.map((read, index) => ({
      $unionWith: { coll: read.collectionName, pipeline: buildTaggedPipeline(read, index + 1) },
    })),
  ];
  const rows = await database
    .collection(firstRead.collectionName)
    .aggregate<{ readIndex: number; document: Document }>(pipeline, {
      maxTimeMS: firstRead.maxTimeMS,
      batchSize: 10_000,
    })
    .toArray();
  const results = reads.map((): Document[] => []);
  for (const { readIndex, document } of rows) results[readIndex]?.push(document);
  return results;
}

export function createReadBatcher(database: Db): ReadBatcher {
  return new DataLoader((reads) => runReads(database, reads), {
    cache: false,
    maxBatchSize: MAX_READS_PER_COMMAND,
  });
}
