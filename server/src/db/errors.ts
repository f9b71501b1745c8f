import {
  MongoBulkWriteError,
  MongoError,
  MongoNetworkError,
  MongoServerError,
  MongoServerSelectionError,
} from 'mongodb';

const DUPLICATE_KEY_CODE = 11000;
/** Matched by number, because a write error has no `codeName`. */
const UNAVAILABLE_CODES = {
  HostUnreachable: 6,
  MaxTimeMSExpired: 50,
  ShutdownInProgress: 91,
  PrimarySteppedDown: 189,
  ExceededTimeLimit: 262,
  NotWritablePrimary: 10107,
  InterruptedAtShutdown: 11600,
  InterruptedDueToReplStateChange: 11602,
  NotPrimaryNoSecondaryOk: 13435,
  NotPrimaryOrSecondary: 13436,
};
const RETRYABLE_LABELS = [
  'TransientTransactionError',
  'UnknownTransactionCommitResult',
  'RetryableWriteError',
];

export function isDuplicateKeyError(error: unknown): boolean {
  return error instanceof MongoServerError && error.code === DUPLICATE_KEY_CODE;
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof MongoError)) return false;
  // A bulk write wraps the driver's network and server selection errors.
  if (error instanceof MongoBulkWriteError && isDatabaseUnavailableError(error.errorResponse)) return true;
  return (
    error instanceof MongoNetworkError ||
    error instanceof MongoServerSelectionError ||
    error.name === 'MongoWaitQueueTimeoutError' ||
    RETRYABLE_LABELS.some((label) => error.hasErrorLabel(label)) ||
    (error instanceof MongoServerError && Object.values(UNAVAILABLE_CODES).includes(Number(error.code)))
  );
}
