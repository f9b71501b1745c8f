import { randomBytes } from 'node:crypto';
import { ObjectId, type IndexDescription } from 'mongodb';

export interface BaseDocument {
  _id: string;
}

export interface TenantDocument extends BaseDocument {
  workspaceId: string;
}

export interface CollectionDefinition<Stored extends BaseDocument = BaseDocument> {
  name: string;
  isTenant: boolean;
  indexes: IndexDescription[];
  /** Carries the document type. It is never set. */
  documentType?: Stored;
}

type Index = Omit<IndexDescription, 'key'> & { key: Record<string, 1 | -1> };

/** Defines a collection that belongs to no workspace. */
export function defineGlobalCollection<Stored extends BaseDocument>(
  name: string,
  indexes: Index[],
): CollectionDefinition<Stored> {
  return { name, isTenant: false, indexes };
}

/** Defines a workspace-owned collection. `workspaceId` is prepended to the key of each of `indexes`. */
export function defineTenantCollection<Stored extends TenantDocument>(
  name: string,
  options: { indexes: Index[]; crossWorkspaceIndexes?: Index[] },
): CollectionDefinition<Stored> {
  const scopedIndexes = options.indexes.map((index) => ({ ...index, key: { workspaceId: 1, ...index.key } }));
  return { name, isTenant: true, indexes: [...scopedIndexes, ...(options.crossWorkspaceIndexes ?? [])] };
}

/** Returns a 24-digit hexadecimal id. Ids sort by creation time, to the second. They are not secret. */
export function createId(): string {
  return new ObjectId().toHexString();
}

/** Returns a random id of the same form, which cannot be derived from a neighbouring one. */
export function createRandomId(): string {
  return randomBytes(12).toString('hex');
}

/** Adds the `id` that responses use. The response schema drops every field that it does not name. */
export function addId<Stored extends BaseDocument>(document: Stored): Stored & { id: string } {
  return { ...document, id: document._id };
}

export function indexById<Stored extends BaseDocument>(documents: Stored[]): Map<string, Stored> {
  return new Map(documents.map((document) => [document._id, document]));
}
