import { getApps } from '@react-native-firebase/app';
import {
  AuthorizationStatus,
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  hasPermission,
  isDeviceRegisteredForRemoteMessages,
  onNotificationOpenedApp,
  registerDeviceForRemoteMessages,
  requestPermission,
  unregisterDeviceForRemoteMessages,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { noop } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import type { KeyValueStore } from '../../src/ports/KeyValueStore';
import type { Push, PushPermission } from '../../src/ports/Push';
import androidPushMuting from '../specs/NativePushMutingAndroid';

const PERMISSION_REQUESTED_KEY = 'push:permissionRequested';
const FIRST_ANDROID_API_WITH_PROMPT = 33;

function hasAndroidPrompt(): boolean {
  return Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_WITH_PROMPT;
}

/** False in a build that has no Firebase configuration file. */
function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}

export function createPush(storage: KeyValueStore): Push {
  async function getPermission(): Promise<PushPermission> {
    const status = await hasPermission(getMessaging());
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (status !== AuthorizationStatus.DENIED) return 'granted';
    // Android also reports DENIED before it has ever asked.
    const isUnasked = hasAndroidPrompt() && (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null;
    return isUnasked ? 'undetermined' : 'denied';
  }

  return {
    showsInForeground: false,
    isAvailable: (config) => config.isFcmEnabled && isFirebaseConfigured(),
    getPermission,

    async requestPermission() {
      if (hasAndroidPrompt()) await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      else await requestPermission(getMessaging());
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    subscribe: async () => ({ type: 'fcmToken', token: await getToken(getMessaging()) }),

    async unsubscribe() {
      if (isFirebaseConfigured()) await deleteToken(getMessaging());
    },

    async setMuted(isMuted) {
      if (!isFirebaseConfigured()) return;
      if (Platform.OS === 'android') await androidPushMuting?.setMuted(isMuted);
      else if (isMuted) await unregisterDeviceForRemoteMessages(getMessaging());
      else if (!isDeviceRegisteredForRemoteMessages(getMessaging()))
        await registerDeviceForRemoteMessages(getMessaging());
    },

    addOpenListener(listener) {
      if (!isFirebaseConfigured()) return noop;
      function reportOpen(message: RemoteMessage | null) {
        const { notificationId, path } = message?.data ?? {};
        if (typeof notificationId === 'string' && typeof path === 'string')
          listener({ notificationId, path });
      }
      void getInitialNotification(getMessaging()).then(reportOpen);
      return onNotificationOpenedApp(getMessaging(), reportOpen);
    },
  };
}
