import { createWorkspaceScope, findWithWorkspace } from '../../access/crossWorkspace';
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

async function attemptJoinCode(scope: AccountScope, joinCode: string) {
  const counter = getRateCounter(scope, WRONG_CODE_LIMIT, scope.userId);
  const [[batch]] = await Promise.all([
    findWithWorkspace(scope, batchCollection, { joinCode, archived: false }),
    counter.requireRemainingAttempt(),
  ]);
  if (batch) return batch;
  if ((await counter.consumeAttempt()) === 0) await counter.blockAttempts(LOCKOUT_SECONDS);
  throw createError('NOT_FOUND', 'joining.codeNotFound');
}

export async function findBatchByCode(scope: AccountScope, joinCode: string) {
  // An account's attempts run in turn, so that each one sees the count of those before it.
  const batch = await scope.runtime.writeQueue.runTask(`join-code:${scope.userId}`, () =>
    attemptJoinCode(scope, joinCode),
  );
  return { batch, workspaceScope: { ...createWorkspaceScope(scope, batch.workspace), userId: scope.userId } };
}
