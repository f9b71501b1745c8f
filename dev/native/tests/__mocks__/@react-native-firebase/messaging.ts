import { jest } from '@jest/globals';
import type * as Library from '@react-native-firebase/messaging';

export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
} satisfies Partial<typeof Library.AuthorizationStatus>;

export const deleteToken = jest.fn();
export const getInitialNotification = jest.fn(async () => null);
export const getMessaging = jest.fn();
export const getToken = jest.fn();
export const hasPermission = jest.fn();
export const isDeviceRegisteredForRemoteMessages = jest.fn();
export const onNotificationOpenedApp = jest.fn();
export const registerDeviceForRemoteMessages = jest.fn();
export const requestPermission = jest.fn();
export const unregisterDeviceForRemoteMessages = jest.fn();
