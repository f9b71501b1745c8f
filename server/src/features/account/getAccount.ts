import type { Account } from '@tuition/core/account';
import { getUtcOffsetMinutes } from '@tuition/core/common';
import { english } from '@tuition/core/i18n';
import {
  buildPhotoPath,
  memberCollection,
  sessionCollection,
  userCollection,
  workspaceCollection,
  type MemberDocument,
  type SessionDocument,
  type UserDocument,
  type WorkspaceDocument,
} from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createSignedOutError } from '../../access/sessions';
import { addId, indexById, type CollectionDefinition, type TenantDocument } from '../../db';
import type { AccountScope } from '../../scope';
import { studentCollection, type StudentDocument } from '../students';
import { invitationCollection, type InvitationDocument } from '../team';
import { buildLogoPath } from '../workspaces';

interface AccountRecords extends SessionDocument {
  user: UserDocument;
  members: MemberDocument[];
  students: StudentDocument[];
  invitations: InvitationDocument[];
  workspaces: WorkspaceDocument[];
}

function buildLookup({ name }: CollectionDefinition, localField: string, foreignField: string, as: string) {
  return { $lookup: { from: name, localField, foreignField, as } };
}

const ACCOUNT_PIPELINE = [
  buildLookup(userCollection, 'userId', '_id', 'user'),
  { $unwind: '$user' },
  buildLookup(memberCollection, 'userId', 'userId', 'members'),
  buildLookup(studentCollection, 'userId', 'userId', 'students'),
  buildLookup(invitationCollection, 'user.email', 'email', 'invitations'),
  {
    $set: {
      workspaceIds: {
        $setUnion: ['$members.workspaceId', '$students.workspaceId', '$invitations.workspaceId'],
      },
    },
  },
  buildLookup(workspaceCollection, 'workspaceIds', '_id', 'workspaces'),
];

/** Reads the caller's ties in one round trip. Each gets its `workspace`, and ties to a deleted workspace are dropped. */
export async function loadAccountRecords(scope: AccountScope) {
  const [records] = await getUnscopedCollection(scope, sessionCollection).aggregate<AccountRecords>([
    { $match: { _id: scope.sessionId } },
    ...ACCOUNT_PIPELINE,
  ]);
  if (!records) throw createSignedOutError();

  const workspacesById = indexById(records.workspaces);
  function addWorkspaces<Tie extends TenantDocument>(ties: Tie[]) {
    return ties.flatMap((tie) => {
      const workspace = workspacesById.get(tie.workspaceId);
      return workspace
        ? [{ ...tie, workspace, workspaceName: workspace.name, logoPath: buildLogoPath(workspace) }]
        : [];
    });
  }
  return {
    user: records.user,
    isRestricted: records.isRestricted,
    members: addWorkspaces(records.members),
    students: addWorkspaces(records.students),
    invitations: addWorkspaces(records.invitations),
  };
}

export async function getAccount(scope: AccountScope): Promise<Account> {
  const { user, isRestricted, members, students, invitations } = await loadAccountRecords(scope);
  return {
    ...addId(user),
    phone: user.phone ?? null,
    photoPath: buildPhotoPath(user),
    languageCode: user.languageCode ?? english.code,
    isRestricted,
    memberships: members.map((member) => ({
      ...member,
      plan: member.workspace.plan,
      utcOffsetMinutes: getUtcOffsetMinutes(scope.now, member.workspace.timeZone),
    })),
    students: students.map((student) => ({ ...student, studentId: student._id })),
    invitations: invitations.filter(({ expiresAt }) => expiresAt > scope.now).map(addId),
  };
}
