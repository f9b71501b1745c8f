import { getUnscopedCollection, loadWorkspaceScope } from '../../access/crossWorkspace';
import { createError } from '../../errors';
import { getRateCounter, type RateLimit } from '../../http';
import type { AccountScope } from '../../scope';
import { batchCollection } from '../batches';

// Counted per account, because a classroom shares one network address.
const WRONG_CODE_LIMIT: RateLimit = {
  name: 'join-codes',
  maxAttempts: 10,
  windowSeconds: 3_600,
  messageKey: 'joining.locked',
};
const LOCKOUT_SECONDS = 15 * 60;

export async function findBatchByCode(scope: AccountScope, joinCode: string) {
  // The attempt is counted before the lookup and refunded on success, so parallel guesses cannot pass the limit.
  const counter = getRateCounter(scope, WRONG_CODE_LIMIT, scope.userId);
  const remainingAttempts = await counter.consumeAttempt();
  const batch = await getUnscopedCollection(scope, batchCollection).findOne({ joinCode, archived: false });
  if (!batch) {
    if (remainingAttempts === 0) await counter.blockAttempts(LOCKOUT_SECONDS);
    throw createError('NOT_FOUND', 'joining.codeNotFound');
  }
  const [workspaceScope] = await Promise.all([
    loadWorkspaceScope(scope, batch.workspaceId),
    counter.refundAttempt(),
  ]);
  return { batch, workspaceScope: { ...workspaceScope, userId: scope.userId } };
}
