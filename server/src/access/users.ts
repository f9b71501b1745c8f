import { createNotFoundError } from '../errors';
import type { AccountScope, Scope } from '../scope';
import { getUnscopedCollection } from './crossWorkspace';
import { userCollection, type UserDocument } from './store';

/** Writes to the user, so that two transactions that both lock this user conflict and run in turn. */
export async function lockUser(scope: Scope & Pick<AccountScope, 'userId'>): Promise<UserDocument> {
  const user = await getUnscopedCollection(scope, userCollection).findOneAndUpdate(
    { _id: scope.userId },
    { $inc: { lockCount: 1 } },
  );
  if (!user) throw createNotFoundError();
  return user;
}

/** Documents store user ids and resolve names when read, so a rename or an erasure needs no rewrite. */
export async function getUserNames(scope: Scope, userIds: (string | null)[]): Promise<Map<string, string>> {
  const distinctIds = [...new Set(userIds)].filter((userId) => userId !== null);
  if (distinctIds.length === 0) return new Map();
  const users = await getUnscopedCollection(scope, userCollection).find(
    { _id: { $in: distinctIds } },
    { fields: ['name'] },
  );
  return new Map(users.map((user) => [user._id, user.name]));
}

/** Builds the `findJoined` join that reads the names of the users in `localField`. */
export function joinUserNames(localField: string) {
  return { from: userCollection, localField, fields: ['name'] } as const;
}

/** The path of `account.downloadPhoto`, or null when the user has no photo. */
export function buildPhotoPath({ _id, photoId }: Pick<UserDocument, '_id' | 'photoId'>): string | null {
  return photoId ? `/api/users/${_id}/photos/${photoId}` : null;
}
