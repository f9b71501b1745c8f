import { ROLES } from '@tuition/core/access';
import { sortBy } from 'es-toolkit';
import {
  buildPhotoPath,
  getCollection,
  memberCollection,
  userCollection,
  type MemberDocument,
  type UserDocument,
} from '../../access';
import { addId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { invitationCollection } from './store';

export async function getTeam(scope: WorkspaceScope) {
  const [members, invitations] = await Promise.all([
    getCollection(scope, memberCollection).aggregate<MemberDocument & { user: UserDocument }>([
      { $lookup: { from: userCollection.name, localField: 'userId', foreignField: '_id', as: 'user' } },
      { $unwind: '$user' },
    ]),
    getCollection(scope, invitationCollection).find({}, { sort: { email: 1 } }),
  ]);
  const memberRows = members.map(({ user, ...member }) => ({
    ...member,
    name: user.name,
    email: user.email,
    phone: user.phone ?? null,
    photoPath: buildPhotoPath(user),
  }));
  return {
    members: sortBy(memberRows, [({ role }) => ROLES.indexOf(role), 'name']),
    invitations: invitations.map((invitation) => ({
      ...addId(invitation),
      isExpired: invitation.expiresAt <= scope.now,
    })),
  };
}
