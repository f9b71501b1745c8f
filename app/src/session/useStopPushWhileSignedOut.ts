import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import type { DeviceAdapters } from '../ports/DeviceAdapters';

/** Mutes push and invalidates its target, because after an offline sign-out the server still has the session. */
export function useStopPushWhileSignedOut({ push, network }: DeviceAdapters, isSignedOut: boolean): void {
  useEffect(() => {
    if (!isSignedOut) return undefined;
    // A failure is retried when the connection changes, and on the next start.
    function stopPush(): void {
      push.setMuted(true).catch(noop);
      push.unsubscribe().catch(noop);
    }
    stopPush();
    return network.subscribe(stopPush);
  }, [push, network, isSignedOut]);
}
