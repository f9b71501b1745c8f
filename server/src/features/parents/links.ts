import { getCollection } from '../../access';
import { buildLinkToken, openLink } from '../../access/linkTokens';
import { createId } from '../../db';
import type { Scope, WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { recordActivity } from '../activity';
import { studentCollection, type StudentDocument } from '../students';
import { parentLinkCollection } from './store';

/** A request that came through a valid parents' link. */
export interface ParentVisit {
  scope: WorkspaceScope;
  student: StudentDocument;
  /** The path of the student's page, which includes the token. */
  pagePath: string;
}

function buildPagePath(scope: Scope, linkId: string): string {
  return `/parents/${buildLinkToken(scope, parentLinkCollection.name, linkId)}`;
}

export function getStudent(scope: WorkspaceScope, studentId: string): Promise<StudentDocument> {
  return getCollection(scope, studentCollection).findOneOrThrow({ _id: studentId });
}

export async function findLinkUrl(scope: WorkspaceScope, studentId: string): Promise<string | null> {
  const link = await getCollection(scope, parentLinkCollection).findOne({ studentId });
  return link && scope.runtime.settings.publicUrl + buildPagePath(scope, link._id);
}

export function createLink(workspaceScope: WorkspaceScope, studentId: string): Promise<string> {
  return runTransaction(workspaceScope, async (scope) => {
    const existingUrl = await findLinkUrl(scope, studentId);
    if (existingUrl) return existingUrl;
    await getStudent(scope, studentId);
    const linkId = createId();
    await getCollection(scope, parentLinkCollection).insertOne({ _id: linkId, studentId });
    await recordActivity(scope, [
      { category: 'students', studentId, message: { key: 'parents.activity.linkCreated' } },
    ]);
    return scope.runtime.settings.publicUrl + buildPagePath(scope, linkId);
  });
}

export async function revokeLink(scope: WorkspaceScope, studentId: string): Promise<void> {
  await getStudent(scope, studentId);
  if ((await getCollection(scope, parentLinkCollection).deleteOne({ studentId })) === 0) return;
  await recordActivity(scope, [
    { category: 'students', studentId, message: { key: 'parents.activity.linkRevoked' } },
  ]);
}

/** Throws a 404 error for a token that is forged or revoked. */
export async function startVisit(publicScope: Scope, token: string): Promise<ParentVisit> {
  const { scope, record } = await openLink(publicScope, parentLinkCollection, token);
  const student = await getStudent(scope, record.studentId);
  return { scope, student, pagePath: buildPagePath(scope, record._id) };
}
