import { createUnavailableError } from '../errors';

/** Rejects with 503 after `timeoutMs`. `maxTimeMS` cannot do this, because a stalled database never answers. */
export function enforceTimeout<Result>(timeoutMs: number, operation: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createUnavailableError()), timeoutMs);
    operation()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
