import { focusManager } from '@tanstack/react-query';
import type { PushConfig, PushTarget } from '@tuition/core/notifications';
import { isEqual, noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useApiClient, useIsOnline } from '../../api';
import { useAdapters } from '../../ports/DeviceAdapters';
import { usePushPermission } from './queries';

/** Keeps the server's record of this device current. A push service may replace the target at any time. */
export function usePushRegistration(): void {
  const { push } = useAdapters();
  const client = useApiClient();
  const isOnline = useIsOnline();
  const { config, permission } = usePushPermission();
  const registeredTarget = useRef<PushTarget | null>(null);

  useEffect(() => {
    if (!config || permission !== 'granted' || !isOnline) return undefined;

    async function registerDevice(pushConfig: PushConfig) {
      await push.setMuted(false);
      const target = await push.subscribe(pushConfig);
      if (isEqual(target, registeredTarget.current)) return;
      await client.callRoute('notifications.registerDevice', { target });
      registeredTarget.current = target;
    }

    // A failure is retried when the user returns to the app, or the connection does.
    void registerDevice(config).catch(noop);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void registerDevice(config).catch(noop);
    });
  }, [push, client, config, permission, isOnline]);
}
