import { userCollection, type UserDocument } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createId } from '../../db';
import type { Scope } from '../../scope';

/** `email` must already be normalised by `emailSchema` and proven to belong to the caller. */
export async function findOrCreateUserByEmail(
  scope: Scope,
  email: string,
  authId = `email:${email}`,
): Promise<UserDocument> {
  const users = getUnscopedCollection(scope, userCollection);
  const existingUser = await users.findOne({ email });
  if (existingUser) return existingUser;
  const user = {
    _id: createId(),
    authId,
    email,
    name: '',
    kind: null,
    createdAt: scope.now,
  };
  await users.insertOne(user);
  return user;
}
