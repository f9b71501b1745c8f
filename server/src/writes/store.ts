import { defineGlobalCollection, type BaseDocument } from '../db';

const RETENTION_SECONDS = 21 * 86_400;

/** `_id` is `{userId}:{idempotency key}`. */
export interface IdempotencyDocument extends BaseDocument {
  requestHash: string;
  /** `claimed` while an `external` write is running. */
  state: 'claimed' | 'completed';
  /** The JSON of `{ output }`. */
  response: string;
  createdAt: Date;
}

export const idempotencyCollection = defineGlobalCollection<IdempotencyDocument>('idempotencyKeys', [
  { key: { createdAt: 1 }, expireAfterSeconds: RETENTION_SECONDS },
]);
