import { getEffectiveStatus } from '@tuition/core/enrolments';
import type { AccountScope } from '../scope';
import { createWorkspaceScope, getUnscopedCollection } from './crossWorkspace';
import {
  enrolmentCollection,
  WORKSPACE_STAGES,
  type EnrolmentDocument,
  type WorkspaceDocument,
} from './store';

interface ActiveEnrolment extends EnrolmentDocument {
  workspace: WorkspaceDocument;
}

/** Lists the login's enrolments that are active today, across workspaces. */
export async function listActiveEnrolments(scope: AccountScope): Promise<ActiveEnrolment[]> {
  const enrolments = await getUnscopedCollection(scope, enrolmentCollection).aggregate<ActiveEnrolment>([
    { $match: { userId: scope.userId, status: 'active' } },
    ...WORKSPACE_STAGES,
  ]);
  return enrolments.filter(
    (enrolment) =>
      getEffectiveStatus(enrolment, createWorkspaceScope(scope, enrolment.workspace).today) === 'active',
  );
}
