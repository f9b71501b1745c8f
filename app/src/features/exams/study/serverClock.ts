import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

export const TICK_INTERVAL_MS = 1_000;
const MAX_TICK_DRIFT_MS = 5_000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Whether the server's clock has reached `instant`. `clockOffsetMs` is the server's time minus the device's. */
export function useHasPassed(instant: string | null, clockOffsetMs: number): boolean {
  return useSyncExternalStore(
    subscribeToTicks,
    () => instant !== null && Date.now() + clockOffsetMs >= Date.parse(instant),
  );
}

/** Calls `onJump` after the device's clock was changed or the app was suspended. */
export function useClockJumpListener(onJump: () => void): void {
  const reportJump = useEffectEvent(onJump);
  useEffect(() => {
    let previousTickAt = Date.now();
    return subscribeToTicks(() => {
      if (Math.abs(Date.now() - previousTickAt - TICK_INTERVAL_MS) > MAX_TICK_DRIFT_MS) reportJump();
      previousTickAt = Date.now();
    });
  }, []);
}
