import type { Page, PageRequest } from '@tuition/core/common';
import { BSON, type Document, type Filter } from 'mongodb';
import * as z from 'zod';
import { createFieldError } from '../errors';
import type { BaseDocument } from './definition';
import type { ScopedCollection } from './ScopedCollection';

const cursorSchema = z.object({ sortValue: z.union([z.string(), z.number(), z.date()]), id: z.string() });

function decodeCursor(cursor: string) {
  try {
    return cursorSchema.parse(BSON.deserialize(Buffer.from(cursor, 'base64url')));
  } catch {
    throw createFieldError('cursor', 'validation.invalid');
  }
}

function buildCursorFilter(cursor: string, sortField: string, direction: 1 | -1): Document {
  const { sortValue, id } = decodeCursor(cursor);
  const [after, atOrAfter] = direction === 1 ? ['$gt', '$gte'] : ['$lt', '$lte'];
  // The plain range gives the index scan its start. The `$or` then skips the ties that were already returned.
  return {
    [sortField]: { [atOrAfter]: sortValue },
    $or: [{ [sortField]: { [after]: sortValue } }, { _id: { [after]: id } }],
  };
}

interface PageQuery<Stored, Field> {
  filter: Filter<Stored>;
  /** A non-null field. Ties are ordered by `_id`, so the index must end with this field and `_id`. */
  sortField: keyof Stored & string;
  direction: 1 | -1;
  fields?: readonly Field[];
}

/** Builds the read of one page and of one more document, which shows whether another page follows. */
export function buildPageRead<Stored>(
  { filter, sortField, direction }: Omit<PageQuery<Stored, never>, 'fields'>,
  { cursor, limit }: PageRequest,
) {
  return {
    filter: cursor
      ? ({ $and: [filter, buildCursorFilter(cursor, sortField, direction)] } as Filter<Stored>)
      : filter,
    sort: { [sortField]: direction, _id: direction },
    limit: limit + 1,
  };
}

/** Converts the documents of a `buildPageRead` read to a page of at most `limit` items. */
export function toPage<Item extends BaseDocument>(
  documents: Item[],
  sortField: keyof Item,
  limit: number,
): Page<Item> {
  const items = documents.slice(0, limit);
  const lastItem = items.at(-1);
  if (!lastItem || documents.length <= limit) return { items, nextCursor: null };
  const nextCursor = BSON.serialize({ sortValue: lastItem[sortField], id: lastItem._id });
  return { items, nextCursor: Buffer.from(nextCursor).toString('base64url') };
}

/** Reads one page by keyset, so a page costs the same wherever it lies in the list. */
export async function findPage<
  Stored extends BaseDocument,
  ScopeKey extends string,
  Field extends keyof Stored = keyof Stored,
>(
  collection: ScopedCollection<Stored, ScopeKey>,
  query: PageQuery<NoInfer<Stored>, Field>,
  request: PageRequest,
): Promise<Page<Pick<Stored, NoInfer<Field> | '_id'>>> {
  const { fields, sortField } = query;
  const { filter, ...options } = buildPageRead<Stored>(query, request);
  const documents = await collection.find<keyof Stored>(filter, {
    ...options,
    fields: fields && [...fields, sortField],
  });
  return toPage(documents, sortField, request.limit);
}

export function mapPage<Item, Result>(page: Page<Item>, mapItem: (item: Item) => Result): Page<Result> {
  return { items: page.items.map(mapItem), nextCursor: page.nextCursor };
}
