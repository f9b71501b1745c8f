import { expect, jest, test } from '@jest/globals';
import { getApps } from '@react-native-firebase/app';
import {
  AuthorizationStatus,
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  hasPermission,
  onNotificationOpenedApp,
  registerDeviceForRemoteMessages,
  requestPermission,
  unregisterDeviceForRemoteMessages,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { renderHook } from '@testing-library/react-native';
import type { PushConfig } from '@tuition/core/notifications';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNativeAdapters } from '../../../../app/native/adapters';
import { createPush } from '../../../../app/native/adapters/push';
import { createKeyValueStore } from '../../../../app/native/adapters/storage';
import { useStopPushWhileSignedOut } from '../../../../app/src/session/useStopPushWhileSignedOut';
import { fromPartial } from '../support/fromPartial';

const mockSetAndroidMuted = jest.fn();
jest.mock('../../../../app/native/specs/NativePushMutingAndroid', () => ({
  setMuted: (isMuted: boolean) => mockSetAndroidMuted(isMuted),
}));

const PUSH_DATA = { notificationId: 'n1', path: '/notifications' };
const CONFIG = fromPartial<PushConfig>({ isFcmEnabled: true });
const isAndroid = Platform.OS === 'android';

if (isAndroid) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
const requestAndroidPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

function createNewPush() {
  return createPush(createKeyValueStore());
}

test('the permission is undetermined before the first prompt', async () => {
  jest
    .mocked(hasPermission)
    .mockResolvedValue(isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED);
  expect(await createNewPush().getPermission()).toBe('undetermined');
});

test.each([
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('status %d after the prompt is %s', async (status, expected) => {
  jest.mocked(hasPermission).mockResolvedValue(status);
  expect(await createNewPush().requestPermission()).toBe(expected);
});

test("the prompt is the platform's own", async () => {
  await createNewPush().requestPermission();
  expect(isAndroid ? requestAndroidPermission : requestPermission).toHaveBeenCalledTimes(1);
});

test('subscribing gives the FCM token', async () => {
  jest.mocked(getToken).mockResolvedValue('token');
  expect(await createNewPush().subscribe(CONFIG)).toEqual({ type: 'fcmToken', token: 'token' });
});

test('unsubscribing deletes the token', async () => {
  await createNewPush().unsubscribe();
  expect(deleteToken).toHaveBeenCalled();
});

test('signing out mutes push, also when deleting the token fails', async () => {
  jest.mocked(deleteToken).mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  const adapters = createNativeAdapters('http://127.0.0.1');
  await renderHook(() => useStopPushWhileSignedOut(adapters, true));
  expect(mockSetAndroidMuted.mock.calls).toEqual(isAndroid ? [[true]] : []);
  expect(unregisterDeviceForRemoteMessages).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('unmuting enables the receivers on Android, and registers with APNs on iOS', async () => {
  await createNewPush().setMuted(false);
  expect(mockSetAndroidMuted.mock.calls).toEqual(isAndroid ? [[false]] : []);
  expect(registerDeviceForRemoteMessages).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('the push that started the app is reported', async () => {
  jest.mocked(getInitialNotification).mockResolvedValueOnce(fromPartial<RemoteMessage>({ data: PUSH_DATA }));
  expect(await new Promise((resolve) => createNewPush().addOpenListener(resolve))).toEqual(PUSH_DATA);
});

test('a push tapped while the app is in the background is reported', () => {
  const listener = jest.fn();
  createNewPush().addOpenListener(listener);
  jest.mocked(onNotificationOpenedApp).mock.lastCall?.[1](fromPartial<RemoteMessage>({ data: PUSH_DATA }));
  expect(listener).toHaveBeenCalledWith(PUSH_DATA);
});

test('push is off in a build without a Firebase file', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  expect(createNewPush().isAvailable(CONFIG)).toBe(false);
});

test('signing out of a build without a Firebase file does not call Firebase', async () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  await createNewPush().unsubscribe();
  expect(getMessaging).not.toHaveBeenCalled();
});
