import { describe, expect, jest, test } from '@jest/globals';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Share } from 'react-native';
import { setGenericPassword } from 'react-native-keychain';
import { deviceLanguage } from '../../../../app/native/adapters/deviceLanguage';
import { network } from '../../../../app/native/adapters/network';
import { createSessionStore } from '../../../../app/native/adapters/sessionStore';
import { sharing } from '../../../../app/native/adapters/sharing';
import { createKeyValueStore } from '../../../../app/native/adapters/storage';

describe('sessionStore', () => {
  const session = { userId: 'user', token: 'token' };
  const sessionStore = createSessionStore(createKeyValueStore());

  test('reads back a written session', async () => {
    await sessionStore.writeSession(session);
    expect(await sessionStore.readSession()).toEqual(session);
  });

  test('reads null after clearing', async () => {
    await sessionStore.writeSession(session);
    await sessionStore.clearSession();
    expect(await sessionStore.readSession()).toBeNull();
  });

  test('keeps the token from being restored to another device', async () => {
    await sessionStore.writeSession(session);
    expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toMatch(/ThisDeviceOnly$/);
  });

  /** Returns empty storage, while the keychain still holds `session`. */
  async function reinstallApp() {
    await sessionStore.writeSession(session);
    return createKeyValueStore();
  }

  test('a reinstalled app starts signed out', async () => {
    expect(await createSessionStore(await reinstallApp()).readSession()).toBeNull();
  });

  test('a reinstalled app queues one revocation of the old session', async () => {
    const storage = await reinstallApp();
    await createSessionStore(storage).readSession();
    await createSessionStore(storage).readSession();
    const keys = await storage.listKeys('revocation:');
    expect(await Promise.all(keys.map((key) => storage.getItem(key)))).toEqual([session.token]);
  });

  test("an upgraded app that has only the account's cache stays signed in, also once that is dropped", async () => {
    await sessionStore.writeSession(session);
    const storage = createKeyValueStore();
    await storage.setItem('cache:user', '{}');
    expect(await createSessionStore(storage).readSession()).toEqual(session);
    await storage.removeItem('cache:user');
    expect(await createSessionStore(storage).readSession()).toEqual(session);
  });
});

describe('storage', () => {
  test('reads null for a removed key', async () => {
    const storage = createKeyValueStore();
    await storage.setItem('draft', 'text');
    await storage.removeItem('draft');
    expect(await storage.getItem('draft')).toBeNull();
  });

  test('replaces one key with another', async () => {
    const storage = createKeyValueStore();
    await storage.setItem('draft', 'text');
    await storage.replaceItem('draft', 'queued', 'request');
    expect([await storage.getItem('draft'), await storage.getItem('queued')]).toEqual([null, 'request']);
  });

  test('lists keys by prefix', async () => {
    const storage = createKeyValueStore();
    await storage.setItem('asha:draft', '');
    await storage.setItem('aarav:draft', '');
    expect(await storage.listKeys('asha:')).toEqual(['asha:draft']);
  });

  test('runs the tasks of one lock one at a time', async () => {
    const storage = createKeyValueStore();
    const incrementCount = async () =>
      storage.setItem('count', String(Number(await storage.getItem('count')) + 1));
    await Promise.all([
      storage.runExclusive('lock', incrementCount),
      storage.runExclusive('lock', incrementCount),
    ]);
    expect(await storage.getItem('count')).toBe('2');
  });
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('network: isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  jest.mocked(NetInfo).addEventListener.mock.lastCall?.[0]({ isConnected } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expected);
});

test("deviceLanguage gives the engine's default locale", () => {
  const options = new Intl.DateTimeFormat('hi-IN').resolvedOptions();
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce(options);
  expect(deviceLanguage.listPreferredTags()).toEqual(['hi-IN']);
});

describe('sharing', () => {
  test('copies text to the clipboard', async () => {
    await sharing.copyText('K7MPQ2RT');
    expect(jest.mocked(Clipboard).setString.mock.calls).toEqual([['K7MPQ2RT']]);
  });

  test('dismissing the share sheet is no failure', async () => {
    jest
      .spyOn(Share, 'share')
      .mockResolvedValueOnce({ action: Share.dismissedAction, activityType: undefined });
    expect(await sharing.shareText('Join my batch')).toBe('shared');
  });
});
