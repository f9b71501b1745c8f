import { getUnscopedCollection } from '../access/crossWorkspace';
import { isDuplicateKeyError } from '../db';
import { createError, createUnavailableError } from '../errors';
import type { Scope, WorkspaceScope, WriteRequest } from '../scope';
import { confirmDurability } from './confirmDurability';
import { idempotencyCollection, type IdempotencyDocument } from './store';
import { runTransaction } from './transaction';

type Handler<CurrentScope> = (scope: CurrentScope) => Promise<unknown>;

async function replayResponse(
  scope: Scope,
  record: IdempotencyDocument,
  request: WriteRequest,
): Promise<unknown> {
  if (record.requestHash !== request.requestHash)
    throw createError('CONFLICT', 'errors.reusedIdempotencyKey');
  await confirmDurability(scope, idempotencyCollection, {
    _id: record._id,
    state: 'completed',
    response: record.response,
  });
  return (JSON.parse(record.response) as { output?: unknown }).output;
}

/**
 * A repeated request always fails and rolls back, in the handler or on the duplicate key. Reading the record
 * only after a failure saves every first attempt a round trip.
 */
async function replayOrRethrow(scope: Scope, request: WriteRequest, error: unknown): Promise<unknown> {
  const record = await getUnscopedCollection(scope, idempotencyCollection).findOne({ _id: request.recordId });
  if (!record) throw error;
  return replayResponse(scope, record, request);
}

function runTransactionalWrite<CurrentScope extends Scope, Result>(
  scope: CurrentScope,
  request: WriteRequest,
  handler: (scope: CurrentScope) => Promise<Result>,
): Promise<Result> {
  return runTransaction(scope, async (transactionScope) => {
    const output = await handler(transactionScope);
    await getUnscopedCollection(transactionScope, idempotencyCollection)
      .insertOne({
        _id: request.recordId,
        requestHash: request.requestHash,
        state: 'completed',
        response: JSON.stringify({ output }),
        createdAt: scope.now,
      })
      .catch((error: unknown) => {
        // `replayOrRethrow` reads the record. If a failover has rolled it back by then, the client must retry.
        throw isDuplicateKeyError(error) ? createUnavailableError() : error;
      });
    return output;
  });
}

/**
 * Neither write to the record waits for a majority. The handler's first durable write makes the claim durable
 * too, and a lost completion has the same effect as a crash just before it.
 */
async function runExternalWrite<CurrentScope extends Scope>(
  scope: CurrentScope,
  request: WriteRequest,
  handler: Handler<CurrentScope>,
): Promise<unknown> {
  const records = getUnscopedCollection(scope, idempotencyCollection);
  const { recordId: _id, requestHash } = request;
  try {
    // Inserts a claim, or takes over one whose request has passed its deadline.
    await records.updateOne(
      { _id, state: 'claimed', createdAt: { $lt: new Date(scope.now.getTime() - request.timeoutMs) } },
      { $set: { requestHash, response: '{}', createdAt: scope.now } },
      { upsert: true, isDurable: false },
    );
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;
    const record = await records.findOne({ _id, state: 'completed' });
    if (!record) throw createUnavailableError();
    return replayResponse(scope, record, request);
  }
  const output = await handler(scope).catch(async (error: unknown) => {
    await records.deleteOne({ _id, state: 'claimed' });
    throw error;
  });
  await records.updateOne(
    { _id },
    { $set: { state: 'completed', response: JSON.stringify({ output }) } },
    { isDurable: false },
  );
  return output;
}

function attemptWrite<CurrentScope extends Scope>(
  scope: CurrentScope,
  request: WriteRequest,
  handler: Handler<CurrentScope>,
): Promise<unknown> {
  if (request.mode === 'manual') return handler({ ...scope, writeRequest: request });
  if (request.mode === 'transaction') return runTransactionalWrite(scope, request, handler);
  return scope.runtime.writeQueue.runTask(request.queueKey, () =>
    runTransactionalWrite(scope, request, handler),
  );
}

/** Runs a write so that it takes effect once, however often the client repeats it. */
export function runWrite<CurrentScope extends Scope>(
  scope: CurrentScope,
  request: WriteRequest,
  handler: Handler<CurrentScope>,
): Promise<unknown> {
  if (request.mode === 'external') return runExternalWrite(scope, request, handler);
  return attemptWrite(scope, request, handler).catch((error: unknown) =>
    replayOrRethrow(scope, request, error),
  );
}

/** Runs the write of a `manual` route as a `serial` one. `operation` must return the route's whole response. */
export function runSerialWrite<CurrentScope extends WorkspaceScope, Result>(
  scope: CurrentScope,
  operation: (scope: CurrentScope) => Promise<Result>,
): Promise<Result> {
  const request = scope.writeRequest;
  if (!request) throw new Error('runSerialWrite requires a route whose write mode is "manual"');
  return scope.runtime.writeQueue.runTask(scope.workspace._id, () =>
    runTransactionalWrite(scope, request, operation),
  );
}
