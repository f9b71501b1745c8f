import { compact, mapValues } from 'es-toolkit';
import type {
  ClientSession,
  Collection,
  Document,
  Filter,
  OptionalUnlessRequiredId,
  UpdateFilter,
  UpdateResult,
} from 'mongodb';
import { createNotFoundError, createUnavailableError } from '../errors';
import type { BaseDocument } from './definition';
import type { ReadBatcher } from './ReadBatcher';

export type SortOrder = Record<string, 1 | -1>;

export interface ReadOptions<Field> {
  /** The fields to read. `_id` is always included. All fields are read by default. */
  fields?: readonly Field[];
  sort?: SortOrder;
  limit?: number;
}

type Update<Stored> = UpdateFilter<Stored> | Document[];

/** The documents that a transaction inserts just before it commits, keyed by collection name. */
export type DeferredInserts = Map<string, BaseDocument[]>;

interface WriteOptions {
  upsert?: boolean;
  /** Outside a transaction, false skips the wait for a majority. A failover may then undo the write. */
  isDurable?: boolean;
}

interface Execution {
  deadline: number;
  readBatcher: ReadBatcher;
  transaction?: { session: ClientSession; deferredInserts: DeferredInserts };
}

/** True when a field of `filter` must be in an empty list, so that no document can match. */
function hasEmptyInList(filter: Document): boolean {
  return Object.values(filter).some((condition?: { $in?: unknown[] } | null) => condition?.$in?.length === 0);
}

/**
 * A collection whose every operation carries the scope's filter, transaction and deadline.
 * `ScopeKey` names the fields that the scope supplies on insert.
 */
export class ScopedCollection<Stored extends BaseDocument, ScopeKey extends string = never> {
  constructor(
    private readonly collection: Collection<Stored>,
    private readonly scopeFields: Record<ScopeKey, string>,
    private readonly execution: Execution,
  ) {}

  private getOptions() {
    const remainingMs = Math.ceil(this.execution.deadline - performance.now());
    if (remainingMs <= 0) throw createUnavailableError();
    return { session: this.execution.transaction?.session, maxTimeMS: remainingMs };
  }

  private getWriteOptions({ upsert, isDurable = true }: WriteOptions) {
    return { ...this.getOptions(), upsert, ...(!isDurable && { writeConcern: { w: 1 } }) };
  }

  private getReadOptions({ fields, sort, limit }: ReadOptions<keyof Stored>) {
    const projection = fields && Object.fromEntries(['_id', ...fields].map((field) => [field, 1]));
    return { ...this.getOptions(), projection, sort, limit };
  }

  private scopeFilter(filter: Filter<Stored>): Filter<Stored> {
    return { ...filter, ...this.scopeFields };
  }

  private scopeDocument(document: Omit<Stored, ScopeKey>) {
    return { ...document, ...this.scopeFields } as unknown as OptionalUnlessRequiredId<Stored>;
  }

  private buildReadPipeline(filter: Filter<Stored>, options: ReadOptions<keyof Stored>): Document[] {
    const { projection, sort, limit } = this.getReadOptions(options);
    return compact([
      { $match: this.scopeFilter(filter) },
      sort && { $sort: sort },
      limit && { $limit: limit },
      projection && { $project: projection },
    ]);
  }

  /** Outside a transaction, a read shares its round trip with the scope's parallel reads. */
  private runRead<Result extends Document>(
    pipeline: Document[],
    runCommand: () => Promise<Result[]>,
  ): Promise<Result[]> {
    const { session, maxTimeMS } = this.getOptions();
    if (session) return runCommand();
    const read = { collectionName: this.collection.collectionName, pipeline, maxTimeMS, runCommand };
    return this.execution.readBatcher.load(read) as Promise<Result[]>;
  }

  private runPipeline<Result extends Document>(pipeline: Document[]): Promise<Result[]> {
    const options = { ...this.getOptions(), batchSize: 10_000 };
    return this.runRead(pipeline, () => this.collection.aggregate<Result>(pipeline, options).toArray());
  }

  async find<Field extends keyof Stored = keyof Stored>(
    filter: Filter<Stored>,
    options: ReadOptions<Field> = {},
  ): Promise<Pick<Stored, NoInfer<Field> | '_id'>[]> {
    if (hasEmptyInList(filter)) return [];
    // A batch size above the limit returns the whole result in one round trip.
    const batchSize = (options.limit ?? 10_000) + 1;
    return this.runRead(this.buildReadPipeline(filter, options), () =>
      this.collection
        .find<Stored>(this.scopeFilter(filter), { ...this.getReadOptions(options), batchSize })
        .toArray(),
    );
  }

  /** Streams a result that may be too large to hold in memory. */
  iterate<Field extends keyof Stored = keyof Stored>(
    filter: Filter<Stored>,
    options: ReadOptions<Field> = {},
  ): AsyncIterable<Pick<Stored, NoInfer<Field> | '_id'>> {
    return this.collection.find<Stored>(this.scopeFilter(filter), {
      ...this.getReadOptions(options),
      batchSize: 1_000,
    });
  }

  async findOne<Field extends keyof Stored = keyof Stored>(
    filter: Filter<Stored>,
    options: Omit<ReadOptions<Field>, 'limit'> = {},
  ): Promise<Pick<Stored, NoInfer<Field> | '_id'> | null> {
    const [document] = await this.find(filter, { ...options, limit: 1 });
    return document ?? null;
  }

  /** Throws a 404 error when no document matches. */
  async findOneOrThrow<Field extends keyof Stored = keyof Stored>(
    filter: Filter<Stored>,
    options: Omit<ReadOptions<Field>, 'limit'> = {},
  ): Promise<Pick<Stored, NoInfer<Field> | '_id'>> {
    const document = await this.findOne(filter, options);
    if (!document) throw createNotFoundError();
    return document;
  }

  async countDocuments(filter: Filter<Stored>, options: { limit?: number } = {}): Promise<number> {
    const [result] = await this.runPipeline<{ count: number }>([
      ...this.buildReadPipeline(filter, options),
      { $count: 'count' },
    ]);
    return result?.count ?? 0;
  }

  /**
   * Only the input is scoped. A `$lookup` or `$unionWith` stage must match `workspaceId` itself.
   * `indexKey`, as it was declared, forces that index. Such a read is a command of its own.
   */
  async aggregate<Result extends Document>(
    pipeline: Document[],
    { indexKey }: { indexKey?: SortOrder } = {},
  ): Promise<Result[]> {
    const scopedPipeline = [{ $match: this.scopeFields }, ...pipeline];
    if (!indexKey) return this.runPipeline(scopedPipeline);
    const hint = { ...mapValues(this.scopeFields, () => 1), ...indexKey };
    return this.collection
      .aggregate<Result>(scopedPipeline, { ...this.getOptions(), batchSize: 10_000, hint })
      .toArray();
  }

  async insertOne(document: Omit<Stored, ScopeKey>): Promise<void> {
    await this.collection.insertOne(this.scopeDocument(document), this.getOptions());
  }

  async insertMany(documents: Omit<Stored, ScopeKey>[]): Promise<void> {
    const [firstDocument] = documents;
    if (!firstDocument) return;
    // The driver's bulk machinery costs more than a small write.
    if (documents.length === 1) return this.insertOne(firstDocument);
    await this.collection.insertMany(
      documents.map((document) => this.scopeDocument(document)),
      this.getOptions(),
    );
  }

  /** As `insertMany`. A transaction sends all of these as one command before it commits, and cannot read them. */
  async insertDeferred(documents: Omit<Stored, ScopeKey>[]): Promise<void> {
    const deferredInserts = this.execution.transaction?.deferredInserts;
    if (!deferredInserts) return this.insertMany(documents);
    const name = this.collection.collectionName;
    const scopedDocuments = documents.map((document) => this.scopeDocument(document) as Stored);
    deferredInserts.set(name, [...(deferredInserts.get(name) ?? []), ...scopedDocuments]);
  }

  async updateOne(
    filter: Filter<Stored>,
    update: Update<Stored>,
    options: WriteOptions = {},
  ): Promise<UpdateResult<Stored>> {
    return this.collection.updateOne(this.scopeFilter(filter), update, this.getWriteOptions(options));
  }

  async updateMany(filter: Filter<Stored>, update: Update<Stored>): Promise<UpdateResult<Stored>> {
    return this.collection.updateMany(this.scopeFilter(filter), update, this.getOptions());
  }

  /** Applies several single-document updates in one round trip. */
  async bulkUpdate(
    updates: { filter: Filter<Stored>; update: Update<Stored>; upsert?: boolean }[],
  ): Promise<void> {
    const [first] = updates;
    if (!first) return;
    if (updates.length === 1) {
      await this.updateOne(first.filter, first.update, { upsert: first.upsert });
      return;
    }
    const operations = updates.map((update) => ({
      updateOne: { ...update, filter: this.scopeFilter(update.filter) },
    }));
    await this.collection.bulkWrite(operations, this.getOptions());
  }

  /** Returns the document, by default as it is after the update, or null when none matched. */
  async findOneAndUpdate(
    filter: Filter<Stored>,
    update: Update<Stored>,
    options: WriteOptions & { sort?: SortOrder; returnDocument?: 'before' | 'after' } = {},
  ): Promise<Stored | null> {
    const { sort, returnDocument = 'after' } = options;
    const updateOptions = { ...this.getWriteOptions(options), sort, returnDocument };
    return (await this.collection.findOneAndUpdate(
      this.scopeFilter(filter),
      update,
      updateOptions,
    )) as Stored | null;
  }

  /** Updates documents by id and returns them as they are afterwards, in one round trip when there is only one. */
  async updateAndRead(updates: { id: string; update: Update<Stored> }[]): Promise<Stored[]> {
    const operations = updates.map(({ id, update }) => ({ filter: { _id: id } as Filter<Stored>, update }));
    const [first] = operations;
    if (first && operations.length === 1)
      return compact([await this.findOneAndUpdate(first.filter, first.update)]);
    await this.bulkUpdate(operations);
    return (await this.find({ _id: { $in: updates.map(({ id }) => id) } } as Filter<Stored>)) as Stored[];
  }

  /** Returns the number of deleted documents. */
  async deleteOne(filter: Filter<Stored>): Promise<number> {
    return (await this.collection.deleteOne(this.scopeFilter(filter), this.getOptions())).deletedCount;
  }

  /** Returns the number of deleted documents. */
  async deleteMany(filter: Filter<Stored>): Promise<number> {
    if (hasEmptyInList(filter)) return 0;
    return (await this.collection.deleteMany(this.scopeFilter(filter), this.getOptions())).deletedCount;
  }
}
