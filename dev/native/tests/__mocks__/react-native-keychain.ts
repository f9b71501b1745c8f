import { jest } from '@jest/globals';
import type * as Library from 'react-native-keychain';

const credentialsByService = new Map<string | undefined, { username: string; password: string }>();

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' };

export const setGenericPassword = jest.fn(
  async (username: string, password: string, { service }: Library.SetOptions) => {
    credentialsByService.set(service, { username, password });
  },
);

export async function getGenericPassword({ service }: Library.GetOptions) {
  return credentialsByService.get(service) ?? false;
}

export async function resetGenericPassword({ service }: Library.BaseOptions) {
  return credentialsByService.delete(service);
}
