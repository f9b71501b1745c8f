import { getUnscopedCollection } from '../access/crossWorkspace';
import type { DeferredInserts } from '../db/ScopedCollection';
import { createUnavailableError } from '../errors';
import type { Scope, WorkspaceScope } from '../scope';

type CommitCallback = () => void | Promise<void>;

async function runCommitCallback(scope: Scope, callback: CommitCallback): Promise<void> {
  try {
    await callback();
  } catch (error) {
    scope.runtime.logger.error({ err: error }, 'After-commit callback failed');
  }
}

/**
 * Runs `operation` in a transaction, or in the one that `scope` already has. A conflict runs it again, so
 * it must have no effect outside the database, and it must await its operations one at a time.
 */
export async function runTransaction<CurrentScope extends Scope, Result>(
  scope: CurrentScope,
  operation: (scope: CurrentScope) => Promise<Result>,
): Promise<Result> {
  if (scope.transaction) return operation(scope);
  const committed = await scope.runtime.database.client.withSession((session) =>
    session.withTransaction(async () => {
      // Without this check the driver retries for 120 s.
      if (performance.now() >= scope.deadline) throw createUnavailableError();
      const commitCallbacks: CommitCallback[] = [];
      const deferredInserts: DeferredInserts = new Map();
      const transactionScope = { ...scope, transaction: { session, deferredInserts, commitCallbacks } };
      const result = await operation(transactionScope);
      for (const [name, documents] of deferredInserts)
        await getUnscopedCollection(transactionScope, { name }).insertMany(documents);
      return { result, commitCallbacks };
    }),
  );
  for (const callback of committed.commitCallbacks) void runCommitCallback(scope, callback);
  return committed.result;
}

/** As `runTransaction`, queued per workspace: transactions on shared counters would otherwise retry each other. */
export function runSerialTransaction<CurrentScope extends WorkspaceScope, Result>(
  scope: CurrentScope,
  operation: (scope: CurrentScope) => Promise<Result>,
): Promise<Result> {
  if (scope.transaction) return operation(scope);
  return scope.runtime.writeQueue.runTask(scope.workspace._id, () => runTransaction(scope, operation));
}

/**
 * Returns a scope for a read that may run in parallel with the transaction's operations. It does not see the
 * transaction's writes. A read inside a transaction takes no lock either.
 */
export function leaveTransaction<CurrentScope extends Scope>(scope: CurrentScope): CurrentScope {
  return { ...scope, transaction: undefined };
}

/** Defers a best-effort side effect until the transaction commits. Outside a transaction it starts at once. */
export function runAfterCommit(scope: Scope, callback: CommitCallback): void {
  if (scope.transaction) scope.transaction.commitCallbacks.push(callback);
  else void runCommitCallback(scope, callback);
}
