import type { Account } from '@tuition/core/account';
import { getUtcOffsetMinutes } from '@tuition/core/common';
import {
  memberCollection,
  userCollection,
  workspaceCollection,
  type MemberDocument,
  type UserDocument,
  type WorkspaceDocument,
} from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createSignedOutError } from '../../access/sessions';
import { indexById } from '../../db';
import type { AccountScope } from '../../scope';
import { studentCollection, type StudentDocument } from '../students';

interface AccountRecords extends UserDocument {
  members: MemberDocument[];
  workspaces: WorkspaceDocument[];
  students: StudentDocument[];
}

export async function getAccount(scope: AccountScope): Promise<Account> {
  const [user] = await getUnscopedCollection(scope, userCollection).aggregate<AccountRecords>([
    { $match: { _id: scope.userId } },
    { $lookup: { from: memberCollection.name, localField: '_id', foreignField: 'userId', as: 'members' } },
    {
      $lookup: {
        from: workspaceCollection.name,
        localField: 'members.workspaceId',
        foreignField: '_id',
        as: 'workspaces',
      },
    },
    { $lookup: { from: studentCollection.name, localField: '_id', foreignField: 'userId', as: 'students' } },
  ]);
  if (!user) throw createSignedOutError();

  const workspacesById = indexById(user.workspaces);
  const memberships = user.members.flatMap(({ workspaceId, role }) => {
    const workspace = workspacesById.get(workspaceId);
    if (!workspace) return [];
    const utcOffsetMinutes = getUtcOffsetMinutes(scope.now, workspace.timeZone);
    return [{ workspaceId, workspaceName: workspace.name, role, plan: workspace.plan, utcOffsetMinutes }];
  });
  const students = user.students.map(({ _id, workspaceId, name }) => ({ workspaceId, studentId: _id, name }));
  return { id: user._id, name: user.name, email: user.email, kind: user.kind, memberships, students };
}
