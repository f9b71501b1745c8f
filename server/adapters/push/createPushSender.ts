import { cert } from 'firebase-admin/app';
import * as z from 'zod';
import type { PushSender } from '../../src/ports/PushSender';
import { parseEnvironment, SetupError, type Environment } from '../../src/settings';
import { createFcmSender } from './fcm';
import { createWebPushSender } from './webPush';

const fcmSettingsSchema = z.object({
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  // A key that is copied from the service account's JSON file has escaped line breaks.
  FCM_PRIVATE_KEY: z.string().transform((key) => key.replaceAll('\\n', '\n')),
});

const vapidSettingsSchema = z.object({
  VAPID_SUBJECT: z.string().regex(/^(mailto:|https:\/\/)\S+$/, 'must be a mailto: or https: URL'),
  VAPID_PUBLIC_KEY: z.base64url().length(87),
  VAPID_PRIVATE_KEY: z.base64url().length(43),
});

/** Returns undefined when none of the schema's variables is set. Setting only some of them is an error. */
function parseOptionalSettings<Schema extends z.ZodObject>(schema: Schema, environment: Environment) {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}

function createFcmOptions(settings: z.output<typeof fcmSettingsSchema>) {
  const { FCM_PROJECT_ID: projectId, FCM_CLIENT_EMAIL: clientEmail, FCM_PRIVATE_KEY: privateKey } = settings;
  try {
    return { projectId, credential: cert({ projectId, clientEmail, privateKey }) };
  } catch {
    throw new SetupError('FCM_PRIVATE_KEY is not a PEM private key (see docs/settings.md)');
  }
}

/** Returns undefined when neither FCM nor Web Push has settings. */
export function createPushSender(environment: Environment): PushSender | undefined {
  const fcm = parseOptionalSettings(fcmSettingsSchema, environment);
  const vapid = parseOptionalSettings(vapidSettingsSchema, environment);
  if (!fcm && !vapid) return undefined;

  const sendFcmPush = fcm && createFcmSender(createFcmOptions(fcm));
  const sendWebPush =
    vapid &&
    createWebPushSender({
      subject: vapid.VAPID_SUBJECT,
      publicKey: vapid.VAPID_PUBLIC_KEY,
      privateKey: vapid.VAPID_PRIVATE_KEY,
    });
  return {
    config: { isFcmEnabled: fcm !== undefined, webPushPublicKey: vapid?.VAPID_PUBLIC_KEY ?? null },
    async sendPush(target, message) {
      if (target.type === 'fcmToken' && sendFcmPush) return sendFcmPush(target, message);
      if (target.type === 'webPush' && sendWebPush) return sendWebPush(target, message);
      return 'rejected';
    },
  };
}
