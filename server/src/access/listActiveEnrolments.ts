import { getEffectiveStatus } from '@tuition/core/enrolments';
import type { AccountScope } from '../scope';
import { createWorkspaceScope, getUnscopedCollection } from './crossWorkspace';
import {
  enrolmentCollection,
  workspaceCollection,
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
    {
      $lookup: {
        from: workspaceCollection.name,
        localField: 'workspaceId',
        foreignField: '_id',
        as: 'workspace',
      },
    },
    { $unwind: '$workspace' },
  ]);
  return enrolments.filter(
    (enrolment) =>
      getEffectiveStatus(enrolment, createWorkspaceScope(scope, enrolment.workspace).today) === 'active',
  );
}
