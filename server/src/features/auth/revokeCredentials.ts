import { sessionCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { resetSubscriptions } from '../../realtime';
import type { Scope } from '../../scope';
import { hashEmail } from './codeHashes';
import { signInCodeCollection } from './store';

export async function revokeAllSessions(scope: Scope, userId: string): Promise<void> {
  await getUnscopedCollection(scope, sessionCollection).deleteMany({ userId });
  resetSubscriptions(scope, [`user:${userId}`]);
}

export async function revokeSignInCode(scope: Scope, email: string): Promise<void> {
  await getUnscopedCollection(scope, signInCodeCollection).deleteOne({ _id: hashEmail(scope, email) });
}
