import { WORKSPACE_STAGES, type WorkspaceDocument } from '../../access';
import { createWorkspaceScope, getUnscopedCollection } from '../../access/crossWorkspace';
import { createError } from '../../errors';
import { getRateCounter, type RateLimit } from '../../http';
import type { AccountScope } from '../../scope';
import { batchCollection, type BatchDocument } from '../batches';

// Counted per account, because a classroom shares one network address.
const WRONG_CODE_LIMIT: RateLimit = {
  name: 'join-codes',
  maxAttempts: 10,
  windowSeconds: 3_600,
  messageKey: 'joining.locked',
};
const LOCKOUT_SECONDS = 15 * 60;

function findBatchWithWorkspace(scope: AccountScope, joinCode: string) {
  return getUnscopedCollection(scope, batchCollection).aggregate<
    BatchDocument & { workspace: WorkspaceDocument }
  >([{ $match: { joinCode, archived: false } }, ...WORKSPACE_STAGES]);
}

export async function findBatchByCode(scope: AccountScope, joinCode: string) {
  // The attempt is counted before the lookup's result is used and refunded on success, so parallel guesses cannot pass the limit.
  const counter = getRateCounter(scope, WRONG_CODE_LIMIT, scope.userId);
  const [remainingAttempts, [batch]] = await Promise.all([
    counter.consumeAttempt(),
    findBatchWithWorkspace(scope, joinCode),
  ]);
  if (!batch) {
    if (remainingAttempts === 0) await counter.blockAttempts(LOCKOUT_SECONDS);
    throw createError('NOT_FOUND', 'joining.codeNotFound');
  }
  await counter.refundAttempt();
  return { batch, workspaceScope: { ...createWorkspaceScope(scope, batch.workspace), userId: scope.userId } };
}
