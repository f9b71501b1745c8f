import type { RequestHandler } from 'express';
import { enforceTimeout } from '../http/enforceTimeout';
import type { Runtime } from '../scope';

const PING_TIMEOUT_MS = 2_000;

/** Answers 200 while the database's primary answers, and 503 otherwise. */
export function createReadinessHandler({ database }: Runtime): RequestHandler {
  return async (_request, response) => {
    response.setHeader('cache-control', 'no-store');
    try {
      await enforceTimeout(PING_TIMEOUT_MS, () => database.command({ ping: 1 }));
      response.json({ status: 'ready' });
    } catch {
      response.status(503).json({ status: 'unavailable' });
    }
  };
}
