import type { Router } from 'express';
import type { CollectionDefinition } from './db';
import type { Sheet } from './documents/spreadsheet';
import type { Job } from './jobs/job';
import type { EventListeners, Runtime, Scope, WorkspaceScope } from './scope';

/** A login, and the Students of one workspace that are linked to it. */
export interface Person {
  userId: string;
  studentIds: string[];
}

/** What a feature adds to the server besides its API routes. */
export interface ServerFeature {
  collections?: CollectionDefinition[];
  jobs?: Job[];
  listeners?: EventListeners;
  /** Routes outside the JSON contract: uploads, webhooks and public pages. Each checks its own access. */
  createHttpRouter?: (runtime: Runtime) => Router;
  registerSocketHandlers?: (runtime: Runtime) => void;

  /** The feature's sheets in the owner's full export. Large `rows` should be async generators. */
  listExportSheets?: (scope: WorkspaceScope) => Sheet[];
  /** What the feature holds about a person, for "Download my data", keyed by a name for each kind of record. */
  exportPerson?: (scope: WorkspaceScope, person: Person) => Promise<Record<string, unknown[]>>;

  // The erasure hooks run in a job, outside a transaction. They must be idempotent.
  /** Erases a deleted account's uploads and posts in one workspace. Totals stay, under the anonymised Student. */
  erasePerson?: (scope: WorkspaceScope, person: Person) => Promise<void>;
  /** Erases what the feature holds about a deleted account outside any workspace. */
  eraseUser?: (scope: Scope, userId: string) => Promise<void>;
  /** Erases what a deleted workspace has outside its tenant collections, which are emptied afterwards. */
  eraseWorkspace?: (scope: WorkspaceScope) => Promise<void>;
}
