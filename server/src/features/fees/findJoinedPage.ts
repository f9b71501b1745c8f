import type { PageRequest } from '@tuition/core/common';
import { mapValues } from 'es-toolkit';
import type { Document, Filter } from 'mongodb';
import { getCollection } from '../../access';
import {
  buildPageRead,
  indexById,
  toPage,
  type BaseDocument,
  type CollectionDefinition,
  type TenantDocument,
} from '../../db';
import type { WorkspaceScope } from '../../scope';

/** Selects `fields` of the documents of `from` whose `_id` some row of the page has in `idField`. */
interface Join {
  from: CollectionDefinition;
  idField: string;
  fields: readonly string[];
}

interface JoinedPageQuery<Stored, Field, Joins> {
  filter: Filter<Stored>;
  sortField: NoInfer<Field>;
  direction: 1 | -1;
  fields: readonly Field[];
  joins: Joins;
}

type JoinedDocument<Source extends Join, Stored = NonNullable<Source['from']['documentType']>> = Pick<
  Stored,
  Source['fields'][number] & keyof Stored
> &
  BaseDocument;
type JoinResults<Joins extends Record<string, Join>> = {
  [Name in keyof Joins]: Map<string, JoinedDocument<Joins[Name]>>;
};

function buildProjection(fields: readonly string[]): Document {
  return { $project: Object.fromEntries(fields.map((field) => [field, 1])) };
}

/** As `findPage`, and reads the documents that the rows refer to in the same round trip. */
export async function findJoinedPage<
  Stored extends TenantDocument,
  Field extends keyof Stored & string,
  const Joins extends Record<string, Join>,
>(
  scope: WorkspaceScope,
  definition: CollectionDefinition<Stored>,
  query: JoinedPageQuery<NoInfer<Stored>, Field, Joins>,
  request: PageRequest,
) {
  type Row = Pick<Stored, Field | '_id'>;
  const { filter, sort, limit } = buildPageRead<Stored>(query, request);
  const [result] = await getCollection(scope, definition).aggregate<
    { rows: Row[] } & Record<keyof Joins, BaseDocument[]>
  >([
    { $match: filter },
    { $sort: sort },
    { $limit: limit },
    buildProjection(query.fields),
    { $group: { _id: null, rows: { $push: '$$ROOT' } } },
    ...Object.entries(query.joins).map(([as, { from, idField, fields }]) => ({
      $lookup: {
        as,
        from: from.name,
        localField: `rows.${idField}`,
        foreignField: '_id',
        pipeline: [buildProjection(fields)],
      },
    })),
  ]);
  const joined = mapValues(query.joins, (_join, name) => indexById(result?.[name] ?? []));
  return {
    page: toPage(result?.rows ?? [], query.sortField, request.limit),
    ...(joined as JoinResults<Joins>),
  };
}
