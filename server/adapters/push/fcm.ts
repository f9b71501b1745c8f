import { randomUUID } from 'node:crypto';
import type { FcmTarget, PushMessage } from '@tuition/core/notifications';
import { initializeApp, type AppOptions } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import type { PushOutcome } from '../../src/ports/PushSender';
import { PUSH_TTL_SECONDS } from './pushTtl';

/** Any other code is worth a retry. `invalid-argument` may blame the message, so it never deletes a token. */
const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, PushOutcome>> = {
  'messaging/registration-token-not-registered': 'unregistered',
  'messaging/invalid-argument': 'rejected',
  'messaging/mismatched-credential': 'rejected',
};

export function createFcmSender(
  options: AppOptions & Required<Pick<AppOptions, 'credential' | 'projectId'>>,
) {
  // firebase-admin keeps its apps in a global registry, by name.
  const messaging = getMessaging(initializeApp(options, randomUUID()));

  return async function sendFcmPush({ token }: FcmTarget, message: PushMessage): Promise<PushOutcome> {
    const { notificationId, path, title, body } = message;
    try {
      await messaging.send({
        token,
        notification: { title, body },
        data: { notificationId, path },
        android: { priority: 'high', ttl: PUSH_TTL_SECONDS * 1_000, notification: { tag: notificationId } },
        apns: { headers: { 'apns-collapse-id': notificationId }, payload: { aps: { sound: 'default' } } },
      });
      return 'sent';
    } catch (error) {
      const { code = 'unknown' } = error as { code?: string };
      const outcome = OUTCOMES_BY_ERROR_CODE[code];
      if (outcome) return outcome;
      // The original error may quote the token, which must stay out of the logs.
      throw new Error(`FCM send failed: code=${code}`);
    }
  };
}
