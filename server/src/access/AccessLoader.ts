import DataLoader from 'dataloader';
import { compact, uniq } from 'es-toolkit';
import { defineTenantCollection, type TenantDocument } from '../db';
import type { Runtime, Scope } from '../scope';
import { createScope, findWithWorkspace, getUnscopedCollection } from './crossWorkspace';
import {
  BATCH_COLLECTION_NAME,
  enrolmentCollection,
  memberCollection,
  sessionCollection,
  workspaceCollection,
  type EnrolmentDocument,
  type LinkedEnrolment,
  type MemberDocument,
  type SessionDocument,
  type WorkspaceDocument,
} from './store';

const MAX_QUERIES_PER_COMMAND = 64;

const batchCollection = defineTenantCollection(BATCH_COLLECTION_NAME, { indexes: [] });

interface AccessQuery {
  sessionId: string;
  userId: string;
  workspaceId?: string;
  batchId?: string | null;
  includesMember?: boolean;
  includesEnrolments?: boolean;
  includesLinkedEnrolments?: boolean;
}

/** Concurrent requests may share these documents, so they must not be mutated. */
interface AccessRecords {
  session: Pick<SessionDocument, 'isRestricted'> | undefined;
  workspace: WorkspaceDocument | undefined;
  /** It may belong to another workspace. */
  batch: TenantDocument | undefined;
  member: MemberDocument | undefined;
  /** The user's enrolments in the workspace. */
  enrolments: EnrolmentDocument[];
  /** The user's enrolments in every workspace. */
  linkedEnrolments: LinkedEnrolment[];
}

/**
 * Reads what the guard needs, in one command for all the requests of a turn of the event loop. Nothing is
 * cached: each read starts after its request has arrived.
 */
export type AccessLoader = DataLoader<AccessQuery, AccessRecords>;

function buildIdFilter(queries: readonly AccessQuery[], field: keyof AccessQuery & `${string}Id`) {
  const ids = uniq(compact(queries.map((query) => query[field])));
  // MongoDB skips query planning for an equality on `_id`, but not for a list of one id.
  return ids.length === 1 ? ids[0] : { $in: ids };
}

/** Also matches one query's user in another query's workspace. `isOwnTie` selects the exact pairs. */
function buildTieFilter(queries: AccessQuery[]) {
  return { userId: buildIdFilter(queries, 'userId'), workspaceId: buildIdFilter(queries, 'workspaceId') };
}

function isOwnTie(query: AccessQuery, tie: MemberDocument | EnrolmentDocument): boolean {
  return tie.userId === query.userId && tie.workspaceId === query.workspaceId;
}

async function findLinkedEnrolments(scope: Scope, queries: AccessQuery[]): Promise<LinkedEnrolment[]> {
  if (queries.length === 0) return [];
  return findWithWorkspace(scope, enrolmentCollection, { userId: buildIdFilter(queries, 'userId') });
}

async function readAccessRecords(
  runtime: Runtime,
  queries: readonly AccessQuery[],
): Promise<AccessRecords[]> {
  const scope = createScope(runtime);
  const [sessions, workspaces, batches, members, enrolments, linkedEnrolments] = await Promise.all([
    getUnscopedCollection(scope, sessionCollection).find({ _id: buildIdFilter(queries, 'sessionId') }),
    getUnscopedCollection(scope, workspaceCollection).find({ _id: buildIdFilter(queries, 'workspaceId') }),
    getUnscopedCollection(scope, batchCollection).find({ _id: buildIdFilter(queries, 'batchId') }),
    getUnscopedCollection(scope, memberCollection).find(
      buildTieFilter(queries.filter((query) => query.includesMember)),
    ),
    getUnscopedCollection(scope, enrolmentCollection).find(
      buildTieFilter(queries.filter((query) => query.includesEnrolments)),
    ),
    findLinkedEnrolments(
      scope,
      queries.filter((query) => query.includesLinkedEnrolments),
    ),
  ]);
  return queries.map((query) => ({
    session: sessions.find(({ _id }) => _id === query.sessionId),
    workspace: workspaces.find(({ _id }) => _id === query.workspaceId),
    batch: batches.find(({ _id }) => _id === query.batchId),
    member: query.includesMember ? members.find((member) => isOwnTie(query, member)) : undefined,
    enrolments: query.includesEnrolments ? enrolments.filter((enrolment) => isOwnTie(query, enrolment)) : [],
    linkedEnrolments: linkedEnrolments.filter(({ userId }) => userId === query.userId),
  }));
}

export function createAccessLoader(getRuntime: () => Runtime): AccessLoader {
  return new DataLoader((queries) => readAccessRecords(getRuntime(), queries), {
    cache: false,
    maxBatchSize: MAX_QUERIES_PER_COMMAND,
    batchScheduleFn: setImmediate,
  });
}
