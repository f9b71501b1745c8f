import type { ResourceName } from '@tuition/core/realtime';
import type { Scope } from '../scope';
import { runAfterCommit } from '../writes';
import type { Channel } from './types';

export type { Channel };

/** Returns the user channels of those `people` who have a login. */
export function listUserChannels(people: { userId: string | null }[]): Channel[] {
  return people.flatMap(({ userId }): Channel[] => (userId ? [`user:${userId}`] : []));
}

/** After the commit, tells the apps on `channels` to refetch `resources`. The event carries no data. */
export function publishChange(scope: Scope, channels: Channel[], resources: ResourceName[]): void {
  runAfterCommit(scope, () =>
    scope.runtime.changeRelay.publishEvent({ type: 'change', channels, resources }),
  );
}

/**
 * Call it when someone's access changes. After the commit it disconnects the sockets on `channels`. Each app
 * then reconnects, is subscribed to the channels that it may now hear, and refetches what it shows.
 */
export function resetSubscriptions(scope: Scope, channels: Channel[]): void {
  runAfterCommit(scope, () => scope.runtime.changeRelay.publishEvent({ type: 'reset', channels }));
}
