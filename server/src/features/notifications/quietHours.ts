import { addDaysToDate, getInstantInZone } from '@tuition/core/common';
import type { NotificationKind } from '@tuition/core/notifications';
import type { WorkspaceScope } from '../../scope';
import type { NotificationDocument } from './store';

const QUIET_HOURS_START = '22:00';
const QUIET_HOURS_END = '07:00';
const DEFERRABLE_KINDS: NotificationKind[] = ['fees', 'marks', 'workReminders', 'workspace'];

/** True for a notification that no signed-in user caused, and that is still useful in the morning. */
export function isPushDeferrable({ kind, actorId }: NotificationDocument): boolean {
  return !actorId && DEFERRABLE_KINDS.includes(kind);
}

/** Returns `scope.now`, or the end of the workspace's quiet hours when `scope.now` is within them. */
export function getTimeOutsideQuietHours({ now, today, workspace: { timeZone } }: WorkspaceScope): Date {
  const todaysEnd = getInstantInZone(today, QUIET_HOURS_END, timeZone);
  if (now < todaysEnd) return todaysEnd;
  if (now < getInstantInZone(today, QUIET_HOURS_START, timeZone)) return now;
  return getInstantInZone(addDaysToDate(today, 1), QUIET_HOURS_END, timeZone);
}
