import * as z from 'zod';

/** The server posts to a subscription's endpoint, so only the browser vendors' push services are accepted. */
const WEB_PUSH_ENDPOINT_PATTERN =
  /^https:\/\/(fcm\.googleapis\.com|([a-z0-9-]+\.)+(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))\/[!-~]+$/;

const fcmTargetSchema = z.object({ type: z.literal('fcmToken'), token: z.string().min(1).max(4096) });

const webPushTargetSchema = z.object({
  type: z.literal('webPush'),
  endpoint: z.string().max(2048).regex(WEB_PUSH_ENDPOINT_PATTERN),
  /** Base64url: a P-256 public key of 65 bytes, and a secret of 16 bytes. */
  keys: z.object({ p256dh: z.string().regex(/^[\w-]{87}=?$/), auth: z.string().regex(/^[\w-]{22}(==)?$/) }),
});

export const pushTargetSchema = z.discriminatedUnion('type', [fcmTargetSchema, webPushTargetSchema]);

export type FcmTarget = z.infer<typeof fcmTargetSchema>;
export type WebPushTarget = z.infer<typeof webPushTargetSchema>;
/** The address of one device at its push service. */
export type PushTarget = FcmTarget | WebPushTarget;

export const pushConfigSchema = z.object({
  isFcmEnabled: z.boolean(),
  webPushPublicKey: z.string().nullable(),
});
/** The push services that the server has settings for. */
export type PushConfig = z.infer<typeof pushConfigSchema>;

export interface PushMessage {
  /** Also the push's tag, so that a device shows a repeated push once. */
  notificationId: string;
  /** The URL path of the screen that a tap opens. */
  path: string;
  title: string;
  body: string;
}
