import type { PushConfig, PushMessage, PushTarget } from '@tuition/core/notifications';

/**
 * - `unregistered`: the target is dead and must be deleted.
 * - `rejected`: the service refused this message for good. The target may still be valid.
 */
export type PushOutcome = 'sent' | 'unregistered' | 'rejected';

export interface PushSender {
  config: PushConfig;
  /** Throws when a later attempt may succeed. The error must not contain `target`, because it is logged. */
  sendPush(target: PushTarget, message: PushMessage): Promise<PushOutcome>;
}
