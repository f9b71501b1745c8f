import { createECDH, generateKeyPairSync, randomBytes } from 'node:crypto';
import { decrypt } from 'http_ece';
import { describe, expect, onTestFinished, test } from 'vitest';
import webPush from 'web-push';
import { LoggingPushSender } from '../../../dev/standIns/LoggingPushSender';
import { startFakePushService } from '../../../dev/testing/startFakePushService';
import { createPushSender } from './createPushSender';
import { createFcmSender } from './fcm';
import { createWebPushSender } from './webPush';

const message = { notificationId: 'a1', path: '/study/home', title: 'Sunrise Classes', body: 'कल छुट्टी है' };
const fcmTarget = { type: 'fcmToken', token: 'device-token' };
const vapid = { subject: 'mailto:admin@sunrise.example', ...webPush.generateVAPIDKeys() };
const browserKeys = createECDH('prime256v1');
const webPushTarget = {
  type: 'webPush',
  endpoint: 'https://127.0.0.1/device-token',
  keys: { p256dh: browserKeys.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') },
};

function buildFcmError(status, errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, message: 'Refused device-token', details } } };
}

const FCM_ANSWERS = {
  sent: { status: 200, body: { name: 'projects/sunrise/messages/1' } },
  unregistered: buildFcmError(404, 'UNREGISTERED'),
  rejected: buildFcmError(400, 'INVALID_ARGUMENT'),
  unavailable: buildFcmError(429, 'QUOTA_EXCEEDED'),
};
const WEB_PUSH_STATUSES = { sent: 201, unregistered: 410, rejected: 413, unavailable: 429 };

async function setUpFcm(behavior) {
  const service = await startFakePushService(FCM_ANSWERS[behavior]);
  onTestFinished(() => service.stop());
  const credential = { getAccessToken: async () => ({ access_token: 'test-token', expires_in: 3_600 }) };
  const sendFcmPush = createFcmSender({ projectId: 'sunrise', credential, httpAgent: service.agent });
  return { requests: service.requests, sendPush: () => sendFcmPush(fcmTarget, message) };
}

async function setUpWebPush(behavior) {
  const service = await startFakePushService({ status: WEB_PUSH_STATUSES[behavior] });
  onTestFinished(() => service.stop());
  const sendWebPush = createWebPushSender(vapid, service.agent);
  return { requests: service.requests, sendPush: () => sendWebPush(webPushTarget, message) };
}

async function setUpStandIn(behavior) {
  const sender = new LoggingPushSender();
  sender.setBehavior(fcmTarget, behavior);
  return { sendPush: () => sender.sendPush(fcmTarget, message) };
}

describe.each([
  ['FCM', setUpFcm],
  ['Web Push', setUpWebPush],
  ['the stand-in', setUpStandIn],
])('%s', (_name, setUp) => {
  test.each(['sent', 'unregistered', 'rejected'])('reports the outcome %s', async (outcome) => {
    const { sendPush } = await setUp(outcome);
    expect(await sendPush()).toBe(outcome);
  });

  test('throws, without naming the target, when a retry may succeed', async () => {
    const { sendPush } = await setUp('unavailable');
    await expect(sendPush()).rejects.toMatchObject({ message: expect.not.stringContaining('device-token') });
  });
});

test('FCM receives an authorised message with the text, the screen and a tag', async () => {
  const { requests, sendPush } = await setUpFcm('sent');
  await sendPush();
  expect(requests).toMatchObject([
    {
      url: 'https://fcm.googleapis.com/v1/projects/sunrise/messages:send',
      headers: { authorization: 'Bearer test-token' },
    },
  ]);
  expect(JSON.parse(requests[0].body).message).toMatchObject({
    token: 'device-token',
    notification: { title: message.title, body: message.body },
    data: { notificationId: 'a1', path: '/study/home' },
    android: { notification: { tag: 'a1' } },
  });
});

test('a Web Push message names the VAPID key and decrypts with the browser’s keys', async () => {
  const { requests, sendPush } = await setUpWebPush('sent');
  await sendPush();
  const [{ headers, body }] = requests;
  const plaintext = decrypt(body, {
    version: 'aes128gcm',
    privateKey: browserKeys,
    authSecret: webPushTarget.keys.auth,
  });
  expect(headers.authorization).toContain(`k=${vapid.publicKey}`);
  expect(JSON.parse(plaintext)).toEqual(message);
});

test('push is off without settings', () => {
  expect(createPushSender({})).toBeUndefined();
});

test('VAPID settings turn on Web Push alone', () => {
  const sender = createPushSender({
    VAPID_SUBJECT: vapid.subject,
    VAPID_PUBLIC_KEY: vapid.publicKey,
    VAPID_PRIVATE_KEY: vapid.privateKey,
  });
  expect(sender.config).toEqual({ isFcmEnabled: false, webPushPublicKey: vapid.publicKey });
});

test('an FCM key with escaped line breaks turns on FCM', () => {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const sender = createPushSender({
    FCM_PROJECT_ID: 'sunrise',
    FCM_CLIENT_EMAIL: 'push@sunrise.example',
    FCM_PRIVATE_KEY: key.replaceAll('\n', '\\n'),
  });
  expect(sender.config).toEqual({ isFcmEnabled: true, webPushPublicKey: null });
});

test('partial settings name the missing variable', () => {
  expect(() => createPushSender({ FCM_PROJECT_ID: 'sunrise' })).toThrow('FCM_PRIVATE_KEY: is required');
});
