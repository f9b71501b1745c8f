import { memberCollection, workspaceCollection, type UserDocument } from '../../access';
import { createWorkspaceScope, getUnscopedCollection } from '../../access/crossWorkspace';
import type { Scope } from '../../scope';
import { studentCollection } from '../students';

/** Lists every workspace in which `user` studies, works or has worked. */
export async function listPersonScopes(scope: Scope, user: UserDocument) {
  const userId = user._id;
  const [members, students] = await Promise.all([
    getUnscopedCollection(scope, memberCollection).find({ userId }, { fields: ['workspaceId', 'role'] }),
    getUnscopedCollection(scope, studentCollection).find({ userId }, { fields: ['workspaceId'] }),
  ]);
  const currentIds = [...members, ...students].map(({ workspaceId }) => workspaceId);
  const workspaces = await getUnscopedCollection(scope, workspaceCollection).find({
    _id: { $in: [...currentIds, ...(user.formerWorkspaceIds ?? [])] },
  });
  return workspaces.map((workspace) => {
    const studentIds = students
      .filter(({ workspaceId }) => workspaceId === workspace._id)
      .map(({ _id }) => _id);
    return {
      workspaceScope: createWorkspaceScope(scope, workspace),
      role: members.find(({ workspaceId }) => workspaceId === workspace._id)?.role ?? null,
      person: { userId, studentIds },
    };
  });
}
