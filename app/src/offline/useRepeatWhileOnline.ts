import { useEffect } from 'react';
import { useIsOnline } from '../api/useIsOnline';

const REPEAT_DELAY_MS = 20_000;

/** Runs `task` when the connection returns, and again after each run, because "online" may still be no signal. */
export function useRepeatWhileOnline(task: () => Promise<void>): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return undefined;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function runTask(): void {
      void task().finally(() => {
        if (!isStopped) timer = setTimeout(runTask, REPEAT_DELAY_MS);
      });
    }
    runTask();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [task, isOnline]);
}
