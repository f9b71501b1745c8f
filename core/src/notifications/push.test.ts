import { expect, test } from 'vitest';
import { pushTargetSchema } from './push';

const keys = { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) };

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc:123', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/abc', true],
  ['https://web.push.apple.com/abc', true],
  ['https://wns2-pn1p.notify.windows.com/w/?token=abc%2b', true],
  ['http://fcm.googleapis.com/fcm/send/abc', false],
  ['https://fcm.googleapis.com.example.com/abc', false],
  ['https://fcm.googleapis.com@example.com/abc', false],
  ['https://fcm.googleapis.com:8443/abc', false],
  ['https://example.com/web.push.apple.com/abc', false],
  ['https://notpush.apple.com/abc', false],
])('the Web Push endpoint %s is accepted: %s', (endpoint, expected) => {
  expect(pushTargetSchema.safeParse({ type: 'webPush', endpoint, keys }).success).toBe(expected);
});
