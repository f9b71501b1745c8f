import type { PageRequest } from '@tuition/core/common';
import { compact, mapValues } from 'es-toolkit';
import type { Document, Filter } from 'mongodb';
import { indexById, type BaseDocument, type CollectionDefinition } from './definition';
import { buildPageRead, toPage } from './findPage';
import type { ScopedCollection, SortOrder } from './ScopedCollection';

/** Selects `fields` of the documents of `from` whose `foreignField` equals the `localField` of some row. */
interface Join {
  from: CollectionDefinition;
  localField: string;
  /** Defaults to `_id`. Any other field needs `workspaceId` in `filter`, because a join is not scoped. */
  foreignField?: string;
  filter?: Document;
  fields: readonly string[];
}

interface JoinedQuery<Stored, Field, Joins> {
  filter: Filter<Stored>;
  fields: readonly Field[];
  joins: Joins;
}

type JoinedDocument<Source extends Join, Stored = NonNullable<Source['from']['documentType']>> = Pick<
  Stored,
  Source['fields'][number] & keyof Stored
> &
  BaseDocument;

/** The documents of each join, keyed by `_id`. */
type JoinResults<Joins extends Record<string, Join>> = {
  [Name in keyof Joins]: Map<string, JoinedDocument<Joins[Name]>>;
};

export function buildProjectStage(fields: readonly string[]): Document {
  return { $project: Object.fromEntries(fields.map((field) => [field, 1])) };
}

function buildLookupStage(as: string, { from, localField, foreignField = '_id', filter, fields }: Join) {
  const pipeline = compact([filter && { $match: filter }, buildProjectStage(fields)]);
  return { $lookup: { as, from: from.name, localField: `rows.${localField}`, foreignField, pipeline } };
}

/**
 * Reads rows, and the documents that they refer to, in one round trip. The result is one database document,
 * so it must stay below 16 MB.
 */
export async function findJoined<
  Stored extends BaseDocument,
  ScopeKey extends string,
  Field extends keyof Stored & string,
  const Joins extends Record<string, Join>,
>(
  collection: ScopedCollection<Stored, ScopeKey>,
  query: JoinedQuery<NoInfer<Stored>, Field, Joins> & { sort?: SortOrder; limit?: number },
) {
  type Result = { rows: Pick<Stored, Field | '_id'>[] } & Record<keyof Joins, BaseDocument[]>;
  const [result] = await collection.aggregate<Result>(
    compact([
      { $match: query.filter },
      query.sort && { $sort: query.sort },
      query.limit && { $limit: query.limit },
      buildProjectStage(query.fields),
      // Grouping first makes each join one index scan instead of one subquery per row.
      { $group: { _id: null, rows: { $push: '$$ROOT' } } },
      ...Object.entries(query.joins).map(([name, join]) => buildLookupStage(name, join)),
    ]),
  );
  const joined = mapValues(query.joins, (_join, name) => indexById(result?.[name] ?? []));
  return { rows: result?.rows ?? [], joined: joined as JoinResults<Joins> };
}

/** As `findPage`, with the joins of `findJoined`. */
export async function findJoinedPage<
  Stored extends BaseDocument,
  ScopeKey extends string,
  Field extends keyof Stored & string,
  const Joins extends Record<string, Join>,
>(
  collection: ScopedCollection<Stored, ScopeKey>,
  query: JoinedQuery<NoInfer<Stored>, Field, Joins> & { sortField: NoInfer<Field>; direction: 1 | -1 },
  request: PageRequest,
) {
  const { rows, joined } = await findJoined(collection, {
    ...query,
    ...buildPageRead<Stored>(query, request),
  });
  return { page: toPage(rows, query.sortField, request.limit), joined };
}
