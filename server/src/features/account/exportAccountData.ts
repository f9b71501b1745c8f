import { buildPhotoPath, userCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { getRateCounter, type RateLimit } from '../../http';
import type { AccountScope } from '../../scope';
import { listPersonScopes } from './listPersonScopes';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'account-exports', maxAttempts: 10, windowSeconds: 3_600 };

/** Returns, as JSON, the caller's profile and what each feature holds about them in each workspace. */
export async function exportAccountData(scope: AccountScope): Promise<Buffer> {
  await getRateCounter(scope, EXPORT_RATE_LIMIT, scope.userId).consumeAttempt();
  const user = await getUnscopedCollection(scope, userCollection).findOneOrThrow({ _id: scope.userId });

  const workspaces = [];
  for (const { workspaceScope, role, person } of await listPersonScopes(scope, user)) {
    const records: Record<string, unknown[]> = {};
    for (const feature of scope.runtime.features)
      Object.assign(records, await feature.exportPerson?.(workspaceScope, person));
    workspaces.push({
      name: workspaceScope.workspace.name,
      city: workspaceScope.workspace.city,
      role,
      records,
    });
  }

  const photoPath = buildPhotoPath(user);
  const profile = {
    name: user.name,
    email: user.email,
    phone: user.phone ?? null,
    photoUrl: photoPath && scope.runtime.settings.publicUrl + photoPath,
    googleAccountId: user.googleSubject ?? null,
    createdAt: user.createdAt,
  };
  return Buffer.from(JSON.stringify({ exportedAt: scope.now, profile, workspaces }, null, 2));
}
