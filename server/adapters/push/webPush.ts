import { Agent } from 'node:https';
import type { PushMessage, WebPushTarget } from '@tuition/core/notifications';
import webPush from 'web-push';
import type { PushOutcome } from '../../src/ports/PushSender';
import { PUSH_TTL_SECONDS } from './pushTtl';

const SOCKET_TIMEOUT_MS = 10_000;

/** Any other status, and any network failure, is worth a retry. */
const OUTCOMES_BY_STATUS: Partial<Record<number, PushOutcome>> = {
  400: 'rejected',
  401: 'rejected',
  403: 'rejected',
  404: 'unregistered',
  410: 'unregistered',
  413: 'rejected',
};

export function createWebPushSender(
  vapidDetails: { subject: string; publicKey: string; privateKey: string },
  agent = new Agent({ keepAlive: true }),
) {
  const options = {
    vapidDetails,
    agent,
    TTL: PUSH_TTL_SECONDS,
    urgency: 'high',
    timeout: SOCKET_TIMEOUT_MS,
  } as const;

  return async function sendWebPush(target: WebPushTarget, message: PushMessage): Promise<PushOutcome> {
    try {
      await webPush.sendNotification(target, JSON.stringify(message), options);
      return 'sent';
    } catch (error) {
      if (!(error instanceof webPush.WebPushError)) throw error;
      const outcome = OUTCOMES_BY_STATUS[error.statusCode];
      if (outcome) return outcome;
      // The original error holds the endpoint, which must stay out of the logs.
      throw new Error(`Web Push send failed: statusCode=${error.statusCode}`);
    }
  };
}
